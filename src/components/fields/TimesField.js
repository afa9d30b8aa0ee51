import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import FieldFrame from './FieldFrame';
import TimePrompt from './TimePrompt';
import TimeSuggestions from './TimeSuggestions';
import { useLocale } from '../../context/LocaleContext';
import { useField } from '../../hooks/useField';
import { removeDuplicates, toggleValue } from '../../utils/collections';
import Chip from '../Chip';
import ChipRow from '../ChipRow';

const AnyTimeChip = () => {
  const { value: isAnyTime, onChange } = useController({ name: 'isAnyTime' }).field;
  return (
    <Chip
      role="checkbox"
      aria-checked={isAnyTime}
      label="Any time"
      icon={isAnyTime ? 'check' : undefined}
      variant={isAnyTime ? 'selected' : 'plain'}
      onPress={() => onChange(!isAnyTime)}
    />
  );
};

/** With offersAnyTime, an empty list shows a chip that is bound to the isAnyTime value. */
const TimesField = ({ suggestedTimes, offersAnyTime = false }) => {
  const { value: times, onChange, error, frameRef } = useField('times');
  const { formatTime } = useLocale().formatter;
  const [isPicking, setIsPicking] = useState(false);
  // Beside a saved schedule, suggestions could be misread as part of it.
  const [showsSuggestions] = useState(times.length === 0);
  const recurrenceType = useWatch({ name: 'recurrence.type', exact: true });

  if (recurrenceType === 'asNeeded' && times.length === 0) {
    return null;
  }

  const handleAdd = (time) => onChange(removeDuplicates([...times, time]).sort());
  const unusedTimes = suggestedTimes.filter((time) => !times.includes(time));

  return (
    <FieldFrame ref={frameRef} label="Times" error={error}>
      <ChipRow>
        {times.map((time) => (
          <Chip
            key={time}
            label={formatTime(time)}
            aria-label={`Remove ${formatTime(time)}`}
            variant="value"
            trailingIcon="close"
            onPress={() => onChange(toggleValue(times, time))}
          />
        ))}
        <Chip label="Add time" icon="plus" variant="dashed" onPress={() => setIsPicking(true)} />
        {offersAnyTime && times.length === 0 && <AnyTimeChip />}
      </ChipRow>
      {showsSuggestions && (
        <TimeSuggestions fieldLabel="Times" times={unusedTimes} onSelect={handleAdd} />
      )}
      {isPicking && (
        <TimePrompt
          initialTime={times.at(-1)}
          onSelect={handleAdd}
          onClose={() => setIsPicking(false)}
        />
      )}
    </FieldFrame>
  );
};

export default TimesField;
