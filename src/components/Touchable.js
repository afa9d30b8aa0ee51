import { Pressable, StyleSheet } from 'react-native';

/** The base of every control: it has a role, dims when pressed, and passes onPress no event. */
const Touchable = ({ role = 'button', disabled, style, onPress, ...pressableProps }) => (
  <Pressable
    role={role}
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
