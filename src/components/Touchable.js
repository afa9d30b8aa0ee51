import { Pressable, StyleSheet } from 'react-native';

/**
 * The base of every control: it has a role, dims when pressed, and passes onPress no event. With
 * isLocked, screen readers hear that it is part of the paid tier.
 */
const Touchable = ({
  role = 'button',
  'aria-label': label,
  isLocked,
  disabled,
  style,
  onPress,
  ...pressableProps
}) => (
  <Pressable
    role={role}
    aria-label={isLocked ? `${label}, Pro` : label}
    disabled={disabled}
    onPress={() => onPress()}
    style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});

export default Touchable;
