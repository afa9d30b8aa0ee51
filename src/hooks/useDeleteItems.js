import { useTask } from './useTask';
import { useUpdatePacket } from './useUpdatePacket';
import { usePrompts } from '../context/PromptContext';
import { useShowSnackbar } from '../context/SnackbarContext';
import { describePetItems, reinsertItems, removeItems, removePet } from '../domain/items';
import { ITEM_LABELS } from '../domain/labels';
import { formatCount } from '../utils/text';

/**
 * Returns deleteItems(sectionKey, items, { onDone }). A pet is deleted after a confirmation; any
 * other item at once, with Undo.
 */
export const useDeleteItems = (packet) => {
  const updatePacket = useUpdatePacket(packet.id);
  const { requestConfirmation } = usePrompts();
  const { runTask } = useTask();
  const showSnackbar = useShowSnackbar();

  const deletePet = async (pet, onDone) => {
    const itemsText = describePetItems(packet, pet.id);
    const isConfirmed = await requestConfirmation({
      title: `Delete ${pet.name}?`,
      message: itemsText
        ? `This also deletes ${pet.name}’s ${itemsText}. It can’t be undone.`
        : `${pet.name} will be removed from this packet. This can’t be undone.`,
      confirmLabel: 'Delete',
    });
    if (isConfirmed) {
      await updatePacket((latest) => removePet(latest, pet.id));
      showSnackbar({ message: `${pet.name} removed from this packet` });
      onDone?.();
    }
  };

  const deleteWithUndo = async (sectionKey, items, onDone) => {
    await updatePacket((latest) => removeItems(latest, sectionKey, items));
    const undoDeletion = () =>
      updatePacket((latest) => reinsertItems(latest, sectionKey, items, packet[sectionKey]));
    showSnackbar({
      message: `${formatCount(items.length, ITEM_LABELS[sectionKey])} deleted`,
      onUndo: () => runTask(undoDeletion),
    });
    onDone?.();
  };

  return (sectionKey, items, { onDone } = {}) =>
    runTask(() =>
      sectionKey === 'pets'
        ? deletePet(items[0], onDone)
        : deleteWithUndo(sectionKey, items, onDone),
    );
};
