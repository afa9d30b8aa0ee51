import { openArchive } from './archive';
import { assertByteCount } from './archiveLimits';
import { DATA_NAME, parseData } from './format';
import { parseRecords } from './parseRecords';
import { listDistinctPhotoPaths, listPets } from './photoReferences';
import { scaleProgress } from './progress';

const readRecords = async (archive, reportProgress) => {
  const data = parseData(await archive.readEntry(DATA_NAME));
  const records = await parseRecords(data, reportProgress);
  return { ...records, settings: data.settings, packetCount: data.packets.length };
};

/** A backup with checksums was written with all its photos, so there a missing one is corruption. */
const listRequiredPhotoPaths = (archive, records) => {
  const photoPaths = listDistinctPhotoPaths(listPets(records));
  return archive.manifest.checksums ? photoPaths : photoPaths.filter(archive.hasEntry);
};

/** Verifies and validates a whole backup in memory. It does not touch the store. */
export const readBackup = async (file, { crypto, reportProgress }) => {
  assertByteCount(file.size);
  const archive = openArchive(await file.readBytes(), crypto);
  const records = await readRecords(archive, scaleProgress(reportProgress, 0, 0.8));
  const photoPaths = listRequiredPhotoPaths(archive, records);
  await archive.verifyEntries(photoPaths, scaleProgress(reportProgress, 0.8, 1));

  return {
    ...records,
    createdAt: archive.manifest.createdAt,
    omittedNames: archive.manifest.omittedNames ?? [],
    // Extracts the photos again: keeping them beside the archive would double the peak memory.
    forEachPhoto: (reportPhotoProgress, handlePhoto) =>
      archive.forEachEntry(photoPaths, reportPhotoProgress, handlePhoto),
  };
};
