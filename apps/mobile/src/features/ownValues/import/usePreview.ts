import {
  type Answers,
  type FileValues,
  type Preview,
  previewOf,
  readValues,
  type Source,
} from '@steadwell/importer';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { deviceZone } from '@/core/calendar';
import { loadRecords, serverNow } from '@/state/records';
import { loadTrends } from '@/state/trends';

export interface ChosenFile {
  readonly id: string;
  readonly name: string;
  readonly source: Source;
}

export type FilePreview = Preview & Pick<FileValues, 'questions' | 'skipped'>;

async function preview(source: Source, answers: Answers): Promise<FilePreview> {
  const zone = deviceZone();
  const read = await readValues(source, { clock: { now: serverNow(), zone }, answers });
  const held = { points: (await loadTrends()).points, measurements: await loadRecords('measurements') };
  return { ...(await previewOf(read, held, zone)), questions: read.questions, skipped: read.skipped };
}

/** After an answer, the last preview stays on show until the next is ready. */
export function usePreview({ id, source }: ChosenFile, answers: Answers): UseQueryResult<FilePreview> {
  return useQuery({
    queryKey: ['import-preview', id, answers],
    queryFn: () => preview(source, answers),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    staleTime: Infinity,
    gcTime: 0,
  });
}
