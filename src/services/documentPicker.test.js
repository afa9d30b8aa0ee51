import { getDocumentAsync } from 'expo-document-picker';
import { Paths } from 'expo-file-system';

import { documentPicker } from './documentPicker';
import { createMockFile } from '../../test/support/expoFileSystem';

jest.mock('expo-document-picker');

const { uri } = createMockFile(Paths.cache, 'DocumentPicker/1f3a.zip', 'PK');

beforeEach(() => {
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'Backup.zip', size: null, uri }],
  });
});

test('asks for a cached copy of any file type', async () => {
  await documentPicker.pickFile();

  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: true });
});

test('reports the size although the provider gives none', async () => {
  expect(await documentPicker.pickFile()).toMatchObject({ name: 'Backup.zip', size: 2 });
});

test('reads the bytes of the picked file', async () => {
  const file = await documentPicker.pickFile();

  expect(await file.readBytes()).toEqual(Uint8Array.of(80, 75));
});

test('resolves to null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickFile()).toBeNull();
});
