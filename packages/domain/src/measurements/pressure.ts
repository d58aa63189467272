import type { Measurement, Reading } from '../records';
import { inVoiceFor } from '../text';
import { DAY_MS } from '../time';
import { type Circumstances, type Limits, limitsFor } from './limits';
import { METRIC_UNITS, readingText } from './readings';
import type { Series } from './series';
import { reaches } from './warnings';

const RECENT_DAYS = 14;
/** For someone who measures seldom. */
const FURTHEST_BACK = { days: 120, readings: 14 };
const ENOUGH_READINGS = 4;

const MEASURE_A_WEEK =
  'Measure morning and evening for a week, seated and rested, and show the readings to a clinician.';

export function meanOf(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function averagePressure(readings: readonly Pick<Reading, 'value' | 'value2'>[]): Reading {
  return {
    metric: 'blood_pressure',
    unit: METRIC_UNITS.blood_pressure,
    value: Math.round(meanOf(readings.map(({ value }) => value))),
    value2: Math.round(meanOf(readings.map(({ value2 }) => value2 ?? 0))),
  };
}

/** The readings that say how the pressure stands: those of the two weeks up to the latest. */
export function recentPressures({ readings, latest }: Series): Measurement[] {
  const within = (days: number): Measurement[] => {
    const from = new Date(Date.parse(latest.takenAt) - days * DAY_MS).toISOString();
    return readings.filter(({ takenAt }) => takenAt > from);
  };
  const recent = within(RECENT_DAYS);
  return recent.length >= ENOUGH_READINGS
    ? recent
    : within(FURTHEST_BACK.days).slice(-FURTHEST_BACK.readings);
}

export function isHighOnAverage(recent: readonly Reading[], { highAverage }: Limits): boolean {
  return recent.length >= ENOUGH_READINGS && reaches(averagePressure(recent), highAverage);
}

function adviceOnAverage(recent: readonly Reading[], limits: Limits): string {
  if (recent.length < 2) return `One high reading says little. ${MEASURE_A_WEEK}`;
  const average = averagePressure(recent);
  const fact = `Your last ${recent.length} readings average ${readingText(average)}`;
  const limit = limits.highAverage.join('/');
  if (recent.length < ENOUGH_READINGS) return `${fact}. ${MEASURE_A_WEEK}`;
  if (!isHighOnAverage(recent, limits)) {
    return `${fact}, which is under the usual limit at home of ${limit}. Keep measuring, to see if it stays there.`;
  }
  const step = reaches(average, limits.veryHighAverage)
    ? 'Contact a clinician this week'
    : 'Book a visit with a clinician';
  return `${fact}. At home, an average of ${limit} or more counts as high. ${step}, and bring your readings.`;
}

/** For a pressure that is high, in its latest reading or on average, but no emergency. */
export function pressureAdvice(recent: readonly Reading[], circumstances: Circumstances): string {
  return inVoiceFor(circumstances.ageYears, adviceOnAverage(recent, limitsFor(circumstances)));
}
