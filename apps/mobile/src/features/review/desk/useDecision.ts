import { referenceOf, type Review } from '@steadwell/domain/labs';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { confirm, showFailure, showToast } from '@/components';
import { describeError } from '@/core/errors';
import { formatCount } from '@/core/format';
import { haptic } from '@/core/haptics';
import type { ReviewStep } from '@/services/api/reviewApi';

import type { NextWork } from '../useNextWork';
import { useDesk } from './deskContext';
import { dateMismatch } from './Notices';

const GLANCE_MS = 600;

export interface Choice {
  readonly label: string;
  readonly disabled?: boolean;
  /** A chord of keys is deliberate enough to need no second question. */
  readonly run: (isDeliberate?: boolean) => void;
}

export interface Decision {
  readonly main?: Choice;
  readonly other?: Choice;
  /** Why the report can't be approved yet. */
  readonly hindrance: string | null;
}

function approvalMessage(review: Review): string {
  const consequence = review.amending
    ? `The patient gets the new version, and is told: ${review.amendments.join(' ')}`
    : `The patient gets ${formatCount(review.biomarkers.length, 'result')} with explanations, and the summary.`;
  return `${consequence} ${dateMismatch(review) ?? ''}`.trim();
}

function hindranceOf({ doubts, work }: Review, unseenCount: number): string | null {
  if (work !== 'review' && work !== 'amendment') return null;
  const doubtCount = new Set(doubts.map(({ id, rowId }) => rowId ?? id)).size;
  if (doubtCount > 0) return `${doubtCount} to check before you approve`;
  return unseenCount > 0 ? `${formatCount(unseenCount, 'result')} not seen yet` : null;
}

/** The reviewer has moved on, so a toast could be missed. */
async function tellOfRefusal(id: string, error: unknown): Promise<void> {
  const title = `#${referenceOf(id)} may not be approved`;
  if (
    await confirm({
      title,
      message: describeError(error),
      confirmLabel: 'Go back to it',
      cancelLabel: 'Leave it in the queue',
    })
  )
    router.navigate(`/review/${id}`);
}

/** A chord or a click that comes twice must not approve the report that has just taken the place of the first. */
function useHasJustAppeared(): boolean {
  const [isNew, setIsNew] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsNew(false), GLANCE_MS);
    return () => clearTimeout(timer);
  }, []);
  return isNew;
}

/** The ways to be done with a report, each of which leads to the `next` work. */
export function useDecision(next: NextWork): Decision {
  const { review, take, change, openSheet, unseenCount, saveState } = useDesk();
  const hasJustAppeared = useHasJustAppeared();
  const hindrance = hindranceOf(review, unseenCount);

  async function finish(step: ReviewStep, news: string): Promise<void> {
    const goesAhead = step.action === 'approve' && next.isAtHand;
    const taking = take(step);
    if (goesAhead) next.goOn();
    try {
      await taking;
    } catch (error) {
      return goesAhead ? tellOfRefusal(review.id, error) : showFailure(error);
    }
    haptic('success');
    if (!goesAhead) next.goOn();
    showToast(news);
  }

  async function approve(isDeliberate = false): Promise<void> {
    const title = review.amending ? 'Approve this amendment?' : 'Approve this report?';
    const warning = saveState === 'failed' ? 'Your last change was not saved. ' : '';
    const isPlain = isDeliberate && warning === '' && dateMismatch(review) === null;
    if (
      isPlain ||
      (await confirm({ title, message: warning + approvalMessage(review), confirmLabel: 'Approve' }))
    )
      void finish({ action: 'approve' }, 'Approved and sent to the patient');
  }

  async function discard(): Promise<void> {
    const message = 'The report goes back to the version that the patient has.';
    if (
      await confirm({ title: 'Discard this amendment?', message, confirmLabel: 'Discard', destructive: true })
    )
      void finish({ action: 'discard-amendment' }, 'Amendment discarded');
  }

  const close = (news: string): void =>
    void finish({ action: 'close', body: { messagesSeen: review.thread.length } }, news);
  const approval: Choice = {
    label: next.hasNext ? 'Approve and next' : 'Approve',
    disabled: hindrance !== null || saveState === 'saving' || hasJustAppeared,
    run: (isDeliberate) => void approve(isDeliberate),
  };

  switch (review.work) {
    case 'review':
      if (review.batchId === null)
        return {
          hindrance,
          main: approval,
          other: { label: 'Send back', run: () => openSheet({ name: 'sendBack' }) },
        };
      return {
        hindrance: null,
        main: { label: 'To the batch', run: () => router.dismissTo(`/review/batch/${review.batchId}`) },
        other: { label: 'Decide it alone', run: () => change({ alone: true }) },
      };
    case 'amendment':
      if (review.amendments.length > 0)
        return { hindrance, main: approval, other: { label: 'Discard', run: () => void discard() } };
      return {
        hindrance: null,
        main: {
          label: 'It still holds',
          run: () => void finish({ action: 'discard-amendment' }, 'Left as it was'),
        },
      };
    case 'question':
      return {
        hindrance,
        main: { label: 'Answer', run: () => openSheet({ name: 'thread' }) },
        other: { label: 'No answer needed', run: () => close('Taken off the queue') },
      };
    case 'unopened':
      return {
        hindrance,
        other: { label: 'I have reached the patient', run: () => close('Noted in the history') },
      };
    case null:
      return { hindrance };
  }
}
