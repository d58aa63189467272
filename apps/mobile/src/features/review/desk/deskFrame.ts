import { referenceOf } from '@steadwell/domain/labs';

import type { FrameProps } from '@/components/screen/frame';
import { dotted, formatCount } from '@/core/format';

import type { Desk } from './deskContext';

const SAVE_WORDS = { saved: 'Saved', saving: 'Saving…', failed: 'Last change not saved' } as const;

export function deskFrame({ review, saveState }: Desk): FrameProps {
  const { id, biomarkers, pageCount } = review;
  return {
    title: `#${referenceOf(id)}`,
    subtitle: dotted(
      formatCount(biomarkers.length, 'result'),
      pageCount === 0 && 'Typed by the patient',
      SAVE_WORDS[saveState],
    ),
    backTo: '/review',
  };
}
