import { failureCause, type LabResult, referenceOf, STATUS_LABELS } from '@steadwell/domain/labs';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { Banner, Button, Card, IconTile, Screen, Text } from '@/components';
import { describeError } from '@/core/errors';
import { formatDate } from '@/core/format';
import { retryLabResult, useLostResultIds, useStatusPolling } from '@/state/labResults';

import { DeleteResultButton } from '../DeleteResultButton';
import { OriginalFiles } from '../OriginalFiles';
import { uploadAgain } from '../ResultNotices';
import { DateQuestion } from './DateQuestion';
import { DoNotWait, StatusLine } from './StatusLine';

function Failure({ result }: { readonly result: LabResult }): ReactElement {
  const retry = useMutation({ mutationFn: () => retryLabResult(result.id) });
  const { sentBack } = result;
  return (
    <Card>
      <IconTile name="alert-circle" tone="error" />
      <Text variant="heading" role="heading">
        {sentBack ? 'Please send another file' : STATUS_LABELS.failed}
      </Text>
      <Text>{failureCause(result.error ?? '')}</Text>
      {!sentBack && (
        <>
          <Text variant="caption">A retry looks at each page more closely, so it takes a little longer.</Text>
          {retry.error && <Banner tone="error" message={describeError(retry.error)} />}
          <Button label="Retry" icon="refresh" busy={retry.isPending} onPress={() => retry.mutate()} />
        </>
      )}
      <Button
        label="Upload another file"
        variant={sentBack ? 'filled' : 'tinted'}
        onPress={() => uploadAgain(result)}
      />
    </Card>
  );
}

interface UnfinishedResultProps {
  readonly result: LabResult;
  readonly notices: ReactNode;
  readonly conversation: ReactNode;
}

/** A result that the server has, and that isn't ready. */
export function UnfinishedResult({ result, notices, conversation }: UnfinishedResultProps): ReactElement {
  const { id, status, undated, progress } = result;
  const isLost = useLostResultIds().includes(id);
  const isAsked = result.thread?.at(-1)?.from === 'reviewer';
  useStatusPolling([result]);
  return (
    <Screen
      title="Lab result"
      subtitle={undated ? result.fileName : `Sample taken ${formatDate(result.sampleDate)}`}
      backTo="/labs"
      actions={<DeleteResultButton id={id} />}
    >
      {notices}
      {isAsked && conversation}
      {!isLost && undated && status === 'in_review' && <DateQuestion result={result} />}
      {!isLost &&
        (status === 'failed' ? (
          <Failure result={result} />
        ) : (
          <StatusLine status={status} progress={progress} />
        ))}
      <DoNotWait />
      {!isAsked && conversation}
      <OriginalFiles result={result} />
      <Text variant="caption" selectable>
        Reference {referenceOf(id)}
      </Text>
    </Screen>
  );
}
