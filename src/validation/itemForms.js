// Each form schema is its record schema plus the inputs that exist only in the form.
import { z } from 'zod';

import { feedingSchema, medicationSchema, routineSchema, visitWindowSchema } from './items';
import { recurrenceSchema } from './recurrence';

/** The form holds the inputs of every recurrence type, and intervalDays as typed text. */
export const recurrenceFormSchema = z.preprocess(
  (values) => ({ ...values, intervalDays: Number(values.intervalDays) }),
  recurrenceSchema,
);

export const routineFormSchema = routineSchema.safeExtend({ recurrence: recurrenceFormSchema });

export const feedingFormSchema = feedingSchema.safeExtend({ recurrence: recurrenceFormSchema });

/** A medication is never daily by omission: the owner must say when it is given. */
export const hasDoseTiming = ({ times, isAnyTime, recurrence }) =>
  times.length > 0 || isAnyTime || recurrence.type === 'asNeeded';

export const medicationFormSchema = medicationSchema
  .safeExtend({ recurrence: recurrenceFormSchema, isAnyTime: z.boolean() })
  .refine(hasDoseTiming, {
    path: ['times'],
    error: 'Add a time, or choose “Any time” or “As needed”.',
  });

export const createDoseStepFormSchema = (previousStep) =>
  medicationFormSchema
    .refine(({ startDate }) => startDate > (previousStep.startDate ?? ''), {
      path: ['startDate'],
      error: 'Choose a first day after the previous step begins.',
    })
    // Splitting a finite course must not make it endless.
    .refine(
      ({ startDate, endDate }) =>
        endDate || !previousStep.endDate || startDate > previousStep.endDate,
      {
        path: ['endDate'],
        error: 'Choose a last day, since the course you’re changing had one.',
      },
    );

/** listVisits(values) returns the visits that the form would save. */
export const createVisitFormSchema = (listVisits) =>
  visitWindowSchema
    .safeExtend({
      date: z.string(),
      scope: z.enum(['oneDate', 'tripDates', 'weekdays', 'suggestedDates', 'identicalVisits']),
      weekdays: z.array(z.int()),
    })
    .refine(({ scope, date }) => scope !== 'oneDate' || date, {
      path: ['date'],
      error: 'Choose a date.',
    })
    .refine((values) => values.scope !== 'weekdays' || listVisits(values).length > 0, {
      path: ['weekdays'],
      error: 'Choose at least one day that falls on your trip.',
    });
