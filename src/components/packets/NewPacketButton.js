import { useStartNewPacket } from '../../hooks/useStartNewPacket';
import { useStyles } from '../../hooks/useStyles';
import { radii, spacing } from '../../styles/theme';
import Button from '../Button';

const BUTTON_HEIGHT = 56;

/** The height that content and the snackbar keep free above the tab bar. */
export const NEW_PACKET_BUTTON_CLEARANCE = BUTTON_HEIGHT + spacing.xl;

const NewPacketButton = () => {
  const styles = useStyles(createStyles);
  const startNewPacket = useStartNewPacket();
  return <Button label="New packet" icon="plus" style={styles.button} onPress={startNewPacket} />;
};

const createStyles = (colors) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 20,
    borderRadius: radii.pill,
    boxShadow: `0 3px 8px ${colors.floatingShadow}`,
  },
});

export default NewPacketButton;
