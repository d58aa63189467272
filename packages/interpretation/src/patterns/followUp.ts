import {
  all,
  any,
  atLeast,
  backInRange,
  drifting,
  given,
  has,
  high,
  improved,
  low,
  maternal,
  normal,
  not,
  onTarget,
  results,
  rose,
  takes,
  testedWithin,
  under,
  type Criterion,
  type Pattern,
} from '../rules';
import { MARROW_MEDICINES } from './shared';

/** Each with the level under which a rise is only noise. */
const MARKERS = [
  ['cea', 3],
  ['ca125', 20],
  ['ca199', 25],
  ['ca153', 20],
  ['afp', 6],
  ['thyroglobulin', 0.5],
  ['calcitonin', 5],
] as const;
const FAILED = /ha?emoly[sz]|clotted|clump|insufficient|unsuitable|rejected|\bqns\b/i;

type Test = Parameters<typeof normal>[number];

/** A result that is still in range, but has been heading for one of its limits. */
function drift(key: Test, direction: 'rising' | 'falling', from: Criterion, meaning: string): Pattern {
  return {
    id: `${key.toLowerCase()}-${direction}`,
    title: direction === 'rising' ? 'A steady rise' : 'A steady fall',
    on: given(drifting(direction, key), from, not(improved(key), low(key), high(key))),
    urgency: 'routine',
    lead: `Your level of {name} has been ${direction} steadily, to {value} from {was}. ${meaning}`,
    next: 'It is checked again to see whether the trend goes on.',
    ask: ['Does this trend matter for me?'],
    retestWeeks: 26,
  };
}

export const FOLLOW_UP: readonly Pattern[] = [
  drift(
    'hba1c',
    'rising',
    atLeast('hba1c', 37),
    'Blood sugar that creeps up is easiest to turn round early.',
  ),
  drift('tsh', 'rising', atLeast('tsh', 3.5), 'That can be an early sign that the thyroid is slowing.'),
  drift('alt', 'rising', atLeast('alt', 35), 'Weight, alcohol or a medicine can be straining the liver.'),
  drift(
    'calcium',
    'rising',
    atLeast('calcium', 2.55),
    'That can be an early sign of an overactive parathyroid gland.',
  ),
  drift(
    'ferritin',
    'falling',
    all(under('ferritin', 40), not(has('haemochromatosis'))),
    'Iron is being used up faster than it is replaced.',
  ),
  drift(
    'platelets',
    'falling',
    all(under('platelets', 180), not(maternal)),
    'A medicine, the liver or the bone marrow can be the reason.',
  ),
  drift(
    'whiteCells',
    'falling',
    all(under('whiteCells', 4.5), takes(...MARROW_MEDICINES)),
    '{Medicine} can slow the bone marrow.',
  ),
  {
    id: 'tumour-marker-rising',
    title: 'A rising marker after cancer',
    on: any(
      ...MARKERS.map(([key, floor]) => given(rose(key, { percent: 80, days: 550 }), atLeast(key, floor))),
      given(atLeast('thyroglobulin', 1), has('thyroid cancer'), not(testedWithin(550, 'thyroglobulin'))),
    ),
    when: [has('cancer')],
    urgency: 'days',
    lead: 'Your {name} is {value}. It has risen from {was}. After cancer, the trend counts for more than the printed range. It can be an early sign that the cancer has come back, though there are other causes.',
    next: 'Your cancer team repeats it, and may arrange a scan.',
    ask: ['Do I need a scan?'],
  },
  {
    id: 'sample-failed',
    title: 'A test that could not be done',
    on: results(
      [],
      'gives a fault of the sample in place of a number',
      ({ row, entry }) => entry !== null && row.value === null && FAILED.test(row.text ?? ''),
    ),
    urgency: 'routine',
    lead: 'The lab could not measure {names} in this sample, so the test should be repeated. That says nothing about your health.',
    next: 'A fresh sample is taken.',
    ask: ['How soon does it need to be repeated?'],
  },
  {
    id: 'on-target',
    title: 'On target',
    on: onTarget(),
    settlesAs: 'none',
    lead: 'Your result for {names} is on target.',
    next: 'Your usual checks go on as planned.',
    ask: [],
  },
  {
    id: 'back-in-range',
    title: 'Back in range',
    on: backInRange,
    settlesAs: 'none',
    lead: 'Your result for {names} has improved, back into the normal range.',
    next: 'Your usual checks go on as planned.',
    ask: [],
  },
];
