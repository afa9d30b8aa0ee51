import ItemFormFrame from './ItemFormFrame';
import { listSuggestedTimes } from '../../domain/timeSuggestions';
import { useRecordForm } from '../../hooks/useRecordForm';
import { routineFormSchema } from '../../validation/itemForms';
import PetField from '../fields/PetField';
import RecurrenceFields, { EMPTY_RECURRENCE } from '../fields/RecurrenceFields';
import ScheduleCount from '../fields/ScheduleCount';
import TextField from '../fields/TextField';
import TimeField from '../fields/TimeField';

const EMPTY_VALUES = {
  id: '',
  petId: '',
  label: '',
  time: '',
  instructions: '',
  recurrence: EMPTY_RECURRENCE,
};

const getNextSortOrder = (routines) =>
  Math.max(-1, ...routines.map(({ sortOrder }) => sortOrder)) + 1;

const RoutineForm = ({ packet, item, target }) => {
  const emptyValues = { ...EMPTY_VALUES, sortOrder: getNextSortOrder(packet.routines) };
  const form = useRecordForm(routineFormSchema, emptyValues, item);

  return (
    <ItemFormFrame form={form} packet={packet} item={item} target={target}>
      <PetField packet={packet} allowsHousehold />
      <TextField name="label" label="Routine" placeholder="e.g. Morning walk" />
      <RecurrenceFields packet={packet} />
      <TimeField
        name="time"
        label="Time of day"
        placeholder="Any time"
        suggestedTimes={listSuggestedTimes(packet)}
      />
      <ScheduleCount packet={packet} sectionKey="routines" />
      <TextField
        name="instructions"
        label="Instructions"
        placeholder="e.g. 20 minutes, on the harness."
        multiline
      />
    </ItemFormFrame>
  );
};

export default RoutineForm;
