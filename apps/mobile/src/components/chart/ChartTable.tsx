import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useIsCramped } from '@/hooks/useIsCramped';

import { Button } from '../Button';
import { Card } from '../Card';
import { Text } from '../Text';
import { MIN_TARGET, space, themedStyles } from '../theme';
import { Touchable } from '../Touchable';

const FIRST_ROWS = 10;
const MORE_ROWS = 50;

export interface TableColumn<Item> {
  readonly title: string;
  readonly cell: (item: Item) => ReactNode;
  /** Its share of the width. */
  readonly flex?: number;
}

interface ChartTableProps<Item> {
  readonly label: string;
  readonly columns: readonly TableColumn<Item>[];
  /** Oldest first, as the chart has them. */
  readonly items: readonly Item[];
  readonly onPress?: (item: Item) => void;
}

/** A chart's data in rows, newest first, for screen readers and for anyone who prefers figures. */
export function ChartTable<Item>({ label, columns, items, onPress }: ChartTableProps<Item>): ReactElement {
  const styles = useStyles();
  const isStacked = useIsCramped();
  const [count, setCount] = useState(FIRST_ROWS);

  const cells = (
    role: 'cell' | 'columnheader',
    contentOf: (column: TableColumn<Item>) => ReactNode,
  ): ReactNode =>
    columns.map((column, index) => {
      const content = contentOf(column);
      return (
        <View
          key={column.title}
          role={role}
          style={
            isStacked
              ? role === 'cell' && styles.stacked
              : [{ flex: column.flex ?? 1 }, index === columns.length - 1 && styles.last]
          }
        >
          {typeof content === 'object' ? (
            content
          ) : (
            <Text variant="label" tabular>
              {content}
            </Text>
          )}
        </View>
      );
    });

  const rows = items
    .slice(-count)
    .reverse()
    .map((item, index) => {
      const row = {
        role: 'row',
        style: styles.row,
        children: cells('cell', ({ cell }) => cell(item)),
      } as const;
      return onPress ? (
        <Touchable key={index} {...row} onPress={() => onPress(item)} />
      ) : (
        <View key={index} accessible {...row} />
      );
    });

  return (
    <Card style={styles.card}>
      <View role="table" aria-label={label}>
        <View role="row" style={[styles.head, isStacked && styles.stackedHead]}>
          {cells('columnheader', ({ title }) => (
            <Text variant="caption" weight="semibold">
              {title}
            </Text>
          ))}
        </View>
        {rows}
      </View>
      {items.length > count && (
        <Button
          variant="plain"
          label={`Show earlier (${items.length - count})`}
          onPress={() => setCount(count + MORE_ROWS)}
        />
      )}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => {
  const line = {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: space.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
  } as const;
  return {
    card: { gap: 0, padding: 0 },
    head: line,
    stackedHead: { columnGap: space.xl },
    row: { ...line, minHeight: MIN_TARGET, borderTopWidth: 1, borderTopColor: colors.outline },
    stacked: { width: '100%', alignItems: 'flex-start' },
    last: { alignItems: 'flex-end' },
  };
});
