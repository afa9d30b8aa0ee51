import { buildTelUrl } from './phone';

test.each([
  ['keeps the country code', '+1 202 555 0143', 'tel:+12025550143'],
  ['drops (0) after a country code', '+49 (0)30 23125 101', 'tel:+493023125101'],
  ['drops (0) after a 00 country code', '0044 (0) 20 7946 0000', 'tel:00442079460000'],
  ['keeps (0) in a national number', '(0)30 23125 101', 'tel:03023125101'],
  ['leaves out an extension', '(202) 555-0177 ext. 2', 'tel:2025550177'],
  ['leaves out an extension after x', '202-555-0177x204', 'tel:2025550177'],
  ['leaves out an extension after #', '202-555-0177 #4', 'tel:2025550177'],
  ['leaves out a leading remark', '24h line: 202 555 0199', 'tel:2025550199'],
  ['leaves out opening hours in brackets', '202 555 0199 (9-5)', 'tel:2025550199'],
  ['leaves out a remark that starts with digits', '202 555 0199 (24h)', 'tel:2025550199'],
  ['keeps a bracketed part of the number', '+1 (202 555 0199)', 'tel:+12025550199'],
  ['joins an area code before a slash', '030 / 23125 202', 'tel:03023125202'],
  ['takes the first of two numbers', '202-555-0143 / 202-555-0199', 'tel:2025550143'],
  ['reads full-width digits', '０３－１２３４－５６７８', 'tel:0312345678'],
  ['reads Arabic-Indic digits', '٠١٢٣٤٥٦٧٨٩', 'tel:0123456789'],
  ['keeps a short number', '112', 'tel:112'],
  ['gives null without digits', 'Ask next door', null],
])('%s', (behaviour, phone, expected) => {
  expect(buildTelUrl(phone)).toBe(expected);
});

test.each([
  '202-555-0143 24/7',
  '(202) 555-0143 - 24 hours',
  '202 555 0143 9am-5pm',
  '202-555-0143/0199',
])('does not dial the remark in %s', (phone) => {
  expect(buildTelUrl(phone)).toBe('tel:2025550143');
});

test('does not dial part of a vanity number', () => {
  expect(buildTelUrl('1-800-PET-MEDS')).toBeNull();
});
