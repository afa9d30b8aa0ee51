import { z } from 'zod';

import { dateSchema } from './fields';

const WEEKDAYS_MESSAGE = 'Choose at least one day of the week.';
const INTERVAL_MESSAGE = 'Enter a whole number of days, 2 or more.';

/** ISO weekdays: 1 is Monday, 7 is Sunday. */
const weekdaysSchema = z
  .array(z.literal([1, 2, 3, 4, 5, 6, 7], WEEKDAYS_MESSAGE), WEEKDAYS_MESSAGE)
  .min(1, WEEKDAYS_MESSAGE);

export const recurrenceSchema = z.discriminatedUnion(
  'type',
  [
    z.object({ type: z.literal('daily') }),
    z.object({ type: z.literal('weekly'), weekdays: weekdaysSchema }),
    z.object({
      type: z.literal('interval'),
      intervalDays: z.int(INTERVAL_MESSAGE).min(2, INTERVAL_MESSAGE),
      firstDueDate: dateSchema,
    }),
    z.object({ type: z.literal('once'), dueDate: dateSchema }),
    z.object({ type: z.literal('asNeeded') }),
  ],
  'Choose how often.',
);
