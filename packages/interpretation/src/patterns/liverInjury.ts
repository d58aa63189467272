import {
  aboveRange,
  agedUnder,
  all,
  any,
  atLeast,
  belowRange,
  child,
  given,
  has,
  high,
  low,
  normal,
  not,
  note,
  outside,
  over,
  positive,
  ratioOver,
  rose,
  stable,
  takes,
  timesLimit,
  twoOf,
  under,
  unknownMedicine,
  WARNINGS,
  type Pattern,
} from '../rules';
import { ANTICOAGULANTS, CLOTTING, feverish, LIVER, LIVER_MEDICINES, WHITE_CELLS } from './shared';

const LIVER_ROWS = aboveRange(...LIVER, 'ldh', 'urineBilirubin', 'urobilinogen');
const JAUNDICE = any(timesLimit(2, 'bilirubin'), atLeast('bilirubin', 43));
const SLOW_CLOTTING = all(atLeast('inr', 1.5), not(takes('warfarin', 'directAnticoagulant')));
const VIRUS = positive('antiHavIgm', 'antiHbcIgm', 'hbsAg', 'hcvLoad');
const VIRUS_NOTE = note(VIRUS, 'Your test for {names} is positive, so that virus is the likely cause.');
const SUSPECTS = [...LIVER_MEDICINES, 'paracetamol', 'statin'] as const;
const WEAK_LIVER = [low('albumin'), low('platelets'), all(high('inr'), not(takes(...ANTICOAGULANTS)))];

export const LIVER_INJURY: readonly Pattern[] = [
  {
    id: 'liver-failure',
    title: 'Serious liver injury',
    on: timesLimit(5, 'alt', 'ast'),
    when: [SLOW_CLOTTING],
    explains: [LIVER_ROWS, outside(...CLOTTING, 'albumin', 'ammonia', 'ferritin')],
    urgency: 'emergency',
    lead: 'Your liver enzymes are very high, and your blood is slow to clot. This pattern is seen in serious liver injury, which can turn into liver failure.',
    notes: [note(high('bilirubin'), 'Your bilirubin is high too, which causes jaundice.'), VIRUS_NOTE],
    suspects: SUSPECTS,
    next: 'It is assessed in hospital. Tell them about any paracetamol (acetaminophen), supplements or alcohol.',
    ask: ['What has harmed my liver?'],
    warning: WARNINGS.liver,
    source: 'easl',
  },
  {
    id: 'blocked-bile',
    title: 'Bile is not draining',
    on: JAUNDICE,
    when: [timesLimit(1.5, 'alp'), not(over('liverRatio', 5), agedUnder(1), has('cirrhosis'))],
    explains: [LIVER_ROWS, aboveRange('crp', ...WHITE_CELLS, 'ca199')],
    urgency: 'today',
    lead: 'Your bilirubin and ALP are both high. This pattern is seen in jaundice from a blocked bile duct (cholestasis). A gallstone, a narrowing or a medicine can be the cause.',
    notes: [
      note(
        any(feverish, atLeast('crp', 50), atLeast('whiteCells', 13)),
        'There are signs of infection too, which is dangerous behind a blockage (cholangitis).',
        'emergency',
      ),
    ],
    suspects: LIVER_MEDICINES,
    next: 'An ultrasound scan shows the bile ducts.',
    ask: ['How soon can I have a scan?'],
    warning: 'Get emergency care if you have a fever, shivers or strong belly pain, or feel confused.',
    source: 'bsgLiver',
  },
  {
    id: 'hepatitis',
    title: 'An inflamed liver',
    on: any(
      timesLimit(5, 'alt', 'ast'),
      given(timesLimit(3, 'alt', 'ast'), any(JAUNDICE, VIRUS, takes(...LIVER_MEDICINES))),
    ),
    when: [
      not(
        all(atLeast('ck', 1000), ratioOver('ast', 'alt', 1)),
        all(ratioOver('ast', 'alt', 2), under('ast', 400)),
      ),
    ],
    explains: [LIVER_ROWS, aboveRange('ferritin', 'antiHavIgm', 'antiHbcIgm', 'igg')],
    urgency: 'days',
    lead: 'Your liver enzymes are several times their limit. This is seen when liver cells are injured or inflamed (hepatitis). A virus or a drug is the most common cause.',
    notes: [
      note(JAUNDICE, 'Your bilirubin is high too, which makes the injury more serious.', 'today'),
      note(
        all(timesLimit(5, 'alt', 'ast'), takes(...LIVER_MEDICINES)),
        'Your level is past the safety limit for {medicine}.',
        'today',
      ),
      note(
        all(timesLimit(5, 'alt', 'ast'), unknownMedicine),
        'Some medicines are unsafe at this level.',
        'today',
      ),
      VIRUS_NOTE,
      note(
        any(positive('smoothMuscleAntibodies'), all(high('igg'), positive('ana'))),
        'Your antibody results are those seen in autoimmune hepatitis.',
      ),
      note(
        all(high('ggt'), aboveRange('alp'), not(VIRUS, child, takes(...LIVER_MEDICINES))),
        'With belly pain, a passing gallstone can also do this.',
      ),
    ],
    suspects: SUSPECTS,
    next: 'Clotting and hepatitis viruses are checked. Your medicines are reviewed. A scan is often done. Avoid alcohol until then.',
    ask: ['Could a medicine or supplement be the cause?'],
    warning: WARNINGS.liver,
    source: 'bsgLiver',
  },
  {
    id: 'scarred-liver',
    title: 'Signs that the liver is struggling',
    on: any(
      given(any(high('bilirubin', 'ast', 'ggt'), ...WEAK_LIVER), has('cirrhosis')),
      given(high('bilirubin', 'ast'), twoOf(...WEAK_LIVER)),
    ),
    explains: [
      LIVER_ROWS,
      outside(...CLOTTING),
      belowRange('albumin', 'platelets', 'whiteCells'),
      aboveRange('mcv'),
    ],
    urgency: 'routine',
    lead: 'Your results are those seen when the liver is scarred (cirrhosis). It then makes fewer proteins, clears less bilirubin, and platelets fall.',
    notes: [
      note(
        not(all(has('cirrhosis'), any(stable('bilirubin'), normal('bilirubin')))),
        'A liver specialist needs to see them.',
        'days',
      ),
      note(
        any(
          all(
            atLeast('bilirubin', 50),
            any(SLOW_CLOTTING, under('sodium', 130), high('creatinine')),
            not(stable('bilirubin')),
          ),
          all(JAUNDICE, rose('bilirubin', { percent: 100, days: 200 })),
        ),
        'There are signs that the liver is no longer coping (decompensation).',
        'today',
      ),
    ],
    next: 'A scan is done, with checks for fluid and for swollen veins in the gullet. Avoid alcohol.',
    ask: ['How well is my liver working?', 'Which medicines should I avoid?'],
    warning: WARNINGS.liver,
    source: 'bsgLiver',
  },
  {
    id: 'jaundice',
    title: 'A clearly raised bilirubin',
    on: atLeast('bilirubin', 70),
    when: [not(high('alt', 'ast', 'alp', 'ggt'), low('haemoglobin'), agedUnder(1), normal('bilirubin'))],
    explains: [LIVER_ROWS],
    lead: 'Your bilirubin is high enough to cause jaundice. This is seen when the liver or bile ducts are not working well, or when red cells break down early.',
    next: 'Liver tests, a blood count and often a scan show the cause.',
    ask: ['What is causing it?'],
    warning: WARNINGS.liver,
    source: 'bsgLiver',
  },
];
