import { openDirectory } from './directory';
import { UnreadableRecordError } from './errors';
import { createEmptyIndex, ensureIndexReplica, readIndex } from './indexFile';
import { createObservable } from './observable';
import { deleteOrphanFiles, ignoreCleanupError } from './orphans';
import { assertPhotoPath } from './paths';
import { readPhotoFile } from './photoFile';
import { createSalvageReader } from './salvageReader';
import {
  commitStagingDirectory,
  createStagingDirectory,
  deleteStagingDirectory,
  deleteSupersededDirectories,
  findCurrentDirectory,
  listStoreNumbers,
} from './storeDirectories';
import { createTaskQueue } from './taskQueue';
import { createReader, executeTransaction } from './transaction';

/** The packets, templates and photos on disk. docs/formats.md lists the guarantees. */
export const createStore = ({ fileSystem, crypto }) => {
  const { getState, setState, subscribe } = createObservable({
    status: 'closed',
    packetRows: [],
    templateRows: [],
  });
  // Reads are queued too, so that no commit deletes a file while it is being read.
  const enqueueTask = createTaskQueue();
  let index = createEmptyIndex();
  // Undefined until the first commit of a fresh install.
  let directory;

  const publishIndex = (status, nextIndex) => {
    index = nextIndex;
    setState({
      status,
      packetRows: [...index.packets.values()],
      templateRows: [...index.templates.values()],
      // A restore changes this, and with it the result of getPhotoUri.
      directoryPath: directory?.path,
    });
  };

  const assertStatus = (expectedStatus) => {
    const { status } = getState();
    if (status !== expectedStatus) {
      throw new Error(`Store has status ${status}, expected ${expectedStatus}`);
    }
  };

  const loadState = async () => {
    try {
      directory = await findCurrentDirectory(fileSystem);
      publishIndex(
        'ready',
        directory ? await readIndex({ directory, crypto }) : createEmptyIndex(),
      );
    } catch {
      publishIndex('unreadable', createEmptyIndex());
    }
  };

  const replaceContents = async (applyChanges) => {
    const emptyIndex = createEmptyIndex(
      getState().status === 'ready'
        ? index.retainedStoreNumbers
        : await listStoreNumbers(fileSystem),
    );
    try {
      const context = { directory: await createStagingDirectory(fileSystem), crypto };
      const { result, nextIndex } = await executeTransaction(context, emptyIndex, applyChanges);
      directory = await commitStagingDirectory(fileSystem, context.directory);
      publishIndex('ready', nextIndex);
      await deleteSupersededDirectories(fileSystem, index).catch(ignoreCleanupError);
      return result;
    } catch (error) {
      await deleteStagingDirectory(fileSystem).catch(ignoreCleanupError);
      throw error;
    }
  };

  const runTransaction = async (applyChanges) => {
    assertStatus('ready');
    if (!directory) {
      return replaceContents(applyChanges);
    }
    const context = { directory, crypto };
    const { result, nextIndex } = await executeTransaction(context, index, applyChanges);
    publishIndex('ready', nextIndex);
    return result;
  };

  const salvageContents = async (applyChanges) => {
    assertStatus('unreadable');
    const reader = createSalvageReader({
      directory: await findCurrentDirectory(fileSystem),
      crypto,
    });
    return replaceContents((transaction) => applyChanges(transaction, reader));
  };

  const deleteOrphans = async () => {
    if (getState().status !== 'ready') {
      return;
    }
    await deleteStagingDirectory(fileSystem);
    if (directory) {
      await deleteSupersededDirectories(fileSystem, index);
      await deleteOrphanFiles(directory, index);
      await ensureIndexReplica(directory, index.generation);
    }
  };

  const runRead = (read) =>
    enqueueTask(() => {
      assertStatus('ready');
      return read(createReader({ directory, crypto }, index));
    });

  return {
    getState,
    subscribe,
    /** Reads the index and writes nothing. A failure sets the status 'unreadable'. */
    loadState: () => enqueueTask(loadState),
    deleteOrphans: () => enqueueTask(deleteOrphans).catch(ignoreCleanupError),
    /** Runs read(reader) with no commit in between its reads. */
    runRead,
    /** Commits all that applyChanges(transaction) does, or nothing, and returns its result. */
    runTransaction: (applyChanges) => enqueueTask(() => runTransaction(applyChanges)),
    /** Like runTransaction, but starts from an empty store. Keeps an unreadable directory. */
    replaceContents: (applyChanges) => enqueueTask(() => replaceContents(applyChanges)),
    /** Like replaceContents, and also passes a reader of the unreadable directory. */
    salvageContents: (applyChanges) => enqueueTask(() => salvageContents(applyChanges)),
    readPacket: (id) => runRead((reader) => reader.readRecord('packets', id)),
    getPhotoUri: async (photoPath, directoryPath = directory.path) => {
      assertPhotoPath(photoPath);
      return openDirectory(fileSystem, directoryPath).getUri(photoPath);
    },
    readPhotoBase64: async (photoPath) => {
      if (!(await readPhotoFile({ directory, crypto }, photoPath))) {
        throw new UnreadableRecordError(`File at photoPath ${photoPath} is missing or corrupt`);
      }
      return directory.readBase64(photoPath);
    },
  };
};
