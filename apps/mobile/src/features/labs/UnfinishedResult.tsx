import { failureCause, type LabResult, referenceOf, STATUS_LABELS } from '@steadwell/domain/labs';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { Banner, Button, Card, IconTile, Screen, Text } from '@/components';
import { describeError } from '@/core/errors';
import { formatDate } from '@/core/format';
import { retryLabResult, useLostResultIds, useStatusPolling } from '@/state/labResults';

import { DeleteResultButton } from './DeleteResultButton';
import { OriginalFiles } from './OriginalFiles';
import { DoNotWait, StatusLine } from './StatusLine';

interface ResultProps {
  readonly result: LabResult;
}

function Failure({ result }: ResultProps): ReactElement {
  const retry = useMutation({ mutationFn: () => retryLabResult(result.id) });
  const goal = result.goalId === null ? '' : `?goalId=${result.goalId}`;
  return (
    <Card>
      <IconTile name="alert-circle" tone="error" />
      <Text variant="heading" role="heading">
        {STATUS_LABELS.failed}
      </Text>
      <Text>{failureCause(result.error ?? '')}</Text>
      <Text variant="caption">A retry looks at each page more closely, so it takes a little longer.</Text>
      {retry.error && <Banner tone="error" message={describeError(retry.error)} />}
      <Button label="Retry" icon="refresh" busy={retry.isPending} onPress={() => retry.mutate()} />
      <Button
        label="Upload another file"
        variant="tinted"
        onPress={() => router.push(`/labs/upload${goal}`)}
      />
    </Card>
  );
}

/** A result that the server has, and that isn't ready. */
export function UnfinishedResult({
  result,
  notices,
}: ResultProps & { readonly notices: ReactNode }): ReactElement {
  const isLost = useLostResultIds().includes(result.id);
  useStatusPolling([result]);
  return (
    <Screen
      title="Lab result"
      subtitle={`Sample taken ${formatDate(result.sampleDate)}`}
      backTo="/labs"
      actions={<DeleteResultButton id={result.id} />}
    >
      {notices}
      {!isLost &&
        (result.status === 'failed' ? <Failure result={result} /> : <StatusLine status={result.status} />)}
      <DoNotWait />
      <OriginalFiles result={result} />
      <Text variant="caption" selectable>
        Reference {referenceOf(result.id)}
      </Text>
    </Screen>
  );
}
