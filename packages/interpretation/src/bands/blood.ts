import {
  agedFrom,
  agedUnder,
  all,
  any,
  atLeast,
  type Bands,
  beforeWeek,
  type Criterion,
  female,
  has,
  male,
  maternal,
  missing,
  newborn,
  not,
  pregnant,
  ratioOver,
  results,
  takes,
  under,
} from '../rules';

const MOSTLY_LYMPHOCYTES = all(
  agedFrom(40),
  any(ratioOver('lymphocytes', 'whiteCells', 0.6), atLeast('lymphocytesPercent', 60)),
);
const ON_GROWTH_FACTOR = {
  for: all(takes('growthFactor'), not(has('fever'))),
  high: { days: 50, today: 70, emergency: 100 },
};
const ON_WARFARIN = { days: 3.6, today: [5, 'barnsley'], emergency: [8, 'bnf'] } as const;

/** A laboratory that prints a treatment range knows of the treatment, even where we don't. */
function printedFrom(limit: number): Criterion {
  return results(['inr'], `has a range from ${limit} or more`, ({ range }) => (range.low ?? 0) >= limit);
}

const VALVE = any(has('a mechanical heart valve'), printedFrom(2.5));

/** Blood count, iron and vitamins, inflammation, clotting and infection. */
export const BLOOD_BANDS: Bands = {
  haemoglobin: [
    {
      usual: [120, 170],
      mayBeUsual: true,
      low: { days: 99, today: [80, 'barnsley'], emergency: [69, 'melbourne'] },
      high: { days: 185, today: [200, 'barnsley'] },
    },
    { for: newborn, usual: [135, 220], high: { today: 230 } },
    {
      for: agedUnder(1),
      usual: [95, 140],
      low: { days: 89, today: [80, 'barnsley'], emergency: [69, 'melbourne'] },
    },
    { for: has('sickle cell disease'), low: { today: [69, 'melbourne'], emergency: [50, 'rcpath'] } },
    { for: agedUnder(13), usual: [110, 150] },
    // There is little time left to refill before the blood loss of a birth.
    {
      for: all(pregnant, not(beforeWeek(34)), beforeWeek(45)),
      usual: [105, 150],
      low: { days: 99, today: 85, emergency: [69, 'melbourne'] },
    },
    { for: maternal, usual: [105, 150] },
    { for: male, usual: [130, 175] },
    { for: female, usual: [120, 160] },
  ],
  haematocrit: [
    {
      usual: [0.35, 0.52],
      low: { days: 0.25, today: 0.2 },
      high: { days: [0.54, 'bsh'], today: 0.62 },
      mayBeUsual: true,
    },
    { for: newborn, usual: [0.42, 0.65], high: { days: 0.66 } },
  ],
  mcv: [
    { usual: [80, 100], low: { routine: 78 }, high: { routine: 102 } },
    { for: agedUnder(12), usual: [70, 115], low: {} },
  ],
  whiteCells: [
    {
      usual: [4, 11],
      mayBeUsual: true,
      low: { routine: 3.3, days: 2.4, today: [1, 'starling'] },
      high: { routine: 12, days: 15, today: [25, 'starling'], emergency: 100 },
    },
    // So few white cells mostly mean too few neutrophils.
    { for: all(under('whiteCells', 2), missing('neutrophils')), low: { today: 2 } },
    { for: has('chronic lymphocytic leukaemia'), high: { days: 50, today: 150 } },
    ON_GROWTH_FACTOR,
    { for: MOSTLY_LYMPHOCYTES, high: { routine: 12, days: 30, today: 55, emergency: 200 } },
    { for: newborn, usual: [6, 26], high: { days: 27, today: 35, emergency: 100 } },
    { for: agedUnder(6), usual: [5, 16] },
  ],
  neutrophils: [
    {
      usual: [1.5, 8],
      low: { routine: 1.49, today: [1, 'barnsley'], emergency: 0.2 },
      high: { routine: 9, days: 15, today: [30, 'barnsley'] },
    },
    ON_GROWTH_FACTOR,
    {
      for: all(has('a naturally low neutrophil count'), not(has('fever'))),
      low: { routine: 1.49, days: 0.79, today: [0.5, 'rcpath'], emergency: 0.2 },
    },
  ],
  lymphocytes: [
    { usual: [1, 4], low: { routine: 0.79, days: 0.3 }, high: { routine: 5, days: 30, today: 100 } },
    { for: has('chronic lymphocytic leukaemia'), high: { days: 50, today: 150 } },
    { for: agedUnder(6), usual: [2, 10] },
  ],
  bandsPercent: [{ high: { days: 15, today: 25 } }],
  monocytes: [{ high: { routine: 1.2 } }],
  eosinophils: [{ usual: [0, 0.5], high: { routine: 0.7, days: [1.5, 'bsh'] } }],
  basophils: [{ high: { routine: 0.3 } }],
  blasts: [{ usual: [0, 0], anyRise: 'today' }],
  blastCount: [{ usual: [0, 0], anyRise: 'today' }],
  platelets: [
    {
      usual: [150, 450],
      mayBeUsual: true,
      low: { routine: 134, days: 99, today: [50, 'barnsley'], emergency: [20, 'starling'] },
      high: { routine: 460, days: 600, today: [1000, 'barnsley'] },
    },
    {
      for: all(has('immune thrombocytopenia', 'cirrhosis'), not(has('bleeding'))),
      low: { routine: 134, days: 99, today: [30, 'rcpath'], emergency: [20, 'starling'] },
    },
  ],
  ferritin: [
    { usual: [15, 300], low: { routine: 30 }, high: { days: [1000, 'bsh'], today: 10000 }, leeway: 0.15 },
  ],
  iron: [{ high: { today: [70, 'heft'], emergency: 90 }, leeway: 0.2 }],
  transferrinSaturation: [{ usual: [16, 45] }],
  vitaminB12: [{ usual: [148, null], low: { routine: 200, days: 110 }, high: { routine: 1000 }, leeway: 0 }],
  folate: [{ usual: [7, null], leeway: 0 }],
  vitaminD: [{ usual: [50, 250], low: { routine: 60 }, high: { routine: 250, days: 375 } }],
  crp: [{ usual: [0, 5], high: { routine: 10, days: 50, today: [300, 'swlp'] } }],
  esr: [
    { usual: [0, 30], mayBeUsual: true, high: { routine: 31, days: 70 } },
    { for: agedFrom(60), high: { routine: 42, days: 70 } },
  ],
  procalcitonin: [{ usual: [0, 0.1], high: { days: 0.25, today: 0.5, emergency: 2 } }],
  inr: [
    {
      usual: [0.8, 1.2],
      low: { routine: 0.5 },
      high: { routine: 1.3, days: 1.5, today: [5, 'barnsley'], emergency: [8, 'bnf'] },
    },
    {
      for: all(VALVE, has('an aortic valve')),
      target: [2, 3.5, 'bsh'],
      low: { days: 1.9, today: 1.6 },
      high: ON_WARFARIN,
    },
    {
      for: VALVE,
      target: [2.5, 3.5, 'bsh'],
      low: { days: 2.2, today: 1.9 },
      high: { ...ON_WARFARIN, days: 4.1 },
    },
    {
      for: any(takes('warfarin'), printedFrom(1.5)),
      target: [2, 3, 'bsh'],
      low: { days: 1.7 },
      high: ON_WARFARIN,
    },
  ],
  prothrombinTime: [{ high: { days: 18, today: 55 }, leeway: 0.1 }],
  aptt: [{ usual: [22, 38], high: { days: 45, today: [100, 'melbourne'] }, leeway: 0.08 }],
  fibrinogen: [
    { usual: [1.8, 4.5], low: { days: [1.5, 'barnsley'], today: [1, 'melbourne'] } },
    { for: maternal, usual: [3, 6.5], low: { today: [2, 'rcog'] } },
  ],
  dDimerFeu: [{ usual: [0, 0.5] }],
  dDimerDdu: [{ usual: [0, 0.25] }],
  antiXa: [{ high: { days: [1.2, 'heft'], today: 1.6 } }],
  cd4: [{ usual: [500, null], low: { days: [200, 'heft'] } }],
  hivLoad: [{ usual: [0, 50], high: { routine: 51, days: 200 } }],
  hbvLoad: [{ usual: [0, 20], high: { days: 2000 } }],
  hcvLoad: [{ usual: [0, 15] }],
  bloodCulture: [{ anyRise: 'emergency' }],
  malaria: [{ anyRise: 'emergency' }],
};
