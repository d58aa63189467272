import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { resultLabel, type Review, type ReviewChange, type ReviewRow } from '@steadwell/domain/labs';
import { type ReactElement, type RefObject, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ListRow, SectionLabel, space } from '@/components';
import { newId } from '@/core/ids';

import type { PagePlace } from './PagePane';
import type { ReviewItem } from './reviewItems';
import { ReviewRowCard } from './ReviewRowCard';
import { SummaryCard } from './SummaryCard';
import type { Crop } from './useCrops';

interface ReviewListProps {
  readonly review: Review;
  readonly items: readonly ReviewItem[];
  readonly header: ReactElement;
  readonly listRef: RefObject<FlashListRef<ReviewItem> | null>;
  readonly cropOf: (row: ReviewRow) => Crop;
  readonly onChange: (change: ReviewChange) => void;
  readonly onEditRow: (id: string) => void;
  readonly onRemoveRow: (row: ReviewRow) => void;
  readonly onEditSummary: () => void;
  readonly onShowPage: (place: PagePlace | null) => void;
}

/** The draft for a normal value needs no reading as a rule, and folding it keeps 30 rows quick to scan. */
function isRoutine(row: ReviewRow): boolean {
  return row.flag === 'normal' && !row.critical && !row.explanationEdited;
}

export function ReviewList({ review, items, header, listRef, cropOf, ...on }: ReviewListProps): ReactElement {
  const [showsAllTexts, setShowsAllTexts] = useState(false);
  const toggleTexts = {
    label: showsAllTexts ? 'Fewer explanations' : 'All explanations',
    onPress: (): void => setShowsAllTexts(!showsAllTexts),
  };

  function renderRow(row: ReviewRow): ReactElement {
    return (
      <ReviewRowCard
        row={row}
        crop={cropOf(row)}
        showExplanation={showsAllTexts || !isRoutine(row)}
        onShowPage={() => on.onShowPage(row.source)}
        onEdit={() => on.onEditRow(row.id)}
        onConfirm={() => on.onChange({ biomarkers: [{ id: row.id, confirmed: true }] })}
        onRemove={() => on.onRemoveRow(row)}
      />
    );
  }

  function renderRemoved(row: ReviewRow): ReactElement {
    const restore = (): void => on.onChange({ biomarkers: [{ id: row.id, removed: false }] });
    const button = (
      <Button compact variant="tinted" label="Restore" aria-label={`Restore ${row.name}`} onPress={restore} />
    );
    return <ListRow card title={row.name} subtitle={resultLabel(row)} trailing={button} />;
  }

  function renderItem(item: ReviewItem): ReactElement {
    switch (item.kind) {
      case 'firstLabel':
        return <SectionLabel title="Check these first" />;
      case 'summary':
        return (
          <SummaryCard
            review={review}
            onEdit={on.onEditSummary}
            onConfirm={() => on.onChange({ summaryConfirmed: true })}
          />
        );
      case 'restLabel':
        return <SectionLabel title="Tap a result to edit" action={toggleTexts} />;
      case 'row':
        return renderRow(item.row);
      case 'add':
        return (
          <Button
            variant="tinted"
            icon="add"
            label="Add a missing result"
            onPress={() => on.onEditRow(newId())}
          />
        );
      case 'removedLabel':
        return <SectionLabel title="Removed" />;
      case 'removed':
        return renderRemoved(item.row);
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
    />
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: space.sm } });
