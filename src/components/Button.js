import { ActivityIndicator } from 'react-native';
import { useTheme } from 'react-native-paper';

import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';
import { useStyles } from '../hooks/useStyles';
import { MIN_TOUCH_SIZE, radii, spacing } from '../styles/theme';

const CONTENT_COLORS = {
  filled: 'onPrimary',
  outlined: 'primary',
  text: 'primary',
  danger: 'onError',
};

const Button = ({ label, icon, variant = 'filled', isBusy = false, style, ...touchableProps }) => {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const color = CONTENT_COLORS[variant];
  const isText = variant === 'text';

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} size={isText ? 18 : 20} color={color} />}
      <AppText variant={isText ? 'smallStrong' : 'bodyStrong'} color={color} isCentred>
        {label}
      </AppText>
    </Touchable>
  );
};

const createStyles = (colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 50,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  filled: { backgroundColor: colors.primary },
  danger: { backgroundColor: colors.error },
  outlined: { borderWidth: 1, borderColor: colors.primary },
  text: {
    flexShrink: 1,
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
  },
});

export default Button;
