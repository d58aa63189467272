import { z } from 'zod';

import { SEXES } from '../api';
import { calendarDateSchema, idSchema, timestampSchema } from '../records';
import { biomarkerSchema } from './labResult';
import { LAB_STATUSES } from './status';

/** Where a row was printed. The box is in fractions of the page, and pages count on through a result's files. */
const sourceSchema = z.object({
  page: z.int(),
  box: z.object({ x: z.number(), y: z.number(), width: z.number(), height: z.number() }),
});
export type RowSource = z.infer<typeof sourceSchema>;

const earlierValueSchema = biomarkerSchema
  .pick({ value: true, comparator: true, text: true })
  .extend({ sampleDate: calendarDateSchema });
export type EarlierValue = z.infer<typeof earlierValueSchema>;

const reviewRowSchema = biomarkerSchema.extend({
  /** Blocks approval until a reviewer confirms or corrects the row. */
  needsCheck: z.boolean(),
  /** Why the reader was unsure. The reasons stay once the row is confirmed. */
  checkReasons: z.array(z.string()),
  explanationEdited: z.boolean(),
  /** The result changed after its explanation was edited. This blocks approval too. */
  secondLook: z.boolean(),
  /** Null for a row that a reviewer added. */
  source: sourceSchema.nullable(),
  /** The patient's approved values of this test in this row's unit, newest first. */
  earlier: z.array(earlierValueSchema),
});
export type ReviewRow = z.infer<typeof reviewRowSchema>;

export const LOGGED_ACTIONS = [
  'opened',
  'viewed_page',
  'edited',
  'approved',
  'amended',
  'discarded',
  'sent_back',
] as const;
export type LoggedAction = (typeof LOGGED_ACTIONS)[number];

export const logEntrySchema = z.object({
  at: timestampSchema,
  reviewer: z.string(),
  action: z.enum(LOGGED_ACTIONS),
  /** Which page or fields, never what they hold. */
  detail: z.string().nullable(),
});
export type LogEntry = z.infer<typeof logEntrySchema>;

/** A result as a reviewer sees it. */
export const reviewSchema = z.object({
  id: idSchema,
  status: z.enum(LAB_STATUSES),
  error: z.string().nullable(),
  /** Goes up with each change by a reviewer. */
  revision: z.int(),
  /** A ready result has changes that its patient can't see yet. */
  amending: z.boolean(),
  reviewedAt: timestampSchema.nullable(),
  reviewedBy: idSchema.nullable(),
  sampleDate: calendarDateSchema,
  printedDate: calendarDateSchema.nullable(),
  patient: z.object({
    sex: z.enum(SEXES).nullable(),
    ageYears: z.int().nullable(),
    fasting: z.boolean().nullable(),
    pregnant: z.boolean().nullable(),
    comment: z.string().nullable(),
    medicines: z.array(z.string()).nullable(),
  }),
  fileKeys: z.array(z.string()),
  pageCount: z.int(),
  summary: z.string(),
  summaryEdited: z.boolean(),
  summarySecondLook: z.boolean(),
  biomarkers: z.array(reviewRowSchema),
  removed: z.array(reviewRowSchema),
  disclaimer: z.string(),
});
export type Review = z.infer<typeof reviewSchema>;

export const queueEntrySchema = reviewSchema
  .pick({ id: true, status: true, sampleDate: true, amending: true, reviewedAt: true })
  .extend({
    waitingSince: timestampSchema,
    critical: z.boolean(),
    panels: z.array(z.string()),
    rowCount: z.int(),
    outOfRangeCount: z.int(),
    doubtfulCount: z.int(),
  });
export type QueueEntry = z.infer<typeof queueEntrySchema>;

/** Pictures travel as `data:` addresses, so that no cache on a reviewer's device keeps them. */
export const pictureSchema = z.object({ uri: z.string(), width: z.int(), height: z.int() });
export type Picture = z.infer<typeof pictureSchema>;

/** The crops of one page, by row id. */
export const cropsSchema = z.record(z.string(), pictureSchema);
export type Crops = z.infer<typeof cropsSchema>;

export const catalogueChoiceSchema = z.object({
  code: z.string(),
  name: z.string(),
  panel: z.string(),
  units: z.array(z.string()),
});
export type CatalogueChoice = z.infer<typeof catalogueChoiceSchema>;
