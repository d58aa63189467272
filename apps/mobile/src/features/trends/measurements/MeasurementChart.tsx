import { readingText, type Series } from '@steadwell/domain/measurements';
import type { DateRange } from '@steadwell/domain/plan';
import type { Measurement } from '@steadwell/domain/records';
import { readingsWithin, weightTargetOf } from '@steadwell/domain/stats';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';

import { Banner, Card } from '@/components';
import { Chart } from '@/components/chart';
import { Segments } from '@/components/Segments';
import { toCalendarDate } from '@/core/calendar';
import { formatCount } from '@/core/format';
import { useToday, useZone } from '@/hooks/useClock';
import { useRecords } from '@/state/records';

import { datesOf, MEASUREMENT_PERIODS, type Period } from '../periods';
import { measurementSpec } from './measurementSpec';

const PLOT_HEIGHT = 170;

interface MeasurementChartProps {
  readonly series: Series;
  /** Shows the reading under the cursor. */
  readonly renderReading: (reading: Measurement) => ReactNode;
}

interface SeriesChartProps extends MeasurementChartProps {
  readonly dates: DateRange;
  readonly targetKg: number | null;
}

/** Readings that all lie within `dates`. */
export function SeriesChart({ series, dates, targetKg, renderReading }: SeriesChartProps): ReactElement {
  const { key, label, readings, latest } = series;
  const spec = useMemo(() => measurementSpec(series, dates, targetKg), [series, dates, targetKg]);
  return (
    <Chart
      key={`${key} ${dates.from} ${readings.length}`}
      label={`Chart of ${label}: ${formatCount(readings.length, 'reading')}, the latest ${readingText(latest)}`}
      spec={spec}
      plotHeight={PLOT_HEIGHT}
      items={readings}
      above={renderReading}
    />
  );
}

/** A whole series as a card, under its own choice of periods. */
export function MeasurementChart({ series, renderReading }: MeasurementChartProps): ReactElement {
  const [today, zone] = [useToday(), useZone()];
  const targetKg = weightTargetOf(useRecords('goals').records);
  const [period, setPeriod] = useState<Period>('all');
  const shown = useMemo(() => {
    const { readings, latest } = series;
    const all = { from: toCalendarDate((readings[0] ?? latest).takenAt), to: toCalendarDate(latest.takenAt) };
    const dates = datesOf(period, today, all);
    return { dates, series: { ...series, readings: readingsWithin(readings, dates, zone) } };
  }, [series, period, today, zone]);

  return (
    <>
      <Segments label="Period" options={MEASUREMENT_PERIODS} value={period} onChange={setPeriod} />
      <Card>
        {shown.series.readings.length > 0 ? (
          <SeriesChart {...shown} targetKg={targetKg} renderReading={renderReading} />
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
