import { classesOf, ingredientsOf, type MedicineClass } from '@steadwell/catalogue/medicines';
import { daysBetween } from '@steadwell/domain/plan';

import type { HomeReading, PatientContext, PersonalTarget, SharedMedicine } from '../input';
import { clausesOf, type Condition, conditionsIn } from './conditions';
import { type Pregnancy, pregnancyOf } from './pregnancy';
import { typedTarget } from './typedTargets';

/** A medicine goes on moving results for a while after its last dose. */
const AFTER_EFFECT_DAYS = 14;
const HOME_READING_DAYS = 14;

/** One ingredient of a medicine, in one of its classes. */
export interface Medicine {
  readonly medicineClass: MedicineClass;
  readonly ingredient: string;
  /** The ingredient, with the brand that the patient knows it by. Nothing else of the typed text is repeated. */
  readonly label: string;
  readonly hasEnded: boolean;
  readonly adherencePercent: number | null;
}

/** The patient as on the sample date. */
export interface Person extends Pick<PatientContext, 'sex' | 'ageYears' | 'fasting'> {
  readonly pregnancy: Pregnancy | null;
  /** Only what the patient listed. A medicine proves no condition. */
  readonly conditions: ReadonlySet<Condition>;
  readonly medicines: readonly Medicine[];
  readonly hasUnknownMedicine: boolean;
  /** Without a list that we can read whole, no rule may take a medicine to be absent. */
  readonly listsMedicines: boolean;
  readonly targets: readonly PersonalTarget[];
  readonly homeReadings: readonly HomeReading[];
}

function medicinesOn(
  date: string,
  { name, startDate, endDate, adherencePercent }: SharedMedicine,
): Medicine[] {
  if ((startDate ?? date) > date || daysBetween(endDate ?? date, date) > AFTER_EFFECT_DAYS) return [];
  const [brand = ''] = /^\p{Lu}[\p{L}\d-]+/u.exec(name.trim()) ?? [];
  return classesOf(name).map(({ ingredient, medicineClass }) => {
    const isBrand =
      !ingredient.startsWith(brand.toLowerCase().replace(/\d.*/, '')) &&
      ingredientsOf(brand).includes(ingredient);
    return {
      medicineClass,
      ingredient,
      label: (isBrand && ingredient !== 'iron' ? `${ingredient} (${brand})` : ingredient).replace(
        /(?<=^vitamin )[a-z]/,
        (letter) => letter.toUpperCase(),
      ),
      hasEnded: (endDate ?? date) < date,
      adherencePercent: adherencePercent ?? null,
    };
  });
}

/** `inBlood` are the medicines that the report itself finds, which count even where they aren't listed. */
export function personOn(
  sampleDate: string,
  patient: PatientContext,
  inBlood: readonly SharedMedicine[],
): Person {
  const { sex, ageYears, fasting, conditions: typed = [], medicines: shared = [], targets = [] } = patient;
  const clauses = clausesOf(typed);
  const listed = shared.flatMap((medicine) => medicinesOn(sampleDate, medicine));
  const unlisted = inBlood
    .flatMap((medicine) => medicinesOn(sampleDate, medicine))
    .filter(({ ingredient }) => !listed.some((each) => each.ingredient === ingredient));
  const hasUnknownMedicine = shared.some(
    ({ name }) => ingredientsOf(name).length === 0 && !/vitamin/i.test(name),
  );
  return {
    sex,
    ageYears,
    fasting,
    pregnancy: pregnancyOf(patient, sampleDate, clauses),
    conditions: conditionsIn(clauses, Number(sampleDate.slice(0, 4))),
    medicines: [...listed, ...unlisted],
    hasUnknownMedicine,
    listsMedicines: shared.length > 0 && !hasUnknownMedicine,
    targets: [...targets, ...[...typed, ...shared.map(({ name }) => name)].flatMap(typedTarget)],
    homeReadings: (patient.homeReadings ?? []).filter(
      ({ takenAt }) => Math.abs(daysBetween(takenAt.slice(0, 10), sampleDate)) <= HOME_READING_DAYS,
    ),
  };
}
