import { harmless, routine, soon, type PanelWords } from '../meaning';

export const OTHER_HORMONES_WORDS = {
  cortisol: {
    about: 'Cortisol is a hormone that helps you cope with stress. It peaks in the morning.',
    low: soon(
      'It is low late in the day, and with steroid medicine. Less often, the adrenal glands make too little.',
      'Get care at once if you feel faint, very weak or keep being sick.',
    ),
    high: routine(
      'Stress, illness, poor sleep and oestrogen all raise it. One sample can’t show a lasting excess.',
      'Mention the time of the test and any steroids you use.',
    ),
  },
  morningCortisol: {
    about: 'This is the stress hormone cortisol, measured near its morning peak.',
    low: soon(
      'Steroid medicine and shift work can lower it. Less often, the adrenal glands make too little.',
      'Get care at once if you feel faint, very weak or keep being sick.',
    ),
    high: routine(
      'Stress, illness, a bad night and oestrogen all raise it. One sample can’t show a lasting excess.',
      'Mention any steroids or hormones you use.',
    ),
  },
  eveningCortisol: {
    about: 'This is the stress hormone cortisol, measured late in the day.',
    low: routine(
      'It is meant to fade by evening, and steroid medicine lowers it more.',
      'A morning test is the way to check for a true lack.',
    ),
    high: routine(
      'Stress, shift work and alcohol can keep it high. Less often, the body makes too much all day.',
      'Ask whether a saliva or urine test would help.',
    ),
  },
  acth: {
    about: 'ACTH is the signal from your brain that tells the adrenal glands to make cortisol.',
    low: soon(
      'Steroid medicine is the most common reason. It also fades fast if the sample gets warm.',
      'It needs to be read with your cortisol.',
    ),
    high: soon(
      'Stress raises it. So do slow adrenal glands, or a gland that sends too strong a signal.',
      'It needs to be read with your cortisol.',
    ),
  },
  dheas: {
    about: 'DHEA sulphate is an adrenal hormone that your body turns into sex hormones.',
    low: routine('It falls steadily with age, and with steroid medicine. On its own, it rarely matters.'),
    high: routine(
      'DHEA supplements or busy adrenal glands can raise it. In women, it can go with polycystic ovary syndrome.',
      'Mention any supplements, acne or extra hair growth.',
    ),
  },
  aldosterone: {
    about: 'Aldosterone is a hormone that holds on to salt and so affects blood pressure.',
    low: routine(
      'A salty diet and some blood pressure medicines lower it. Less often, the adrenal glands are slow.',
      'It needs to be read with renin.',
    ),
    high: routine(
      'Water tablets, standing and eating little salt raise it. An excess is a treatable cause of high blood pressure.',
      'It needs to be read with renin.',
    ),
  },
  reninActivity: {
    about: 'Renin is an enzyme from your kidneys that helps to set blood pressure.',
    low: routine(
      'A salty diet, age, beta blockers or extra aldosterone can lower it.',
      'It needs to be read with aldosterone.',
    ),
    high: routine(
      'Many blood pressure medicines raise it, as does being short of fluid or salt.',
      'It needs to be read with aldosterone.',
    ),
  },
  pth: {
    about: 'PTH comes from small glands in your neck and keeps your blood calcium steady.',
    low: routine(
      'The glands rest when there is plenty of calcium. Neck surgery or a lack of magnesium can also lower it.',
      'It needs to be read with your calcium.',
    ),
    high: routine(
      'A lack of vitamin D is a common reason. Slow kidneys or an overactive gland can also raise it.',
      'It needs to be read with your calcium and vitamin D.',
    ),
  },
  calcitonin: {
    about: 'Calcitonin is a hormone made by one type of cell in your thyroid.',
    low: harmless('Healthy people often have too little to measure.'),
    high: soon(
      'Stomach acid medicine, smoking and slow kidneys can raise it a little. A clear rise can come from a growth in the thyroid.',
      'Ask about a repeat test and a neck scan.',
    ),
  },
  igf1: {
    about: 'IGF-1 shows how much growth hormone your body makes over the whole day.',
    low: routine('It falls with age, a poor diet and liver trouble. Less often, growth hormone is lacking.'),
    high: routine(
      'It is high in the teenage years, and with growth hormone treatment. In adults, it can mean the body makes too much.',
      'A repeat test is the usual first step.',
    ),
  },
  growthHormone: {
    about: 'Growth hormone helps to maintain muscle and bone. It comes in short bursts.',
    low: harmless('It is often too low to measure between bursts, so one sample says little.'),
    high: routine(
      'Exercise, stress, sleep and fasting all set off a burst.',
      'An IGF-1 test gives a steadier picture.',
    ),
  },
  erythropoietin: {
    about: 'EPO is the signal from your kidneys that tells the marrow to make red cells.',
    low: routine(
      'It can be low with kidney trouble, or when the marrow makes too many red cells by itself.',
      'It needs to be read with your haemoglobin.',
    ),
    high: routine(
      'It rises when the body needs more oxygen, as with anaemia, smoking or lung trouble.',
      'It needs to be read with your haemoglobin.',
    ),
  },
  leptin: {
    about: 'Leptin is a hormone from body fat that helps to control hunger.',
    low: routine('It is low in lean people, and after fasting or weight loss.'),
    high: routine('It mostly follows the amount of body fat. On its own, it rarely changes your care.'),
  },
  metanephrine: {
    about: 'This is what is left when your body has used adrenaline.',
    low: harmless('A low level is the usual result.'),
    high: soon(
      'Stress and some medicines raise it a little. A clear rise can come from a growth in an adrenal gland.',
      'Get care at once if you have a pounding headache with sweats and a racing heart.',
    ),
  },
  normetanephrine: {
    about: 'This is what is left when your body has used the stress hormone noradrenaline.',
    low: harmless('A low level is the usual result.'),
    high: soon(
      'Stress and some medicines raise it a little. A clear rise can come from a growth in an adrenal gland.',
      'Get care at once if you have a pounding headache with sweats and a racing heart.',
    ),
  },
  aldosteroneReninRatio: {
    about: 'This compares two hormones that set your blood pressure.',
    low: harmless('A low ratio makes an excess of aldosterone unlikely.'),
    high: routine(
      'It can point to an excess of aldosterone, a treatable cause of high blood pressure. Some medicines also raise it.',
    ),
  },
  cortisolAfterDexamethasone: {
    about: 'This shows whether a steroid tablet at night turns your own cortisol off.',
    low: harmless('It is meant to be low after the tablet.'),
    high: routine('The body may be making too much. Oestrogen, stress and a missed tablet also raise it.'),
  },
} satisfies PanelWords;
