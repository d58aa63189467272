import type { PatientContext } from '../input';
import { high, low, measured, type Note } from './note';

const ADULT_YEARS = 18;
const MENOPAUSE_YEARS = { from: 45, to: 55 };
const OLDER_YEARS = 70;

export function isChild({ ageYears }: PatientContext): boolean {
  return ageYears !== null && ageYears < ADULT_YEARS;
}

const isPregnant = ({ pregnant }: PatientContext): boolean => pregnant === true;
const hasEaten = ({ fasting }: PatientContext): boolean => fasting === false;
const hasFasted = ({ fasting }: PatientContext): boolean => fasting === true;
const isOlder = ({ ageYears }: PatientContext): boolean => (ageYears ?? 0) >= OLDER_YEARS;
const isPastMidlifeWoman = ({ sex, ageYears }: PatientContext): boolean =>
  sex === 'female' && (ageYears ?? 0) >= MENOPAUSE_YEARS.from;
const isAdultWithoutPeriods = (patient: PatientContext): boolean =>
  !isChild(patient) && (patient.sex === 'male' || (patient.ageYears ?? 0) > MENOPAUSE_YEARS.to);
const isWoman = (patient: PatientContext): boolean => patient.sex === 'female' && !isChild(patient);

/** Pregnancy, fasting, sex and age. A row gets the first note that fits. */
export const PATIENT_NOTES: readonly Note[] = [
  {
    on: high('hcg'),
    when: isPregnant,
    text: 'You said that you are pregnant, so hCG is expected. The right level depends on the week.',
    settlesAs: 'routine',
  },
  {
    on: low('hcg'),
    when: isPregnant,
    text: 'As you are pregnant, a repeat test in two days says more than one result.',
    urgency: 'today',
  },
  {
    on: high('bileAcids', 'alt', 'ast'),
    when: isPregnant,
    text: 'In pregnancy this needs a quick check, most of all with itching, a headache or belly pain.',
    nextStep: '',
    urgency: 'today',
  },
  {
    on: high(
      'urineProteinStrip',
      'urineProtein',
      'urineProteinDaily',
      'proteinCreatinineRatio',
      'albuminCreatinineRatio',
      'creatinine',
    ),
    when: isPregnant,
    text: 'In pregnancy, this is a reason to have your blood pressure checked.',
    nextStep: 'Get care at once for a bad headache, changes in your sight or sudden swelling.',
    urgency: 'today',
  },
  {
    on: high('urineNitrite', 'urineCulture', 'urineBacteria', 'toxoplasmaIgm', 'cmvIgm', 'rpr', 'vdrl'),
    when: isPregnant,
    text: 'In pregnancy, this needs a check even if you feel well.',
    urgency: 'today',
  },
  {
    on: high('toxoplasmaIgg', 'cmvIgg'),
    when: isPregnant,
    text: 'In pregnancy, it needs to be read with the IgM test, which looks for a recent infection.',
    urgency: 'routine',
  },
  {
    on: measured('glucose', 'glucoseAfterMeal', 'glucoseOneHour', 'glucoseTwoHours', 'hba1c'),
    when: isPregnant,
    text: 'Limits for blood sugar are stricter in pregnancy, so show this to your maternity team.',
  },
  {
    on: measured('tsh', 'freeT4', 'afp', 'egfr'),
    when: isPregnant,
    text: 'Pregnancy changes this result, so the printed range may not fit you. Show it to your maternity team.',
  },
  {
    on: low('haemoglobin', 'haematocrit', 'redCells', 'ferritin'),
    when: isPregnant,
    text: 'This is common in pregnancy, when the blood holds more water and the baby draws on your iron.',
  },
  {
    on: low('folate', 'redCellFolate'),
    when: isPregnant,
    text: 'Folate matters a great deal for a growing baby.',
    urgency: 'today',
  },
  {
    on: low('platelets'),
    when: isPregnant,
    between: [0, 100],
    text: 'This is more than the mild dip that is common in pregnancy.',
    urgency: 'today',
  },
  {
    on: low('platelets'),
    when: isPregnant,
    text: 'A mild dip is common in pregnancy, but your maternity team should know of it.',
  },
  {
    on: high(
      'alp',
      'whiteCells',
      'neutrophils',
      'esr',
      'fibrinogen',
      'dDimerFeu',
      'dDimerDdu',
      'cholesterol',
      'ldl',
      'triglycerides',
      'prolactin',
      'prolactinMass',
      'cortisol',
      'totalT4',
      'shbg',
    ),
    when: isPregnant,
    mildOnly: true,
    text: 'Pregnancy itself raises this, so the printed range may not fit you.',
  },
  {
    on: high('glucose', 'triglycerides', 'vldl', 'insulin', 'cPeptide', 'homaIr'),
    when: hasEaten,
    text: 'You said that you had not fasted, and the range may assume that you had.',
    nextStep: 'A repeat test before breakfast gives a fairer reading.',
  },
  {
    on: high('glucose', 'triglycerides', 'insulin'),
    when: hasFasted,
    text: 'You said that you had fasted, so a meal is unlikely to be the reason.',
  },
  {
    on: low('ferritin'),
    when: isAdultWithoutPeriods,
    text: 'Without periods to explain it, doctors often check for slow blood loss in the gut.',
    urgency: 'soon',
  },
  { on: low('ferritin'), when: isWoman, text: 'If you have heavy periods, they are a likely reason.' },
  {
    on: high('fsh', 'lh'),
    when: isPastMidlifeWoman,
    text: 'At your age, the menopause is the most likely reason.',
  },
  {
    on: high('alp', 'phosphate', 'igf1'),
    when: isChild,
    text: 'This runs high while bones are still growing.',
  },
  {
    on: low('egfr'),
    when: isOlder,
    between: [45, 60],
    text: 'A mild drop is common at your age. What matters most is whether it stays steady.',
  },
  {
    on: high('esr', 'dDimerFeu', 'dDimerDdu', 'ntProBnp', 'psa'),
    when: isOlder,
    mildOnly: true,
    text: 'Doctors often use a wider limit at your age.',
  },
];
