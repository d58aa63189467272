import { targetWeight } from '../goals';
import type { Series } from '../measurements';
import { addDays, type DateRange, instantAt } from '../plan';
import type { Goal, Measurement } from '../records';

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

/** Each series cut to those dates, without the ones that have no reading in them. */
export function seriesWithin(all: readonly Series[], range: DateRange, zone: string): Series[] {
  return all.flatMap((series) => {
    const readings = readingsWithin(series.readings, range, zone);
    const latest = readings.at(-1);
    return latest ? [{ ...series, readings, latest }] : [];
  });
}

/** The target of the newest weight goal that is still being worked on. */
export function weightTargetOf(goals: readonly Goal[]): number | null {
  const [newest] = goals
    .filter((goal) => goal.status === 'active' && targetWeight(goal) !== null)
    .sort((a, b) => (a.startDate + a.id < b.startDate + b.id ? 1 : -1));
  return newest ? targetWeight(newest) : null;
}
