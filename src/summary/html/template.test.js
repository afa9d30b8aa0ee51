import { markup } from './template';

test.each([
  ['escapes a string', `<a href="x">'&`, '&lt;a href=&quot;x&quot;&gt;&#39;&amp;'],
  ['keeps nested markup', markup`<b>${'&'}</b>`, '<b>&amp;</b>'],
  ['joins an array and escapes its strings', [markup`<br>`, ['<']], '<br>&lt;'],
  ['prints nothing for absent values', [undefined, null, false], ''],
  ['prints zero', 0, '0'],
])('%s', (behaviour, value, expected) => {
  expect(markup`${value}`.toString()).toBe(expected);
});
