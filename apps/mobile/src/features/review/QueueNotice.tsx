import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Badge, ListRow } from '@/components';
import { formatCount } from '@/core/format';

import { useQueue } from './useReview';

const POLL_MS = 60_000;

/** A specialist's way from Today into their queue. */
export function QueueNotice(): ReactElement {
  const { data } = useQueue('in_review', '', POLL_MS);
  const criticalCount = data?.filter(({ critical }) => critical).length ?? 0;
  return (
    <ListRow
      card
      icon="file-tray-full-outline"
      tone={criticalCount > 0 ? 'error' : 'action'}
      title="Review lab reports"
      subtitle={data && (data.length > 0 ? `${formatCount(data.length, 'report')} waiting` : 'None waiting')}
      onPress={() => router.push('/review')}
    >
      {criticalCount > 0 && <Badge tone="error" icon="warning" label={`${criticalCount} critical`} />}
    </ListRow>
  );
}
