import { encodeJson } from './bytes';
import { UnreadableRecordError } from './errors';
import { commitPendingIndex, writePendingIndex } from './indexFile';
import { readJsonFile, writeJsonFile } from './jsonFile';
import { deleteUnreferencedFiles, ignoreCleanupError } from './orphans';
import {
  assertPhotoPath,
  getIndexName,
  getRecordPath,
  parseRecordPath,
  PENDING_INDEX_NAME,
} from './paths';
import { computePhotoPath, readPhotoFile } from './photoFile';
import { buildPacketRow, buildTemplateRow } from '../domain/packetRow';
import { listPhotoPaths } from '../domain/photoPaths';

const ROW_BUILDERS = { packets: buildPacketRow, templates: buildTemplateRow };

/** Returns the read operations on an index. A collection is 'packets' or 'templates'. */
export const createReader = (context, index) => ({
  listRows: (collection) => [...index[collection].values()],
  readPhoto: (photoPath) => readPhotoFile(context, photoPath),
  readRecord: async (collection, id) => {
    const row = index[collection].get(id);
    if (!row) {
      throw new UnreadableRecordError(`Collection ${collection} has no record with id ${id}`);
    }
    return readJsonFile(context, row.filePath);
  },
});

/** Changes nextIndex in place, and adds each file that gains or loses a reference to touchedPaths. */
const createWriter = (context, nextIndex, touchedPaths) => {
  const touchRowFiles = (row) => {
    if (row) {
      touchedPaths.push(row.filePath, ...listPhotoPaths(row.pets));
    }
  };

  /** Inserts or replaces by record.id. The caller has validated record. */
  const putRecord = async (collection, record) => {
    const row = ROW_BUILDERS[collection](record);
    listPhotoPaths(row.pets).forEach(assertPhotoPath);

    const previousRow = nextIndex[collection].get(record.id);
    const fileId = previousRow
      ? parseRecordPath(previousRow.filePath).fileId
      : context.crypto.createUuid();
    const filePath = getRecordPath(collection, fileId, nextIndex.generation);
    touchRowFiles(previousRow);
    touchedPaths.push(filePath);
    await writeJsonFile(context, filePath, encodeJson(record));
    nextIndex[collection].set(record.id, { ...row, filePath });
  };

  /** Needs only the row, so an unreadable record can be deleted. */
  const deleteRecord = (collection, id) => {
    touchRowFiles(nextIndex[collection].get(id));
    nextIndex[collection].delete(id);
  };

  /** Returns the photoPath for a pet. */
  const putPhoto = async (bytes) => {
    const photoPath = await computePhotoPath(context.crypto, bytes);
    touchedPaths.push(photoPath);
    if (!(await readPhotoFile(context, photoPath))) {
      await context.directory.writeBytes(photoPath, bytes);
    }
    return photoPath;
  };

  return { putRecord, deleteRecord, putPhoto };
};

/**
 * Runs applyChanges(transaction) and commits it as the generation after index. Resolves if and
 * only if the commit happened.
 */
export const executeTransaction = async (context, index, applyChanges) => {
  const { directory } = context;
  const nextIndex = {
    ...index,
    generation: index.generation + 1,
    packets: new Map(index.packets),
    templates: new Map(index.templates),
  };
  const touchedPaths = [];

  let result;
  try {
    result = await applyChanges({
      ...createReader(context, nextIndex),
      ...createWriter(context, nextIndex, touchedPaths),
    });
    await writePendingIndex(context, nextIndex);
  } catch (error) {
    const paths = [...touchedPaths, PENDING_INDEX_NAME];
    await deleteUnreferencedFiles(directory, index, paths).catch(ignoreCleanupError);
    throw error;
  }

  // No rollback follows a failed rename: if it took effect after all, the new files are in use.
  await commitPendingIndex(directory, nextIndex.generation);

  const paths = [...touchedPaths, getIndexName(index.generation)];
  await deleteUnreferencedFiles(directory, nextIndex, paths).catch(ignoreCleanupError);
  return { result, nextIndex };
};
