import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { saveToDirectory } from './directorySave';
import {
  clearMockFileSystem,
  createMockFile,
  listEntryNames,
  simulateShortWrite,
} from '../../test/support/expoFileSystem';

const BACKUP_FILE = {
  bytes: Uint8Array.of(80, 75),
  fileName: 'Backup.zip',
  mimeType: 'application/zip',
};

const pickedDirectory = new Directory(Paths.document, 'Downloads');
const pickDirectoryAsync = jest.spyOn(Directory, 'pickDirectoryAsync');

beforeEach(() => {
  clearMockFileSystem();
  pickedDirectory.create();
  pickDirectoryAsync.mockResolvedValue(pickedDirectory);
});

test('resolves to true after a save', async () => {
  expect(await saveToDirectory(BACKUP_FILE)).toBe(true);
});

test('writes the file into the picked directory', async () => {
  await saveToDirectory(BACKUP_FILE);

  const [file] = pickedDirectory.list();
  expect([file.name, file.type, await file.text()]).toEqual([
    'Backup.zip',
    'application/zip',
    'PK',
  ]);
});

test('resolves to false when the user cancels', async () => {
  const code = Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
  pickDirectoryAsync.mockRejectedValue({ code });

  expect(await saveToDirectory(BACKUP_FILE)).toBe(false);
});

test('rejects when the picker fails', async () => {
  pickDirectoryAsync.mockRejectedValue(new Error('No view controller'));

  await expect(saveToDirectory(BACKUP_FILE)).rejects.toThrow('No view controller');
});

test('leaves no truncated file after a short write', async () => {
  simulateShortWrite();

  await expect(saveToDirectory(BACKUP_FILE)).rejects.toThrow('file.size is 1, expected 2');
  expect(listEntryNames(pickedDirectory)).toEqual([]);
});

if (Platform.OS === 'ios') {
  test('numbers a name that the directory already holds', async () => {
    createMockFile(pickedDirectory, 'Backup.zip', 'earlier backup');

    await saveToDirectory(BACKUP_FILE);

    expect(listEntryNames(pickedDirectory)).toContain('Backup (2).zip');
  });
}
