import { byUrgency, isSameDay } from '@steadwell/domain/labs';

import type { Workflow } from '../store/labResult.entity';

export type Waiting = Pick<Workflow, 'id' | 'userId' | 'batchId' | 'work' | 'urgency' | 'waitingSince'>;

function byNeed(a: Waiting, b: Waiting): number {
  return (
    byUrgency(a.urgency, b.urgency) ||
    a.waitingSince.getTime() - b.waitingSince.getTime() ||
    (a.id < b.id ? -1 : 1)
  );
}

/**
 * The queue's entries in order, each as its reports with the most pressing first. Same-day work leads, strictly by
 * need, so that nobody's routine report stands before another's emergency. The rest keeps each patient's together.
 */
export function arrange<Result extends Waiting>(waiting: readonly Result[]): [Result, ...Result[]][] {
  const entries = new Map<string, [Result, ...Result[]]>();
  const turns = new Map<string, number>();
  for (const result of waiting.toSorted(byNeed)) {
    const key = result.work === 'review' && result.batchId !== null ? `batch/${result.batchId}` : result.id;
    const entry = entries.get(key);
    if (entry) entry.push(result);
    else entries.set(key, [result]);
    if (!turns.has(result.userId)) turns.set(result.userId, turns.size);
  }
  const turnOf = ({ urgency, userId }: Result): number =>
    isSameDay(urgency) ? -1 : (turns.get(userId) ?? 0);
  return [...entries.values()].sort(([a], [b]) => turnOf(a) - turnOf(b));
}
