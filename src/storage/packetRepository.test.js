import { openStorage } from '../../dev/fakes/openStorage';
import {
  addPacket,
  FREE,
  listStatuses,
  listTitles,
  openStorageWithPacket,
  PRO,
  readFirstPacket,
  setDose,
} from '../../test/support/storageFixture';
import { activatePacket } from '../domain/status';
import { ActiveLimitError, PaidFeatureError } from '../domain/tier';

test('a new packet is a draft with its title and dates', async () => {
  const storage = await openStorage();
  const fields = { title: 'Lisbon', startDate: '2027-03-12', endDate: '2027-03-21' };

  await storage.packets.createPacket(fields, FREE);

  expect(await readFirstPacket(storage)).toMatchObject({ ...fields, status: 'draft' });
});

describe('with a ready packet', () => {
  let storage;
  let id;

  beforeEach(async () => {
    storage = await openStorageWithPacket({ title: 'Weekend', dose: '2 units' });
    ({ id } = storage.packet);
    storage.clock.setNow('2027-04-01T08:00:00.000Z');
  });

  test('an edit sets updatedAt', async () => {
    expect((await setDose(storage, id, '3 units')).updatedAt).toBe('2027-04-01T08:00:00.000Z');
  });

  test('removing the last contact makes it a draft', async () => {
    await storage.packets.updatePacket(id, (packet) => ({ ...packet, contacts: [] }), FREE);

    expect(listStatuses(storage)).toEqual(['draft']);
  });

  test('an invalid edit is rejected and changes nothing', async () => {
    await expect(setDose(storage, id, '')).rejects.toThrow('Enter the dose.');

    expect((await readFirstPacket(storage)).medications[0].dose).toBe('2 units');
  });

  test('an export sets lastExportedAt and leaves updatedAt', async () => {
    await storage.packets.markExported(id);

    expect(await readFirstPacket(storage)).toMatchObject({
      lastExportedAt: '2027-04-01T08:00:00.000Z',
      updatedAt: '2027-03-07T12:00:00.000Z',
    });
  });

  test('archiving and unarchiving give back the same packet', async () => {
    await storage.packets.archivePackets([id]);
    await storage.packets.unarchivePackets([id], FREE);

    expect(await readFirstPacket(storage)).toEqual(storage.packet);
  });

  test('duplication copies each selected packet', async () => {
    const other = await addPacket(storage, { title: 'Other' });

    await storage.packets.duplicatePackets([id, other.id], PRO);

    expect(listTitles(storage)).toEqual(['Weekend', 'Other', 'Weekend (copy)', 'Other (copy)']);
  });

  test('duplication needs the paid tier', async () => {
    await expect(storage.packets.duplicatePackets([id], FREE)).rejects.toThrow(PaidFeatureError);
  });
});

describe('the active limit', () => {
  let storage;
  let packets;

  const createPackets = async (count, options = PRO) => {
    const createPacket = () => packets.createPacket({ title: 'Trip' }, options);
    return (await Promise.all(Array.from({ length: count }, createPacket))).map(({ id }) => id);
  };

  beforeEach(async () => {
    storage = await openStorage();
    ({ packets } = storage);
  });

  test('holds for concurrent creations', async () => {
    await expect(createPackets(4, FREE)).rejects.toThrow(ActiveLimitError);

    expect(listTitles(storage)).toHaveLength(3);
  });

  test('does not count archived packets', async () => {
    await packets.archivePackets(await createPackets(3));

    await createPackets(1, FREE);

    expect(listStatuses(storage)).toEqual(['archived', 'archived', 'archived', 'draft']);
  });

  test('refuses a whole batch of unarchiving that would exceed it', async () => {
    const ids = (await createPackets(4)).slice(2);
    await packets.archivePackets(ids);

    await expect(packets.unarchivePackets(ids, FREE)).rejects.toThrow(ActiveLimitError);
    expect(listStatuses(storage)).toEqual(['draft', 'draft', 'archived', 'archived']);
  });

  test('refuses an edit that would activate an archived packet', async () => {
    const [id] = await createPackets(4);
    await packets.archivePackets([id]);

    await expect(packets.updatePacket(id, activatePacket, FREE)).rejects.toThrow(ActiveLimitError);
  });

  test('allows edits after a lapse has left more active packets than it permits', async () => {
    const [id] = await createPackets(5);

    await packets.updatePacket(id, (packet) => ({ ...packet, title: 'Edited' }), FREE);

    expect(listTitles(storage)[0]).toBe('Edited');
  });

  test('refuses a whole batch of copies that would exceed 100', async () => {
    const ids = await createPackets(99);

    await expect(packets.duplicatePackets(ids.slice(0, 2), PRO)).rejects.toThrow(ActiveLimitError);
    expect(listTitles(storage)).toHaveLength(99);
  });
});
