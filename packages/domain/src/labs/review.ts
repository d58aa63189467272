import { z } from 'zod';

import { calendarDateSchema, idSchema, SEXES, timestampSchema } from '../records';
import { doubtSchema } from './doubt';
import { findingSchema, interpretationSchema } from './findings';
import { biomarkerSchema } from './labResult';
import { sharedContextSchema } from './sharedContext';
import { LAB_STATUSES } from './status';
import { messageSchema } from './thread';
import { urgencySchema } from './urgency';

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
  /** The result changed after a reviewer wrote about it. This blocks approval too. */
  secondLook: z.boolean(),
  /** Null for a row that was typed. */
  source: sourceSchema.nullable(),
  /** The patient's earlier values of this test in this row's unit, newest first. */
  earlier: z.array(earlierValueSchema),
});
export type ReviewRow = z.infer<typeof reviewRowSchema>;

/** What a result is waiting for. `unopened` is an urgent result that its patient has not opened. */
export const WORK_KINDS = ['review', 'amendment', 'question', 'unopened'] as const;
export type WorkKind = (typeof WORK_KINDS)[number];

/** A result as a reviewer sees it. */
export const reviewSchema = z.object({
  id: idSchema,
  status: z.enum(LAB_STATUSES),
  error: z.string().nullable(),
  /** Goes up with each change to the draft. */
  revision: z.int(),
  work: z.enum(WORK_KINDS).nullable(),
  /** A ready result has changes that its patient can't see yet. */
  amending: z.boolean(),
  /** What the patient would be told of those changes. */
  amendments: z.array(z.string()),
  /** Approved findings that rested on an earlier value which has since been amended or deleted. */
  rechecks: z.array(z.string()),
  /** There while other reports wait to be approved with this one. */
  batchId: idSchema.nullable(),
  reviewedAt: timestampSchema.nullable(),
  reviewedBy: idSchema.nullable(),
  reviewerName: z.string().nullable(),
  /** The address of a colleague who has it open. */
  openedBy: z.string().nullable(),
  patientOpenedAt: timestampSchema.nullable(),
  awaitsOpening: z.boolean(),
  sampleDate: calendarDateSchema,
  printedDate: calendarDateSchema.nullable(),
  /** What an ambiguous printed date may mean. */
  dateChoices: z.array(calendarDateSchema),
  patient: z.object({
    sex: z.enum(SEXES).nullable(),
    ageYears: z.int().nullable(),
    fasting: z.boolean().nullable(),
    pregnant: z.boolean().nullable(),
    comment: z.string().nullable(),
    medicines: z.array(z.string()).nullable(),
  }),
  /** Null without the patient's agreement. */
  shared: sharedContextSchema.nullable(),
  /** Why this patient's recent files were sent back. */
  sendBacks: z.array(z.object({ at: timestampSchema, reviewerName: z.string(), reason: z.string() })),
  thread: z.array(messageSchema),
  fileKeys: z.array(z.string()),
  pageCount: z.int(),
  doubts: z.array(doubtSchema),
  ...interpretationSchema.partial().shape,
  suggestedUrgency: urgencySchema.nullable(),
  dismissedFindings: z.array(findingSchema.pick({ id: true, title: true })),
  summary: z.string(),
  summaryEdited: z.boolean(),
  summarySecondLook: z.boolean(),
  note: z.string(),
  biomarkers: z.array(reviewRowSchema),
  removed: z.array(reviewRowSchema),
  disclaimer: z.string(),
});
export type Review = z.infer<typeof reviewSchema>;

/** The answer to a desk that says it still has a result on screen. It tells whether that copy is out of date. */
export const presenceSchema = reviewSchema
  .pick({ openedBy: true, revision: true, work: true })
  .extend({ messageCount: z.int() });
export type Presence = z.infer<typeof presenceSchema>;

export const LOGGED_ACTIONS = [
  'opened',
  'viewed_page',
  'edited',
  'approved',
  'amended',
  'discarded',
  'sent_back',
  'wrote',
  'closed',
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
