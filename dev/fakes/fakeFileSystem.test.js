import { createFakeFileSystem } from './fakeFileSystem';

const BYTES = new Uint8Array([1, 2, 3, 4]);

let fileSystem;

beforeEach(async () => {
  fileSystem = createFakeFileSystem();
  await fileSystem.writeBytes('existing', BYTES);
});

test('a write needs its parent directory', async () => {
  await expect(fileSystem.writeBytes('absent/file', BYTES)).rejects.toThrow('No directory');
});

test('a move does not replace its target', async () => {
  await fileSystem.writeBytes('other', BYTES);

  await expect(fileSystem.movePath('other', 'existing')).rejects.toThrow(
    'targetPath existing exists',
  );
});

test('a write to a full disk destroys the previous content', async () => {
  fileSystem.setDiskFull(true);

  await expect(fileSystem.writeBytes('existing', BYTES)).rejects.toThrow('Could not write');
  expect(await fileSystem.getSize('existing')).toBe(0);
});

test('a short write resolves with half of the bytes stored', async () => {
  fileSystem.injectFault({ type: 'shortWrite', operationIndex: 0 });

  await fileSystem.writeBytes('file', BYTES);

  expect(await fileSystem.getSize('file')).toBe(2);
});

test('no operation takes effect after a kill', async () => {
  fileSystem.injectFault({ type: 'kill', operationIndex: 0 });

  await Promise.allSettled([fileSystem.hasPath('existing'), fileSystem.removePath('existing')]);

  expect(fileSystem.listFilePaths()).toEqual(['existing']);
});
