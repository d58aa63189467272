import { z } from 'zod';

import { analyteSchema } from './analyte';
import { calendarDateSchema, idSchema, requiredText, syncedFields, timestampSchema } from './fields';
import { COMPARATORS, FLAGS, printedDetailFields } from './labFields';

/** Keeps a record far below the server's limit on its size, whatever its texts are. */
export const MAX_OWN_VALUES_CHARS = 16_000;

/** A value's key is this many hex digits. With them at the end of its record's id, it has an id of its own. */
export const OWN_KEY_DIGITS = 3;

export const OWN_TEXT_LIMITS = { name: 200, unit: 40, text: 200, refText: 500, timing: 60 } as const;

/** One result, in the unit of its record. */
const ownEntrySchema = z.object({
  sampleDate: calendarDateSchema,
  value: z.number().optional(),
  comparator: z.enum(COMPARATORS).optional(),
  text: requiredText(OWN_TEXT_LIMITS.text, 'Enter the result.').optional(),
  /** The value in the analyte's first unit. */
  standard: z.number().optional(),
  refLow: z.number().optional(),
  refHigh: z.number().optional(),
  ...printedDetailFields,
  refText: z.string().max(OWN_TEXT_LIMITS.refText).optional(),
  /** Counts only where value and range can't decide. */
  flag: z.enum(FLAGS).optional(),
  /** The critical limit that it is past, if it was recent when it was entered. */
  critical: z.enum(['low', 'high']).optional(),
  timing: z.string().max(OWN_TEXT_LIMITS.timing).optional(),
  fasting: z.boolean().optional(),
  /** The lab result as which it was sent for review. */
  sentAs: idSchema.optional(),
});
export type OwnEntry = z.infer<typeof ownEntrySchema>;

const ownTestSchema = z.object({
  /** LOINC. Null, like `analyte`, for a test that the catalogue lacks. */
  code: z.string().max(40).nullable(),
  name: requiredText(OWN_TEXT_LIMITS.name, 'Name the test.'),
  printedName: requiredText(OWN_TEXT_LIMITS.name, 'Name the test.'),
  unit: z.string().trim().max(OWN_TEXT_LIMITS.unit, `Use ${OWN_TEXT_LIMITS.unit} characters or fewer.`),
  analyte: analyteSchema.nullable(),
});
export type OwnTest = z.infer<typeof ownTestSchema>;

/**
 * Lab values of one test in one unit, which the patient typed or imported. They share a record so that the
 * catalogue's facts are stored once, and an import of years is a few records to save, sync and undo.
 */
export const ownValuesSchema = z.object({
  ...syncedFields,
  test: ownTestSchema,
  values: z.record(z.string().regex(new RegExp(`^[0-9a-f]{${OWN_KEY_DIGITS}}$`)), ownEntrySchema),
  importId: idSchema.nullish(),
});
export type OwnValues = z.infer<typeof ownValuesSchema>;

/** A file that was imported. What came from it names it as `importId`. */
export const importSchema = z.object({
  ...syncedFields,
  title: requiredText(200, 'Name the file.'),
  importedAt: timestampSchema,
});
export type ValueImport = z.infer<typeof importSchema>;
