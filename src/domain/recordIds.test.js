import { regenerateItemIds } from './recordIds';
import { nodeCrypto } from '../../dev/fakes/nodeCrypto';
import { buildRoutine, buildSnapshot } from '../../test/support/builders';
import { readSamplePacket } from '../../test/support/samples';
import { SECTION_KEYS } from '../validation/items';

const { createUuid } = nodeCrypto;
const packet = readSamplePacket('two-pets');

const listItemIds = (source) => SECTION_KEYS.flatMap((key) => source[key].map(({ id }) => id));

test('no item keeps its id', () => {
  const newIds = listItemIds(regenerateItemIds(packet, createUuid));

  expect(listItemIds(packet).filter((id) => newIds.includes(id))).toEqual([]);
});

test('a medication stays with its pet', () => {
  const { pets, medications } = regenerateItemIds(packet, createUuid);

  const insulin = medications.find(({ name }) => name === 'Insulin');
  expect(pets.find(({ id }) => id === insulin.petId).name).toBe('Miso');
});

test('a household routine gets no pet', () => {
  const snapshot = buildSnapshot({ routines: [buildRoutine({ petId: undefined })] });

  expect(regenerateItemIds(snapshot, createUuid).routines[0].petId).toBeUndefined();
});
