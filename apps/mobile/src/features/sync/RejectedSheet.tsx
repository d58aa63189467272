import { useState, type ReactElement } from 'react';

import { Banner, Button, Card, Column, confirm, Sheet, Text } from '@/components';
import { describeError } from '@/core/errors';
import { formatCount } from '@/core/format';
import type { Rejection } from '@/data/pusher';
import { discardRejected, resendRejected, useSyncStatus } from '@/state/sync';

import { KIND_LABELS, wordsOf } from './wording';

const MAX_LISTED = 20;

function RejectionCard({ kind, version, reason }: Rejection): ReactElement {
  const wording = wordsOf(version);
  return (
    <Card>
      <Column gap="xs">
        <Text variant="overline">{KIND_LABELS[kind]}</Text>
        {wording !== undefined && <Text numberOfLines={3}>{wording}</Text>}
        <Text variant="caption" color="caution">
          {reason}
        </Text>
      </Column>
    </Card>
  );
}

async function discardIfConfirmed(): Promise<void> {
  const isSure = await confirm({
    title: 'Discard these changes?',
    message: 'They exist only on this device, and can’t be brought back.',
    confirmLabel: 'Discard',
    destructive: true,
  });
  if (isSure) await discardRejected();
}

export function RejectedSheet({ visible, onClose }: { visible: boolean; onClose: () => void }): ReactElement {
  const rejected = useSyncStatus((status) => status.rejected);
  const [failure, setFailure] = useState<string | null>(null);
  const discard = (): void =>
    void discardIfConfirmed().catch((error: unknown) => setFailure(describeError(error)));
  const footer = (
    <Column gap="sm">
      <Button label="Send again" onPress={() => void resendRejected()} />
      <Button label="Discard changes" variant="danger" onPress={discard} />
    </Column>
  );
  return (
    <Sheet visible={visible} title="Changes not synced" onClose={onClose} footer={footer}>
      {failure !== null && <Banner tone="error" message={failure} />}
      <Text color="textSecondary">Your other devices don’t have these yet. Editing one sends it again.</Text>
      {rejected.slice(0, MAX_LISTED).map((rejection) => (
        <RejectionCard key={rejection.version.id} {...rejection} />
      ))}
      {rejected.length > MAX_LISTED && (
        <Text variant="caption">And {formatCount(rejected.length - MAX_LISTED, 'more change')}.</Text>
      )}
    </Sheet>
  );
}
