import { View } from 'react-native';

import { useEntitlement, usePacketRows } from '../../context/StoresContext';
import { countActivePackets } from '../../domain/status';
import { getActiveLimit } from '../../domain/tier';
import { useStyles } from '../../hooks/useStyles';
import { radii, spacing } from '../../styles/theme';
import AppText from '../AppText';

const MAX_SEGMENTS = 5;

/** Returns how full each segment is, from 0 to 1. A large limit is one continuous bar. */
const listSegmentFractions = (activeCount, limit) =>
  limit > MAX_SEGMENTS
    ? [Math.min(1, activeCount / limit)]
    : Array.from({ length: limit }, (_, index) => (index < activeCount ? 1 : 0));

const ActiveMeter = () => {
  const styles = useStyles(createStyles);
  const limit = getActiveLimit(useEntitlement().tier);
  const activeCount = countActivePackets(usePacketRows());

  return (
    <View style={styles.meter}>
      <AppText variant="captionStrong" color="secondaryText">
        {`${activeCount} / ${limit} active`}
      </AppText>
      <View style={styles.segments}>
        {listSegmentFractions(activeCount, limit).map((fraction, index) => (
          <View key={index} style={styles.track}>
            {fraction > 0 && <View style={[styles.fill, { width: `${fraction * 100}%` }]} />}
          </View>
        ))}
      </View>
    </View>
  );
};

const createStyles = (colors) => ({
  meter: { alignItems: 'flex-end', gap: spacing.xs },
  segments: { flexDirection: 'row', gap: 3, width: 84, height: 6 },
  track: { flex: 1, borderRadius: radii.round, backgroundColor: colors.neutralContainer },
  fill: { flex: 1, minWidth: 6, borderRadius: radii.round, backgroundColor: colors.primary },
});

export default ActiveMeter;
