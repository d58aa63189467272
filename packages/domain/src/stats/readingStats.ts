import { targetWeight } from '../goals';
import { isHighPressure, readingText, type Series } from '../measurements';
import { addDays, type DateRange, instantAt } from '../plan';
import type { Goal, Measurement } from '../records';

export interface Figure {
  readonly label: string;
  readonly value: string;
}

/** The readings taken on those dates, by the calendar of `zone`. */
export function readingsWithin(
  readings: readonly Measurement[],
  range: DateRange,
  zone: string,
): Measurement[] {
  const start = instantAt(range.from, '00:00', zone).toISOString();
  const end = instantAt(addDays(range.to, 1), '00:00', zone).toISOString();
  return readings.filter(({ takenAt }) => start <= takenAt && takenAt < end);
}

/** The target of the newest weight goal that is still being worked on. */
export function weightTargetOf(goals: readonly Goal[]): number | null {
  const [newest] = goals
    .filter((goal) => goal.status === 'active' && targetWeight(goal) !== null)
    .sort((a, b) => (a.startDate + a.id < b.startDate + b.id ? 1 : -1));
  return newest ? targetWeight(newest) : null;
}

function meanOf(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function rounded(value: number): number {
  return Number(Math.abs(value) < 1 ? value.toPrecision(2) : value.toFixed(1));
}

/** What a doctor asks about a series: its average, its extremes, and for weight how far it moved. */
export function seriesFigures({ metric, readings, latest }: Series): Figure[] {
  const byValue = [...readings].sort((a, b) => a.value - b.value);
  const mean = meanOf(readings.map(({ value }) => value));
  const figure = (label: string, reading: Partial<Measurement> = {}): Figure => ({
    label,
    value: readingText({ ...latest, ...reading, unit: '' }),
  });

  if (metric === 'blood_pressure') {
    const diastolic = meanOf(readings.map(({ value2 }) => value2 ?? 0));
    return [
      figure('Average', { value: Math.round(mean), value2: Math.round(diastolic) }),
      figure('Highest', byValue.at(-1)),
      { label: 'High readings', value: `${readings.filter(isHighPressure).length} of ${readings.length}` },
    ];
  }
  const extremes = [figure('Lowest', byValue[0]), figure('Highest', byValue.at(-1))];
  if (metric !== 'weight') return [figure('Average', { value: rounded(mean) }), ...extremes];

  const change = rounded(latest.value - (readings[0] ?? latest).value);
  const signed = change > 0 ? `+${change}` : String(change).replace('-', '−');
  return [{ label: 'Change', value: `${signed} ${latest.unit}` }, ...extremes];
}
