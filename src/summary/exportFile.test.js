import { buildExportFileName, getPaperSize } from './exportFile';

test.each([
  ['US', 'letter'],
  ['CA', 'letter'],
  ['DE', 'a4'],
  [null, 'a4'],
])('region %s prints on %s', (regionCode, expected) => {
  expect(getPaperSize(regionCode)).toBe(expected);
});

test.each([
  ['Spring in Lisbon', 'Spring in Lisbon.pdf'],
  ['..', 'Pet care.pdf'],
  ['🐶🐱', 'Pet care.pdf'],
])('the title %j gives the file name %j', (title, expected) => {
  expect(buildExportFileName({ title }, 'pdf')).toBe(expected);
});
