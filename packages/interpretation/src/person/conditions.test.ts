import { expect, it } from 'vitest';

import { clausesOf, conditionsIn } from './conditions';
import { pregnancyOf } from './pregnancy';

it.each([
  ['T2DM', ['diabetes']],
  ['Diabetes mellitus, type 1', ['diabetes', 'type 1 diabetes']],
  ['pre-diabetes', ['prediabetes']],
  ['diabetes insipidus', []],
  ['CKD, stage 4; gout', ['kidney disease', 'advanced kidney disease', 'gout']],
  ['kidney_disease', ['kidney disease']],
  ['hay fever', ['allergies']],
  ['no diabetes, ex-smoker', []],
  ['Mum has diabetes', []],
  ['father had a heart attack at 44', ['heart disease in the family']],
  ['could this be cancer?', []],
])('reads "%s" as %j', (typed, conditions) => {
  expect([...conditionsIn(clausesOf([typed]))]).toEqual(conditions);
});

it.each([
  ['28 weeks pregnant', { stage: 'pregnant', weeks: 28 }],
  ['gave birth 10 days ago', { stage: 'postnatal', weeks: null }],
  ['4 months postpartum', null],
  ['c-section in 2019', null],
  ['trying to get pregnant', null],
])('reads "%s" as the pregnancy %j', (typed, pregnancy) => {
  expect(pregnancyOf({ pregnant: null }, '2027-06-15', clausesOf([typed]))).toEqual(pregnancy);
});
