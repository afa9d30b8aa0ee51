// One IndexedDB entry per path. Its value is a Uint8Array for a file, or DIRECTORY.
import { createStore, delMany, get, getMany, keys, promisifyRequest, set } from 'idb-keyval';

const DIRECTORY = 'directory';
const ROOT_PATH = '';

const entryStore = createStore('petbrief', 'files');

const getParentPath = (path) => path.split('/').slice(0, -1).join('/');

const readEntry = async (path) => (path === ROOT_PATH ? DIRECTORY : get(path, entryStore));

const hasPath = async (path) => (await readEntry(path)) !== undefined;

const assertDirectory = async (path) => {
  if ((await readEntry(path)) !== DIRECTORY) {
    throw new Error(`No directory at path "${path}"`);
  }
};

const readBytes = async (path) => {
  const entry = await readEntry(path);
  if (!(entry instanceof Uint8Array)) {
    throw new Error(`No file at path "${path}"`);
  }
  return entry;
};

const readDataUrl = async (path) => {
  const blob = new Blob([await readBytes(path)]);
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
};

/** Lists path itself and, if it is a directory, every path below it. */
const listSubtreePaths = async (path) => {
  if ((await readEntry(path)) !== DIRECTORY) {
    return [path];
  }
  const allPaths = await keys(entryStore);
  return [path, ...allPaths.filter((otherPath) => otherPath.startsWith(`${path}/`))];
};

const createDirectory = async (path) => {
  if (await hasPath(path)) {
    await assertDirectory(path);
    return;
  }
  await createDirectory(getParentPath(path));
  await set(path, DIRECTORY, entryStore);
};

const movePath = async (sourcePath, targetPath) => {
  if (!(await hasPath(sourcePath))) {
    throw new Error(`sourcePath "${sourcePath}" does not exist`);
  }
  if (await hasPath(targetPath)) {
    throw new Error(`targetPath "${targetPath}" already exists`);
  }
  await assertDirectory(getParentPath(targetPath));

  const paths = await listSubtreePaths(sourcePath);
  const entries = await getMany(paths, entryStore);
  // One IndexedDB transaction, because the store relies on a move being atomic.
  await entryStore('readwrite', (objectStore) => {
    paths.forEach((path, index) => {
      objectStore.put(entries[index], targetPath + path.slice(sourcePath.length));
      objectStore.delete(path);
    });
    return promisifyRequest(objectStore.transaction);
  });
};

export const browserFileSystem = {
  hasPath,
  readBytes,
  createDirectory,
  movePath,
  readText: async (path) => new TextDecoder().decode(await readBytes(path)),
  readBase64: async (path) => (await readDataUrl(path)).split(',')[1],
  getSize: async (path) => (await readBytes(path)).length,
  getUri: readDataUrl,
  removePath: async (path) => delMany(await listSubtreePaths(path), entryStore),

  writeBytes: async (path, bytes) => {
    await assertDirectory(getParentPath(path));
    // IndexedDB would store the whole buffer behind a view; slice() copies only the view.
    await set(path, bytes.slice(), entryStore);
  },

  listNames: async (directoryPath) => {
    await assertDirectory(directoryPath);
    const allPaths = await keys(entryStore);
    return allPaths
      .filter((path) => getParentPath(path) === directoryPath)
      .map((path) => path.split('/').at(-1));
  },

  getFreeBytes: async () => {
    const { quota, usage } = await navigator.storage.estimate();
    return quota - usage;
  },
};
