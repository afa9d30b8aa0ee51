// The store directory with the highest number is the current one. A new one is built in the
// staging directory and takes effect by one rename, so every store directory has had an index.
import { openDirectory } from './directory';
import {
  getStoreDirectory,
  parseStoreNumbers,
  ROOT_DIRECTORY,
  STAGING_DIRECTORY,
  SUBDIRECTORY_NAMES,
} from './paths';

export const listStoreNumbers = async (fileSystem) =>
  (await fileSystem.hasPath(ROOT_DIRECTORY))
    ? parseStoreNumbers(await fileSystem.listNames(ROOT_DIRECTORY))
    : [];

/** Returns undefined on a fresh install. */
export const findCurrentDirectory = async (fileSystem) => {
  const storeNumbers = await listStoreNumbers(fileSystem);
  return storeNumbers.length > 0
    ? openDirectory(fileSystem, getStoreDirectory(Math.max(...storeNumbers)))
    : undefined;
};

export const deleteStagingDirectory = (fileSystem) => fileSystem.removePath(STAGING_DIRECTORY);

export const createStagingDirectory = async (fileSystem) => {
  await deleteStagingDirectory(fileSystem);
  const directory = openDirectory(fileSystem, STAGING_DIRECTORY);
  for (const name of SUBDIRECTORY_NAMES) {
    await directory.createSubdirectory(name);
  }
  return directory;
};

/** Makes stagingDirectory the current store directory, and returns it under its new path. */
export const commitStagingDirectory = async (fileSystem, stagingDirectory) => {
  const path = getStoreDirectory(Math.max(0, ...(await listStoreNumbers(fileSystem))) + 1);
  await stagingDirectory.moveTo(path);
  return openDirectory(fileSystem, path);
};

export const deleteSupersededDirectories = async (fileSystem, { retainedStoreNumbers }) => {
  const storeNumbers = await listStoreNumbers(fileSystem);
  const currentNumber = Math.max(...storeNumbers);
  for (const storeNumber of storeNumbers) {
    if (storeNumber < currentNumber && !retainedStoreNumbers.includes(storeNumber)) {
      await fileSystem.removePath(getStoreDirectory(storeNumber));
    }
  }
};
