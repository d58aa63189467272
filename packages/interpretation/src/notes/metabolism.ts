import { high, low, normal, outside, type Note } from './note';

const THYROID_TOGETHER = 'Ask about the two results together, and mention any thyroid medicine.';

/** Thyroid, blood sugar and blood fats. A row gets the first note that fits. */
export const METABOLISM_NOTES: readonly Note[] = [
  {
    on: high('tsh'),
    beside: [low('freeT4')],
    text: 'Your free T4 is low as well. That pattern is typical of a slow thyroid, which is very treatable.',
    nextStep: THYROID_TOGETHER,
    urgency: 'soon',
    headline: 'High TSH with low free T4 is often seen with a slow thyroid.',
  },
  {
    on: high('tsh'),
    beside: [normal('freeT4')],
    text: 'Your free T4 is in range, so the gland is still making enough hormone.',
  },
  {
    on: low('tsh'),
    beside: [high('freeT4', 'freeT3')],
    text: 'Your thyroid hormone is high as well. That pattern is typical of a fast thyroid, or of too much thyroid medicine.',
    headline: 'Low TSH with high thyroid hormone is often seen with a fast thyroid.',
  },
  {
    on: low('tsh'),
    beside: [low('freeT4')],
    text: 'But your free T4 is low too, which does not fit a fast thyroid. Illness or a weak signal from the brain can cause this.',
    nextStep: THYROID_TOGETHER,
  },
  {
    on: low('tsh'),
    beside: [normal('freeT4')],
    text: 'Your free T4 is in range, so any effect is likely to be mild.',
  },
  {
    on: low('freeT4', 'freeT3', 'totalT4', 'totalT3'),
    beside: [high('tsh')],
    text: 'Your TSH is high, which fits a thyroid that is working slowly.',
    nextStep: THYROID_TOGETHER,
  },
  {
    on: high('freeT4', 'freeT3', 'totalT4', 'totalT3'),
    beside: [low('tsh')],
    text: 'Your TSH is low, which fits a body that has too much thyroid hormone.',
    nextStep: THYROID_TOGETHER,
  },
  {
    on: outside('freeT4', 'freeT3', 'totalT4', 'totalT3'),
    beside: [normal('tsh')],
    text: 'Your TSH is in range, which makes a fault in the thyroid itself less likely.',
    nextStep: THYROID_TOGETHER,
  },
  {
    on: high('tpoAntibodies', 'thyroglobulinAntibodies'),
    beside: [high('tsh')],
    text: 'Your TSH is high too, so the antibodies may be slowing the gland.',
    nextStep: THYROID_TOGETHER,
  },
  {
    on: high('glucose', 'glucoseAfterMeal'),
    beside: [high('hba1c')],
    text: 'Your HbA1c is high too, so this is unlikely to be a one-off.',
    nextStep: 'Ask what the two results mean together.',
    headline: 'Both glucose and HbA1c suggest that your blood sugar has been high for a while.',
  },
  {
    on: high('glucose', 'glucoseAfterMeal'),
    beside: [normal('hba1c')],
    text: 'Your HbA1c, which shows the past few months, is in range.',
    nextStep: 'A repeat test shows if this was a one-off.',
  },
  { on: high('hba1c'), beside: [high('glucose')], text: 'Your glucose on the day was high too.' },
  {
    on: high('hba1c'),
    beside: [low('ferritin', 'haemoglobin')],
    text: 'Your iron or haemoglobin is low, which can make HbA1c less exact.',
  },
  {
    on: high('hba1c'),
    beside: [normal('glucose')],
    text: 'Your glucose on the day was in range, but one sample can miss peaks after meals.',
  },
  {
    on: normal('hba1c'),
    beside: [low('haemoglobin')],
    text: 'Your haemoglobin is low, which can make HbA1c less exact.',
  },
  {
    on: high('urineGlucoseStrip', 'urineGlucose'),
    beside: [high('glucose', 'hba1c')],
    text: 'Your blood sugar is high in this report, which may explain it.',
    nextStep: '',
  },
  {
    on: high('ldl', 'cholesterol'),
    beside: [high('tsh')],
    text: 'Your TSH is high too. If the thyroid is slow, treating it often helps cholesterol.',
  },
  {
    on: high('cholesterol'),
    beside: [high('ldl')],
    text: 'In this report, the harmful LDL kind is high too.',
  },
  {
    on: high('cholesterol'),
    beside: [normal('ldl')],
    text: 'Your LDL, the kind that matters most, is in range.',
  },
  {
    on: high('ldl'),
    beside: [high('lipoproteinA', 'lipoproteinAMass')],
    text: 'Your lipoprotein(a) is high too, which makes LDL more worth working on.',
  },
  {
    on: high('triglycerides'),
    beside: [high('glucose', 'hba1c')],
    text: 'Your blood sugar is high too. The two often improve together.',
  },
  {
    on: high('triglycerides'),
    beside: [low('hdl')],
    text: 'Your HDL is low as well. This pair often improves with regular exercise.',
  },
  {
    on: low('hdl'),
    beside: [high('triglycerides')],
    text: 'Your triglycerides are high as well, and the two often improve together.',
  },
];
