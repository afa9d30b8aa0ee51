import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useLocale } from '../../context/LocaleContext';
import { describeTaskCount } from '../../domain/taskCount';
import { spacing } from '../../styles/theme';
import { hasDoseTiming, recurrenceFormSchema } from '../../validation/itemForms';
import LiveText from '../LiveText';

const SCHEDULE_FIELDS = ['recurrence', 'time', 'times', 'startDate', 'endDate', 'isAnyTime'];

/** The live line under a schedule, such as "20 doses on this trip". */
const ScheduleCount = ({ packet, sectionKey }) => {
  const { formatter } = useLocale();
  const [recurrenceValues, time, times, startDate, endDate, isAnyTime] = useWatch({
    name: SCHEDULE_FIELDS,
  });
  const recurrence = recurrenceFormSchema.safeParse(recurrenceValues).data;

  const isIncomplete =
    !recurrence ||
    (sectionKey === 'medications' && !hasDoseTiming({ times, isAnyTime, recurrence }));
  if (isIncomplete) {
    return null;
  }

  const item = {
    recurrence,
    time,
    times,
    startDate: startDate || undefined,
    endDate: endDate || undefined,
  };
  return (
    <LiveText variant="small" color="secondaryText" style={styles.count}>
      {describeTaskCount(packet, sectionKey, item, formatter)}
    </LiveText>
  );
};

const styles = StyleSheet.create({
  count: { marginTop: -spacing.sm },
});

export default ScheduleCount;
