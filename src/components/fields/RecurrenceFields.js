import { useWatch } from 'react-hook-form';

import ChoiceField from './ChoiceField';
import DateField from './DateField';
import TextField from './TextField';
import WeekdaysField from './WeekdaysField';

export const EMPTY_RECURRENCE = {
  type: 'daily',
  weekdays: [],
  intervalDays: '',
  firstDueDate: '',
  dueDate: '',
};

const TYPE_OPTIONS = [
  { value: 'daily', label: 'Every day' },
  { value: 'weekly', label: 'Certain days' },
  { value: 'interval', label: 'Every few days' },
  { value: 'once', label: 'Once' },
  { value: 'asNeeded', label: 'As needed' },
];

const RecurrenceFields = ({ packet }) => {
  const type = useWatch({ name: 'recurrence.type', exact: true });

  return (
    <>
      <ChoiceField name="recurrence.type" label="How often" options={TYPE_OPTIONS} />
      {type === 'weekly' && <WeekdaysField name="recurrence.weekdays" />}
      {type === 'interval' && (
        <>
          <TextField
            name="recurrence.intervalDays"
            label="Every how many days"
            placeholder="e.g. 10"
            keyboard="number"
          />
          <DateField
            name="recurrence.firstDueDate"
            label="Counting from"
            hint="The last day it was due, or the first day it will be."
            trip={packet}
          />
        </>
      )}
      {type === 'once' && <DateField name="recurrence.dueDate" label="Date" trip={packet} />}
    </>
  );
};

export default RecurrenceFields;
