import { buildMedication, buildPet, buildRoutine } from '../../../test/support/builders';
import { buildPetPacket, renderPacketText } from '../../../test/support/summaryFixtures';

const renderMedication = (medicationFields, packetFields) =>
  renderPacketText(
    buildPetPacket({ medications: [buildMedication(medicationFields)], ...packetFields }),
  );

test.each([
  ['a dose as typed', { dose: '.50 ml' }, 'Juniper: Carprofen, .50 ml'],
  ['a single dose', { endDate: '2027-02-05' }, 'Only dose Feb 5, 8:00 AM'],
  [
    'the due dates of an interval',
    { recurrence: { type: 'interval', intervalDays: 2, firstDueDate: '2027-02-01' } },
    'Due on: Feb 5 and Feb 7',
  ],
  [
    'a finished course as not due',
    { endDate: '2026-02-06' },
    'Not due during this trip\n  8:00 AM\n  Every day, until Feb 6, 2026',
  ],
  ['a missing schedule', { times: [], recurrence: undefined }, 'No schedule given. Ask the owner.'],
])('prints %s', (subject, fields, expected) => {
  expect(renderMedication(fields)).toContain(expected);
});

test('a single dose before departure is not due', () => {
  const recurrence = { type: 'once', dueDate: '2027-02-05' };

  expect(renderMedication({ recurrence }, { departureTime: '12:00' })).toContain(
    'Not due during this trip',
  );
});

test('asks to check the doses of a day whose handoff time is unset', () => {
  expect(renderMedication({}, { returnTime: '12:00' })).toContain(
    'Check the doses on Feb 5 with the owner',
  );
});

test('asks for no check when both handoff times are set', () => {
  expect(renderMedication({}, { departureTime: '07:00', returnTime: '12:00' })).not.toContain(
    'Check',
  );
});

test('asks to check the first and last doses while the trip lacks a date', () => {
  expect(renderMedication({}, { endDate: undefined })).toContain(
    'Check the first and last day’s doses',
  );
});

test('lists the steps of a taper together, in date order', () => {
  const medications = [
    buildMedication({ dose: '5 mg', startDate: '2027-02-07' }),
    buildMedication({ name: 'Gabapentin', dose: '100 mg' }),
    buildMedication({ dose: '10 mg', endDate: '2027-02-06' }),
  ];

  expect(renderPacketText(buildPetPacket({ medications })).match(/\d+ mg/g)).toEqual([
    '10 mg',
    '5 mg',
    '100 mg',
  ]);
});

test.each([
  ['cat', 'Juniper (cat): Carprofen'],
  ['dog', 'Juniper (no. 2): Carprofen'],
])('tells a dog from a %s of the same name', (species, expected) => {
  const pets = [buildPet(), buildPet({ id: 'pet-2', species })];

  expect(renderMedication({ petId: 'pet-2' }, { pets })).toContain(expected);
});

test('assigns a routine without a pet to the household', () => {
  const routines = [buildRoutine({ petId: undefined, label: 'Mail' })];

  expect(renderPacketText(buildPetPacket({ routines }))).toContain('Household: Mail');
});
