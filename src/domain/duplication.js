import { createPacketFromSnapshot, createSnapshot } from './templates';
import { MAX_TITLE_LENGTH } from '../config/limits';

const COPY_SUFFIX = ' (copy)';
// What remains of an emoji that the truncation split.
const TRAILING_HIGH_SURROGATE_PATTERN = /[\ud800-\udbff]$/;

const buildCopyTitle = (title) =>
  title
    .slice(0, MAX_TITLE_LENGTH - COPY_SUFFIX.length)
    .replace(TRAILING_HIGH_SURROGATE_PATTERN, '')
    .trimEnd() + COPY_SUFFIX;

export const duplicatePacket = (packet, { createUuid, timestamp }) => {
  const { title, isManualDraft, templateSourceId } = packet;
  const fields = { title: buildCopyTitle(title), isManualDraft, templateSourceId };
  return createPacketFromSnapshot(createSnapshot(packet), fields, { createUuid, timestamp });
};
