import {
  aboveRange,
  all,
  any,
  atLeast,
  between,
  child,
  drifting,
  fell,
  given,
  has,
  high,
  KNOWN_HIGH_CREATININE,
  lasting,
  maternal,
  not,
  note,
  type Pattern,
  pressing,
  rose,
  stable,
  stillTakes,
  takes,
  under,
  WARNINGS,
} from '../rules';
import { FOLLOWS_KIDNEYS, KIDNEY_ROWS, METFORMIN_NOTE, PRESSURE_NOTE } from './kidneys';
import { CALCIUMS, feverish, KIDNEY_MEDICINES, URINE_PROTEIN } from './shared';

const LEAK = high('albuminCreatinineRatio', 'proteinCreatinineRatio');
const LONG_KNOWN = any(
  has('kidney disease'),
  lasting(90, 'egfr', 'creatinine'),
  all(KNOWN_HIGH_CREATININE, stable('creatinine')),
);
const RECENT_RISE = all(rose('creatinine', { percent: 30, days: 90 }), KIDNEY_ROWS);
const LEAK_NOTE = note(LEAK, 'Your urine has extra protein (albumin) in it too, which adds to the risk.');
const SPECIALIST_NOTE = note(
  all(under('egfr', 30), not(stable('egfr', 'creatinine'), has('advanced kidney disease'))),
  'At this stage, a kidney specialist is usually involved.',
  'days',
);

const METHOTREXATE_NOTE = note(
  all(stillTakes('methotrexate'), under('egfr', 30)),
  'At this level, {medicine} can build up and harm the bone marrow.',
  'today',
);

export const KIDNEYS_OVER_TIME: readonly Pattern[] = [
  {
    id: 'creatinine-after-medicine',
    title: 'A small, expected rise in creatinine',
    on: rose('creatinine', { percent: 10, days: 90 }),
    when: [
      takes('reninBlocker', 'sglt2Inhibitor'),
      KIDNEY_ROWS,
      not(
        rose('creatinine', { percent: 30, days: 90 }),
        has('a transplant'),
        under('egfr', 30),
        takes('nsaid'),
      ),
    ],
    explains: [KIDNEY_ROWS],
    settlesAs: 'routine',
    lead: 'Your creatinine has risen a little, from {was}. A rise of under 30% is expected when {medicine} is new or has been raised, and it mostly levels off.',
    next: 'The test is repeated to see that it has.',
    ask: ['When should it be checked again?'],
    retestWeeks: 2,
    source: 'kdigoCkd',
  },
  {
    id: 'kidneys-worse',
    title: 'Kidney function has dropped',
    on: any(
      rose('creatinine', { percent: 30, days: 200 }),
      given(fell('egfr', { percent: 25, days: 400 }), under('egfr', 60)),
      given(rose('creatinine', { percent: 20, days: 200 }), has('a transplant')),
    ),
    when: [not(child, maternal)],
    explains: [...FOLLOWS_KIDNEYS, aboveRange(...URINE_PROTEIN)],
    urgency: 'days',
    lead: 'Your {name} has moved to {value}, from {was}. Your kidney function has fallen by more than it varies from day to day.',
    notes: [
      note(
        any(has('a transplant'), takes('transplant')),
        'After a transplant, doctors need to rule out rejection.',
        'today',
      ),
      note(
        any(
          fell('egfr', { percent: 40, days: 90 }),
          all(KIDNEY_ROWS, any(has('sickness or diarrhoea', 'cirrhosis'), feverish)),
        ),
        'It may be acute kidney injury, which can get worse fast.',
        'today',
      ),
      note(
        given(pressing('sodium', 'potassium', 'bicarbonate', ...CALCIUMS), RECENT_RISE),
        'Your level of {names} is out too, and each can make the other worse.',
        'today',
      ),
      note(
        all(takes('lithium', 'digoxin', 'methotrexate'), RECENT_RISE),
        '{Medicine} can build up to a toxic level.',
        'today',
      ),
      LEAK_NOTE,
      SPECIALIST_NOTE,
      METFORMIN_NOTE,
      METHOTREXATE_NOTE,
    ],
    suspects: KIDNEY_MEDICINES,
    next: 'The test is repeated, with a urine test and a review of your medicines. A kidney specialist is asked if the fall lasts.',
    ask: ['Could a medicine be the cause?'],
    warning: WARNINGS.kidney,
    retestWeeks: 2,
    source: 'kdigoCkd',
  },
  {
    id: 'kidney-decline',
    title: 'A steady fall in kidney function',
    on: any(drifting('falling', 'egfr'), drifting('rising', 'creatinine')),
    when: [not(child, maternal, atLeast('egfr', 90))],
    explains: [KIDNEY_ROWS, aboveRange(...URINE_PROTEIN)],
    urgency: 'routine',
    lead: 'Your {name} has moved step by step to {value}, from {was}. That is a steady fall in kidney function, which no single result shows. It is worth finding the reason while there is time to slow it.',
    notes: [LEAK_NOTE, PRESSURE_NOTE, SPECIALIST_NOTE, METFORMIN_NOTE, METHOTREXATE_NOTE],
    suspects: ['nsaid', 'lithium', 'kidneyStraining', 'transplant'],
    next: 'Urine albumin (ACR), blood pressure and blood sugar are checked, and your medicines are reviewed. A fast decline leads to a kidney specialist.',
    ask: ['Why is it falling?', 'What would slow it?'],
    retestWeeks: 12,
    source: 'kdigoCkd',
  },
  {
    id: 'chronic-kidney-disease',
    title: 'Long-term slow kidney filtering',
    on: given(any(under('egfr', 60), KIDNEY_ROWS), any(under('egfr', 60), high('creatinine'))),
    when: [LONG_KNOWN, not(atLeast('egfr', 60))],
    explains: [aboveRange(...URINE_PROTEIN, 'uricAcid')],
    settlesAs: 'routine',
    lead: 'Your kidneys have been filtering slowly for some time, as is seen in chronic kidney disease (CKD).',
    notes: [
      note(between('egfr', 30, 60), 'Your eGFR is in stage 3 of 5.'),
      note(between('egfr', 15, 30), 'Your eGFR is in stage 4 of 5.'),
      note(under('egfr', 15), 'Your eGFR is in stage 5, the most advanced.', 'days'),
      SPECIALIST_NOTE,
      METFORMIN_NOTE,
      METHOTREXATE_NOTE,
      LEAK_NOTE,
      PRESSURE_NOTE,
      note(takes('nsaid'), '{Medicine} can strain the kidneys further.'),
      note(
        all(takes('metformin'), under('egfr', 45)),
        'The dose of {medicine} is usually reviewed at this level.',
      ),
      note(
        all(under('egfr', 30), takes('directAnticoagulant', 'digoxin', 'lithium', 'sulfonylurea')),
        '{Medicine} can build up at this level, so the dose needs a review.',
        'days',
      ),
    ],
    next: 'Kidney tests, urine albumin and blood pressure are checked at regular times.',
    ask: ['Do my medicines suit my kidneys?', 'What blood pressure should I aim for?'],
    source: 'kdigoCkd',
  },
];
