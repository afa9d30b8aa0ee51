import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../context/LocaleContext';
import { spacing } from '../../styles/theme';
import { listWeekdays } from '../../utils/calendar';
import AppText from '../AppText';
import IconButton from '../IconButton';

/** month is an XDate from react-native-calendars. */
const CalendarHeader = ({ month, addMonth }) => {
  const { formatter, firstWeekday } = useLocale();

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <IconButton icon="chevron-left" label="Previous month" onPress={() => addMonth(-1)} />
        <AppText variant="bodyStrong" isCentred style={styles.cell}>
          {formatter.formatMonth(month.toString('yyyy-MM-dd'))}
        </AppText>
        <IconButton icon="chevron-right" label="Next month" onPress={() => addMonth(1)} />
      </View>
      <View aria-hidden style={styles.row}>
        {listWeekdays(firstWeekday).map((weekday) => (
          <AppText
            key={weekday}
            variant="caption"
            color="secondaryText"
            isCentred
            maxFontSizeMultiplier={1.3}
            style={styles.cell}
          >
            {formatter.formatWeekday(weekday)}
          </AppText>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1 },
});

export default CalendarHeader;
