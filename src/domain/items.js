// Lookups in, and pure edits of, a packet's sections.
import { ITEM_LABELS } from './labels';
import { formatCount, formatList } from '../utils/text';
import { CARE_SECTION_KEYS } from '../validation/items';

export const getPetName = (packet, petId) => packet.pets.find(({ id }) => id === petId)?.name;

/** Returns the pet to preselect in a form. With several pets the owner must choose. */
export const getOnlyPetId = ({ pets }) => (pets.length === 1 ? pets[0].id : undefined);

/** Replaces each item that has the id of one of items, and appends the others. */
export const upsertItems = (packet, sectionKey, items) => {
  const itemsById = new Map([...packet[sectionKey], ...items].map((item) => [item.id, item]));
  return { ...packet, [sectionKey]: [...itemsById.values()] };
};

export const removeItems = (packet, sectionKey, items) => {
  const removedIds = new Set(items.map(({ id }) => id));
  return { ...packet, [sectionKey]: packet[sectionKey].filter(({ id }) => !removedIds.has(id)) };
};

/** Undoes removeItems: puts items back at the indexes that they had in previousItems. */
export const reinsertItems = (packet, sectionKey, items, previousItems) => {
  const reinsertedIds = new Set(items.map(({ id }) => id));
  const sectionItems = removeItems(packet, sectionKey, items)[sectionKey];
  previousItems.forEach((item, index) => {
    if (reinsertedIds.has(item.id)) {
      sectionItems.splice(index, 0, item);
    }
  });
  return { ...packet, [sectionKey]: sectionItems };
};

export const removePet = (packet, petId) => {
  const isForAnotherPet = (item) => item.petId !== petId;
  return {
    ...packet,
    pets: packet.pets.filter(({ id }) => id !== petId),
    routines: packet.routines.filter(isForAnotherPet),
    feedings: packet.feedings.filter(isForAnotherPet),
    medications: packet.medications.filter(isForAnotherPet),
  };
};

/** Returns what removePet also removes, such as '1 routine and 2 medications', or ''. */
export const describePetItems = (packet, petId) =>
  formatList(
    CARE_SECTION_KEYS.flatMap((sectionKey) => {
      const itemCount = packet[sectionKey].filter((item) => item.petId === petId).length;
      return itemCount > 0 ? [formatCount(itemCount, ITEM_LABELS[sectionKey])] : [];
    }),
  );
