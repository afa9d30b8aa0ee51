// Validates the flat arrays of data.json and joins them into packets.
import { mapWithProgress } from './progress';
import { describeIssue, describeRecord, REASONS } from './skippedRecords';
import { applyDerivedStatus, deriveStatus } from '../domain/status';
import { EMPTY_SNAPSHOT } from '../domain/templates';
import { groupByKey } from '../utils/collections';
import { SECTION_KEYS, SECTION_SCHEMAS } from '../validation/items';
import { packetFieldsSchema, templateSchema } from '../validation/packet';

const SCHEMAS = { ...SECTION_SCHEMAS, packets: packetFieldsSchema, templates: templateSchema };

const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

/** A missing array is empty in a snapshot, as it is in data.json. */
const fillSnapshotArrays = (template) => {
  if (!isObject(template?.snapshot)) {
    return template;
  }
  const arrays = Object.keys(EMPTY_SNAPSHOT).map((key) => [key, template.snapshot[key] ?? []]);
  return { ...template, snapshot: { ...template.snapshot, ...Object.fromEntries(arrays) } };
};

/** Returns { input, record } for each valid input and { input, reason } for each other. */
const validateRecords = (collection, inputs) => {
  const inputsById = groupByKey(inputs, (input) => input?.id);
  return inputs.map((input) => {
    const { data: record, error } = SCHEMAS[collection].safeParse(input);
    if (error) {
      return { input, reason: describeIssue(error.issues[0]) };
    }
    // Keeping either of two pets with one id could give it the other's medication.
    return inputsById.get(record.id).length > 1
      ? { input, reason: REASONS.duplicateId }
      : { input, record };
  });
};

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
  const validateSection = (sectionKey) =>
    validateRecords(sectionKey, itemGroups[sectionKey].get(fields.id) ?? []);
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
  const packetResults = validateRecords('packets', data.packets);
  const joinResults = await mapWithProgress(
    listValidRecords(packetResults),
    reportProgress,
    (fields) => joinPacket(fields, itemGroups),
  );
  // A template has no draft status to show that it lost an item, so it is valid only as a whole.
  const templateResults = validateRecords('templates', data.templates.map(fillSnapshotArrays));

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
