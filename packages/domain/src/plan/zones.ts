import { DAY_MS, MINUTE_MS } from '../time';
import type { CalendarDate, WallTime } from '../records';
import { dateOfDay, dayNumber, msSinceMidnight, wallTimeOf } from './calendar';

type Instant = Date | string | number;
/** A zone's offsets at either end of a week, and the moment at which one gives way to the other. */
type Week = { beforeMs: number; afterMs: number; changeMs: number };
type ZoneRules = { format: Intl.DateTimeFormat; weeks: Map<number, Week> };

const WEEK_MS = 7 * DAY_MS;

const rulesByZone = new Map<string, ZoneRules>();

// Offsets are worked out from the printed wall clock, because Hermes can't be relied on for `longOffset`,
// which the zone libraries ask Intl for.
function rulesOf(zone: string): ZoneRules {
  const known = rulesByZone.get(zone);
  if (known) return known;
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone: zone,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  const rules = { format, weeks: new Map<number, Week>() };
  rulesByZone.set(zone, rules);
  return rules;
}

export function isKnownZone(zone: string): boolean {
  try {
    rulesOf(zone);
    return true;
  } catch {
    return false;
  }
}

/** On iOS the phone's 12-hour setting can overrule the format, and some engines print midnight as 24:00. */
function hourOfDay(hour: number, printed: string): number {
  if (/pm/i.test(printed)) return (hour % 12) + 12;
  return hour % (/am/i.test(printed) ? 12 : 24);
}

function measureOffsetMs({ format }: ZoneRules, instantMs: number): number {
  const printed = format.format(instantMs);
  const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN] =
    printed.match(/\d+/g)?.map(Number) ?? [];
  const wallMs = Date.UTC(year, month - 1, day, hourOfDay(hour, printed), minute);
  return wallMs - Math.floor(instantMs / MINUTE_MS) * MINUTE_MS;
}

/** The minute at which the clocks change is found by halving. */
function measureWeek(rules: ZoneRules, number: number): Week {
  let [fromMs, changeMs] = [number * WEEK_MS, (number + 1) * WEEK_MS];
  const beforeMs = rules.weeks.get(number - 1)?.afterMs ?? measureOffsetMs(rules, fromMs);
  const afterMs = rules.weeks.get(number + 1)?.beforeMs ?? measureOffsetMs(rules, changeMs);
  while (beforeMs !== afterMs && changeMs - fromMs > MINUTE_MS) {
    const middleMs = Math.floor((fromMs + changeMs) / 2 / MINUTE_MS) * MINUTE_MS;
    if (measureOffsetMs(rules, middleMs) === beforeMs) fromMs = middleMs;
    else changeMs = middleMs;
  }
  const week = { beforeMs, afterMs, changeMs };
  rules.weeks.set(number, week);
  return week;
}

/** Intl is slow on phones, so it is asked about once a week. No zone changes its clocks twice in one. */
export function offsetMs(instantMs: number, zone: string): number {
  const rules = rulesOf(zone);
  const number = Math.floor(instantMs / WEEK_MS);
  const week = rules.weeks.get(number) ?? measureWeek(rules, number);
  return instantMs < week.changeMs ? week.beforeMs : week.afterMs;
}

/**
 * When a zone's clocks show `wallMs`, which is a wall-clock reading written as if it were UTC. A time that the
 * clocks skip moves forward with them, and a time that they repeat means its first turn.
 */
export function instantOfWall(wallMs: number, zone: string): number {
  const byOldOffset = wallMs - offsetMs(wallMs - DAY_MS, zone);
  const byNewOffset = wallMs - offsetMs(wallMs + DAY_MS, zone);
  if (byOldOffset === byNewOffset) return byOldOffset;
  return [byOldOffset, byNewOffset].find((instant) => wallOf(instant, zone) === wallMs) ?? byOldOffset;
}

function wallOf(instant: Instant, zone: string): number {
  const instantMs = typeof instant === 'number' ? instant : new Date(instant).getTime();
  return instantMs + offsetMs(instantMs, zone);
}

export function instantAt(date: CalendarDate, time: WallTime, zone: string): Date {
  return new Date(instantOfWall(dayNumber(date) * DAY_MS + msSinceMidnight(time), zone));
}

export function dayIn(instant: Instant, zone: string): number {
  return Math.floor(wallOf(instant, zone) / DAY_MS);
}

export function dateIn(instant: Instant, zone: string): CalendarDate {
  return dateOfDay(dayIn(instant, zone));
}

export function timeIn(instant: Instant, zone: string): WallTime {
  return wallTimeOf(wallOf(instant, zone));
}

/** "New York" for `America/New_York`. */
export function placeOfZone(zone: string): string {
  return zone.slice(zone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}
