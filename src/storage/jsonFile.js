// A stored JSON file is {"sha256":"<checksum of the data's text>","data":<data>} and has an
// identical replica. The checksum detects damage that still parses, such as a changed digit.
import { concatenateBytes, encodeText } from './bytes';
import { UnreadableRecordError } from './errors';
import { getReplicaPath, listCopyPaths } from './paths';

const SHA256_HEX_LENGTH = 64;
const buildHeader = (checksum) => `{"sha256":"${checksum}","data":`;
const HEADER_LENGTH = buildHeader('').length + SHA256_HEX_LENGTH;
const FOOTER = '}';

const readVerifiedCopy = async ({ directory, crypto }, path) => {
  const text = await directory.readText(path);
  const json = text.slice(HEADER_LENGTH, -FOOTER.length);
  const checksum = await crypto.computeSha256(encodeText(json));
  if (!text.startsWith(buildHeader(checksum))) {
    throw new Error(`Header of file ${path} does not hold the data's checksum ${checksum}`);
  }
  return JSON.parse(json);
};

export const readJsonFile = (context, path) =>
  readVerifiedCopy(context, path)
    .catch(() => readVerifiedCopy(context, getReplicaPath(path)))
    .catch((cause) => {
      throw new UnreadableRecordError(`File ${path} and its replica are unreadable`, { cause });
    });

/** dataBytes is the data as JSON in UTF-8. */
export const writeJsonFile = async ({ directory, crypto }, path, dataBytes) => {
  const header = buildHeader(await crypto.computeSha256(dataBytes));
  const bytes = concatenateBytes([encodeText(header), dataBytes, encodeText(FOOTER)]);
  for (const copyPath of listCopyPaths(path)) {
    await directory.writeBytes(copyPath, bytes);
  }
};
