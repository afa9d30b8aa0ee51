import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';

import CalendarDay from './CalendarDay';
import CalendarHeader from './CalendarHeader';
import { useLocale } from '../../context/LocaleContext';
import { listTripDates } from '../../domain/trip';
import { spacing } from '../../styles/theme';

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };

const buildMarkedDates = (selectedDates, highlightedRange) => {
  const markedDates = {};
  for (const date of listTripDates(highlightedRange)) {
    markedDates[date] = {
      isInRange: true,
      isRangeStart: date === highlightedRange.startDate,
      isRangeEnd: date === highlightedRange.endDate,
    };
  }
  for (const date of selectedDates) {
    markedDates[date] = { ...markedDates[date], isSelected: true };
  }
  return markedDates;
};

const MonthCalendar = ({ initialDate, selectedDates, highlightedRange, onDatePress }) => {
  const { firstWeekday, today } = useLocale();
  const [firstShownDate] = useState(initialDate || today);

  return (
    <Calendar
      initialDate={firstShownDate}
      firstDay={firstWeekday % 7}
      hideExtraDays
      markedDates={buildMarkedDates(selectedDates, highlightedRange)}
      customHeader={CalendarHeader}
      dayComponent={CalendarDay}
      theme={CALENDAR_THEME}
      style={styles.calendar}
      onDayPress={({ dateString }) => onDatePress(dateString)}
    />
  );
};

const styles = StyleSheet.create({
  // The height of six weeks, so that the month buttons stay put when the month changes.
  calendar: { minHeight: 348, marginHorizontal: -spacing.lg },
});

export default MonthCalendar;
