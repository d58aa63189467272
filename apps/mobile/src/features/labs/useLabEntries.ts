import type { LabResult } from '@steadwell/domain/labs';

import { useCurrentMinute } from '@/hooks/useClock';
import { useIsFirstSync } from '@/hooks/useIsFirstSync';
import { isReplaced, useLabNews } from '@/state/labNews';
import { useLostResultIds, useStatusPolling } from '@/state/labResults';
import { useRecords } from '@/state/records';
import { type Upload, useUploads } from '@/state/uploads';

/** A line in a list of results: one that the server has answered for, or an upload on its way there. */
export type LabEntry = Pick<LabResult, 'id'> &
  (
    | { readonly upload: Upload }
    | { readonly result: LabResult; readonly isNew: boolean; readonly isLost: boolean }
  );

interface Belonging {
  readonly goalId?: string | null;
  readonly batchId?: string | null;
}

/** What is still open comes first, and then the newest sample. */
export function useLabEntries({ goalId, batchId }: Belonging = {}): {
  entries: LabEntry[];
  isLoading: boolean;
} {
  const { records, loaded } = useRecords('lab-results');
  const isFirstPull = useIsFirstSync();
  const news = useLabNews(useCurrentMinute());
  const lostIds = useLostResultIds();
  const uploads = useUploads();
  useStatusPolling(records);

  const belongs = (to: Belonging): boolean =>
    (goalId ?? to.goalId) === to.goalId && (batchId ?? to.batchId) === to.batchId;
  const isClosed = (result: LabResult): boolean => result.status === 'ready' || isReplaced(result, records);
  const onTheirWay = uploads
    .filter(
      ({ id, labRequest }) =>
        labRequest && belongs(labRequest) && !records.some((result) => result.id === id),
    )
    .map((upload) => ({ id: upload.id, upload }));
  const arrived = records
    .filter(belongs)
    .sort(
      (a, b) =>
        Number(isClosed(a)) - Number(isClosed(b)) ||
        b.sampleDate.localeCompare(a.sampleDate) ||
        a.id.localeCompare(b.id),
    )
    .map((result) => ({
      id: result.id,
      result,
      isNew: news.includes(result),
      isLost: lostIds.includes(result.id),
    }));
  return { entries: [...onTheirWay, ...arrived], isLoading: !loaded || isFirstPull };
}
