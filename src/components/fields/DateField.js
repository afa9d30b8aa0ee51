import { useState } from 'react';

import FieldFrame from './FieldFrame';
import PickerButton from './PickerButton';
import { useLocale } from '../../context/LocaleContext';
import { useField } from '../../hooks/useField';
import MonthCalendar from '../calendar/MonthCalendar';
import Sheet from '../sheets/Sheet';

/** The calendar opens at trip, a { startDate, endDate }, and marks its days. */
const DateField = ({ name, label, hint, placeholder = 'Choose a date', trip }) => {
  const { value, onChange, error, frameRef } = useField(name);
  const { formatter } = useLocale();
  const [isPicking, setIsPicking] = useState(false);

  const handleDatePress = (date) => {
    setIsPicking(false);
    onChange(date);
  };

  return (
    <FieldFrame ref={frameRef} label={label} hint={hint} error={error}>
      <PickerButton
        label={label}
        icon="calendar-blank-outline"
        valueText={value && formatter.formatDate(value, { withWeekday: true, withYear: true })}
        placeholder={placeholder}
        isInvalid={Boolean(error)}
        onPress={() => setIsPicking(true)}
        onClear={() => onChange('')}
      />
      {isPicking && (
        <Sheet title={label} onClose={() => setIsPicking(false)}>
          <MonthCalendar
            initialDate={value || trip.startDate}
            selectedDates={[value]}
            highlightedRange={trip}
            onDatePress={handleDatePress}
          />
        </Sheet>
      )}
    </FieldFrame>
  );
};

export default DateField;
