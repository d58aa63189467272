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
  ['my partner has HIV', []],
  ['HIV exposure; on PrEP for HIV', []],
  ['hep B vaccinated, hepatitis C negative', []],
  ['non-diabetic', []],
  ['diabetes: no; lupus ruled out', []],
  ['I don’t have diabetes but gout', ['gout']],
  ['non-alcoholic fatty liver', ['fatty liver']],
  ['bioprosthetic valve, pulmonary hypertension, parathyroidectomy, heat stroke', []],
  ['mechanical mitral valve; aortic stenosis', ['a mechanical heart valve']],
  ['miscarriage in 2019, threatened miscarriage', []],
  ['GI bleed 2019; febrile fits as a child; previous overdose', []],
  ['fever on 30/12/2026; overdose of 2000 mg', ['an overdose', 'fever']],
  ['fever began 2 months ago', ['fever']],
  ['stroke in 2019', ['artery disease']],
  ['stent in 2019 and chest pain', ['artery disease', 'chest pain or breathlessness', 'chest pain']],
  ['tension headaches; essential tremor; a seizure disorder; a bleeding disorder', []],
])('reads "%s" as %j', (typed, conditions) => {
  expect([...conditionsIn(clausesOf([typed]), 2027)]).toEqual(conditions);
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
