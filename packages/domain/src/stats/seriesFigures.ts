import {
  averagePressure,
  type Circumstances,
  glucoseRange,
  type Limits,
  limitsFor,
  MEAL_LABELS,
  meanOf,
  reaches,
  readingText,
  type Series,
  shownUnitOf,
} from '../measurements';
import { timeIn } from '../plan';
import { MEAL_TAGS, type Measurement, type Reading } from '../records';
import { amountIn, formatAmount, formatNumber, formatPercent, roundedIn, roundTo, unitOf } from '../text';

export interface Figure {
  readonly label: string;
  readonly value: string;
}

/** The small hours count with the evening before them. */
const PARTS_OF_DAY: Readonly<Record<string, (time: string) => boolean>> = {
  Morning: (time) => time >= '04:00' && time < '12:00',
  Evening: (time) => time >= '17:00' || time < '04:00',
};

function extreme({ readings, latest }: Series, size: (reading: Measurement) => number): Measurement {
  return readings.reduce((most, each) => (size(each) > size(most) ? each : most), latest);
}

function averageText(readings: readonly Reading[], { latest }: Series): string {
  const mean = meanOf(readings.map(({ value }) => value));
  const unit = shownUnitOf(latest.metric);
  if (unit) return formatAmount(roundedIn(mean, unit), unit);
  const decimals = latest.metric === 'pulse' || latest.metric === 'oxygen_saturation' ? 0 : 1;
  return readingText({
    ...latest,
    value: Math.abs(mean) < 1 ? Number(mean.toPrecision(2)) : roundTo(mean, decimals),
  });
}

function extremes(series: Series): Figure[] {
  return [
    { label: 'Lowest', value: readingText(extreme(series, ({ value }) => -value)) },
    { label: 'Highest', value: readingText(extreme(series, ({ value }) => value)) },
  ];
}

function pressureFigures(series: Series, zone: string, { highPressure }: Limits): Figure[] {
  const { readings } = series;
  const figure = (label: string, reading: Reading): Figure => ({
    label,
    value: readingText({ ...reading, unit: '' }),
  });
  const times = readings.map(({ takenAt }) => timeIn(takenAt, zone));
  const byPart = Object.entries(PARTS_OF_DAY).flatMap(([label, holds]) => {
    const part = readings.filter((_, index) => holds(times[index] ?? ''));
    const isSomeOnly = part.length > 0 && part.length < readings.length;
    return isSomeOnly ? [figure(`${label} average`, averagePressure(part))] : [];
  });
  // The other figure only settles a tie.
  const systolic = extreme(series, ({ value, value2 }) => value + (value2 ?? 0) / 1000);
  const diastolic = extreme(series, ({ value, value2 }) => (value2 ?? 0) + value / 1000);
  const high = readings.filter((reading) => reaches(reading, highPressure));
  return [
    figure('Average', averagePressure(readings)),
    ...byPart,
    figure(
      'Lowest',
      extreme(series, ({ value, value2 }) => -value - 2 * (value2 ?? 0)),
    ),
    ...(systolic === diastolic
      ? [figure('Highest', systolic)]
      : [figure('Highest systolic', systolic), figure('Highest diastolic', diastolic)]),
    { label: 'High readings', value: `${high.length} of ${readings.length}` },
  ];
}

/** Finger-prick readings are not spread evenly, so time in range is given as what it is: a share of readings. */
function glucoseFigures(series: Series, circumstances: Circumstances): Figure[] {
  const { readings } = series;
  const { low, high } = glucoseRange(circumstances);
  const share = (label: string, counts: (value: number) => boolean): Figure => ({
    label,
    value: `${formatPercent((100 * readings.filter(({ value }) => counts(value)).length) / readings.length)} of readings`,
  });
  const range = [low, high].map((limit) => formatNumber(roundedIn(limit, unitOf('glucose')))).join('–');
  const byMeal = MEAL_TAGS.flatMap((tag) => {
    const tagged = readings.filter(({ meal }) => meal === tag);
    return tagged.length > 0
      ? [{ label: `Average ${MEAL_LABELS[tag].toLowerCase()}`, value: averageText(tagged, series) }]
      : [];
  });
  return [
    { label: 'Average', value: averageText(readings, series) },
    ...byMeal,
    ...extremes(series),
    share(`Time in range (${range})`, (value) => value >= low && value <= high),
    ...(readings.some(({ value }) => value < low) ? [share('Below range', (value) => value < low)] : []),
  ];
}

/** The difference of the two figures on show. */
function weightChange({ readings, latest }: Series): Figure {
  const unit = unitOf('weight');
  const change = roundTo(amountIn(latest.value, unit) - amountIn((readings[0] ?? latest).value, unit), 1);
  const sign = ['−', '', '+'][Math.sign(change) + 1];
  return { label: 'Change', value: `${sign}${formatAmount(Math.abs(change), unit)}` };
}

/** What a doctor asks about a series: its averages, its extremes, and for weight how far it moved. */
export function seriesFigures(series: Series, zone: string, circumstances: Circumstances): Figure[] {
  switch (series.key) {
    case 'blood_pressure':
      return pressureFigures(series, zone, limitsFor(circumstances));
    case 'glucose':
      return glucoseFigures(series, circumstances);
    case 'weight':
      return [weightChange(series), ...extremes(series)];
    default:
      return [{ label: 'Average', value: averageText(series.readings, series) }, ...extremes(series)];
  }
}
