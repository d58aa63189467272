import { type Doubt, isOutOfRange, type Review, type ReviewRow } from '@steadwell/domain/labs';
import { useMemo, useState } from 'react';

export function doubtsAbout({ doubts }: Review, row: Pick<ReviewRow, 'id'>): Doubt[] {
  return doubts.filter(({ rowId }) => rowId === row.id);
}

/** The rows that lead a report: doubtful ones, then critical ones, then the others out of range. */
export function leadingRows({ biomarkers, doubts }: Review): ReviewRow[] {
  const doubtful = new Set(doubts.map(({ rowId }) => rowId));
  return [
    ...new Set([
      ...biomarkers.filter(({ id }) => doubtful.has(id)),
      ...biomarkers.filter(({ critical }) => critical),
      ...biomarkers.filter(isOutOfRange),
    ]),
  ];
}

export interface RowOrder {
  /** The leading rows, and then the rest as printed. */
  readonly rows: readonly ReviewRow[];
  readonly leadingCount: number;
}

/** The order is fixed when the report opens, so that no row moves away from under the reviewer's hands. */
export function useRowOrder(review: Review): RowOrder {
  const [leadingIds] = useState(() => leadingRows(review).map(({ id }) => id));
  const { biomarkers } = review;
  return useMemo(() => {
    const leading = leadingIds.flatMap((id) => biomarkers.find((row) => row.id === id) ?? []);
    return { rows: [...new Set([...leading, ...biomarkers])], leadingCount: leading.length };
  }, [leadingIds, biomarkers]);
}
