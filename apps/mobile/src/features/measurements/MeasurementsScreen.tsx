import { measurementSeries, readingText, seriesKeyOf, type Series } from '@steadwell/domain/measurements';
import type { Measurement } from '@steadwell/domain/records';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';

import {
  Button,
  ChipGroup,
  Column,
  EmptyState,
  Icon,
  ListRow,
  ListScreen,
  Row,
  SectionLabel,
  SkeletonList,
  Text,
} from '@/components';
import { formatCount, formatMoment } from '@/core/format';
import { MeasurementChart } from '@/features/trends';
import { useToday } from '@/hooks/useClock';
import { useRecords } from '@/state/records';

import { LogMeasurementSheet } from './LogMeasurementSheet';
import { ReadingBadge } from './ReadingBadge';
import type { LogRequest } from './ReadingSheet';

function seriesLabel({ label, unit }: Series, all: readonly Series[]): string {
  return all.filter((other) => other.label === label).length > 1 ? `${label}, ${unit}` : label;
}

function ReadingLabel({ reading }: { readonly reading: Measurement }): ReactElement {
  const today = useToday();
  return (
    <Column gap="xs">
      <Text variant="caption">{formatMoment(reading.takenAt, today)}</Text>
      <Row wrap>
        <Text variant="stat">{readingText(reading)}</Text>
        <ReadingBadge reading={reading} />
      </Row>
    </Column>
  );
}

export function MeasurementsScreen(): ReactElement {
  const { metric } = useLocalSearchParams<{ metric?: string }>();
  const today = useToday();
  const { records, loaded } = useRecords('measurements');
  const all = useMemo(() => measurementSeries(records), [records]);
  const [chosen, setChosen] = useState(metric);
  const [request, setRequest] = useState<LogRequest | null>(null);
  const series = all.find((each) => each.key === chosen || each.metric === chosen) ?? all[0];
  const newestFirst = useMemo(() => [...(series?.readings ?? [])].reverse(), [series]);
  const log = {
    label: 'Log a measurement',
    onPress: (): void => setRequest({ metric: series?.metric ?? metric }),
  };

  const header = series && (
    <>
      <ChipGroup
        scroll
        label="Metric"
        options={all.map((each) => ({ value: each.key, label: seriesLabel(each, all) }))}
        value={series.key}
        onChange={setChosen}
      />
      <MeasurementChart series={series} renderReading={(reading) => <ReadingLabel reading={reading} />} />
      <SectionLabel title={formatCount(newestFirst.length, 'reading')} />
    </>
  );
  const empty = (
    <EmptyState
      icon="pulse-outline"
      title="No readings yet"
      message="Log your blood pressure, weight, wellbeing or anything else that you measure."
      action={log}
    />
  );
  return (
    <>
      <ListScreen
        title="Measurements"
        header={header}
        empty={loaded ? empty : <SkeletonList />}
        footer={series && <Button {...log} icon="add" />}
        data={newestFirst}
        keyExtractor={(reading) => reading.id}
        renderItem={(reading) => (
          <ListRow
            card
            title={readingText(reading)}
            subtitle={formatMoment(reading.takenAt, today)}
            trailing={
              <>
                <ReadingBadge reading={reading} />
                <Icon name="create-outline" size={18} />
              </>
            }
            onPress={() => setRequest({ editing: reading })}
          />
        )}
      />
      {request && (
        <LogMeasurementSheet
          {...request}
          onSaved={(reading) => setChosen(seriesKeyOf(reading))}
          onClose={() => setRequest(null)}
        />
      )}
    </>
  );
}
