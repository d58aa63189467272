import {
  datedAhead,
  homeTarget,
  metricLabel,
  readingDetails,
  readingText,
  seriesKeyOf,
  type Series,
  shownUnitOf,
} from '@steadwell/domain/measurements';
import type { Measurement } from '@steadwell/domain/records';
import { HOME_PREFIX } from '@steadwell/domain/trends';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';

import {
  Banner,
  Button,
  ChipGroup,
  EmptyState,
  Icon,
  IconButton,
  ListRow,
  SectionLabel,
  SkeletonList,
} from '@/components';
import { ListScreen } from '@/components/screen/ListScreen';
import { dotted, formatCount, formatDateTime, formatMoment } from '@/core/format';
import { MeasurementChart, TargetRow } from '@/features/trends';
import { useCurrentMinute, useToday } from '@/hooks/useClock';
import { useMeasurementSeries } from '@/hooks/useMeasurementSeries';
import { useHealthProfile } from '@/state/profile';

import { LogMeasurementSheet } from './LogMeasurementSheet';
import { ReadingBadge, ReadingLabel } from './ReadingBadge';
import type { LogRequest } from './ReadingSheet';

function seriesLabel({ label, unit }: Series, all: readonly Series[]): string {
  return all.filter((other) => other.label === label).length > 1 ? `${label}, ${unit}` : label;
}

/** Those that a doctor commonly sets a target for. Weight has its goal. */
function HomeTarget({ series: { key, unit } }: { readonly series: Series }): ReactElement | null {
  const { targets } = useHealthProfile();
  if (key !== 'blood_pressure' && key !== 'glucose') return null;
  return <TargetRow card targetKey={key} unit={shownUnitOf(key) ?? unit} target={homeTarget(key, targets)} />;
}

export function MeasurementsScreen(): ReactElement {
  const { metric } = useLocalSearchParams<{ metric?: string }>();
  const [today, now] = [useToday(), useCurrentMinute()];
  const { records, loaded, series: all } = useMeasurementSeries();
  const ahead = useMemo(() => datedAhead(records, now), [records, now]);
  const [chosen, setChosen] = useState(metric);
  const [request, setRequest] = useState<LogRequest | null>(null);
  const series = all.find((each) => each.key === chosen || each.metric === chosen) ?? all[0];
  const newestFirst = useMemo(() => [...(series?.readings ?? [])].reverse(), [series]);
  const log = {
    label: 'Log a measurement',
    onPress: (): void => setRequest({ metric: series?.metric ?? metric }),
  };

  // A row may stand for a record in another unit, or for the pulse inside a blood pressure.
  const edit = ({ id }: Measurement): void =>
    setRequest({ editing: records.find((record) => record.id === id) });

  const [misdated] = ahead;
  const notice = misdated && (
    <Banner
      tone="caution"
      title={`${formatCount(ahead.length, 'reading is', 'readings are')} dated in the future`}
      message={`${metricLabel(misdated.metric)} ${readingText(misdated)} on ${formatDateTime(misdated.takenAt)} is not counted. A clock may have been wrong.`}
      action={{ label: 'Correct it', onPress: () => edit(misdated) }}
    />
  );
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
      <HomeTarget series={series} />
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
        actions={
          series && (
            <IconButton
              icon="layers-outline"
              label="Compare"
              onPress={() =>
                router.push({ pathname: '/biomarkers/compare', params: { with: HOME_PREFIX + series.key } })
              }
            />
          )
        }
        header={
          <>
            {notice}
            {header}
          </>
        }
        empty={loaded ? empty : <SkeletonList />}
        footer={series && <Button {...log} icon="add" />}
        data={newestFirst}
        keyExtractor={(reading) => reading.id}
        renderItem={(reading) => (
          <ListRow
            card
            title={readingText(reading)}
            subtitle={dotted(formatMoment(reading.takenAt, today), readingDetails(reading))}
            trailing={
              <>
                <ReadingBadge reading={reading} />
                <Icon name="create-outline" size={18} />
              </>
            }
            onPress={() => edit(reading)}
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
