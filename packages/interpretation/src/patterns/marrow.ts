import { aboveRange, agedFrom, agedUnder, all, any, atLeast, atMost, belowRange, given, has, high, lasting, low, newborn, not, note, outside, positive, rose, takes, timesLimit, twoOf, under, WARNINGS, type Pattern } from '../rules';
import { BILIRUBINS, CALCIUMS, CELL_SIZE, highCalcium, KIDNEY, MARROW_MEDICINES, RED_CELLS, WHITE_CELLS, YOUNG_RED_CELLS } from './shared';

const WHOLE_COUNT = outside(...RED_CELLS, ...CELL_SIZE, ...WHITE_CELLS, 'lymphocytes', 'lymphocytesPercent', 'monocytes', 'platelets', 'ldh', 'uricAcid');
const CELLS_BREAKING = twoOf(high('ldh'), low('haptoglobin'), high('bilirubin', 'indirectBilirubin'), high(...YOUNG_RED_CELLS));
const EXTRA_ANTIBODY = any(positive('paraprotein'), atLeast('kappaLambdaRatio', 4), atMost('kappaLambdaRatio', 0.2));
const PROTEINS = outside('totalProtein', 'globulin', 'albumin', 'albuminGlobulinRatio', 'gamma', 'gammaPercent', 'igg', 'iga', 'igm', 'freeKappa', 'freeLambda', 'kappaLambdaRatio', 'esr');
const ORGAN_HARM = [low('haemoglobin'), highCalcium, any(under('egfr', 45), high('creatinine'))];

export const MARROW: readonly Pattern[] = [
  { id: 'blasts', title: 'Very young cells in the blood', on: any(aboveRange('blasts', 'promyelocytes'), given(atLeast('whiteCells', 30), under('haemoglobin', 110), under('platelets', 100), not(has('chronic lymphocytic leukaemia')))), explains: [WHOLE_COUNT], urgency: 'today',
    lead: 'Your blood count has signs that the bone marrow is not working as it should. This pattern is seen in serious blood conditions, such as leukaemia, that need quick care.',
    notes: [note(any(under('platelets', 50), under('neutrophils', 1), atLeast('whiteCells', 50), atLeast('blasts', 20)), 'There is a high risk of infection and bleeding.', 'emergency')],
    next: 'A blood specialist (haematologist) looks at a blood film, and often at the marrow.', ask: ['What did the blood film show?'], warning: WARNINGS.fever, source: 'niceCancer' },
  { id: 'small-vessel-clots', title: 'Low platelets with red cells breaking', on: under('platelets', 100), when: [low('haemoglobin'), any(positive('schistocytes'), all(CELLS_BREAKING, not(low('vitaminB12'), has('cirrhosis'), positive('malaria'))), all(timesLimit(2, 'ldh'), high('creatinine')))],
    explains: [outside(...RED_CELLS, ...YOUNG_RED_CELLS, ...BILIRUBINS, ...KIDNEY, 'ldh', 'haptoglobin', 'schistocytes')], urgency: 'emergency',
    lead: 'Your platelets are low, and your red cells are breaking down early (haemolysis). This pattern is seen in TTP and HUS, in which tiny clots can harm the brain and kidneys.',
    next: 'A blood specialist looks at a blood film in hospital.', ask: ['What did the blood film show?'], warning: WARNINGS.brain, source: 'bsh' },
  { id: 'pancytopenia', title: 'All three kinds of blood cell are low', on: all(low('haemoglobin'), low('whiteCells', 'neutrophils'), low('platelets')), when: [not(has('cirrhosis', 'chemotherapy'), takes('chemotherapy'))], explains: [WHOLE_COUNT], urgency: 'today',
    lead: 'Your red cells, white cells and platelets are all low (pancytopenia). This is seen when the bone marrow is slowed by a medicine, a virus, a lack of vitamins or a marrow condition.',
    notes: [note(low('vitaminB12', 'folate'), 'Your level of {names} is low, which may be the reason.')], suspects: MARROW_MEDICINES,
    next: 'A blood film, B12 and folate are checked, and a blood specialist is asked.', ask: ['Do I need to see a blood specialist?'], warning: WARNINGS.fever, source: 'bsh' },
  { id: 'myeloma-signs', title: 'Extra protein with other changes', on: any(given(EXTRA_ANTIBODY, any(...ORGAN_HARM, atLeast('paraprotein', 15), atLeast('kappaLambdaRatio', 10))), given(high('globulin', 'totalProtein'), any(twoOf(...ORGAN_HARM), all(low('haemoglobin'), atLeast('globulin', 50)))), given(atLeast('esr', 70), highCalcium, low('haemoglobin'))),
    when: [not(agedUnder(35))], explains: [PROTEINS, belowRange(...RED_CELLS), outside(...CALCIUMS, ...KIDNEY)], urgency: 'days',
    lead: 'Your blood has signs of extra antibody protein. Together with your other results, this pattern is seen in myeloma, a bone marrow condition that can be treated. Other causes are possible.',
    notes: [note(low('haemoglobin'), 'Your haemoglobin is low (anaemia).'), note(highCalcium, 'Your calcium is high.'), note(high('creatinine'), 'Your kidneys are filtering slowly.'), note(all(highCalcium, atLeast('creatinine', 177)), 'These can make each other worse quickly.', 'today')],
    next: 'Protein electrophoresis and a light chain test are done, and a blood specialist sees you.', ask: ['How soon can I see a blood specialist?'], warning: 'Get emergency care if you have new back pain with weak legs, pass little urine or feel confused.', source: 'niceCancer' },
  { id: 'paraprotein', title: 'A small extra antibody', on: EXTRA_ANTIBODY, explains: [PROTEINS], settlesAs: 'routine',
    lead: 'Your blood has a small amount of one antibody, called a paraprotein. On its own, this is seen in MGUS, which is common with age and mostly never causes harm.', notes: [note(rose('paraprotein', { by: 5, days: 730 }), 'Your level has risen from {was}.', 'days')],
    next: 'It is checked from time to time, with your blood count, calcium and kidneys.', ask: ['How often should it be checked?'], retestWeeks: 26, source: 'bsh' },
  { id: 'overactive-marrow', title: 'The marrow is making too many cells', on: any(given(atLeast('whiteCells', 20), high('basophils', 'myelocytes'), not(atLeast('crp', 50))), given(high('haemoglobin', 'haematocrit'), any(high('platelets'), low('erythropoietin')))),
    explains: [aboveRange(...RED_CELLS, ...WHITE_CELLS, 'platelets', 'basophils', 'eosinophils', 'myelocytes', 'metamyelocytes', 'uricAcid', 'ldh'), belowRange('erythropoietin', 'ferritin', 'mcv')], urgency: 'days',
    lead: 'Your counts are high for more than one kind of blood cell. This is seen when the bone marrow is overactive, and it makes clots more likely.',
    notes: [note(high('haemoglobin', 'haematocrit'), 'With too many red cells, the usual form is polycythaemia vera.'), note(all(atLeast('whiteCells', 20), not(high('haemoglobin'))), 'One form is chronic myeloid leukaemia, which tablets control well.')],
    next: 'A blood specialist arranges a blood film and gene tests, such as JAK2.', ask: ['Do I need to see a blood specialist?'], warning: WARNINGS.clot, source: 'bsh' },
  { id: 'high-red-cells', title: 'Too many red cells', on: high('haemoglobin', 'haematocrit'), when: [not(newborn)], explains: [aboveRange(...RED_CELLS)],
    lead: 'Your blood has more red cells than usual (polycythaemia). Being short of fluid can make it look so. A true rise thickens the blood, and makes clots more likely.',
    notes: [note(has('smoking', 'lung disease'), 'Smoking, lung disease and sleep apnoea are common causes.'), note(not(has('smoking', 'lung disease'), takes('testosterone', 'erythropoietin')), 'It can come from smoking, poor breathing at night or, less often, the bone marrow.')],
    suspects: ['testosterone', 'erythropoietin', 'sglt2Inhibitor'], next: 'The count is repeated, and the cause is looked for if it stays high.', ask: ['What haematocrit is safe for me?'], warning: WARNINGS.clot, retestWeeks: 8, source: 'bsh' },
  { id: 'known-cll', title: 'High lymphocytes with CLL', on: high('lymphocytes', 'whiteCells'), when: [has('chronic lymphocytic leukaemia')], explains: [outside('lymphocytesPercent', 'neutrophilsPercent')], settlesAs: 'routine',
    lead: 'Your lymphocytes are high, as is expected with CLL. How fast they change matters more than the number.',
    notes: [note(rose('lymphocytes', { percent: 100, days: 190 }), 'Your count has doubled from {was}.', 'days'), note(any(under('haemoglobin', 100), under('platelets', 100)), 'Your count of {names} is low, which your blood team needs to know.', 'days')],
    next: 'Your blood team follows the count over time.', ask: ['Has anything changed?'], source: 'bsh' },
  { id: 'lasting-lymphocytosis', title: 'High lymphocytes', on: atLeast('lymphocytes', 5), when: [agedFrom(45), any(atLeast('lymphocytes', 10), lasting(80, 'lymphocytes')), not(positive('monospot'))], explains: [aboveRange('whiteCells', 'lymphocytesPercent'), belowRange('neutrophilsPercent')], urgency: 'routine',
    lead: 'Your lymphocytes are high. A virus can do this for some weeks. A count that stays high is seen in chronic lymphocytic leukaemia (CLL), which is mostly slow and often only needs watching.',
    notes: [note(low('haemoglobin', 'platelets'), 'Your count of {names} is low too.', 'days')], next: 'A blood film and a test of the cells’ type (flow cytometry) give the answer.', ask: ['Do I need to see a blood specialist?'], source: 'bsh' },
];
