import { aboveRange, agedFrom, all, any, atLeast, belowRange, between, critical, given, has, high, low, measured, missing, normal, not, note, outside, type Pattern, rose, under, WARNINGS } from '../rules';
import { CALCIUMS, CORRECTED_CALCIUM, highCalcium, lowCalcium } from './shared';

const HIGH_CALCIUM_ROWS = [aboveRange(...CALCIUMS), measured('pth')];
const CALCIUM_RAISING = ['thiazide', 'lithium', 'calcium', 'vitaminD'] as const;

const RISING_FAST = note(
  any(
    ...(['calcium', 'adjustedCalcium'] as const).map((key) => all(atLeast(key, 2.85), rose(key, { by: 0.3, days: 30 }))),
  ),
  'Your level has risen fast, from {was}.',
  'today',
);

export const BONE: readonly Pattern[] = [
  {
    id: 'vitamin-d-excess',
    title: 'Too much vitamin D',
    on: atLeast('vitaminD', 250),
    explains: [aboveRange(...CALCIUMS), belowRange('pth')],
    urgency: 'routine',
    lead: 'Your vitamin D is very high, which nearly always comes from supplements.',
    notes: [
      note(
        highCalcium,
        'Your calcium is high too, as is seen in vitamin D toxicity. That can harm the kidneys.',
        'days',
      ),
    ],
    suspects: ['vitaminD', 'calcium'],
    next: 'Your supplements are reviewed, and calcium and kidney tests are followed.',
    ask: ['How much vitamin D is safe for me?'],
    warning: WARNINGS.brain,
  },
  {
    id: 'primary-hyperparathyroidism',
    title: 'High calcium with active parathyroid glands',
    on: any(highCalcium, given(aboveRange(...CALCIUMS), high('pth'))),
    when: [any(aboveRange('pth'), all(normal('pth'), atLeast('pth', 2.7)))],
    explains: [...HIGH_CALCIUM_ROWS, belowRange('phosphate'), aboveRange('alp', 'urineCalciumDaily')],
    urgency: 'routine',
    lead: 'Your calcium is high, and your PTH has not dropped as it should. This is seen when a small gland in the neck works too hard (primary hyperparathyroidism). It is nearly always benign, and can be cured.',
    notes: [
      note(
        low('urineCalciumDaily'),
        'Your urine calcium is low, so a harmless family trait (FHH) is ruled out first.',
      ),
    ],
    suspects: ['thiazide', 'lithium'],
    seenIn: 'hyperparathyroidism',
    next: 'Vitamin D, urine calcium, the kidneys and bone strength are checked. A specialist is asked.',
    ask: ['Do I need a bone scan?', 'Would surgery help me?'],
    warning: WARNINGS.brain,
    source: 'niceParathyroid',
  },
  {
    id: 'calcium-without-pth',
    title: 'High calcium from another cause',
    on: highCalcium,
    when: [any(belowRange('pth'), under('pth', 2.7), has('cancer'))],
    explains: HIGH_CALCIUM_ROWS,
    urgency: 'days',
    lead: 'Your calcium is high (hypercalcaemia), and the cause needs to be found without delay.',
    notes: [
      CORRECTED_CALCIUM, RISING_FAST,
      note(
        measured('pth'),
        'Your parathyroid hormone is low, so those glands are not the cause. Doctors then look for too much vitamin D, sarcoidosis and some cancers.',
      ),
      note(has('cancer'), 'With cancer, calcium can rise quickly, so your cancer team needs to know.'),
      note(
        all(has('cancer'), any(atLeast('adjustedCalcium', 2.8), atLeast('calcium', 2.8))),
        'At this level it is often treated with a drip.',
        'today',
      ),
    ],
    suspects: CALCIUM_RAISING,
    next: 'You are examined, and more blood tests and often a scan follow.',
    ask: ['What is raising it?'],
    warning: WARNINGS.brain,
    source: 'endocrine',
  },
  {
    id: 'high-calcium',
    title: 'High calcium',
    on: highCalcium,
    explains: HIGH_CALCIUM_ROWS,
    lead: 'Your calcium is high (hypercalcaemia). It can cause thirst, constipation and low mood. Most often, a parathyroid gland in the neck is the cause.',
    notes: [CORRECTED_CALCIUM, RISING_FAST],
    suspects: CALCIUM_RAISING,
    seenIn: 'hyperparathyroidism',
    next: 'It is checked again, with tests of PTH and vitamin D.',
    ask: ['Could a medicine or supplement be the cause?'],
    warning: WARNINGS.brain,
    retestWeeks: 2,
    source: 'niceParathyroid',
  },
  {
    id: 'calcium-with-low-albumin',
    title: 'Calcium is fine once albumin is allowed for',
    on: outside('calcium'),
    when: [any(normal('adjustedCalcium', 'ionisedCalcium'), between('adjustedCalcium', 2.1, 2.6))],
    settlesAs: 'none',
    lead: 'Your total calcium is out of range only because of albumin, the protein that carries it. Corrected for albumin, your calcium is normal.',
    next: 'The corrected figure is the one to go by.',
    ask: [],
  },
  {
    id: 'kidney-bone',
    title: 'Bone minerals with slow kidneys',
    on: any(high('pth', 'phosphate'), lowCalcium),
    when: [not(critical(...CALCIUMS)), any(under('egfr', 45), has('dialysis', 'advanced kidney disease'))],
    explains: [belowRange(...CALCIUMS, 'vitaminD', 'activeVitaminD'), aboveRange('alp')],
    isKnockOn: true,
    lead: 'Your bone minerals have shifted, as is common with slow kidneys. Phosphate builds up. The parathyroid glands then work harder (secondary hyperparathyroidism). Over time this weakens bones.',
    next: 'Your kidney team follows these levels, and may advise on diet or treatment.',
    ask: ['Should I eat less phosphate?'],
    source: 'kdigoCkd',
  },
  {
    id: 'low-calcium',
    title: 'Low calcium',
    on: lowCalcium,
    explains: [belowRange(...CALCIUMS), outside('pth', 'phosphate')],
    lead: 'Your calcium is low (hypocalcaemia). It can cause tingling and cramps.',
    notes: [
      note(
        any(belowRange('pth'), normal('pth')),
        'Your PTH has not risen to put it right. This is seen when the parathyroid glands in the neck are slow. It most often follows neck surgery.',
        'days',
      ),
      note(missing('pth'), 'A lack of vitamin D or magnesium can cause it. So can slow parathyroid glands.'),
    ],
    suspects: ['boneProtecting'],
    next: 'More blood tests show the cause. Then it is treated.',
    ask: ['Why is it low?'],
    warning: WARNINGS.spasms,
    source: 'endocrine',
  },
  {
    id: 'bone-alp',
    title: 'A raised ALP that may come from bone',
    on: high('alp'),
    when: [normal('ggt'), not(high('alt', 'bilirubin'))],
    lead: 'Your ALP is raised while your gamma-GT is in range, which points to bone as the source. A healing break and a lack of vitamin D are common reasons.',
    notes: [
      note(agedFrom(55), 'At your age it is also seen in Paget’s disease of bone.'),
      note(
        any(has('cancer'), atLeast('psa', 10)),
        'With your history, doctors check that nothing has spread to the bones.',
        'days',
      ),
    ],
    next: 'Calcium and vitamin D are checked, and at times a bone scan is done.',
    ask: ['Do my bones need a closer look?'],
    retestWeeks: 12,
    source: 'bsgLiver',
  },
];
