import { dateIn, instantAt, timeIn } from '@steadwell/domain/plan';
import {
  type CalendarDate,
  calendarDateSchema,
  type WallTime,
  wallTimeSchema,
} from '@steadwell/domain/records';
import { z } from 'zod';

/** When something was done, as a form holds it. */
export interface MomentValues {
  date: CalendarDate | null;
  time: WallTime;
}

export function momentValues(at: Date, zone: string): MomentValues {
  return { date: dateIn(at, zone), time: timeIn(at, zone) };
}

/** Fields left as they were offered give `offered` itself, whose seconds keep two quick entries in order. */
export function pastMomentSchema(offered: Date, zone: string): z.ZodType<Date> {
  return z.object({ date: calendarDateSchema, time: wallTimeSchema }).transform(({ date, time }, context) => {
    const initial = momentValues(offered, zone);
    if (date === initial.date && time === initial.time) return offered;
    const moment = instantAt(date, time, zone);
    if (moment > new Date()) {
      context.addIssue({ code: 'custom', path: ['time'], message: 'This time is still to come.' });
    }
    return moment;
  });
}
