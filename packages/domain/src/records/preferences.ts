import { z } from 'zod';

import { displayChoiceFields } from '../text/display';
import { NEVER_WRITTEN, soleRecordFields } from './fields';

/** An account has one set of preferences, so devices that have never met still edit the same record. */
export const PREFERENCES_ID = '00000000-0000-4000-8000-00000000f002';

const trendChoiceSchema = z.object({
  pinned: z.boolean().optional(),
  unit: z.string().optional(),
  laneItemIds: z.array(z.string()).optional(),
});
export type TrendChoice = z.infer<typeof trendChoiceSchema>;

export const preferencesSchema = z.object({
  ...soleRecordFields(PREFERENCES_ID),
  ...displayChoiceFields,
  /** By trend key. */
  trends: z.record(z.string(), trendChoiceSchema).nullish(),
  /** For each recent lab result, the stamp of the version that was last opened. */
  seenResults: z.record(z.string(), z.string()).nullish(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const BLANK_PREFERENCES: Preferences = { id: PREFERENCES_ID, updatedAt: NEVER_WRITTEN };
