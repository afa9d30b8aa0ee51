import { Paths } from 'expo-file-system';

import { cache } from './cache';
import {
  clearMockFileSystem,
  createMockFile,
  listEntryNames,
} from '../../test/support/expoFileSystem';

beforeEach(clearMockFileSystem);

test.each(['Exports', 'Print', 'DocumentPicker', 'ImagePicker', 'ImageManipulator'])(
  'deletes the %s directory',
  async (directoryName) => {
    createMockFile(Paths.cache, `${directoryName}/file`, 'Door code 4821');

    await cache.clearTemporaryFiles();

    expect(listEntryNames(Paths.cache)).toEqual([]);
  },
);

test('keeps the cached files of other libraries', async () => {
  createMockFile(Paths.cache, 'ExponentAsset-font.ttf', 'font');

  await cache.clearTemporaryFiles();

  expect(listEntryNames(Paths.cache)).toEqual(['ExponentAsset-font.ttf']);
});
