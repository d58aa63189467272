import { doseAt, timesAsMuch, unitsInWords } from '@steadwell/domain/plan';
import type { Regimen, TaperStep, WallTime } from '@steadwell/domain/records';
import { formatNumber } from '@steadwell/domain/text';

import { recurs, type ScheduleValues } from '../schedule/scheduleValues';

/** The editor's fields for how much. */
export interface DoseValues {
  details: string;
  hasTaper: boolean;
  /** `apart` keeps the units of a step that uses more or less than an earlier one with the same words. */
  taper: { dose: string; days: string; apart?: TaperStep }[];
  variesByTime: boolean;
  variesByWeekday: boolean;
  /** By time and then weekday. Row 0 is for any time and column 0 for any day. */
  doses: string[][];
  asksAmount: boolean;
  /** What a dose takes from the supply, where the person has said so. */
  units: { dose: string; typed: string }[];
}

type Values = DoseValues & ScheduleValues;

/** One field of the amounts that differ. */
export interface DoseCell {
  readonly row: number;
  readonly time: WallTime | null;
  /** 0 for any day. */
  readonly weekday: number;
  readonly dose: string;
}

export const EMPTY_STEP = { dose: '', days: '' } as const;
const MOST_SPLIT_TABLETS = 2;
const WEEK = [1, 2, 3, 4, 5, 6, 7];

export function numberText(number: number | null | undefined): string {
  return typeof number === 'number' ? formatNumber(number, 3) : '';
}

function stepValues(
  step: TaperStep,
  _index: number,
  steps: readonly TaperStep[],
): DoseValues['taper'][number] {
  const isApart = steps.find(({ dose }) => dose === step.dose)?.units !== step.units;
  return { dose: step.dose, days: String(step.days), ...(isApart && { apart: step }) };
}

export function doseValues(regimen: Regimen): DoseValues {
  const { details, taper, amounts, unitsPerDose, times, weekdays } = regimen;
  const given = taper?.map(({ dose, units }) => ({ dose, units: units ?? unitsPerDose })) ?? [
    ...(amounts ?? []),
    { dose: details ?? '', units: unitsPerDose },
  ];
  return {
    details: details ?? '',
    hasTaper: Boolean(taper),
    taper: taper?.map(stepValues) ?? [EMPTY_STEP, EMPTY_STEP],
    variesByTime: amounts?.some(({ time }) => time) ?? false,
    variesByWeekday: amounts?.some(({ weekday }) => weekday) ?? false,
    doses: (amounts ? [...times.slice(0, 1), ...times] : []).map((time) =>
      [weekdays?.[0] ?? 1, ...WEEK].map((weekday) => doseAt(regimen, time, weekday)),
    ),
    asksAmount: regimen.asksAmount ?? false,
    units: given
      .filter(({ dose, units }) => dose || units)
      .map(({ dose, units }) => ({ dose, typed: numberText(units ?? unitsInWords(dose) ?? 1) })),
  };
}

export function usesTaper(values: Values): boolean {
  return values.hasTaper && recurs(values);
}

// Amounts that differ stay switched on down to the last time or day, which must keep its own.

export function canVaryByTime({ repeat, times, hasTaper, variesByTime }: Values): boolean {
  return recurs({ repeat }) && !hasTaper && (variesByTime || times.length > 1);
}

export function canVaryByWeekday({ repeat, weekdays, hasTaper, variesByWeekday }: Values): boolean {
  const hasDays = repeat === 'weekdays' ? weekdays.length > 1 : repeat === 'daily';
  return recurs({ repeat }) && !hasTaper && (variesByWeekday || hasDays);
}

/** Empty while every dose is the same. */
export function doseCells(values: Values): DoseCell[] {
  const byTime = values.variesByTime && canVaryByTime(values);
  const byWeekday = values.variesByWeekday && canVaryByWeekday(values);
  if (!byTime && !byWeekday) return [];
  const days = WEEK.filter((weekday) => values.repeat !== 'weekdays' || values.weekdays.includes(weekday));
  return (byWeekday ? days : [0]).flatMap((weekday) =>
    (byTime ? values.times : [null]).map((time, index) => {
      const row = byTime ? index + 1 : 0;
      return { row, time, weekday, dose: values.doses[row]?.[weekday]?.trim() ?? '' };
    }),
  );
}

export function distinctDoses(values: Values): string[] {
  const given = usesTaper(values) ? values.taper : doseCells(values);
  return [...new Set(given.length > 0 ? given.map(({ dose }) => dose.trim()) : [values.details.trim()])];
}

/** Nobody takes 0.4 of a tablet: such a dose comes in another strength. A larger figure may be millilitres. */
function canBeMeasuredOut(units: number): boolean {
  return units > MOST_SPLIT_TABLETS || (units > 0 && Number.isInteger(units * 4));
}

/** As typed. Until then it follows the dose: its own words, or its strength beside one that is known. */
export function unitsText(values: Values, dose: string): string {
  const typed = values.units.find((each) => each.dose === dose)?.typed;
  if (typed !== undefined) return typed;
  const inProportion = values.units
    .map((known) => (timesAsMuch(dose, known.dose) ?? NaN) * Number(known.typed.replace(',', '.')))
    .find(canBeMeasuredOut);
  const ofSmallest = Math.max(1, ...distinctDoses(values).map((other) => timesAsMuch(dose, other) ?? 1));
  return numberText(unitsInWords(dose) ?? inProportion ?? ofSmallest);
}
