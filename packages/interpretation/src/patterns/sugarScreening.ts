import { aboveRange, agedFrom, agedUnder, all, any, atLeast, atMost, critical, fastingGlucoseFrom, given, hadEaten, has, high, inDiabetesCare, low, measured, missing, normal, not, note, outside, type Pattern, positive, pregnant, saidFasted, takes, under, unexplainedSugarMedicine, WARNINGS } from '../rules';
import { SUGAR_ROWS, UNSURE_HBA1C } from './diabetes';

const DIABETIC_GLUCOSE = any(
  fastingGlucoseFrom(7),
  atLeast('glucose', 11.1),
  atLeast('glucoseTwoHours', 11.1),
  atLeast('glucoseAfterMeal', 11.1),
);
const FASTED_NOTE = note(
  all(saidFasted, aboveRange('glucose'), missing('hba1c')),
  'You said that you had fasted, so a meal is unlikely to be the reason.',
);

const MEDICINE_NOTE = note(
  unexplainedSugarMedicine,
  'We don’t know why you take {medicine}. If it is for diabetes, a higher target than the printed range applies.',
);

export const SUGAR_SCREENING: readonly Pattern[] = [
  {
    id: 'low-sugar',
    title: 'Low blood sugar',
    on: low('glucose'),
    when: [not(takes('insulin', 'sulfonylurea'), agedUnder(1))],
    explains: [measured('insulin', 'cPeptide')],
    lead: 'Your blood sugar is low (hypoglycaemia). Mention any spells of sweating, shaking or confusion.',
    notes: [
      note(all(agedUnder(13), atMost('glucose', 3)), 'A child has little sugar in store, so it can fall fast.', 'today'),
 note(not(critical('glucose')), 'A sample that waited in the tube often reads low.'),
      note(
        all(under('glucose', 3.05), any(normal('insulin'), aboveRange('insulin', 'cPeptide'))),
        'There is too much insulin for so low a level. A medicine can do this, or rarely a small growth in the pancreas (insulinoma).',
        'days',
      ),
    ],
    next: 'The test is repeated, and the cause is looked for if it is still low.',
    ask: ['Why is it low?'],
    warning: WARNINGS.lowSugar,
    source: 'endocrine',
  },
  {
    id: 'diabetes-range',
    title: 'Blood sugar in the diabetes range',
    on: any(atLeast('hba1c', 48), DIABETIC_GLUCOSE),
    when: [not(inDiabetesCare)],
    explains: [SUGAR_ROWS, outside('gadAntibodies', 'cPeptide')],
    urgency: 'routine',
    lead: 'Your blood sugar is in the range seen in diabetes.',
    notes: [
      MEDICINE_NOTE,
      FASTED_NOTE,
      note(
        all(atLeast('hba1c', 48), DIABETIC_GLUCOSE),
        'Glucose and HbA1c confirm each other, so this is unlikely to be a one-off.',
        'days',
      ),
      note(
        not(all(atLeast('hba1c', 48), DIABETIC_GLUCOSE), atLeast('hba1c', 75), atLeast('glucose', 16.7), unexplainedSugarMedicine),
        'It takes a second test to confirm it.',
      ),
      note(
        atLeast('hba1c', 75),
        'Your level has been very high for months, and treatment should not be put off. Mention any thirst or weight loss.',
      ),
      note(
        any(atLeast('glucose', 16.7), atLeast('hba1c', 119)),
        'At this level, ketones need to be checked.',
        'today',
      ),
      note(
        any(
          positive('gadAntibodies'),
          low('cPeptide'),
          all(any(agedUnder(30), all(agedUnder(50), has('thirst or weight loss'))), atLeast('glucose', 11.1)),
          takes('checkpointInhibitor'),
        ),
        'It could be type 1 diabetes, which needs insulin and can get worse fast.',
        'today',
      ),
      UNSURE_HBA1C,
      note(
        all(agedFrom(60), has('thirst or weight loss')),
        'If you have lost weight, doctors may also check the pancreas at your age.',
      ),
    ],
    suspects: ['steroid', 'antipsychotic'],
    next: 'Your kidneys, eyes, feet and cholesterol are checked, and you agree on a plan. Food, activity and treatment all help.',
    ask: ['Which type would this be?', 'What should I change first?'],
    warning: WARNINGS.highSugar,
    source: 'adaDiagnosis',
  },
  {
    id: 'prediabetes',
    title: 'Blood sugar a little high',
    on: any(
      given(atLeast('hba1c', 39), aboveRange('hba1c')),
      atLeast('hba1c', 42),
      given(fastingGlucoseFrom(5.55), any(high('glucose'), atLeast('glucose', 6.1))),
      atLeast('glucoseTwoHours', 7.8),
    ),
    when: [not(inDiabetesCare, pregnant)],
    explains: [SUGAR_ROWS],
    urgency: 'routine',
    lead: 'Your blood sugar is a little high, in the range called prediabetes. It often goes back to normal with more activity, changes to food and losing any extra weight.',
    notes: [
      MEDICINE_NOTE,
      FASTED_NOTE,
      note(normal('hba1c'), 'Your HbA1c is in range, so this may be a one-off.'),
      UNSURE_HBA1C,
    ],
    suspects: ['steroid', 'antipsychotic'],
    next: 'It is checked again after six to twelve months.',
    ask: ['Which changes would help me most?'],
    retestWeeks: 26,
    source: 'adaDiagnosis',
  },
  {
    id: 'glucose-raised',
    title: 'Raised blood sugar',
    on: high('glucose'),
    when: [not(hadEaten, inDiabetesCare)],
    lead: 'Your blood sugar is above the range. It rises after food, and with stress or illness. If it stays high, it can be a sign of prediabetes or diabetes.',
    notes: [
      MEDICINE_NOTE,
      note(normal('hba1c'), 'Your HbA1c, which shows the past few months, is in range.'),
      note(missing('hba1c'), 'A fasting test or an HbA1c test gives a clearer picture.'),
    ],
    suspects: ['steroid', 'antipsychotic'],
    next: 'A repeat test shows whether this was a one-off.',
    ask: ['Do I need a test for diabetes?'],
    source: 'adaDiagnosis',
  },
  {
    id: 'glucose-after-food',
    title: 'Blood sugar after food',
    on: aboveRange('glucose'),
    when: [hadEaten, under('glucose', 11.1)],
    settlesAs: 'none',
    lead: 'Your glucose is above the printed range, but you had not fasted, and the range is one for fasting. Sugar is meant to rise after a meal.',
    notes: [
      note(
        all(atLeast('glucose', 7.8), not(normal('hba1c'))),
        'It rose a little more than usual, so a fasting test is worthwhile.',
        'routine',
      ),
    ],
    next: 'A test before breakfast gives a fairer reading.',
    ask: [],
    source: 'adaDiagnosis',
  },
  {
    id: 'urine-sugar-alone',
    title: 'Sugar in the urine alone',
    on: positive('urineGlucoseStrip', 'urineGlucose'),
    when: [normal('glucose'), normal('hba1c'), not(pregnant, low('phosphate'))],
    settlesAs: 'routine',
    lead: 'Your urine has sugar in it, but your blood sugar is in range. Some kidneys let it through more easily, which is mostly harmless.',
    next: 'The urine test is repeated.',
    ask: ['Do my kidneys need any more tests?'],
  },
];
