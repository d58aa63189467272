import type { BiomarkerId } from '@steadwell/catalogue/biomarkers';
import { high, low, normal, outside, type Note } from './note';

const FIND_THE_LOSS = 'It is worth finding out why iron is short.';

const SHARES_AND_COUNTS: readonly (readonly [BiomarkerId, BiomarkerId])[] = [
  ['neutrophilsPercent', 'neutrophils'],
  ['lymphocytesPercent', 'lymphocytes'],
  ['monocytesPercent', 'monocytes'],
  ['eosinophilsPercent', 'eosinophils'],
  ['basophilsPercent', 'basophils'],
  ['granulocytesPercent', 'granulocytes'],
  ['midCellsPercent', 'midCells'],
];

/** Blood count, iron and B vitamins. A row gets the first note that fits, so fuller patterns come first. */
export const BLOOD_NOTES: readonly Note[] = [
  {
    on: low('haemoglobin', 'whiteCells', 'platelets'),
    beside: [low('haemoglobin'), low('whiteCells'), low('platelets')],
    text: 'Haemoglobin, white cells and platelets are all low in this report. Together, they need a prompt look.',
    urgency: 'today',
    headline: 'All three kinds of blood cell are low.',
  },
  {
    on: low('ferritin'),
    beside: [low('haemoglobin'), low('mcv')],
    text: 'Your haemoglobin is low too, and your red cells are small. That pattern often comes from a lack of iron.',
    urgency: 'soon',
  },
  {
    on: low('ferritin'),
    beside: [low('haemoglobin')],
    text: 'Your haemoglobin is low too, so a lack of iron may be affecting your blood.',
    urgency: 'soon',
  },
  {
    on: low('ferritin'),
    beside: [normal('haemoglobin')],
    text: 'Your haemoglobin is still in range, so your blood is coping so far.',
  },
  {
    on: high('ferritin'),
    beside: [high('transferrinSaturation')],
    text: 'Your transferrin saturation is high too, which makes extra iron more likely.',
    nextStep: 'Ask about a fasting repeat, and mention any iron trouble in your family.',
  },
  {
    on: high('ferritin'),
    beside: [high('crp')],
    text: 'Your CRP is high too, so inflammation may explain some of this.',
    nextStep: 'A repeat test when you are well tells more.',
  },
  {
    on: high('ferritin'),
    beside: [normal('transferrinSaturation')],
    text: 'Your transferrin saturation is in range, which makes extra iron less likely.',
    nextStep: 'A repeat test shows if it lasts.',
  },
  {
    on: normal('ferritin'),
    beside: [high('crp'), low('haemoglobin')],
    text: 'Your CRP is high, and inflammation can make iron stores look fuller than they are.',
  },
  {
    on: low('haemoglobin'),
    beside: [low('ferritin')],
    text: 'Your ferritin is low too, which points towards a lack of iron.',
    nextStep: FIND_THE_LOSS,
    headline: 'Low haemoglobin with low ferritin often comes from a lack of iron.',
  },
  {
    on: low('haemoglobin'),
    beside: [low('vitaminB12', 'folate')],
    text: 'One of your B vitamins is low too, which may be part of the reason.',
    nextStep: 'Ask about the two results together.',
  },
  {
    on: low('haemoglobin'),
    beside: [normal('ferritin')],
    text: 'Your ferritin is in range, so iron may not be the reason.',
    nextStep: 'Ask what else should be checked.',
  },
  {
    on: low('haemoglobin'),
    beside: [low('mcv')],
    text: 'Your red cells are also small, as is seen with a lack of iron or an inherited trait.',
  },
  {
    on: low('haemoglobin'),
    beside: [high('mcv')],
    text: 'Your red cells are also large, as is seen with a lack of vitamin B12 or folate.',
  },
  {
    on: low('mcv', 'mch', 'mchc', 'haematocrit', 'iron', 'transferrinSaturation'),
    beside: [low('ferritin')],
    text: 'Your ferritin is low too, which points towards a lack of iron.',
    nextStep: FIND_THE_LOSS,
  },
  {
    on: high('tibc', 'uibc', 'transferrin', 'rdw', 'platelets'),
    beside: [low('ferritin')],
    text: 'Your ferritin is low, so a lack of iron may explain this.',
    nextStep: 'It is worth checking again once your iron stores have recovered.',
  },
  {
    on: low('mcv', 'mch'),
    beside: [normal('ferritin')],
    text: 'Your ferritin is in range, so iron may not be the reason.',
    nextStep: 'Ask whether a test for inherited traits would help.',
  },
  {
    on: low('iron', 'transferrinSaturation'),
    beside: [normal('ferritin')],
    text: 'Your ferritin, the better guide to iron stores, is in range.',
    nextStep: 'A repeat test before breakfast tells more.',
  },
  {
    on: high('mcv', 'homocysteine'),
    beside: [low('vitaminB12', 'folate')],
    text: 'One of your B vitamins is low in this report, which may explain it.',
    nextStep: 'Ask about the two results together.',
  },
  {
    on: low('vitaminB12', 'folate'),
    beside: [high('mcv')],
    text: 'Your red cells are also large, so the shortage may be affecting your blood.',
  },
  {
    on: high('whiteCells', 'neutrophils', 'esr'),
    beside: [high('crp')],
    text: 'Your CRP is high too, which fits an infection or other inflammation.',
    headline: 'More than one result points to an infection or other inflammation.',
  },
  ...SHARES_AND_COUNTS.map(([share, count]): Note => ({
    on: outside(share),
    beside: [normal(count)],
    text: 'A share also shifts when other white cells change. Your actual count of these cells is in range, and that is what matters most.',
    nextStep: '',
    settlesAs: 'harmless',
  })),
];
