import {
  flagLabel,
  flagTone,
  rangeLabel,
  type ReviewRow,
  unitLabel,
  valueLabel,
} from '@steadwell/domain/labs';
import { memo, type ReactElement, useEffect, useRef } from 'react';
import { Pressable, View } from 'react-native';

import { corners, Icon, scaled, Text, themedStyles, toneColor } from '@/components';

import { CellEditor } from './CellEditor';
import { type Cell, CELL_LABELS, CELLS } from './cells';
import { Sparkline, SPARKLINE_SIZE } from './Sparkline';

interface TableRowProps {
  readonly row: ReviewRow;
  readonly sampleDate: string;
  readonly height: number;
  readonly isDoubtful: boolean;
  /** The last of the rows that lead the table. */
  readonly endsLead: boolean;
  /** Null unless the cursor is in this row. */
  readonly focusedCell: Cell | null;
  readonly typed: string | null;
  /** Without a cell, the press was on the name. */
  readonly onPress: (row: ReviewRow, cell?: Cell) => void;
  readonly onDone: () => void;
}

export function TableHead(): ReactElement {
  const styles = useStyles();
  const heads = { name: 'Test', ...CELL_LABELS, flag: 'Flag', trend: 'Trend' };
  return (
    <View role="row" style={[styles.row, styles.head]}>
      {(['name', ...CELLS, 'flag', 'trend'] as const).map((column) => (
        <View key={column} role="columnheader" style={[styles.cell, styles[column]]}>
          <Text variant="caption" weight="bold" align={column === 'result' ? 'right' : 'left'}>
            {heads[column]}
          </Text>
        </View>
      ))}
    </View>
  );
}

export const TableRow = memo(function TableRow(props: TableRowProps): ReactElement {
  const { row, sampleDate, height, isDoubtful, endsLead, focusedCell, typed, onPress, onDone } = props;
  const styles = useStyles();
  const focused = useRef<View>(null);
  const tone = flagTone(row);
  const isFlagged = tone === 'caution' || tone === 'error';
  const texts = {
    result: valueLabel(row) || 'Not read',
    unit: unitLabel(row.unit),
    range: rangeLabel(row) ?? '',
  };

  // A screen reader then follows the cursor.
  useEffect(() => focused.current?.focus(), [focusedCell, typed]);

  return (
    <View
      role="row"
      aria-label={row.name}
      style={[
        styles.row,
        { height },
        endsLead && styles.endsLead,
        isDoubtful && styles.doubtful,
        focusedCell && styles.current,
      ]}
    >
      <Pressable
        role="rowheader"
        tabIndex={-1}
        onPress={() => onPress(row)}
        style={[styles.cell, styles.name]}
      >
        {isDoubtful && <Icon name="eye" size={14} color="info" />}
        <Text numberOfLines={1} weight={isFlagged || isDoubtful ? 'bold' : 'regular'} style={styles.text}>
          {row.name}
        </Text>
        {row.code === null && <Icon name="help-circle-outline" size={14} />}
        {(row.note !== undefined || row.explanationEdited) && <Icon name="create-outline" size={14} />}
      </Pressable>
      {CELLS.map((cell) =>
        cell === focusedCell && typed !== null ? (
          <View key={cell} role="cell" style={styles[cell]}>
            <CellEditor row={row} cell={cell} start={typed} onDone={onDone} />
          </View>
        ) : (
          <Pressable
            key={cell}
            ref={cell === focusedCell ? focused : undefined}
            role="cell"
            tabIndex={cell === focusedCell ? 0 : -1}
            onPress={() => onPress(row, cell)}
            style={[styles.cell, styles[cell], cell === focusedCell && styles.focused]}
          >
            <Text
              tabular
              numberOfLines={1}
              {...(cell === 'result' ? { weight: 'bold', align: 'right' } : { color: 'textSecondary' })}
              style={styles.text}
            >
              {texts[cell]}
            </Text>
          </Pressable>
        ),
      )}
      <View role="cell" style={[styles.cell, styles.flag]}>
        <Text
          variant="caption"
          numberOfLines={1}
          weight={isFlagged ? 'bold' : 'regular'}
          color={toneColor(isFlagged ? tone : 'neutral')}
        >
          {flagLabel(row)}
        </Text>
      </View>
      <View role="cell" style={[styles.cell, styles.trend]}>
        <Sparkline row={row} sampleDate={sampleDate} />
      </View>
    </View>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row', paddingHorizontal: 4, borderBottomWidth: 1, borderBottomColor: colors.track },
  head: { paddingVertical: 2, borderBottomColor: colors.outline },
  endsLead: { borderBottomColor: colors.dashes },
  doubtful: { backgroundColor: colors.infoTint },
  current: { backgroundColor: colors.actionTint },
  cell: {
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderWidth: 2,
    borderRadius: corners.tight,
    borderColor: 'transparent',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  focused: { borderColor: colors.action },
  text: { flexShrink: 1, fontSize: scaled(14), lineHeight: scaled(18) },
  name: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: 4 },
  result: { width: 78 },
  unit: { width: 80 },
  range: { width: 88 },
  flag: { width: 100 },
  trend: { width: SPARKLINE_SIZE.width + 10 },
}));
