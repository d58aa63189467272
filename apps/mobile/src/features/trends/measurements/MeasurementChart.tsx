import { readingText, type Series } from '@steadwell/domain/measurements';
import type { DateRange } from '@steadwell/domain/plan';
import type { CalendarDate, Goal, Measurement } from '@steadwell/domain/records';
import { seriesFigures, seriesWithin } from '@steadwell/domain/stats';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, Card, Divider, Row, space, Text } from '@/components';
import { Chart } from '@/components/chart';
import { Segments } from '@/components/Segments';
import { toCalendarDate } from '@/core/calendar';
import { formatCount } from '@/core/format';
import { useToday, useZone } from '@/hooks/useClock';

import { datesOf, MEASUREMENT_PERIODS, type Period } from '../periods';
import { measurementSpec } from './measurementSpec';
import { useHomeContext } from './useHomeContext';

const PLOT_HEIGHT = 170;
/** More than these run together on a phone. */
const LEGIBLE_READINGS = 200;

interface MeasurementChartProps {
  readonly series: Series;
  /** Shows the reading under the cursor. */
  readonly renderReading: (reading: Measurement) => ReactNode;
}

interface SeriesChartProps extends MeasurementChartProps {
  readonly dates: DateRange;
  /** Whose target weight is drawn, if not the newest active goal's. */
  readonly goal?: Goal;
}

function Figures({ series }: { readonly series: Series }): ReactElement {
  const [zone, { circumstances }] = [useZone(), useHomeContext()];
  const figures = useMemo(() => seriesFigures(series, zone, circumstances), [series, zone, circumstances]);
  return (
    <>
      <Divider />
      <Row wrap align="flex-start" style={styles.figures}>
        {figures.map(({ label, value }) => (
          <View key={label} accessible role="group" aria-label={`${label} ${value}`} style={styles.figure}>
            <Text variant="caption">{label}</Text>
            <Text weight="bold" tabular>
              {value}
            </Text>
          </View>
        ))}
      </Row>
    </>
  );
}

/** Readings that all lie within `dates`, with their averages and extremes. */
export function SeriesChart({ series, dates, goal, renderReading }: SeriesChartProps): ReactElement {
  const { key, label, readings, latest } = series;
  const context = useHomeContext(goal);
  const spec = useMemo(() => measurementSpec(series, dates, context), [series, dates, context]);
  return (
    <>
      <Chart
        key={`${key} ${dates.from} ${readings.length}`}
        label={`Chart of ${label}: ${formatCount(readings.length, 'reading')}, the latest ${readingText(latest)}`}
        spec={spec}
        plotHeight={PLOT_HEIGHT}
        items={readings}
        above={renderReading}
      />
      {readings.length > 1 && <Figures series={series} />}
    </>
  );
}

function partOf(
  series: Series,
  period: Period,
  today: CalendarDate,
  zone: string,
): { period: Period; dates: DateRange; shown: Series | undefined } {
  const { readings, latest } = series;
  const all = { from: toCalendarDate((readings[0] ?? latest).takenAt), to: toCalendarDate(latest.takenAt) };
  const dates = datesOf(period, today, all);
  return { period, dates, shown: seriesWithin([series], dates, zone)[0] };
}

/** The longest period that is legible, or else the shortest that has readings. */
function openingPeriod(series: Series, today: CalendarDate, zone: string): Period {
  let opening: Period | undefined;
  for (const { value } of MEASUREMENT_PERIODS) {
    const count = partOf(series, value, today, zone).shown?.readings.length ?? 0;
    if (opening && count > LEGIBLE_READINGS) break;
    if (count > 0) opening = value;
  }
  return opening ?? 'all';
}

/** A whole series as a card, under its own choice of periods. */
export function MeasurementChart({ series, renderReading }: MeasurementChartProps): ReactElement {
  const [today, zone] = [useToday(), useZone()];
  const [chosen, setChosen] = useState<Period>();
  const { period, dates, shown } = useMemo(
    () => partOf(series, chosen ?? openingPeriod(series, today, zone), today, zone),
    [series, chosen, today, zone],
  );

  return (
    <>
      <Segments label="Period" options={MEASUREMENT_PERIODS} value={period} onChange={setChosen} />
      <Card>
        {shown ? (
          <SeriesChart series={shown} dates={dates} renderReading={renderReading} />
        ) : (
          <>
            <Banner tone="neutral" message="No readings in this period." />
            {renderReading(series.latest)}
          </>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  figures: { columnGap: space.xl },
  figure: { minWidth: '24%', maxWidth: '100%' },
});
