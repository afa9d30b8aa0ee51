import { z } from 'zod';

import { PRODUCT_IDS } from '../../src/config/products';
import { BILLING_MODES } from '../fakeBilling';
import { SAMPLE_NAMES } from '../sampleAssets';

const switchesSchema = z.object({
  billing: z.enum(BILLING_MODES).default('succeed'),
  purchase: z.enum(Object.keys(PRODUCT_IDS)).optional(),
  sample: z
    .string()
    .transform((names) => names.split(','))
    .pipe(z.array(z.enum(SAMPLE_NAMES)))
    .optional(),
  disk: z.literal('full').optional(),
  photos: z.literal('denied').optional(),
  now: z.coerce.date().optional(),
});

/** Parses a query string such as '?billing=offline&sample=two-pets,berlin'. */
export const parseUrlSwitches = (queryString) =>
  switchesSchema.parse(Object.fromEntries(new URLSearchParams(queryString)));
