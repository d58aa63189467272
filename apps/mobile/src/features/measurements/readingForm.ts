import { isQuantity, METRIC_LABELS, METRIC_UNITS } from '@steadwell/domain/measurements';
import {
  type BuiltInMetric,
  builtInMetric,
  type MealTag,
  type Reading,
  readingSchema,
  type Timestamp,
} from '@steadwell/domain/records';
import {
  display,
  type Display,
  optionalTypedNumber,
  quantityInput,
  type QuantityInput,
  typedNumber,
  typedQuantity,
  withDecimalMark,
} from '@steadwell/domain/text';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { Option } from '@/components';
import { formSchema, type ReadPart } from '@/core/formSchema';
import { preferences } from '@/state/preferences';

import { type MomentValues, momentValues, pastMomentSchema } from './moment';

export type MetricChoice = BuiltInMetric | 'custom';

type Quantity = 'weight' | 'temperature' | 'glucose';

export const METRIC_OPTIONS: readonly Option<MetricChoice>[] = [
  { value: 'blood_pressure', label: METRIC_LABELS.blood_pressure, icon: 'heart-outline' },
  { value: 'weight', label: METRIC_LABELS.weight, icon: 'scale-outline' },
  { value: 'glucose', label: METRIC_LABELS.glucose, icon: 'water-outline' },
  { value: 'pulse', label: METRIC_LABELS.pulse, icon: 'pulse-outline' },
  { value: 'temperature', label: METRIC_LABELS.temperature, icon: 'thermometer-outline' },
  { value: 'oxygen_saturation', label: 'Oxygen', icon: 'speedometer-outline' },
  { value: 'wellbeing', label: METRIC_LABELS.wellbeing, icon: 'happy-outline' },
  { value: 'custom', label: 'Other', icon: 'create-outline' },
];

interface ReadingValues extends MomentValues, Record<Quantity, QuantityInput> {
  choice: MetricChoice;
  /** The name of a metric of the person's own. */
  metric: string;
  unit: string;
  value: string;
  value2: string;
  pulse: string;
  meal: MealTag | null;
  note: string;
  /** Null until the person has said what their meter shows. */
  glucoseUnit: Display['glucoseUnit'] | null;
}

export type TimedReading = Reading & { takenAt: Timestamp };

export type ReadingForm = UseFormReturn<ReadingValues, unknown, TimedReading>;

/** `start` is a standard reading to edit, or only what is asked for. */
export function readingValues(start: Partial<Reading>, takenAt: Date, zone: string): ReadingValues {
  const { metric = 'blood_pressure', unit = '', value, value2, pulse, meal, note } = start;
  const isNew = value === undefined;
  const builtIn = isNew || builtInMetric(metric) === metric ? builtInMetric(metric) : undefined;
  const typed = (number?: number | null): string => withDecimalMark(String(number ?? ''));
  const inputOf = (quantity: Quantity): QuantityInput =>
    quantityInput(quantity, builtIn === quantity ? value : null);
  return {
    choice: builtIn ?? 'custom',
    metric: builtIn ? '' : metric,
    unit: builtIn ? '' : unit,
    value: typed(value),
    value2: typed(value2),
    pulse: typed(pulse),
    weight: inputOf('weight'),
    temperature: inputOf('temperature'),
    glucose: inputOf('glucose'),
    glucoseUnit: isNew ? (preferences().glucoseUnit ?? null) : display().glucoseUnit,
    meal: meal ?? null,
    note: note ?? '',
    ...momentValues(takenAt, zone),
  };
}

export function hasTyped({
  value,
  value2,
  pulse,
  note,
  weight,
  temperature,
  glucose,
}: ReadingValues): boolean {
  return [value, value2, pulse, note, ...[weight, temperature, glucose].flatMap(({ parts }) => parts)].some(
    Boolean,
  );
}

/** The stored value, with a broken limit reported on the field itself. */
function quantitySchema(metric: Quantity): z.ZodType<number> {
  return typedQuantity.pipe(z.number('Enter a number.')).superRefine((value, context) => {
    const { error } = readingSchema.safeParse({ metric, value, unit: METRIC_UNITS[metric] });
    for (const { message } of error?.issues ?? []) context.addIssue({ code: 'custom', message });
  });
}

function readValue(values: ReadingValues, read: ReadPart): number | undefined {
  const { choice, value, glucoseUnit } = values;
  if (choice === 'wellbeing') return Number(value) || 0;
  if (choice === 'glucose' && !read(z.string('Choose a unit.'), glucoseUnit, 'glucoseUnit')) return undefined;
  return isQuantity(choice)
    ? read(quantitySchema(choice), values[choice], choice)
    : read(typedNumber, value, 'value');
}

function readReading(values: ReadingValues, read: ReadPart): Reading | undefined {
  const { choice, metric, unit, meal, note } = values;
  const isPressure = choice === 'blood_pressure';
  return read(readingSchema, {
    ...(choice === 'custom' ? { metric, unit } : { metric: choice, unit: METRIC_UNITS[choice] }),
    value: readValue(values, read),
    value2: isPressure ? read(typedNumber, values.value2, 'value2') : null,
    pulse: isPressure ? read(optionalTypedNumber, values.pulse, 'pulse') : null,
    meal: choice === 'glucose' ? meal : null,
    note: note.trim() || null,
  });
}

export function readingFormSchema(offeredAt: Date, zone: string): z.ZodType<TimedReading, ReadingValues> {
  return formSchema((values: ReadingValues, read) => {
    const reading = readReading(values, read);
    const takenAt = read(pastMomentSchema(offeredAt, zone), values);
    return reading && takenAt && { ...reading, takenAt: takenAt.toISOString() };
  });
}
