import type { Review, ReviewChange, ReviewRow } from '@steadwell/domain/labs';
import { createContext, use, useCallback, useState } from 'react';

import { showFailure, showToast } from '@/components';
import { newId } from '@/core/ids';

import type { PagePlace } from '../original/PagePane';
import { type ReviewSteps, useReviewSteps } from '../useReview';
import { type RowOrder, useRowOrder } from './rowOrder';

export type OpenSheet =
  | { readonly name: 'summary' | 'urgency' | 'date' | 'sendBack' | 'log' | 'thread' | 'keys' }
  /** An id that the report doesn't have yet adds a row, as printed on `page`. */
  | { readonly name: 'row'; readonly rowId: string; readonly page?: number }
  /** Without a row, the note is on the whole report. */
  | { readonly name: 'note'; readonly rowId?: string };

/** One report in a reviewer's hands, as the wide desk, the phone's and the batch grid all share it. */
export interface Desk extends ReviewSteps, RowOrder {
  readonly review: Review;
  /** An edit that has no form to show its failure in. */
  readonly change: (change: ReviewChange) => void;
  readonly remove: (row: ReviewRow) => void;
  readonly addRow: (page?: number) => void;
  readonly sheet: OpenSheet | null;
  readonly openSheet: (sheet: OpenSheet | null) => void;
  /** The part of the original that was asked for. */
  readonly place: PagePlace | null;
  readonly showPlace: (place: PagePlace | null) => void;
  /** Rows of a new report that have not been on screen yet. */
  readonly unseenCount: number;
  /** Tells that the first `count` rows have been. */
  readonly markSeen: (count: number) => void;
}

export const DeskContext = createContext<Desk | null>(null);

export function useDesk(): Desk {
  const desk = use(DeskContext);
  if (!desk) throw new Error('There is no desk around this component.');
  return desk;
}

/** The open sheet is kept by the caller, since a batch has many reports and room for one sheet. */
export function useNewDesk(review: Review, sheet: Desk['sheet'], openSheet: Desk['openSheet']): Desk {
  const steps = useReviewSteps(review);
  const order = useRowOrder(review);
  const [place, showPlace] = useState<PagePlace | null>(null);
  const [seenCount, setSeenCount] = useState(0);
  const markSeen = useCallback((count: number) => setSeenCount((before) => Math.max(before, count)), []);
  const change = (body: ReviewChange): void => void steps.edit(body).catch(showFailure);

  function remove({ id, name }: ReviewRow): void {
    const onUndo = (): void => change({ biomarkers: [{ id, removed: false }] });
    openSheet(null);
    steps
      .edit({ biomarkers: [{ id, removed: true }] })
      .then(() => showToast(`${name} removed`, { onUndo }), showFailure);
  }

  return {
    ...steps,
    ...order,
    review,
    change,
    remove,
    addRow: (page) => openSheet({ name: 'row', rowId: newId(), page }),
    sheet,
    openSheet,
    place,
    showPlace,
    markSeen,
    unseenCount: review.status === 'in_review' ? Math.max(0, order.rows.length - seenCount) : 0,
  };
}
