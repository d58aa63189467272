import { z } from 'zod';

import { HEALTH_DOMAINS } from './health';

/** `standard value = value in this unit × factor + offset`. */
export const unitScaleSchema = z.object({
  unit: z.string(),
  factor: z.number(),
  offset: z.number().optional(),
});
export type UnitScale = z.infer<typeof unitScaleSchema>;

/** What the catalogue knows about one result. It travels with the result, so that showing it needs no catalogue. */
export const analyteSchema = z.object({
  /** Results with one key share a line, and a standard unit. */
  trendKey: z.string(),
  trendName: z.string(),
  /** The panel's title, such as "Blood count". */
  panel: z.string(),
  loincName: z.string(),
  /** How the printed unit converts, which also converts the printed range. */
  printedScale: unitScaleSchema,
  /** The units that the trend can be shown in, the standard one first. */
  scales: z.array(unitScaleSchema),
  /** Usual short-term variation in percent, and the unit on which it was measured. */
  variation: z.object({ fallPercent: z.number(), risePercent: z.number(), unit: z.string() }).optional(),
  /** Trends of one family look alike but must not share a line. */
  keptApart: z.object({ family: z.string(), reason: z.string() }).optional(),
  /** What sets this result apart from others on its line: "fasting", "calculated", an eGFR equation. */
  variant: z.string().optional(),
  domain: z.enum(HEALTH_DOMAINS).optional(),
});
export type Analyte = z.infer<typeof analyteSchema>;
