import { z } from 'zod';

import { timestampSchema } from './fields';

export const SUBSCRIPTION_SOURCES = ['monthly', 'yearly'];

export const entitlementSchema = z
  .object({
    tier: z.enum(['free', 'pro']),
    source: z.enum(['none', ...SUBSCRIPTION_SOURCES, 'lifetime']),
    expiresAt: timestampSchema.optional(),
    lastVerifiedAt: timestampSchema,
  })
  .refine(
    ({ source, expiresAt }) => !SUBSCRIPTION_SOURCES.includes(source) || expiresAt !== undefined,
    'expiresAt is required when source is a subscription',
  );
