/** The classes of vitamins and minerals. */
export const SUPPLEMENTS = {
  calcium: {
    ingredients: /^calcium$|calcitriol|calcidol$|paricalcitol|paratide$/,
    raises: ['calcium', 'adjustedCalcium'],
    lowers: ['pth'],
  },
  vitaminD: {
    ingredients: /^vitamin d$/,
    raises: ['vitaminD', 'calcium', 'adjustedCalcium'],
    lowers: ['pth'],
  },
  iron: {
    ingredients: /^iron$/,
    raises: ['ferritin', 'iron', 'transferrinSaturation', 'haemoglobin', 'mcv'],
  },
  vitaminB12: {
    ingredients: /^vitamin b12$/,
    raises: ['vitaminB12'],
    lowers: ['methylmalonicAcid', 'homocysteine'],
  },
  vitaminB6: { ingredients: /^vitamin b6$/, raises: ['vitaminB6'] },
  folicAcid: { ingredients: /^folic acid$/, raises: ['folate', 'redCellFolate'], lowers: ['homocysteine'] },
  magnesium: { ingredients: /^magnesium$/, raises: ['magnesium'] },
  zinc: { ingredients: /^zinc$/, raises: ['zinc'], lowers: ['copper'], oftenLocal: true },
  creatine: { ingredients: /^creatine$/, raises: ['creatinine'], lowers: ['egfr'] },
} as const;
