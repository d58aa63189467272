import type { Action } from '../../src/plan';
import type { ItemDraft } from '../../src/records';
import { DAY_MS, HOUR_MS } from '../../src/time';

// These judge by the actions that a person sees, and share no code with the rules that they check.

export function demand(holds: boolean, rule: string) {
  if (!holds) throw new Error(rule);
}

const dueMs = ({ dueAt }: Action) => Date.parse(dueAt);
export const prescriptionOf = ({ slot }: Action) => Math.floor((slot?.id ?? 0) / 25);
export const factsOf = (actions: readonly Action[]) =>
  actions
    .map(({ id, dueAt, dose, status, doneAt }) => `${id} ${dueAt} ${dose} ${status} ${doneAt}`)
    .sort()
    .join();

function gapsAround(points: number[], round: number) {
  return points.map((point, index) => (points[index + 1] ?? points[0]! + round) - point);
}

/** The gaps that a schedule leaves by itself, a cycle's break aside. */
export function gapsOf({ times, weekdays, intervalDays }: ItemDraft) {
  const hours = times.map((time) => Number(time.slice(0, 2)) + Number(time.slice(3)) / 60);
  const points = (weekdays ?? [0])
    .flatMap((day) => hours.map((hour) => day * 24 + hour))
    .sort((a, b) => a - b);
  return gapsAround(points, 24 * (weekdays ? 7 : (intervalDays ?? 1))).map((gap) => gap * HOUR_MS);
}

/** A course that is resumed, or carried on past its end, starts with the doses still inside their six hours. */
export function checkPast(before: Action[], after: Action[], nowMs: number, resumes: boolean) {
  const earlier = new Map(before.map((action) => [action.id, action]));
  const isReplaced = (old: Action) => old.status === 'pending' && !after.some(({ id }) => id === old.id);
  for (const action of after) {
    const was = earlier.get(action.id);
    demand(was?.status !== 'pending' || action.status !== 'missed', 'no change makes a pending dose missed');
    demand(was?.status === 'done' || action.status !== 'done', 'no dose inherits a tick');
    // A new prescription's first dose may take the place of the one that was open.
    const { dueAt } = was ?? before.find((old) => old.dueAt === action.dueAt && isReplaced(old)) ?? {};
    demand(resumes || dueMs(action) > nowMs || dueAt === action.dueAt, 'no change puts a dose in the past');
  }
  const settled = (actions: Action[]) => factsOf(actions.filter(({ status }) => status !== 'pending'));
  demand(settled(before) === settled(after), 'no change alters a past day');
}

type Move = {
  before: Action[];
  after: Action[];
  nowMs: number;
  schedules: ItemDraft[];
  isChosen: boolean;
};

export function checkGaps({ before, after, nowMs, schedules, isChosen }: Move, isMove: boolean) {
  const usual = schedules.flatMap(gapsOf);
  const { cycle, startDate } = schedules.at(-1)!;
  after.forEach((action, index) => {
    const previous = after[index - 1];
    if (!previous || action.status !== 'pending' || dueMs(action) <= nowMs || isChosen) return;
    const at = before.findIndex(({ id }) => id === action.id);
    const oldGap = at > 0 ? dueMs(before[at]!) - dueMs(before[at - 1]!) : undefined;
    const gap = dueMs(action) - dueMs(previous);
    demand(gap >= Math.min(Math.min(...usual) / 2, oldGap ?? Infinity), 'no gap is under half the usual');
    if (!isMove || oldGap === undefined || prescriptionOf(previous) !== prescriptionOf(action)) return;
    demand(gap <= oldGap + Math.max(DAY_MS, ...usual) + HOUR_MS, 'no gap grows by more than a turn');
    // A stop between two days on leaves as long a gap as a break does.
    const daysIn = (Date.parse(action.slot!.date) - Date.parse(startDate)) / DAY_MS;
    if (!cycle || daysIn % (cycle.daysOn + cycle.daysOff) !== 0) return;
    const isInBreak =
      dueMs(previous) <= nowMs && oldGap > cycle.daysOff * DAY_MS + Math.max(...usual) - 2 * HOUR_MS;
    demand(!isInBreak || gap <= oldGap, 'a cycle’s break never lengthens');
  });
}

/** The same doses in the same order, as far as both lists reach. Only an amount by weekday follows the date. */
export function checkCount({ before, after, nowMs, schedules }: Move, edgeMs: number) {
  const byWeekday = schedules.at(-1)!.amounts?.some(({ weekday }) => weekday);
  const [old, moved] = [before, after].map((all) =>
    all.filter((each) => each.status === 'pending' && dueMs(each) > nowMs),
  );
  const shared = Math.min(old!.length, moved!.length);
  for (let index = 0; index < shared; index += 1) {
    demand(old![index]!.id === moved![index]!.id, 'a move keeps every dose');
    demand(byWeekday || old![index]!.dose === moved![index]!.dose, 'a move keeps every amount');
  }
  const extra = old![shared] ?? moved![shared];
  demand(!extra || dueMs(extra) > edgeMs, 'a course keeps its number of doses');
}

export function checkSteps(after: Action[], { taper, times, scheduleKind, cycle }: ItemDraft) {
  if (scheduleKind !== 'daily' || cycle) return;
  for (const { dose, days } of taper ?? []) {
    demand(
      after.filter((action) => action.dose === dose).length === days * times.length,
      'each step has its doses',
    );
  }
}
