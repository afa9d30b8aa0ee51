import { parseData } from './format';
import { parseRecords } from './parseRecords';
import { buildData } from '../../test/support/backupFixture';
import {
  buildAccessNote,
  buildContact,
  buildMedication,
  buildPacket,
  buildPet,
  buildTemplate,
} from '../../test/support/builders';
import { encodeJson } from '../storage/bytes';

const parseDocument = (data) => parseRecords(parseData(encodeJson(data)), () => {});

/** Parses a ready packet titled "Trip". */
const parseSections = (sections, packetOverrides) =>
  parseDocument(
    buildData(
      { pets: [buildPet()], contacts: [buildContact()], ...sections },
      { title: 'Trip', status: 'ready', ...packetOverrides },
    ),
  );

const parseSnapshot = (snapshot) =>
  parseDocument({ packets: [], templates: [buildTemplate({ name: 'Usual', snapshot })] });

describe('valid records', () => {
  test('null in an optional field means absent', async () => {
    const { packets } = await parseSections({ pets: [buildPet({ breed: null })] });

    expect(packets[0].pets).toEqual([{ id: 'pet-1', name: 'Juniper', species: 'dog' }]);
  });

  test('a packet without a tags array has no tags', async () => {
    expect((await parseSections({}, { tags: undefined })).packets[0].tags).toEqual([]);
  });

  test('a medication with neither times nor a recurrence stays unscheduled', async () => {
    const medications = [buildMedication({ times: undefined, recurrence: undefined })];

    const [{ times, recurrence }] = (await parseSections({ medications })).packets[0].medications;

    expect({ times, recurrence }).toEqual({ times: [], recurrence: undefined });
  });

  test('a draft that lacks nothing becomes a manual draft', async () => {
    expect((await parseSections({}, { status: 'draft' })).packets[0].isManualDraft).toBe(true);
  });

  test('a missing array of a snapshot is empty', async () => {
    expect((await parseSnapshot({ pets: [buildPet()] })).templates[0].snapshot.contacts).toEqual(
      [],
    );
  });
});

describe('an invalid item', () => {
  const medications = [buildMedication({ dose: 25 })];

  test('is named with its packet and its reason', async () => {
    expect((await parseSections({ medications })).skippedRecords).toEqual([
      { name: 'Medication “Carprofen” in “Trip”', reason: 'It has no valid dose.' },
    ]);
  });

  test('makes its packet a manual draft', async () => {
    expect((await parseSections({ medications })).packets).toMatchObject([
      { status: 'draft', isManualDraft: true, medications: [] },
    ]);
  });

  test('leaves an archived packet archived', async () => {
    expect((await parseSections({ medications }, { status: 'archived' })).packets).toMatchObject([
      { status: 'archived', isManualDraft: true },
    ]);
  });

  test('is not named by its text if it is an access note', async () => {
    const accessNotes = [buildAccessNote({ text: 'Lockbox 4821', sensitive: undefined })];

    expect((await parseSections({ accessNotes })).skippedRecords).toEqual([
      { name: 'Access note in “Trip”', reason: 'It has no valid “sensitive” setting.' },
    ]);
  });
});

test.each([
  [
    'text past a limit names the limit',
    { medications: [buildMedication({ dose: 'x'.repeat(41) })] },
    ['There’s a problem with its dose. Use 40 characters or fewer.'],
  ],
  [
    'a daily medication without its times is skipped',
    { medications: [buildMedication({ times: undefined })] },
    ['It has no valid list of times.'],
  ],
  [
    'the medication of an invalid pet is skipped too',
    { pets: [buildPet({ species: 'dragon' })], medications: [buildMedication()] },
    ['It has no valid species.', 'Its pet was skipped.'],
  ],
  [
    'the medication of an unknown pet is skipped',
    { medications: [buildMedication({ petId: 'pet-9' })] },
    ['Its pet isn’t in this packet.'],
  ],
  [
    'the item of an unknown packet is skipped',
    { accessNotes: [buildAccessNote({ packetId: 'packet-9' })] },
    ['Its packet isn’t in the backup.'],
  ],
  [
    'a medication goes to neither of two pets with one id',
    { pets: [buildPet(), buildPet({ name: 'Miso' })], medications: [buildMedication()] },
    [
      'Two records have the same id, so they can’t be told apart.',
      'Two records have the same id, so they can’t be told apart.',
      'Its pet was skipped.',
    ],
  ],
])('%s', async (_, sections, expectedReasons) => {
  const { skippedRecords } = await parseSections(sections);

  expect(skippedRecords.map(({ reason }) => reason)).toEqual(expectedReasons);
});

test('an invalid packet is skipped with each of its items', async () => {
  expect((await parseSections({}, { startDate: '2027-02-30' })).skippedRecords).toEqual([
    { name: 'Packet “Trip”', reason: 'It has no valid start date.' },
    { name: 'Pet “Juniper”', reason: 'Its packet was skipped.' },
    { name: 'Contact “Dana”', reason: 'Its packet was skipped.' },
  ]);
});

test('values that are not objects are skipped', async () => {
  const data = { packets: [buildPacket(), null], pets: [7], templates: ['x'] };

  const { skippedRecords } = await parseDocument(data);

  expect(skippedRecords.map(({ name }) => name)).toEqual(['Packet', 'Pet', 'Template']);
});

test('a template with an invalid item is skipped as a whole', async () => {
  const snapshot = { pets: [buildPet()], medications: [buildMedication({ dose: '' })] };

  expect(await parseSnapshot(snapshot)).toMatchObject({
    templates: [],
    skippedRecords: [{ name: 'Template “Usual”', reason: 'It has no valid dose.' }],
  });
});

test('a template whose pets share an id is skipped', async () => {
  const snapshot = { pets: [buildPet(), buildPet({ name: 'Miso' })] };

  expect((await parseSnapshot(snapshot)).templates).toEqual([]);
});
