import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import {
  Banner,
  ChipGroup,
  EmptyState,
  ErrorState,
  ListScreen,
  SearchField,
  SkeletonList,
} from '@/components';
import { describeError } from '@/core/errors';

import { QueueRow } from './QueueRow';
import { useQueue } from './useReview';

const QUEUE_POLL_MS = 5000;

const LISTS = [
  { value: 'in_review', label: 'Waiting' },
  { value: 'ready', label: 'Approved' },
] as const;
type ListStatus = (typeof LISTS)[number]['value'];

const WHEN_EMPTY = {
  in_review: {
    icon: 'checkmark-done-outline',
    title: 'Nothing to review',
    message: 'New reports appear here. You get an e-mail when one holds a critical value.',
  },
  ready: {
    icon: 'search-outline',
    title: 'No approved reports found',
    message: 'To amend an older report, search for the reference shown on the patient’s result.',
  },
} as const;

export function QueueScreen(): ReactElement {
  const [status, setStatus] = useState<ListStatus>('in_review');
  const [typed, setTyped] = useState('');
  const reference = status === 'ready' ? typed : '';
  const { data, error, refetch } = useQueue(status, reference, QUEUE_POLL_MS);
  const refresh = useMutation({ mutationFn: () => refetch() });
  const whileMissing = error ? (
    <ErrorState message={describeError(error)} onRetry={() => refetch()} />
  ) : (
    <SkeletonList />
  );

  return (
    <ListScreen
      title="Review queue"
      subtitle={status === 'ready' ? 'Open a report to amend it' : 'Critical values first, then the oldest'}
      backTo="/profile"
      refreshing={refresh.isPending}
      onRefresh={() => refresh.mutate()}
      header={
        <>
          <ChipGroup<ListStatus> label="Reports" options={LISTS} value={status} onChange={setStatus} />
          {status === 'ready' && (
            <SearchField label="Search by reference" value={typed} onChange={setTyped} />
          )}
          {data && error && (
            <Banner tone="caution" title="This list may be out of date" message={describeError(error)} />
          )}
        </>
      }
      data={data ?? []}
      keyExtractor={(entry) => entry.id}
      renderItem={(entry) => <QueueRow entry={entry} />}
      empty={data ? <EmptyState {...WHEN_EMPTY[status]} /> : whileMissing}
    />
  );
}
