import DateRangeButton from './DateRangeButton';
import FieldFrame from './FieldFrame';
import { useField } from '../../hooks/useField';

const LABEL = 'Trip dates';

/** Edits startDate and endDate together. onChange receives the next range and the previous one. */
const TripDatesField = ({ hint, onChange }) => {
  const { value: startDate, onChange: setStartDate } = useField('startDate');
  const { value: endDate, onChange: setEndDate, error, frameRef } = useField('endDate');
  const range = { startDate, endDate };

  const handleChange = (nextRange) => {
    setStartDate(nextRange.startDate);
    setEndDate(nextRange.endDate);
    onChange?.(nextRange, range);
  };

  return (
    <FieldFrame ref={frameRef} label={LABEL} hint={hint} error={error}>
      <DateRangeButton
        label={LABEL}
        range={range}
        placeholder="Choose dates"
        isInvalid={Boolean(error)}
        onChange={handleChange}
      />
    </FieldFrame>
  );
};

export default TripDatesField;
