import { z } from 'zod';

import { calendarDateSchema } from '../records';
import { urgencySchema } from './urgency';

/** A value of an earlier report, in its standard unit, as it stood when a finding was drafted. */
const earlierBasisSchema = z.object({
  sampleDate: calendarDateSchema,
  trendKey: z.string(),
  value: z.number(),
});
export type EarlierBasis = z.infer<typeof earlierBasisSchema>;

/** Something that a report shows. Its lead sentence is in the report's summary. */
export const findingSchema = z.object({
  /** The rule that found it, as `steadwell explain --rules` lists it. */
  id: z.string(),
  title: z.string(),
  /** The places in the report of the rows that it explains. No row is under two findings. */
  rows: z.array(z.int()),
  /** Those of its rows that meet a treatment's target, which takes the place of the printed range. */
  rowsOnTarget: z.array(z.int()).optional(),
  /** Whether it is stable, better or worse. It is shown only for as long as `restsOn` holds. */
  change: z.string().optional(),
  /** What usually happens next. */
  outlook: z.string(),
  /** For the doctor. */
  questions: z.array(z.string()),
  restsOn: z.array(earlierBasisSchema),
});
export type Finding = z.infer<typeof findingSchema>;

export const nextStepSchema = z.object({
  id: z.string(),
  text: z.string(),
  /** The plan item that it can become, due this many days after the result is released. */
  plan: z
    .object({
      type: z.enum(['doctor_visit', 'examination']),
      title: z.string(),
      inDays: z.int(),
      /** The tests that it repeats. */
      trendKeys: z.array(z.string()),
    })
    .optional(),
});
export type NextStep = z.infer<typeof nextStepSchema>;

/** A value that the laboratory did not print. */
export const calculatedValueSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** With its unit. */
  result: z.string(),
  /** What it was worked out from. */
  note: z.string(),
});
export type CalculatedValue = z.infer<typeof calculatedValueSchema>;

/** What a report means as a whole, beside its summary. */
export const interpretationSchema = z.object({
  urgency: urgencySchema,
  /** The sample was old when it was uploaded. */
  isHistory: z.boolean().optional(),
  /** Whom to contact and when. No other text gives a timing. */
  advice: z.string(),
  /** The signs that mean an emergency for this report, whatever its urgency. */
  warningSigns: z.array(z.string()),
  findings: z.array(findingSchema),
  nextSteps: z.array(nextStepSchema),
  calculated: z.array(calculatedValueSchema),
});
export type Interpretation = z.infer<typeof interpretationSchema>;
