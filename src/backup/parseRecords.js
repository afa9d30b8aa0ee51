// Validates the flat arrays of data.json and joins them into packets.
import { mapWithProgress, scaleProgress } from './progress';
import { createRecordValidator } from './recordValidator';
import { describeRecord, REASONS } from './skippedRecords';
import { applyDerivedStatus, deriveStatus } from '../domain/status';
import { groupByKey } from '../utils/collections';
import { SECTION_KEYS } from '../validation/items';

const listValidRecords = (results) => results.map(({ record }) => record).filter(Boolean);

const listSkippedRecords = (collection, results, nameSuffix = '') =>
  results
    .filter(({ reason }) => reason)
    .map(({ input, reason }) => ({ name: describeRecord(collection, input) + nameSuffix, reason }));

const checkPetReference = (result, petResults) => {
  const petId = result.record?.petId;
  if (!petId) {
    return result;
  }
  const petResult = petResults.find(({ input }) => input.id === petId);
  if (petResult?.record) {
    return result;
  }
  return { input: result.input, reason: petResult ? REASONS.petSkipped : REASONS.petMissing };
};

const joinPacket = (fields, itemGroups) => {
  const validateSection = (sectionKey) => {
    const inputs = itemGroups[sectionKey].get(fields.id) ?? [];
    return inputs.map(createRecordValidator(sectionKey, inputs));
  };
  const petResults = validateSection('pets');

  const packet = { ...fields };
  const skippedRecords = [];
  for (const sectionKey of SECTION_KEYS) {
    const results =
      sectionKey === 'pets'
        ? petResults
        : validateSection(sectionKey).map((result) => checkPetReference(result, petResults));
    packet[sectionKey] = listValidRecords(results);
    skippedRecords.push(...listSkippedRecords(sectionKey, results, ` in “${fields.title}”`));
  }

  // A backup without isManualDraft shows a manual draft only by its status.
  const isImplicitManualDraft = packet.status === 'draft' && deriveStatus(packet) === 'ready';
  if (isImplicitManualDraft || skippedRecords.length > 0) {
    return { packet: applyDerivedStatus({ ...packet, isManualDraft: true }), skippedRecords };
  }
  return { packet, skippedRecords };
};

const listItemsWithoutPacket = (itemGroups, packetResults) => {
  const resultsById = new Map(packetResults.map((result) => [result.input?.id, result]));
  return SECTION_KEYS.flatMap((sectionKey) =>
    [...itemGroups[sectionKey]]
      .filter(([packetId]) => !resultsById.get(packetId)?.record)
      .flatMap(([packetId, inputs]) => {
        const reason = resultsById.has(packetId) ? REASONS.packetSkipped : REASONS.packetMissing;
        return inputs.map((input) => ({ name: describeRecord(sectionKey, input), reason }));
      }),
  );
};

/** Returns { packets, templates, skippedRecords }. Every record of data is in one of the three. */
export const parseRecords = async (data, reportProgress) => {
  const itemGroups = Object.fromEntries(
    SECTION_KEYS.map((key) => [key, groupByKey(data[key], (input) => input?.packetId)]),
  );
  const packetResults = await mapWithProgress(
    data.packets,
    scaleProgress(reportProgress, 0, 0.15),
    createRecordValidator('packets', data.packets),
  );
  const joinResults = await mapWithProgress(
    listValidRecords(packetResults),
    scaleProgress(reportProgress, 0.15, 0.95),
    (fields) => joinPacket(fields, itemGroups),
  );
  // A template has no draft status to show that it lost an item, so it is valid only as a whole.
  const templateResults = await mapWithProgress(
    data.templates,
    scaleProgress(reportProgress, 0.95, 1),
    createRecordValidator('templates', data.templates),
  );

  return {
    packets: joinResults.map(({ packet }) => packet),
    templates: listValidRecords(templateResults),
    skippedRecords: [
      ...listSkippedRecords('packets', packetResults),
      ...listItemsWithoutPacket(itemGroups, packetResults),
      ...joinResults.flatMap(({ skippedRecords }) => skippedRecords),
      ...listSkippedRecords('templates', templateResults),
    ],
  };
};
