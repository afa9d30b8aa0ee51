import { useState } from 'react';

import PickerButton from './PickerButton';
import { useLocale } from '../../context/LocaleContext';
import { describeTripDates } from '../../domain/trip';
import DateRangeSheet from '../calendar/DateRangeSheet';

/** range is { startDate, endDate }. onChange receives '' for an absent date. */
const DateRangeButton = ({ label, range, placeholder, isInvalid, onBeforeOpen, onChange }) => {
  const { formatter, today } = useLocale();
  const [isPicking, setIsPicking] = useState(false);
  const hasDates = Boolean(range.startDate || range.endDate);

  const handlePress = async () => setIsPicking(!onBeforeOpen || (await onBeforeOpen()));

  return (
    <>
      <PickerButton
        label={label}
        icon="calendar-blank-outline"
        valueText={hasDates ? describeTripDates(range, formatter, today) : ''}
        placeholder={placeholder}
        isInvalid={isInvalid}
        onPress={handlePress}
        onClear={() => onChange({ startDate: '', endDate: '' })}
      />
      {isPicking && (
        <DateRangeSheet
          title={label}
          initialRange={range}
          onSelect={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
};

export default DateRangeButton;
