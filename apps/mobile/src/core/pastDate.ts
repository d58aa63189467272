import { calendarDateSchema } from '@steadwell/domain/records';

import { toCalendarDate } from './calendar';

export const EARLIEST_DATE = '1900-01-01';

/** A form's date of something that has happened. */
export const pastDateSchema = calendarDateSchema.refine(
  (date) => date >= EARLIEST_DATE && date <= toCalendarDate(new Date()),
  'Choose a date between 1900 and today.',
);
