import { addDays, daysBetween } from '../plan/calendar';
import type { CalendarDate, HealthProfile } from '../records';

/** What changes a limit. */
export interface Circumstances {
  /** Pregnant, or in the six weeks after a birth. */
  readonly pregnant: boolean;
  /** Without one, the limits are an adult's. */
  readonly ageYears: number | null;
}

const PREGNANCY_DAYS = 280;
const OVERDUE_DAYS = 14;
const AFTER_BIRTH_DAYS = 42;
const DAYS_IN_LEAP_YEAR = 366;

/** With a fraction, which tells a newborn from an infant. */
export function ageOn(date: CalendarDate, birthDate: CalendarDate | null = null): number | null {
  if (birthDate === null || birthDate > date) return null;
  const birthday = birthDate.slice(4);
  const year = Number(date.slice(0, 4)) - Number(date.slice(4) < birthday);
  const days = daysBetween(`${year}${birthday.replace('-02-29', '-03-01')}`, date);
  return year - Number(birthDate.slice(0, 4)) + Math.max(0, days) / DAYS_IN_LEAP_YEAR;
}

export function circumstancesOn(
  date: CalendarDate,
  { pregnancy, birthDate }: Pick<HealthProfile, 'pregnancy' | 'birthDate'>,
): Circumstances {
  const ageYears = ageOn(date, birthDate);
  if (!pregnancy) return { pregnant: false, ageYears };
  const { dueDate, endedOn } = pregnancy;
  const lastDay = addDays(endedOn ?? addDays(dueDate, OVERDUE_DAYS), AFTER_BIRTH_DAYS);
  return { pregnant: date >= addDays(dueDate, -PREGNANCY_DAYS) && date <= lastDay, ageYears };
}

export type Pressure = readonly [systolic: number, diastolic: number];

/** At rest. docs/trends.md says on which side of each limit the limit itself lies, and where they come from. */
export interface Limits {
  readonly highPressure: Pressure;
  readonly crisisPressure: Pressure;
  /** Readings at home run lower than in a clinic, so an adult's average has limits of its own. */
  readonly highAverage: Pressure;
  readonly veryHighAverage: Pressure;
  readonly systolic: Readonly<Record<'veryLow' | 'low', number>>;
  readonly pulse: Readonly<Record<'veryLow' | 'low' | 'high' | 'veryHigh', number>>;
  readonly temperature: Readonly<Record<'veryLow' | 'veryHigh', number>>;
}

const ADULT: Limits = {
  highPressure: [140, 90],
  crisisPressure: [180, 120],
  highAverage: [135, 85],
  veryHighAverage: [150, 95],
  systolic: { veryLow: 80, low: 90 },
  pulse: { veryLow: 40, low: 50, high: 100, veryHigh: 130 },
  temperature: { veryLow: 35, veryHigh: 39.4 },
};

/** A child's higher grades of pressure lie 12 and 30 mmHg above the 95th centile for their age. */
function child(
  centile: Pressure,
  [veryLowSystolic, lowSystolic]: readonly [number, number],
  [veryLow, low, high, veryHigh]: readonly [number, number, number, number],
): Limits {
  const above = (mmHg: number): Pressure => [centile[0] + mmHg, centile[1] + mmHg];
  return {
    highPressure: centile,
    crisisPressure: above(30),
    highAverage: centile,
    veryHighAverage: above(12),
    systolic: { veryLow: veryLowSystolic, low: lowSystolic },
    pulse: { veryLow, low, high, veryHigh },
    temperature: { veryLow: 35, veryHigh: 40 },
  };
}

const INFANT = child([105, 65], [60, 70], [80, 90, 160, 180]);

const BY_AGE: readonly (readonly [underYears: number, Limits])[] = [
  [0.25, { ...INFANT, temperature: { veryLow: 36, veryHigh: 38 } }],
  [1, { ...INFANT, temperature: { veryLow: 35, veryHigh: 39 } }],
  [3, child([105, 65], [70, 75], [60, 80, 150, 170])],
  [6, child([110, 70], [75, 80], [55, 70, 140, 160])],
  [10, child([115, 75], [80, 85], [50, 60, 120, 140])],
  [13, child([120, 80], [80, 90], [45, 55, 115, 135])],
  [18, { ...ADULT, highPressure: [130, 80], highAverage: [130, 80], veryHighAverage: [140, 90] }],
];

export function limitsFor({ ageYears }: Pick<Circumstances, 'ageYears'>): Limits {
  return BY_AGE.find(([underYears]) => (ageYears ?? Infinity) < underYears)?.[1] ?? ADULT;
}
