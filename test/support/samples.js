import { readFileSync } from 'node:fs';
import path from 'node:path';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { SECTION_KEYS } from '../../src/validation/items';
import { packetSchema } from '../../src/validation/packet';

/** The valid sample households. Each holds one packet. */
export const SAMPLE_NAMES = ['weekend', 'two-pets', 'reptiles', 'berlin'];

export const getSamplePath = (name) => path.join(__dirname, '../../dev/samples', `${name}.zip`);

export const readSampleBytes = (name) => new Uint8Array(readFileSync(getSamplePath(name)));

/** Returns a sample's packet with its sections nested, under the ids that the file gives. */
export const readSamplePacket = (name) => {
  const data = JSON.parse(strFromU8(unzipSync(readSampleBytes(name))['data.json']));
  const sections = SECTION_KEYS.map((sectionKey) => [sectionKey, data[sectionKey]]);
  return packetSchema.parse({ ...data.packets[0], ...Object.fromEntries(sections) });
};

/** Returns a sample's photos as base64, by photoPath. */
export const readSamplePhotos = (name) =>
  Object.fromEntries(
    Object.entries(unzipSync(readSampleBytes(name)))
      .filter(([entryName]) => entryName.startsWith('photos/'))
      .map(([entryName, bytes]) => [entryName, Buffer.from(bytes).toString('base64')]),
  );

/** Returns a sample's archive with text replaced in one entry. It does not update checksums. */
export const editSample = (name, entryName, text, replacement) => {
  const entries = unzipSync(readSampleBytes(name));
  const editedText = strFromU8(entries[entryName]).replace(text, replacement);
  return zipSync({ ...entries, [entryName]: strToU8(editedText) });
};
