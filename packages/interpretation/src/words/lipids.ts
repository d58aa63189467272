import { harmless, routine, type PanelWords } from '../meaning';

export const LIPIDS_WORDS = {
  cholesterol: {
    about: 'This is all the cholesterol in your blood, both the helpful and the harmful kinds.',
    low: harmless('This is mostly harmless, and is expected with cholesterol medicine.'),
    high: routine(
      'Family traits, saturated fat and a slow thyroid can all raise it. What it means for your heart depends on which kind it is.',
      'Ask for a check of your overall heart risk.',
    ),
  },
  ldl: {
    about: 'LDL is the kind of cholesterol that can collect in artery walls over the years.',
    low: harmless('A low level is mostly good news for your heart.'),
    high: routine(
      'Family traits and saturated fat are common reasons. It adds to heart risk slowly, and it responds well to food changes and treatment.',
      'Ask what target suits your own heart risk.',
    ),
    caveat: 'Your own target may be stricter if you have heart disease or diabetes.',
  },
  ldlCalculated: {
    about:
      'LDL is the cholesterol that can collect in artery walls. Here it was worked out from your other blood fats.',
    low: harmless('A low level is mostly good news for your heart.'),
    high: routine(
      'Family traits and saturated fat are common reasons. It adds to heart risk slowly, and it responds well to food changes and treatment.',
      'Ask what target suits your own heart risk.',
    ),
    caveat: 'Your own target may be stricter if you have heart disease or diabetes.',
  },
  ldlDirect: {
    about: 'LDL is the cholesterol that can collect in artery walls. Here it was measured directly.',
    low: harmless('A low level is mostly good news for your heart.'),
    high: routine(
      'Family traits and saturated fat are common reasons. It adds to heart risk slowly, and it responds well to food changes and treatment.',
      'Ask what target suits your own heart risk.',
    ),
    caveat: 'Your own target may be stricter if you have heart disease or diabetes.',
  },
  hdl: {
    about: 'HDL is the helpful kind of cholesterol. It carries spare cholesterol back to your liver.',
    low: routine(
      'Smoking, little exercise, extra weight and family traits can lower it. A low level is linked to heart risk.',
      'Being active and not smoking both help.',
    ),
    high: harmless('This is mostly harmless. It often runs in families or comes with regular exercise.'),
  },
  nonHdl: {
    about: 'This is the sum of all the kinds of cholesterol that can collect in your arteries.',
    low: harmless('A low level is mostly good for your arteries.'),
    high: routine(
      'Saturated fat, extra weight and family traits can raise it. Over years, it adds to heart risk.',
      'Ask what target suits your own heart risk.',
    ),
  },
  vldl: {
    about: 'VLDL carries fat from your liver to the rest of your body.',
    low: harmless('A low level is not known to do harm.'),
    high: routine(
      'It rises along with triglycerides. A recent meal, sugar, alcohol and extra weight are common reasons.',
      'Cutting back on sweet drinks and alcohol often helps.',
    ),
  },
  triglycerides: {
    about: 'Triglycerides are fats in your blood that store spare energy from food.',
    low: harmless('This is mostly harmless, and is common in active people who eat little fat.'),
    high: routine(
      'A recent meal, alcohol, sugar and extra weight all raise them. So can diabetes and some medicines.',
      'Cutting back on sweet drinks and alcohol often helps.',
    ),
  },
  cholesterolRatio: {
    about: 'This compares your total cholesterol with the helpful HDL kind.',
    low: harmless('It means a good share of your cholesterol is the helpful kind.'),
    high: routine(
      'Only a small share of your cholesterol is the helpful kind. Over years, that is linked to heart risk.',
      'Ask for a check of your overall heart risk.',
    ),
  },
  ldlHdlRatio: {
    about: 'This weighs the harmful LDL cholesterol against the helpful HDL.',
    low: harmless('The balance leans to the helpful kind, which is good for your heart.'),
    high: routine(
      'The balance leans to the harmful kind. Food, smoking, exercise and family traits all play a part.',
      'Your LDL itself is the better guide to what to do.',
    ),
  },
  apoA1: {
    about: 'Apo A1 is the main protein in HDL, the helpful kind of cholesterol.',
    low: routine(
      'Smoking, extra weight, little exercise and family traits can lower it.',
      'It is best read with your other blood fats.',
    ),
    high: harmless('This mostly goes with plenty of HDL, and is harmless.'),
  },
  apoB: {
    about: 'Apo B reflects how many particles in your blood can leave cholesterol in artery walls.',
    low: harmless('A low level is mostly good for your heart, and is expected with cholesterol medicine.'),
    high: routine(
      'Family traits, saturated fat and extra weight can raise it. Over years, it adds to heart risk.',
      'Ask what target suits your own heart risk.',
    ),
  },
  lipoproteinAMass: {
    about: 'Lipoprotein(a) is a sticky cholesterol particle. This test gives its weight in your blood.',
    low: harmless('A low level is good for your heart.'),
    high: routine(
      'Your genes set this level, so it is not due to anything you did. It adds to heart risk over a lifetime.',
      'Ask about your other heart risks, and whether close family should be tested.',
    ),
  },
  lipoproteinA: {
    about: 'Lipoprotein(a) is a sticky cholesterol particle. This test counts how many your blood holds.',
    low: harmless('A low level is good for your heart.'),
    high: routine(
      'Your genes set this level, so it is not due to anything you did. It adds to heart risk over a lifetime.',
      'Ask about your other heart risks, and whether close family should be tested.',
    ),
  },
  ldlParticles: {
    about: 'This counts the LDL particles that carry cholesterol to your artery walls.',
    low: harmless('Having few of them is mostly good for your heart.'),
    high: routine(
      'Family traits, extra weight and high blood sugar can raise the count. Over years, it adds to heart risk.',
      'Ask what target suits your own heart risk.',
    ),
  },
} satisfies PanelWords;
