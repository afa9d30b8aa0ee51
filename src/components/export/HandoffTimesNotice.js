import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { listMissingHandoffTimes } from '../../domain/schedule';
import { contentColumn, spacing } from '../../styles/theme';
import { formatList } from '../../utils/text';
import Notice from '../Notice';

const TIME_TEXTS = { departureTime: 'leave', returnTime: 'get back' };

const HandoffTimesNotice = ({ packet, onOpenEditor }) => {
  const missingFields = useMemo(() => listMissingHandoffTimes(packet), [packet]);
  if (missingFields.length === 0) {
    return null;
  }

  const timesText = formatList(missingFields.map((field) => TIME_TEXTS[field]));
  return (
    <View style={styles.container}>
      <Notice
        icon="clock-alert-outline"
        message={`Add when you ${timesText}, so no dose is given twice.`}
        maxLines={3}
        onPress={() => onOpenEditor({ form: 'trip' })}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { ...contentColumn, padding: spacing.sm },
});

export default HandoffTimesNotice;
