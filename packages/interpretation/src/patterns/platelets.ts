import { aboveRange, all, any, atLeast, critical, fell, given, has, high, improved, lasting, low, not, note, outside, type Pattern, positive, results, takes, under, WARNINGS } from '../rules';
import { BLEEDING_MEDICINES, JAK2_NOTE, MARROW_MEDICINES } from './shared';

const CLUMPED = results(
  [],
  'reports clumped platelets',
  ({ row, outcome }) =>
    outcome !== 'negative' &&
    /(?<!no (?:platelet )?)clump|aggregates/i.test(`${row.printedName} ${row.text}`),
);

export const PLATELET_COUNTS: readonly Pattern[] = [
  {
    id: 'platelets-clumped',
    title: 'Platelets that clumped in the tube',
    on: low('platelets'),
    when: [CLUMPED, not(has('bleeding'))],
    explains: [CLUMPED],
    settlesAs: 'routine',
    lead: 'Your platelet count is low, but the lab saw them clump in the tube. That makes the count read falsely low, and does no harm.',
    next: 'The count is repeated in another kind of tube (citrate).',
    ask: ['What is my true count?'],
    warning: 'Get care the same day if you bruise or bleed for no clear reason.',
    retestWeeks: 2,
    source: 'bsh',
  },
  {
    id: 'low-platelets',
    title: 'Low platelets',
    on: low('platelets'),
    explains: [outside('mpv', 'plateletcrit', 'pdw')],
    lead: 'Your platelets are low (thrombocytopenia). This is seen after a virus, with some medicines and in an immune condition called ITP.',
    notes: [
      note(
        not(critical('platelets')),
        'At times they only clump in the tube, which makes the count read low.',
      ),
      note(
        all(under('platelets', 75), fell('platelets', { percent: 50, days: 30 })),
        'Your count has fallen fast, from {was}.',
        'today',
      ),
      note(
        given(under('platelets', 75), under('haemoglobin', 100), not(lasting(60, 'platelets'))),
        'Your haemoglobin is low too, so bleeding or a marrow problem has to be ruled out.',
        'today',
      ),
      note( all(under('platelets', 75), takes(...BLEEDING_MEDICINES)),
        '{Medicine} can add to the risk of bleeding.',
        'today',
      ),
    ],
    suspects: [...MARROW_MEDICINES, 'valproate'],
    seenIn: 'immune thrombocytopenia',
    next: 'The count is repeated, with a blood film.',
    ask: ['Which painkillers are safe for me?'],
    warning: 'Get care the same day if you bruise or bleed for no clear reason.',
    retestWeeks: 4,
    source: 'bsh',
  },
  {
    id: 'high-platelets',
    title: 'High platelets',
    on: high('platelets'),
    explains: [aboveRange('plateletcrit', 'jak2')],
    lead: 'Your platelets are high (thrombocytosis).',
    notes: [
      note(
        not(has('an overactive marrow'), positive('jak2')),
        'They often rise for a while with an infection, a lack of iron or after surgery.',
      ),
      note(
        any(lasting(80, 'platelets'), atLeast('platelets', 700)),
        'A count that stays high can come from the bone marrow (essential thrombocythaemia), or from an illness that has not yet shown itself. It can make clots more likely.',
      ),
      JAK2_NOTE,
      note(atLeast('platelets', 700), 'A count this high needs a closer look.', 'days'),
    ],
    seenIn: 'an overactive marrow',
    next: 'The count is repeated with ferritin and CRP. If it stays high, a blood specialist is asked.',
    ask: ['What if it stays high?'],
    retestWeeks: 6,
    source: 'bsh',
  },
  {
    id: 'platelet-fall',
    title: 'A fast fall in platelets',
    on: fell('platelets', { percent: 50, days: 30 }),
    when: [not(improved('platelets'))],
    urgency: 'days',
    lead: 'Your platelets have fallen to {value}, from {was}. A fall of half can come from a medicine or an infection.',
    suspects: MARROW_MEDICINES,
    next: 'The count is repeated to see whether it is still falling.',
    ask: ['Could a medicine be the cause?'],
    warning: WARNINGS.bleeding,
  },
];
