import type { CalendarDate, Timestamp } from '../records';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import { type Action, inOrderDue, pendingActions, toAction } from './actions';
import { type Clock, dateOfDay, timestampOf } from './calendar';
import { type Course, isMedicine, type Plan } from './course';
import { takenAtMs, takenBetween } from './decisionLog';
import { entryOf } from './entries';
import { currentAmount } from './terms';
import { dayOfDose, type Dose, dosesAfter, dosesUntil, dueMsOf } from './timeline/doses';
import { latestRun } from './timeline/runs';
import { isRare, MISSED_AFTER_MS, usualGapMs } from './timeline/timing';
import { dateIn, dayIn } from './zones';

/** How far back the last dose taken is looked for. */
export const RECENT_DAYS = 30;
const EARLY_MS = 2 * HOUR_MS;
/** A second dose this soon is more likely a second tap. */
const REPEAT_WITHIN_MS = 5 * MINUTE_MS;

/** Why taking a dose now should be asked about first. */
export type Doubt =
  | { kind: 'early'; dueAt: Timestamp }
  | { kind: 'soon'; lastTakenAt: Timestamp }
  | { kind: 'gap' | 'maximum'; nextFrom: Timestamp };

/** Oldest first. Nothing dated in the future counts. */
function takenTimesMs({ decisions }: Course, now: Date, exceptId?: string): number[] {
  const today = Math.floor(now.getTime() / DAY_MS);
  return takenBetween(decisions, today - RECENT_DAYS, today + 2)
    .filter(({ id }) => id !== exceptId)
    .map(takenAtMs)
    .filter((takenMs) => takenMs < now.getTime() + MINUTE_MS)
    .sort((a, b) => a - b);
}

export function lastTakenAt(course: Course, { now }: Pick<Clock, 'now'>): Timestamp | null {
  const lastMs = takenTimesMs(course, now).at(-1);
  return lastMs === undefined ? null : timestampOf(lastMs);
}

/** When the limits of a medicine taken as needed allow the next dose, and which of them says so. */
export function asNeededWait(course: Course, { now }: Clock): Extract<Doubt, { nextFrom: string }> | null {
  const { minGapHours, maxPerDay } = course.item;
  const taken = takenTimesMs(course, now);
  const byGapMs = minGapHours ? (taken.at(-1) ?? -Infinity) + minGapHours * HOUR_MS : -Infinity;
  const byMaximumMs = maxPerDay ? (taken.at(-maxPerDay) ?? -Infinity) + DAY_MS : -Infinity;
  // The person is told a minute, and may go by it.
  const fromMs = Math.floor(Math.max(byGapMs, byMaximumMs) / MINUTE_MS) * MINUTE_MS;
  if (fromMs <= now.getTime()) return null;
  return { kind: byMaximumMs > byGapMs ? 'maximum' : 'gap', nextFrom: timestampOf(fromMs) };
}

export function doubtAboutAsNeeded(course: Course, clock: Clock): Doubt | null {
  const last = lastTakenAt(course, clock);
  const isRepeat = last !== null && clock.now.getTime() - Date.parse(last) < REPEAT_WITHIN_MS;
  return asNeededWait(course, clock) ?? (isRepeat ? { kind: 'soon', lastTakenAt: last } : null);
}

/** A planned dose is in doubt hours before its time, and within half its gap of another that was taken. */
export function doubtAbout(course: Course, action: Action, takenAt: Date, { now }: Clock): Doubt | null {
  if (!isMedicine(course) || action.asNeeded) return null;
  const [dueMs, takenMs] = [Date.parse(action.dueAt), takenAt.getTime()];
  const [[before], [after]] = [dosesUntil(course.runs, dueMs - 1), dosesAfter(course.runs, dueMs)];
  const gapsMs = [before, after].flatMap((dose) => (dose ? [Math.abs(dueMsOf(dose) - dueMs)] : []));
  const leastMs = gapsMs.length > 0 ? Math.min(...gapsMs) / 2 : REPEAT_WITHIN_MS;
  const closeMs = takenTimesMs(course, now, action.id)
    .filter((otherMs) => Math.abs(takenMs - otherMs) < leastMs - Math.min(HOUR_MS, leastMs / 4))
    .at(-1);
  if (closeMs !== undefined) return { kind: 'soon', lastTakenAt: timestampOf(closeMs) };
  return dueMs - takenMs > EARLY_MS ? { kind: 'early', dueAt: action.dueAt } : null;
}

/** The latest dose of a medicine that is taken weekly or less, until half-way to the next. */
function recentRareDose(course: Course, { now }: Clock): Dose | undefined {
  if (!isMedicine(course) || !course.running) return undefined;
  const [dose] = dosesUntil(course.runs, now.getTime() - MISSED_AFTER_MS);
  if (!dose) return undefined;
  const gapMs = usualGapMs(dose.run.timing, dose.number + 1);
  return isRare(dose.run.timing, dose.number) && now.getTime() - dueMsOf(dose) < gapMs / 2 ? dose : undefined;
}

/** The earliest date whose decisions `lateDoses` reads. */
export function lateDosesFrom(plan: Plan, clock: Clock): CalendarDate {
  const days = plan.flatMap((course) => recentRareDose(course, clock) ?? []).map(dayOfDose);
  return dateOfDay(Math.min(dayIn(clock.now, clock.zone), ...days));
}

/** A late dose is still to be taken, so it has the amount that holds now. */
function lateAction(course: Course, dose: Dose, clock: Clock): Action {
  const action = toAction(course, entryOf(course, dose), clock);
  const isAmended = action.lateness === 'late' && dose.run.dosing !== latestRun(course.runs).dosing;
  const isWaiting = course.schedule.startDate > dateIn(clock.now, clock.zone);
  return isAmended && !isWaiting ? { ...action, ...currentAmount(course, clock) } : action;
}

/** Each rare medicine's latest dose, once its six hours are over. */
export function recentRareActions(plan: Plan, clock: Clock): Action[] {
  return plan.flatMap((course) => {
    const dose = recentRareDose(course, clock);
    return dose ? [lateAction(course, dose, clock)] : [];
  });
}

/** Rare doses from earlier days that stay on Today: those still to settle, and those taken today. */
export function lateDoses(plan: Plan, clock: Clock): Action[] {
  const today = dateIn(clock.now, clock.zone);
  return inOrderDue(
    recentRareActions(plan, clock).filter(
      ({ day, lateness, doneAt }) =>
        day < today && (lateness === 'late' || (doneAt && dateIn(doneAt, clock.zone) === today)),
    ),
  );
}

/** The unanswered action that something done at this moment belongs to: the nearest that is open or nearly due. */
export function actionDueAt(plan: Plan, doneAt: Date, { zone }: Clock): Action | undefined {
  const aheadMs = ({ dueAt }: Action): number => Date.parse(dueAt) - doneAt.getTime();
  return pendingActions(plan, { now: doneAt, zone }, { days: 1 })
    .filter((action) => aheadMs(action) <= EARLY_MS)
    .sort((a, b) => Math.abs(aheadMs(a)) - Math.abs(aheadMs(b)))[0];
}
