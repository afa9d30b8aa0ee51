import { createPacketFromSnapshot, createTemplate, EMPTY_SNAPSHOT } from './templates';
import { nodeCrypto } from '../../dev/fakes/nodeCrypto';
import { readSamplePacket } from '../../test/support/samples';

const OPTIONS = { createUuid: nodeCrypto.createUuid, timestamp: '2027-12-01T09:00:00.000Z' };
const { snapshot } = createTemplate(readSamplePacket('berlin'), 'Autumn', OPTIONS);

test('a snapshot holds no field that depends on the trip', () => {
  expect(Object.keys(snapshot).sort()).toEqual([
    'accessNotes',
    'contacts',
    'feedings',
    'homeAddress',
    'medications',
    'notes',
    'pets',
    'routines',
    'tags',
  ]);
});

test('a snapshot keeps the last day of a dose step', () => {
  expect(snapshot.medications.find(({ dose }) => dose === '10 mg').endDate).toBe('2027-10-31');
});

test('each use of a snapshot assigns new ids', () => {
  const first = createPacketFromSnapshot(snapshot, { title: 'First' }, OPTIONS);
  const second = createPacketFromSnapshot(snapshot, { title: 'Second' }, OPTIONS);

  expect(first.pets[0].id).not.toBe(second.pets[0].id);
});

test('a packet from a complete snapshot is ready', () => {
  expect(createPacketFromSnapshot(snapshot, { title: 'Winter' }, OPTIONS).status).toBe('ready');
});

test('a packet from the empty snapshot is a draft', () => {
  expect(createPacketFromSnapshot(EMPTY_SNAPSHOT, { title: 'New' }, OPTIONS).status).toBe('draft');
});
