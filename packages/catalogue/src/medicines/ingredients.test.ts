import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { classesOf, ingredientsOf, movesTrend, sharedIngredients } from '.';
import brands from './brands.json';
import genericNames from './genericNames.json';
import { OTHER_NAMES } from './otherNames';

const NAMES = [...genericNames, ...Object.keys(brands)];

describe('the ingredients of a typed name', () => {
  it('are known for every name that is suggested', () => {
    expect(NAMES.filter((name) => ingredientsOf(name).length === 0)).toEqual([]);
  });

  it('are never another medicine’s, though spellings are evened out', () => {
    const renamed = new Set(Object.values(OTHER_NAMES).flat());
    const own = genericNames.map((name) => name.toLowerCase()).filter((name) => !renamed.has(name));
    expect(own.filter((name) => ingredientsOf(name).join('/') !== name)).toEqual([]);
  });

  it.each([
    ['Tylenol 500mg', ['paracetamol']],
    ['  LIPITOR (atorvastatin calcium) 20 mg at night', ['atorvastatin']],
    ['losartan potassium/HCTZ 50-12.5', ['losartan', 'hydrochlorothiazide']],
    ['Calcium magnesium + vit D3', ['calcium', 'magnesium', 'vitamin d']],
    ['Levotiroxina sódica', ['levothyroxine']],
    ['metformin500', ['metformin']],
    ['lisinoprel', ['lisinopril']],
    ['metfromin', ['metformin']],
    ['warfrin', ['warfarin']],
    ['zofenopril', ['zofenopril']],
    ['water tablets', ['diuretic']],
    ['Iron tablets since April', ['iron']],
    ['Insulin glargine 10 units', ['insulin glargine']],
    ['the little white ones', []],
  ])('"%s" holds %j', (typed, ingredients) => {
    expect(ingredientsOf(typed)).toEqual(ingredients);
  });

  it('don’t depend on case or on a dose', () => {
    const dose = fc.constantFrom(' 5 mg', ' 2,5mg twice a day', ' XR', ' (morning)');
    const property = fc.property(fc.constantFrom(...NAMES), dose, (name, rest) => {
      expect(ingredientsOf(name.toUpperCase() + rest)).toEqual(ingredientsOf(name));
    });
    fc.assert(property, { seed: 3, numRuns: 300 });
  });

  it('show what two brands share', () => {
    expect(sharedIngredients('Panadol', 'Percocet')).toEqual(['paracetamol']);
    expect(sharedIngredients('Lantus', 'Humalog')).toEqual([]);
  });
});

describe('the trends that a medicine moves', () => {
  it.each([
    ['Lipitor', 'ldl', true],
    ['Prednisone 20 mg', 'glucose', true],
    ['Zestoretic', 'sodium', true],
    ['Coumadin', 'inr', true],
    ['Lipitor', 'tsh', false],
    ['Hydrocortisone cream', 'glucose', false],
    ['Testosterone gel', 'haematocrit', true],
  ])('%s and %s: %s', (name, trendKey, moves) => {
    expect(movesTrend(name, trendKey)).toBe(moves);
  });

  it.each(['Nystatin', 'Aripiprazole', 'Atomoxetine', 'Emtricitabine'])(
    'puts %s in no class by its ending',
    (name) => {
      expect(classesOf(name)).toEqual([]);
    },
  );
});
