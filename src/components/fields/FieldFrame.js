import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../styles/theme';
import AppText from '../AppText';
import ProBadge from '../ProBadge';

/** Puts a label above an input, and its error or hint below. */
const FieldFrame = ({ label, hint, error, isLocked, children, ref }) => {
  useAnnouncement(error && `${label}: ${error}`);

  return (
    <View ref={ref} collapsable={false} style={styles.field}>
      <View style={styles.label}>
        <AppText variant="smallStrong" color="heading">
          {label}
        </AppText>
        {isLocked && <ProBadge />}
      </View>
      {children}
      {error && (
        <AppText role="alert" variant="small" color="error">
          {error}
        </AppText>
      )}
      {!error && hint && (
        <AppText variant="caption" color="secondaryText">
          {hint}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: 6 },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});

export default FieldFrame;
