import { ALREADY_UPLOADED } from '@steadwell/domain/labs';
import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useCallback } from 'react';

import { AbsentRecordScreen, Banner } from '@/components';
import { markSeen, useOpeningReceipts } from '@/state/labNews';
import { useRecord } from '@/state/records';
import { useSyncStatus } from '@/state/sync';
import { useUploadOutcome, useUploads } from '@/state/uploads';

import { QueuedUpload } from './QueuedUpload';
import { ReadyReport } from './result/ReadyReport';
import { BatchLink, ResultNotices } from './ResultNotices';
import { ResultThread } from './thread/ResultThread';
import { UnfinishedResult } from './waiting/UnfinishedResult';

export function LabResultScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const upload = useUploads().find((queued) => queued.id === id || queued.labRequest?.replaces === id);
  const outcome = useUploadOutcome(id);
  const { record: result, loaded } = useRecord('lab-results', outcome?.labResultId ?? id);
  const mayStillArrive = useSyncStatus((status) => !result && status.phase === 'syncing');

  useOpeningReceipts();
  useFocusEffect(
    useCallback(() => {
      if (result) markSeen([result]);
    }, [result]),
  );

  if (upload && (!result || upload.id !== id)) return <QueuedUpload upload={upload} />;
  if (!result)
    return <AbsentRecordScreen title="Lab result" backTo="/labs" isLoading={!loaded || mayStillArrive} />;

  const Result = result.status === 'ready' ? ReadyReport : UnfinishedResult;
  return (
    <Result
      result={result}
      notices={
        <>
          {outcome?.alreadyUploaded && (
            <Banner
              icon="copy"
              message={`${ALREADY_UPLOADED} This is its result. Anything that you added goes to the specialist.`}
            />
          )}
          <ResultNotices result={result} />
        </>
      }
      conversation={
        <>
          <ResultThread result={result} />
          <BatchLink result={result} />
        </>
      }
    />
  );
}
