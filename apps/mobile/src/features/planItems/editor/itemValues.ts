import { metricOfItem } from '@steadwell/domain/measurements';
import { isAppointment, isOneOff } from '@steadwell/domain/plan';
import {
  builtInMetric,
  type CalendarDate,
  type PlanItem,
  type PlanItemType,
} from '@steadwell/domain/records';

import type { MetricChoice } from '@/features/measurements';

import { EVERY_MORNING, type ScheduleValues, scheduleValues } from '../schedule/scheduleValues';
import { type DoseValues, doseValues, numberText } from './doseValues';

/** The editor's fields. */
export interface ItemValues extends ScheduleValues, DoseValues {
  /** Null asks for the starter goal of a new item, and leaves an existing one where it is. */
  goalId: string | null;
  type: PlanItemType;
  title: string;
  /** Null until it is chosen. */
  metricChoice: MetricChoice | null;
  metric: string;
  startDate: CalendarDate | null;
  endDate: CalendarDate | null;
  minGapHours: string;
  maxPerDay: string;
  countsSupply: boolean;
  supplyCount: string;
  staysOnHomeClock: boolean;
  homeZone: string;
}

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
    ...scheduleValues(EVERY_MORNING),
    ...doseValues(EVERY_MORNING),
    ...start,
    ...typeDefaults(start.type),
    metricChoice: null,
    metric: '',
    endDate: null,
    minGapHours: '',
    maxPerDay: '',
    countsSupply: false,
    supplyCount: '',
    staysOnHomeClock: false,
  };
}

/** `zone` is the clock that its times are read on now. */
export function valuesOfItem(item: PlanItem, supplyLeft: number | null, zone: string): ItemValues {
  const { goalId, type, title, startDate } = item;
  const metric = type === 'measurement' ? metricOfItem(item) : '';
  return {
    ...scheduleValues(item, isOneOff(item)),
    ...doseValues(item),
    goalId,
    type,
    title,
    metricChoice: metric ? (builtInMetric(metric) ?? 'custom') : null,
    metric: builtInMetric(metric) ? '' : metric,
    startDate,
    endDate: isOneOff(item) ? null : (item.endDate ?? null),
    minGapHours: numberText(item.minGapHours),
    maxPerDay: numberText(item.maxPerDay),
    countsSupply: supplyLeft !== null,
    supplyCount: numberText(supplyLeft),
    staysOnHomeClock: Boolean(item.homeZone),
    homeZone: item.homeZone ?? zone,
  };
}

/** Until a metric is chosen it follows the name, so "Weigh in" never asks for blood pressure. */
export function metricChoiceOf({ metricChoice, title }: ItemValues): MetricChoice | null {
  if (metricChoice !== null || title === '') return metricChoice;
  return builtInMetric(metricOfItem({ title })) ?? 'custom';
}

export function usesSupply({ countsSupply, type }: ItemValues): boolean {
  return countsSupply && type === 'medication';
}
