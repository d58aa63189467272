import { metricOfItem } from '@steadwell/domain/measurements';
import { isAppointment, isOneOff } from '@steadwell/domain/plan';
import {
  builtInMetric,
  type CalendarDate,
  type PlanItem,
  type PlanItemType,
  type WallTime,
} from '@steadwell/domain/records';

import type { MetricChoice } from '@/features/measurements';

export type Repeat = 'once' | 'daily' | 'weekdays' | 'days' | 'months' | 'cycle' | 'asNeeded';

/** The editor's fields. Those of other choices keep their text, so trying another choice loses nothing. */
export interface ItemValues {
  goalId: string | null;
  type: PlanItemType;
  title: string;
  details: string;
  /** Null until it is chosen. */
  metricChoice: MetricChoice | null;
  metric: string;
  repeat: Repeat;
  times: WallTime[];
  weekdays: number[];
  intervalDays: string;
  intervalMonths: string;
  cycle: { daysOn: string; daysOff: string };
  startDate: CalendarDate | null;
  endDate: CalendarDate | null;
  reminderOn: boolean;
  reminderMinutesBefore: string;
  hasTaper: boolean;
  taper: { dose: string; days: string; units: string }[];
  countsSupply: boolean;
  supplyCount: string;
  unitsPerDose: string;
  staysOnHomeClock: boolean;
  homeZone: string;
}

export const EMPTY_STEP = { dose: '', days: '', units: '' } as const;

/** What is usual for a type. It follows the type until the person sets the field themselves. */
export function typeDefaults(
  type: PlanItemType,
): Pick<ItemValues, 'repeat' | 'times' | 'reminderMinutesBefore'> {
  return isAppointment(type)
    ? { repeat: 'once', times: ['09:00'], reminderMinutesBefore: '60' }
    : { repeat: 'daily', times: ['08:00'], reminderMinutesBefore: '0' };
}

export function newItemValues(
  start: Pick<ItemValues, 'goalId' | 'type' | 'title' | 'startDate' | 'homeZone'>,
): ItemValues {
  return {
    ...start,
    ...typeDefaults(start.type),
    details: '',
    metricChoice: null,
    metric: '',
    weekdays: [],
    intervalDays: '',
    intervalMonths: '',
    cycle: { daysOn: '', daysOff: '' },
    endDate: null,
    reminderOn: true,
    hasTaper: false,
    taper: [EMPTY_STEP, EMPTY_STEP],
    countsSupply: false,
    supplyCount: '',
    unitsPerDose: '1',
    staysOnHomeClock: false,
  };
}

function repeatOf(item: PlanItem): Repeat {
  if (item.asNeeded) return 'asNeeded';
  if (isOneOff(item)) return 'once';
  if (item.scheduleKind === 'interval') return item.intervalMonths ? 'months' : 'days';
  return item.cycle ? 'cycle' : item.scheduleKind;
}

function typed(number: number | null | undefined): string {
  return String(number ?? '');
}

export function valuesOfItem(item: PlanItem, supplyLeft: number | null, deviceZone: string): ItemValues {
  const { goalId, type, title, startDate } = item;
  const blank = newItemValues({ goalId, type, title, startDate, homeZone: item.homeZone ?? deviceZone });
  const metric = type === 'measurement' ? metricOfItem(item) : '';
  return {
    ...blank,
    details: item.details ?? '',
    metricChoice: metric ? (builtInMetric(metric) ?? 'custom') : null,
    metric: builtInMetric(metric) ? '' : metric,
    repeat: repeatOf(item),
    times: item.asNeeded ? blank.times : item.times,
    weekdays: item.weekdays ?? [],
    intervalDays: typed(item.intervalDays),
    intervalMonths: typed(item.intervalMonths),
    cycle: { daysOn: typed(item.cycle?.daysOn), daysOff: typed(item.cycle?.daysOff) },
    endDate: isOneOff(item) ? null : (item.endDate ?? null),
    // A medicine that gets a schedule for the first time starts with a reminder, like a new one.
    reminderOn: item.reminderOn || Boolean(item.asNeeded),
    reminderMinutesBefore: typed(item.reminderMinutesBefore),
    hasTaper: Boolean(item.taper),
    taper:
      item.taper?.map(({ dose, days, units }) => ({ dose, days: typed(days), units: typed(units) })) ??
      blank.taper,
    countsSupply: supplyLeft !== null,
    supplyCount: typed(supplyLeft),
    unitsPerDose: typed(item.unitsPerDose ?? 1),
    staysOnHomeClock: Boolean(item.homeZone),
  };
}

/** Until a metric is chosen it follows the name, so "Weigh in" never asks for blood pressure. */
export function metricChoiceOf({ metricChoice, title }: ItemValues): MetricChoice | null {
  if (metricChoice !== null || title === '') return metricChoice;
  return builtInMetric(metricOfItem({ title })) ?? 'custom';
}

export function recurs({ repeat }: Pick<ItemValues, 'repeat'>): boolean {
  return repeat !== 'once' && repeat !== 'asNeeded';
}

export function usesTaper(values: ItemValues): boolean {
  return values.hasTaper && recurs(values);
}

export function usesSupply({ countsSupply, type }: ItemValues): boolean {
  return countsSupply && type === 'medication';
}
