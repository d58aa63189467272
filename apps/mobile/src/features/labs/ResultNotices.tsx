import { labRequestSchema, type LabResult } from '@steadwell/domain/labs';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner, ListRow } from '@/components';
import { toCalendarDate } from '@/core/calendar';
import { describeError } from '@/core/errors';
import { formatCount, formatDate } from '@/core/format';
import { interpretDocuments, useLostResultIds } from '@/state/labResults';
import { useRecords } from '@/state/records';

interface ResultProps {
  readonly result: LabResult;
}

/** The new file takes the place of what could not be read. For an approved result it makes a result of its own. */
export function uploadAgain({ id, goalId, status }: LabResult): void {
  router.push({
    pathname: '/labs/upload',
    params: { ...(status !== 'ready' && { replaces: id }), ...(goalId && { goalId }) },
  });
}

function LostNotice({ result }: ResultProps): ReactElement | null {
  const sampleDate = result.undated ? null : result.sampleDate;
  const request = labRequestSchema.safeParse({ ...result, sampleDate }).data;
  const resend = useMutation({ mutationFn: interpretDocuments });
  if (!useLostResultIds().includes(result.id)) return null;
  const again = request
    ? ' If you send the report again, it is read and reviewed anew, and replaces this copy.'
    : '';
  return (
    <>
      <Banner
        tone="caution"
        title="The server no longer has this result"
        message={`It was restored from an older backup, so only this device has a copy.${again}`}
        action={request && { label: 'Send it again', onPress: () => resend.mutate(request) }}
      />
      {resend.error && <Banner tone="error" message={describeError(resend.error)} />}
    </>
  );
}

function UnreadPages({ result }: ResultProps): ReactElement | null {
  const { unreadPages = [], status } = result;
  if (unreadPages.length === 0) return null;
  const it = unreadPages.length === 1 ? 'it' : 'them';
  const consequence =
    status === 'ready'
      ? 'Results printed there may be missing here.'
      : `If there are results on ${it}, send ${it} again.`;
  return (
    <Banner
      tone="caution"
      icon="document-outline"
      message={[...unreadPages.map(({ message }) => message), consequence].join(' ')}
      action={{
        label: unreadPages.length === 1 ? 'Send that page again' : 'Send those pages again',
        onPress: () => uploadAgain(result),
      }}
    />
  );
}

export function BatchLink({ result: { id, batchId } }: ResultProps): ReactElement | null {
  const { records } = useRecords('lab-results');
  const others = records.filter(
    (other) => batchId !== undefined && other.batchId === batchId && other.id !== id,
  );
  if (others.length === 0) return null;
  return (
    <ListRow
      card
      icon="albums-outline"
      title={`Sent with ${formatCount(others.length, 'other report')}`}
      onPress={() => router.dismissTo(`/labs/batch/${batchId}`)}
    />
  );
}

/** What a patient should know before reading a result. */
export function ResultNotices({ result }: ResultProps): ReactElement {
  const { amendedAt, amendments = [], reviewerName = 'A specialist' } = result;
  return (
    <>
      {amendedAt !== undefined && (
        <Banner
          icon="create"
          title={`Amended on ${formatDate(toCalendarDate(amendedAt))}`}
          message={[`${reviewerName} corrected this report after you first got it.`, ...amendments].join(
            '\n',
          )}
        />
      )}
      <UnreadPages result={result} />
      <LostNotice result={result} />
    </>
  );
}
