import Animated, { FadeIn } from 'react-native-reanimated';

import AppText from './AppText';
import Icon from './Icon';
import IconButton from './IconButton';
import Touchable from './Touchable';
import { useCurrentSnackbar, useShowSnackbar } from '../context/SnackbarContext';
import { useStyles } from '../hooks/useStyles';
import { MIN_TOUCH_SIZE, radii, spacing } from '../styles/theme';

/** Shows the current message. Its parent positions it, through style, clear of the main action. */
const Snackbar = ({ style }) => {
  const styles = useStyles(createStyles);
  const snackbar = useCurrentSnackbar();
  const showSnackbar = useShowSnackbar();
  if (!snackbar) {
    return null;
  }

  const handleUndo = () => {
    showSnackbar(null);
    snackbar.onUndo();
  };

  return (
    <Animated.View entering={FadeIn.duration(150)} style={[styles.snackbar, style]}>
      <Icon
        name={snackbar.isError ? 'alert-circle-outline' : 'check-circle-outline'}
        color="inversePrimary"
      />
      <AppText role="alert" variant="small" color="inverseOnSurface" style={styles.message}>
        {snackbar.message}
      </AppText>
      {snackbar.onUndo ? (
        <Touchable style={styles.undo} onPress={handleUndo}>
          <AppText variant="smallStrong" color="inversePrimary">
            Undo
          </AppText>
        </Touchable>
      ) : (
        <IconButton
          icon="close"
          label="Dismiss message"
          size={18}
          color="inverseOnSurface"
          onPress={() => showSnackbar(null)}
        />
      )}
    </Animated.View>
  );
};

const createStyles = (colors) => ({
  snackbar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    maxWidth: 400,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.inverseSurface,
    boxShadow: `0 3px 10px ${colors.floatingShadow}`,
  },
  message: { flex: 1, paddingLeft: spacing.sm, paddingVertical: spacing.md },
  undo: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.lg },
});

export default Snackbar;
