import { useState } from 'react';

import FieldFrame from './FieldFrame';
import PickerButton from './PickerButton';
import TimePrompt from './TimePrompt';
import { useLocale } from '../../context/LocaleContext';
import { useField } from '../../hooks/useField';
import Chip from '../Chip';
import ChipRow from '../ChipRow';

/** While the field is empty, its picker opens at initialTime and suggestedTimes show as chips. */
const TimeField = ({
  name,
  label,
  hint,
  placeholder = 'Choose a time',
  initialTime,
  suggestedTimes = [],
}) => {
  const { value, onChange, error, frameRef } = useField(name);
  const { formatTime } = useLocale().formatter;
  const [isPicking, setIsPicking] = useState(false);

  return (
    <FieldFrame ref={frameRef} label={label} hint={hint} error={error}>
      <PickerButton
        label={label}
        icon="clock-outline"
        valueText={value && formatTime(value)}
        placeholder={placeholder}
        isInvalid={Boolean(error)}
        onPress={() => setIsPicking(true)}
        onClear={() => onChange('')}
      />
      {!value && suggestedTimes.length > 0 && (
        <ChipRow>
          {suggestedTimes.map((time) => (
            <Chip
              key={time}
              label={formatTime(time)}
              aria-label={`Use ${formatTime(time)} for ${label}`}
              onPress={() => onChange(time)}
            />
          ))}
        </ChipRow>
      )}
      {isPicking && (
        <TimePrompt
          initialTime={value || initialTime}
          onSelect={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </FieldFrame>
  );
};

export default TimeField;
