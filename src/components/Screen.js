import { useIsFocused } from '@react-navigation/native';
import { KeyboardAvoidingView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Snackbar from './Snackbar';
import { useHasOpenSheet } from '../context/SheetStackContext';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { useStyles } from '../hooks/useStyles';
import { contentColumn, spacing } from '../styles/theme';

// Below this height, as on a phone in landscape, keyboard and footer leave no room for the input.
const MIN_HEIGHT_FOR_FOOTER_AND_KEYBOARD = 500;

/**
 * The frame of every screen: a header, content, and a footer pinned above the keyboard. Of two
 * nested Screens, the one with isNested leaves the keyboard, side insets and snackbar to the other.
 */
const Screen = ({ header, footer, isNested = false, snackbarOffset = 0, children }) => {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const sideMargins = isNested ? null : { marginLeft: insets.left, marginRight: insets.right };
  const isFocused = useIsFocused();
  const hasOpenSheet = useHasOpenSheet();
  const { height } = useWindowDimensions();
  const hasFooterSpace = !useIsKeyboardVisible() || height >= MIN_HEIGHT_FOR_FOOTER_AND_KEYBOARD;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!isNested}
      keyboardVerticalOffset={footer ? -insets.bottom : 0}
      style={styles.screen}
    >
      {header}
      <View style={[styles.content, sideMargins]}>
        {children}
        {isFocused && !isNested && !hasOpenSheet && (
          <Snackbar
            style={{ bottom: spacing.md + Math.max(snackbarOffset, footer ? 0 : insets.bottom) }}
          />
        )}
      </View>
      {footer && hasFooterSpace && (
        <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
          <View style={sideMargins}>
            <View style={styles.footerContent}>{footer}</View>
          </View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
};

const createStyles = (colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  footer: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.divider },
  footerContent: { ...contentColumn, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});

export default Screen;
