import {
  type Action,
  countedFrom,
  type Course,
  dateIn,
  type Doubt,
  editItem,
  nextActions,
  previewOf,
} from '@steadwell/domain/plan';
import type { PlanItem } from '@steadwell/domain/records';
import { DAY_MS } from '@steadwell/domain/time';

import { choose, confirm } from '@/components';
import { toCalendarDate } from '@/core/calendar';
import { formatCount, formatDate, formatNumber } from '@/core/format';
import { planChanges, writeContext } from '@/state/plan';
import { type Change, loadRecords } from '@/state/records';

import { gapText, momentText } from '../handoverText';
import { LATE_ADVICE } from '../looks';

// Each question gives what else is to be saved with the answer, or null if the person backs out.

const inSentence = (at: string): string => momentText(at, toCalendarDate(new Date()));

export function doubtText(doubt: Doubt, { title, minGapHours, maxPerDay }: PlanItem): string {
  switch (doubt.kind) {
    case 'early':
      return `${title} is not due until ${inSentence(doubt.dueAt)}.`;
    case 'soon':
      return `You also took ${title} ${inSentence(doubt.lastTakenAt)}.`;
    case 'gap':
      return `You set ${formatNumber(minGapHours ?? 0)} h between doses of ${title}. The next is from ${inSentence(doubt.nextFrom)}.`;
    case 'maximum':
      return `You set at most ${formatCount(maxPerDay ?? 0, 'dose')} of ${title} in 24 hours. The next is from ${inSentence(doubt.nextFrom)}.`;
  }
}

/** A date far from the action's own is more likely mistyped. */
export async function isLikelyDate({ dueAt, day, zone, lateness }: Action, doneAt: Date): Promise<boolean> {
  const offMs = doneAt.getTime() - Date.parse(dueAt);
  if (Math.abs(offMs) < 3 * DAY_MS || (lateness === 'late' && offMs > 0)) return true;
  return confirm({
    title: `On ${formatDate(dateIn(doneAt, zone))}?`,
    message: `That is ${gapText(Math.abs(offMs))} ${offMs < 0 ? 'before' : 'after'} ${formatDate(day)}. Check the date.`,
    confirmLabel: 'It is right',
    cancelLabel: 'Change it',
  });
}

/** Shows the gap that a late dose leaves to the next, and offers to count the rhythm from it. */
export async function askAboutLateDose(
  course: Course,
  action: Action,
  takenAt: Date,
): Promise<Change[] | null> {
  const context = writeContext();
  const [next] = nextActions(course, context, 1);
  if (!next || dateIn(takenAt, action.zone) <= action.day) return [];
  const draft = countedFrom(course, action, takenAt);
  const preview = draft && previewOf(draft, course, context);
  const later = [preview?.taken, ...(preview?.others ?? [])].find(
    (handover) => handover?.staying === 0 && handover.dueMs > Date.parse(next.dueAt),
  );
  const counted = later ? ` Counted from this dose, it would be ${inSentence(later.choice.dueAt)}.` : '';
  const answer = await choose({
    title: `${action.item.title} is late`,
    message: `The next dose is ${inSentence(next.dueAt)}, only ${gapText(Date.parse(next.dueAt) - takenAt.getTime())} after this one.${counted} ${LATE_ADVICE}`,
    choices: [
      { value: 'keep', label: later ? 'Taken, keep the schedule' : 'Mark as taken' },
      ...(later ? [{ value: 'count', label: 'Taken, count from this dose' }] : []),
    ],
  });
  if (answer !== 'count' || !draft) return answer === null ? null : [];
  const { item, revisions } = editItem(course, draft, writeContext(), { choice: later?.choice });
  return planChanges({ items: [item], revisions });
}

export async function askAboutReadings({ id, item }: Action): Promise<Change[] | null> {
  const readings = (await loadRecords('measurements')).filter(({ actionId }) => actionId === id);
  if (readings.length === 0) return [];
  const answer = await choose({
    title: 'Delete its reading too?',
    message: `${item.title} will be marked as not done. A reading that you keep stays in your measurements.`,
    choices: [
      { value: 'keep', label: 'Keep reading' },
      { value: 'delete', label: 'Delete reading', destructive: true },
    ],
  });
  if (answer === null) return null;
  return readings.map((seen) =>
    answer === 'keep'
      ? { kind: 'measurements', edit: { actionId: null }, seen }
      : { kind: 'measurements', remove: seen.id },
  );
}
