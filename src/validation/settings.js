import { z } from 'zod';

export const LAYOUTS = ['basic', 'compact', 'dayByDay'];

export const DEFAULT_SETTINGS = { defaultLayout: 'basic', includeSensitiveDefault: false };

export const settingsSchema = z.object({
  defaultLayout: z.enum(LAYOUTS),
  includeSensitiveDefault: z.boolean(),
});
