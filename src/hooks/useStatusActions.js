import { useTask } from './useTask';
import { useTierGate } from './useTierGate';
import { useUpdatePacket } from './useUpdatePacket';
import { isActive } from '../domain/status';

export const useStatusActions = (packet, openEditor) => {
  const updatePacket = useUpdatePacket(packet.id);
  const { requestActiveSlots } = useTierGate();
  const { runTask } = useTask();

  const setManualDraft = (isManualDraft) =>
    runTask(() => updatePacket((latest) => ({ ...latest, isManualDraft })));

  const startReuse = async () => {
    if (isActive(packet) || (await requestActiveSlots(1))) {
      openEditor({ form: 'trip', isReuse: true });
    }
  };

  return { setManualDraft, startReuse };
};
