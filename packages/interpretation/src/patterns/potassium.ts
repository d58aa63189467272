import {
  aboveRange,
  all,
  any,
  atLeast,
  atMost,
  belowRange,
  CREATININE_RISING,
  critical,
  given,
  has,
  high,
  highHomePressure,
  KNOWN_HIGH_CREATININE,
  low,
  not,
  note,
  outside,
  type Pattern,
  pressing,
  results,
  takes,
  under,
  WARNINGS,
} from '../rules';
import { POTASSIUM_RAISING } from './sodium';
import { CALCIUMS, DIURETICS, lowCalcium, slowKidneys } from './shared';

const BROKEN_CELLS = results(
  [],
  'reports haemolysis',
  ({ row, outcome }) =>
    !['normal', 'negative'].includes(outcome) &&
    /(?<!\bno[nt]?[ -])ha?emoly/i.test(`${row.printedName} ${row.text}`),
);

const WRONG_TUBE = all(under('calcium', 1.7), any(low('alp'), low('magnesium')));
const MANY_CELLS = any(atLeast('platelets', 700), atLeast('whiteCells', 70));

const RHYTHM_NOTE = note(
  given(takes('digoxin', 'qtProlonging'), any(atMost('potassium', 3.2), atMost('magnesium', 0.5))),
  'It makes {medicine} riskier for the heart.',
  'today',
);

export const POTASSIUM: readonly Pattern[] = [
  {
    id: 'potassium-from-tube',
    title: 'A potassium that may come from the tube',
    on: high('potassium'),
    when: [any(WRONG_TUBE, BROKEN_CELLS, MANY_CELLS), not(slowKidneys)],
    explains: [BROKEN_CELLS, belowRange(...CALCIUMS, 'alp', 'magnesium'), aboveRange('ldh', 'phosphate')],
    lead: 'Your potassium is high, but the report has signs that this may be false. Only a fresh sample can tell.',
    notes: [
      note(BROKEN_CELLS, 'Red cells broke in the sample (haemolysis), which lets potassium out.'),
      note(
        WRONG_TUBE,
        'This mix of results is seen after contamination by EDTA, the additive in another tube.',
        'today',
      ),
      note(MANY_CELLS, 'So many {names} can leak potassium in the tube.'),
    ],
    next: 'The test is repeated on a fresh sample.',
    ask: ['Could the sample have been spoiled?'],
    warning: WARNINGS.heartbeat,
    source: 'ukka',
  },
  {
    id: 'high-potassium',
    title: 'High potassium',
    on: high('potassium'),
    lead: 'Your potassium is high (hyperkalaemia), at {value}.',
    notes: [
      note(slowKidneys, 'Slow kidneys clear less of it.'),
      note(
        all(
          atLeast('potassium', 5.7),
          any(CREATININE_RISING, all(under('egfr', 45), not(KNOWN_HIGH_CREATININE, has('kidney disease')))),
        ),
        'It may still be rising.',
        'today',
      ),
      note(
        not(slowKidneys, takes(...POTASSIUM_RAISING), critical('potassium')),
        'Often it has only leaked from cells in the sample tube.',
      ),
    ],
    suspects: POTASSIUM_RAISING,
    next: 'The test is repeated, and your medicines and diet are reviewed.',
    ask: ['Could a medicine or a salt substitute be the cause?'],
    warning: WARNINGS.heartbeat,
    source: 'ukka',
  },
  {
    id: 'low-magnesium',
    title: 'Low magnesium',
    on: low('magnesium'),
    explains: [belowRange('potassium', ...CALCIUMS, 'pth')],
    lead: 'Your magnesium is low. It can cause cramps, shaking and an uneven heartbeat.',
    notes: [
      note(
        any(low('potassium'), lowCalcium),
        'Your level of {names} is low too, and often can’t recover until magnesium does.',
        'days',
      ),
      RHYTHM_NOTE,
      note(
        all(
          atMost('magnesium', 0.5),
          any(pressing('potassium', ...CALCIUMS), all(low('potassium'), lowCalcium)),
        ),
        'Together they put the heart’s rhythm at risk.',
        'today',
      ),
      note(
        has('heavy drinking', 'sickness or diarrhoea', 'poor absorption'),
        'Alcohol, diarrhoea and poor absorption are common causes.',
      ),
    ],
    suspects: ['acidBlocker', ...DIURETICS, 'transplant'],
    next: 'Magnesium is replaced, and your medicines are reviewed.',
    ask: ['Could a medicine be the cause?'],
    warning: WARNINGS.heartbeat,
    retestWeeks: 2,
    source: 'bnf',
  },
  {
    id: 'aldosterone-excess',
    title: 'Signs of too much aldosterone',
    on: any(
      high('aldosteroneReninRatio'),
      given(low('reninActivity'), high('aldosterone')),
      given(
        low('potassium'),
        any(has('high blood pressure'), highHomePressure),
        not(takes(...DIURETICS, 'potassiumLowering'), has('sickness or diarrhoea')),
      ),
    ),
    explains: [outside('potassium', 'aldosterone', 'reninActivity'), aboveRange('bicarbonate', 'sodium')],
    lead: 'Your results can be a sign of too much of the hormone aldosterone. It comes from the adrenal glands. It drives blood pressure up, and potassium down. It can be treated well.',
    notes: [note(low('potassium'), 'Your potassium is low.'), RHYTHM_NOTE],
    next: 'It is weighed against renin. A specialist then confirms it.',
    ask: ['Could this be behind my blood pressure?'],
    warning: WARNINGS.heartbeat,
    source: 'endocrine',
  },
  {
    id: 'low-potassium',
    title: 'Low potassium',
    on: low('potassium'),
    explains: [aboveRange('bicarbonate', 'bloodPh'), belowRange('chloride')],
    lead: 'Your potassium is low (hypokalaemia). It can cause weakness, cramps and an uneven heartbeat.',
    notes: [
      note(
        high('bicarbonate'),
        'Your bicarbonate is high too (alkalosis). That is seen after vomiting or with water tablets.',
      ),
      note(
        all(not(high('bicarbonate')), not(takes(...DIURETICS), high('freeT4'))),
        'Sickness, diarrhoea and some medicines are common causes.',
      ),
      RHYTHM_NOTE,
      note(high('freeT4'), 'An overactive thyroid can drive it down, and cause spells of paralysis.'),
    ],
    suspects: [...DIURETICS, 'potassiumLowering', 'steroid'],
    next: 'Magnesium is checked, the cause is dealt with and the test is repeated.',
    ask: ['Do I need extra potassium?'],
    warning: WARNINGS.heartbeat,
    retestWeeks: 2,
  },
];
