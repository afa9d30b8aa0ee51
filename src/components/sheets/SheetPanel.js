import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  FadeIn,
  FadeOut,
  LinearTransition,
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStyles } from '../../hooks/useStyles';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../styles/theme';
import Heading from '../Heading';
import IconButton from '../IconButton';

export const SHEET_PADDING = 20;
const DISMISS_DISTANCE = 80;

/** The visible part of a Sheet. With isScrollable false, children bring their own list. */
const SheetPanel = ({ title, footer, isCentred, isScrollable = true, onClose, children }) => {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  useAnnouncement(title);

  const dragOffset = useSharedValue(0);
  const dragPosition = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .enabled(!isCentred)
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) =>
      translationY > DISMISS_DISTANCE ? onClose() : dragOffset.set(withTiming(0)),
    );

  return (
    <Animated.View
      entering={(isCentred ? FadeIn : SlideInDown).duration(220)}
      exiting={(isCentred ? FadeOut : SlideOutDown).duration(150)}
      // Without a layout transition, a sheet that resizes while it enters keeps its first frame.
      layout={LinearTransition.duration(150)}
      style={styles.container}
    >
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={() => onClose()}
        style={[
          styles.panel,
          isCentred ? styles.centredPanel : { paddingBottom: insets.bottom },
          dragPosition,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            {!isCentred && <View style={styles.handle} />}
            <Heading numberOfLines={3} style={styles.title}>
              {title}
            </Heading>
          </View>
        </GestureDetector>
        <IconButton icon="close" label="Close" size={22} style={styles.close} onPress={onClose} />
        {isScrollable ? (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </Animated.View>
  );
};

const createStyles = (colors) => ({
  container: { flexShrink: 1, width: '100%', maxWidth: 480 },
  panel: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  centredPanel: { borderRadius: radii.sheet, paddingBottom: spacing.xs },
  header: { paddingTop: spacing.xl, paddingBottom: spacing.sm, paddingHorizontal: SHEET_PADDING },
  handle: {
    position: 'absolute',
    top: spacing.sm,
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radii.round,
    backgroundColor: colors.divider,
  },
  title: { marginRight: MIN_TOUCH_SIZE - spacing.sm },
  close: { position: 'absolute', top: spacing.lg, right: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: SHEET_PADDING, paddingBottom: spacing.md },
  footer: { paddingHorizontal: SHEET_PADDING, paddingTop: spacing.sm, paddingBottom: spacing.lg },
});

export default SheetPanel;
