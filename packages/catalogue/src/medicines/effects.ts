import { foldText, memoizeByText } from '@steadwell/domain/text';

import { CLASSES, type ClassFacts, type MedicineClass } from './classes';
import { ingredientsOf, knownIngredients } from './ingredients';

const LOCAL_FORM =
  /\b(?:cream|ointment|gel|emulgel|lotion|drops?|shampoo|topical|inhaler|inhaled|nasal|spray)\b/;
const CLASS_IDS = Object.keys(CLASSES) as MedicineClass[];

function factsOf(id: MedicineClass): ClassFacts {
  return CLASSES[id];
}

export interface ClassedIngredient {
  readonly ingredient: string;
  readonly medicineClass: MedicineClass;
}

/** Each ingredient of a typed name with each class that it is in. */
export const classesOf = memoizeByText((typed): readonly ClassedIngredient[] => {
  const isLocal = LOCAL_FORM.test(foldText(typed));
  const classes = CLASS_IDS.filter((id) => !(isLocal && factsOf(id).oftenLocal));
  return ingredientsOf(typed).flatMap((ingredient) =>
    classes
      .filter((id) => factsOf(id).ingredients.test(ingredient))
      .map((medicineClass) => ({ ingredient, medicineClass })),
  );
});

export function classMoves(id: MedicineClass, trendKey: string, way: 'raises' | 'lowers'): boolean {
  return factsOf(id)[way]?.some((key) => key === trendKey) ?? false;
}

/** Whether a medicine commonly moves a trend. That says nothing about what moved it for this patient. */
export function movesTrend(typed: string, trendKey: string): boolean {
  return classesOf(typed).some(
    ({ medicineClass }) =>
      classMoves(medicineClass, trendKey, 'raises') || classMoves(medicineClass, trendKey, 'lowers'),
  );
}

export function ingredientsByClass(): Map<MedicineClass, string[]> {
  const ingredients = knownIngredients();
  return new Map(
    CLASS_IDS.map((id) => [id, ingredients.filter((name) => factsOf(id).ingredients.test(name))]),
  );
}
