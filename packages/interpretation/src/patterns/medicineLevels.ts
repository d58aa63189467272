import { all, any, atLeast, belowRange, CREATININE_RISING, given, high, KNOWN_HIGH_CREATININE, low, measured, normal, not, note, over, pregnant, takes, WARNINGS, type Pattern } from '../rules';
import { DIURETICS, slowKidneys } from './shared';

const SEIZURE_MEDICINES = ['phenytoin', 'valproate', 'carbamazepine', 'phenobarbital', 'lamotrigine', 'levetiracetam'] as const;
const TRANSPLANT_MEDICINES = ['tacrolimus', 'ciclosporin', 'sirolimus'] as const;
const TIMING = 'Was the sample taken at the right time after my last dose?';

export const MEDICINE_LEVELS: readonly Pattern[] = [
  { id: 'lithium-high', title: 'A high lithium level', on: high('lithium'),
    lead: 'Your lithium level is too high, at {value}. The gap between a helpful level and a toxic one is small.',
    notes: [note(atLeast('lithium', 1.3), 'Lithium toxicity can begin here.', 'today'), note(any(slowKidneys, CREATININE_RISING), 'Your kidneys are clearing it slowly, so it can go on rising.', 'today'), note(takes('reninBlocker', 'nsaid', ...DIURETICS), '{Medicine} can make it build up.', 'today')],
    suspects: ['reninBlocker', 'nsaid', ...DIURETICS], next: 'The level and your kidney tests are repeated, and your medicines are reviewed.', ask: [TIMING], warning: WARNINGS.toxic, source: 'bnf' },
  { id: 'digoxin-high', title: 'A high digoxin level', on: any(high('digoxin'), given(over('digoxin', 2), low('potassium', 'magnesium'))),
    lead: 'Your digoxin level is {value}, which is too high for you.',
    notes: [note(over('digoxin', 2.6), 'Digoxin toxicity causes sickness, blurred or yellow sight and a slow pulse.', 'today'), note(low('potassium', 'magnesium'), 'Your level of {names} is low, which makes the heart more sensitive to it.', 'today'), note(slowKidneys, 'Your kidneys are clearing it slowly.'), note(takes('amiodarone'), '{Medicine} can make it build up.')],
    next: 'A heart tracing (ECG) is done, and your medicines are reviewed.', ask: [TIMING], warning: WARNINGS.heartbeat, source: 'homerton' },
  { id: 'phenytoin-low-albumin', title: 'Phenytoin with a low albumin', on: high('adjustedPhenytoin'), explains: [measured('phenytoin'), belowRange('albumin')],
    lead: 'Your albumin is low, so more of your phenytoin is active than the result shows. Corrected for that, it is about {value}, which can be toxic.',
    next: 'A free phenytoin level gives the true figure.', ask: ['Can my free level be measured?'], warning: WARNINGS.toxic, source: 'bnf' },
  { id: 'seizure-medicine-high', title: 'A high medicine level', on: high(...SEIZURE_MEDICINES),
    lead: 'Your {name} level is above the range used in treatment. Too much can make you drowsy, unsteady or see double.',
    next: 'Your doctor weighs the level against how you feel. A sudden change can bring on seizures, so leave that to them.', ask: [TIMING, 'Could another medicine be raising it?'], warning: WARNINGS.toxic, source: 'bnf' },
  { id: 'seizure-medicine-low', title: 'A low medicine level', on: low(...SEIZURE_MEDICINES), when: [not(normal('adjustedPhenytoin'))],
    lead: 'Your {name} level is below the range used in treatment, so it may protect you less. Missed tablets and other medicines are common reasons.',
    notes: [note(pregnant, 'Levels often fall in pregnancy, which makes seizures more likely.', 'days')], next: 'Some people do well on a low level, so your doctor goes by how you have been.', ask: [TIMING], source: 'bnf' },
  { id: 'transplant-medicine-high', title: 'A high level of an immune medicine', on: high(...TRANSPLANT_MEDICINES), urgency: 'days',
    lead: 'Your {name} level is above its range. Other medicines, grapefruit and diarrhoea can all raise it. Too much can harm the kidneys.',
    notes: [note(any(CREATININE_RISING, all(high('creatinine'), not(KNOWN_HIGH_CREATININE)), high('potassium')), 'Your kidney results are showing strain too.', 'today'), note(takes('interacting'), '{Medicine} can make it build up.', 'today')],
    next: 'Your transplant or specialist team repeats the level and reviews your medicines.', ask: [TIMING], warning: WARNINGS.toxic, source: 'bnf' },
  { id: 'transplant-medicine-low', title: 'A low level of an immune medicine', on: low(...TRANSPLANT_MEDICINES), urgency: 'days',
    lead: 'Your {name} level is below its range. After a transplant, too little raises the risk of rejection.', notes: [note(CREATININE_RISING, 'Your creatinine has risen too.', 'today')],
    next: 'Your transplant or specialist team repeats the level and reviews your medicines.', ask: ['What is my own target?'], source: 'bnf' },
  { id: 'medicine-level-in-range', title: 'A medicine level in range', on: normal('lithium', 'digoxin', 'theophylline', 'clozapine', ...SEIZURE_MEDICINES, ...TRANSPLANT_MEDICINES), settlesAs: 'none',
    lead: 'Your level of {names} is in the range that treatment aims for.', next: 'Your usual checks go on as planned.', ask: [] },
];
