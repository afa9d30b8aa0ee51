// Field schemas shared by every record. Their messages are shown to the user beside the field.
import { z } from 'zod';

import { MAX_MULTILINE_LENGTH, MAX_SINGLE_LINE_LENGTH, MAX_TIMES_PER_ITEM } from '../config/limits';
import { isBlank } from '../utils/text';

const isAbsent = (value) => value === null || (typeof value === 'string' && isBlank(value));

/** Reads null and blank text as absent. z.preprocess would allocate a closure for every value. */
export const makeOptional = (schema) =>
  z
    .unknown()
    .overwrite((value) => (isAbsent(value) ? undefined : value))
    .pipe(schema.optional())
    .optional();

export const createTextSchema = (maxLength, typeMessage = 'Enter some text.') =>
  z
    .string(typeMessage)
    .max(maxLength, `Use ${maxLength.toLocaleString('en-US')} characters or fewer.`);

export const createRequiredTextSchema = (maxLength, requiredMessage) =>
  createTextSchema(maxLength, requiredMessage).regex(/\S/, requiredMessage);

export const optionalLineSchema = makeOptional(createTextSchema(MAX_SINGLE_LINE_LENGTH));
export const optionalParagraphSchema = makeOptional(createTextSchema(MAX_MULTILINE_LENGTH));

export const idSchema = createRequiredTextSchema(MAX_SINGLE_LINE_LENGTH, 'The id is missing.');
export const booleanSchema = z.boolean('Choose yes or no.');
export const dateSchema = z.iso.date('Choose a date.');
export const timestampSchema = z.iso.datetime({ offset: true, error: 'Not a date and time.' });
export const timeSchema = z
  .string('Choose a time.')
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Choose a time.');

export const timesSchema = z
  .array(timeSchema, 'Choose the times.')
  .max(MAX_TIMES_PER_ITEM, `Use ${MAX_TIMES_PER_ITEM} times or fewer.`)
  .refine((times) => new Set(times).size === times.length, 'List each time only once.');

export const isDateRangeOrdered = ({ startDate, endDate }) =>
  !startDate || !endDate || startDate <= endDate;
