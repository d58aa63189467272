import { cached, instantAt } from '@steadwell/domain/plan';
import {
  type CalendarDate,
  MEAL_TAGS,
  type Reading,
  readingSchema,
  type Timestamp,
} from '@steadwell/domain/records';
import { toStored } from '@steadwell/domain/text';

import { forEachPaced } from '../pace';
import { quoted, type RawValue } from '../source';
import type { Context, DatedValue } from './datedValue';
import type { HomeMetric } from './homeMetric';
import { fastingOf } from './labValue';
import { choicesOf, LEAVE_OUT } from './questions';

const POUNDS_IN_STONE = 14;
const MAX_NOTE_CHARS = 200;
const STONE = /^st(?:ones?)?(?: (\d+(?:\.\d+)?) ?(?:lbs?)?)?$/i;
const LOWER_PRESSURE = /^(?:\/|over) ?(\d+) ?(.*)$/;
const UNITS_TO_ASK: Partial<Record<string, readonly string[]>> = {
  weight: ['kg', 'lb'],
  glucose: ['mmol/L', 'mg/dL'],
};

export interface HomeValue extends DatedValue {
  /** Undefined for a metric that the person named. */
  readonly metric: HomeMetric | undefined;
}

export interface ImportedReading {
  readonly index: number;
  readonly reading: Reading;
  readonly date: CalendarDate;
  readonly takenAt: Timestamp;
  readonly hasTime: boolean;
  /** As the file has it. */
  readonly printed: { readonly name: string; readonly value: number; readonly unit: string };
}

function kilograms(value: number, unit: string): number | undefined {
  if (/^(?:kgs?|kilo(?:gram)?s?)$/i.test(unit)) return value;
  if (/^(?:lbs?|pounds?|\[lb_av\])$/i.test(unit)) return toStored(value, 'lb');
  const stone = STONE.exec(unit);
  return stone ? toStored(value * POUNDS_IN_STONE + Number(stone[1] ?? 0), 'lb') : undefined;
}

function mealOf(raw: RawValue): Reading['meal'] {
  const said = `${raw.timing} ${raw.name}`.toLowerCase().replace(/ (?:a )?/g, '_');
  return fastingOf(raw)
    ? 'fasting'
    : MEAL_TAGS.find((tag) => said.includes(tag) && !/no[nt].?fasting/.test(said));
}

/** The reading in the unit that is stored, or the reason why it can't be one. */
function readingOf(
  { raw, metric }: HomeValue,
  value: number,
  unit: string,
  lower?: number,
): Reading | string {
  const isPressure = metric === 'blood_pressure' || metric === 'systolic';
  const weight = metric === 'weight' ? kilograms(value, unit) : null;
  if (weight === undefined || (isPressure && !/^(?:mm ?\[?hg\]?)?$/i.test(unit)))
    return `${quoted(unit)} is not a unit of this measurement.`;
  if (isPressure && lower === undefined) return 'A blood pressure needs both of its numbers.';
  const { data, error } = readingSchema.safeParse({
    metric: metric ?? raw.name,
    value,
    unit:
      metric === 'temperature'
        ? unit.replace(/^Cel$|^\[?deg(?:rees)? ?([CF])\]?$/, (_, scale = 'C') => scale)
        : unit,
    note: raw.note?.slice(0, MAX_NOTE_CHARS) || undefined,
    ...(weight !== null && { value: weight, unit: 'kg' }),
    ...(metric === 'glucose' && { meal: mealOf(raw) }),
    ...(isPressure && {
      metric: 'blood_pressure',
      value2: lower,
      unit: 'mmHg',
      pulse: Number(raw.pulse) || undefined,
    }),
  });
  return data ?? error?.issues[0]?.message ?? '';
}

function momentOf({ date, time, offset }: DatedValue, { clock }: Context): Timestamp {
  const written = offset
    ? new Date(`${date}T${time}:00${offset}`)
    : instantAt(date, time ?? '12:00', clock.zone);
  return (written < clock.now ? written : clock.now).toISOString();
}

function unitFor({ raw, metric }: HomeValue, { ask }: Context): string | undefined {
  const units = UNITS_TO_ASK[metric ?? ''];
  if (raw.unit || !units) return raw.unit ?? '';
  const text = `Which unit is ${quoted(raw.name)} in?`;
  return ask({
    id: `unit:${raw.name}`,
    text,
    choices: [...choicesOf(units), LEAVE_OUT],
    safeChoice: LEAVE_OUT.value,
  });
}

export async function measurementsOf(
  values: readonly HomeValue[],
  context: Context,
): Promise<ImportedReading[]> {
  const readings: ImportedReading[] = [];
  const lowerHalves = new Map<string, HomeValue[]>();
  const upperCounts = new Map<string, number>();
  // Columns pair within their row. Rows pair by their time, in order.
  const keysOf = ({ raw, date, time }: HomeValue): string[] => [
    `${date} ${time} ${raw.place}`,
    `${date} ${time}`,
  ];
  await forEachPaced(values, (each) => {
    for (const key of keysOf(each)) {
      if (each.metric === 'diastolic') cached(lowerHalves, key, (): HomeValue[] => []).push(each);
      if (each.metric === 'systolic') upperCounts.set(key, (upperCounts.get(key) ?? 0) + 1);
    }
  });
  for (const [key, halves] of lowerHalves)
    if (halves.length !== upperCounts.get(key)) lowerHalves.delete(key);
  const paired = new Set<HomeValue | undefined>();

  await forEachPaced(values, (each) => {
    const { raw, index, amount, metric, date, time } = each;
    if (metric === 'diastolic') return;
    const half =
      metric === 'systolic'
        ? keysOf(each)
            .map((key) => lowerHalves.get(key)?.shift())
            .find(Boolean)
        : undefined;
    paired.add(half);
    if (!amount || amount.comparator || raw.comparator)
      return context.skip(each, `${quoted(raw.value)} is not an exact number.`);
    const [, lower, rest = amount.rest] =
      (metric === 'blood_pressure' && LOWER_PRESSURE.exec(amount.rest)) || [];
    const unit = rest || unitFor(each, context);
    if (unit === undefined) return;
    if (unit === LEAVE_OUT.value) return context.skip(each, 'It has no unit.');
    const reading = readingOf(each, amount.value, unit, lower ? Number(lower) : half?.amount?.value);
    if (typeof reading === 'string') return context.skip(each, reading);
    const printed = { name: raw.name, value: amount.value, unit };
    readings.push({
      index,
      reading,
      date,
      takenAt: momentOf(each, context),
      hasTime: time !== undefined,
      printed,
    });
  });
  for (const each of values) {
    if (each.metric === 'diastolic' && !paired.has(each))
      context.skip(each, 'A blood pressure needs both of its numbers.');
  }
  return readings;
}
