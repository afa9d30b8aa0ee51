import AppText from './AppText';
import Icon from './Icon';
import ProBadge from './ProBadge';
import Touchable from './Touchable';
import { useStyles } from '../hooks/useStyles';
import { MIN_TOUCH_SIZE, radii, spacing } from '../styles/theme';

const CHIP_HEIGHT = 36;
const CONTENT_COLORS = {
  plain: 'text',
  dashed: 'text',
  selected: 'onPrimary',
  value: 'onInfoContainer',
};

const Chip = ({
  label,
  icon,
  trailingIcon,
  variant = 'plain',
  isLocked,
  style,
  ...touchableProps
}) => {
  const styles = useStyles(createStyles);
  const color = CONTENT_COLORS[variant];
  const isFilled = variant === 'selected' || variant === 'value';

  return (
    <Touchable
      aria-label={label}
      isLocked={isLocked}
      hitSlop={(MIN_TOUCH_SIZE - CHIP_HEIGHT) / 2}
      style={[styles.chip, styles[variant], isLocked && styles.locked, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant={isFilled ? 'smallStrong' : 'small'} color={color} numberOfLines={2}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      {isLocked && <ProBadge />}
    </Touchable>
  );
};

const createStyles = (colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: CHIP_HEIGHT,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
    borderWidth: 1,
  },
  plain: { backgroundColor: colors.surface, borderColor: colors.divider },
  dashed: { backgroundColor: colors.surface, borderColor: colors.outline, borderStyle: 'dashed' },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  value: { backgroundColor: colors.infoContainer, borderColor: colors.infoContainer },
  locked: { paddingRight: 6 },
});

export default Chip;
