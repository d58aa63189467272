import { agedUnder, any, atLeast, child, newborn, results, says, type Bands } from '../rules';

const HIGH_CALCIUM = { routine: 2.61, days: 2.75, today: [3, 'homerton'], emergency: [3.5, 'swlp'] } as const;
const CALCIUM = {
  usual: [2.15, 2.6],
  low: { routine: 2.09, days: 2, today: [1.89, 'endocrine'], emergency: 1.6 },
  high: HIGH_CALCIUM,
} as const;
const NEWBORN_CALCIUM = {
  for: newborn,
  usual: [1.9, 2.8],
  low: { today: [1.8, 'homerton'], emergency: 1.5 },
} as const;

/** Oxygen is always low in blood from a vein. */
const FROM_AN_ARTERY = any(
  says(/arter|[ps]aO2|SpO2/i),
  results(['po2'], 'has a range from 9 kPa or more', ({ range }) => (range.low ?? 0) >= 9),
  results(['oxygenSaturation'], 'has a range from 90% or more', ({ range }) => (range.low ?? 0) >= 90),
);

/** Salts, minerals and blood gases. */
export const SALT_BANDS: Bands = {
  sodium: [
    {
      usual: [135, 145],
      mayBeUsual: true,
      low: { routine: 132, days: 129, today: [125, 'homerton'], emergency: [120, 'swlp'] },
      high: { routine: 148, today: [150, 'homerton'], emergency: [160, 'swlp'] },
    },
    { for: agedUnder(16), low: { days: 132, today: [130, 'swlp'], emergency: 125 } },
  ],
  potassium: [
    {
      usual: [3.5, 5.3],
      low: { routine: 3.3, days: 3.2, today: [2.9, 'starling'], emergency: [2.5, 'swlp'] },
      high: { routine: 5.4, days: [5.5, 'ukka'], today: [6, 'homerton'], emergency: [6.5, 'swlp'] },
    },
    { for: newborn, usual: [3.5, 6], high: { today: 6.5, emergency: [7, 'homerton'] } },
  ],
  chloride: [{ usual: [96, 108], low: { routine: 92 }, high: { routine: 113 } }],
  bicarbonate: [
    {
      usual: [22, 30],
      low: { routine: 19, days: 17, today: [13, 'melbourne'], emergency: [10, 'rcpath'] },
      high: { routine: 34, days: 37, today: [40, 'melbourne'] },
    },
  ],
  anionGap: [{ usual: [4, 16], low: { routine: 2 }, high: { routine: 19, days: 22, today: 26 } }],
  calcium: [
    CALCIUM,
    NEWBORN_CALCIUM,
    { for: any(atLeast('adjustedCalcium', 1.9), atLeast('ionisedCalcium', 1)), low: { routine: 2.09 } },
  ],
  adjustedCalcium: [CALCIUM, NEWBORN_CALCIUM],
  ionisedCalcium: [
    {
      usual: [1.12, 1.32],
      low: { routine: 1.09, days: 1, today: 0.9, emergency: 0.78 },
      high: { routine: 1.35, days: 1.42, today: 1.55, emergency: 1.75 },
    },
  ],
  phosphate: [
    {
      usual: [0.8, 1.5],
      low: { routine: 0.69, days: 0.5, today: [0.35, 'melbourne'] },
      high: { routine: 1.65, days: 2.3, today: [3, 'melbourne'] },
    },
    { for: child, usual: [0.9, 2.4], high: { routine: 2.2, days: 2.8, today: 3.3 } },
  ],
  magnesium: [
    {
      usual: [0.7, 1.05],
      low: { routine: 0.64, days: 0.55, today: [0.4, 'homerton'], emergency: 0.25 },
      high: { routine: 1.15, days: 1.5, today: [2, 'homerton'], emergency: 3.5 },
    },
  ],
  osmolality: [
    {
      usual: [275, 300],
      low: { routine: 270, days: 260, today: 250 },
      high: { routine: 305, days: 320, today: 335 },
    },
  ],
  lactate: [{ usual: [0.5, 2.2], high: { routine: 2.4, days: 3, emergency: 4 } }],
  bloodPh: [
    {
      usual: [7.31, 7.45],
      low: { routine: 7.33, today: 7.29, emergency: 7.2 },
      high: { routine: 7.47, days: 7.5, today: 7.55, emergency: 7.6 },
    },
  ],
  pco2: [{ usual: [4.6, 6.8], high: { days: 7, today: 8.6, emergency: 10 } }],
  po2: [
    { low: { routine: 2 } },
    { for: FROM_AN_ARTERY, usual: [10, null], low: { days: 9, today: 8, emergency: 6.7 } },
  ],
  oxygenSaturation: [
    { low: { routine: 30 } },
    { for: FROM_AN_ARTERY, usual: [94, null], low: { days: 92, today: 90, emergency: 85 } },
  ],
  baseExcess: [{ low: { routine: -4, days: -6 }, high: { routine: 4 } }],
};
