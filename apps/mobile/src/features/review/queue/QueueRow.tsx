import { isSameDay, panelsLabel, type QueueEntry, referenceOf, type WorkKind } from '@steadwell/domain/labs';
import { MINUTE_MS } from '@steadwell/domain/time';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Badge, type IconName, ListRow, Row } from '@/components';
import { dotted, formatCount, formatDateTime } from '@/core/format';
import { useCurrentMinute } from '@/hooks/useClock';

import { UrgencyBadge } from '../UrgencyBadge';
import { hrefOf } from './useQueue';

const WORK_LOOKS: Readonly<Record<WorkKind, { lead: string; icon: IconName }>> = {
  review: { lead: 'Waiting', icon: 'flask-outline' },
  amendment: { lead: 'Amendment, waiting', icon: 'create-outline' },
  question: { lead: 'Question, waiting', icon: 'chatbubble-outline' },
  unopened: { lead: 'Not opened for', icon: 'call-outline' },
};

function standing({ work, reviewedAt, waitingSince, reportCount }: QueueEntry, now: Date): string {
  if (work === null) return `Approved ${formatDateTime(reviewedAt ?? waitingSince)}`;
  const isNew = now.getTime() - Date.parse(waitingSince) < MINUTE_MS;
  const wait = isNew
    ? 'under a minute'
    : formatDistanceStrict(waitingSince, now, { roundingMethod: 'floor' });
  return `${reportCount > 1 ? `${reportCount} reports, waiting` : WORK_LOOKS[work].lead} ${wait}`;
}

interface QueueRowProps {
  readonly entry: QueueEntry;
  readonly above: QueueEntry | undefined;
}

export function QueueRow({ entry, above }: QueueRowProps): ReactElement {
  const { id, work, urgency, openedBy, rowCount, outOfRangeCount, doubtfulCount } = entry;
  return (
    <ListRow
      card
      icon={entry.reportCount > 1 ? 'albums-outline' : WORK_LOOKS[work ?? 'review'].icon}
      tone={work !== null && isSameDay(urgency) ? 'error' : 'action'}
      title={standing(entry, useCurrentMinute())}
      subtitle={dotted(
        referenceOf(id),
        panelsLabel(entry.panels),
        rowCount > 0 && formatCount(rowCount, 'result'),
      )}
      onPress={() => router.push(hrefOf(entry))}
    >
      <Row wrap gap="xs">
        {(work !== 'question' || urgency !== 'routine') && <UrgencyBadge urgency={urgency} />}
        {outOfRangeCount > 0 && <Badge tone="caution" label={`${outOfRangeCount} out of range`} />}
        {doubtfulCount > 0 && <Badge tone="info" icon="eye-outline" label={`${doubtfulCount} to check`} />}
        {entry.awaitsAnswer && <Badge icon="chatbubble-outline" label="Patient was asked" />}
        {above?.patientRef === entry.patientRef && <Badge icon="arrow-up" label="Same patient" />}
        {openedBy !== null && (
          <Badge tone="action" icon="person" label={`Open with ${openedBy}`} maxLines={1} />
        )}
      </Row>
    </ListRow>
  );
}
