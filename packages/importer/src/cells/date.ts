import { addDays } from '@steadwell/domain/plan';
import { DATE } from '@steadwell/domain/printed';
import { type WallTime, wallTimeSchema } from '@steadwell/domain/records';
import { foldText, memoizeByText } from '@steadwell/domain/text';

import type { Cell } from '../source';

const MAX_DATE_CHARS = 60;
const WEEKDAY = /^(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|mo|di|mi|do|fr|sa|so)\.?,? /;
const WITHOUT_DASHES = /^((?:19|20)\d\d)([01]\d)([0-3]\d)(?=$|[t ])/;
const TIME = /^(\d\d?)[:.h](\d\d)(?::\d\d(?:[.,]\d+)?)? ?(?:([ap])\.?m\.?)? ?(z|utc|[-+]\d\d(?::?\d\d)?)?/;
const BEFORE_TIME = /^(?:t|,? (?:at |um |- )?)/;

/** A date cell that lost its format holds its days since this one. Only those of 1982 to 2064 are taken. */
const SERIAL = { origin: '1899-12-30', form: /^[3-5]\d{4}(?:[.,]\d+)?$/ };

export interface WrittenTime {
  readonly time: WallTime;
  /** From UTC, as ISO 8601 writes it. */
  readonly offset?: string;
}

export interface WrittenDate extends Partial<WrittenTime> {
  /** For `parseDate`, which may need the file's order of day and month. */
  readonly day: string;
}

export function writtenTime(text: string): WrittenTime | null {
  const [, hours, minutes, half, zone] = TIME.exec(text.toLowerCase()) ?? [];
  if (!hours) return null;
  const hour = half ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : Number(hours);
  const time = `${String(hour).padStart(2, '0')}:${minutes}`;
  const offset = zone && (/\d/.test(zone) ? `${zone.slice(0, 3)}:${zone.slice(3).slice(-2) || '00'}` : 'Z');
  return wallTimeSchema.safeParse(time).success ? { time, offset } : null;
}

const dateInText = memoizeByText((cell): WrittenDate | null => {
  if (SERIAL.form.test(cell)) return { day: addDays(SERIAL.origin, parseInt(cell, 10)) };
  const text = foldText(cell).replace(WEEKDAY, '').replace(WITHOUT_DASHES, '$1-$2-$3');
  DATE.lastIndex = 0;
  const day = DATE.exec(text)?.[0];
  if (day === undefined) return null;
  const rest = text.slice(day.length).replace(BEFORE_TIME, '');
  if (rest === '' || rest === '.') return { day };
  const time = writtenTime(rest);
  // Programs write midnight where they know no time.
  return time && (time.time === '00:00' ? { day } : { day, ...time });
});

export function writtenDate(cell: Cell): WrittenDate | null {
  const text = String(cell);
  return text.length > MAX_DATE_CHARS ? null : dateInText(text);
}

/** For a cell that no heading calls a date, where a bare number is more likely a result. */
export function looksLikeDate(cell: Cell): boolean {
  return !SERIAL.form.test(String(cell)) && writtenDate(cell) !== null;
}
