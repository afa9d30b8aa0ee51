import { useTask } from './useTask';
import { useTierGate } from './useTierGate';
import { usePrompts } from '../context/PromptContext';
import { useShowSnackbar } from '../context/SnackbarContext';
import { useStores } from '../context/StoresContext';
import { formatCount } from '../utils/text';

/** Returns the actions on whole packets (or their rows). onDone runs after an action commits. */
export const usePacketActions = (packets) => {
  const { packetRepository } = useStores();
  const { requestConfirmation } = usePrompts();
  const { getTier, requestFeature, requestActiveSlots } = useTierGate();
  const { runTask } = useTask();
  const showSnackbar = useShowSnackbar();

  const packetIds = packets.map(({ id }) => id);
  const countText = formatCount(packets.length, 'packet');

  const reportDone = (pastParticiple, onDone) => {
    showSnackbar({ message: `${countText} ${pastParticiple}` });
    onDone?.();
  };

  const archivePackets = ({ onDone } = {}) =>
    runTask(async () => {
      await packetRepository.archivePackets(packetIds);
      reportDone('archived', onDone);
    });

  const unarchivePackets = ({ onDone } = {}) =>
    runTask(async () => {
      if (await requestActiveSlots(packets.length)) {
        await packetRepository.unarchivePackets(packetIds, { tier: getTier() });
        reportDone('moved to Active', onDone);
      }
    });

  const duplicatePackets = ({ onDone } = {}) =>
    runTask(async () => {
      if ((await requestFeature('duplication')) && (await requestActiveSlots(packets.length))) {
        await packetRepository.duplicatePackets(packetIds, { tier: getTier() });
        reportDone('copied to Active', onDone);
      }
    });

  const deletePackets = ({ onDone } = {}) =>
    runTask(async () => {
      const isConfirmed = await requestConfirmation({
        title: packets.length === 1 ? `Delete “${packets[0].title}”?` : `Delete ${countText}?`,
        message: 'Every pet, schedule, note and photo inside goes too. This can’t be undone.',
        confirmLabel: 'Delete',
      });
      if (isConfirmed) {
        await packetRepository.deletePackets(packetIds);
        reportDone('deleted', onDone);
      }
    });

  return { archivePackets, unarchivePackets, duplicatePackets, deletePackets };
};
