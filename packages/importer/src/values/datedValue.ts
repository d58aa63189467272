import { cached, type Clock, dateIn } from '@steadwell/domain/plan';
import { type CalendarDate, OWN_TEXT_LIMITS } from '@steadwell/domain/records';
import { foldText, formatDate } from '@steadwell/domain/text';

import { writtenDate, type WrittenTime, writtenTime } from '../cells/date';
import { type Amount, amountIn, isBlank } from '../cells/result';
import { quoted, type RawValue } from '../source';
import { type Conventions, dayOf } from './conventions';
import type { Ask } from './questions';

export interface DatedValue extends Partial<WrittenTime> {
  readonly raw: RawValue;
  /** Its place among the file's values. */
  readonly index: number;
  readonly date: CalendarDate;
  readonly amount: Amount | null;
}

/** What the steps of one reading share. */
export interface Context extends Conventions {
  readonly clock: Clock;
  readonly ask: Ask;
  readonly skip: (value: Pick<DatedValue, 'raw' | 'index'>, reason: string) => void;
}

/** Gives each value with its date, or else the reason why it can't be used. */
export function dater({
  order,
  mark,
  person,
  clock,
}: Context): (raw: RawValue, index: number) => DatedValue | string {
  const today = dateIn(clock.now, clock.zone);
  const days = new Map<string, CalendarDate | null>();
  return (raw, index) => {
    if (person !== null && foldText(raw.person ?? '') !== person) return 'It is not marked as yours.';
    if (raw.name === '') return 'It has no test name.';
    if (raw.name.length > OWN_TEXT_LIMITS.name) return 'Its name is too long.';
    if (`${raw.name}${raw.value}`.includes('\ufffd'))
      return 'Some letters can’t be read. Save the file as “CSV UTF-8”.';
    if (isBlank(raw.value)) return 'It has no result.';
    if (raw.date === '') return 'It has no date.';
    const written = writtenDate(raw.date);
    const date = written && cached(days, written.day, (day) => dayOf(day, order));
    if (!date) return `${quoted(raw.date)} is not a date with a day, a month and a year.`;
    if (date > today) return `${formatDate(date)} is in the future.`;
    const { time, offset } = (raw.time ? writtenTime(raw.time) : null) ?? written;
    return { raw, index, date, time, offset, amount: amountIn(raw.value, mark) };
  };
}
