import type { QueueList, QueueSummary } from '@steadwell/domain/labs';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import {
  Banner,
  Button,
  EmptyState,
  ErrorState,
  type Option,
  SearchField,
  SkeletonList,
  Text,
} from '@/components';
import { ListScreen } from '@/components/screen/ListScreen';
import { Segments } from '@/components/Segments';
import { describeError } from '@/core/errors';
import { dotted, formatCount } from '@/core/format';
import { useKeys } from '@/features/labs/useKeys';

import { QueueRow } from './QueueRow';
import { hrefOf, isFree, useQueue, useQueueSummary } from './useQueue';

const MORE = 'more';

const WHEN_EMPTY = {
  in_review: {
    icon: 'checkmark-done-outline',
    title: 'Nothing to review',
    message: 'New reports and questions appear here. You get an e-mail at once when one is urgent.',
  },
  unopened: {
    icon: 'checkmark-done-outline',
    title: 'All urgent results were opened',
    message: 'An urgent result stays here until its patient opens it, or you reach them.',
  },
  ready: {
    icon: 'search-outline',
    title: 'No approved reports found',
    message: 'To amend a report, search for the reference shown on the patient’s result.',
  },
} as const;

function listsOf(summary: QueueSummary | undefined, shown: QueueList): Option<QueueList>[] {
  const offersUnopened = Boolean(summary?.unopened) || shown === 'unopened';
  return [
    { value: 'in_review', label: 'Waiting' },
    ...(offersUnopened ? [{ value: 'unopened', label: 'Not opened' } as const] : []),
    { value: 'ready', label: 'Approved' },
  ];
}

function uneditedLine({ approved, approvedUnedited }: QueueSummary): string {
  return `In the last 30 days, ${approvedUnedited} of ${formatCount(approved, 'draft')} went out unedited.`;
}

export function QueueScreen(): ReactElement {
  const [list, setList] = useState<QueueList>('in_review');
  const [typed, setTyped] = useState('');
  const { data: summary, error: summaryError, refetch: refetchSummary } = useQueueSummary();
  const queue = useQueue(list, list === 'ready' ? typed : '');
  const { data: entries = [], error } = queue;
  const refresh = useMutation({ mutationFn: () => Promise.all([refetchSummary(), queue.refetch()]) });
  const first = entries.find(isFree);
  useKeys(({ key, within }) =>
    first && key === 'Enter' && within === 'page' ? () => router.push(hrefOf(first)) : undefined,
  );
  const trouble = queue.data && (error ?? summaryError);
  const whileMissing = error ? (
    <ErrorState message={describeError(error)} onRetry={() => refresh.mutate()} />
  ) : (
    <SkeletonList />
  );

  return (
    <ListScreen
      title="Review queue"
      subtitle={
        summary && dotted(`${summary.waiting} waiting`, summary.urgent > 0 && `${summary.urgent} urgent`)
      }
      backTo="/profile"
      refreshing={refresh.isPending}
      onRefresh={() => refresh.mutate()}
      header={
        <>
          <Segments label="Reports" options={listsOf(summary, list)} value={list} onChange={setList} />
          {list === 'ready' && <SearchField label="Search by reference" value={typed} onChange={setTyped} />}
          {summary && summary.unopened > 0 && list === 'in_review' && (
            <Banner
              tone="error"
              icon="call"
              message={`${formatCount(summary.unopened, 'urgent result has', 'urgent results have')} not been opened by the patient.`}
              action={{ label: 'See whom to call', onPress: () => setList('unopened') }}
            />
          )}
          {trouble && (
            <Banner tone="caution" title="This list may be out of date" message={describeError(trouble)} />
          )}
          {list === 'ready' && summary && summary.approved > 0 && (
            <Text variant="caption">{uneditedLine(summary)}</Text>
          )}
        </>
      }
      data={queue.hasNextPage ? ([...entries, MORE] as const) : entries}
      extraData={entries}
      keyExtractor={(entry) => (entry === MORE ? entry : entry.id)}
      getItemType={(entry) => typeof entry}
      renderItem={(entry, index) =>
        entry === MORE ? (
          <Button
            label="Show more"
            variant="tinted"
            busy={queue.isFetchingNextPage}
            onPress={() => queue.fetchNextPage()}
          />
        ) : (
          <QueueRow entry={entry} above={entries[index - 1]} />
        )
      }
      empty={queue.data ? <EmptyState {...WHEN_EMPTY[list]} /> : whileMissing}
    />
  );
}
