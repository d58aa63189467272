import {
  agedUnder,
  type Bands,
  child,
  female,
  has,
  KNOWN_HIGH_CREATININE,
  newborn,
  normal,
  pregnant,
  takes,
} from '../rules';

export const TROPONINS = ['troponinI', 'hsTroponinI', 'troponinT', 'hsTroponinT'] as const;

/** Troponin is the better test of the heart, so beside a normal one the source is other muscle. */
const CK_MB = [{}, { for: normal(...TROPONINS), high: {} }] as const;

/** Kidneys, liver, pancreas, heart, muscle, prostate and bowel. */
export const ORGAN_BANDS: Bands = {
  creatinine: [
    {
      usual: [45, 110],
      high: { days: 150, today: [200, 'homerton'], emergency: [354, 'kdigoAki'] },
      leeway: 0.06,
    },
    { for: KNOWN_HIGH_CREATININE, high: {} },
    { for: newborn, usual: [20, 90], high: { today: 130 } },
    { for: agedUnder(6), usual: [15, 45], high: { days: 50, today: 70, emergency: 150 } },
    { for: agedUnder(12), usual: [15, 65], high: { days: 70, today: 100, emergency: [200, 'swlp'] } },
    { for: pregnant, usual: [35, 77], high: { days: 78, today: 125, emergency: 200 } },
    { for: female, usual: [45, 92] },
  ],
  egfr: [{ usual: [60, null], low: { routine: [59.9, 'kdigoCkd'], days: [44, 'kdigoCkd'] }, leeway: 0 }],
  urea: [
    { usual: [2, 8], high: { routine: 9.5, days: 20, today: [30, 'homerton'] } },
    { for: has('dialysis'), high: { today: 50 } },
    { for: agedUnder(16), high: { routine: 7.5, today: [10, 'swlp'] } },
  ],
  cystatinC: [{ high: { days: 2 } }],
  uricAcid: [
    { usual: [120, 420], high: { days: 780 }, leeway: 0.06 },
    { for: takes('urateLowering'), target: [null, 360, 'niceGout'] },
  ],
  albuminCreatinineRatio: [
    { usual: [0, 3], high: { routine: [3, 'kdigoCkd'], days: [70, 'kdigoCkd'] }, leeway: 0 },
  ],
  proteinCreatinineRatio: [{ usual: [0, 15], high: { days: [100, 'kdigoCkd'] } }],
  urineProteinDaily: [{ usual: [0, 0.15], high: { days: 1 } }],
  urineProteinStrip: [{ high: { routine: 1, days: 3 } }],
  urineBlood: [{ high: { routine: 1 } }],
  urineKetones: [{ high: { routine: 2, days: 3 } }],
  leukocyteEsterase: [{ high: { routine: 1 } }],
  urineDensity: [{ high: { routine: 1.04 } }],
  urinePh: [{ high: { routine: 9 } }],
  alt: [
    {
      usual: [0, 45],
      high: { days: 135, today: [525, 'homerton'], emergency: 3000 },
      leeway: 0.15,
    },
  ],
  ast: [
    {
      usual: [0, 40],
      high: { days: 135, today: [600, 'homerton'], emergency: 3000 },
      leeway: 0.15,
    },
  ],
  alp: [
    { usual: [30, 130], mayBeUsual: true, low: { routine: 28 }, high: { days: 450 }, leeway: 0.15 },
    { for: child, usual: [60, 500], high: { days: 800 } },
  ],
  ggt: [{ usual: [0, 60], mayBeUsual: true, high: { days: 400 }, leeway: 0.2 }],
  bilirubin: [
    { usual: [0, 21], mayBeUsual: true, high: { days: 50, today: 100 }, leeway: 0.2 },
    {
      for: newborn,
      usual: [0, 200],
      high: { days: 200, today: [250, 'niceJaundice'], emergency: [350, 'niceJaundice'] },
    },
  ],
  directBilirubin: [{ usual: [0, 7], high: { routine: 9, days: 25 } }],
  ldh: [{ usual: [100, 280], high: { days: 700 }, leeway: 0.2 }],
  albumin: [{ usual: [35, 52], mayBeUsual: true, low: { routine: 33, days: 27 } }],
  globulin: [{ usual: [18, 39], low: { routine: 16 }, high: { routine: 41 } }],
  totalProtein: [{ usual: [60, 83], low: { routine: 57 }, high: { routine: 87 } }],
  albuminGlobulinRatio: [{ low: { routine: 0.9 } }],
  bunCreatinineRatio: [{ leeway: 0.35 }],
  bileAcids: [{ usual: [0, 14] }],
  ammonia: [{ usual: [0, 50], high: { days: 60, today: [100, 'rcpath'], emergency: 150 } }],
  lipase: [{ usual: [0, 60], high: { today: 1000 }, leeway: 0.25 }],
  amylase: [{ usual: [0, 110], high: { days: 300, today: [600, 'heft'] }, leeway: 0.25 }],
  ck: [
    { usual: [0, 250], high: { days: 1000, today: [5000, 'swlp'], emergency: 20000 }, leeway: 0.4 },
    { for: has('hard exercise'), high: { days: 3000, today: [5000, 'swlp'], emergency: 20000 } },
  ],
  ckMbActivity: CK_MB,
  ckMbMass: CK_MB,
  troponinI: [{ usual: [0, 40], anyRise: 'emergency' }],
  hsTroponinI: [{ usual: [0, 26], anyRise: 'emergency' }],
  troponinT: [{ usual: [0, 14], anyRise: 'emergency' }],
  hsTroponinT: [{ usual: [0, 14], anyRise: 'emergency' }],
  ntProBnp: [{ usual: [0, 400], high: { days: [400, 'niceHeartFailure'], today: 10000 }, leeway: 0.3 }],
  bnp: [{ usual: [0, 100], high: { days: 100, today: 2000 } }],
  psa: [{ usual: [0, 4], high: { days: 6.5 }, leeway: 0 }],
  fitAmount: [{ usual: [0, 9.9], high: { days: [10, 'niceCancer'] } }],
  calprotectin: [{ usual: [0, 50], high: { days: 250 } }],
};
