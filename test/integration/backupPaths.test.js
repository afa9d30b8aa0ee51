import {
  buildArchive,
  buildData,
  openImportedStorage,
  openRestoredStorage,
} from '../support/backupFixture';
import { buildPacket, buildPet, buildTemplate } from '../support/builders';
import { buildPhoto, readContents } from '../support/storageFixture';

const ESCAPING_PATHS = [
  '../escaped.jpg',
  'photos/../../escaped.jpg',
  'photos\\..\\..\\escaped.jpg',
  'photos/%2e%2e/escaped.jpg',
  '/escaped.jpg',
  'file:///escaped.jpg',
];

const listEscapingOperations = ({ fileSystem }) =>
  fileSystem
    .listOperations()
    .filter(({ path }) => path.includes('escaped') || !path.startsWith('data'));

describe.each([
  ['restore', openRestoredStorage],
  ['import', openImportedStorage],
])('%s', (_, openWithArchive) => {
  test.each(ESCAPING_PATHS)(
    'does not use the entry name and photoPath %s as a path',
    async (path) => {
      const data = buildData({ pets: [buildPet({ photoPath: path })] });

      const storage = await openWithArchive(
        buildArchive({ data, entries: { [path]: buildPhoto() } }),
      );

      expect(listEscapingOperations(storage)).toEqual([]);
    },
  );

  test('does not use a record id as a path', async () => {
    const id = '../../escaped';
    const data = { packets: [buildPacket({ id })], templates: [buildTemplate({ id })] };

    expect(listEscapingOperations(await openWithArchive(buildArchive({ data })))).toEqual([]);
  });

  test('does not store data.json, with its access notes, as a photo', async () => {
    const data = buildData({ pets: [buildPet({ photoPath: 'data.json' })] });

    const storage = await openWithArchive(buildArchive({ data }));

    expect((await readContents(storage)).photos).toEqual([]);
  });
});
