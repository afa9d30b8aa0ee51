// In memory an index holds each collection as a Map from record id to row.
import { concatenateBytes, encodeText } from './bytes';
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

// Rows are immutable and a save changes one, so the bytes of the others are reused.
const bytesByRow = new WeakMap();

const encodeRowWithComma = (row) => {
  if (!bytesByRow.has(row)) {
    bytesByRow.set(row, encodeText(`${JSON.stringify(row)},`));
  }
  return bytesByRow.get(row);
};

/** Returns the elements of a JSON array, without the last row's comma. */
const encodeRows = (rowsById) =>
  concatenateBytes([...rowsById.values()].map(encodeRowWithComma)).subarray(0, -1);

export const writePendingIndex = (context, { retainedStoreNumbers, packets, templates }) => {
  const dataBytes = concatenateBytes([
    encodeText(`{"version":${STORE_VERSION},"packets":[`),
    encodeRows(packets),
    encodeText('],"templates":['),
    encodeRows(templates),
    encodeText(`],"retainedStoreNumbers":${JSON.stringify(retainedStoreNumbers)}}`),
  ]);
  return writeJsonFile(context, PENDING_INDEX_NAME, dataBytes);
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
  if (!(await directory.hasPath(getReplicaPath(indexName)))) {
    await directory.writeBytes(getReplicaPath(indexName), await directory.readBytes(indexName));
  }
};
