import { Directory, Paths } from 'expo-file-system';

import { fileSystem } from './fileSystem';
import { clearMockFileSystem, createMockFile } from '../../test/support/expoFileSystem';

beforeEach(() => {
  jest.restoreAllMocks();
  clearMockFileSystem();
  createMockFile(Paths.document, 'store/index.json', 'Miso');
});

test.each([
  ['store/index.json', true],
  ['store', true],
  ['missing', false],
])('hasPath(%j) is %s', async (path, expected) => {
  expect(await fileSystem.hasPath(path)).toBe(expected);
});

test.each([
  ['readText', 'Miso'],
  ['readBytes', Uint8Array.of(77, 105, 115, 111)],
  ['readBase64', 'TWlzbw=='],
  ['getSize', 4],
  ['getUri', 'file:///mock/document/store/index.json'],
])('%s resolves a path against the document directory', async (methodName, expected) => {
  expect(await fileSystem[methodName]('store/index.json')).toEqual(expected);
});

test('writes bytes to a new file', async () => {
  await fileSystem.writeBytes('store/photo.jpg', Uint8Array.of(255, 216));

  expect(await fileSystem.readBytes('store/photo.jpg')).toEqual(Uint8Array.of(255, 216));
});

test('turns a synchronous write error into a rejection', async () => {
  await expect(fileSystem.writeBytes('missing/photo.jpg', Uint8Array.of(1))).rejects.toThrow(
    'Parent directory does not exist',
  );
});

test('rejects the size of a missing file', async () => {
  await expect(fileSystem.getSize('missing')).rejects.toThrow('No file at path "missing"');
});

test('lists the names of files and directories', async () => {
  await fileSystem.createDirectory('store/photos');

  expect(await fileSystem.listNames('store')).toEqual(['index.json', 'photos']);
});

test('lists the document directory for the empty path', async () => {
  expect(await fileSystem.listNames('')).toEqual(['store']);
});

test('keeps a space, "#", "%" and "?" in a name', async () => {
  await fileSystem.writeBytes('store/trip #2 100%?.txt', Uint8Array.of(1));

  expect(await fileSystem.listNames('store')).toContain('trip #2 100%?.txt');
});

test('creates the missing parents of a directory', async () => {
  await fileSystem.createDirectory('staging/photos');

  expect(await fileSystem.listNames('staging')).toEqual(['photos']);
});

test('keeps the content of a directory that is created again', async () => {
  await fileSystem.createDirectory('store');

  expect(await fileSystem.listNames('store')).toEqual(['index.json']);
});

test('moves a file', async () => {
  await fileSystem.movePath('store/index.json', 'store/index.2.json');

  expect(await fileSystem.listNames('store')).toEqual(['index.2.json']);
});

// The mock nests a moved directory even in an absent target, so this test checks the call.
test('moves a directory to a Directory target', async () => {
  const move = jest.spyOn(Directory.prototype, 'move').mockResolvedValue();

  await fileSystem.movePath('store', 'previous');

  expect(move.mock.calls).toStrictEqual([[new Directory('file:///mock/document/previous')]]);
});

test('refuses to move a directory onto an existing directory', async () => {
  await fileSystem.createDirectory('staging');

  await expect(fileSystem.movePath('staging', 'store')).rejects.toThrow(
    'targetPath "store" already exists',
  );
});

test('refuses to move a missing path', async () => {
  await expect(fileSystem.movePath('missing', 'target')).rejects.toThrow(
    'sourcePath "missing" does not exist',
  );
});

test.each(['store/index.json', 'store'])('removePath(%j) deletes the file', async (path) => {
  await fileSystem.removePath(path);

  expect(await fileSystem.hasPath('store/index.json')).toBe(false);
});

test('ignores the removal of a missing path', async () => {
  await expect(fileSystem.removePath('missing')).resolves.toBeUndefined();
});

test('reports the free space', async () => {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(4096);

  expect(await fileSystem.getFreeBytes()).toBe(4096);
});
