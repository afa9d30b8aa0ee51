import { removeDuplicates } from '../utils/collections';

const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

// Characters that Unicode does not decompose, and the apostrophe that iOS keyboards type.
const REPLACEMENTS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};
const REPLACEMENT_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Removes the differences of case and accents. */
export const normalizeSearchText = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(REPLACEMENT_PATTERN, (character) => REPLACEMENTS[character]);

/** Access notes are excluded: a match would confirm a guessed door code. */
export const buildSearchText = ({ title, pets, contacts, medications, tags }) => {
  const names = [...pets, ...contacts, ...medications].map(({ name }) => name);
  return normalizeSearchText(removeDuplicates([title, ...names, ...tags]).join(' '));
};

/** Returns the rows that contain every word of query, in any order. */
export const searchRows = (rows, query) => {
  const words = normalizeSearchText(query).match(/\S+/g);
  if (!words) {
    return rows;
  }
  return rows.filter(({ searchText }) => words.every((word) => searchText.includes(word)));
};
