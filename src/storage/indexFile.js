// In memory an index holds each collection as a Map from record id to row.
import { readJsonFile, writeJsonFile } from './jsonFile';
import { getIndexName, getReplicaPath, parseGenerations, PENDING_INDEX_NAME } from './paths';

const STORE_VERSION = 1;

/** retainedStoreNumbers names the unreadable stores that a recovery replaced and must keep. */
export const createEmptyIndex = (retainedStoreNumbers = []) => ({
  generation: 0,
  retainedStoreNumbers,
  packets: new Map(),
  templates: new Map(),
});

const mapRowsById = (rows) => new Map(rows.map((row) => [row.id, row]));

/** Reads the latest generation only: an older one could bring back an old dose. */
export const readIndex = async (context) => {
  const generation = Math.max(0, ...parseGenerations(await context.directory.listNames()));
  // The checksum proves that the app wrote these rows, so they need no schema validation.
  const data = await readJsonFile(context, getIndexName(generation));
  if (data.version !== STORE_VERSION) {
    throw new Error(`Unsupported index.version ${data.version}, expected ${STORE_VERSION}`);
  }
  return {
    generation,
    retainedStoreNumbers: data.retainedStoreNumbers,
    packets: mapRowsById(data.packets),
    templates: mapRowsById(data.templates),
  };
};

// Rows are immutable and a save changes one, so the JSON of the others is reused.
const jsonByRow = new WeakMap();

const stringifyRow = (row) => {
  if (!jsonByRow.has(row)) {
    jsonByRow.set(row, JSON.stringify(row));
  }
  return jsonByRow.get(row);
};

const stringifyRows = (rowsById) => `[${[...rowsById.values()].map(stringifyRow).join(',')}]`;

export const writePendingIndex = (context, { retainedStoreNumbers, packets, templates }) => {
  const members = [
    `"version":${STORE_VERSION}`,
    `"retainedStoreNumbers":${JSON.stringify(retainedStoreNumbers)}`,
    `"packets":${stringifyRows(packets)}`,
    `"templates":${stringifyRows(templates)}`,
  ];
  return writeJsonFile(context, PENDING_INDEX_NAME, `{${members.join(',')}}`);
};

export const commitPendingIndex = async (directory, generation) => {
  const indexName = getIndexName(generation);
  await directory.renameFile(PENDING_INDEX_NAME, indexName);
  try {
    await directory.renameFile(getReplicaPath(PENDING_INDEX_NAME), getReplicaPath(indexName));
  } catch {
    // The first rename was the commit. ensureIndexReplica adds the replica at the next launch.
  }
};

export const ensureIndexReplica = async (directory, generation) => {
  const indexName = getIndexName(generation);
  if (!(await directory.exists(getReplicaPath(indexName)))) {
    await directory.writeBytes(getReplicaPath(indexName), await directory.readBytes(indexName));
  }
};
