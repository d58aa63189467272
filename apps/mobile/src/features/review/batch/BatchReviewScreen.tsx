import type { BatchReview, Review } from '@steadwell/domain/labs';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';
import { type FlatList, StyleSheet } from 'react-native';

import { Banner, Button, Column, EmptyState, ErrorState, Row, Screen, SkeletonList } from '@/components';
import { describeError, isRefusal } from '@/core/errors';
import { formatCount, formatDate } from '@/core/format';
import { goBack } from '@/core/navigation';
import { BatchSummaryCard } from '@/features/labs/batch/BatchSummaryCard';
import { reviewApi } from '@/services/api/reviewApi';

import { type Desk, DeskContext, type OpenSheet, useNewDesk } from '../desk/deskContext';
import { DoubtCard, reportDoubts } from '../desk/DoubtCard';
import { DateMismatch } from '../desk/Notices';
import { PatientCard } from '../desk/PatientCard';
import { ThreadCard } from '../desk/ThreadCard';
import { usePresence } from '../desk/usePresence';
import { PageSheet } from '../original/PageSheet';
import { DeskSheets } from '../sheets/DeskSheets';
import { BATCH_KEY, WHILE_SHOWN } from '../useReview';
import { BatchApproval } from './BatchApproval';
import { BatchGrid } from './BatchGrid';

/** What one report of the batch needs said or settled, and its sheets. */
function Member({ review, sheet, openSheet }: Pick<Desk, 'review' | 'sheet' | 'openSheet'>): ReactElement {
  return (
    <DeskContext value={useNewDesk(review, sheet, openSheet)}>
      {reportDoubts(review).map((doubt) => (
        <DoubtCard
          key={doubt.id}
          doubt={doubt}
          lead={doubt.kind === 'undated' ? 'No date' : formatDate(review.sampleDate)}
        />
      ))}
      <DateMismatch />
      <ThreadCard />
      <PageSheet />
      <DeskSheets onDone={() => openSheet(null)} />
    </DeskContext>
  );
}

function Batch({
  batch,
  newest,
  reload,
}: {
  readonly batch: BatchReview;
  readonly newest: Review;
  readonly reload: () => void;
}): ReactElement {
  const { reports, beingRead } = batch;
  const grid = useRef<FlatList<Review>>(null);
  const [open, setOpen] = useState<{ id: string; sheet: OpenSheet | null }>();
  const [seenCount, setSeenCount] = useState(0);
  const colleague = (usePresence(newest) ?? newest).openedBy;
  const showMore = (): void => grid.current?.scrollToIndex({ index: seenCount, animated: false });
  const footer = (
    <BatchApproval
      batch={batch}
      unseenCount={reports.length - seenCount}
      onShowMore={showMore}
      onCheck={(id, rowId) => setOpen({ id, sheet: { name: 'row', rowId } })}
      onOutOfDate={reload}
    />
  );

  return (
    <Screen
      wide
      title={`${formatCount(reports.length, 'report')} of one patient`}
      backTo="/review"
      footer={footer}
    >
      {colleague !== null && <Banner icon="person" message={`${colleague} has this batch open too.`} />}
      {beingRead > 0 && (
        <Banner
          icon="scan"
          message={`${formatCount(beingRead, 'more file is', 'more files are')} still being read, and may hold newer values.`}
          action={{ label: 'Look again', onPress: reload }}
        />
      )}
      {reports.map((review) => (
        <Member
          key={review.id}
          review={review}
          sheet={open?.id === review.id ? open.sheet : null}
          openSheet={(sheet) => setOpen({ id: review.id, sheet })}
        />
      ))}
      <Row wrap gap="md" align="flex-start">
        <Column style={styles.grid}>
          <BatchGrid
            reports={reports}
            listRef={grid}
            onOpen={({ id }, row) => setOpen({ id, sheet: { name: 'row', rowId: row.id } })}
            onSeen={(count) => setSeenCount((before) => Math.max(before, count))}
          />
        </Column>
        <Column style={styles.overview}>
          <PatientCard review={newest} />
          <BatchSummaryCard reports={reports} />
          <Button
            compact
            variant="tinted"
            label={newest.note === '' ? 'Add a note' : 'Edit the note'}
            onPress={() => setOpen({ id: newest.id, sheet: { name: 'note' } })}
          />
        </Column>
      </Row>
    </Screen>
  );
}

export function BatchReviewScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  // While one of its reports is open, each edit there would load all of them again.
  const { data, error, refetch } = useQuery({
    ...WHILE_SHOWN,
    queryKey: [BATCH_KEY, id],
    queryFn: () => reviewApi.batch(id),
    enabled: useIsFocused(),
  });
  const newest = data?.reports[0];
  const isGone = isRefusal(error, 'not_found') || (data && !newest);
  if (data && newest && !isGone) return <Batch batch={data} newest={newest} reload={() => void refetch()} />;
  return (
    <Screen title="Batch" backTo="/review">
      {isGone && (
        <EmptyState
          icon="checkmark-done-outline"
          title="Nothing to approve here"
          message="No report of this batch is waiting."
          action={{ label: 'Back to the queue', onPress: () => goBack('/review') }}
        />
      )}
      {!isGone &&
        (error ? (
          <ErrorState message={describeError(error)} onRetry={() => refetch()} />
        ) : (
          <SkeletonList rows={6} />
        ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 20, flexShrink: 1, flexBasis: 560 },
  overview: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
});
