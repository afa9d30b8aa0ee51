import { useState } from 'react';

import MonthCalendar from './MonthCalendar';
import { useLocale } from '../../context/LocaleContext';
import { describeTripDates, hasTripDates } from '../../domain/trip';
import Button from '../Button';
import LiveText from '../LiveText';
import Sheet from '../sheets/Sheet';

const DateRangeSheet = ({ title, initialRange, onSelect, onClose }) => {
  const { formatter, today } = useLocale();
  const [range, setRange] = useState({
    startDate: initialRange.startDate ?? '',
    endDate: initialRange.endDate ?? '',
  });
  const { startDate, endDate } = range;
  const isAwaitingEnd = Boolean(startDate) && !endDate;

  const handleDatePress = (date) => {
    const completesRange = isAwaitingEnd && date >= startDate;
    setRange(completesRange ? { startDate, endDate: date } : { startDate: date, endDate: '' });
  };

  const handleDone = () => {
    onClose();
    onSelect(range);
  };

  const prompt = isAwaitingEnd ? 'Now tap the last day.' : 'Tap the first day, then the last.';

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label="Done" disabled={isAwaitingEnd} onPress={handleDone} />}
    >
      <LiveText color="secondaryText">
        {hasTripDates(range) ? describeTripDates(range, formatter, today) : prompt}
      </LiveText>
      <MonthCalendar
        initialDate={startDate}
        selectedDates={[startDate, endDate]}
        highlightedRange={range}
        onDatePress={handleDatePress}
      />
    </Sheet>
  );
};

export default DateRangeSheet;
