import { readingText, type Series } from '@steadwell/domain/measurements';
import { dateIn, type DateRange, type Plan } from '@steadwell/domain/plan';
import { seriesWithin } from '@steadwell/domain/stats';
import { doseChanges, doseChangeText, resultText, whenTaken } from '@steadwell/domain/trends';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row, Text } from '@/components';
import { noonMs, spanOfDates, type StackedChart, type StackedCharts } from '@/components/chart';
import { toCalendarDate } from '@/core/calendar';
import { dotted, formatCount, formatDate } from '@/core/format';

import { measurementSpec } from '../measurements/measurementSpec';
import type { HomeContext } from '../measurements/useHomeContext';
import { datesOf, type Period } from '../periods';
import { lanesWithin, trendChart } from '../trendChart';
import type { TrendView, ViewContext } from '../trendView';

export type Compared = TrendView | Series;

function heading(name: string, value: string, when: string): ReactElement {
  return (
    <Row wrap justify="space-between" style={styles.heading}>
      <Text weight="bold" style={styles.shrinks}>
        {name}
      </Text>
      <Text variant="caption" style={styles.shrinks}>
        <Text variant="label" weight="bold" tabular>
          {value}
        </Text>
        {` · ${when}`}
      </Text>
    </Row>
  );
}

function labChart(view: TrendView, dates: DateRange): StackedChart[] {
  const { key, name } = view.trend;
  const { spec, points } = trendChart({ ...view, lanes: [] }, dates);
  const latest = points.includes(view.latest) ? view.latest : points.at(-1);
  if (!latest) return [];
  const above = (index: number, point = points[index] ?? latest): ReactElement =>
    heading(name, resultText(point), dotted(formatDate(point.sampleDate), point.timing && whenTaken(point)));
  const label = `Chart of ${name}: ${formatCount(points.length, 'result')}`;
  return [{ key, spec, above, label, startIndex: points.indexOf(latest) }];
}

function homeChart(series: Series, dates: DateRange, home: HomeContext): StackedChart[] {
  return seriesWithin([series], dates, home.zone).map((shown) => ({
    key: `home ${shown.key}`,
    label: `Chart of ${shown.label} at home: ${formatCount(shown.readings.length, 'reading')}`,
    spec: measurementSpec(shown, dates, home),
    above: (index, reading = shown.readings[index] ?? shown.latest) =>
      heading(homeName(shown), readingText(reading), formatDate(toCalendarDate(reading.takenAt))),
  }));
}

export function homeName({ key, label }: Series): string {
  return key === 'glucose' ? `${label} at home` : label;
}

function firstDate(each: Compared): string {
  if ('trend' in each) return (each.points[0] ?? each.latest).sampleDate;
  return toCalendarDate((each.readings[0] ?? each.latest).takenAt);
}

export interface Stack extends ComponentProps<typeof StackedCharts> {
  /** The dose changes in words, newest first. */
  readonly changes: readonly string[];
}

export function stackOf(
  compared: readonly Compared[],
  medicines: Plan,
  period: Period,
  { clock }: ViewContext,
  home: HomeContext,
): Stack {
  const today = dateIn(clock.now, clock.zone);
  const dates = datesOf(period, today, { from: compared.map(firstDate).sort()[0] ?? today, to: today });
  const changes = medicines
    .flatMap((course) =>
      doseChanges(course, clock).map((change) => ({ ...change, title: course.item.title })),
    )
    .filter(({ date }) => date >= dates.from)
    .sort((a, b) => b.date.localeCompare(a.date));
  const charts = compared.flatMap((each) =>
    'trend' in each ? labChart(each, dates) : homeChart(each, dates, home),
  );
  return {
    span: spanOfDates(dates),
    // Without a legend, a second kind of mark would be a riddle.
    charts: charts.map((chart) => ({ ...chart, spec: { ...chart.spec, backdrop: [] } })),
    events: changes.map(({ date }) => ({ atMs: noonMs(date), label: '' })),
    lanes: lanesWithin(dates, medicines, clock),
    changes: changes.map((change) => `${change.title}: ${doseChangeText(change)}`),
  };
}

const styles = StyleSheet.create({ heading: { rowGap: 0 }, shrinks: { flexShrink: 1 } });
