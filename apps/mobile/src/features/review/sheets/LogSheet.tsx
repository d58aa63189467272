import type { LoggedAction } from '@steadwell/domain/labs';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ErrorState, ListGroup, ListRow, Sheet, SkeletonList } from '@/components';
import { describeError } from '@/core/errors';
import { formatDateTime } from '@/core/format';
import { reviewApi } from '@/services/api/reviewApi';

import { useDesk } from '../desk/deskContext';
import { WHILE_SHOWN } from '../useReview';

const ACTION_LABELS: Readonly<Record<LoggedAction, string>> = {
  opened: 'Opened',
  viewed_page: 'Viewed',
  edited: 'Edited',
  approved: 'Approved',
  amended: 'Approved an amendment',
  discarded: 'Discarded an amendment',
  sent_back: 'Sent back',
  wrote: 'Wrote to the patient',
  closed: 'Taken off the queue',
};

export function LogSheet(): ReactElement {
  const { review, openSheet } = useDesk();
  const { id } = review;
  const log = useQuery({ ...WHILE_SHOWN, queryKey: ['review-log', id], queryFn: () => reviewApi.log(id) });
  return (
    <Sheet visible title="History" onClose={() => openSheet(null)}>
      {log.isPending && <SkeletonList rows={3} />}
      {log.error && <ErrorState message={describeError(log.error)} onRetry={() => log.refetch()} />}
      {log.data && (
        <ListGroup>
          {log.data.map(({ at, reviewer, action, detail }, index) => (
            <ListRow
              key={index}
              title={`${ACTION_LABELS[action]} ${detail ?? ''}`.trim()}
              subtitle={`${formatDateTime(at)} · ${reviewer}`}
            />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}
