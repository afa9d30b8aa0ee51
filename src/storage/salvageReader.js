import { readJsonFile } from './jsonFile';
import { isRecordPath, parseRecordPath } from './paths';
import { readPhotoFile } from './photoFile';
import { groupByKey, sortByKey } from '../utils/collections';

/** Returns the read operations on a store directory that has no readable index. */
export const createSalvageReader = (context) => ({
  /** Returns one array per record: the paths of its revisions, latest first. */
  listRevisionPaths: async (collection) => {
    if (!(await context.directory.hasPath(collection))) {
      return [];
    }
    const paths = (await context.directory.listPrimaryPaths(collection)).filter(isRecordPath);
    const latestFirst = sortByKey(paths, (path) => -parseRecordPath(path).generation);
    return [...groupByKey(latestFirst, (path) => parseRecordPath(path).fileId).values()];
  },
  /** Returns undefined if the file and its replica are unreadable. */
  readRevision: (path) => readJsonFile(context, path).catch(() => undefined),
  readPhoto: (photoPath) => readPhotoFile(context, photoPath),
});
