import { ALREADY_UPLOADED, labRequestSchema, type LabResult } from '@steadwell/domain/labs';
import { useMutation } from '@tanstack/react-query';
import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useCallback } from 'react';

import { AbsentRecordScreen, Banner } from '@/components';
import { describeError } from '@/core/errors';
import { markSeen } from '@/state/labNews';
import { interpretDocuments, useLostResultIds } from '@/state/labResults';
import { useRecord } from '@/state/records';
import { useSyncStatus } from '@/state/sync';
import { useUploadOutcome, useUploads } from '@/state/uploads';

import { QueuedUpload } from './QueuedUpload';
import { ReadyReport } from './ReadyReport';
import { UnfinishedResult } from './UnfinishedResult';

function LostNotice({ result }: { readonly result: LabResult }): ReactElement | null {
  const resend = useMutation({ mutationFn: () => interpretDocuments(labRequestSchema.parse(result)) });
  if (!useLostResultIds().includes(result.id)) return null;
  return (
    <>
      <Banner
        tone="caution"
        title="The server no longer has this result"
        message="It was restored from an older backup, so only this device has a copy. If you send the report again, it is read and reviewed anew, and replaces this copy."
        action={{ label: 'Send it again', onPress: () => resend.mutate() }}
      />
      {resend.error && <Banner tone="error" message={describeError(resend.error)} />}
    </>
  );
}

export function LabResultScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const upload = useUploads().find((queued) => queued.id === id);
  const outcome = useUploadOutcome(id);
  const { record: result, loaded } = useRecord('lab-results', outcome?.labResultId ?? id);
  const mayStillArrive = useSyncStatus((status) => !result && status.phase === 'syncing');

  useFocusEffect(
    useCallback(() => {
      if (result) markSeen([result]);
    }, [result]),
  );

  if (result) {
    const Result = result.status === 'ready' ? ReadyReport : UnfinishedResult;
    const notices = (
      <>
        {outcome?.alreadyUploaded && (
          <Banner icon="copy" message={`${ALREADY_UPLOADED} This is its result.`} />
        )}
        <LostNotice result={result} />
      </>
    );
    return <Result result={result} notices={notices} />;
  }
  if (upload) return <QueuedUpload upload={upload} />;
  return <AbsentRecordScreen title="Lab result" backTo="/labs" isLoading={!loaded || mayStillArrive} />;
}
