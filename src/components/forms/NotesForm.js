import FormFrame from './FormFrame';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useUpdatePacket } from '../../hooks/useUpdatePacket';
import { notesFormSchema } from '../../validation/packetForms';
import TextField from '../fields/TextField';

const NotesForm = ({ packet }) => {
  const updatePacket = useUpdatePacket(packet.id);
  const form = useRecordForm(notesFormSchema, { notes: '' }, packet);

  return (
    <FormFrame
      form={form}
      title="Notes"
      onSubmit={({ notes }) => updatePacket((latest) => ({ ...latest, notes }))}
    >
      <TextField
        name="notes"
        label="Anything else your sitter should know"
        placeholder="e.g. Carriers are in the hall closet."
        hint="Always exported. Door codes belong in Home Access."
        numberOfLines={9}
        autoFocus={!packet.notes}
        multiline
      />
    </FormFrame>
  );
};

export default NotesForm;
