import { agedFrom, agedUnder, any, child, has, pregnant, type Bands } from '../rules';

const PHENYTOIN = {
  usual: [40, 80],
  low: { days: 30 },
  high: { days: [80, 'homerton'], today: [99, 'swlp'], emergency: 160 },
} as const;

/** Levels of medicines and poisons. */
export const MEDICINE_BANDS: Bands = {
  lithium: [
    {
      usual: [0.4, 1],
      low: { days: 0.39 },
      high: { days: 1.05, today: [1.5, 'swlp'], emergency: [2, 'bnf'] },
      leeway: 0,
    },
    { for: agedFrom(65), high: { days: 1, today: 1.3, emergency: [2, 'bnf'] } },
  ],
  digoxin: [{ usual: [0.6, 2.6], high: { days: 2, today: [3, 'homerton'], emergency: 5 }, leeway: 0 }],
  phenytoin: [PHENYTOIN],
  adjustedPhenytoin: [PHENYTOIN],
  carbamazepine: [
    {
      usual: [17, 51],
      low: { days: 13 },
      high: { days: 53, today: [70, 'homerton'], emergency: [106, 'heft'] },
      leeway: 0,
    },
  ],
  valproate: [
    { usual: [345, 695], low: { days: 280 }, high: { days: 760, today: 1040, emergency: 1400 }, leeway: 0 },
  ],
  phenobarbital: [{ usual: [10, 40], high: { days: 42, today: 55, emergency: [70, 'heft'] }, leeway: 0 }],
  lamotrigine: [{ usual: [3, 15], high: { days: 16, today: 20 }, leeway: 0 }],
  levetiracetam: [{ usual: [12, 46], high: { days: 60 } }],
  theophylline: [{ usual: [10, 20], high: { days: 20, today: [25, 'swlp'], emergency: 35 }, leeway: 0 }],
  clozapine: [{ usual: [350, 600], high: { days: 650, today: 1000, emergency: 2000 }, leeway: 0 }],
  tacrolimus: [{ usual: [5, 15], low: { days: 5, today: 2.9 }, high: { days: 10, today: 20 }, leeway: 0 }],
  ciclosporin: [{ usual: [75, 400], low: { days: 100 }, high: { days: 200 }, leeway: 0 }],
  methotrexate: [{ usual: [0, 0.1] }],
  sirolimus: [{ usual: [4, 15], high: { days: 15, today: 25 } }],
  vancomycin: [{ usual: [10, 20] }],
  gentamicin: [{ usual: [0, 2] }],
  paracetamol: [{ usual: [0, 30], high: { days: 10, today: 31, emergency: [100, 'bnf'] } }],
  salicylate: [{ usual: [0, 299], high: { today: [300, 'swlp'], emergency: 450 } }],
  ethanol: [
    { usual: [0, 10], high: { today: 300, emergency: [400, 'rcpath'] } },
    { for: agedUnder(16), high: { today: 20, emergency: 100 } },
  ],
  methanol: [{ usual: [0, 5], anyRise: 'emergency' }],
  ethyleneGlycol: [{ usual: [0, 5], anyRise: 'emergency' }],
  carboxyhaemoglobin: [
    { usual: [0, 3], high: { today: 5, emergency: 15 } },
    { for: has('smoking'), high: { today: 10, emergency: 15 } },
  ],
  methaemoglobin: [{ usual: [0, 2], high: { days: 5, today: 10, emergency: 20 } }],
  lead: [
    { usual: [0, 0.17], high: { days: 0.96, today: 2.4, emergency: 4.8 }, leeway: 0 },
    {
      for: any(child, pregnant),
      high: { days: 0.24, today: [2.17, 'cdc'], emergency: [3.38, 'cdc'] },
    },
  ],
};
