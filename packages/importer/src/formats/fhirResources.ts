import { z } from 'zod';

const text = z.string().optional();

function listOf<Item extends z.ZodType>(item: Item): z.ZodDefault<z.ZodArray<Item>> {
  return z.array(item).default([]);
}

const conceptSchema = z.object({
  text,
  coding: listOf(z.object({ system: text, code: text, display: text })),
});
export type Concept = z.infer<typeof conceptSchema>;

const referenceSchema = z.object({ reference: text, display: text });

const amountSchema = z.object({ value: z.number().optional(), comparator: text, unit: text, code: text });
const quantitySchema = amountSchema.extend({
  extension: listOf(z.object({ url: text, valueQuantity: amountSchema.optional() })),
});
export type Amount = z.infer<typeof amountSchema>;
export type Quantity = z.infer<typeof quantitySchema>;

/** What an Observation and each of its components have in common. */
const findingSchema = z.object({
  code: conceptSchema,
  valueQuantity: quantitySchema.optional(),
  valueInteger: z.number().optional(),
  valueString: text,
  valueCodeableConcept: conceptSchema.optional(),
  valueRatio: z.object({ numerator: amountSchema, denominator: amountSchema }).optional(),
  interpretation: listOf(conceptSchema),
  referenceRange: listOf(
    z.object({
      low: quantitySchema.optional(),
      high: quantitySchema.optional(),
      type: conceptSchema.optional(),
      text,
    }),
  ),
});
export type Finding = z.infer<typeof findingSchema>;

const eventFields = {
  effectiveDateTime: text,
  effectiveInstant: text,
  effectivePeriod: z.object({ start: text, end: text }).optional(),
  issued: text,
};

/** Only the parts that are read. */
export const observationSchema = findingSchema.extend({
  ...eventFields,
  id: text,
  status: text,
  subject: referenceSchema.optional(),
  specimen: referenceSchema.optional(),
  category: listOf(conceptSchema),
  component: listOf(findingSchema),
  hasMember: listOf(referenceSchema),
  note: listOf(z.object({ text })),
});
export type Observation = z.infer<typeof observationSchema>;

export const reportSchema = z.object({ ...eventFields, result: listOf(referenceSchema) });
export type Report = z.infer<typeof reportSchema>;

export const specimenSchema = z.object({ collection: z.object({ collectedDateTime: z.string() }) });

export const patientSchema = z.object({
  name: listOf(z.object({ text, family: text, given: listOf(z.string()) })),
});

/** Any resource, with those that it holds. */
export const holderSchema = z.object({
  resourceType: z.string(),
  id: text,
  contained: listOf(z.unknown()),
  entry: listOf(z.object({ fullUrl: text, resource: z.unknown().optional() })),
});
