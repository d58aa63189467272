import { aboveRange, ACUTE_KIDNEY_INJURY, agedFrom, agedUnder, all, any, atLeast, child, given, has, high, KNOWN_HIGH_CREATININE, lasting, maternal, normal, not, note, outside, over, type Pattern, rose, takes, testedWithin, timesLimit, under, WARNINGS } from '../rules';
import { KIDNEY, LIVER, slowKidneys, WHITE_CELLS } from './shared';

const FROM_MUSCLE = aboveRange('ast', 'alt', 'ldh', 'myoglobin');
const STATIN_INTERACTION = note(
  all(takes('statin'), takes('interacting', 'enzymeBlocking', 'fibrate', 'transplant')),
  '{Medicine} interact, which can make a statin build up.',
);

export const HEART_AND_MUSCLE: readonly Pattern[] = [
  {
    id: 'troponin',
    title: 'Raised troponin',
    on: aboveRange('troponinI', 'hsTroponinI', 'troponinT', 'hsTroponinT'),
    explains: [
      aboveRange('ckMbMass', 'ckMbActivity', 'myoglobin'),
      given(aboveRange('ck', 'ast'), under('ck', 5000)),
    ],
    urgency: 'emergency',
    lead: 'Your troponin is raised. This protein leaks from the heart when it is hurt or under strain.',
    next: 'A heart tracing (ECG) and a repeat test are done in hospital.',
    ask: ['Is the level changing?'],
    warning: WARNINGS.heart,
  },
  {
    id: 'known-heart-failure',
    title: 'Heart strain with known heart failure',
    on: high('ntProBnp', 'bnp'),
    when: [has('heart failure')],
    settlesAs: 'routine',
    lead: 'Your {name} is raised, as is expected with heart failure. How it compares with your own usual level matters most.',
    notes: [
      note(
        any(rose('ntProBnp', { percent: 50, days: 400 }), rose('bnp', { percent: 60, days: 400 })),
        'Your level has risen from {was}, which can mean that fluid is building up.',
        'days',
      ),
      note(
        all(
          any(atLeast('ntProBnp', 3000), atLeast('bnp', 700)),
          not(testedWithin(400, 'ntProBnp'), testedWithin(400, 'bnp')),
        ),
        'Your level is high enough for your heart team to want to know.',
        'days',
      ),
    ],
    next: 'Your heart team weighs it against your weight, breathing and swelling.',
    ask: ['What weight gain should I report?'],
    warning: WARNINGS.heart,
    source: 'niceHeartFailure',
  },
  {
    id: 'heart-strain',
    title: 'Signs of strain on the heart',
    on: any(given(atLeast('ntProBnp', 400), not(child)), atLeast('bnp', 100)),
    urgency: 'days',
    lead: 'Your {name} is raised, which means that the heart is under strain. This is seen in heart failure, in which the heart pumps less well than it should.',
    notes: [
      note(
        any(over('ntProBnp', 2000), over('bnp', 400)),
        'At this level, a heart scan is advised within two weeks.',
      ),
      note(
        any(slowKidneys, has('an irregular heartbeat')),
        'Slow kidneys or an uneven heartbeat can also raise it.',
      ),
      note(maternal, 'Around a pregnancy, the heart muscle can weaken quickly.', 'today'),
    ],
    next: 'A heart scan (echocardiogram) and an ECG show how the heart is working.',
    ask: ['How soon can I have a heart scan?'],
    warning: WARNINGS.heart,
    source: 'niceHeartFailure',
  },
  {
    id: 'mild-heart-marker',
    title: 'A slightly raised NT-proBNP',
    on: given(aboveRange('ntProBnp'), under('ntProBnp', 400)),
    when: [not(child, maternal)],
    settlesAs: 'none',
    lead: 'Your NT-proBNP is a little above the printed limit. It rises with age, and at this level heart failure is unlikely.',
    notes: [
      note(
        any(all(high('ntProBnp'), not(agedFrom(75))), has('chest pain or breathlessness')),
        'It still needs to be weighed against your symptoms.',
        'routine',
      ),
    ],
    next: 'Mention any breathlessness or swollen ankles.',
    ask: ['Do I need any more tests?'],
    source: 'niceHeartFailure',
  },
  {
    id: 'rhabdomyolysis',
    title: 'Severe muscle breakdown',
    on: any(
      atLeast('ck', 5000),
      given(
        atLeast('ck', 1500),
        any(ACUTE_KIDNEY_INJURY, all(atLeast('creatinine', 150), not(KNOWN_HIGH_CREATININE))),
      ),
    ),
    explains: [FROM_MUSCLE, aboveRange('urineBlood', 'phosphate', 'uricAcid'), outside(...KIDNEY)],
    urgency: 'today',
    lead: 'Your CK is very high. This is seen when muscle breaks down (rhabdomyolysis), after extreme exercise, an injury or some medicines.',
    notes: [
      note(
        any(ACUTE_KIDNEY_INJURY, high('creatinine', 'potassium')),
        'Your kidneys are already showing strain.',
        'emergency',
      ),
      STATIN_INTERACTION,
      note(agedUnder(12), 'In a child, a virus or an inherited muscle condition can also be the cause.'),
    ],
    suspects: ['statin', 'fibrate'],
    next: 'Your kidneys and potassium are checked, and fluids are often given by drip.',
    ask: ['When is it safe to exercise again?'],
    warning: WARNINGS.muscle,
    source: 'swlp',
  },
  {
    id: 'statin-muscle',
    title: 'Raised CK on a cholesterol medicine',
    on: high('ck'),
    when: [takes('statin', 'fibrate')],
    explains: [given(FROM_MUSCLE, atLeast('ck', 700))],
    lead: 'Your CK is raised, which means that muscle is irritated. {Medicine} can do this, and so can exercise or a slow thyroid.',
    notes: [
      note(not(timesLimit(4, 'ck')), 'A rise this small is mostly harmless if your muscles feel fine.'),
      note(timesLimit(4, 'ck'), 'Your level is past the limit at which the medicine is reviewed.', 'days'),
      note(timesLimit(10, 'ck'), 'A rise of this size can strain the kidneys.', 'today'),
      STATIN_INTERACTION,
    ],
    suspects: ['statin', 'fibrate'],
    next: 'It is repeated after a week of rest, with kidney and thyroid tests.',
    ask: ['Could my muscle aches come from the medicine?'],
    warning: WARNINGS.muscle,
    source: 'niceLipids',
  },
  {
    id: 'muscle-enzymes',
    title: 'Raised muscle enzymes',
    on: high('ck'),
    when: [not(atLeast('tsh', 10))],
    explains: [given(FROM_MUSCLE, atLeast('ck', 500), not(high('ggt', 'bilirubin', 'alp')))],
    lead: 'Your CK is raised. It leaks from muscle, most often after hard exercise in the days before the test.',
    notes: [
      note(
        all(aboveRange('ast', 'alt'), atLeast('ck', 500), not(high('ggt', 'bilirubin', 'alp'))),
        'Muscle holds AST and ALT too, so it is their likely source.',
      ),
      note(
        all(any(lasting(21, 'ck'), has('weak muscles')), atLeast('ck', 1000)),
        'If it lasts or comes with weakness, it is seen when muscle is inflamed (myositis).',
        'days',
      ),
    ],
    next: 'It is repeated after a week without hard exercise.',
    ask: ['Does it need more tests if it stays high?'],
    warning: WARNINGS.muscle,
    retestWeeks: 2,
  },
  {
    id: 'pancreatitis',
    title: 'Signs of an inflamed pancreas',
    on: timesLimit(3, 'lipase', 'amylase', 'pancreaticAmylase'),
 when: [any(not(normal('lipase')), has('belly pain'))],
    explains: [aboveRange('lipase', 'amylase', 'crp', ...WHITE_CELLS, ...LIVER)],
    urgency: 'emergency',
    lead: 'Your {name} is at least three times its limit. With belly pain, this is seen in acute pancreatitis, an inflamed pancreas.',
    notes: [
      note(
        high('alt', 'bilirubin'),
        'Your liver tests are raised too, as happens when a gallstone is the cause.',
      ),
      note(atLeast('triglycerides', 11), 'Very high triglycerides can be the cause.'),
    ],
    suspects: ['glp1Agonist', 'valproate'],
    next: 'You are examined in hospital, and a scan looks for gallstones.',
    ask: ['What has caused it?'],
    warning: WARNINGS.belly,
    source: 'atlanta',
  },
];
