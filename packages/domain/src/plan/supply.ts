import { DAY_MS } from '../time';
import type { CalendarDate, PlanAction, PlanRevision, Timestamp } from '../records';
import { type Clock, dateOfDay } from './calendar';
import type { Course, Plan } from './course';
import { takenAtMs, takenBetween } from './decisionLog';
import { pendingEntries } from './entries';
import { revise, type WriteContext } from './revise';
import { currentAmount, standingOf } from './terms';
import { amountOfDose } from './timeline/doses';
import { dayIn } from './zones';

const REFILL_NOTICE_DAYS = 7;
const FORECAST_DAYS = 730;
const LOW_AS_NEEDED_DOSES = 3;
/** How long after its planned day a dose may be taken, or reach this device, and still be counted. */
const LATE_DOSE_DAYS = 30;

export type Supply = {
  left: number;
  /** The day of the first dose that can't be covered. Null if the plan has no such dose. */
  runsOutOn: CalendarDate | null;
  /** Today counts only while it still has a dose to take. */
  daysLeft: number | null;
  remindOn: CalendarDate | null;
  low: boolean;
  /** For a medicine taken as needed that is low: when it was last taken or counted. */
  lowSince: Timestamp | null;
};

type Refill = { added: number; atMs: number };
type Stock = { count: number; countedMs: number; refills: readonly Refill[] };

/** The latest count, with every refill since then, whichever device recorded it. */
function stockOf(course: Course): Stock | null {
  return course.revisions.reduce<Stock | null>((stock, { supply, effectiveAt, updatedAt }) => {
    if (!supply) return stock;
    const { count, countedAt, added } = supply;
    if (count === null) return null;
    const counted = {
      count,
      countedMs: Math.min(Date.parse(countedAt), Date.parse(effectiveAt)),
      refills: [],
    };
    if (typeof added !== 'number') return counted;
    const latest = stock && stock.countedMs >= counted.countedMs ? stock : counted;
    const recordedMs = Math.min(Date.parse(effectiveAt), Date.parse(updatedAt));
    // A dose ticked in that same instant came out of the old stock.
    const refill = { added, atMs: Math.max(recordedMs + 1, latest.countedMs) };
    const earlier = stock?.refills.filter(({ atMs }) => atMs >= latest.countedMs) ?? [];
    return { ...latest, refills: [...earlier, refill] };
  }, null);
}

export function countsSupply(course: Course): boolean {
  return stockOf(course) !== null;
}

/** The earliest date whose decisions `supplyOf` reads. It is today when nothing is counted. */
export function supplyHistoryFrom(plan: Plan, { now, zone }: Clock): CalendarDate {
  const firstDays = plan.map((course) => firstDayCounted(stockOf(course)?.countedMs ?? Infinity));
  return dateOfDay(Math.min(dayIn(now, zone), ...firstDays));
}

function firstDayCounted(sinceMs: number): number {
  return Math.floor(sinceMs / DAY_MS) - LATE_DOSE_DAYS;
}

/** Keeps sums of tenths of a millilitre exact. */
function rounded(units: number): number {
  return Math.round(units * 1000) / 1000;
}

function takenSince({ decisions }: Course, sinceMs: number, now: Date): PlanAction[] {
  const lastDay = Math.floor(now.getTime() / DAY_MS) + LATE_DOSE_DAYS;
  return takenBetween(decisions, firstDayCounted(sinceMs), lastDay).filter(
    (record) => takenAtMs(record) >= sinceMs,
  );
}

function unitsTaken(course: Course, sinceMs: number, untilMs: number, now: Date): number {
  return takenSince(course, sinceMs, now)
    .filter((record) => takenAtMs(record) < untilMs)
    .reduce((sum, { units }) => sum + (units ?? course.schedule.unitsPerDose ?? 1), 0);
}

/** Doses ticked with nothing left are not held against the next refill. */
function unitsLeft(course: Course, stock: Stock, now: Date, untilMs = Infinity): number {
  const refills = stock.refills.filter(({ atMs }) => atMs < untilMs);
  let { count: left, countedMs: sinceMs } = stock;
  for (const { added, atMs } of [...refills, { added: 0, atMs: untilMs }]) {
    left = Math.max(0, left - unitsTaken(course, sinceMs, atMs, now)) + added;
    sinceMs = atMs;
  }
  return rounded(left);
}

function firstUncoveredDay(course: Course, left: number, { now, zone }: Clock): number | null {
  let needed = 0;
  for (const { day, dose } of pendingEntries(course, now, dayIn(now, zone) + FORECAST_DAYS)) {
    needed = rounded(needed + amountOfDose(dose).units);
    if (needed > left) return day;
  }
  return null;
}

/** The last count less the doses taken since. Nothing is decremented, so all devices reach the same figure. */
export function supplyOf(course: Course, clock: Clock): Supply | null {
  const stock = stockOf(course);
  if (!stock) return null;
  const left = unitsLeft(course, stock, clock.now);
  const day = firstUncoveredDay(course, left, clock);
  if (day === null) {
    const isInUse = Boolean(course.schedule.asNeeded) && standingOf(course, clock) === 'running';
    const reserve = Math.max(LOW_AS_NEEDED_DOSES, course.item.maxPerDay ?? 0);
    const low = isInUse && left <= reserve * currentAmount(course, clock).units;
    const lastMs = Math.max(
      stock.countedMs,
      ...takenSince(course, stock.countedMs, clock.now).map(takenAtMs),
    );
    const lowSince = low ? new Date(lastMs).toISOString() : null;
    return { left, runsOutOn: null, daysLeft: null, remindOn: null, low, lowSince };
  }
  const today = dayIn(clock.now, clock.zone);
  const [stillToTake] = pendingEntries(course, clock.now, today);
  return {
    left,
    runsOutOn: dateOfDay(day),
    daysLeft: Math.max(0, day - (stillToTake ? today : today + 1)),
    remindOn: dateOfDay(day - REFILL_NOTICE_DAYS),
    low: day - REFILL_NOTICE_DAYS <= today,
    lowSince: null,
  };
}

/** Records what the person counted just now. Null ends the counting. */
export function supplyRevision(course: Course, count: number | null, context: WriteContext): PlanRevision {
  return revise(course, { supply: { count, countedAt: context.now.toISOString() } }, context);
}

/**
 * A refill also carries the count forward, so that old history need not be read. That count is dated some weeks
 * back, which leaves room for the doses and refills that another phone has yet to send.
 */
export function refillRevision(course: Course, added: number, context: WriteContext): PlanRevision {
  const stock = stockOf(course);
  if (!stock) return supplyRevision(course, added, context);
  const { now } = context;
  const countedMs = Math.max(stock.countedMs, now.getTime() - LATE_DOSE_DAYS * DAY_MS);
  const count = unitsLeft(course, stock, now, countedMs);
  return revise(course, { supply: { count, countedAt: new Date(countedMs).toISOString(), added } }, context);
}
