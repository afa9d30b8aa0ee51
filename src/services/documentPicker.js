import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export const documentPicker = {
  /** Resolves to null if the user cancels. The caller checks size before it calls readBytes. */
  pickFile: async () => {
    // Some Android providers hide backups behind a zip filter, or serve an unreadable content URI.
    const { canceled, assets } = await getDocumentAsync({
      type: '*/*',
      copyToCacheDirectory: true,
    });
    if (canceled) {
      return null;
    }
    const [{ name, uri }] = assets;
    // A provider may report no size, so it is read from the copy.
    const file = new File(uri);
    return { name, size: file.size, readBytes: () => file.bytes() };
  },
};
