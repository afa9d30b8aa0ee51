import FormFrame from './FormFrame';
import { useStores } from '../../context/StoresContext';
import { useFeature } from '../../hooks/useFeature';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useTierGate } from '../../hooks/useTierGate';
import { newPacketFormSchema } from '../../validation/packetForms';
import TemplateField from '../fields/TemplateField';
import TextField from '../fields/TextField';
import TripDatesField from '../fields/TripDatesField';

const EMPTY_VALUES = { title: '', startDate: '', endDate: '', templateId: '' };

const NewPacketForm = ({ templateId, onCreated }) => {
  const { packetRepository } = useStores();
  const { getTier } = useTierGate();
  const templates = useFeature('templates');
  const form = useRecordForm(newPacketFormSchema, EMPTY_VALUES, { templateId });

  // A subscription can lapse while the form is open, which hides the chosen template.
  const handleSubmit = (values) =>
    packetRepository.createPacket(
      templates.isLocked ? { ...values, templateId: undefined } : values,
      { tier: getTier() },
    );

  return (
    <FormFrame
      form={form}
      title="New packet"
      submitLabel="Create packet"
      onSubmit={handleSubmit}
      onSaved={onCreated}
    >
      <TextField name="title" label="Title" placeholder="e.g. Spring in Lisbon" autoFocus />
      <TripDatesField hint="With dates, Petbrief counts every meal and dose. You can add them later." />
      <TemplateField />
    </FormFrame>
  );
};

export default NewPacketForm;
