import ItemFormFrame from './ItemFormFrame';
import { listSuggestedTimes } from '../../domain/timeSuggestions';
import { useRecordForm } from '../../hooks/useRecordForm';
import { feedingFormSchema } from '../../validation/itemForms';
import FieldRow from '../fields/FieldRow';
import PetField from '../fields/PetField';
import RecurrenceFields, { EMPTY_RECURRENCE } from '../fields/RecurrenceFields';
import ScheduleCount from '../fields/ScheduleCount';
import TextField from '../fields/TextField';
import TimesField from '../fields/TimesField';

const EMPTY_VALUES = {
  id: '',
  petId: '',
  foodName: '',
  amount: '',
  times: [],
  notes: '',
  recurrence: EMPTY_RECURRENCE,
};

const FeedingForm = ({ packet, item, target }) => {
  const form = useRecordForm(feedingFormSchema, EMPTY_VALUES, item);

  return (
    <ItemFormFrame form={form} packet={packet} item={item} target={target}>
      <PetField packet={packet} />
      <FieldRow>
        <TextField
          name="foodName"
          label="Food"
          placeholder="e.g. Kibble"
          keyboard="exactProse"
          nextName="amount"
        />
        <TextField name="amount" label="Amount" placeholder="e.g. 1 cup" keyboard="exact" />
      </FieldRow>
      <RecurrenceFields packet={packet} />
      <TimesField suggestedTimes={listSuggestedTimes(packet)} />
      <ScheduleCount packet={packet} sectionKey="feedings" />
      <TextField
        name="notes"
        label="Notes"
        placeholder="e.g. Feed in the kitchen, away from the cat."
        multiline
      />
    </ItemFormFrame>
  );
};

export default FeedingForm;
