import { splitIntoCards } from './dayPagination';

const buildGroup = (rowCount) => ({
  rows: Array(rowCount).fill({ label: 'Miso', title: 'Insulin' }),
});

test.each([
  ['keeps an ordinary day on one card', [5, 0, 3], [[5, 0, 3]]],
  ['splits a long day between its visits', [15, 15], [[15], [15]]],
  ['splits a visit that is longer than a card', [30, 2], [[25], [5, 2]]],
])('%s', (behaviour, rowCounts, expected) => {
  const cards = splitIntoCards(rowCounts.map(buildGroup));

  expect(cards.map((groups) => groups.map(({ rows }) => rows.length))).toEqual(expected);
});
