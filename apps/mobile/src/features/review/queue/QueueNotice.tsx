import { MINUTE_MS } from '@steadwell/domain/time';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Badge, ListRow, Row } from '@/components';
import { formatCount } from '@/core/format';

import { useQueueSummary } from './useQueue';

/** A specialist's way from Today into their queue. */
export function QueueNotice(): ReactElement {
  const { data } = useQueueSummary(MINUTE_MS);
  const { waiting = 0, urgent = 0, unopened = 0 } = data ?? {};
  return (
    <ListRow
      card
      icon="file-tray-full-outline"
      tone={urgent + unopened > 0 ? 'error' : 'action'}
      title="Review lab reports"
      subtitle={data && (waiting > 0 ? `${formatCount(waiting, 'report')} waiting` : 'None waiting')}
      onPress={() => router.push('/review')}
    >
      {urgent + unopened > 0 && (
        <Row wrap gap="xs">
          {urgent > 0 && <Badge tone="error" icon="warning" label={`${urgent} urgent`} />}
          {unopened > 0 && (
            <Badge tone="error" icon="eye-off-outline" label={`${unopened} not opened by the patient`} />
          )}
        </Row>
      )}
    </ListRow>
  );
}
