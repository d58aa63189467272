import type { ReviewRow } from '@steadwell/domain/labs';

import type { Desk } from '../desk/deskContext';

export type ReviewItem =
  | { readonly kind: 'firstLabel' | 'summary' | 'restLabel' | 'add' | 'removedLabel' }
  | { readonly kind: 'row' | 'removed'; readonly row: ReviewRow };

function section(label: ReviewItem, kind: 'row' | 'removed', rows: readonly ReviewRow[]): ReviewItem[] {
  return rows.length === 0 ? [] : [label, ...rows.map((row) => ({ kind, row }))];
}

export function reviewItems({ review, rows, leadingCount }: Desk): ReviewItem[] {
  return [
    ...section({ kind: 'firstLabel' }, 'row', rows.slice(0, leadingCount)),
    { kind: 'summary' },
    ...section({ kind: 'restLabel' }, 'row', rows.slice(leadingCount)),
    { kind: 'add' },
    ...section({ kind: 'removedLabel' }, 'removed', review.removed),
  ];
}
