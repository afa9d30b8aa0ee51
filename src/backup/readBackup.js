import { openArchive } from './archive';
import { assertByteCount } from './archiveLimits';
import { DATA_NAME, parseData, PHOTOS_PREFIX } from './format';
import { parseRecords } from './parseRecords';
import { listPets } from './photoReferences';
import { mapWithProgress, scaleProgress } from './progress';
import { listPhotoPaths } from '../domain/photoPaths';

const readRecords = async (archive, reportProgress) => {
  const data = parseData(await archive.readEntry(DATA_NAME));
  const records = await parseRecords(data, reportProgress);
  return { ...records, settings: data.settings, packetCount: data.packets.length };
};

const readPhotos = async (archive, records, reportProgress) => {
  const photoPaths = listPhotoPaths(listPets(records)).filter((photoPath) =>
    photoPath.startsWith(PHOTOS_PREFIX),
  );
  // A backup with checksums was written with all its photos, so there a missing one is corruption.
  const requiredPaths = archive.manifest.checksums
    ? photoPaths
    : photoPaths.filter(archive.hasEntry);
  const readPhoto = async (photoPath) => [photoPath, await archive.readEntry(photoPath)];
  return new Map(await mapWithProgress(requiredPaths, reportProgress, readPhoto));
};

/** Verifies and validates a whole backup in memory. It does not touch the store. */
export const readBackup = async (file, { crypto, reportProgress }) => {
  assertByteCount(file.size);
  const archive = await openArchive(await file.readBytes(), {
    crypto,
    reportProgress: scaleProgress(reportProgress, 0, 0.2),
  });
  const records = await readRecords(archive, scaleProgress(reportProgress, 0.2, 0.9));
  const photos = await readPhotos(archive, records, scaleProgress(reportProgress, 0.9, 1));
  const { createdAt, omittedNames = [] } = archive.manifest;
  return { ...records, photos, createdAt, omittedNames };
};
