import { importContents } from './importContents';
import { collectPhotos, listPets } from './photoReferences';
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

/** Imports the readable files of a store without a readable index into a new store. */
export const salvageStore = ({ store, tier, crypto, reportProgress }) =>
  store.salvageContents(async (transaction, reader) => {
    const scaleStep = (start, end) => scaleProgress(reportProgress, start, end);
    const packets = await salvageCollection(reader, 'packets', scaleStep(0, 0.25));
    const templates = await salvageCollection(reader, 'templates', scaleStep(0.25, 0.3));
    const contents = {
      // Only the index proves that a revision is the current one, so the owner confirms each packet.
      packets: packets.records.map((packet) => ({ ...packet, isManualDraft: true })),
      templates: templates.records,
      skippedRecords: [...packets.skippedRecords, ...templates.skippedRecords],
      photos: new Map(),
    };
    await mapWithProgress(listPets(contents), scaleStep(0.3, 0.4), (pet) =>
      collectPhotos(contents.photos, [pet], reader),
    );
    return importContents(transaction, contents, {
      tier,
      crypto,
      reportProgress: scaleStep(0.4, 1),
    });
  });
