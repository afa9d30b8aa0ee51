import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { createExportDirectory } from './cache';
import { saveToDirectory } from './directorySave';
import { writeVerifiedFile } from './verifiedWrite';

const UNIFORM_TYPE_IDENTIFIERS = {
  'application/pdf': 'com.adobe.pdf',
  'application/zip': 'public.zip-archive',
  'text/plain': 'public.plain-text',
};

const SHEET_PRESENTATION_TIMEOUT_MS = 1000;

const createExportFile = () => new File(createExportDirectory(), 'export');

const openShareSheet = async (file, { fileName, mimeType, anchor }) => {
  // rename() encodes the name natively. The File constructor leaves "[" and "]" unencoded in the
  // URI, which Android then fails to parse.
  file.rename(fileName);
  await shareAsync(file.uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType], anchor });
};

const sharePdf = async ({ pdf, fileName, anchor }) => {
  const file = createExportFile();
  await new File(pdf.uri).copy(file);
  await openShareSheet(file, { fileName, mimeType: 'application/pdf', anchor });
};

const shareFile = async ({ bytes, fileName, mimeType, anchor }) => {
  const file = createExportFile();
  writeVerifiedFile(file, bytes);
  await openShareSheet(file, { fileName, mimeType, anchor });
};

/**
 * Resolves once the sheet has had time to cover the screen. Share.share() itself resolves at once on
 * Android, and on iOS never settles if the user picks an app and then cancels in it.
 */
const shareMessage = ({ message }) =>
  new Promise((resolve, reject) => {
    setTimeout(resolve, SHEET_PRESENTATION_TIMEOUT_MS);
    Share.share({ message }).catch(reject);
  });

/** A share resolves whether or not the user sent anything: the system does not report it. */
export const createSharing = () => {
  let isSharing = false;

  // A second concurrent sheet throws on Android and can crash an iPad.
  const runExclusively = async (share, request) => {
    if (isSharing) {
      throw new Error('Another share is still in progress');
    }
    isSharing = true;
    try {
      return await share(request);
    } finally {
      isSharing = false;
    }
  };

  return {
    sharePdf: (request) => runExclusively(sharePdf, request),
    shareFile: (request) => runExclusively(shareFile, request),
    shareMessage: (request) => runExclusively(shareMessage, request),
    saveToDirectory: (request) => runExclusively(saveToDirectory, request),
  };
};
