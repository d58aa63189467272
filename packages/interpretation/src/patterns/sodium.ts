import { aboveRange, agedUnder, all, any, atLeast, atMost, belowRange, critical, fell, given, has, high, low, not, note, outside, type Pattern, takes, twoOf, under, WARNINGS } from '../rules';
import { DIURETICS } from './shared';

export const POTASSIUM_RAISING = [
  'reninBlocker',
  'potassiumSparing',
  'potassium',
  'trimethoprim',
  'nsaid',
  'transplant',
  'heparin',
] as const;
const SODIUM_LOWERING = [
  ...DIURETICS,
  'antidepressant',
  'desmopressin',
  'carbamazepine',
  'acidBlocker',
  'potassiumSparing',
] as const;

export const SODIUM: readonly Pattern[] = [
  {
    id: 'adrenal-failure',
    title: 'Signs of too little cortisol',
    on: low('sodium'),
    when: [
      any(
        low('cortisol'),
        has('adrenal insufficiency'),
        all( any(high('potassium'), all(aboveRange('potassium'), under('sodium', 132))), not(
            takes(...POTASSIUM_RAISING),
            under('egfr', 45),
            atLeast('glucose', 14),
            atLeast('cortisol', 400),
          ),
        ),
      ),
    ],
    explains: [
      outside('potassium', 'cortisol', 'acth', 'chloride', 'hydroxyprogesterone', 'urea'),
      belowRange('glucose'),
    ],
    urgency: 'today',
    lead: 'Your sodium is low. With your other results, this pattern is seen in adrenal insufficiency, such as Addison’s disease, in which the body makes too little cortisol.',
    notes: [
      note(aboveRange('potassium'), 'Your potassium is high, which fits.'),
      note(critical('cortisol'), 'Your cortisol is very low.', 'emergency'),
      note(
        agedUnder(1),
        'In a baby, this is seen in congenital adrenal hyperplasia, which can lead to collapse.',
        'emergency',
      ),
    ],
    next: 'Your blood pressure and cortisol are checked. Treatment works quickly.',
    ask: ['Do I need a test of my adrenal glands?'],
    warning: WARNINGS.adrenal,
    source: 'niceAdrenal',
  },
  {
    id: 'refeeding',
    title: 'Minerals are running low',
    on: low('phosphate'),
    when: [
      twoOf(low('potassium', 'magnesium'), has('an eating disorder', 'heavy drinking'), atMost('phosphate', 0.5)),
    ],
    explains: [belowRange('potassium', 'magnesium')],
    urgency: 'today',
    lead: 'Your phosphate is low. This is seen when eating begins again after too little food (refeeding syndrome), and it can upset the heart.',
 notes: [note(low('potassium', 'magnesium'), 'Your level of {names} is low too.')],
    next: 'A heart tracing (ECG) is done, and the minerals are replaced.',
    ask: ['How fast is it safe to eat more?'],
    warning: WARNINGS.heartbeat,
  },
  {
    id: 'too-little-food',
    title: 'Signs of too little food',
    on: twoOf(
      belowRange('potassium'),
      low('glucose'),
      low('phosphate'),
      low('sodium'),
      high('alt', 'ast'),
      low('whiteCells', 'neutrophils'),
    ),
    when: [has('an eating disorder')],
    urgency: 'days',
    lead: 'Your result for {names} is out of range. With an eating disorder, this is a sign that the body is under strain. It can recover with care.',
    notes: [
      note(
        any(atMost('potassium', 3), under('glucose', 3), under('phosphate', 0.6)),
        'A level this low is a risk to the heart.',
        'today',
      ),
    ],
    next: 'Your pulse and a heart tracing (ECG) are checked, and you are offered support.',
    ask: ['How often should my blood be checked?'],
    warning: WARNINGS.heartbeat,
  },
  {
    id: 'sodium-with-sugar',
    title: 'Sodium lowered by high sugar',
    on: belowRange('sodium'),
    when: [atLeast('correctedSodium', 134)],
    settlesAs: 'none',
    lead: 'Your sodium is low only because high sugar draws water into the blood. Corrected for that, it is {correctedSodium}.',
    next: 'It recovers as the sugar comes down.',
    ask: [],
  },
  {
    id: 'low-sodium',
    title: 'Low sodium',
    on: any(low('sodium'), given(fell('sodium', { by: 8, days: 14 }), belowRange('sodium'))),
    explains: [belowRange('chloride', 'osmolality'), outside('urineSodium', 'urineOsmolality')],
    lead: 'Your sodium is low (hyponatraemia). It can cause headache, sickness, confusion and falls.',
    notes: [
      note(
        all(fell('sodium', { by: 8, days: 30 }), under('sodium', 130)),
        'Your level has fallen fast, from {was}.',
        'today',
      ),
      note(
        all(atLeast('urineOsmolality', 100), atLeast('urineSodium', 30), not(takes(...DIURETICS))),
        'Your urine tests are those seen when the body holds on to water (SIADH).',
      ),
      note(all(takes('desmopressin'), under('sodium', 130)), 'With {medicine}, it can go on falling fast.', 'today'),
 note(has('heart failure', 'cirrhosis'), 'Extra fluid from a heart or liver condition can dilute it.'),
      note(has('sickness or diarrhoea'), 'Sickness and diarrhoea can lower it.'),
      note(
        any(atLeast('triglycerides', 15), atLeast('totalProtein', 100)),
        'So much fat or protein in a sample can make sodium read falsely low.',
      ),
      note(
        all(fell('sodium', { by: 8, days: 14 }), atLeast('sodium', 130)),
        'Your level has dropped from {was}, and may still be falling.',
        'days',
      ),
    ],
    suspects: SODIUM_LOWERING,
    next: 'Your medicines and fluids are reviewed, and the test is repeated, often with a urine test.',
    ask: ['Could a medicine be the cause?', 'How much should I drink?'],
    warning: WARNINGS.brain,
    retestWeeks: 2,
    source: 'endocrine',
  },
  {
    id: 'high-sodium',
    title: 'High sodium',
    on: high('sodium'),
    explains: [
      aboveRange('chloride', 'osmolality', 'urea', 'bunCreatinineRatio'),
      outside('urineOsmolality'),
    ],
    lead: 'Your sodium is high, which mostly means that the body is short of water (dehydration).',
    notes: [
      note(
        any(takes('lithium'), under('urineOsmolality', 300)),
        'It is also seen when the kidneys can’t hold on to water (diabetes insipidus).',
        'days',
      ),
    ],
    suspects: ['lithium', 'loopDiuretic'],
    next: 'Your fluids and medicines are reviewed, and the test is repeated.',
    ask: ['How much should I drink?'],
    warning: WARNINGS.brain,
  },
];
