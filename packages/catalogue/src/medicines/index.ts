export type { MedicineClass } from './classes';
export { classesOf, classMoves, ingredientsByClass, movesTrend, type ClassedIngredient } from './effects';
export { ingredientsOf, sharedIngredients } from './ingredients';
export { suggestDrugs } from './suggestDrugs';
