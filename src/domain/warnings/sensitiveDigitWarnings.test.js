import { listSensitiveDigitWarnings } from './sensitiveDigitWarnings';
import { buildAccessNote, buildPacket, buildPet } from '../../../test/support/builders';
import {
  buildDailyVisits,
  buildFilledPacket,
  listTextFields,
  listWarnings,
} from '../../../test/support/summaryFixtures';

const SENSITIVE_NOTE = buildAccessNote({ text: 'Lockbox 4821#, flat 305' });
const PHONE_FIELDS = ['contacts.phone', 'contacts.altPhone'];

const listLeaks = ({ accessNotes = [], ...fields }) =>
  listSensitiveDigitWarnings(
    buildPacket({ ...fields, accessNotes: [...accessNotes, SENSITIVE_NOTE] }),
  );

const listLeaksInField = (leakingField) =>
  listLeaks(buildFilledPacket(1, (field) => (field === leakingField ? 'Use 4821' : 'Text')));

test.each(listTextFields().filter((field) => !PHONE_FIELDS.includes(field)))(
  'finds a code in %s',
  (field) => {
    expect(listLeaksInField(field)).toHaveLength(1);
  },
);

test.each(PHONE_FIELDS)('ignores a code in %s', (field) => {
  expect(listLeaksInField(field)).toEqual([]);
});

test.each([
  ['inside a longer number', 'Order 148210', 0],
  ['of three digits', 'Flat 305', 0],
  ['between letters', 'code4821x', 1],
  ['in full-width digits', '４８２１', 1],
])('a number %s, as in %j, gives %i warnings', (condition, notes, expectedCount) => {
  expect(listLeaks({ notes })).toHaveLength(expectedCount);
});

test('ignores a code in another sensitive note', () => {
  expect(listLeaks({ accessNotes: [buildAccessNote({ id: 'gate', text: 'Gate 4821' })] })).toEqual(
    [],
  );
});

test('gives one warning for a repeating visit', () => {
  const visitWindows = buildDailyVisits('2027-02-05', '2027-02-07', { tasks: 'Reset to 4821' });

  expect(listLeaks({ visitWindows })).toHaveLength(1);
});

test('names the field without repeating the code', () => {
  expect(listLeaks({ pets: [buildPet({ name: 'Rex 4821' })] })).toMatchObject([
    {
      message: 'A code from a sensitive note also appears in a pet’s name.',
      target: { form: 'pets', itemId: 'pet-1' },
    },
  ]);
});

test('comes before the other warnings', () => {
  const warnings = listWarnings({
    title: 'Door 4821',
    accessNotes: [SENSITIVE_NOTE],
    contacts: [],
  });

  expect(warnings.map(({ type }) => type)).toEqual([
    'sensitiveDigits',
    'missingVet',
    'missingOwner',
  ]);
});
