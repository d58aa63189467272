import { METRIC_LABELS, METRIC_UNITS } from '@steadwell/domain/measurements';
import { type BuiltInMetric, builtInMetric, type Reading, readingSchema } from '@steadwell/domain/records';
import { typedNumber } from '@steadwell/domain/text';
import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import type { Option } from '@/components';
import { formSchema, type ReadPart } from '@/core/formSchema';

import { type MomentValues, momentValues, pastMomentSchema } from './moment';

export type MetricChoice = BuiltInMetric | 'custom';

export const METRIC_OPTIONS: readonly Option<MetricChoice>[] = [
  { value: 'blood_pressure', label: METRIC_LABELS.blood_pressure, icon: 'heart-outline' },
  { value: 'weight', label: METRIC_LABELS.weight, icon: 'scale-outline' },
  { value: 'wellbeing', label: METRIC_LABELS.wellbeing, icon: 'happy-outline' },
  { value: 'custom', label: 'Other', icon: 'pulse-outline' },
];

interface ReadingValues extends MomentValues {
  choice: MetricChoice;
  /** The name of a metric of the person's own. */
  metric: string;
  unit: string;
  value: string;
  value2: string;
}

export interface TimedReading {
  reading: Reading;
  takenAt: Date;
}

export type ReadingForm = UseFormReturn<ReadingValues, unknown, TimedReading>;

export function readingValues(start: Partial<Reading>, takenAt: Date, zone: string): ReadingValues {
  const { metric = 'blood_pressure', unit = '', value, value2 } = start;
  const builtIn = builtInMetric(metric);
  return {
    choice: builtIn ?? 'custom',
    metric: builtIn ? '' : metric,
    unit: builtIn ? '' : unit,
    value: String(value ?? ''),
    value2: String(value2 ?? ''),
    ...momentValues(takenAt, zone),
  };
}

function readReading({ choice, metric, unit, ...typed }: ReadingValues, read: ReadPart): Reading | undefined {
  const value = choice === 'wellbeing' ? Number(typed.value) || 0 : read(typedNumber, typed.value, 'value');
  const value2 = choice === 'blood_pressure' ? read(typedNumber, typed.value2, 'value2') : null;
  const measured = choice === 'custom' ? { metric, unit } : { metric: choice, unit: METRIC_UNITS[choice] };
  return read(readingSchema, { ...measured, value, value2 });
}

export function readingFormSchema(offeredAt: Date, zone: string): z.ZodType<TimedReading, ReadingValues> {
  return formSchema((values: ReadingValues, read) => {
    const reading = readReading(values, read);
    const takenAt = read(pastMomentSchema(offeredAt, zone), values);
    return reading && takenAt && { reading, takenAt };
  });
}
