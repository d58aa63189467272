import {
  flagLabel,
  flagTone,
  resultLabel,
  type Review,
  type ReviewRow,
  unitLabel,
  valueLabel,
} from '@steadwell/domain/labs';
import { trendKeyOf } from '@steadwell/domain/trends';
import { router } from 'expo-router';
import { type ReactElement, type Ref, useMemo } from 'react';
import { FlatList, View } from 'react-native';

import {
  corners,
  Icon,
  MIN_TARGET,
  OUTLINE_WIDTH,
  space,
  Text,
  textScaleLimit,
  themedStyles,
  toneColor,
  Touchable,
  useTextScale,
} from '@/components';
import { BarText } from '@/components/Text';
import { formatDate } from '@/core/format';

import { doubtsAbout, leadingRows } from '../desk/rowOrder';

const COLUMN_WIDTH = 92;
const FLAG_SIGNS = { low: '↓', high: '↑', abnormal: '!', normal: '' } as const;

interface Grid {
  /** By line, the tests with a doubtful or abnormal value first. */
  readonly names: ReadonlyMap<string, string>;
  /** By report id and line. */
  readonly cells: ReadonlyMap<string, ReviewRow>;
}

/** A test that one report has twice gets a second line, so that no value is hidden. */
function gridOf(reports: readonly Review[]): Grid {
  const cells = new Map<string, ReviewRow>();
  const lines = new Map<ReviewRow, string>();
  for (const { id, biomarkers } of reports) {
    for (const row of biomarkers) {
      let line = trendKeyOf(row);
      while (cells.has(`${id}/${line}`)) line += '+';
      cells.set(`${id}/${line}`, row);
      lines.set(row, line);
    }
  }
  const ordered = [...reports.flatMap(leadingRows), ...lines.keys()];
  return { cells, names: new Map(ordered.map((row) => [lines.get(row) ?? '', row.name])) };
}

interface GridCellProps {
  readonly report: Review;
  readonly row: ReviewRow;
  readonly onPress: () => void;
}

function GridCell({ report, row, onPress }: GridCellProps): ReactElement {
  const styles = useStyles();
  const isDoubtful = doubtsAbout(report, row).length > 0;
  const tone = flagTone(row);
  const label = `${row.name}, ${formatDate(report.sampleDate)}: ${resultLabel(row)}, ${flagLabel(row)}`;
  const columnCount = row.earlierColumns?.length ?? 0;
  return (
    <Touchable
      aria-label={isDoubtful ? `Check ${label}` : label}
      tabIndex={isDoubtful ? 0 : -1}
      onPress={onPress}
      style={[styles.value, isDoubtful && styles.doubtful]}
    >
      <Text
        variant="label"
        tabular
        numberOfLines={1}
        color={tone === 'caution' || tone === 'error' ? toneColor(tone) : 'text'}
      >
        {isDoubtful && <Icon name="eye" size={13} color="info" />}
        {` ${valueLabel(row) || 'Not read'} ${row.flag ? FLAG_SIGNS[row.flag] : ''}`}
      </Text>
      <Text variant="caption" numberOfLines={1}>
        {`${unitLabel(row.unit)}${columnCount > 0 ? ` +${columnCount}` : ''}`}
      </Text>
    </Touchable>
  );
}

interface BatchGridProps {
  readonly reports: readonly Review[];
  readonly listRef: Ref<FlatList<Review>>;
  readonly onOpen: (report: Review, row: ReviewRow) => void;
  /** Tells that the first `count` reports have been on screen. */
  readonly onSeen: (count: number) => void;
}

/** Tests down, dates across. A date opens its report beside the original, and a value opens its row. */
export function BatchGrid({ reports, listRef, onOpen, onSeen }: BatchGridProps): ReactElement {
  const styles = useStyles();
  const { names, cells } = useMemo(() => gridOf(reports), [reports]);
  const scale = Math.min(Math.max(1, useTextScale()), textScaleLimit.bar);
  const [width, height] = [COLUMN_WIDTH * scale, (MIN_TARGET + 1) * scale];
  const seeUpTo = (right: number): void => onSeen(Math.floor((right + space.sm) / width));
  const line = [styles.line, { height }];

  function renderColumn(report: Review): ReactElement {
    const date = report.doubts.some(({ kind }) => kind === 'undated')
      ? 'No date'
      : formatDate(report.sampleDate);
    return (
      <View style={{ width }}>
        <Touchable
          aria-label={`Open the report: ${date}`}
          onPress={() => router.push(`/review/${report.id}`)}
          style={line}
        >
          <Text variant="caption" weight="bold" color="action" align="center">
            {date}
          </Text>
        </Touchable>
        {[...names.keys()].map((key) => {
          const row = cells.get(`${report.id}/${key}`);
          return (
            <View key={key} style={line}>
              {row && <GridCell report={report} row={row} onPress={() => onOpen(report, row)} />}
            </View>
          );
        })}
      </View>
    );
  }

  return (
    <BarText>
      <View role="group" aria-label="Tests by date" style={styles.grid}>
        <View style={styles.names}>
          {['Test', ...names.values()].map((name, index) => (
            <View key={index} style={[line, styles.name]}>
              <Text
                variant="caption"
                color={index === 0 ? 'textSecondary' : 'text'}
                weight="bold"
                numberOfLines={2}
              >
                {name}
              </Text>
            </View>
          ))}
        </View>
        <FlatList
          ref={listRef}
          horizontal
          data={reports}
          keyExtractor={({ id }) => id}
          initialNumToRender={14}
          windowSize={3}
          getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
          renderItem={({ item }) => renderColumn(item)}
          scrollEventThrottle={32}
          onLayout={({ nativeEvent: { layout } }) => seeUpTo(layout.width)}
          onScroll={({ nativeEvent }) =>
            seeUpTo(nativeEvent.contentOffset.x + nativeEvent.layoutMeasurement.width)
          }
        />
      </View>
    </BarText>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  grid: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: corners.card,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  names: { width: '36%', maxWidth: 180, borderRightWidth: 1, borderRightColor: colors.outline },
  name: { paddingHorizontal: space.sm },
  line: { justifyContent: 'center', borderBottomWidth: 1, borderBottomColor: colors.track },
  value: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  doubtful: { backgroundColor: colors.infoTint },
}));
