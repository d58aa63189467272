import { addDays } from '../plan/calendar';
import type { CalendarDate, HealthProfile, Reading } from '../records';
import { toStored } from '../text';
import { pulseOf } from './series';
import { WHAT_TO_DO } from './whatToDo';

/** What changes a limit. */
export interface Circumstances {
  /** Pregnant, or in the six weeks after a birth. */
  readonly pregnant: boolean;
}

const PREGNANCY_DAYS = 280;
const OVERDUE_DAYS = 14;
const AFTER_BIRTH_DAYS = 42;

export function circumstancesOn(
  date: CalendarDate,
  { pregnancy }: Pick<HealthProfile, 'pregnancy'>,
): Circumstances {
  if (!pregnancy) return { pregnant: false };
  const { dueDate, endedOn } = pregnancy;
  const lastDay = addDays(endedOn ?? addDays(dueDate, OVERDUE_DAYS), AFTER_BIRTH_DAYS);
  return { pregnant: date >= addDays(dueDate, -PREGNANCY_DAYS) && date <= lastDay };
}

export interface Warning {
  readonly label: 'Very low' | 'Low' | 'High' | 'Very high' | 'High in pregnancy';
  readonly side: 'low' | 'high';
  /** Something must be done now. */
  readonly urgent: boolean;
  readonly advice?: string;
}

interface Rule extends Warning {
  readonly applies: (reading: Reading, circumstances: Circumstances) => boolean;
}

export interface Pressure {
  readonly systolic: number;
  readonly diastolic: number;
}

export const HIGH_PRESSURE: Pressure = { systolic: 140, diastolic: 90 };
const SEVERE_IN_PREGNANCY: Pressure = { systolic: 160, diastolic: 110 };
const CRISIS_PRESSURE: Pressure = { systolic: 180, diastolic: 120 };

export function reaches({ value, value2 }: Pick<Reading, 'value' | 'value2'>, limit: Pressure): boolean {
  return value >= limit.systolic || (value2 ?? 0) >= limit.diastolic;
}

/** Stated in mg/dL, a glucose limit lies just under its round figure in mmol/L, so it is exact in both. */
const milligrams = (value: number): number => toStored(value, 'mg/dL');

/** The range of "time in range" in mmol/L, ends included. */
export function glucoseRange({ pregnant }: Circumstances): { low: number; high: number } {
  return pregnant ? { low: milligrams(63), high: 7.8 } : { low: milligrams(70), high: 10 };
}

function urgent(label: Warning['label'], applies: Rule['applies'], advice: string): Rule {
  return { ...caution(label, applies, advice), urgent: true };
}

function caution(label: Warning['label'], applies: Rule['applies'], advice?: string): Rule {
  return { label, applies, advice, side: /low/i.test(label) ? 'low' : 'high', urgent: false };
}

/** For adults at rest. The first rule that applies stands. docs/trends.md names where the limits come from. */
const RULES = new Map<string, readonly Rule[]>(
  Object.entries({
    blood_pressure: [
      urgent(
        'Very high',
        (reading, { pregnant }) => pregnant && reaches(reading, SEVERE_IN_PREGNANCY),
        WHAT_TO_DO.severePressureInPregnancy,
      ),
      urgent('Very high', (reading) => reaches(reading, CRISIS_PRESSURE), WHAT_TO_DO.pressureCrisis),
      urgent(
        'High in pregnancy',
        (reading, { pregnant }) => pregnant && reaches(reading, HIGH_PRESSURE),
        WHAT_TO_DO.highPressureInPregnancy,
      ),
      caution('High', (reading) => reaches(reading, HIGH_PRESSURE)),
      urgent('Very low', ({ value }) => value < 80, WHAT_TO_DO.veryLowPressure),
      caution('Low', ({ value }) => value < 90, WHAT_TO_DO.lowPressure),
    ],
    glucose: [
      urgent('Very low', ({ value }) => value < milligrams(54), WHAT_TO_DO.veryLowGlucose),
      urgent('Low', ({ value }) => value < milligrams(70), WHAT_TO_DO.lowGlucose),
      urgent('Very high', ({ value }) => value >= milligrams(300), WHAT_TO_DO.veryHighGlucose),
      urgent(
        'High in pregnancy',
        ({ value }, { pregnant }) => pregnant && value >= 11,
        WHAT_TO_DO.veryHighGlucose,
      ),
      caution('High', ({ value }) => value >= milligrams(250), WHAT_TO_DO.highGlucose),
      caution('High', ({ value }, circumstances) => value > glucoseRange(circumstances).high),
    ],
    pulse: [
      urgent('Very low', ({ value }) => value <= 40, WHAT_TO_DO.extremePulse),
      urgent('Very high', ({ value }) => value > 130, WHAT_TO_DO.extremePulse),
      caution('Low', ({ value }) => value < 50),
      caution('High', ({ value }) => value > 100),
    ],
    temperature: [
      urgent('Very low', ({ value }) => value < 35, WHAT_TO_DO.veryLowTemperature),
      urgent('Very high', ({ value }) => value >= 39.4, WHAT_TO_DO.highFever),
      urgent(
        'High in pregnancy',
        ({ value }, { pregnant }) => pregnant && value >= 38,
        WHAT_TO_DO.feverInPregnancy,
      ),
      caution('High', ({ value }) => value >= 38, WHAT_TO_DO.fever),
    ],
    oxygen_saturation: [
      urgent('Very low', ({ value }) => value <= 92, WHAT_TO_DO.veryLowOxygen),
      caution('Low', ({ value }) => value < 95, WHAT_TO_DO.lowOxygen),
    ],
  }),
);

/** What is amiss with a standard reading, if anything. */
export function warningFor(reading: Reading, circumstances: Circumstances): Warning | undefined {
  return RULES.get(reading.metric)?.find(({ applies }) => applies(reading, circumstances));
}

export interface Advised extends Required<Warning> {
  readonly reading: Reading;
}

/** What the person must read on logging this, the pulse beside a blood pressure included. */
export function adviceOn(logged: Reading, circumstances: Circumstances): Advised[] {
  return [logged, ...pulseOf(logged)].flatMap((reading) => {
    const warning = warningFor(reading, circumstances);
    return warning?.advice ? [{ ...warning, advice: warning.advice, reading }] : [];
  });
}
