import { duplicatePacket } from './duplication';
import { nodeCrypto } from '../../dev/fakes/nodeCrypto';
import {
  buildMedication,
  buildPacket,
  buildPet,
  buildVisitWindow,
} from '../../test/support/builders';

const duplicateWith = (overrides) =>
  duplicatePacket(buildPacket(overrides), {
    createUuid: nodeCrypto.createUuid,
    timestamp: '2027-06-01T09:00:00.000Z',
  });

test('appends "(copy)" to the title', () => {
  expect(duplicateWith({ title: 'Weekend' }).title).toBe('Weekend (copy)');
});

test('shortens a long title so that the suffix fits in 80 characters', () => {
  expect(duplicateWith({ title: 'a'.repeat(80) }).title).toBe(`${'a'.repeat(73)} (copy)`);
});

test('does not split an emoji when it shortens a title', () => {
  expect(duplicateWith({ title: '🐶'.repeat(40) }).title).toBe(`${'🐶'.repeat(36)} (copy)`);
});

test.each([
  ['startDate', '2027-02-05'],
  ['endDate', '2027-02-07'],
  ['departureTime', '12:00'],
  ['returnTime', '15:00'],
  ['lastExportedAt', '2027-02-01T09:00:00.000Z'],
  ['vetAuthorization', { spendingLimit: '$500' }],
])('drops %s', (field, value) => {
  expect(duplicateWith({ [field]: value })).not.toHaveProperty(field);
});

test('drops the visits', () => {
  expect(duplicateWith({ visitWindows: [buildVisitWindow()] }).visitWindows).toEqual([]);
});

test('keeps the end date of a finished course', () => {
  const medications = [buildMedication({ endDate: '2027-02-06' })];

  const copy = duplicateWith({ pets: [buildPet()], medications });

  expect(copy.medications[0].endDate).toBe('2027-02-06');
});

test('the copy of an archived packet is active', () => {
  expect(duplicateWith({ status: 'archived' }).status).toBe('draft');
});

test('the copy of a manual draft is a manual draft', () => {
  expect(duplicateWith({ isManualDraft: true }).isManualDraft).toBe(true);
});
