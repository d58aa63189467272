import type { LabResult } from '@steadwell/domain/labs';

import { useCurrentMinute } from '@/hooks/useClock';
import { useIsFirstSync } from '@/hooks/useIsFirstSync';
import { useLabNews } from '@/state/labNews';
import { useLostResultIds, useStatusPolling } from '@/state/labResults';
import { useRecords } from '@/state/records';
import { type Upload, useUploads } from '@/state/uploads';

/** A line in a list of results: one that the server has answered for, or an upload on its way there. */
export type LabEntry = Pick<LabResult, 'id' | 'sampleDate'> &
  (
    | { readonly upload: Upload }
    | { readonly result: LabResult; readonly isNew: boolean; readonly isLost: boolean }
  );

function unfinishedThenNewest(a: LabResult, b: LabResult): number {
  return (
    Number(a.status === 'ready') - Number(b.status === 'ready') ||
    b.sampleDate.localeCompare(a.sampleDate) ||
    a.id.localeCompare(b.id)
  );
}

export function useLabEntries(goalId?: string): { entries: LabEntry[]; isLoading: boolean } {
  const { records, loaded } = useRecords('lab-results');
  const isFirstPull = useIsFirstSync();
  const news = useLabNews(useCurrentMinute());
  const lostIds = useLostResultIds();
  const uploads = useUploads();
  useStatusPolling(records);

  const belongs = (candidate: unknown): boolean => goalId === undefined || candidate === goalId;
  const onTheirWay = uploads.flatMap((upload) => {
    const { id, labRequest } = upload;
    if (!labRequest || !belongs(labRequest.goalId) || records.some((result) => result.id === id)) return [];
    return { id, sampleDate: labRequest.sampleDate, upload };
  });
  const arrived = records
    .filter((result) => belongs(result.goalId))
    .sort(unfinishedThenNewest)
    .map((result) => {
      const { id, sampleDate } = result;
      return { id, sampleDate, result, isNew: news.includes(result), isLost: lostIds.includes(id) };
    });
  return { entries: [...onTheirWay, ...arrived], isLoading: !loaded || isFirstPull };
}
