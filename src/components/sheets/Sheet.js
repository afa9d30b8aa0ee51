import { useEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import SheetPanel from './SheetPanel';
import { useSheetStackEntry } from '../../context/SheetStackContext';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useStyles } from '../../hooks/useStyles';
import { spacing } from '../../styles/theme';
import Snackbar from '../Snackbar';

/**
 * A modal sheet, open while it is mounted. It renders in a Portal rather than a native Modal,
 * because iOS can hang when a picker or share sheet opens while a Modal closes.
 */
const Sheet = ({ onClose, ...panelProps }) => {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isCentred = useIsWideLayout();
  const { isTopmost } = useSheetStackEntry();

  useAndroidBack(onClose, isTopmost);
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" aria-hidden={!isTopmost} style={styles.fill}>
        <Animated.View
          entering={FadeIn.duration(200)}
          exiting={FadeOut.duration(150)}
          style={styles.backdrop}
        >
          <Pressable aria-hidden tabIndex={-1} style={styles.fill} onPress={() => onClose()} />
        </Animated.View>
        <View
          style={[
            styles.frame,
            { paddingTop: insets.top + spacing.lg },
            isCentred && [styles.centredFrame, { paddingBottom: insets.bottom + spacing.lg }],
          ]}
        >
          <SheetPanel isCentred={isCentred} onClose={onClose} {...panelProps} />
        </View>
        {isTopmost && <Snackbar style={{ top: insets.top + spacing.sm }} />}
      </KeyboardAvoidingView>
    </Portal>
  );
};

const createStyles = (colors) => ({
  fill: { flex: 1, overflow: 'hidden' },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centredFrame: { justifyContent: 'center' },
});

export default Sheet;
