import { HIGH_PRESSURE, type Series } from '@steadwell/domain/measurements';
import type { DateRange } from '@steadwell/domain/plan';
import { type Measurement, WELLBEING_SCORES } from '@steadwell/domain/records';

import { type ChartLine, type ChartSpec, type Mark, spanOfDates } from '@/components/chart';
import { formatNumber } from '@/core/format';

const PLAIN: Mark = { shape: 'circle', color: 'action' };
const SYSTOLIC: Mark = { ...PLAIN, label: 'Systolic' };
const DIASTOLIC: Mark = { shape: 'square', color: 'highlight', label: 'Diastolic' };
const HIGH: Mark = { shape: 'up', color: 'caution', label: 'High' };

function lineOf(
  readings: readonly Measurement[],
  field: 'value' | 'value2',
  mark: Mark,
  highFrom: number = Infinity,
): ChartLine {
  const points = readings.map((reading) => {
    const value = reading[field] ?? 0;
    return {
      atMs: Date.parse(reading.takenAt),
      value,
      label: String(value),
      mark: value >= highFrom ? HIGH : mark,
    };
  });
  return { color: mark.color, points };
}

/** Two lines for blood pressure, and a target line for weight. */
export function measurementSpec(
  { metric, readings }: Pick<Series, 'metric' | 'readings'>,
  dates: DateRange,
  targetKg: number | null,
): ChartSpec {
  const span = spanOfDates(dates);
  if (metric === 'blood_pressure') {
    const { systolic, diastolic } = HIGH_PRESSURE;
    return {
      span,
      lines: [
        lineOf(readings, 'value', SYSTOLIC, systolic),
        lineOf(readings, 'value2', DIASTOLIC, diastolic),
      ],
      levels: [systolic, diastolic].map((value) => ({
        value,
        label: `${systolic}/${diastolic}`,
        color: 'caution',
      })),
    };
  }
  const spec = { span, lines: [lineOf(readings, 'value', PLAIN)] };
  if (metric === 'wellbeing') return { ...spec, ticks: WELLBEING_SCORES };
  if (metric !== 'weight' || targetKg === null) return spec;
  return {
    ...spec,
    levels: [{ value: targetKg, label: `Target ${formatNumber(targetKg)} kg`, color: 'good' }],
  };
}
