import { aboveRange, all, any, belowRange, belowTarget, given, has, high, low, normal, not, note, outside, type Pattern, positive, takes, timesLimit, WARNINGS } from '../rules';
import { THYROID_ANTIBODIES, THYROID_HORMONES } from './shared';

export const HORMONE_ROWS = outside(...THYROID_HORMONES);
export const ANTIBODIES = positive(...THYROID_ANTIBODIES);

export const THYROID_TREATMENT: readonly Pattern[] = [
  {
    id: 'tsh-kept-low',
    title: 'A TSH that is kept low on purpose',
    on: belowRange('tsh'),
    when: [
      any(has('thyroid cancer'), all(has('a pituitary condition'), takes('levothyroxine'))),
      not(timesLimit(1.25, 'freeT4'), low('freeT4'), belowTarget('tsh')),
    ],
    explains: [HORMONE_ROWS],
    settlesAs: 'none',
    lead: 'Your TSH is low, as is expected with your treatment.',
    notes: [
      note(
        has('thyroid cancer'),
        'After thyroid cancer, it is often suppressed on purpose. Your specialist sets the target.',
      ),
      note(has('a pituitary condition'), 'With a pituitary condition, free T4 is the result to go by.'),
    ],
    next: 'Your usual checks go on as planned.',
    ask: ['What is my own target?'],
    source: 'ata',
  },
  {
    id: 'thyroid-undertreated',
    title: 'Thyroid treatment is falling short',
    on: high('tsh'),
    when: [takes('levothyroxine')],
    explains: [HORMONE_ROWS, ANTIBODIES],
    lead: 'Your TSH is high, which suggests that your body has been short of thyroid hormone. The dose of {medicine} may be too low, or tablets may be missed or poorly absorbed.',
    notes: [
      note(
        takes('iron', 'calcium', 'acidBlocker', 'magnesium'),
        '{Medicine} can keep it from being absorbed.',
      ),
    ],
    next: 'How and when you take it is reviewed, and TSH is repeated six to eight weeks after any change.',
    ask: ['Is my dose right?', 'When in the day should I take it?'],
    retestWeeks: 8,
    source: 'niceThyroid',
  },
  {
    id: 'thyroid-overtreated',
    title: 'Thyroid treatment may be too strong',
    on: low('tsh'),
    when: [takes('levothyroxine'), not(low('freeT4'))],
    explains: [HORMONE_ROWS],
    settlesAs: 'routine',
    lead: 'Your TSH is low, which suggests that your dose of {medicine} is more than you need. Over time, too much can upset the heartbeat and thin the bones.',
    notes: [
      note(
        any(high('freeT4', 'freeT3'), has('an irregular heartbeat')),
        'Your results are far enough out to strain the heart.',
        'days',
      ),
    ],
    next: 'The dose is reviewed, and TSH is repeated six to eight weeks after any change.',
    ask: ['Is my dose right?'],
    warning: WARNINGS.thyroid,
    retestWeeks: 8,
    source: 'niceThyroid',
  },
  {
    id: 'thyroid-well-treated',
    title: 'Thyroid treatment on target',
    on: normal('tsh'),
    when: [takes('levothyroxine'), not(has('thyroid cancer', 'a pituitary condition'))],
    explains: [given(belowRange('freeT4'), normal('freeT3')), aboveRange('freeT4'), ANTIBODIES],
    settlesAs: 'none',
    lead: 'Your TSH is on target, which suggests that your dose of {medicine} suits you.',
    notes: [note(aboveRange('freeT4'), 'Free T4 often runs a little high for some hours after a tablet.')],
    next: 'TSH is checked about once a year.',
    ask: [],
    source: 'niceThyroid',
  },
  {
    id: 'antithyroid-treatment',
    title: 'Thyroid results during treatment',
    on: outside('tsh', ...THYROID_HORMONES),
    when: [takes('antithyroid')],
    settlesAs: 'routine',
    lead: 'Your thyroid results are not yet in range on {medicine}. TSH can lag for months, so free T4 is the better guide.',
    notes: [
      note(high('freeT4', 'freeT3'), 'Your thyroid is still overactive.', 'days'),
      note(any(low('freeT4'), high('tsh')), 'Your thyroid has slowed too far.', 'days'),
    ],
    next: 'Your specialist reviews the dose, and the tests are repeated.',
    ask: ['Is my dose right?'],
    warning: WARNINGS.fever,
    retestWeeks: 6,
    source: 'niceThyroid',
  },
];
