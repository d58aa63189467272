import type { Reading } from '../records';
import { toStored } from '../text';
import { type Circumstances, type Limits, limitsFor, type Pressure } from './limits';
import { pulseOf } from './series';
import { adviceAt, WHAT_TO_DO } from './whatToDo';

export interface Warning {
  readonly label: 'Very low' | 'Low' | 'High' | 'Very high' | 'High in pregnancy';
  readonly side: 'low' | 'high';
  /** Something must be done now. */
  readonly urgent: boolean;
  readonly advice?: string;
}

interface Rule extends Warning {
  readonly applies: (reading: Reading, person: Circumstances & Limits) => boolean;
}

const HIGH_IN_PREGNANCY: Pressure = [140, 90];
const SEVERE_IN_PREGNANCY: Pressure = [160, 110];

export function reaches(
  { value, value2 }: Pick<Reading, 'value' | 'value2'>,
  [systolic, diastolic]: Pressure,
): boolean {
  return value >= systolic || (value2 ?? 0) >= diastolic;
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

/** The first rule that applies stands. */
const RULES = new Map<string, readonly Rule[]>(
  Object.entries({
    blood_pressure: [
      urgent(
        'Very high',
        (reading, { pregnant }) => pregnant && reaches(reading, SEVERE_IN_PREGNANCY),
        WHAT_TO_DO.severePressureInPregnancy,
      ),
      urgent(
        'Very high',
        (reading, { crisisPressure }) => reaches(reading, crisisPressure),
        WHAT_TO_DO.pressureCrisis,
      ),
      urgent(
        'High in pregnancy',
        (reading, { pregnant }) => pregnant && reaches(reading, HIGH_IN_PREGNANCY),
        WHAT_TO_DO.highPressureInPregnancy,
      ),
      caution('High', (reading, { highPressure }) => reaches(reading, highPressure)),
      urgent('Very low', ({ value }, { systolic }) => value < systolic.veryLow, WHAT_TO_DO.veryLowPressure),
      caution('Low', ({ value }, { systolic }) => value < systolic.low, WHAT_TO_DO.lowPressure),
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
      urgent('Very low', ({ value }, { pulse }) => value <= pulse.veryLow, WHAT_TO_DO.extremePulse),
      urgent('Very high', ({ value }, { pulse }) => value > pulse.veryHigh, WHAT_TO_DO.extremePulse),
      caution('Low', ({ value }, { pulse }) => value < pulse.low),
      caution('High', ({ value }, { pulse }) => value > pulse.high),
    ],
    temperature: [
      urgent(
        'Very low',
        ({ value }, { temperature }) => value < temperature.veryLow,
        WHAT_TO_DO.veryLowTemperature,
      ),
      urgent(
        'Very high',
        ({ value }, { temperature }) => value >= temperature.veryHigh,
        WHAT_TO_DO.highFever,
      ),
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
  const person = { ...circumstances, ...limitsFor(circumstances) };
  const rule = RULES.get(reading.metric)?.find(({ applies }) => applies(reading, person));
  return rule?.advice ? { ...rule, advice: adviceAt(circumstances.ageYears, rule.advice) } : rule;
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
