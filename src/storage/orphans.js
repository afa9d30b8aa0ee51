import {
  getIndexName,
  listCopyPaths,
  parseGenerations,
  PENDING_INDEX_NAME,
  SUBDIRECTORY_NAMES,
} from './paths';

/** A failed clean-up loses nothing: the files remain as orphans, and the next launch retries. */
export const ignoreCleanupError = () => {};

/** Deletes those of paths that no row of index refers to, with their replicas. */
export const deleteUnreferencedFiles = async (directory, index, paths) => {
  const unreferencedPaths = new Set(paths);
  for (const row of [...index.packets.values(), ...index.templates.values()]) {
    unreferencedPaths.delete(row.filePath);
    row.pets.forEach(({ photoPath }) => unreferencedPaths.delete(photoPath));
  }
  for (const path of [...unreferencedPaths].flatMap(listCopyPaths)) {
    await directory.removePath(path);
  }
};

/** Deletes what interrupted transactions left in a store directory. */
export const deleteOrphanFiles = async (directory, index) => {
  const filePaths = await Promise.all(SUBDIRECTORY_NAMES.map(directory.listPrimaryPaths));
  const supersededIndexNames = parseGenerations(await directory.listNames())
    .filter((generation) => generation < index.generation)
    .map(getIndexName);
  await deleteUnreferencedFiles(directory, index, [
    ...filePaths.flat(),
    ...supersededIndexNames,
    PENDING_INDEX_NAME,
  ]);
};
