import { memoizeByText, type QuantityUnit, toStored } from '../text';
import {
  GLUCOSE_LIMIT,
  isWithin,
  type Limit,
  OXYGEN_LIMIT,
  PULSE_LIMIT,
  TEMPERATURE_LIMIT,
} from './measurementLimits';

/** Any other metric is one that the user named. */
export const BUILT_IN_METRICS = [
  'blood_pressure',
  'weight',
  'glucose',
  'pulse',
  'temperature',
  'oxygen_saturation',
  'wellbeing',
] as const;
export type BuiltInMetric = (typeof BUILT_IN_METRICS)[number];

interface Vital {
  readonly otherNames: readonly string[];
  readonly limit: Limit;
  /** The spellings of each unit. One that needs no conversion has no name here. */
  readonly units: readonly (readonly [spelling: RegExp, unit?: QuantityUnit])[];
}

/** The metrics that a record may also hold under a name and in a unit of the person's own. */
export const VITALS: Readonly<Partial<Record<BuiltInMetric, Vital>>> = {
  glucose: {
    otherNames: ['blood glucose', 'blood sugar', 'fasting glucose', 'fasting blood sugar', 'Blutzucker'],
    limit: GLUCOSE_LIMIT,
    // 30 is dangerously low in one and high in the other, so the unit is never guessed.
    units: [[/^mmol(\/l)?$/], [/^mg(\/?dl|%)$/, 'mg/dL']],
  },
  pulse: {
    otherNames: ['heart rate', 'pulse rate', 'resting heart rate', 'resting pulse', 'Puls'],
    limit: PULSE_LIMIT,
    units: [[/^(bpm|(beats|1)?(\/|per)min(ute)?)?$/]],
  },
  temperature: {
    otherNames: ['body temperature', 'temp', 'Temperatur'],
    limit: TEMPERATURE_LIMIT,
    units: [[/^[°º]?(c|celsius)?$/], [/^[°º]?(f|fahrenheit)?$/, '°F']],
  },
  oxygen_saturation: {
    otherNames: ['oxygen', 'blood oxygen', 'SpO2', 'O2 saturation'],
    limit: OXYGEN_LIMIT,
    units: [[/^(%|percent)?$/]],
  },
};

const bare = memoizeByText((text) => text.toLowerCase().replace(/[\s_-]/g, ''));

const BUILT_IN_BY_NAME = new Map(
  BUILT_IN_METRICS.flatMap((metric) =>
    [metric, ...(VITALS[metric]?.otherNames ?? [])].map((name) => [bare(name), metric] as const),
  ),
);

/** The built-in metric that a name means, however it is spelled: "Blood pressure", "heart rate". */
export function builtInMetric(name: string): BuiltInMetric | undefined {
  return BUILT_IN_BY_NAME.get(bare(name));
}

/** The value in the stored unit, or null where the unit is not known. A bare 98.6 can only be °F. */
export function storedValue({ units, limit }: Vital, value: number, spelling: string): number | null {
  const values = units
    .filter(([pattern]) => pattern.test(bare(spelling)))
    .map(([, unit]) => (unit ? toStored(value, unit) : value));
  return values.find((each) => isWithin(limit, each)) ?? values[0] ?? null;
}
