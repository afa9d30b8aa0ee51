import { removeEmptyParagraphs } from './paragraphs';
import { SPECIES_LABELS } from '../../domain/labels';
import { groupByKey } from '../../utils/collections';
import { joinDetails } from '../../utils/text';

const getDistinctName = (pet, namesakes) => {
  if (namesakes.length === 1) {
    return pet.name;
  }
  const hasOwnSpecies = namesakes.filter(({ species }) => species === pet.species).length === 1;
  const suffix = hasOwnSpecies
    ? SPECIES_LABELS[pet.species].toLowerCase()
    : `no. ${namesakes.indexOf(pet) + 1}`;
  return `${pet.name} (${suffix})`;
};

/** Returns a Map from each pet's id to a name that no other pet has: 'Max (dog)', 'Max (cat)'. */
export const indexPetNames = (pets) => {
  const getNameKey = ({ name }) => name.toLowerCase();
  const petsByName = groupByKey(pets, getNameKey);
  return new Map(
    pets.map((pet) => [pet.id, getDistinctName(pet, petsByName.get(getNameKey(pet)))]),
  );
};

export const buildPetEntry = (pet, petNames, photos) => ({
  avatar: { species: pet.species, photo: photos[pet.photoPath] },
  title: petNames.get(pet.id),
  details: joinDetails([
    pet.species !== 'other' && SPECIES_LABELS[pet.species],
    pet.breed,
    pet.ageText,
    pet.weightText,
  ]),
  paragraphs: removeEmptyParagraphs([
    { text: pet.temperament, basicOnlyName: 'temperament notes' },
    { label: 'Health', text: pet.healthNotes },
    {
      label: 'Microchip',
      text: pet.microchipId,
      isSecondary: true,
      basicOnlyName: 'microchip numbers',
    },
  ]),
});
