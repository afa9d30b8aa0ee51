import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { listMissingHandoffTimes } from '../../domain/schedule';
import { spacing } from '../../styles/theme';
import { formatList } from '../../utils/text';
import IconButton from '../IconButton';
import Notice from '../Notice';

const TIME_TEXTS = { departureTime: 'leave', returnTime: 'get back' };

const HandoffTimesNotice = ({ packet, style, onOpenEditor }) => {
  const missingFields = useMemo(() => listMissingHandoffTimes(packet), [packet]);
  const [isDismissed, setIsDismissed] = useState(false);
  if (missingFields.length === 0 || isDismissed) {
    return null;
  }

  const timesText = formatList(missingFields.map((field) => TIME_TEXTS[field]));
  return (
    <View style={[styles.row, style]}>
      <View style={styles.notice}>
        <Notice
          icon="clock-alert-outline"
          message={`Add when you ${timesText}, so no dose is given twice.`}
          maxLines={3}
          onPress={() => onOpenEditor({ form: 'trip' })}
        />
      </View>
      <IconButton
        icon="close"
        size={20}
        label="Not now"
        style={styles.dismissButton}
        onPress={() => setIsDismissed(true)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  dismissButton: { marginRight: -spacing.md },
  notice: { flex: 1 },
});

export default HandoffTimesNotice;
