// Every release must open these fixtures. Add one for a new format version; never regenerate one.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createNodeFileSystem } from '../../dev/bench/nodeFileSystem';
import { openStorage } from '../../dev/fakes/openStorage';
import { buildPacketRow, buildTemplateRow } from '../../src/domain/packetRow';
import expectedRecords from '../fixtures/expected-v1.json';
import { openRestoredStorage } from '../support/backupFixture';
import { readContents } from '../support/storageFixture';

const FIXTURES_DIRECTORY = join(__dirname, '../fixtures');

const openStoreFixture = (name) =>
  openStorage(createNodeFileSystem(join(FIXTURES_DIRECTORY, name)));
const openBackupFixture = (name) =>
  openRestoredStorage(readFileSync(join(FIXTURES_DIRECTORY, name)));

describe.each([
  ['store-v1', openStoreFixture],
  ['backup-v1.zip', openBackupFixture],
])('%s', (name, openFixture) => {
  test('opens with all its packets and templates', async () => {
    const { packets, templates } = await readContents(await openFixture(name));

    expect({ packets, templates }).toEqual(expectedRecords);
  });

  test('opens with its photo', async () => {
    const { photos } = await readContents(await openFixture(name));

    expect(photos.map((bytes) => bytes.length)).toEqual([12_007]);
  });
});

test('the rows of store-v1 have every field that the app builds today', async () => {
  const { packetRows, templateRows } = (await openStoreFixture('store-v1')).store.getState();

  expect([...packetRows, ...templateRows].map(({ filePath, ...row }) => row)).toEqual([
    ...expectedRecords.packets.map(buildPacketRow),
    ...expectedRecords.templates.map(buildTemplateRow),
  ]);
});
