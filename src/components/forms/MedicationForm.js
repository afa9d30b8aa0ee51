import { useWatch } from 'react-hook-form';

import DoseHints from './DoseHints';
import DoseStepNotice from './DoseStepNotice';
import ItemFormFrame from './ItemFormFrame';
import { useFormHost } from '../../context/FormHostContext';
import { closeDoseStep, hasLaterStep, suggestNextStepDate } from '../../domain/doseSteps';
import { upsertItems } from '../../domain/items';
import { MEDICATION_CAUTION } from '../../domain/labels';
import { isAsNeeded } from '../../domain/schedule';
import { listSuggestedTimes } from '../../domain/timeSuggestions';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useUpdatePacket } from '../../hooks/useUpdatePacket';
import { createDoseStepFormSchema, medicationFormSchema } from '../../validation/itemForms';
import DateField from '../fields/DateField';
import FieldRow from '../fields/FieldRow';
import MoreDetails from '../fields/MoreDetails';
import PetField from '../fields/PetField';
import RecurrenceFields, { EMPTY_RECURRENCE } from '../fields/RecurrenceFields';
import ScheduleCount from '../fields/ScheduleCount';
import SwitchField from '../fields/SwitchField';
import TextField from '../fields/TextField';
import TimesField from '../fields/TimesField';
import Notice from '../Notice';

const EMPTY_VALUES = {
  id: '',
  petId: '',
  name: '',
  dose: '',
  recurrence: EMPTY_RECURRENCE,
  times: [],
  isAnyTime: false,
  withFood: false,
  instructions: '',
  startDate: '',
  endDate: '',
  storage: '',
  prescriberRef: '',
};

const hasAnyTimeSchedule = (medication) =>
  Boolean(medication.recurrence) && !isAsNeeded(medication) && medication.times.length === 0;

const prefillNextStep = (packet, previousStep, id) => ({
  ...previousStep,
  id,
  dose: '',
  startDate: suggestNextStepDate(packet, previousStep),
  endDate: '',
});

/** With target.previousStep the form adds the next step of a taper and ends the previous one. */
const MedicationForm = ({ packet, item, target }) => {
  const { replaceForm } = useFormHost();
  const updatePacket = useUpdatePacket(packet.id);
  const { previousStep } = target;
  const medication = previousStep ? prefillNextStep(packet, previousStep, item.id) : item;

  const form = useRecordForm(
    previousStep ? createDoseStepFormSchema(previousStep) : medicationFormSchema,
    EMPTY_VALUES,
    { ...medication, isAnyTime: hasAnyTimeSchedule(medication) },
  );
  const recurrenceType = useWatch({ control: form.control, name: 'recurrence.type', exact: true });
  const isRepeating = recurrenceType !== 'once' && recurrenceType !== 'asNeeded';

  const handleSubmit = (values) => {
    const steps = previousStep ? [closeDoseStep(previousStep, values.startDate), values] : [values];
    return updatePacket((latest) => upsertItems(latest, 'medications', steps));
  };

  const nextStepAction = {
    label: 'Add next dose step',
    icon: 'stairs-down',
    onSaved: ({ medications }) =>
      replaceForm({
        form: 'medications',
        previousStep: medications.find(({ id }) => id === item.id),
      }),
  };

  const dateRangeFields = (
    <>
      <DateField name="startDate" label="First day" placeholder="Already started" trip={packet} />
      <DateField name="endDate" label="Last day" placeholder="Ongoing" trip={packet} />
    </>
  );

  return (
    <ItemFormFrame
      form={form}
      packet={packet}
      item={item}
      target={target}
      extraAction={isRepeating && !hasLaterStep(packet, item) && nextStepAction}
      onSubmit={handleSubmit}
    >
      <Notice tone="warning" message={MEDICATION_CAUTION} />
      {previousStep ? (
        <DoseStepNotice packet={packet} previousStep={previousStep} />
      ) : (
        <PetField packet={packet} />
      )}
      <FieldRow>
        <TextField
          name="name"
          label="Medication"
          placeholder="e.g. Insulin"
          keyboard="exactProse"
          nextName="dose"
        />
        <TextField name="dose" label="Dose" placeholder="e.g. 2 units" keyboard="exact" />
      </FieldRow>
      <DoseHints />
      {previousStep && dateRangeFields}
      <RecurrenceFields packet={packet} />
      <TimesField suggestedTimes={listSuggestedTimes(packet)} offersAnyTime />
      <ScheduleCount packet={packet} sectionKey="medications" />
      <SwitchField name="withFood" label="Give with food" />
      <TextField
        name="instructions"
        label="How to give it"
        placeholder="e.g. Only after she has eaten."
        hint="Also when to skip it, and the most to give in a day."
        keyboard="exactProse"
        multiline
      />
      <MoreDetails names={['startDate', 'endDate', 'storage', 'prescriberRef']}>
        {!previousStep && dateRangeFields}
        <TextField
          name="storage"
          label="Where it’s kept"
          placeholder="e.g. Fridge door"
          nextName="prescriberRef"
        />
        <TextField
          name="prescriberRef"
          label="Prescribed by"
          placeholder="e.g. Riverside Vet, Rx 20417"
          keyboard="name"
        />
      </MoreDetails>
    </ItemFormFrame>
  );
};

export default MedicationForm;
