import type { QueueEntry } from '@steadwell/domain/labs';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';

import { goBack } from '@/core/navigation';

import { leadingRows } from './desk/rowOrder';
import { hrefOf, isFree, useQueue, useQueueSummary } from './queue/useQueue';
import { pageQuery, reviewQuery } from './useReview';

export interface NextWork {
  readonly hasNext: boolean;
  /** It has been loaded, and is another patient's, so it needn't wait for this one's approval to get through. */
  readonly isAtHand: boolean;
  readonly goOn: () => void;
}

/** Loads an entry's draft and the page that it opens on, so that both are there when its turn comes. */
function useLoadedAhead(next: QueueEntry | undefined, current: QueueEntry | undefined): boolean {
  const id = next?.batchId === null ? next.id : null;
  // Approving this report changes the draft of the same patient's next one.
  const isSamePatient = next?.patientRef === current?.patientRef;
  const { data } = useQuery({ ...reviewQuery(id ?? '', true), enabled: id !== null && !isSamePatient });
  const firstPage = data ? [...leadingRows(data), ...data.biomarkers][0]?.source?.page : isSamePatient && 1;
  useQuery({ ...pageQuery(id ?? '', firstPage || 1), enabled: id !== null && Boolean(firstPage) });
  return data !== undefined && current !== undefined && !isSamePatient;
}

/** The most pressing work that is in nobody's hands, and that this reviewer has not just passed. */
export function useNextWork(currentId: string): NextWork {
  const [passedIds, setPassedIds] = useState<readonly string[]>([]);
  useQueueSummary();
  const { data: entries = [] } = useQueue('in_review');
  const next = entries.find(
    (entry) => isFree(entry) && entry.id !== currentId && !passedIds.includes(entry.id),
  );
  const isAtHand = useLoadedAhead(
    next,
    entries.find(({ id }) => id === currentId),
  );

  function goOn(): void {
    setPassedIds([...passedIds, currentId]);
    if (!next) goBack('/review');
    else if (next.batchId === null) router.setParams({ id: next.id });
    else router.replace(hrefOf(next));
  }
  return { hasNext: next !== undefined, isAtHand, goOn };
}
