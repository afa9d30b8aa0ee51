import { SECTION_KEYS } from '../validation/items';

/** Returns a packet or a template snapshot whose items have new ids, with petId following its pet. */
export const regenerateItemIds = (source, createUuid) => {
  const petIds = new Map(source.pets.map(({ id }) => [id, createUuid()]));
  const copyPet = (pet) => ({ ...pet, id: petIds.get(pet.id) });
  const copyItem = (item) => ({
    ...item,
    id: createUuid(),
    ...(item.petId && { petId: petIds.get(item.petId) }),
  });

  const sections = SECTION_KEYS.filter((sectionKey) => sectionKey in source).map((sectionKey) => [
    sectionKey,
    source[sectionKey].map(sectionKey === 'pets' ? copyPet : copyItem),
  ]);
  return { ...source, ...Object.fromEntries(sections) };
};
