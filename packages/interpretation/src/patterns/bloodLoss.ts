import { aboveRange, agedUnder, all, any, atLeast, belowRange, fell, given, has, high, improved, lasting, low, maternal, normal, not, note, outside, type Pattern, positive, stable, takes, timesLimit, twoOf, under, WARNINGS } from '../rules';
import {
  ANTICOAGULANTS,
  BILIRUBINS,
  BLEEDING_MEDICINES,
  CELL_SIZE,
  ironShortage,
  lowIronStores,
  RED_CELLS,
  YOUNG_RED_CELLS,
} from './shared';

export const ANAEMIA = low('haemoglobin');
export const LOW_RED_CELLS = belowRange(...RED_CELLS);

export const BLOOD_LOSS: readonly Pattern[] = [
  {
    id: 'haemolysis',
    title: 'Red cells are breaking down early',
    on: ANAEMIA,
    when: [
      any(
        positive('directCoombs'),
        twoOf(
          high('ldh'),
          low('haptoglobin'),
          high('bilirubin', 'indirectBilirubin'),
          high(...YOUNG_RED_CELLS),
        ),
      ),
      not(
        all(low('vitaminB12'), not(positive('directCoombs'), high(...YOUNG_RED_CELLS))),
        has('sickle cell disease'),
        timesLimit(3, 'alt'),
        positive('malaria'),
      ),
    ],
    explains: [
      LOW_RED_CELLS,
      outside(
        ...YOUNG_RED_CELLS,
        ...BILIRUBINS,
        ...CELL_SIZE,
        'ldh',
        'haptoglobin',
        'directCoombs',
        'urobilinogen',
        'g6pd',
      ),
    ],
    urgency: 'routine',
    lead: 'Your haemoglobin is low, with signs that red cells are breaking down early. This pattern is seen in haemolytic anaemia.',
    notes: [
      note(positive('directCoombs'), 'Your Coombs test is positive, which points to the immune system.'),
      note(low('g6pd'), 'Your G6PD is low, so a food, a medicine or an infection may have set it off.'),
      note(
        any(
          all(under('haemoglobin', 90), not(stable('haemoglobin'))),
          fell('haemoglobin', { by: 20, days: 60 }),
        ),
        'The level can fall fast.',
        'today',
      ),
      note(
        not(all(lasting(90, 'haemoglobin'), stable('haemoglobin'))),
        'Its cause needs to be found.',
        'days',
      ),
    ],
    suspects: ['redCellStraining'],
    next: 'A blood film is looked at, and a blood specialist is asked.',
    ask: ['What is breaking the cells down?'],
    warning: WARNINGS.anaemia,
    source: 'bsh',
  },
  {
    id: 'sudden-haemoglobin-fall',
    title: 'A fast fall in haemoglobin',
    on: any(
      fell('haemoglobin', { by: 20, days: 35 }),
      given(fell('haemoglobin', { by: 25, days: 200 }), ANAEMIA, takes(...BLEEDING_MEDICINES)),
    ),
    when: [not(all(maternal, atLeast('haemoglobin', 90)), improved('haemoglobin'), agedUnder(1), takes('chemotherapy'))],
    explains: [LOW_RED_CELLS, ironShortage, aboveRange('urea', 'bunCreatinineRatio', ...YOUNG_RED_CELLS)],
    urgency: 'days',
    lead: 'Your haemoglobin has fallen to {value}, from {was}. A fall this fast is seen with bleeding, which can be hidden in the stomach or bowel.',
    notes: [
      note(
        any(under('haemoglobin', 100), all(ANAEMIA, takes(...BLEEDING_MEDICINES))),
        'It has already led to anaemia.',
        'today',
      ),
      note(
        all(high('urea'), not(high('creatinine'))),
        'Your urea is raised, as it is when blood is digested.',
        'today',
      ),
      note(lowIronStores, 'Your iron stores are low too.'),
      note(has('recent surgery'), 'Blood lost during surgery can also be the reason.'),
 note(maternal, 'In pregnancy or after a birth, it can come from the womb.'),
    ],
    suspects: BLEEDING_MEDICINES,
    next: 'You are examined, the count is repeated and the source is looked for.',
    ask: ['Could I be losing blood?'],
    warning: WARNINGS.anaemia,
  },
  {
    id: 'gut-bleeding',
    title: 'Signs of bleeding in the gut',
    on: under('haemoglobin', 105),
    when: [
      any(
        all(atLeast('urea', 12), normal('creatinine')),
        all(under('haemoglobin', 95), takes(...ANTICOAGULANTS)),
      ),
      not(stable('haemoglobin'), improved('haemoglobin')),
    ],
    explains: [LOW_RED_CELLS, ironShortage, aboveRange('urea', 'bunCreatinineRatio')],
    urgency: 'today',
    lead: 'Your haemoglobin is low (anaemia), and hidden bleeding in the stomach or bowel has to be ruled out.',
    notes: [
      note(high('urea'), 'Your urea is raised, as it is when blood is digested.'),
      note(lowIronStores, 'Your iron stores are low too.'),
    ],
    suspects: BLEEDING_MEDICINES,
    next: 'You are examined and the count is repeated. A camera test often follows.',
    ask: ['Could I be losing blood?'],
    warning: WARNINGS.anaemia,
  },
  {
    id: 'sickle-baseline',
    title: 'Anaemia with sickle cell disease',
    on: ANAEMIA,
    when: [has('sickle cell disease')],
    explains: [
      LOW_RED_CELLS,
      outside(...YOUNG_RED_CELLS, ...BILIRUBINS, ...CELL_SIZE, 'ldh', 'haptoglobin', 'haemoglobinS'),
    ],
    settlesAs: 'routine',
    lead: 'Your haemoglobin is low, as is expected with sickle cell disease. What matters is how it compares with your own usual level.',
    notes: [
      note(low(...YOUNG_RED_CELLS), 'Your marrow is making few new cells, so it could fall fast.', 'today'),
    ],
    next: 'Your sickle cell team follows it over time.',
    ask: ['What is my usual level?'],
    warning: WARNINGS.anaemia,
    source: 'bsh',
  },
];
