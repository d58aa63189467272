import type { ReviewRow } from '@steadwell/domain/labs';
import { type ReactElement, useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { FlatList, Platform, View } from 'react-native';

import { corners, MIN_TARGET, OUTLINE_WIDTH, themedStyles, useTextScale } from '@/components';

import { useDesk } from '../desk/deskContext';
import { type Cell, cellText } from './cells';
import { TableHead, TableRow } from './TableRow';
import type { Cursor } from './useCursor';

/** A browser this wide has a pointer and a keyboard. A tablet has a finger. */
const ROW_HEIGHT = Platform.OS === 'web' ? 26 : MIN_TARGET;
const ROWS_DRAWN_FIRST = 32;

export function ResultsTable({ cursor }: { readonly cursor: Cursor }): ReactElement {
  const styles = useStyles();
  const { review, rows, leadingCount, markSeen, openSheet } = useDesk();
  const list = useRef<FlatList<ReviewRow>>(null);
  const scrolled = useRef(0);
  const [viewHeight, setViewHeight] = useState(0);
  const height = Math.round(ROW_HEIGHT * Math.max(1, useTextScale()));
  const cursorIndex = cursor.row ? rows.indexOf(cursor.row) : 0;
  const doubtful = new Set(review.doubts.map(({ rowId }) => rowId));
  const seeDownTo = (bottom: number): void => markSeen(Math.round(bottom / height));

  useEffect(() => {
    const [least, most] = [(cursorIndex + 1) * height - viewHeight, cursorIndex * height];
    const offset = Math.min(most, Math.max(least, scrolled.current));
    if (viewHeight > 0 && offset !== scrolled.current)
      list.current?.scrollToOffset({ offset, animated: false });
  }, [cursorIndex, height, viewHeight]);

  // The rows get handlers that never change, so that a move of the cursor draws only two of them again.
  const latest = useRef(cursor);
  useLayoutEffect(() => {
    latest.current = cursor;
  });
  const endEditing = useCallback(() => latest.current.type(null), []);
  const press = useCallback(
    (row: ReviewRow, cell?: Cell) => {
      const now = latest.current;
      if (now.row?.id !== row.id || (cell && cell !== now.cell)) now.moveTo(row.id, cell);
      else if (cell) now.type(cellText(row, cell));
      else openSheet({ name: 'row', rowId: row.id });
    },
    [openSheet],
  );

  return (
    <View role="table" aria-label="Results" style={styles.table}>
      <TableHead />
      <FlatList
        ref={list}
        role="rowgroup"
        data={rows}
        keyExtractor={({ id }) => id}
        initialNumToRender={ROWS_DRAWN_FIRST}
        getItemLayout={(_, index) => ({ index, length: height, offset: index * height })}
        scrollEventThrottle={32}
        onLayout={({ nativeEvent: { layout } }) => {
          setViewHeight(layout.height);
          seeDownTo(scrolled.current + layout.height);
        }}
        onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
          scrolled.current = contentOffset.y;
          seeDownTo(contentOffset.y + layoutMeasurement.height);
        }}
        renderItem={({ item: row, index }) => (
          <TableRow
            row={row}
            sampleDate={review.sampleDate}
            height={height}
            isDoubtful={doubtful.has(row.id)}
            endsLead={index === leadingCount - 1}
            focusedCell={row === cursor.row ? cursor.cell : null}
            typed={row === cursor.row ? cursor.typed : null}
            onPress={press}
            onDone={endEditing}
          />
        )}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  table: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: corners.card,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
}));
