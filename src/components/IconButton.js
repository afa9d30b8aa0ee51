import { StyleSheet } from 'react-native';

import Icon from './Icon';
import Touchable from './Touchable';
import { MIN_TOUCH_SIZE } from '../styles/theme';

const IconButton = ({ icon, label, color = 'primary', size = 24, style, ...touchableProps }) => {
  if (!label) {
    throw new Error(`IconButton with icon ${icon} requires a label for screen readers`);
  }
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default IconButton;
