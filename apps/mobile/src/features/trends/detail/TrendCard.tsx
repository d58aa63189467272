import type { ShownPoint } from '@steadwell/domain/trends';
import { type ReactElement, useMemo } from 'react';

import { Banner, Card } from '@/components';
import { Chart } from '@/components/chart';
import { formatCount, formatDate } from '@/core/format';

import type { Period } from '../periods';
import { trendChart } from '../trendChart';
import { type TrendView, useLaneDoses } from '../trendView';
import { PointLabel, PointStory } from './PointLabel';

interface TrendCardProps {
  readonly view: TrendView;
  readonly period: Period;
  readonly plotHeight?: number;
}

function describeChart(name: string, points: readonly ShownPoint[]): string {
  const dates = [
    ...new Set([points[0], points.at(-1)].map((point) => point && formatDate(point.sampleDate))),
  ];
  const hasBand = points.some(({ shown }) => shown.refLow !== null || shown.refHigh !== null);
  return `Chart of ${name}: ${formatCount(points.length, 'result')}, ${dates.join(' to ')}${hasBand ? ', with the reference band' : ''}`;
}

export function TrendCard({ view, period, plotHeight }: TrendCardProps): ReactElement {
  const { spec, points } = useMemo(() => trendChart(view, period), [view, period]);
  useLaneDoses(spec.lanes);
  const { latest } = view;
  const inWords = latest.shown.value === null;
  return (
    <>
      {(inWords || points.length === 0) && (
        <Card>
          {!inWords && <Banner tone="neutral" message="No results in this period. This is your latest." />}
          <PointLabel point={latest} />
          <PointStory view={view} point={latest} />
        </Card>
      )}
      {points.length > 0 && (
        <Card>
          <Chart
            key={`${period} ${points.length}`}
            label={describeChart(view.trend.name, points)}
            spec={spec}
            plotHeight={plotHeight}
            items={points}
            startIndex={inWords ? undefined : points.indexOf(latest)}
            above={(point) => <PointLabel point={point} />}
            below={(point) => <PointStory view={view} point={point} />}
          />
        </Card>
      )}
    </>
  );
}
