import { isHighPressure, readingText, type Series } from '@steadwell/domain/measurements';
import type { Measurement } from '@steadwell/domain/records';
import { seriesFigures } from '@steadwell/domain/stats';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Disclosure, Divider, Row, SectionLabel, Text } from '@/components';
import { ChartTable, type TableColumn } from '@/components/chart';
import { dotted, formatDateTime } from '@/core/format';
import { SeriesChart } from '@/features/trends';

import type { Stats } from './useStats';

const COLUMNS: readonly TableColumn<Measurement>[] = [
  { title: 'Taken', cell: ({ takenAt }) => formatDateTime(takenAt) },
  { title: 'Reading', cell: (reading) => dotted(readingText(reading), isHighPressure(reading) && 'High') },
];

function ReadingLabel({ reading }: { readonly reading: Measurement }): ReactElement {
  return (
    <View>
      <Text variant="caption" weight="semibold">
        {dotted(formatDateTime(reading.takenAt), isHighPressure(reading) && 'High')}
      </Text>
      <Text variant="stat">{readingText(reading)}</Text>
    </View>
  );
}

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
          targetKg={stats.targetKg}
          renderReading={(reading) => <ReadingLabel reading={reading} />}
        />
        {series.readings.length > 1 && (
          <>
            <Divider />
            <Row wrap justify="space-between">
              {seriesFigures(series).map(({ label, value }) => (
                <View key={label} accessible>
                  <Text variant="caption">{label}</Text>
                  <Text weight="bold" tabular>
                    {value}
                  </Text>
                </View>
              ))}
            </Row>
          </>
        )}
      </Card>
      <Disclosure title={`${series.label} as a table`}>
        <ChartTable label={series.label} columns={COLUMNS} items={series.readings} />
      </Disclosure>
    </>
  );
}
