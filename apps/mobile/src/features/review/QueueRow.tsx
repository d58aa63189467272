import { panelsLabel, type QueueEntry, referenceOf } from '@steadwell/domain/labs';
import { MINUTE_MS } from '@steadwell/domain/time';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Badge, ListRow, Row } from '@/components';
import { formatCount, formatDateTime } from '@/core/format';
import { useCurrentMinute } from '@/hooks/useClock';

function standing({ reviewedAt, waitingSince }: QueueEntry, now: Date): string {
  if (reviewedAt !== null) return `Approved ${formatDateTime(reviewedAt)}`;
  const isNew = now.getTime() - Date.parse(waitingSince) < MINUTE_MS;
  return `Waiting ${isNew ? 'under a minute' : formatDistanceStrict(waitingSince, now, { roundingMethod: 'floor' })}`;
}

export function QueueRow({ entry }: { readonly entry: QueueEntry }): ReactElement {
  const { id, critical, amending, rowCount, outOfRangeCount, doubtfulCount } = entry;
  return (
    <ListRow
      card
      icon={critical ? 'warning' : 'flask-outline'}
      tone={critical ? 'error' : 'action'}
      title={standing(entry, useCurrentMinute())}
      subtitle={`${referenceOf(id)} · ${panelsLabel(entry.panels)}`}
      onPress={() => router.push(`/review/${id}`)}
    >
      <Row wrap gap="xs">
        {critical && <Badge tone="error" label="Critical value" />}
        {amending && <Badge tone="info" icon="create-outline" label="Amendment not approved" />}
        <Badge label={formatCount(rowCount, 'result')} />
        {outOfRangeCount > 0 && <Badge tone="caution" label={`${outOfRangeCount} out of range`} />}
        {doubtfulCount > 0 && <Badge tone="info" icon="eye-outline" label={`${doubtfulCount} to check`} />}
      </Row>
    </ListRow>
  );
}
