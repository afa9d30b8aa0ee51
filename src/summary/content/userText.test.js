import { normalizeText } from './userText';

test.each([
  ['leaves ordinary text as typed', '¾ cup,  7,5 mg\n\n  <half 🐶', '¾ cup,  7,5 mg\n\n  <half 🐶'],
  ['reduces a run of blank lines to one', 'First\r\n\r\n \r\n\r\nSecond\n\n', 'First\n\nSecond'],
  ['isolates each right-to-left line', 'רקסי\nRex', '\u2068רקסי\u2069\nRex'],
  ['removes a direction override, which would show 25 as 52', 'Rex\u202e 25', 'Rex 25'],
])('%s', (behaviour, text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});
