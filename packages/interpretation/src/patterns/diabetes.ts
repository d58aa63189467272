import { aboveRange, aboveTarget, agedFrom, all, any, atLeast, fastingGlucoseFrom, given, has, inDiabetesCare, low, lowHomeGlucose, mayHaveDiabetes, measured, not, note, onTarget, outside, over, type Pattern, positive, pregnant, takes, under, WARNINGS } from '../rules';
import { ketones, lowIronStores, slowKidneys, SUGAR } from './shared';

export const SUGAR_ROWS = aboveRange(...SUGAR, 'insulin', 'homaIr', 'fructosamine');
const HYPO_MEDICINES = ['insulin', 'sulfonylurea'] as const;
export const UNSURE_HBA1C = note(
  all(
    measured('hba1c'),
    any(low('haemoglobin'), lowIronStores, has('sickle cell disease', 'thalassaemia', 'dialysis')),
  ),
  'A lack of iron or a red cell condition can make HbA1c read falsely high or low, so a glucose test is more reliable.',
);

const ILL_WITH_HIGH_SUGAR = given(
  atLeast('glucose', 13),
  any(has('type 1 diabetes'), takes('sglt2Inhibitor')),
  any(has('sickness or diarrhoea', 'fever', 'belly pain'), low('bicarbonate')),
);

export const DIABETES: readonly Pattern[] = [
  {
    id: 'hyperosmolar',
    title: 'Extremely high blood sugar',
    on: any(atLeast('glucose', 30), given(atLeast('glucose', 25), atLeast('osmolality', 320))),
    explains: [SUGAR_ROWS, outside('osmolality', 'sodium', 'urea')],
    urgency: 'emergency',
    lead: 'Your blood sugar is extremely high. This is seen in a diabetes crisis. It may be the hyperosmolar state (HHS), or ketoacidosis.',
    next: 'It is treated in hospital, with fluids and insulin.',
    ask: ['What set this off?'],
    warning: WARNINGS.highSugar,
    source: 'jbds',
  },
  {
    id: 'ketones-in-diabetes',
    title: 'Raised ketones',
    on: any(ketones, given(positive('urineKetones', 'hydroxybutyrate'), atLeast('glucose', 13.9))),
    when: [any(mayHaveDiabetes, atLeast('glucose', 11.1), atLeast('urineGlucoseStrip', 2), takes('sglt2Inhibitor'))],
    explains: [SUGAR_ROWS],
    urgency: 'today',
    lead: 'Your ketones are raised. With diabetes or high blood sugar, that means the body is short of insulin, and it can lead to ketoacidosis (DKA).',
    notes: [
      note(
        any(pregnant, has('sickness or diarrhoea')),
        'With sickness, or in pregnancy, that can happen within hours.',
        'emergency',
      ),
    ],
    suspects: ['sglt2Inhibitor'],
    next: 'Blood ketones and acid are checked. Follow your sick day plan if you have one.',
    ask: ['What is my plan for sick days?'],
    warning: WARNINGS.highSugar,
    source: 'jbds',
  },
  {
    id: 'hypo-on-treatment',
    title: 'Low blood sugar on diabetes treatment',
    on: under('glucose', 3.9),
    when: [takes(...HYPO_MEDICINES)],
    explains: [onTarget('hba1c')],
    urgency: 'days',
    lead: 'Your blood sugar is low (hypoglycaemia). {Medicine} can cause this, and it can come back.',
    notes: [
      note(slowKidneys, 'Slow kidneys make it last longer.'),
      note(
        all(takes('sulfonylurea'), under('glucose', 3.5), any(slowKidneys, agedFrom(75))),
        'With this kind of tablet, a low can go on for many hours.',
        'today',
      ),
    ],
    suspects: HYPO_MEDICINES,
    next: 'Your diabetes treatment is reviewed. Keep something sugary with you, and test before you drive.',
    ask: ['Is my treatment too strong?'],
    warning: WARNINGS.lowSugar,
    source: 'adaTargets',
  },
  {
    id: 'diabetes-overtreated',
    title: 'An HbA1c that may be too low',
    on: any(
      under('hba1c', 42),
      given(under('hba1c', 53), any(agedFrom(75), under('egfr', 45), lowHomeGlucose)),
    ),
    when: [takes(...HYPO_MEDICINES), not(pregnant)],
    urgency: 'routine',
    lead: 'Your HbA1c is {value}, which is low for someone on {medicine}. It can mean spells of low blood sugar (hypoglycaemia), which can cause falls and confusion.',
    notes: [
      note(lowHomeGlucose, 'Your home readings have shown such lows.', 'days'),
      note(all(agedFrom(75), under('hba1c', 43)), 'At your age, a higher target is usually safer.', 'days'),
    ],
    next: 'Your target and your treatment are reviewed.',
    ask: ['Is my treatment too strong?'],
    warning: WARNINGS.lowSugar,
    source: 'adaTargets',
  },
  {
    id: 'diabetes-on-target',
    title: 'HbA1c on target',
    on: onTarget('hba1c'),
    explains: [given(SUGAR_ROWS, not(atLeast('glucose', 11.1)))],
    settlesAs: 'none',
    lead: 'Your HbA1c of {value} is on target ({target}).',
    notes: [note(inDiabetesCare, 'In diabetes care, a target takes the place of the printed range.'), UNSURE_HBA1C],
    next: 'HbA1c is checked about every six months.',
    ask: [],
    retestWeeks: 26,
    source: 'adaTargets',
  },
  {
    id: 'diabetes-above-target',
    title: 'HbA1c above target',
    on: aboveTarget('hba1c'),
    explains: [SUGAR_ROWS],
    lead: 'Your HbA1c of {value} is above your target ({target}).',
    notes: [
      note(has('diabetes'), 'Your diabetes is not as well controlled as it could be.'),
      note(all(atLeast('hba1c', 48), not(inDiabetesCare)), 'It is in the range seen in diabetes.'),
      note(under('hba1c', 75), 'Bringing it down lowers the risk to your eyes, kidneys, nerves and heart.'),
      note(
        atLeast('hba1c', 75),
        'Your blood sugar has been very high for months, which can harm the eyes, kidneys and nerves. It needs a new plan.',
      ),
      note(pregnant, 'In pregnancy, high sugar affects the baby too.'),
      UNSURE_HBA1C,
    ],
    suspects: ['steroid', 'antipsychotic'],
    next: 'Food, activity and treatment are reviewed, and HbA1c is repeated after three months.',
    ask: ['What is the right target for me?', 'Does my treatment need a change?'],
    retestWeeks: 12,
    source: 'adaTargets',
  },
  {
    id: 'diabetes-glucose',
    title: 'Blood sugar in diabetes care',
    on: aboveRange('glucose', 'glucoseAfterMeal'),
    when: [inDiabetesCare, not(atLeast('glucose', 16.7), aboveTarget('glucose'))],
    explains: [SUGAR_ROWS],
    settlesAs: 'none',
    lead: 'Your glucose is above the printed range, which is for people without diabetes. One reading says less than your HbA1c.',
    notes: [
      note(
        any(over('glucose', 10), over('glucoseAfterMeal', 10), fastingGlucoseFrom(7.3)),
        'It is also above the usual goal in diabetes.',
        'routine',
      ),
      note(
        all(pregnant, any(over('glucose', 7.8), over('glucoseAfterMeal', 7.8), fastingGlucoseFrom(5.4))),
        'In pregnancy the goal is stricter, and this is above it.',
        'days',
      ),
    ],
    next: 'Your usual diabetes checks go on.',
    ask: ['What are my glucose targets?'],
    source: 'adaTargets',
  },
  {
    id: 'diabetes-very-high',
    title: 'Very high blood sugar',
    on: any(atLeast('glucose', 16.7), given(atLeast('glucose', 13), pregnant), ILL_WITH_HIGH_SUGAR),
    when: [inDiabetesCare],
    explains: [SUGAR_ROWS],
    lead: 'Your blood sugar is far above the goal in diabetes. An infection or missed treatment can push it this high.',
    notes: [
      note(
        any(has('type 1 diabetes'), pregnant, ILL_WITH_HIGH_SUGAR),
        'Ketones need to be checked at this level.',
        'today',
      ),
    ],
    suspects: ['steroid'],
    next: 'Ketones are checked, and your treatment is reviewed.',
    ask: ['What is my plan for sick days?'],
    warning: WARNINGS.highSugar,
    source: 'jbds',
  },
];
