import { addDays } from '@steadwell/domain/plan';
import { calendarDateSchema, type HealthProfile, healthProfileSchema } from '@steadwell/domain/records';
import { formatQuantity, quantityInput, typedQuantity } from '@steadwell/domain/text';
import { z } from 'zod';

import { toCalendarDate } from '@/core/calendar';
import { pastDateSchema } from '@/core/pastDate';

/** A pregnancy is counted as 280 days, and an early estimate can be a few weeks out. */
const LONGEST_PREGNANCY_DAYS = 300;

const { sex, heightCm, name, phone, otherConditions, allergies } = healthProfileSchema.shape;

const valuesSchema = z.object({
  sex,
  birthDate: pastDateSchema.nullable(),
  heightCm: typedQuantity.refine((cm) => heightCm.safeParse(cm).success, {
    error: () => `Enter a height between ${heightLimits()}.`,
  }),
  conditions: z.array(z.string()),
  otherConditions,
  allergies,
  dueDate: calendarDateSchema
    .refine(
      (date) => date <= addDays(toCalendarDate(new Date()), LONGEST_PREGNANCY_DAYS),
      'Choose a date in the next ten months or earlier.',
    )
    .nullable(),
  endedOn: pastDateSchema.nullable(),
  name,
  phone: phone.refine(
    (typed) => !typed || /(\d\D*){5}/.test(typed),
    'Enter a phone number, like +44 20 7946 0123.',
  ),
  sharesWithReviewer: z.boolean(),
});
export type DetailValues = z.input<typeof valuesSchema>;

function heightLimits(): string {
  const { minValue, maxValue } = heightCm.unwrap().unwrap();
  return [minValue, maxValue]
    .map((cm) => formatQuantity('height', cm ?? 0))
    .join(' and ')
    .replace(' cm and', ' and');
}

export const detailsFormSchema = valuesSchema.transform(({ dueDate, endedOn, ...fields }) => ({
  ...fields,
  pregnancy: dueDate === null ? null : { dueDate, endedOn },
}));

export function detailValues(profile: HealthProfile): DetailValues {
  return {
    sex: profile.sex ?? null,
    birthDate: profile.birthDate ?? null,
    heightCm: quantityInput('height', profile.heightCm),
    conditions: profile.conditions ?? [],
    otherConditions: profile.otherConditions ?? '',
    allergies: profile.allergies ?? '',
    dueDate: profile.pregnancy?.dueDate ?? null,
    endedOn: profile.pregnancy?.endedOn ?? null,
    name: profile.name ?? '',
    phone: profile.phone ?? '',
    sharesWithReviewer: profile.sharesWithReviewer ?? false,
  };
}
