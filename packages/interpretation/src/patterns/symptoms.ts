import {
  agedUnder,
  all,
  any,
  atLeast,
  critical,
  has,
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
export const SYMPTOM_PATTERNS: readonly Pattern[] = [
  {
    id: 'head-injury-on-anticoagulant',
    title: 'A knock to the head on a blood thinner',
    on: all(has('a head injury'), stillTakes(...ANTICOAGULANTS)),
    needsNoRow: true,
    isKnockOn: true,
    urgency: 'today',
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
    needsNoRow: true,
    isKnockOn: true,
    urgency: 'today',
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
    needsNoRow: true,
    isKnockOn: true,
    urgency: 'today',
    lead: 'Your notes mention a fever or a sore throat. In your situation, an infection can turn into sepsis fast. No blood test can rule that out.',
    next: 'You are examined to find the source.',
    ask: ['Do I need antibiotics?'],
    warning: WARNINGS.sepsis,
  },
];
