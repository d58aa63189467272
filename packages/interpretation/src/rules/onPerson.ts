import type { MedicineClass } from '@steadwell/catalogue/medicines';
import { averagePressure, limitsFor, reaches } from '@steadwell/domain/measurements';

import type { Condition } from '../person/conditions';
import type { Person } from '../person/person';
import { all, any, criterion, type Criterion, EMPTY_MATCH, not } from './criterion';

function who(text: string, holds: (person: Person) => boolean): Criterion {
  return criterion(text, ({ person }) => holds(person));
}

export function has(...conditions: Condition[]): Criterion {
  return who(`has ${conditions.join(' or ')}`, (person) =>
    conditions.some((each) => person.conditions.has(each)),
  );
}

function taking(verb: 'takes' | 'still takes'): (...classes: readonly MedicineClass[]) => Criterion {
  return (...classes) => ({
    text: `${verb} ${classes.join(' or ')}`,
    match({ person }) {
      const medicines = person.medicines.filter(
        ({ medicineClass, hasEnded }) => classes.includes(medicineClass) && (verb === 'takes' || !hasEnded),
      );
      return medicines.length > 0 ? { ...EMPTY_MATCH, medicines } : null;
    },
  });
}

/** It takes in a medicine that has just ended, which can still move results. */
export const takes = taking('takes');
export const stillTakes = taking('still takes');

/** These medicines have no other use, so the targets of diabetes care apply. No sentence may say "your diabetes". */
export const inDiabetesCare = any(
  has('diabetes'),
  all(takes('insulin', 'sulfonylurea', 'gliptin'), not(has('gestational diabetes'))),
);

/** Each is taken for diabetes and for other things, and the patient has listed none of them. */
export const unexplainedSugarMedicine = all(
  any(
    all(takes('metformin', 'otherDiabetes'), not(has('polycystic ovaries'))),
    all(takes('sglt2Inhibitor'), not(has('heart failure', 'kidney disease'))),
    all(takes('glp1Agonist'), not(has('extra weight'))),
  ),
  not(inDiabetesCare, has('prediabetes', 'gestational diabetes')),
);

/** A guess. It may only make a finding more pressing. */
export const mayHaveDiabetes = any(inDiabetesCare, unexplainedSugarMedicine);

export function agedFrom(years: number): Criterion {
  return who(`aged ${years} or more`, ({ ageYears }) => ageYears !== null && ageYears >= years);
}

export function agedUnder(years: number): Criterion {
  return who(`aged under ${years}`, ({ ageYears }) => ageYears !== null && ageYears < years);
}

/** Unknown weeks count as late, when more can go wrong. */
export function beforeWeek(week: number): Criterion {
  return who(`under ${week} weeks pregnant`, ({ pregnancy }) => (pregnancy?.weeks ?? Infinity) < week);
}

export const female = who('female', ({ sex }) => sex === 'female');
export const male = who('male', ({ sex }) => sex === 'male');
export const child = agedUnder(18);
export const newborn = { ...agedUnder(28 / 365), text: 'under four weeks old' };
export const pregnant = who('pregnant', ({ pregnancy }) => pregnancy?.stage === 'pregnant');
export const maternal = who(
  'pregnant or within six weeks of the birth',
  ({ pregnancy }) => pregnancy !== null,
);
export const saidFasted = who('fasted', ({ fasting }) => fasting === true);
export const hadEaten = who('not fasted', ({ fasting }) => fasting === false);
export const listsMedicines = who('shared a list of medicines', (person) => person.listsMedicines);
export const unknownMedicine = who(
  'takes a medicine that we don’t recognise',
  (person) => person.hasUnknownMedicine,
);

function pressures({ homeReadings }: Person): { value: number; value2?: number | null }[] {
  return homeReadings.filter(({ metric }) => metric === 'blood_pressure');
}

export function anyHomePressure(systolic: number, diastolic: number): Criterion {
  return who(`a home blood pressure ≥ ${systolic}/${diastolic} within two weeks`, (person) =>
    pressures(person).some((reading) => reaches(reading, [systolic, diastolic])),
  );
}

export const highHomePressure = who(
  'home blood pressure averages ≥ 135/85, or a child’s limit, within two weeks',
  (person) =>
    pressures(person).length >= 3 &&
    reaches(averagePressure(pressures(person)), limitsFor(person).highAverage),
);

/** Home readings are stored in mmol/L and °C. */
export const lowHomeGlucose = who('a home glucose < 3.9 mmol/L within two weeks', ({ homeReadings }) =>
  homeReadings.some(({ metric, value }) => metric === 'glucose' && value < 3.9),
);
export const homeFever = who('a home temperature ≥ 38 °C within two weeks', ({ homeReadings }) =>
  homeReadings.some(({ metric, value }) => metric === 'temperature' && value >= 38),
);
