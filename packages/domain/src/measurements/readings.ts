import { type BuiltInMetric, builtInMetric, type PlanItem, type Reading } from '../records';

export const METRIC_LABELS: Readonly<Record<BuiltInMetric, string>> = {
  blood_pressure: 'Blood pressure',
  weight: 'Weight',
  wellbeing: 'Wellbeing',
};

export const METRIC_UNITS: Readonly<Record<BuiltInMetric, string>> = {
  blood_pressure: 'mmHg',
  weight: 'kg',
  wellbeing: '',
};

/** After the American Heart Association's advice for readings above 180/120. */
export const PRESSURE_CRISIS_ADVICE =
  'Wait 1–2 minutes and measure again. If it is still this high, contact a clinician promptly. ' +
  'If you have chest or back pain, shortness of breath, numbness, weakness, a change in vision or ' +
  'difficulty speaking, call emergency services now.';

export function metricLabel(metric: string): string {
  const builtIn = builtInMetric(metric);
  return builtIn ? METRIC_LABELS[builtIn] : metric;
}

export function readingText({ metric, value, value2, unit }: Reading): string {
  if (metric === 'wellbeing') return `${value} of 5`;
  const figures = typeof value2 === 'number' ? `${value}/${value2}` : String(value);
  return `${figures} ${unit}`.trim();
}

type Pressure = { readonly systolic: number; readonly diastolic: number };

export const HIGH_PRESSURE: Pressure = { systolic: 140, diastolic: 90 };
const CRISIS_PRESSURE: Pressure = { systolic: 180, diastolic: 120 };

function reaches({ metric, value, value2 }: Reading, { systolic, diastolic }: Pressure): boolean {
  return metric === 'blood_pressure' && (value >= systolic || (value2 ?? 0) >= diastolic);
}

export function isHighPressure(reading: Reading): boolean {
  return reaches(reading, HIGH_PRESSURE);
}

export function isPressureCrisis(reading: Reading): boolean {
  return reaches(reading, CRISIS_PRESSURE);
}

/** What a measurement item asks for. One that doesn't say is judged by its title. */
export function metricOfItem({ metric, title }: Pick<PlanItem, 'metric' | 'title'>): string {
  if (metric) return builtInMetric(metric) ?? metric;
  if (/blood pressure|\bbp\b/i.test(title)) return 'blood_pressure';
  if (/\bweigh/i.test(title)) return 'weight';
  return /well-?being/i.test(title) ? 'wellbeing' : title;
}
