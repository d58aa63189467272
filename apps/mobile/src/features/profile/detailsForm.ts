import { profileChangeSchema } from '@steadwell/domain/api';
import { optionalTypedNumber } from '@steadwell/domain/text';

import { toCalendarDate } from '@/core/calendar';

export const EARLIEST_BIRTH_DATE = '1900-01-01';

const { birthDate, heightCm } = profileChangeSchema.shape;

export const detailsFormSchema = profileChangeSchema.extend({
  birthDate: birthDate.refine(
    (date) => !date || (date >= EARLIEST_BIRTH_DATE && date <= toCalendarDate(new Date())),
    'Choose a date between 1900 and today.',
  ),
  heightCm: optionalTypedNumber.pipe(heightCm.unwrap()),
});
