import { mapWithProgress, scaleProgress } from './progress';
import { writeContents } from './writeContents';
import { regenerateItemIds } from '../domain/recordIds';
import { countActivePackets, deriveStatus, isActive } from '../domain/status';
import { countAvailableSlots } from '../domain/tier';

/** Adds a backup's records as copies with new ids. Active packets past the limit are archived. */
export const importContents = async (transaction, contents, { tier, crypto, reportProgress }) => {
  const { createUuid } = crypto;
  const slotCount = countAvailableSlots(tier, countActivePackets(transaction.listRows('packets')));
  const excessPackets = new Set(contents.packets.filter(isActive).slice(slotCount));

  const templateIds = new Map(contents.templates.map(({ id }) => [id, createUuid()]));
  const templates = contents.templates.map((template) => ({
    ...template,
    id: templateIds.get(template.id),
    snapshot: regenerateItemIds(template.snapshot, createUuid),
  }));
  const packets = await mapWithProgress(
    contents.packets,
    scaleProgress(reportProgress, 0, 0.2),
    (packet) => ({
      ...regenerateItemIds(packet, createUuid),
      id: createUuid(),
      status: excessPackets.has(packet) ? 'archived' : deriveStatus(packet),
      templateSourceId: templateIds.get(packet.templateSourceId),
    }),
  );

  const result = await writeContents(
    transaction,
    { packets, templates, photos: contents.photos },
    scaleProgress(reportProgress, 0.2, 1),
  );
  return {
    ...result,
    importedCount: packets.length,
    archivedTitles: [...excessPackets].map(({ title }) => title),
    skippedRecords: contents.skippedRecords,
  };
};
