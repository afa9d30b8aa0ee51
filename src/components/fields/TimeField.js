import { useState } from 'react';

import FieldFrame from './FieldFrame';
import PickerButton from './PickerButton';
import TimePrompt from './TimePrompt';
import TimeSuggestions from './TimeSuggestions';
import { useLocale } from '../../context/LocaleContext';
import { useField } from '../../hooks/useField';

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
      {!value && <TimeSuggestions fieldLabel={label} times={suggestedTimes} onSelect={onChange} />}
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
