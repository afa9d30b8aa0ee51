import { openArchive } from './archive';
import { assertByteCount } from './archiveLimits';
import { DATA_NAME, parseData } from './format';
import { parseRecords } from './parseRecords';
import { listDistinctPhotoPaths, listPets } from './photoReferences';
import { scaleProgress } from './progress';

const readData = async (archive, reportProgress) =>
  parseData((await archive.readEntries([DATA_NAME], reportProgress)).get(DATA_NAME));

const readRecords = async (archive, reportProgress) => {
  const data = await readData(archive, scaleProgress(reportProgress, 0, 0.1));
  const records = await parseRecords(data, scaleProgress(reportProgress, 0.1, 1));
  return { ...records, settings: data.settings, packetCount: data.packets.length };
};

const readPhotos = (archive, records, reportProgress) => {
  const photoPaths = listDistinctPhotoPaths(listPets(records));
  // A backup with checksums was written with all its photos, so there a missing one is corruption.
  const requiredPaths = archive.manifest.checksums
    ? photoPaths
    : photoPaths.filter(archive.hasEntry);
  return archive.readEntries(requiredPaths, reportProgress);
};

/** Verifies and validates a whole backup in memory. It does not touch the store. */
export const readBackup = async (file, { crypto, reportProgress }) => {
  assertByteCount(file.size);
  const archive = openArchive(await file.readBytes(), crypto);
  const records = await readRecords(archive, scaleProgress(reportProgress, 0, 0.8));
  const photos = await readPhotos(archive, records, scaleProgress(reportProgress, 0.8, 1));
  const { createdAt, omittedNames = [] } = archive.manifest;
  return { ...records, photos, createdAt, omittedNames };
};
