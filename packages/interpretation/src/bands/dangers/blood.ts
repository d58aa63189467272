import { WARNINGS } from '../../rules';
import { COMPANY, type Danger, ECG, high, low, NO_KNOCKS, PACKETS, TEMPERATURE } from './danger';

const SUGARS = ['glucose', 'glucoseAfterMeal', 'glucoseOneHour', 'glucoseTwoHours'] as const;
const CALCIUMS = ['calcium', 'adjustedCalcium', 'ionisedCalcium'] as const;

export const BLOOD_DANGERS: readonly Danger[] = [
  low(
    ['haemoglobin', 'haematocrit'],
    'This is severe anaemia, in which the blood may not carry enough oxygen.',
    'Rest, and don’t drive yourself. Ask whether you need a transfusion.',
    WARNINGS.anaemia,
  ),
  high(
    ['haemoglobin', 'haematocrit', 'platelets'],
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
    ['whiteCells', 'neutrophils', 'lymphocytes', 'bandsPercent'],
    'A count this high can come from a serious infection or a bone marrow condition.',
    TEMPERATURE,
    WARNINGS.sepsis,
  ),
  high(
    ['blasts', 'blastCount'],
    'Very young cells (blasts) belong in the bone marrow, so a blood specialist needs to see this.',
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
    'At this level, a clot can form, most of all on a mechanical heart valve.',
    'Tell your warfarin clinic about any missed tablets or new medicines.',
    WARNINGS.clot,
  ),
  high(
    ['ferritin'],
    'A level this high can come from severe inflammation or liver injury.',
    TEMPERATURE,
    WARNINGS.unwell,
  ),
  high(
    ['iron'],
    'A level this high is seen in iron poisoning, which can harm the gut and liver.',
    PACKETS,
    WARNINGS.belly,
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
  low(['sodium', 'osmolality'], 'A level this low can make the brain swell.', COMPANY, WARNINGS.brain),
  high(['anionGap'], 'A gap this wide points to a dangerous build-up of acid.', COMPANY, WARNINGS.breathing),
  high(['sodium', 'osmolality'], 'A level this high can affect the brain.', COMPANY, WARNINGS.brain),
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
    'A low like this (a hypo) can make you pass out.',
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
];
