import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, Column, IconButton, Screen, space } from '@/components';
import { describeError } from '@/core/errors';

import { DecisionButtons } from '../desk/DecisionButtons';
import { useDesk } from '../desk/deskContext';
import { deskFrame } from '../desk/deskFrame';
import { DoubtCard, reportDoubts } from '../desk/DoubtCard';
import { Notices } from '../desk/Notices';
import { PatientCard } from '../desk/PatientCard';
import { doubtsAbout } from '../desk/rowOrder';
import { ThreadCard } from '../desk/ThreadCard';
import { useDecision } from '../desk/useDecision';
import { PageSheet } from '../original/PageSheet';
import { useCrops } from '../original/useCrops';
import type { NextWork } from '../useNextWork';
import { type ReviewItem, reviewItems } from './reviewItems';
import { ReviewList } from './ReviewList';

/** One column, in which each row sits under the line that it was read from. */
export function PhoneDesk(next: NextWork): ReactElement {
  const desk = useDesk();
  const { review, rows, unseenCount, openSheet, showPlace } = desk;
  const list = useRef<FlashListRef<ReviewItem>>(null);
  const decision = useDecision(next);
  const crops = useCrops(review);
  const items = reviewItems(desk);

  function showHindrance(): void {
    if (reportDoubts(review).length > 0) return list.current?.scrollToOffset({ offset: 0 });
    const row = rows.find((each) => doubtsAbout(review, each).length > 0) ?? rows[rows.length - unseenCount];
    void list.current?.scrollToIndex({ index: items.findIndex((item) => 'row' in item && item.row === row) });
  }

  const header = (
    <Column gap="sm" style={styles.header}>
      {reportDoubts(review).map((doubt) => (
        <DoubtCard key={doubt.id} doubt={doubt} />
      ))}
      <PatientCard review={review} onEditDate={() => openSheet({ name: 'date' })} />
      <Notices />
      <ThreadCard />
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
      {...deskFrame(desk)}
      scroll={false}
      actions={
        <>
          <IconButton icon="time-outline" label="History" onPress={() => openSheet({ name: 'log' })} />
          {review.pageCount > 0 && (
            <IconButton
              icon="document-text-outline"
              label="Show the original"
              onPress={() => showPlace({ page: 1 })}
            />
          )}
        </>
      }
      footer={review.work !== null && <DecisionButtons decision={decision} onShowHindrance={showHindrance} />}
    >
      <View style={styles.rows}>
        <ReviewList items={items} header={header} listRef={list} cropOf={crops.cropOf} />
      </View>
      <PageSheet />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The rows scroll right down to the footer.
  rows: { flex: 1, marginBottom: -space.lg },
  header: { paddingBottom: space.sm },
});
