import { useTask } from './useTask';
import { useUpdatePacket } from './useUpdatePacket';
import { useLocale } from '../context/LocaleContext';
import { usePrompts } from '../context/PromptContext';
import { useShowSnackbar } from '../context/SnackbarContext';
import { describeDate } from '../domain/dateText';
import { findPreviousStep } from '../domain/doseSteps';
import {
  describePetItems,
  reinsertItems,
  removeItems,
  removePet,
  upsertItems,
} from '../domain/items';
import { ITEM_LABELS } from '../domain/labels';
import { formatCount } from '../utils/text';

/**
 * Returns deleteItems(sectionKey, items, { onDone }). A pet is deleted after a confirmation; any
 * other item with Undo.
 */
export const useDeleteItems = (packet) => {
  const updatePacket = useUpdatePacket(packet.id);
  const { requestConfirmation } = usePrompts();
  const { formatter } = useLocale();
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

  const deleteWithUndo = async (sectionKey, items, onDone, changedItems = []) => {
    await updatePacket((latest) =>
      upsertItems(removeItems(latest, sectionKey, items), sectionKey, changedItems),
    );
    const undoDeletion = () =>
      updatePacket((latest) =>
        reinsertItems(latest, sectionKey, [...items, ...changedItems], packet[sectionKey]),
      );
    showSnackbar({
      message: `${formatCount(items.length, ITEM_LABELS[sectionKey])} deleted`,
      onUndo: () => runTask(undoDeletion),
    });
    onDone?.();
  };

  // Adding a step ended the previous one, so deleting it would otherwise stop the medication.
  const deleteMedication = async (medication, onDone) => {
    const previousStep = findPreviousStep(packet, medication);
    if (!previousStep) {
      await deleteWithUndo('medications', [medication], onDone);
      return;
    }
    const shouldExtend = await requestConfirmation({
      title: `Give ${previousStep.dose} instead?`,
      message: `Without the ${medication.dose} step, ${medication.name} stops after ${describeDate(packet, previousStep.endDate, formatter)}.`,
      confirmLabel: 'Keep giving it',
      confirmVariant: 'filled',
      cancelLabel: 'Let it stop',
    });
    if (shouldExtend !== undefined) {
      const extendedSteps = shouldExtend ? [{ ...previousStep, endDate: medication.endDate }] : [];
      await deleteWithUndo('medications', [medication], onDone, extendedSteps);
    }
  };

  return (sectionKey, items, { onDone } = {}) =>
    runTask(() => {
      switch (sectionKey) {
        case 'pets':
          return deletePet(items[0], onDone);
        case 'medications':
          return deleteMedication(items[0], onDone);
        default:
          return deleteWithUndo(sectionKey, items, onDone);
      }
    });
};
