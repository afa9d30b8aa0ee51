import FormFrame from './FormFrame';
import { useShowSnackbar } from '../../context/SnackbarContext';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useTask } from '../../hooks/useTask';
import { useUpdatePacket } from '../../hooks/useUpdatePacket';
import { vetAuthorizationFormSchema } from '../../validation/packetForms';
import VetAuthorizationFields, { EMPTY_VET_AUTHORIZATION } from '../fields/VetAuthorizationFields';
import Notice from '../Notice';

const EMPTY_VALUES = { vetAuthorization: EMPTY_VET_AUTHORIZATION };

const VetAuthorizationForm = ({ packet }) => {
  const updatePacket = useUpdatePacket(packet.id);
  const showSnackbar = useShowSnackbar();
  const { runTask } = useTask();
  const form = useRecordForm(vetAuthorizationFormSchema, EMPTY_VALUES, packet);

  const saveAuthorization = (vetAuthorization) =>
    updatePacket((latest) => ({ ...latest, vetAuthorization }));

  const handleDelete = ({ onDone }) =>
    runTask(async () => {
      await saveAuthorization(undefined);
      showSnackbar({
        message: 'Permission to treat deleted',
        onUndo: () => runTask(() => saveAuthorization(packet.vetAuthorization)),
      });
      onDone();
    });

  return (
    <FormFrame
      form={form}
      title="Permission to treat"
      onSubmit={({ vetAuthorization }) => saveAuthorization(vetAuthorization)}
      onDelete={packet.vetAuthorization && handleDelete}
    >
      <Notice
        icon="file-sign"
        message="The summary will end with a note for you to sign, so your sitter can get vet care if you can’t be reached."
      />
      <VetAuthorizationFields />
    </FormFrame>
  );
};

export default VetAuthorizationForm;
