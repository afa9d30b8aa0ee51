import { closeDoseStep, suggestNextStepDate } from './doseSteps';
import { buildMedication, buildPacket } from '../../test/support/builders';

test.each([
  ['its end', { endDate: '2027-02-28' }, '2027-03-01'],
  ['its start', { startDate: '2027-02-06' }, '2027-02-07'],
  ['the start of the trip', { startDate: '2027-01-01' }, '2027-02-06'],
])('suggests the next step of a medication for the day after %s', (bound, fields, expected) => {
  expect(suggestNextStepDate(buildPacket(), buildMedication(fields))).toBe(expected);
});

test('suggests no date when neither the trip nor the medication has one', () => {
  expect(suggestNextStepDate({}, buildMedication())).toBeUndefined();
});

test.each([
  [undefined, '2027-02-09'],
  ['2027-02-10', '2027-02-09'],
  ['2027-02-03', '2027-02-03'],
])('a next step on 10 February turns endDate %s into %s', (endDate, expected) => {
  expect(closeDoseStep(buildMedication({ endDate }), '2027-02-10').endDate).toBe(expected);
});
