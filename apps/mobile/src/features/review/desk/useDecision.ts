import type { Review } from '@steadwell/domain/labs';
import { router } from 'expo-router';

import { confirm, showFailure, showToast } from '@/components';
import { formatCount } from '@/core/format';
import { haptic } from '@/core/haptics';
import type { ReviewStep } from '@/services/api/reviewApi';

import { useDesk } from './deskContext';
import { dateMismatch } from './Notices';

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

/** The ways to be done with a report. `onDone` follows each that takes it off the reviewer's hands. */
export function useDecision(approveLabel: string, onDone: () => void): Decision {
  const { review, take, change, openSheet, unseenCount, saveState } = useDesk();
  const hindrance = hindranceOf(review, unseenCount);

  function finish(step: ReviewStep, news: string): void {
    take(step).then(() => {
      haptic('success');
      onDone();
      showToast(news);
    }, showFailure);
  }

  async function approve(isDeliberate = false): Promise<void> {
    const title = review.amending ? 'Approve this amendment?' : 'Approve this report?';
    const warning = saveState === 'failed' ? 'Your last change was not saved. ' : '';
    const isPlain = isDeliberate && warning === '' && dateMismatch(review) === null;
    if (
      isPlain ||
      (await confirm({ title, message: warning + approvalMessage(review), confirmLabel: 'Approve' }))
    )
      finish({ action: 'approve' }, 'Approved and sent to the patient');
  }

  async function discard(): Promise<void> {
    const message = 'The report goes back to the version that the patient has.';
    if (
      await confirm({ title: 'Discard this amendment?', message, confirmLabel: 'Discard', destructive: true })
    )
      finish({ action: 'discard-amendment' }, 'Amendment discarded');
  }

  const close = (news: string): void =>
    finish({ action: 'close', body: { messagesSeen: review.thread.length } }, news);
  const approval: Choice = {
    label: approveLabel,
    disabled: hindrance !== null || saveState === 'saving',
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
          run: () => finish({ action: 'discard-amendment' }, 'Left as it was'),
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
