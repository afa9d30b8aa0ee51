import { sanitizeFileName } from './fileName';

test.each([
  ['Herbstferien Köln/Bonn', 'Herbstferien Köln-Bonn'],
  ['../../index', 'index'],
  ['.hidden.', 'hidden'],
  ['Trip #2: 50% "off"?', 'Trip 2 50 off'],
  ['Line\nbreak', 'Line break'],
  ['Beach ☀️ week', 'Beach week'],
  ['छुट्टी 旅行', 'छुट्टी 旅行'],
  ['..', ''],
  ['🐶❤️', ''],
])('turns %j into %j', (text, expected) => {
  expect(sanitizeFileName(text)).toBe(expected);
});
