import { describeIssue, REASONS } from './skippedRecords';
import { EMPTY_SNAPSHOT } from '../domain/templates';
import { groupByKey } from '../utils/collections';
import { SECTION_SCHEMAS } from '../validation/items';
import { packetFieldsSchema, templateSchema } from '../validation/packet';

const SCHEMAS = { ...SECTION_SCHEMAS, packets: packetFieldsSchema, templates: templateSchema };

const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

const fillMissingArrays = (source, keys) => ({
  ...source,
  ...Object.fromEntries(keys.map((key) => [key, source[key] ?? []])),
});

/** A missing array is empty, except where that would turn timed doses into one a day. */
const normalizeInput = (collection, input) => {
  if (collection === 'packets') {
    return fillMissingArrays(input, ['tags']);
  }
  if (collection === 'medications' && !input.recurrence) {
    return fillMissingArrays(input, ['times']);
  }
  if (collection === 'templates' && isObject(input.snapshot)) {
    return { ...input, snapshot: fillMissingArrays(input.snapshot, Object.keys(EMPTY_SNAPSHOT)) };
  }
  return input;
};

const groupById = (records) => groupByKey(records, (record) => record?.id);

const hasDuplicatePetIds = ({ snapshot }) =>
  snapshot !== undefined && groupById(snapshot.pets).size < snapshot.pets.length;

/** Returns a function from one of inputs to { input, record } or, if invalid, { input, reason }. */
export const createRecordValidator = (collection, inputs) => {
  const inputsById = groupById(inputs);

  return (input) => {
    if (!isObject(input)) {
      return { input, reason: REASONS.malformed };
    }
    const { data: record, error } = SCHEMAS[collection].safeParse(
      normalizeInput(collection, input),
    );
    if (error) {
      return { input, reason: describeIssue(error.issues[0]) };
    }
    // Keeping either of two pets with one id could give it the other's medication.
    if (inputsById.get(record.id).length > 1 || hasDuplicatePetIds(record)) {
      return { input, reason: REASONS.duplicateId };
    }
    return { input, record };
  };
};
