import { builtInMetric, type BuiltInMetric } from '@steadwell/domain/records';
import { foldText, memoizeByText } from '@steadwell/domain/text';

import type { RawValue } from '../source';

/** The halves of a blood pressure often have a column or a row each. */
export type HomeMetric = BuiltInMetric | 'systolic' | 'diastolic';

/** LOINC, the usual one first. Those of glucose are a meter's. */
export const HOME_CODES: Readonly<Record<HomeMetric, readonly string[]>> = {
  weight: ['29463-7', '3141-9'],
  blood_pressure: ['85354-9', '55284-4'],
  systolic: ['8480-6'],
  diastolic: ['8462-4'],
  glucose: ['14743-9', '41653-7', '32016-8', '14770-2', '41604-0'],
  pulse: ['8867-4'],
  temperature: ['8310-5', '8331-1'],
  oxygen_saturation: ['59408-5', '2708-6'],
  wellbeing: [],
};

const METRIC_OF_CODE = new Map(
  Object.entries(HOME_CODES).flatMap(([metric, codes]) => codes.map((code) => [code, metric as HomeMetric])),
);

const NAMES: readonly (readonly [HomeMetric, RegExp])[] = [
  ['blood_pressure', /\bsys[a-z]* ?\/ ?dia/],
  ['systolic', /\b(?:s[yi]stol[a-z]*|sys|sbp)\b/],
  ['diastolic', /\b(?:diastol[a-z]*|dia|dbp)\b/],
  ['blood_pressure', /\b(?:blood ?pressure|bp|blutdruck|(?:tension|presion) arteri[a-z]+)\b/],
  ['weight', /^(?:(?:body ?)?weight|body mass|wt|(?:korper)?gewicht|poids|peso)$/],
  ['glucose', /^(?=.*(?:gluc|sugar|zucker|\bbg\b)).*(?:home|meter|finger|self|cgm|sensor)|^smbg$/],
];

const metricOfName = memoizeByText((written): HomeMetric | null => {
  const name = foldText(written).replace(/_/g, ' ');
  const builtIn = builtInMetric(name);
  // Laboratories measure glucose too.
  return NAMES.find(([, form]) => form.test(name))?.[0] ?? (builtIn === 'glucose' ? null : (builtIn ?? null));
});

/** The measurement that a value is, if it is no lab result. */
export function homeMetricOf({ name, code, kind }: RawValue): HomeMetric | undefined {
  if (kind === 'lab') return undefined;
  return kind === 'home'
    ? builtInMetric(name)
    : (METRIC_OF_CODE.get(code ?? '') ?? metricOfName(name) ?? undefined);
}
