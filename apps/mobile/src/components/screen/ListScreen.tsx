import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../theme';
import { type FrameProps, pageColumn, useEndPadding, useTitleScroll } from './frame';
import { PageTitle } from './PageTitle';
import { ScreenFrame } from './ScreenFrame';
import { scrollerProps } from './scrollerProps';

/** By default FlashList holds the rows in view still, which would hide one that is added above them. */
const SHOW_NEW_ROWS = { disabled: true };
/** FlashList's default on phones. In a browser it would draw twice as far out of sight. */
const DRAW_DISTANCE = 250;

interface ListScreenProps<Item> extends FrameProps {
  readonly data: readonly Item[];
  readonly renderItem: (item: Item, index: number) => ReactNode;
  readonly keyExtractor: (item: Item, index: number) => string;
  readonly getItemType?: (item: Item) => string;
  /** Scrolls with the list, under the title. */
  readonly header?: ReactNode;
  readonly empty?: ReactNode;
  readonly extraData?: unknown;
}

/** A `Screen` for a list of any length: only the rows in view are drawn. */
export function ListScreen<Item>(props: ListScreenProps<Item>): ReactElement {
  const { data, renderItem, keyExtractor, getItemType, header, empty, extraData, ...frame } = props;
  const { isPastTitle, onScroll } = useTitleScroll();
  const paddingBottom = useEndPadding(frame);
  const column = pageColumn(frame);
  return (
    <ScreenFrame frame={frame} barTitle={isPastTitle ? 'echo' : 'none'}>
      <FlashList
        {...scrollerProps}
        data={data}
        extraData={extraData}
        keyExtractor={keyExtractor}
        getItemType={getItemType}
        renderItem={({ item, index }) => <View style={[column, styles.item]}>{renderItem(item, index)}</View>}
        ListHeaderComponent={
          <View style={[column, styles.header]}>
            <PageTitle {...frame} />
            {header}
          </View>
        }
        ListEmptyComponent={<View style={column}>{empty}</View>}
        maintainVisibleContentPosition={SHOW_NEW_ROWS}
        drawDistance={DRAW_DISTANCE}
        onScroll={onScroll}
        onRefresh={frame.onRefresh}
        refreshing={frame.refreshing ?? false}
        contentContainerStyle={{ paddingBottom }}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingTop: space.xs, paddingBottom: space.md },
  item: { paddingBottom: space.sm },
});
