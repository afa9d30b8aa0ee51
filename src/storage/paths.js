// The names of the store's files. docs/formats.md shows the layout.
export const ROOT_DIRECTORY = 'data';
export const STAGING_DIRECTORY = `${ROOT_DIRECTORY}/staging`;
export const SUBDIRECTORY_NAMES = ['packets', 'templates', 'photos'];
export const PENDING_INDEX_NAME = 'index.pending.json';

const STORE_DIRECTORY_PATTERN = /^store\.(\d+)$/;
const INDEX_PATTERN = /^index\.(\d+)\.json$/;
const RECORD_PATTERN = /^\w+\/([\w-]+)\.(\d+)\.json$/;
const PHOTO_PATTERN = /^photos\/[\w-]+\.jpg$/;

const listCapturedNumbers = (names, pattern) =>
  names.filter((name) => pattern.test(name)).map((name) => Number(pattern.exec(name)[1]));

export const getReplicaPath = (path) => path.replace(/\.json$/, '.replica.json');
export const getPrimaryPath = (path) => path.replace(/\.replica\.json$/, '.json');

/** Lists the files that hold path: a JSON file has a replica, a photo has none. */
export const listCopyPaths = (path) =>
  path.endsWith('.json') ? [path, getReplicaPath(path)] : [path];

export const getStoreDirectory = (storeNumber) => `${ROOT_DIRECTORY}/store.${storeNumber}`;
export const parseStoreNumbers = (names) => listCapturedNumbers(names, STORE_DIRECTORY_PATTERN);

export const getIndexName = (generation) => `index.${generation}.json`;
export const parseGenerations = (names) =>
  listCapturedNumbers(names.map(getPrimaryPath), INDEX_PATTERN);

/** All revisions of a record share a random fileId, so they can be ordered without an index. */
export const getRecordPath = (collection, fileId, generation) =>
  `${collection}/${fileId}.${generation}.json`;

export const isRecordPath = (path) => RECORD_PATTERN.test(path);

export const parseRecordPath = (path) => {
  const [, fileId, generation] = RECORD_PATTERN.exec(path);
  return { fileId, generation: Number(generation) };
};

export const getPhotoPath = (checksum) => `photos/${checksum}.jpg`;

export const assertPhotoPath = (photoPath) => {
  if (!PHOTO_PATTERN.test(photoPath)) {
    throw new Error(`photoPath ${photoPath} is not a JPEG file in the photos directory`);
  }
};
