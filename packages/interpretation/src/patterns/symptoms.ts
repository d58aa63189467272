import {
  agedUnder,
  all,
  any,
  atLeast,
  critical,
  has,
  low,
  normal,
  not,
  note,
  type Pattern,
  stillTakes,
  takes,
  WARNINGS,
} from '../rules';
import { ANTICOAGULANTS, BLEEDING_MEDICINES } from './shared';

/** No result makes these safe, so no report may say that nothing needs action. */
const WHATEVER_THE_RESULTS = { needsNoRow: true, isKnockOn: true, urgency: 'today' } as const;

export const SYMPTOM_PATTERNS: readonly Pattern[] = [
  {
    id: 'head-injury-on-anticoagulant',
    title: 'A knock to the head on a blood thinner',
    on: all(has('a head injury'), stillTakes(...ANTICOAGULANTS)),
    ...WHATEVER_THE_RESULTS,
    lead: 'Your notes mention a knock to the head. With {medicine}, that can cause a bleed in the skull. No blood test can rule it out.',
    next: 'You are examined, and a head scan is often done.',
    ask: ['Do I need a scan?'],
    warning: WARNINGS.brain,
  },
  {
    id: 'signs-of-gut-bleeding',
    title: 'Signs of bleeding',
    on: has('bleeding in the gut'),
    // Iron turns stools black.
    when: [not(all(takes('iron'), not(takes(...BLEEDING_MEDICINES))))],
    ...WHATEVER_THE_RESULTS,
    lead: 'Your notes mention black stools or blood in vomit. That can mean bleeding in the gut.',
    notes: [note(normal('haemoglobin'), 'A blood count can stay normal at first.')],
    suspects: BLEEDING_MEDICINES,
    next: 'You are examined, and a camera test often follows.',
    ask: ['Could I be losing blood?'],
    warning: WARNINGS.heart,
  },
  {
    id: 'fever-with-weak-defences',
    title: 'A fever with weak defences',
    on: all(
      has('fever'),
      any(takes('chemotherapy'), has('chemotherapy', 'no spleen', 'a transplant'), agedUnder(0.25)),
    ),
    when: [not(critical('neutrophils'), atLeast('crp', 10))],
    ...WHATEVER_THE_RESULTS,
    lead: 'Your notes mention a fever or a sore throat. In your situation, an infection can turn into sepsis fast. No blood test can rule that out.',
    next: 'You are examined to find the source.',
    ask: ['Do I need antibiotics?'],
    warning: WARNINGS.sepsis,
  },
  {
    id: 'sickness-without-cortisol',
    title: 'Sickness with an adrenal condition',
    on: all(has('sickness or diarrhoea'), has('adrenal insufficiency')),
    when: [not(low('sodium', 'cortisol'))],
    ...WHATEVER_THE_RESULTS,
    lead: 'Your notes mention sickness or diarrhoea. With your condition, that can lead to an adrenal crisis. The blood salts can still be normal.',
    next: 'Follow your sick day plan. An injection is often needed.',
    ask: ['What are my sick day rules?'],
    warning: WARNINGS.adrenal,
  },
];
