import {
  isAtLeast,
  isBeingRead,
  isOutOfRange,
  isSameDay,
  panelsOf,
  type QueueEntry,
  type Urgency,
  type WorkKind,
} from '@steadwell/domain/labs';
import { MINUTE_MS } from '@steadwell/domain/time';

import { doubtsOf } from '../draft/doubts';
import { factsOf } from '../draft/draft';
import { readsTheSame } from '../draft/release';
import type { Workflow } from './labResult.entity';
import type { StoredResult } from './storedResult';

/** The work that a reviewer can do at the desk. An unopened result waits for its patient. */
export const DESK_WORK: readonly WorkKind[] = ['review', 'amendment', 'question'];

/** The desk reports once a minute, so this outlasts one lost report. */
export const PRESENCE_MS = 2.5 * MINUTE_MS;

/** What the queue shows of a draft, kept apart so that it needn't load any. */
export type Overview = Pick<
  QueueEntry,
  'panels' | 'rowCount' | 'outOfRangeCount' | 'doubtfulCount' | 'critical' | 'awaitsAnswer'
>;

export function overviewOf({ draft, status, details }: StoredResult): Overview {
  const facts = draft ? factsOf(draft) : [];
  return {
    panels: panelsOf(facts),
    rowCount: facts.length,
    outOfRangeCount: facts.filter(isOutOfRange).length,
    doubtfulCount: draft ? new Set(doubtsOf(draft).map(({ id, rowId }) => rowId ?? id)).size : 0,
    critical: facts.some(({ critical }) => critical),
    awaitsAnswer: status === 'in_review' && details.thread.at(-1)?.from === 'reviewer',
  };
}

export function isAmending({ draft, released }: StoredResult): boolean {
  return draft !== null && released !== null && (draft.rechecks.length > 0 || !readsTheSame(draft, released));
}

export function workOf(result: StoredResult): Pick<Workflow, 'work' | 'urgency'> {
  const { status, details, draft, released } = result;
  const drafted = draft?.interpretation?.urgency ?? result.urgency;
  const told = released?.interpretation?.urgency ?? 'none';
  if (status === 'in_review') return { work: 'review', urgency: drafted };

  // Work on a result that the patient has is pressing only where it would tell them something graver.
  const followUp: Urgency = isSameDay(told) ? 'days' : 'routine';
  if (isAmending(result))
    return { work: 'amendment', urgency: isAtLeast(told, drafted) ? followUp : drafted };
  if (details.hasQuestion && !isBeingRead(status)) return { work: 'question', urgency: followUp };
  return { work: result.remindPatientAt && !details.wasReached ? 'unopened' : null, urgency: told };
}

export function colleagueOn(
  { openedBy, openedAt }: Pick<Workflow, 'openedBy' | 'openedAt'>,
  ownAddress: string,
  now: Date,
): string | null {
  const isRecent = openedAt !== null && now.getTime() - openedAt.getTime() < PRESENCE_MS;
  return isRecent && openedBy !== ownAddress ? openedBy : null;
}
