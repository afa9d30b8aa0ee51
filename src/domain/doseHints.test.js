import { listDoseHints } from './doseHints';

test.each([
  ['.5 ml', 'zero before the decimal point'],
  [',5 Tablette', 'zero before the decimal point'],
  ['5.0 mg', 'zero at the end'],
  ['2u', '“units”'],
  ['2 IU', '“units”'],
  ['50 µg', '“micrograms”'],
  ['1 tablet SID', 'once a day'],
  ['1 tablet b.i.d.', 'twice a day'],
])('gives %j one hint about %s', (dose, expectedPhrase) => {
  expect(listDoseHints(dose)).toEqual([expect.stringContaining(expectedPhrase)]);
});

test.each(['', '0.5 ml', '7,5 mg', '0.05 mg', '1,000 mg', '2 units', '1 drop inside each ear'])(
  'gives %j no hint',
  (dose) => {
    expect(listDoseHints(dose)).toEqual([]);
  },
);
