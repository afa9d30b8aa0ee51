import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { writeVerifiedFile } from './verifiedWrite';

const PICKER_CANCELLED_CODE = Platform.select({
  ios: 'ERR_FILE_PICKING_CANCELLED',
  android: 'ERR_PICKER_CANCELLED',
});

/** Resolves to null if the user dismisses the picker, which the library reports as an error. */
const pickDirectory = async () => {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error.code === PICKER_CANCELLED_CODE) {
      return null;
    }
    throw error;
  }
};

/** Returns the first of "name.zip", "name (2).zip", "name (3).zip" that directory lacks. */
const findUnusedFileName = (directory, fileName) => {
  const { name, ext: extension } = Paths.parse(fileName);
  let candidateName = fileName;
  for (let copyNumber = 2; new File(directory, candidateName).exists; copyNumber += 1) {
    candidateName = `${name} (${copyNumber})${extension}`;
  }
  return candidateName;
};

/** Resolves to true once the whole file is written, or to false if the user cancels. */
export const saveToDirectory = async ({ bytes, fileName, mimeType }) => {
  const directory = await pickDirectory();
  if (!directory) {
    return false;
  }
  // Android's document provider numbers a duplicate name itself; iOS rejects it.
  const unusedFileName = Platform.OS === 'ios' ? findUnusedFileName(directory, fileName) : fileName;
  writeVerifiedFile(directory.createFile(unusedFileName, mimeType), bytes);
  return true;
};
