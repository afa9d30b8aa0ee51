import { listMissingPhotoPetNames, listPets, mapPhotoPaths } from './photoReferences';
import { mapWithProgress, scaleProgress } from './progress';

/** Writes valid records and their photos. Each photoPath becomes the path that the store assigns. */
export const writeContents = async (
  transaction,
  { packets, templates, photos },
  reportProgress,
) => {
  const storedPaths = new Map(
    await mapWithProgress(
      [...photos],
      scaleProgress(reportProgress, 0, 0.2),
      async ([photoPath, bytes]) => [photoPath, await transaction.putPhoto(bytes)],
    ),
  );
  const linkPhotos = (source) => mapPhotoPaths(source, (photoPath) => storedPaths.get(photoPath));

  await mapWithProgress(packets, scaleProgress(reportProgress, 0.2, 0.9), (packet) =>
    transaction.putRecord('packets', linkPhotos(packet)),
  );
  await mapWithProgress(templates, scaleProgress(reportProgress, 0.9, 0.95), (template) =>
    transaction.putRecord('templates', { ...template, snapshot: linkPhotos(template.snapshot) }),
  );

  return {
    templateCount: templates.length,
    missingPhotoPetNames: listMissingPhotoPetNames(listPets({ packets, templates }), photos),
  };
};
