import {
  aboveRange,
  agedFrom,
  all,
  any,
  atLeast,
  belowRange,
  type Criterion,
  female,
  has,
  high,
  male,
  maternal,
  not,
  outside,
  timesLimit,
  under,
} from '../rules';
import type { Person } from '../person/person';
import type { SourceId } from '../rules/sources';
import type { TestKey } from './result';

/** A value that is worked out where the report doesn't print it. Inputs and answer are in standard units. */
export interface Formula {
  readonly key: TestKey;
  /** For a score that the catalogue lacks. */
  readonly name?: string;
  /** It is shown in the unit of the first, where that fits, and under the same finding. */
  readonly from: readonly TestKey[];
  readonly when?: Criterion;
  /** It corrects its first input, and so has that test's unit. */
  readonly corrects?: true;
  /** Its inputs are multiples of their upper limits. */
  readonly inMultiples?: true;
  readonly compute: (inputs: readonly [number, number, number], person: Person) => number;
  readonly method: string;
  readonly source?: SourceId;
}

function ckdEpi([creatinine]: readonly [number, number, number], { sex, ageYears }: Person): number {
  const [knot, slope, factor] = sex === 'female' ? [0.7, -0.241, 1.012] : [0.9, -0.302, 1];
  const ratio = creatinine / 88.4 / knot;
  return Math.round(142 * ratio ** (ratio < 1 ? slope : -1.2) * 0.9938 ** (ageYears ?? 0) * factor);
}

function countOf(key: 'neutrophils' | 'lymphocytes' | 'eosinophils'): Formula {
  return {
    key,
    from: [`${key}Percent`, 'whiteCells'],
    when: outside(`${key}Percent`, 'whiteCells'),
    compute: ([share, whiteCells]) => (share * whiteCells) / 100,
    method: 'From their share of your white cells.',
  };
}

const RAISED_ENZYMES = aboveRange('alt', 'ast');

export const FORMULAS: readonly Formula[] = [
  {
    key: 'adjustedCalcium',
    from: ['calcium', 'albumin'],
    when: any(
      under('albumin', 40),
      all(aboveRange('albumin'), aboveRange('calcium'), under('calcium', 2.75)),
    ),
    compute: ([calcium, albumin]) => calcium + 0.02 * (40 - albumin),
    method: 'Calcium, corrected for the albumin that carries it.',
  },
  {
    key: 'anionGap',
    from: ['bicarbonate', 'sodium', 'chloride'],
    when: under('bicarbonate', 22),
    compute: ([bicarbonate, sodium, chloride]) => Math.round(sodium - chloride - bicarbonate),
    method: 'Sodium, less chloride and bicarbonate. Over 16 points to extra acid.',
  },
  {
    key: 'egfr',
    from: ['creatinine'],
    when: all(agedFrom(18), any(female, male), not(maternal, has('dialysis'))),
    compute: ckdEpi,
    method:
      'Kidney filtering, from your creatinine, age and sex. It is less exact if creatinine is changing fast.',
    source: 'ckdEpi',
  },
  {
    key: 'nonHdl',
    from: ['cholesterol', 'hdl'],
    compute: ([cholesterol, hdl]) => cholesterol - hdl,
    method: 'Total cholesterol, less the helpful HDL kind.',
  },
  {
    key: 'transferrinSaturation',
    from: ['iron', 'tibc'],
    compute: ([iron, capacity]) => Math.round((100 * iron) / capacity),
    method: 'Iron, as a share of what your blood could carry.',
  },
  {
    key: 'globulin',
    from: ['totalProtein', 'albumin'],
    when: aboveRange('totalProtein'),
    compute: ([protein, albumin]) => protein - albumin,
    method: 'Total protein, less albumin.',
  },
  {
    key: 'albuminCreatinineRatio',
    from: ['urineAlbumin', 'urineCreatinine'],
    compute: ([albumin, creatinine]) => albumin / creatinine,
    method: 'Urine albumin, allowing for how strong the urine was.',
  },
  {
    key: 'osmolality',
    from: ['glucose', 'sodium', 'urea'],
    when: atLeast('glucose', 20),
    compute: ([glucose, sodium, urea]) => Math.round(2 * sodium + glucose + urea),
    method: 'How concentrated your blood is, from sodium, glucose and urea.',
    source: 'jbds',
  },
  {
    key: 'correctedSodium',
    name: 'Corrected sodium',
    corrects: true,
    from: ['sodium', 'glucose'],
    when: atLeast('glucose', 14),
    compute: ([sodium, glucose]) => Math.round(sodium + (2.4 * (glucose - 5.55)) / 5.55),
    method: 'Sodium, allowing for the water that high sugar draws into the blood.',
  },
  {
    key: 'adjustedPhenytoin',
    name: 'Corrected phenytoin',
    corrects: true,
    from: ['phenytoin', 'albumin'],
    when: under('albumin', 35),
    compute: ([phenytoin, albumin]) => phenytoin / (0.02 * albumin + 0.1),
    method: 'Phenytoin, corrected for a low albumin.',
  },
  {
    key: 'liverRatio',
    name: 'Liver pattern (R ratio)',
    inMultiples: true,
    from: ['alt', 'alp'],
    // ALP also comes from bone and the placenta, and ALT from muscle.
    when: all(
      any(timesLimit(2, 'alt'), all(timesLimit(2, 'alp'), aboveRange('alt', 'ggt', 'bilirubin'))),
      not(atLeast('ck', 1000)),
    ),
    compute: ([alt, alp]) => alt / alp,
    method: 'ALT against ALP. Over 5 points to the liver cells, and under 2 away from them.',
    source: 'easl',
  },
  {
    key: 'fib4',
    name: 'FIB-4 score',
    from: ['ast', 'alt', 'platelets'],
    // It misleads in the young, in pregnancy and during a sudden injury of liver or muscle.
    when: all(
      any(RAISED_ENZYMES, has('fatty liver', 'liver disease')),
      agedFrom(35),
      not(maternal, high('ck'), timesLimit(5, 'alt', 'ast')),
    ),
    compute: ([ast, alt, platelets], { ageYears }) => ((ageYears ?? 0) * ast) / (platelets * Math.sqrt(alt)),
    method: 'From age, AST, ALT and platelets. Under 1.3, or 2 from age 65, makes liver scarring unlikely.',
    source: 'fib4',
  },
  {
    key: 'mentzer',
    name: 'Mentzer index',
    from: ['mcv', 'redCells'],
    when: all(under('mcv', 78), not(belowRange('ferritin'))),
    compute: ([mcv, redCells]) => mcv / redCells,
    method: 'Red cell size against their number. Under 13 leans towards an inherited trait.',
  },
  countOf('neutrophils'),
  countOf('lymphocytes'),
  countOf('eosinophils'),
];
