import { z } from 'zod';

import { calendarDateSchema, NEVER_WRITTEN, optionalText, soleRecordFields } from './fields';

/** An account has one profile, so devices that have never met still edit the same record. */
export const PROFILE_ID = '00000000-0000-4000-8000-00000000f001';

export const SEXES = ['female', 'male', 'other'] as const;
export type Sex = (typeof SEXES)[number];

/** The checklist: conditions that change what a lab result means. */
export const CONDITION_LABELS = {
  diabetes: 'Diabetes',
  hypertension: 'High blood pressure',
  heart_disease: 'Heart disease',
  kidney_disease: 'Kidney disease',
  liver_disease: 'Liver disease',
  thyroid_disease: 'Thyroid disease',
  lung_disease: 'Lung disease',
  cancer: 'Cancer',
} as const;

const HEIGHT_MESSAGE = 'Enter a height between 30 and 260 cm.';

/** A range that the patient's own doctor has set. For blood pressure, `high2` is the diastolic limit. */
export const personalTargetSchema = z
  .object({
    low: z.number().nullish(),
    high: z.number().nullish(),
    high2: z.number().nullish(),
    unit: z.string().max(40),
  })
  .refine(({ low, high }) => typeof (low ?? high) === 'number', {
    path: ['high'],
    message: 'Enter a lower or an upper limit.',
  })
  .refine(({ low, high }) => (low ?? -Infinity) < (high ?? Infinity), {
    path: ['high'],
    message: 'The upper limit must be above the lower one.',
  });
export type PersonalTarget = z.infer<typeof personalTargetSchema>;

/** The part of the profile that `/me` shows too. */
export const bodyFields = {
  sex: z.enum(SEXES).nullish(),
  birthDate: calendarDateSchema.nullish(),
  heightCm: z.number().min(30, HEIGHT_MESSAGE).max(260, HEIGHT_MESSAGE).nullish(),
};

export const healthProfileSchema = z.object({
  ...soleRecordFields(PROFILE_ID),
  ...bodyFields,
  name: optionalText(120),
  phone: optionalText(40),
  /** Keys of the checklist. Any text is valid, so that a longer checklist hides no profile from this release. */
  conditions: z.array(z.string().max(60)).max(100).nullish(),
  otherConditions: optionalText(2000),
  allergies: optionalText(2000),
  pregnancy: z.object({ dueDate: calendarDateSchema, endedOn: calendarDateSchema.nullish() }).nullish(),
  /** By trend key or metric. Null is a target that was taken away. */
  targets: z.record(z.string().max(300), personalTargetSchema.nullable()).nullish(),
  /** Whether drafts and the reviewer may use this profile and the plan. Absent until the patient is asked. */
  sharesWithReviewer: z.boolean().nullish(),
});
export type HealthProfile = z.infer<typeof healthProfileSchema>;

export const BLANK_PROFILE: HealthProfile = { id: PROFILE_ID, updatedAt: NEVER_WRITTEN };

/** The ticked conditions and the typed ones, each as a patient would write it. */
export function conditionNames(profile: Pick<HealthProfile, 'conditions' | 'otherConditions'>): string[] {
  const labels = new Map(Object.entries(CONDITION_LABELS));
  const ticked = (profile.conditions ?? []).map((key) => labels.get(key) ?? key.replaceAll('_', ' '));
  const typed = (profile.otherConditions ?? '').split(/[\n,;]/).map((name) => name.trim());
  return [...ticked, ...typed.filter(Boolean)];
}
