import { aboveRange, agedFrom, all, any, atLeast, belowRange, belowTarget, has, high, low, missing, normal, not, note, outside, positive, pregnant, takes, timesLimit, under, WARNINGS, type Pattern } from '../rules';
import { CHOLESTEROL, PROLACTIN, THYROID_ANTIBODIES, THYROID_HORMONES } from './shared';

const TREATED = any(takes('levothyroxine'), has('an underactive thyroid'));
const HORMONE_ROWS = outside(...THYROID_HORMONES);
const ANTIBODIES = positive(...THYROID_ANTIBODIES);
const HASHIMOTO = note(ANTIBODIES, 'Your thyroid antibodies are raised, which points to the immune system as the cause (Hashimoto’s).');
const THYROID_MEDICINES = ['lithium', 'amiodarone', 'checkpointInhibitor'] as const;

export const THYROID: readonly Pattern[] = [
  { id: 'tsh-kept-low', title: 'A TSH that is kept low on purpose', on: belowRange('tsh'), when: [any(has('thyroid cancer'), all(has('a pituitary condition'), takes('levothyroxine'))), not(timesLimit(1.25, 'freeT4'), low('freeT4'), belowTarget('tsh'))], explains: [HORMONE_ROWS], settlesAs: 'none',
    lead: 'Your TSH is low, as is expected with your treatment.', notes: [note(has('thyroid cancer'), 'After thyroid cancer, it is often suppressed on purpose. Your specialist sets the target.'), note(has('a pituitary condition'), 'With a pituitary condition, free T4 is the result to go by.')], next: 'Your usual checks go on as planned.', ask: ['What is my own target?'], source: 'ata' },
  { id: 'thyroid-undertreated', title: 'Thyroid treatment is falling short', on: high('tsh'), when: [TREATED], explains: [HORMONE_ROWS, ANTIBODIES],
    lead: 'Your TSH is high, which means that your body is getting too little thyroid hormone. On levothyroxine, the dose may be too low, or tablets may be missed or poorly absorbed.', notes: [note(takes('iron', 'calcium', 'acidBlocker', 'magnesium'), '{Medicine} can keep it from being absorbed.')],
    next: 'How and when you take it is reviewed, and TSH is repeated six to eight weeks after any change.', ask: ['Is my dose right?', 'When in the day should I take it?'], retestWeeks: 8, source: 'niceThyroid' },
  { id: 'thyroid-overtreated', title: 'Thyroid treatment may be too strong', on: low('tsh'), when: [takes('levothyroxine'), not(low('freeT4'))], explains: [HORMONE_ROWS], settlesAs: 'routine',
    lead: 'Your TSH is low, which suggests that your dose of {medicine} is more than you need. Over time, too much can upset the heartbeat and thin the bones.', notes: [note(any(high('freeT4', 'freeT3'), has('an irregular heartbeat')), 'Your results are far enough out to strain the heart.', 'days')],
    next: 'The dose is reviewed, and TSH is repeated six to eight weeks after any change.', ask: ['Is my dose right?'], warning: WARNINGS.thyroid, retestWeeks: 8, source: 'niceThyroid' },
  { id: 'thyroid-well-treated', title: 'Thyroid treatment on target', on: normal('tsh'), when: [takes('levothyroxine'), not(has('thyroid cancer', 'a pituitary condition'))], explains: [aboveRange('freeT4'), ANTIBODIES], settlesAs: 'none',
    lead: 'Your TSH is on target, which suggests that your dose of {medicine} suits you.', notes: [note(aboveRange('freeT4'), 'Free T4 often runs a little high for some hours after a tablet.')], next: 'TSH is checked about once a year.', ask: [], source: 'niceThyroid' },
  { id: 'antithyroid-treatment', title: 'Thyroid results during treatment', on: outside('tsh', ...THYROID_HORMONES), when: [takes('antithyroid')], settlesAs: 'routine',
    lead: 'Your thyroid results are not yet in range on {medicine}. TSH can lag for months, so free T4 is the better guide.', notes: [note(high('freeT4', 'freeT3'), 'Your thyroid is still overactive.', 'days'), note(any(low('freeT4'), high('tsh')), 'Your thyroid has slowed too far.', 'days')],
    next: 'Your specialist reviews the dose, and the tests are repeated.', ask: ['Is my dose right?'], warning: WARNINGS.fever, retestWeeks: 6, source: 'niceThyroid' },
  { id: 'hypothyroidism', title: 'Signs of an underactive thyroid', on: high('tsh'), when: [any(belowRange('freeT4', 'totalT4'), all(atLeast('tsh', 20), missing('freeT4')))], explains: [HORMONE_ROWS, ANTIBODIES, aboveRange(...CHOLESTEROL, 'ck', 'mcv', ...PROLACTIN)], urgency: 'days',
    lead: 'Your TSH is high because the thyroid is making too little hormone. This pattern is seen in an underactive thyroid (hypothyroidism). It can make you tired and cold, and it is easy to treat.',
    notes: [HASHIMOTO, note(high('cholesterol', 'ldl', 'ck', ...PROLACTIN), 'A slow thyroid can also raise {names}, which often settles with treatment.')], suspects: THYROID_MEDICINES,
    next: 'Thyroid hormone is usually offered, and TSH is repeated after six to eight weeks.', ask: ['Do I need treatment, and for how long?'], retestWeeks: 8, source: 'niceThyroid' },
  { id: 'mild-hypothyroidism', title: 'A raised TSH', on: high('tsh'), when: [not(high('freeT4'))], explains: [ANTIBODIES],
    lead: 'Your TSH is raised, as is seen with a mildly underactive thyroid.', notes: [note(normal('freeT4'), 'Your free T4 is in range, so the gland is still making enough hormone (subclinical hypothyroidism).'), note(under('tsh', 10), 'A mild rise often settles by itself.'), HASHIMOTO], suspects: THYROID_MEDICINES,
    next: 'It is repeated after about three months. Treatment is weighed if it stays over 10, or if you have symptoms.', ask: ['Would treatment help me?'], retestWeeks: 12, source: 'niceThyroid' },
  { id: 'hyperthyroidism', title: 'Signs of an overactive thyroid', on: low('tsh'), when: [aboveRange(...THYROID_HORMONES)], explains: [HORMONE_ROWS, ANTIBODIES, positive('tshReceptorAntibodies')], urgency: 'days',
    lead: 'Your thyroid hormone is high and your TSH is low. This pattern is seen in an overactive thyroid (hyperthyroidism). It can cause a racing heart, shaking and weight loss.',
    notes: [note(positive('tshReceptorAntibodies'), 'Your antibody result is the one seen in Graves’ disease.'), note(all(timesLimit(1.5, 'freeT4'), any(takes('amiodarone'), has('an irregular heartbeat', 'heart failure'), pregnant)), 'With a heart condition or in pregnancy, this level is riskier.', 'today')], suspects: THYROID_MEDICINES,
    next: 'Your pulse is checked, an antibody test or a scan shows the cause, and a specialist plans treatment.', ask: ['What is the cause?', 'What can ease the symptoms?'], warning: WARNINGS.thyroid, source: 'niceThyroid' },
  { id: 'central-hypothyroidism', title: 'Low thyroid hormone without a high TSH', on: low('freeT4'), when: [any(normal('tsh'), belowRange('tsh')), not(pregnant)], explains: [HORMONE_ROWS, belowRange('tsh')],
    lead: 'Your free T4 is low, but your TSH has not risen to match. This is seen during other illness, with some medicines, and when the pituitary gland sends too weak a signal (central hypothyroidism).',
    notes: [note(low('cortisol', 'testosterone', 'lh', 'fsh', 'igf1'), 'Your level of {names} is low too, which points to the pituitary.', 'days')], next: 'It is repeated with the other pituitary hormones. Cortisol is checked before any thyroid treatment.', ask: ['Should my pituitary be checked?'], source: 'niceThyroid' },
  { id: 'mild-hyperthyroidism', title: 'A low TSH', on: low('tsh'), explains: [belowRange('freeT3', 'totalT3')], settlesAs: 'routine', lead: 'Your TSH is low, as is seen with a mildly overactive thyroid, or for a while after an illness.',
    notes: [note(normal('freeT4'), 'Your free T4 is in range (subclinical hyperthyroidism).'), note(all(under('tsh', 0.1), missing('freeT4')), 'A free T4 test is needed to show how active it is.', 'days'), note(agedFrom(65), 'If it lasts, it can affect the heart’s rhythm and the bones.')], suspects: ['amiodarone', 'steroid'],
    next: 'It is repeated with free T4 and free T3.', ask: ['Does it need treatment if it lasts?'], retestWeeks: 8, source: 'niceThyroid' },
  { id: 'thyroid-antibodies-alone', title: 'Thyroid antibodies with a healthy thyroid', on: ANTIBODIES, when: [normal('tsh')], settlesAs: 'routine',
    lead: 'Your thyroid antibodies are raised, but your TSH is in range, so the gland is working well. Many people have them and stay well.', next: 'TSH is checked about once a year, and early in any pregnancy.', ask: ['How often should my TSH be checked?'], retestWeeks: 52, source: 'niceThyroid' },
];
