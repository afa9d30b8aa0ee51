import { importContents } from './importContents';
import { listDistinctPhotoPaths, listPets } from './photoReferences';
import { mapWithProgress, scaleProgress } from './progress';
import { describeRecord, REASONS } from './skippedRecords';

/** Returns only a record's latest revision, and reports any doubt about it as skippedRecord. */
const salvageRecord = async (reader, collection, revisionPaths) => {
  const [latest, ...olderRevisions] = await Promise.all(revisionPaths.map(reader.readRevision));
  const older = olderRevisions.find(Boolean);
  const name = describeRecord(collection, latest ?? older);

  if (!latest) {
    const reason = older ? REASONS.latestUnreadable : REASONS.unreadable;
    return { skippedRecord: { name, reason } };
  }
  if (olderRevisions.length > 0) {
    const skippedRecord = { name: `${name}, earlier version`, reason: REASONS.superseded };
    return { record: latest, skippedRecord };
  }
  return { record: latest };
};

const salvageCollection = async (reader, collection, reportProgress) => {
  const results = await mapWithProgress(
    await reader.listRevisionPaths(collection),
    reportProgress,
    (revisionPaths) => salvageRecord(reader, collection, revisionPaths),
  );
  return {
    records: results.map(({ record }) => record).filter(Boolean),
    skippedRecords: results.map(({ skippedRecord }) => skippedRecord).filter(Boolean),
  };
};

/** Returns what can be read, in the form that readBackup gives a backup. */
const readContents = async (reader, reportProgress) => {
  const packets = await salvageCollection(reader, 'packets', scaleProgress(reportProgress, 0, 0.9));
  const templates = await salvageCollection(
    reader,
    'templates',
    scaleProgress(reportProgress, 0.9, 1),
  );
  const records = {
    // Only the index proves that a revision is the current one, so the owner confirms each packet.
    packets: packets.records.map((packet) => ({ ...packet, isManualDraft: true })),
    templates: templates.records,
  };
  const photoPaths = listDistinctPhotoPaths(listPets(records));

  return {
    ...records,
    skippedRecords: [...packets.skippedRecords, ...templates.skippedRecords],
    forEachPhoto: (reportPhotoProgress, handlePhoto) =>
      mapWithProgress(photoPaths, reportPhotoProgress, async (photoPath) => {
        const bytes = await reader.readPhoto(photoPath);
        if (bytes) {
          await handlePhoto(photoPath, bytes);
        }
      }),
  };
};

/** Imports the readable files of a store without a readable index into a new store. */
export const salvageStore = ({ store, tier, crypto, reportProgress }) =>
  store.salvageContents(async (transaction, reader) => {
    const contents = await readContents(reader, scaleProgress(reportProgress, 0, 0.3));
    return importContents(transaction, contents, {
      tier,
      crypto,
      reportProgress: scaleProgress(reportProgress, 0.3, 1),
    });
  });
