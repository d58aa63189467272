import { harmless, routine, soon, type PanelWords } from '../meaning';

export const URINE_CHEMISTRY_WORDS = {
  urineAlbumin: {
    about: 'This looks for small amounts of the blood protein albumin in your urine.',
    low: harmless('Healthy kidneys let very little through.'),
    high: routine(
      'Exercise, fever or an infection can raise it for a while. If it stays, it can be an early sign of kidney strain.',
      'A repeat test on a morning sample tells more.',
    ),
  },
  albuminCreatinineRatio: {
    about: 'ACR shows whether your kidneys leak the protein albumin, allowing for how strong the urine is.',
    low: harmless('Healthy kidneys let very little through.'),
    high: routine(
      'Exercise, fever or an infection can raise it for a while. If it stays, it can be an early sign of kidney strain, often from blood pressure or diabetes.',
      'A repeat test on a morning sample tells more.',
    ),
  },
  urineCreatinine: {
    about: 'Creatinine in urine is a yardstick for how strong the sample was.',
    low: harmless('The sample was watery, most likely because you had drunk plenty.'),
    high: harmless('The sample was strong, as it is in the morning or with large muscles.'),
  },
  urineProtein: {
    about: 'This measures how much protein is in a sample of your urine.',
    low: harmless('Healthy urine holds very little.'),
    high: routine(
      'Strong urine, exercise or fever can raise it. If it stays, the kidneys may be leaking.',
      'A repeat test on a morning sample tells more.',
    ),
  },
  proteinCreatinineRatio: {
    about: 'This shows how much protein your kidneys let through, allowing for how strong the urine is.',
    low: harmless('Healthy kidneys let very little through.'),
    high: soon(
      'Fever or hard exercise can raise it for a while. If it stays, it can be a sign of kidney trouble.',
      'Mention any swelling or foamy urine.',
    ),
  },
  urineProteinDaily: {
    about: 'This is all the protein that you passed in urine over one full day.',
    low: harmless('Healthy kidneys lose very little.'),
    high: soon(
      'The kidneys may be leaking, as can happen with diabetes, high blood pressure or inflammation.',
      'Mention any swelling or foamy urine.',
    ),
  },
  urineGlucose: {
    about: 'This measures how much sugar is in your urine.',
    low: harmless('Healthy urine holds almost none.'),
    high: soon(
      'Sugar spills into urine when blood sugar is high. Some diabetes, heart and kidney medicines do this on purpose.',
      'A blood sugar test can explain it.',
    ),
  },
  urineSodium: {
    about: 'This shows how much salt your kidneys are letting go.',
    low: routine(
      'The kidneys hold on to salt when you eat little of it or have lost fluid.',
      'It needs to be read with your blood sodium.',
    ),
    high: routine(
      'A salty diet or water tablets are the usual reasons.',
      'It needs to be read with your blood sodium.',
    ),
  },
  urinePotassium: {
    about: 'This shows how much potassium your kidneys are letting go.',
    low: routine(
      'The kidneys save it when you eat little of it or lose it through the gut.',
      'It needs to be read with your blood potassium.',
    ),
    high: routine(
      'A diet rich in fruit and greens, water tablets or adrenal hormones can raise it.',
      'It needs to be read with your blood potassium.',
    ),
  },
  urineCalciumDaily: {
    about: 'This is all the calcium that you passed in urine over one full day.',
    low: routine('Little calcium or vitamin D, some water tablets, or a family trait can lower it.'),
    high: routine(
      'Salty food, supplements, a family trait or busy parathyroid glands can raise it. It makes kidney stones more likely.',
      'Drinking enough water helps to prevent them.',
    ),
  },
  urineOsmolality: {
    about: 'This shows how well your kidneys concentrate urine.',
    low: routine(
      'Drinking a lot is the usual reason. Less often, the kidneys can’t hold on to water.',
      'Mention it if you are always thirsty.',
    ),
    high: routine('It mostly means you were short of fluid.', 'It needs to be read with your blood sodium.'),
  },
  urineCortisol: {
    about: 'This is how much of the stress hormone cortisol you pass in a day.',
    low: routine('Some urine may have been missed. A blood test is the way to check for a true lack.'),
    high: routine('Stress, alcohol and drinking a lot can raise it. Less often, the body makes too much.'),
  },
} satisfies PanelWords;
