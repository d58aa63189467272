import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReviewRow } from '@steadwell/domain/labs';
import { type ReactElement, type RefObject, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, SectionLabel, space } from '@/components';

import { useDesk } from '../desk/deskContext';
import { RemovedRow } from '../desk/RemovedRow';
import { SummaryCard } from '../desk/SummaryCard';
import type { Crop } from '../original/useCrops';
import type { ReviewItem } from './reviewItems';
import { ReviewRowCard } from './ReviewRowCard';

const VIEWABILITY = { minimumViewTime: 0, itemVisiblePercentThreshold: 30 };

interface ReviewListProps {
  readonly items: readonly ReviewItem[];
  readonly header: ReactElement;
  readonly listRef: RefObject<FlashListRef<ReviewItem> | null>;
  readonly cropOf: (row: ReviewRow) => Crop;
}

/** The draft for a normal value needs no reading as a rule, and folding it keeps 30 rows quick to scan. */
function isRoutine(row: ReviewRow): boolean {
  return row.flag === 'normal' && !row.critical && !row.explanationEdited;
}

export function ReviewList({ items, header, listRef, cropOf }: ReviewListProps): ReactElement {
  const { addRow, markSeen } = useDesk();
  const [showsAllTexts, setShowsAllTexts] = useState(false);
  const toggleTexts = {
    label: showsAllTexts ? 'Fewer explanations' : 'All explanations',
    onPress: (): void => setShowsAllTexts(!showsAllTexts),
  };

  function renderItem(item: ReviewItem): ReactElement {
    switch (item.kind) {
      case 'firstLabel':
        return <SectionLabel title="Check these first" />;
      case 'summary':
        return <SummaryCard />;
      case 'restLabel':
        return <SectionLabel title="Tap a result to edit" action={toggleTexts} />;
      case 'row':
        return (
          <ReviewRowCard
            row={item.row}
            crop={cropOf(item.row)}
            showExplanation={showsAllTexts || !isRoutine(item.row)}
          />
        );
      case 'add':
        return <Button variant="tinted" icon="add" label="Add a missing result" onPress={() => addRow()} />;
      case 'removedLabel':
        return <SectionLabel title="Removed" />;
      case 'removed':
        return <RemovedRow row={item.row} />;
    }
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={(item) => ('row' in item ? item.row.id : item.kind)}
      getItemType={(item) => item.kind}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: true }}
      viewabilityConfig={VIEWABILITY}
      onViewableItemsChanged={({ viewableItems }) => {
        const passed = items.slice(0, Math.max(-1, ...viewableItems.map(({ index }) => index ?? -1)) + 1);
        markSeen(passed.filter(({ kind }) => kind === 'row').length);
      }}
    />
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: space.sm } });
