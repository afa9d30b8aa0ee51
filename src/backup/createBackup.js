import { writeArchive } from './archive';
import { createDataEncoder } from './dataEncoder';
import { DATA_NAME } from './format';
import { collectPhotos, listMissingPhotoPetNames, mapPhotoPaths } from './photoReferences';
import { mapWithProgress, scaleProgress } from './progress';
import { toCalendarDate } from '../utils/calendar';
import { settingsSchema } from '../validation/settings';

/** Reads the store into archive entries. What is unreadable is left out and named. */
const readContents = async (reader, settings, reportProgress) => {
  const encoder = createDataEncoder();
  const photos = new Map();
  const counts = { packets: 0, templates: 0 };
  const omittedRecordNames = [];
  const omittedPhotoNames = new Set();

  // A photoPath without its entry would make the backup corrupt, so it is removed.
  const includePhotos = async (source) => {
    await collectPhotos(photos, source.pets, reader);
    for (const petName of listMissingPhotoPetNames(source.pets, photos)) {
      omittedPhotoNames.add(`Photo of ${petName}`);
    }
    return mapPhotoPaths(source, (photoPath) => (photos.has(photoPath) ? photoPath : undefined));
  };

  const includeRecord = async ({ collection, id, name }) => {
    const record = await reader.readRecord(collection, id).catch(() => undefined);
    if (!record) {
      omittedRecordNames.push(name);
      return;
    }
    counts[collection] += 1;
    if (collection === 'packets') {
      encoder.addPacket(await includePhotos(record));
    } else {
      encoder.addTemplate({ ...record, snapshot: await includePhotos(record.snapshot) });
    }
  };

  const references = ['packets', 'templates'].flatMap((collection) =>
    reader
      .listRows(collection)
      .map(({ id, title, name }) => ({ collection, id, name: title ?? name })),
  );
  await mapWithProgress(references, reportProgress, includeRecord);

  return {
    entries: new Map([[DATA_NAME, encoder.encodeData(settings)], ...photos]),
    packetCount: counts.packets,
    templateCount: counts.templates,
    omittedNames: [...omittedRecordNames, ...omittedPhotoNames],
  };
};

export const createBackup = async ({ store, settingsStore, crypto, clock, reportProgress }) => {
  const now = clock.getNow();
  const settings = settingsSchema.parse(settingsStore.getState());
  const { entries, packetCount, templateCount, omittedNames } = await store.runRead((reader) =>
    readContents(reader, settings, scaleProgress(reportProgress, 0, 0.3)),
  );
  const bytes = await writeArchive(
    entries,
    { createdAt: now.toISOString(), packetCount, omittedNames },
    { crypto, reportProgress: scaleProgress(reportProgress, 0.3, 1) },
  );
  const fileName = `Petbrief-backup-${toCalendarDate(now)}.zip`;
  return { bytes, fileName, packetCount, templateCount, omittedNames };
};
