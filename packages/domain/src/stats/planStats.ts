import { type Clock, type Course, type DateRange, type Plan, type Tally, tally } from '../plan';
import { dosesOf, periodsWithin } from '../trends';
import { type BucketSize, bucketSizeFor, bucketsOf } from './buckets';

export type Bucket = DateRange & Tally;

export interface ItemStats {
  readonly course: Course;
  /** The doses that applied in the period, in order. */
  readonly doses: readonly string[];
  /** The last schedule that applied in the period. */
  readonly schedule: string | null;
  readonly total: Tally;
  readonly buckets: readonly Tally[];
}

export interface PlanStats {
  readonly total: Tally;
  readonly bucketSize: BucketSize;
  readonly buckets: readonly Bucket[];
  /** Only the items that had something due or taken. */
  readonly items: readonly ItemStats[];
}

function sumOf(tallies: readonly (Tally | undefined)[]): Tally {
  const sum = (key: keyof Tally): number => tallies.reduce((total, each) => total + (each?.[key] ?? 0), 0);
  return {
    done: sum('done'),
    skipped: sum('skipped'),
    missed: sum('missed'),
    pending: sum('pending'),
    asNeeded: sum('asNeeded'),
  };
}

export function itemStats(course: Course, range: DateRange, clock: Clock): ItemStats {
  const buckets = bucketsOf(range).map((part) => tally([course], part, clock));
  const periods = periodsWithin(course, range, clock);
  return {
    course,
    doses: dosesOf(periods),
    schedule: periods.at(-1)?.schedule ?? null,
    total: sumOf(buckets),
    buckets,
  };
}

export function totalStats(all: readonly ItemStats[], range: DateRange): PlanStats {
  const items = all.filter(({ total }) => Object.values(total).some((count) => count > 0));
  const buckets = bucketsOf(range).map((part, index) => ({
    ...part,
    ...sumOf(items.map((item) => item.buckets[index])),
  }));
  return { total: sumOf(buckets), bucketSize: bucketSizeFor(range), buckets, items };
}

/** Every figure of a period, from one pass over its days. */
export function planStats(plan: Plan, range: DateRange, clock: Clock): PlanStats {
  return totalStats(
    plan.map((course) => itemStats(course, range, clock)),
    range,
  );
}
