import { flagLabel, flagTone, isOutOfRange } from '@steadwell/domain/labs';
import type { CalendarDate } from '@steadwell/domain/records';
import {
  pointsOn,
  scaleOfTrend,
  type ShownPoint,
  showPoint,
  SOURCE_LABELS,
  type Trend,
  whenTaken,
} from '@steadwell/domain/trends';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import {
  Card,
  IconButton,
  MIN_TARGET,
  Row,
  space,
  Text,
  themedStyles,
  toneColor,
  Touchable,
  useTextScale,
} from '@/components';
import { PAGE_MAX_WIDTH } from '@/components/screen/frame';
import { dotted, formatDate, formatShortDate, NO_VALUE } from '@/core/format';

/** At the usual text size. */
const COLUMN_WIDTH = 62;
const INSETS = 2 * space.lg + 2 * space.md;
const LEAST_COLUMNS = 2;
/** The dates come again after this many tests, so that they are always in view. */
const ROWS_UNDER_DATES = 7;

function Value({ point }: { readonly point: ShownPoint }): ReactElement {
  const { label, biomarker, timing, source } = point;
  const color = isOutOfRange(biomarker) ? toneColor(flagTone(biomarker)) : undefined;
  const notes = dotted(timing && whenTaken(point), source === 'patient' && SOURCE_LABELS.patient);
  return (
    <>
      <Text
        variant={biomarker.value === null ? 'caption' : 'label'}
        weight={color ? 'bold' : 'regular'}
        color={color ?? 'text'}
        align="center"
        tabular
      >
        {label}
      </Text>
      {color && (
        <Text variant="caption" color={color} align="center">
          {flagLabel(biomarker)}
        </Text>
      )}
      {notes !== '' && (
        <Text variant="caption" align="center">
          {notes}
        </Text>
      )}
    </>
  );
}

interface TestRowProps {
  readonly trend: Trend;
  readonly unit: string | undefined;
  readonly dates: readonly CalendarDate[];
}

/** The name has a line of its own, which leaves a phone's whole width to the dates. */
function TestRow({ trend, unit, dates }: TestRowProps): ReactElement {
  const styles = useStyles();
  const scale = scaleOfTrend(trend, unit);
  const days = dates.map((date) => pointsOn(trend, date).map((point) => showPoint(point, scale)));
  const newest = days.flat().at(-1) ?? showPoint(trend.latest, scale);
  const spoken = days
    .flat()
    .map((point) => `${formatDate(point.sampleDate)}: ${point.label} ${flagLabel(point.biomarker)}`);
  return (
    <Touchable
      role="row"
      aria-label={[trend.name, ...spoken].join(', ')}
      onPress={() => router.push(`/biomarkers/${trend.key}`)}
      style={[styles.row, styles.ruled]}
    >
      <View role="rowheader" style={styles.name}>
        <Text variant="label" weight="bold">
          {trend.name}
          <Text variant="caption">{`  ${dotted(newest.unit, newest.range)}`}</Text>
        </Text>
      </View>
      {days.map((points, column) => (
        <View key={dates[column]} role="cell" style={styles.cell}>
          {points.map((point, index) => (
            <Value key={index} point={point} />
          ))}
          {points.length === 0 && (
            <Text variant="caption" align="center">
              {NO_VALUE}
            </Text>
          )}
        </View>
      ))}
    </Touchable>
  );
}

interface PanelTableProps {
  readonly label: string;
  readonly trends: readonly Trend[];
  readonly unitOf: (trend: Trend) => string | undefined;
}

/** Tests down and dates across, the newest on the right. It turns pages, so its cost doesn't grow with the years. */
export function PanelTable({ label, trends, unitOf }: PanelTableProps): ReactElement {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const textScale = useTextScale();
  const count = Math.max(
    LEAST_COLUMNS,
    Math.floor((Math.min(width, PAGE_MAX_WIDTH) - INSETS) / (COLUMN_WIDTH * textScale)),
  );
  const all = [...new Set(trends.flatMap(({ points }) => points.map(({ sampleDate }) => sampleDate)))].sort();
  const [page, setPage] = useState(0);
  const first = Math.max(0, all.length - (page + 1) * count);
  const dates = all.slice(first, first + count);

  const heading = (key: string): ReactElement => (
    <View key={`dates ${key}`} role="row" style={[styles.row, styles.heading]}>
      {dates.map((date) => (
        <View key={date} role="columnheader" style={styles.cell}>
          <Text variant="caption" weight="bold" color="text" align="center">
            {formatShortDate(date)}
          </Text>
          <Text variant="caption" align="center">
            {date.slice(0, 4)}
          </Text>
        </View>
      ))}
    </View>
  );
  return (
    <>
      {all.length > count && (
        <Row wrap justify="space-between">
          <IconButton
            repeats
            icon="arrow-back"
            label="Earlier dates"
            disabled={first === 0}
            onPress={() => setPage(page + 1)}
          />
          <Text variant="caption">{`${first + 1}–${first + dates.length} of ${all.length} dates`}</Text>
          <IconButton
            repeats
            icon="arrow-forward"
            label="Later dates"
            disabled={page === 0}
            onPress={() => setPage(page - 1)}
          />
        </Row>
      )}
      <Card role="table" aria-label={label} style={styles.card}>
        {trends.flatMap((trend, index) => [
          index % ROWS_UNDER_DATES === 0 && heading(trend.key),
          <TestRow key={trend.key} trend={trend} unit={unitOf(trend)} dates={dates} />,
        ])}
      </Card>
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    minHeight: MIN_TARGET,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  heading: { backgroundColor: colors.track },
  ruled: { borderTopWidth: 1, borderTopColor: colors.outline },
  name: { width: '100%', marginBottom: 2 },
  // With no width at all, the cells would stay on the name's line.
  cell: { flexGrow: 1, flexBasis: 1, minWidth: 0 },
}));
