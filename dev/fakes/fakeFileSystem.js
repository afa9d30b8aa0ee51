import { Buffer } from 'node:buffer';

const DIRECTORY = Symbol('directory');
const FREE_BYTES = 8_000_000_000;

const getParentPath = (path) => path.split('/').slice(0, -1).join('/');
const takeFirstHalf = (items) => items.slice(0, Math.floor(items.length / 2));

const assertRelativePath = (path) => {
  if (path.startsWith('/') || path.includes('\\') || path.split('/').includes('..')) {
    throw new Error(`Path ${path} is not inside the document directory`);
  }
};

/**
 * An in-memory fileSystem service that is as strict as the phone's. injectFault takes a type:
 * - 'kill': the operation stops halfway, and it and all later ones reject until clearFaults.
 * - 'diskFull': from that operation on, nothing that needs space succeeds.
 * - 'shortWrite': the operation, if it is a write, stores half of its bytes and resolves.
 * - 'ioError': that one operation rejects.
 */
export const createFakeFileSystem = (initialEntries = [['', DIRECTORY]]) => {
  const entries = new Map(initialEntries);
  const operations = [];
  let fault;
  let isDiskFull = false;
  let isKilled = false;

  const getFile = (path) => {
    if (!entries.has(path) || entries.get(path) === DIRECTORY) {
      throw new Error(`No file at path ${path}`);
    }
    return entries.get(path);
  };

  const assertDirectory = (path) => {
    if (entries.get(path) !== DIRECTORY) {
      throw new Error(`No directory at path ${path}`);
    }
  };

  const assertFreeSpace = (path) => {
    if (isDiskFull) {
      throw new Error(`Could not write path ${path}`);
    }
  };

  const listSubtree = (rootPath) =>
    [...entries.keys()].filter((path) => path === rootPath || path.startsWith(`${rootPath}/`));

  const createDirectory = (path) => {
    if (!entries.has(path)) {
      assertFreeSpace(path);
      createDirectory(getParentPath(path));
      entries.set(path, DIRECTORY);
    }
    assertDirectory(path);
  };

  const writeBytes = (path, bytes) => {
    assertDirectory(getParentPath(path));
    if (entries.get(path) === DIRECTORY) {
      throw new Error(`Path ${path} is a directory`);
    }
    // A write truncates the file before it fails.
    entries.set(path, new Uint8Array());
    assertFreeSpace(path);
    entries.set(path, new Uint8Array(bytes));
  };

  const handlers = {
    createDirectory,
    writeBytes,
    hasPath: (path) => entries.has(path),
    readText: (path) => Buffer.from(getFile(path)).toString('utf8'),
    readBytes: (path) => getFile(path).slice(),
    readBase64: (path) => Buffer.from(getFile(path)).toString('base64'),
    getSize: (path) => getFile(path).length,
    getFreeBytes: () => (isDiskFull ? 0 : FREE_BYTES),
    getUri: (path) => `file:///documents/${path}`,
    removePath: (path) => listSubtree(path).forEach((childPath) => entries.delete(childPath)),
    listNames: (directoryPath) => {
      assertDirectory(directoryPath);
      return [...entries.keys()]
        .filter((path) => path !== '' && getParentPath(path) === directoryPath)
        .map((path) => path.split('/').at(-1));
    },
    movePath: (sourcePath, targetPath) => {
      assertRelativePath(targetPath);
      assertDirectory(getParentPath(targetPath));
      if (!entries.has(sourcePath) || entries.has(targetPath)) {
        throw new Error(`sourcePath ${sourcePath} is missing or targetPath ${targetPath} exists`);
      }
      for (const path of listSubtree(sourcePath)) {
        entries.set(targetPath + path.slice(sourcePath.length), entries.get(path));
        entries.delete(path);
      }
    },
  };

  const listFilePaths = () => [...entries.keys()].filter((path) => entries.get(path) !== DIRECTORY);

  const partialHandlers = {
    writeBytes: (path, bytes) => writeBytes(path, takeFirstHalf(bytes)),
    removePath: (rootPath) => {
      const filePaths = listFilePaths().filter((path) => path.startsWith(`${rootPath}/`));
      takeFirstHalf(filePaths).forEach((path) => entries.delete(path));
    },
  };

  const runOperation = async (name, path = '', ...args) => {
    if (isKilled) {
      throw new Error(`Process was killed before ${name} of path ${path}`);
    }
    const faultType = fault?.operationIndex === operations.length ? fault.type : undefined;
    operations.push({ name, path });
    assertRelativePath(path);
    isDiskFull ||= faultType === 'diskFull';
    isKilled = faultType === 'kill';

    if (isKilled) {
      partialHandlers[name]?.(path, ...args);
    }
    if (isKilled || faultType === 'ioError') {
      throw new Error(`Injected ${faultType} in ${name} of path ${path}`);
    }
    const isShortWrite = faultType === 'shortWrite' && name === 'writeBytes';
    return (isShortWrite ? partialHandlers : handlers)[name](path, ...args);
  };

  const service = Object.fromEntries(
    Object.keys(handlers).map((name) => [name, (...args) => runOperation(name, ...args)]),
  );

  return {
    ...service,
    listFilePaths,
    listOperations: () => [...operations],
    /** Returns an independent file system with the same files, no faults and no operations. */
    clone: () => createFakeFileSystem(entries),
    setDiskFull: (isFull) => {
      isDiskFull = isFull;
    },
    /** operationIndex 0 is the next operation. */
    injectFault: ({ type, operationIndex }) => {
      fault = { type, operationIndex: operations.length + operationIndex };
    },
    clearFaults: () => {
      fault = undefined;
      isDiskFull = false;
      isKilled = false;
    },
  };
};
