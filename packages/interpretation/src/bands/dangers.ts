import type { Result, TestKey } from '../report/result';
import { WARNINGS } from '../rules';

/** What a critical value can do, the first step, and the signs that mean an emergency. */
export interface Danger {
  readonly tests: readonly TestKey[];
  readonly side: 'low' | 'high';
  readonly risk: string;
  readonly step: string;
  readonly warning: string;
}

type Entry = (tests: readonly TestKey[], risk: string, step: string, warning: string) => Danger;

function dangerOn(side: Danger['side']): Entry {
  return (tests, risk, step, warning) => ({ tests, side, risk, step, warning });
}

const [low, high] = [dangerOn('low'), dangerOn('high')];
const SUGARS = ['glucose', 'glucoseAfterMeal', 'glucoseOneHour', 'glucoseTwoHours'] as const;
const CALCIUMS = ['calcium', 'adjustedCalcium', 'ionisedCalcium'] as const;
const ECG = 'Ask for a heart tracing (ECG) and a repeat blood test.';
const COMPANY = 'Have someone stay with you, and don’t drive yourself.';
const TEMPERATURE = 'Take your temperature, and tell the doctor what it is.';
const PACKETS = 'Bring the packets of all your medicines, and note when you last took each.';
const NO_KNOCKS = 'Avoid knocks and falls, and check your skin for new bruises or red spots.';

export const DANGERS: readonly Danger[] = [
  low(
    ['haemoglobin'],
    'This is severe anaemia, in which the blood may not carry enough oxygen.',
    'Rest, and don’t drive yourself. Ask whether you need a transfusion.',
    WARNINGS.anaemia,
  ),
  high(
    ['haemoglobin', 'platelets'],
    'A level this high makes blood clots more likely.',
    'Ask for a repeat count and a blood film.',
    WARNINGS.clot,
  ),
  low(
    ['whiteCells', 'neutrophils'],
    'With so few of these cells, an infection can turn serious within hours.',
    TEMPERATURE,
    WARNINGS.fever,
  ),
  high(
    ['whiteCells', 'neutrophils'],
    'A count this high can come from a serious infection or a bone marrow condition.',
    TEMPERATURE,
    WARNINGS.sepsis,
  ),
  high(
    ['blasts'],
    'These cells belong in the bone marrow, so a blood specialist needs to see this.',
    TEMPERATURE,
    WARNINGS.fever,
  ),
  low(
    ['platelets', 'fibrinogen'],
    'At this level, there is a risk of serious bleeding.',
    NO_KNOCKS,
    WARNINGS.bleeding,
  ),
  high(
    ['inr', 'prothrombinTime', 'aptt', 'antiXa'],
    'Blood that clots this slowly brings a risk of serious bleeding.',
    NO_KNOCKS,
    WARNINGS.bleeding,
  ),
  low(
    ['inr'],
    'At this level, a clot can form on a mechanical heart valve.',
    'Tell your warfarin clinic about any missed tablets or new medicines.',
    WARNINGS.clot,
  ),
  high(
    ['ferritin', 'iron'],
    'A level this high can come from severe inflammation, liver injury or too much iron.',
    PACKETS,
    WARNINGS.unwell,
  ),
  high(
    ['crp', 'procalcitonin'],
    'A level this high often comes from a serious infection, which can lead to sepsis.',
    TEMPERATURE,
    WARNINGS.sepsis,
  ),
  high(
    ['bloodCulture'],
    'Bacteria in the blood can lead to sepsis, which needs antibiotics in hospital.',
    COMPANY,
    WARNINGS.sepsis,
  ),
  high(
    ['malaria'],
    'Malaria can get much worse within hours. Quick treatment cures it.',
    'Say where you have travelled, and when.',
    WARNINGS.brain,
  ),
  low(['sodium'], 'Sodium this low can make the brain swell.', COMPANY, WARNINGS.brain),
  high(
    ['sodium'],
    'Sodium this high mostly means severe dehydration, which can affect the brain.',
    COMPANY,
    WARNINGS.brain,
  ),
  low(
    ['potassium', 'magnesium'],
    'A level this low can upset the heart’s rhythm without warning.',
    ECG,
    WARNINGS.heartbeat,
  ),
  high(
    ['potassium', 'magnesium'],
    'A level this high can upset the heart’s rhythm without warning.',
    ECG,
    WARNINGS.heartbeat,
  ),
  low(CALCIUMS, 'Calcium this low can cause spasms and upset the heart’s rhythm.', ECG, WARNINGS.spasms),
  high(
    CALCIUMS,
    'Calcium this high dries the body out, and can harm the kidneys and heart.',
    'Keep sipping water, unless you have been told to limit fluids.',
    WARNINGS.brain,
  ),
  low(
    ['phosphate'],
    'Phosphate this low can weaken the heart and the breathing muscles.',
    COMPANY,
    WARNINGS.heartbeat,
  ),
  high(
    ['phosphate'],
    'Phosphate this high can pull calcium down and harm the kidneys.',
    ECG,
    WARNINGS.spasms,
  ),
  low(
    ['bicarbonate', 'bloodPh'],
    'This points to a dangerous build-up of acid in the blood (acidosis).',
    COMPANY,
    WARNINGS.breathing,
  ),
  high(
    ['bicarbonate', 'bloodPh'],
    'The blood’s acid balance is far out, which can affect breathing and the heartbeat.',
    ECG,
    WARNINGS.breathing,
  ),
  high(
    ['lactate'],
    'Lactate this high can mean that the organs are short of oxygen, as in sepsis.',
    COMPANY,
    WARNINGS.sepsis,
  ),
  high(['pco2'], 'The lungs are not clearing enough carbon dioxide.', COMPANY, WARNINGS.breathing),
  low(
    ['po2', 'oxygenSaturation'],
    'The lungs are not getting enough oxygen into the blood.',
    'Sit upright, and have someone stay with you.',
    WARNINGS.breathing,
  ),
  low(
    SUGARS,
    'Blood sugar this low (hypoglycaemia) can make you pass out.',
    'Have a sugary drink or glucose tablets, then a snack. Don’t drive.',
    WARNINGS.lowSugar,
  ),
  high(
    SUGARS,
    'Blood sugar this high can lead to severe dehydration or a build-up of ketones.',
    'Drink water, and test for ketones if you can.',
    WARNINGS.highSugar,
  ),
  high(
    ['hydroxybutyrate'],
    'Ketones this high can turn the blood acid (ketoacidosis).',
    COMPANY,
    WARNINGS.highSugar,
  ),
  high(
    ['triglycerides'],
    'At this level, an attack of pancreatitis could come at any time.',
    'Avoid alcohol and fatty food until you have been seen.',
    WARNINGS.belly,
  ),
  high(
    ['creatinine', 'urea'],
    'When waste builds up this far, fluid and salts can reach unsafe levels too.',
    PACKETS,
    WARNINGS.kidney,
  ),
  high(['alt', 'ast'], 'A level this high means that many cells are being damaged.', PACKETS, WARNINGS.liver),
  high(
    ['bilirubin'],
    'This level causes jaundice, and its cause needs to be found quickly.',
    'Note the colour of the skin, eyes, urine and stools.',
    WARNINGS.unwell,
  ),
  high(['ammonia'], 'Ammonia this high can affect the brain.', COMPANY, WARNINGS.brain),
  high(
    ['lipase', 'amylase'],
    'An inflamed pancreas can make you very ill within hours.',
    'Avoid alcohol, and don’t drive yourself.',
    WARNINGS.belly,
  ),
  high(
    ['ck'],
    'This much muscle breakdown can harm the kidneys.',
    'Rest and drink water, unless you have been told to limit fluids.',
    WARNINGS.muscle,
  ),
  high(
    ['troponinI', 'hsTroponinI', 'troponinT', 'hsTroponinT'],
    'Heart muscle may be hurt, as in a heart attack. Only an ECG and a repeat test can tell.',
    'Rest, and don’t drive yourself.',
    WARNINGS.heart,
  ),
  high(
    ['ntProBnp', 'bnp'],
    'A level this high means that the heart is under great strain.',
    'Weigh yourself, and note any swelling of your legs.',
    WARNINGS.heart,
  ),
  low(['freeT4'], 'So little thyroid hormone can slow the heart and the brain.', COMPANY, WARNINGS.unwell),
  high(
    ['freeT4'],
    'This much thyroid hormone can strain the heart.',
    'Check your pulse and temperature, and avoid hard exercise.',
    WARNINGS.thyroid,
  ),
  low(
    ['cortisol'],
    'With so little cortisol, any illness can lead to collapse (an adrenal crisis).',
    COMPANY,
    WARNINGS.adrenal,
  ),
  high(
    ['digoxin', 'theophylline'],
    'This level can be toxic, and can upset the heart’s rhythm.',
    ECG,
    'Call emergency services if you are being sick, see oddly, feel faint or have a very slow or uneven pulse.',
  ),
  high(
    [
      'lithium',
      'phenytoin',
      'adjustedPhenytoin',
      'carbamazepine',
      'valproate',
      'phenobarbital',
      'lamotrigine',
      'clozapine',
      'tacrolimus',
      'sirolimus',
    ],
    'This level can be toxic.',
    PACKETS,
    WARNINGS.toxic,
  ),
  low(
    ['tacrolimus'],
    'With so little, a transplanted organ can be rejected.',
    'Tell your transplant team about any missed capsules or new medicines.',
    WARNINGS.kidney,
  ),
  high(
    ['paracetamol'],
    'This level can be toxic to the liver, even while you feel well. The antidote works best when it is given early.',
    PACKETS,
    WARNINGS.liver,
  ),
  high(
    ['salicylate', 'ethanol'],
    'This level can be toxic, and can affect breathing.',
    COMPANY,
    WARNINGS.brain,
  ),
  high(
    ['carboxyhaemoglobin'],
    'This level is seen in carbon monoxide poisoning.',
    'Get everyone out into fresh air, and stay out until the source is found.',
    WARNINGS.breathing,
  ),
  high(
    ['methaemoglobin'],
    'At this level, the blood can’t carry enough oxygen.',
    PACKETS,
    WARNINGS.breathing,
  ),
  high(
    ['lead'],
    'This level is seen in lead poisoning, which can harm the brain.',
    'Keep away from the likely source, such as old paint.',
    WARNINGS.brain,
  ),
];

export function dangerOf({
  key,
  outcome,
  critical,
}: Pick<Result, 'key' | 'outcome' | 'critical'>): Danger | undefined {
  const side = outcome === 'low' ? 'low' : 'high';
  return critical
    ? DANGERS.find((each) => each.side === side && each.tests.some((test) => test === key))
    : undefined;
}
