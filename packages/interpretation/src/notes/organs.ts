import { high, low, normal, type Note } from './note';

const HIGH_CALCIUM = high('calcium', 'adjustedCalcium', 'ionisedCalcium');

/** Kidneys, liver and minerals. A row gets the first note that fits. */
export const ORGAN_NOTES: readonly Note[] = [
  {
    on: high('creatinine'),
    beside: [low('egfr')],
    text: 'Your eGFR is low too. It is worked out from this result, so the two are one finding.',
    headline: 'Your kidneys may have been filtering more slowly when the sample was taken.',
  },
  {
    on: high('creatinine'),
    beside: [normal('egfr')],
    text: 'Your eGFR, which allows for age and sex, is in range.',
  },
  {
    on: low('egfr'),
    beside: [high('albuminCreatinineRatio', 'proteinCreatinineRatio')],
    text: 'Your urine also holds extra protein, which makes a kidney check more worthwhile.',
    nextStep: 'Ask when both tests should be repeated.',
  },
  {
    on: low('egfr'),
    between: [60, Infinity],
    text: 'This is only a mild drop, which is common with age. On its own, it is not counted as kidney disease.',
    nextStep: '',
    settlesAs: 'routine',
  },
  {
    on: low('egfr'),
    beside: [normal('albuminCreatinineRatio')],
    text: 'Your urine albumin is in range, which is a good sign.',
    nextStep: 'A repeat test shows if it lasts.',
  },
  {
    on: high('urea'),
    beside: [high('creatinine')],
    text: 'Your creatinine is high too, so the kidneys may be part of the reason.',
    nextStep: 'Ask when both tests should be repeated.',
    urgency: 'soon',
  },
  {
    on: high('urea'),
    beside: [normal('creatinine')],
    text: 'Your creatinine is in range, which makes fluid or food the more likely reason.',
    nextStep: '',
  },
  {
    on: high('potassium'),
    beside: [low('egfr')],
    text: 'Your eGFR is low too, which makes a true rise more likely.',
    urgency: 'today',
  },
  {
    on: low('potassium', 'calcium', 'adjustedCalcium'),
    beside: [low('magnesium')],
    text: 'Your magnesium is low too, and this often does not recover until magnesium does.',
  },
  {
    on: high('alt', 'ast', 'alp'),
    beside: [high('bilirubin')],
    text: 'Your bilirubin is high too, so the liver results need a look as a group.',
    nextStep: 'Make a list of the medicines and supplements you take.',
    urgency: 'soon',
    headline: 'More than one liver result is high, and they are best read as a group.',
  },
  {
    on: high('ast', 'alt', 'ldh'),
    beside: [high('ck')],
    text: 'Your CK is high too, so some of this may come from muscle.',
  },
  {
    on: high('alt'),
    beside: [high('ast', 'ggt')],
    text: 'Another liver enzyme is high too, which makes a chance result less likely.',
    headline: 'More than one liver result is high, and they are best read as a group.',
  },
  {
    on: high('ast', 'ggt'),
    beside: [high('alt')],
    text: 'Your ALT is high too, which points to the liver as the source.',
  },
  {
    on: high('alp'),
    beside: [high('ggt')],
    text: 'Your gamma-GT is high too, which points to the liver or bile ducts.',
    nextStep: 'Ask whether a repeat test or a scan is needed.',
  },
  {
    on: high('alp'),
    beside: [normal('ggt')],
    text: 'Your gamma-GT is in range, which makes the liver a less likely source.',
    nextStep: 'Vitamin D and calcium can add to the picture.',
  },
  {
    on: high('bilirubin', 'indirectBilirubin'),
    beside: [normal('alt'), normal('alp')],
    mildOnly: true,
    text: 'Your ALT and ALP are in range, which makes a harmless reason more likely.',
  },
  {
    on: low('calcium'),
    beside: [normal('adjustedCalcium', 'ionisedCalcium')],
    text: 'Once protein is allowed for, your calcium is in range.',
  },
  {
    on: low('calcium'),
    beside: [low('albumin')],
    text: 'Your albumin is low in this report, so the active calcium may be fine.',
  },
  {
    on: HIGH_CALCIUM,
    beside: [high('pth')],
    text: 'Your parathyroid hormone is high too, which points towards those glands.',
    nextStep: 'Ask about the two results together.',
  },
  {
    on: high('pth'),
    beside: [HIGH_CALCIUM],
    text: 'Your calcium is high too, which points towards an overactive gland.',
    nextStep: 'Ask about the two results together.',
    urgency: 'soon',
  },
  {
    on: high('pth'),
    beside: [low('vitaminD')],
    text: 'Your vitamin D is low, which may explain it.',
    nextStep: 'It is worth checking again once your vitamin D has recovered.',
  },
  {
    on: high('leukocyteEsterase', 'urineWhiteCells', 'urineWhiteCellCount'),
    beside: [high('urineNitrite')],
    text: 'Nitrite was found too, which makes an infection more likely.',
    urgency: 'soon',
    headline: 'The urine results could fit a urine infection.',
  },
];
