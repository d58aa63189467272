import type { FlashListRef } from '@shopify/flash-list';
import { referenceOf, type Review, type ReviewChange, type ReviewRow } from '@steadwell/domain/labs';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Banner, Column, IconButton, Row, Screen, Sheet, showFailure, showToast, space } from '@/components';
import { describeError } from '@/core/errors';
import { formatCount } from '@/core/format';
import { useIsWide } from '@/hooks/useIsWide';

import { LogSheet } from './LogSheet';
import { PagePane, type PagePlace } from './PagePane';
import { PatientCard } from './PatientCard';
import { SampleDateSheet, SendBackSheet, SummarySheet } from './ReportSheets';
import { dateMismatch, ReviewFooter } from './ReviewFooter';
import { blockingIndexes, type ReviewItem, useReviewItems } from './reviewItems';
import { ReviewList } from './ReviewList';
import { RowSheet } from './RowSheet';
import { useCrops } from './useCrops';
import { useIsSaving, useReviewSteps } from './useReview';

const SHEETS = { summary: SummarySheet, date: SampleDateSheet, sendBack: SendBackSheet, log: LogSheet };
const FIRST_PAGE: PagePlace = { page: 1 };
/** Of a phone's height. */
const PAGE_SHEET_SHARE = 0.72;

interface NoticesProps {
  readonly review: Review;
  readonly onChange: (change: ReviewChange) => void;
}

function Notices({ review, onChange }: NoticesProps): ReactElement {
  const mismatch = dateMismatch(review);
  const takePrintedDate = (): void => onChange({ sampleDate: review.printedDate ?? undefined });
  return (
    <>
      {review.status === 'ready' && !review.amending && (
        <Banner
          tone="good"
          title="Approved"
          message="The patient has this version. Edit anything to start an amendment."
        />
      )}
      {review.amending && (
        <Banner
          icon="create"
          title="Amendment in progress"
          message="The patient keeps the earlier version until you approve."
        />
      )}
      {mismatch !== null && (
        <Banner
          tone="caution"
          icon="calendar"
          message={mismatch}
          action={{ label: 'Use the printed date', onPress: takePrintedDate }}
        />
      )}
    </>
  );
}

/** A report that has a draft. Every edit goes to the server at once. */
export function ReviewDesk({ review }: { readonly review: Review }): ReactElement {
  const [sheet, setSheet] = useState<keyof typeof SHEETS | null>(null);
  const [editedRowId, setEditedRowId] = useState<string | null>(null);
  const [place, setPlace] = useState<PagePlace | null>(null);
  const list = useRef<FlashListRef<ReviewItem>>(null);
  const isWide = useIsWide();
  const { height } = useWindowDimensions();
  const { edit } = useReviewSteps(review);
  const saveState = useIsSaving(review) ? 'Saving…' : 'Saved';
  const crops = useCrops(review);
  const items = useReviewItems(review);
  const blocking = blockingIndexes(items, review);

  const change = (body: ReviewChange): void => void edit(body).catch(showFailure);

  function remove({ id, name }: ReviewRow): void {
    const onUndo = (): void => change({ biomarkers: [{ id, removed: false }] });
    setEditedRowId(null);
    edit({ biomarkers: [{ id, removed: true }] }).then(
      () => showToast(`${name} removed`, { onUndo }),
      showFailure,
    );
  }

  const OpenSheet = sheet && SHEETS[sheet];
  const page = <PagePane review={review} place={place ?? FIRST_PAGE} onTurn={setPlace} />;
  const header = (
    <Column gap="sm" style={styles.header}>
      <PatientCard review={review} onEditDate={() => setSheet('date')} />
      <Notices review={review} onChange={change} />
      {crops.error && (
        <Banner
          tone="error"
          message={describeError(crops.error)}
          action={{ label: 'Load the original again', onPress: crops.retry }}
        />
      )}
    </Column>
  );
  return (
    <Screen
      title={`#${referenceOf(review.id)}`}
      subtitle={`${formatCount(review.biomarkers.length, 'result')} · ${saveState}`}
      backTo="/review"
      wide={isWide}
      scroll={false}
      actions={
        <>
          <IconButton icon="time-outline" label="History" onPress={() => setSheet('log')} />
          {!isWide && (
            <IconButton
              icon="document-text-outline"
              label="Show the original"
              onPress={() => setPlace(FIRST_PAGE)}
            />
          )}
        </>
      }
      footer={
        (review.status === 'in_review' || review.amending) && (
          <ReviewFooter
            review={review}
            blockingCount={blocking.length}
            onShowBlocking={() => void list.current?.scrollToIndex({ index: blocking[0] ?? 0 })}
            onSendBack={() => setSheet('sendBack')}
          />
        )
      }
    >
      <Row gap="lg" align="stretch" style={styles.panes}>
        {isWide && page}
        <View style={styles.rows}>
          <ReviewList
            review={review}
            items={items}
            header={header}
            listRef={list}
            cropOf={crops.cropOf}
            onChange={change}
            onEditRow={setEditedRowId}
            onRemoveRow={remove}
            onEditSummary={() => setSheet('summary')}
            onShowPage={setPlace}
          />
        </View>
      </Row>
      <Sheet visible={!isWide && place !== null} title="Original" onClose={() => setPlace(null)}>
        <View style={{ height: height * PAGE_SHEET_SHARE }}>{page}</View>
      </Sheet>
      {OpenSheet && <OpenSheet review={review} onClose={() => setSheet(null)} />}
      {editedRowId !== null && (
        <RowSheet
          review={review}
          rowId={editedRowId}
          cropOf={crops.cropOf}
          onRemove={remove}
          onClose={() => setEditedRowId(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The rows scroll right down to the footer.
  panes: { flex: 1, marginBottom: -space.lg },
  rows: { flex: 1, maxWidth: 608 },
  header: { paddingBottom: space.sm },
});
