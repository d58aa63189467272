import { readingDetails, readingText, type Series } from '@steadwell/domain/measurements';
import type { Measurement } from '@steadwell/domain/records';
import type { ReactElement } from 'react';

import { Card, Disclosure, SectionLabel, Text } from '@/components';
import { ChartTable, type TableColumn } from '@/components/chart';
import { dotted, formatDateTime } from '@/core/format';
import { ReadingBadge, ReadingLabel } from '@/features/measurements';
import { SeriesChart } from '@/features/trends';

import type { Stats } from './useStats';

const COLUMNS: readonly TableColumn<Measurement>[] = [
  { title: 'Taken', cell: (reading) => dotted(formatDateTime(reading.takenAt), readingDetails(reading)) },
  {
    title: 'Reading',
    cell: (reading) => (
      <>
        <Text variant="label" tabular>
          {readingText(reading)}
        </Text>
        <ReadingBadge reading={reading} />
      </>
    ),
  },
];

export function SeriesSection({
  series,
  stats,
}: {
  readonly series: Series;
  readonly stats: Stats;
}): ReactElement {
  return (
    <>
      <SectionLabel title={series.label} />
      <Card>
        <SeriesChart
          series={series}
          dates={stats.range}
          goal={stats.goal}
          renderReading={(reading) => <ReadingLabel reading={reading} />}
        />
      </Card>
      <Disclosure title={`${series.label} as a table`}>
        <ChartTable label={series.label} columns={COLUMNS} items={series.readings} />
      </Disclosure>
    </>
  );
}
