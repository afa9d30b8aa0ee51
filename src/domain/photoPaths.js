import { removeDuplicates } from '../utils/collections';

/** Lists the distinct photoPath values of pets. */
export const listPhotoPaths = (pets) =>
  removeDuplicates(pets.map(({ photoPath }) => photoPath).filter(Boolean));
