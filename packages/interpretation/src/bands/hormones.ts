import {
  agedFrom,
  agedUnder,
  all,
  any,
  type Bands,
  has,
  inDiabetesCare,
  mayHaveDiabetes,
  newborn,
  normal,
  not,
  pregnant,
  takes,
} from '../rules';

const LOW_SUGAR = { routine: 3.4, days: 3.1, today: [2.8, 'homerton'], emergency: 2.2 } as const;
const HIGH_SUGAR = { today: [20, 'homerton'], emergency: [30, 'jbds'] } as const;
const SUGAR = { low: LOW_SUGAR, high: { days: [11.1, 'adaDiagnosis'], ...HIGH_SUGAR } } as const;
const SUGAR_IN_DIABETES = { high: { days: 16.7, ...HIGH_SUGAR } } as const;
const HBA1C_IN_DIABETES = { days: 75 } as const;

/** Blood sugar, blood fats, thyroid and other hormones. */
export const HORMONE_BANDS: Bands = {
  glucose: [
    { usual: [3.9, 7.7], ...SUGAR, leeway: 0.03 },
    {
      for: all(agedUnder(16), not(inDiabetesCare)),
      high: { today: [11.1, 'niceChildDiabetes'], emergency: [15, 'swlp'] },
    },
    {
      for: takes('insulin', 'sulfonylurea'),
      ...SUGAR_IN_DIABETES,
      low: { days: [3.85, 'adaTargets'], today: [3, 'adaTargets'], emergency: 2.2 },
    },
    { for: inDiabetesCare, ...SUGAR_IN_DIABETES },
  ],
  glucoseAfterMeal: [
    { usual: [3.9, 7.7], ...SUGAR },
    { for: inDiabetesCare, ...SUGAR_IN_DIABETES },
  ],
  glucoseOneHour: [{ low: LOW_SUGAR, high: HIGH_SUGAR }],
  glucoseTwoHours: [{ usual: [3.5, 7.7], ...SUGAR }],
  hba1c: [
    { usual: [20, 38], high: { routine: [39, 'adaDiagnosis'], days: 53 }, leeway: 0 },
    { for: all(inDiabetesCare, pregnant), target: [null, 48, 'adaTargets'], high: { days: 49 } },
    { for: all(inDiabetesCare, agedFrom(75)), target: [null, 64, 'adaTargets'], high: HBA1C_IN_DIABETES },
    { for: inDiabetesCare, target: [null, 53, 'adaTargets'], high: HBA1C_IN_DIABETES },
  ],
  hydroxybutyrate: [
    { usual: [0, 0.6], high: { days: 1.5, today: 3 } },
    { for: mayHaveDiabetes, high: { days: 0.7, today: [1.5, 'jbds'], emergency: [3, 'jbds'] } },
  ],
  cholesterol: [{ usual: [0, 5.2], high: { days: 13 }, leeway: 0.05 }],
  ldl: [
    { usual: [0, 3.4], high: { days: 10 }, leeway: 0.08 },
    { for: has('artery disease'), target: [null, 1.8, 'accLipids'] },
    { for: all(inDiabetesCare, agedFrom(40)), target: [null, 2.6, 'accLipids'] },
  ],
  hdl: [{ usual: [1, null], leeway: 0.05 }],
  triglycerides: [{ usual: [0, 2], high: { days: [5.65, 'accLipids'], today: [12, 'melbourne'] } }],
  tsh: [
    { usual: [0.4, 4.5], low: { routine: 0.3, days: 0.05 }, high: { days: [10, 'niceThyroid'] } },
    { for: newborn, usual: [0.7, 10] },
    { for: agedFrom(70), high: { routine: 5.5, days: [10, 'niceThyroid'] } },
  ],
  freeT4: [{ usual: [10, 23], low: { days: 8, today: 3 }, high: { days: 30, today: 70 } }],
  freeT3: [{ usual: [3, 7], high: { days: 10 } }],
  cortisol: [
    { low: { days: 200, today: [100, 'melbourne'] }, leeway: 0.15 },
    // It is meant to be low at night, and during a steroid test or steroid treatment.
    { for: any(normal('cortisol'), takes('steroid')), low: {} },
  ],
  prolactin: [{ usual: [0, 500], high: { days: 3000 }, leeway: 0.15 }],
  prolactinMass: [{ usual: [0, 24], high: { days: 140 }, leeway: 0.15 }],
  pth: [{ usual: [1.6, 6.9] }],
  hcg: [{ usual: [0, 5] }],
};
