import { randomUUID } from 'expo-crypto';
import { Directory, Paths } from 'expo-file-system';

const EXPORT_DIRECTORY_NAME = 'Exports';

const TEMPORARY_DIRECTORY_NAMES = [
  EXPORT_DIRECTORY_NAME,
  'Print', // expo-print
  'DocumentPicker', // expo-document-picker
  'ImagePicker', // expo-image-picker
  'ImageManipulator', // expo-image-manipulator
];

/**
 * Each export gets a directory of its own. An app that received an earlier export keeps its access
 * to that URI, and must not find a later file of the same name, with access notes, behind it.
 */
export const createExportDirectory = () => {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  return directory;
};

export const cache = {
  /** For launch only: a receiving app may still read an export after the share sheet closes. */
  clearTemporaryFiles: async () => {
    TEMPORARY_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name))
      .filter((directory) => directory.exists)
      .forEach((directory) => directory.delete());
  },
};
