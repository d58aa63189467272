import {
  glucoseRange,
  homeTarget,
  limitsFor,
  type Series,
  shownUnitOf,
} from '@steadwell/domain/measurements';
import type { DateRange } from '@steadwell/domain/plan';
import { type Measurement, WELLBEING_SCORES } from '@steadwell/domain/records';
import { amountIn, formatQuantity, roundedIn, unitOf, withDecimalMark } from '@steadwell/domain/text';

import {
  type ChartLine,
  type ChartPoint,
  type ChartSpec,
  type Mark,
  noonMs,
  spanOfDates,
} from '@/components/chart';

import { targetLevels } from '../trendChart';
import type { HomeContext } from './useHomeContext';

const PLAIN: Mark = { shape: 'circle', color: 'action' };
const SYSTOLIC: Mark = { ...PLAIN, label: 'Systolic' };
const DIASTOLIC: Mark = { shape: 'square', color: 'highlight', label: 'Diastolic' };
const HIGH: Mark = { shape: 'up', color: 'caution', label: 'High' };
const LOW: Mark = { shape: 'down', color: 'caution', label: 'Low' };
const FROM_LAB: Mark = { shape: 'diamond', color: 'highlight', label: 'Lab result' };
const POUNDS_IN_STONE = 14;

/** Where a stored value stands on the axis, and what is written beside it. An axis in stone counts whole stone. */
function plotted(metric: string, stored: number): Pick<ChartPoint, 'value' | 'label'> {
  const unit = shownUnitOf(metric);
  const value = unit ? amountIn(stored, unit) : stored;
  if (unit === 'st') return { value: value / POUNDS_IN_STONE, label: formatQuantity('weight', stored) };
  return { value, label: withDecimalMark(String(value)) };
}

function pointOf({ takenAt, metric }: Measurement, stored: number, mark: Mark): ChartPoint {
  return { atMs: Date.parse(takenAt), ...plotted(metric, stored), mark };
}

function pressureSpec(
  { readings }: Series,
  { targets, circumstances }: HomeContext,
): Omit<ChartSpec, 'span'> {
  const lineOf = (field: 'value' | 'value2', mark: Mark, highFrom: number): ChartLine => ({
    color: mark.color,
    points: readings.map((reading) =>
      pointOf(reading, reading[field] ?? 0, (reading[field] ?? 0) >= highFrom ? HIGH : mark),
    ),
  });
  const [systolic, diastolic] = limitsFor(circumstances).highPressure;
  const own = [targets?.blood_pressure?.high, targets?.blood_pressure?.high2].filter(
    (limit) => typeof limit === 'number',
  );
  const look =
    own.length > 0
      ? ({ label: `Your target: up to ${own.join('/')}`, color: 'info' } as const)
      : ({ label: `${systolic}/${diastolic}`, color: 'caution' } as const);
  return {
    lines: [lineOf('value', SYSTOLIC, systolic), lineOf('value2', DIASTOLIC, diastolic)],
    levels: (own.length > 0 ? own : [systolic, diastolic]).map((value) => ({ value, ...look })),
  };
}

function labPoints({ labGlucose }: HomeContext, { from, to }: DateRange): ChartPoint[] {
  return (labGlucose?.points ?? []).flatMap(({ sampleDate, biomarker: { standard } }) =>
    standard && from <= sampleDate && sampleDate <= to
      ? [{ atMs: noonMs(sampleDate), ...plotted('glucose', standard.value), mark: FROM_LAB }]
      : [],
  );
}

function levelsOf({ key }: Series, { targets, targetKg }: HomeContext): ChartSpec['levels'] {
  if (key !== 'weight') return targetLevels(homeTarget(key, targets));
  if (targetKg === null) return [];
  return [
    { value: plotted(key, targetKg).value, label: `Target ${formatQuantity(key, targetKg)}`, color: 'good' },
  ];
}

/** In the person's unit: two lines for blood pressure, the target, and for glucose its range and the lab's values. */
export function measurementSpec(series: Series, dates: DateRange, context: HomeContext): ChartSpec {
  const { key, readings } = series;
  const span = spanOfDates(dates);
  if (key === 'blood_pressure') return { span, ...pressureSpec(series, context) };

  const { low, high } = glucoseRange(context.circumstances);
  const band = key === 'glucose' && { low: roundedIn(low, unitOf(key)), high: roundedIn(high, unitOf(key)) };
  const points = readings.map((reading) => {
    const warning = context.warningOf(reading);
    return {
      ...pointOf(reading, reading.value, warning ? { low: LOW, high: HIGH }[warning.side] : PLAIN),
      ...band,
    };
  });
  return {
    span,
    lines: [{ color: 'action', points }],
    backdrop: band ? labPoints(context, dates) : [],
    levels: levelsOf(series, context),
    ticks: key === 'wellbeing' ? WELLBEING_SCORES : undefined,
  };
}
