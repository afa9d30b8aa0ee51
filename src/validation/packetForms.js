import { z } from 'zod';

import { createTripSchema, packetFieldsSchema, templateSchema } from './packet';
import { removeDuplicates } from '../utils/collections';
import { isBlank } from '../utils/text';

const {
  title,
  startDate,
  endDate,
  departureTime,
  returnTime,
  tags,
  homeAddress,
  notes,
  vetAuthorization,
  templateSourceId,
} = packetFieldsSchema.shape;

export const appendTag = (currentTags, tagText) =>
  isBlank(tagText) ? currentTags : removeDuplicates([...currentTags, tagText.trim()]);

/** Tells whether the form's values, in which an absent date is '', change the packet's dates. */
export const hasNewDates = (packet, values) =>
  ['startDate', 'endDate'].some((field) => (values[field] || undefined) !== packet[field]);

export const needsVetRenewal = (packet, values) =>
  Boolean(packet.vetAuthorization) && hasNewDates(packet, values);

const isSameDayReturnOrdered = (trip) =>
  !trip.startDate ||
  trip.startDate !== trip.endDate ||
  !trip.departureTime ||
  !trip.returnTime ||
  trip.departureTime < trip.returnTime;

export const newPacketFormSchema = createTripSchema({
  title,
  startDate,
  endDate,
  templateId: templateSourceId,
});

export const createTripFormSchema = (packet, { areDatesRequired }) =>
  z.preprocess(
    // A tag that was typed but not yet added is saved too.
    (values) => ({ ...values, tags: appendTag(values.tags, values.tagText) }),
    createTripSchema({
      title,
      startDate,
      endDate,
      departureTime,
      returnTime,
      tags,
      homeAddress,
      vetAuthorization,
      shouldMoveVisits: z.boolean(),
      shouldDeleteOutsideVisits: z.boolean(),
      vetRenewal: z.enum(['', 'renew', 'remove']),
    })
      .refine((values) => !areDatesRequired || (values.startDate && values.endDate), {
        path: ['endDate'],
        error: 'Choose the first and the last day of your trip.',
      })
      .refine(isSameDayReturnOrdered, {
        path: ['returnTime'],
        error: 'Choose a time after you leave.',
      })
      .refine((values) => !needsVetRenewal(packet, values) || values.vetRenewal, {
        path: ['vetRenewal'],
        error: 'Choose whether your permission covers the new dates.',
      }),
  );

export const notesFormSchema = z.object({ notes });

export const vetAuthorizationFormSchema = z.object({ vetAuthorization });

export const templateNameFormSchema = templateSchema.pick({ name: true });
