import { blocksApproval, type Review, type ReviewRow } from '@steadwell/domain/labs';
import { useState } from 'react';

export type ReviewItem =
  | { readonly kind: 'firstLabel' | 'summary' | 'restLabel' | 'add' | 'removedLabel' }
  | { readonly kind: 'row' | 'removed'; readonly row: ReviewRow };

function section(label: ReviewItem, kind: 'row' | 'removed', rows: readonly ReviewRow[]): ReviewItem[] {
  return rows.length === 0 ? [] : [label, ...rows.map((row) => ({ kind, row }))];
}

/**
 * Doubtful rows come first, then critical ones, and the rest as printed. A row keeps its place once it is
 * confirmed, so that the reviewer doesn't lose sight of it.
 */
export function useReviewItems({ biomarkers, removed }: Review): ReviewItem[] {
  const [firstIds, setFirstIds] = useState<readonly string[]>([]);
  const urgent = [...biomarkers.filter(blocksApproval), ...biomarkers.filter((row) => row.critical)];
  const ids = [...new Set([...firstIds, ...urgent.map((row) => row.id)])];
  if (ids.length > firstIds.length) setFirstIds(ids);

  const first = ids.flatMap((id) => biomarkers.find((row) => row.id === id) ?? []);
  const rest = biomarkers.filter((row) => !ids.includes(row.id));
  return [
    ...section({ kind: 'firstLabel' }, 'row', first),
    { kind: 'summary' },
    ...section({ kind: 'restLabel' }, 'row', rest),
    { kind: 'add' },
    ...section({ kind: 'removedLabel' }, 'removed', removed),
  ];
}

/** The places in the list of all that stands in the way of approval. */
export function blockingIndexes(items: readonly ReviewItem[], { summarySecondLook }: Review): number[] {
  return items.flatMap((item, index) => {
    const blocks =
      item.kind === 'row' ? blocksApproval(item.row) : item.kind === 'summary' && summarySecondLook;
    return blocks ? index : [];
  });
}
