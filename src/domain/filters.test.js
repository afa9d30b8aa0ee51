import {
  countActiveFilters,
  EMPTY_FILTERS,
  filterRows,
  listTags,
  restrictFilters,
} from './filters';

const ROWS = [
  {
    id: 'march',
    status: 'ready',
    startDate: '2027-03-12',
    endDate: '2027-03-21',
    pets: [{ species: 'dog' }, { species: 'cat' }],
    hasMedication: true,
    tags: ['Work', 'été'],
  },
  {
    id: 'july',
    status: 'draft',
    startDate: '2027-07-03',
    pets: [{ species: 'fish' }],
    tags: ['été', 'family'],
  },
  { id: 'undated', status: 'draft', pets: [], tags: [] },
];
const ALL_FILTERS = {
  statuses: ['ready'],
  startDate: '2027-03-01',
  endDate: '2027-03-31',
  species: ['dog', 'cat'],
  hasMedication: true,
  tags: ['Work'],
};

test.each([
  ['no filter keeps every row', {}, ['march', 'july', 'undated']],
  ['filters by status', { statuses: ['draft'] }, ['july', 'undated']],
  ['any chosen species matches', { species: ['cat', 'fish'] }, ['march', 'july']],
  ['any chosen tag matches', { tags: ['Work', 'family'] }, ['march', 'july']],
  ['filters by medication', { hasMedication: true }, ['march']],
  ['every filter must match', { statuses: ['draft'], tags: ['été'] }, ['july']],
  ['a range inside a trip matches', { startDate: '2027-03-14', endDate: '2027-03-15' }, ['march']],
  ['a range that ends on the first day matches', { endDate: '2027-03-12' }, ['march']],
  ['a range that ends a day earlier does not', { endDate: '2027-03-11' }, []],
  ['a range that starts on the last day matches', { startDate: '2027-03-21' }, ['march', 'july']],
  ['a range that starts a day later does not', { startDate: '2027-03-22' }, ['july']],
  ['a trip with one date counts as that day', { startDate: '2027-07-04' }, []],
])('%s', (_, filters, expectedIds) => {
  const rows = filterRows(ROWS, { ...EMPTY_FILTERS, ...filters });

  expect(rows.map(({ id }) => id)).toEqual(expectedIds);
});

test('counts each kind of filter once', () => {
  expect(countActiveFilters(ALL_FILTERS)).toBe(5);
});

test('the free tier keeps only the status filter', () => {
  expect(restrictFilters(ALL_FILTERS, 'free')).toEqual({ ...EMPTY_FILTERS, statuses: ['ready'] });
});

test('the paid tier keeps every filter', () => {
  expect(restrictFilters(ALL_FILTERS, 'pro')).toBe(ALL_FILTERS);
});

test('lists each tag once, sorted regardless of case and accents', () => {
  expect(listTags(ROWS)).toEqual(['été', 'family', 'Work']);
});
