import { type BuiltInMetric, builtInMetric, type MealTag, type PlanItem, type Reading } from '../records';
import {
  amountIn,
  dotted,
  foldText,
  formatAmount,
  type Quantity,
  type QuantityUnit,
  unitOf,
  withDecimalMark,
} from '../text';

export const METRIC_LABELS: Readonly<Record<BuiltInMetric, string>> = {
  blood_pressure: 'Blood pressure',
  weight: 'Weight',
  glucose: 'Glucose',
  pulse: 'Pulse',
  temperature: 'Temperature',
  oxygen_saturation: 'Oxygen saturation',
  wellbeing: 'Wellbeing',
};

/** The units that readings are stored in. */
export const METRIC_UNITS: Readonly<Record<BuiltInMetric, string>> = {
  blood_pressure: 'mmHg',
  weight: 'kg',
  glucose: 'mmol/L',
  pulse: 'bpm',
  temperature: '°C',
  oxygen_saturation: '%',
  wellbeing: '',
};

export const MEAL_LABELS: Readonly<Record<MealTag, string>> = {
  fasting: 'Fasting',
  before_meal: 'Before a meal',
  after_meal: 'After a meal',
  bedtime: 'At bedtime',
};

export function metricLabel(metric: string): string {
  const builtIn = builtInMetric(metric);
  return builtIn ? METRIC_LABELS[builtIn] : metric;
}

export function isSameMetric(a: string, b: string): boolean {
  return (builtInMetric(a) ?? foldText(a)) === (builtInMetric(b) ?? foldText(b));
}

/** Whether the person chooses this metric's unit. */
export function isQuantity(metric: string): metric is Quantity & BuiltInMetric {
  return metric === 'weight' || metric === 'glucose' || metric === 'temperature';
}

/** The person's unit for a metric, or undefined where it has only one. */
export function shownUnitOf(metric: string): QuantityUnit | undefined {
  return isQuantity(metric) ? unitOf(metric) : undefined;
}

/** `120/80 mmHg`, `159.6 lb` */
export function readingText({ metric, value, value2, unit }: Reading): string {
  if (metric === 'wellbeing') return withDecimalMark(`${value} of 5`);
  // A record that has not been through `standardReading` is told as it was typed.
  if (isQuantity(metric) && foldText(unit) === foldText(METRIC_UNITS[metric])) {
    return formatAmount(amountIn(value, unitOf(metric)), unitOf(metric));
  }
  const figures = typeof value2 === 'number' ? `${value}/${value2}` : String(value);
  return `${withDecimalMark(figures)}${unit === '%' ? '' : ' '}${unit}`.trim();
}

/** `Pulse 72 · Left arm` */
export function readingDetails({ meal, pulse, note }: Reading): string {
  return dotted(meal && MEAL_LABELS[meal], typeof pulse === 'number' && `Pulse ${pulse}`, note);
}

const METRIC_IN_TITLE: readonly (readonly [RegExp, BuiltInMetric])[] = [
  [/blood pressure|\bbp\b/i, 'blood_pressure'],
  [/\bweigh/i, 'weight'],
  [/well-?being/i, 'wellbeing'],
  [/blood sugar|glucose/i, 'glucose'],
  [/oxygen saturation|oximet|\bspo2/i, 'oxygen_saturation'],
  [/\bpulse\b|heart rate/i, 'pulse'],
  [/temperature/i, 'temperature'],
];

/** What a measurement item asks for. One that doesn't say is judged by its title. */
export function metricOfItem({ metric, title }: Pick<PlanItem, 'metric' | 'title'>): string {
  if (metric) return builtInMetric(metric) ?? metric;
  return METRIC_IN_TITLE.find(([words]) => words.test(title))?.[1] ?? title;
}
