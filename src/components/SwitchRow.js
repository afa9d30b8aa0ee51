import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import AppText from './AppText';
import ProBadge from './ProBadge';
import Touchable from './Touchable';
import { useStyles } from '../hooks/useStyles';
import { MIN_TOUCH_SIZE, radii, spacing } from '../styles/theme';

const THUMB_TRAVEL = 20;

/** The whole row is one switch, so its label is part of the touch target. */
const SwitchRow = ({ label, hint, value, isLocked, labelVariant, onChange }) => {
  const styles = useStyles(createStyles);
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      isLocked={isLocked}
      aria-checked={value}
      accessibilityHint={hint}
      style={styles.row}
      onPress={() => onChange(!value)}
    >
      <View style={styles.text}>
        <AppText variant={labelVariant}>{label}</AppText>
        {hint && (
          <AppText variant="caption" color="secondaryText">
            {hint}
          </AppText>
        )}
      </View>
      {isLocked && <ProBadge />}
      <View style={[styles.track, value && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, thumbPosition]} />
      </View>
    </Touchable>
  );
};

const createStyles = (colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1, gap: 2 },
  track: { width: 48, padding: 3, borderRadius: radii.round, backgroundColor: colors.outline },
  checkedTrack: { backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: radii.round, backgroundColor: colors.surface },
});

export default SwitchRow;
