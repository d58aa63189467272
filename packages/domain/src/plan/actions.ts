import type { CalendarDate, DoseKey, PlanItem, Timestamp, WallTime } from '../records';
import { DAY_MS } from '../time';
import type { Amount } from './amounts';
import { type Clock, dateOfDay, type DateRange, dayNumber, timestampOf } from './calendar';
import { type Course, isMedicine, type Plan } from './course';
import { type ActionStatus, entriesOn, type Entry, isAnswer, pendingEntries, statusOf } from './entries';
import { sharedId } from './ids';
import { amountOfDose, dosesAfter, dueMsOf, keyOf, placeAfter } from './timeline/doses';
import { periodAt } from './timeline/timeline';
import { isRare, MISSED_AFTER_MS, usualGapMs } from './timeline/timing';
import { dateIn, dayIn, timeIn } from './zones';

export type Action = {
  id: string;
  /** Under the name that it had on that day. */
  item: PlanItem;
  /** The date that it counts for, on the clock of the item's schedule. */
  date: CalendarDate;
  slot: DoseKey | null;
  dueAt: Timestamp;
  /** `dueAt` as the person meets it, on the clocks of `zone`. */
  day: CalendarDate;
  time: WallTime;
  zone: string;
  /** That day's dose, or the item's details. */
  dose: string | null;
  units: number;
  asNeeded: boolean;
  status: ActionStatus;
  doneAt: Timestamp | null;
  skipReason: string | null;
  /**
   * For an unanswered dose of a medicine. `late`: a rare one that is missed, but not half-way to the next.
   * `overtaken`: it is no longer to be taken, and can only be recorded as taken earlier.
   */
  lateness: 'late' | 'overtaken' | null;
};

type Terms = Pick<Action, 'id' | 'slot' | 'dueAt'> & { dueMs: number; amount: Amount };

/** A decided action keeps the time and dose that it was decided with. Any other follows the schedule. */
function termsOf(course: Course, { dose, record }: Entry): Terms {
  if (dose && !isAnswer(record)) {
    const [slot, dueMs] = [keyOf(dose), dueMsOf(dose)];
    const id = record?.id ?? sharedId(course.item.id, slot.date, slot.id);
    return { id, slot, dueAt: timestampOf(dueMs), dueMs, amount: amountOfDose(dose) };
  }
  if (!record) throw new Error('An entry has a dose or a record.');
  const { id, slot = null, dueAt, dose: words, units } = record;
  const dueMs = Date.parse(dueAt);
  if (words !== undefined && units) return { id, slot, dueAt, dueMs, amount: { dose: words, units } };
  const planned = amountOfDose(dose ?? placeAfter(course.runs, dueMs - 1));
  const amount = { dose: words === undefined ? planned.dose : words, units: units ?? planned.units };
  return { id, slot, dueAt, dueMs, amount };
}

/** What fell due before a journey is still shown at the hour the person lived it. */
function shownZone(course: Course, dueMs: number, clock: Clock): string {
  const zoneThen = periodAt(course.periods, dueMs).zone;
  return zoneThen === course.zone ? clock.zone : zoneThen;
}

function latenessOf(
  course: Course,
  { dose, record }: Entry,
  dueMs: number,
  nowMs: number,
): Action['lateness'] {
  if (!dose || isAnswer(record) || dueMs > nowMs || !isMedicine(course)) return null;
  const gapMs = usualGapMs(dose.run.timing, dose.number + 1);
  if (nowMs - dueMs > 2 * gapMs + DAY_MS) return 'overtaken';
  const [next] = dosesAfter(course.runs, dueMs);
  const nextMs = next ? dueMsOf(next) : dueMs + gapMs;
  if (!isRare(dose.run.timing, dose.number) || nowMs - dueMs < MISSED_AFTER_MS)
    return next && nextMs <= nowMs ? 'overtaken' : null;
  return course.running && nowMs < dueMs + Math.min(gapMs, nextMs - dueMs) / 2 ? 'late' : 'overtaken';
}

/** A new name applies from its own day, and to whatever was still open. */
function itemOn({ item, revisions }: Course, day: CalendarDate, settledMs: number, zone: string): PlanItem {
  const title = revisions.find(
    ({ formerTitle, effectiveAt }) =>
      formerTitle && settledMs <= Date.parse(effectiveAt) && day < dateIn(effectiveAt, zone),
  )?.formerTitle;
  return title ? { ...item, title } : item;
}

export function toAction(course: Course, entry: Entry, clock: Clock): Action {
  const { record } = entry;
  const { id, slot, dueAt, dueMs, amount } = termsOf(course, entry);
  const nowMs = clock.now.getTime();
  const status = statusOf(entry, nowMs);
  const zone = shownZone(course, dueMs, clock);
  const day = dateIn(dueMs, zone);
  const doneAt = status === 'done' ? (record?.doneAt ?? dueAt) : null;
  return {
    id,
    item: itemOn(course, day, isAnswer(record) ? dueMs : dueMs + MISSED_AFTER_MS, zone),
    date: dateOfDay(entry.day),
    slot,
    dueAt,
    day,
    time: timeIn(dueMs, zone),
    zone,
    dose: amount.dose,
    units: amount.units,
    asNeeded: record?.asNeeded ?? false,
    status,
    doneAt,
    skipReason: (status === 'skipped' && record?.skipReason) || null,
    lateness: latenessOf(course, entry, dueMs, nowMs),
  };
}

export function inOrderDue(actions: Action[]): Action[] {
  return actions.sort((a, b) => Number(a.dueAt > b.dueAt) - Number(a.dueAt < b.dueAt));
}

function actionsOn(course: Course, day: number, clock: Clock): Action[] {
  return entriesOn(course, day).map((entry) => toAction(course, entry, clock));
}

/** Works out ids and exact times, so it suits days and weeks. Count longer periods with `tally`. */
export function actionsBetween(plan: Plan, { from, to }: DateRange, clock: Clock): Action[] {
  const actions: Action[] = [];
  const lastDay = dayNumber(to);
  for (const course of plan) {
    for (let day = dayNumber(from); day <= lastDay; day += 1) actions.push(...actionsOn(course, day, clock));
  }
  return inOrderDue(actions);
}

/** What is still to do: overdue but neither missed nor overtaken, and coming within `days`. */
export function pendingActions(
  plan: Plan,
  clock: Clock,
  { days, limitPerItem = Infinity }: { days: number; limitPerItem?: number },
): Action[] {
  const untilDay = dayIn(clock.now, clock.zone) + days;
  const pendingOf = (course: Course): Action[] => {
    const actions: Action[] = [];
    for (const entry of pendingEntries(course, clock.now, untilDay)) {
      const action = toAction(course, entry, clock);
      if (action.lateness === null && actions.push(action) >= limitPerItem) break;
    }
    return actions;
  };
  return inOrderDue(plan.flatMap(pendingOf));
}

/** An item's next actions, however far off they are. */
export function nextActions(course: Course, clock: Clock, count: number): Action[] {
  return pendingActions([course], clock, { days: Infinity, limitPerItem: count });
}

/** `date` is where the action was last seen. It may have been moved since. */
export function findAction(
  plan: Plan,
  { planItemId, date, id }: { planItemId: string; date: CalendarDate; id: string },
  clock: Clock,
): Action | undefined {
  const course = plan.find(({ item }) => item.id === planItemId);
  if (!course) return undefined;
  const { reachDays } = course;
  for (let day = dayNumber(date) - reachDays; day <= dayNumber(date) + reachDays; day += 1) {
    const found = actionsOn(course, day, clock).find((action) => action.id === id);
    if (found) return found;
  }
  return undefined;
}

/** Whether a tick is not enough: a measurement needs its value, and some medicines their amount. */
export function needsEntry({ type, asksAmount }: PlanItem): boolean {
  return type === 'measurement' || (type === 'medication' && Boolean(asksAmount));
}
