// The two JSON documents of a backup. docs/formats.md describes them.
import { z } from 'zod';

import { BackupError } from './backupError';
import { makeOptional, timestampSchema } from '../validation/fields';
import { SECTION_KEYS } from '../validation/items';
import { settingsSchema } from '../validation/settings';

export const MANIFEST_NAME = 'manifest.json';
export const DATA_NAME = 'data.json';
export const PHOTOS_PREFIX = 'photos/';
export const BACKUP_FORMAT = 'handoff-backup';
export const BACKUP_VERSION = 1;

const manifestSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  createdAt: timestampSchema,
  packetCount: z.int().min(0),
  checksums: makeOptional(z.record(z.string(), z.string().toLowerCase())),
  omittedNames: makeOptional(z.array(z.string())),
});

// Records are validated one at a time later, so that an import can skip the invalid ones.
const recordsSchema = z.custom(Array.isArray, 'Expected an array');
const optionalRecordsSchema = recordsSchema.nullish().transform((records) => records ?? []);

const dataSchema = z.object({
  packets: recordsSchema,
  ...Object.fromEntries(SECTION_KEYS.map((sectionKey) => [sectionKey, optionalRecordsSchema])),
  templates: optionalRecordsSchema,
  settings: settingsSchema.optional().catch(undefined),
});

const decodeJson = (entryName, bytes) => {
  try {
    // Without `fatal`, a "½" or "µ" in another encoding would silently become U+FFFD.
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    throw new BackupError('corrupt', `Entry ${entryName} is not JSON in UTF-8`, { cause: error });
  }
};

const validateDocument = (entryName, schema, document) => {
  const { data, error } = schema.safeParse(document);
  if (error) {
    throw new BackupError('corrupt', `Entry ${entryName} is invalid: ${z.prettifyError(error)}`);
  }
  return data;
};

export const parseManifest = (bytes) => {
  const manifest = decodeJson(MANIFEST_NAME, bytes);
  if (manifest?.format !== BACKUP_FORMAT) {
    throw new BackupError(
      'notBackup',
      `Unsupported manifest.format ${manifest?.format}, expected ${BACKUP_FORMAT}`,
    );
  }
  // Checked before the schema, because a later version may change any other field.
  if (manifest.version > BACKUP_VERSION) {
    throw new BackupError(
      'newerVersion',
      `Unsupported manifest.version ${manifest.version}, expected ${BACKUP_VERSION}`,
    );
  }
  return validateDocument(MANIFEST_NAME, manifestSchema, manifest);
};

export const parseData = (bytes) =>
  validateDocument(DATA_NAME, dataSchema, decodeJson(DATA_NAME, bytes));
