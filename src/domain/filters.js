import { normalizeSearchText } from './search';
import { canUseFeature } from './tier';
import { removeDuplicates, sortByKey } from '../utils/collections';

export const EMPTY_FILTERS = {
  statuses: [],
  startDate: undefined,
  endDate: undefined,
  species: [],
  hasMedication: false,
  tags: [],
};

/** A trip with one date counts as that day. A trip with none overlaps no range. */
const overlapsDateRange = (row, { startDate, endDate }) => {
  const firstDate = row.startDate ?? row.endDate;
  const lastDate = row.endDate ?? row.startDate;
  if (!firstDate) {
    return false;
  }
  return (!startDate || startDate <= lastDate) && (!endDate || firstDate <= endDate);
};

const listPredicates = ({ statuses, startDate, endDate, species, hasMedication, tags }) =>
  [
    statuses.length > 0 && ((row) => statuses.includes(row.status)),
    (startDate || endDate) && ((row) => overlapsDateRange(row, { startDate, endDate })),
    species.length > 0 && ((row) => row.pets.some((pet) => species.includes(pet.species))),
    hasMedication && ((row) => row.hasMedication),
    tags.length > 0 && ((row) => row.tags.some((tag) => tags.includes(tag))),
  ].filter(Boolean);

/** A row must match every active filter, and any one of the values chosen within a filter. */
export const filterRows = (rows, filters) => {
  const predicates = listPredicates(filters);
  return rows.filter((row) => predicates.every((predicate) => predicate(row)));
};

export const countActiveFilters = (filters) => listPredicates(filters).length;

export const restrictFilters = (filters, tier) =>
  canUseFeature(tier, 'advancedFilters')
    ? filters
    : { ...EMPTY_FILTERS, statuses: filters.statuses };

export const listTags = (rows) =>
  sortByKey(removeDuplicates(rows.flatMap((row) => row.tags)), normalizeSearchText);
