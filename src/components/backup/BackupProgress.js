import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStyles } from '../../hooks/useStyles';
import { radii, spacing } from '../../styles/theme';
import AppText from '../AppText';

const ACTION_LABELS = {
  create: 'Creating your backup',
  restore: 'Restoring',
  import: 'Importing',
  salvage: 'Recovering packets',
};

const BackupProgress = ({ action, fraction }) => {
  const styles = useStyles(createStyles);
  const label = ACTION_LABELS[action];
  const percent = Math.round(fraction * 100);
  useAnnouncement(label);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <AppText variant="smallStrong">{`${label}… ${percent}%`}</AppText>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
};

const createStyles = (colors) => ({
  progress: { gap: spacing.sm, paddingBottom: spacing.xs },
  track: { borderRadius: radii.round, backgroundColor: colors.neutralContainer },
  fill: { height: 8, borderRadius: radii.round, backgroundColor: colors.primary },
});

export default BackupProgress;
