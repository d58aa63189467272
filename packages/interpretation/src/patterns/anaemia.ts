import { aboveRange, agedUnder, all, any, belowRange, fell, female, given, has, high, improved, lasting, low, maternal, measured, missing, normal, not, note, outside, positive, stable, takes, timesLimit, twoOf, under, WARNINGS, type Pattern } from '../rules';
import { BILIRUBINS, BLEEDING_MEDICINES, CELL_SIZE, inflamed, ironShortage, lowIronStores, RED_CELLS, WHITE_CELLS, withoutPeriods, YOUNG_RED_CELLS } from './shared';

const ANAEMIA = low('haemoglobin');
const LOW_RED_CELLS = belowRange(...RED_CELLS);
const LOW_IRON = any(lowIronStores, under('ferritin', 30), all(missing('ferritin'), low('transferrinSaturation'), not(inflamed)));
const GUT_CHECK = note(withoutPeriods, 'At your stage of life, doctors look for slow bleeding in the stomach or bowel, most often with a camera test.', 'days');

export const ANAEMIAS: readonly Pattern[] = [
  { id: 'haemolysis', title: 'Red cells are breaking down early', on: ANAEMIA,
    when: [any(positive('directCoombs'), twoOf(high('ldh'), low('haptoglobin'), high('bilirubin', 'indirectBilirubin'), high(...YOUNG_RED_CELLS))), not(low('vitaminB12'), has('sickle cell disease'), timesLimit(3, 'alt'), positive('malaria'))],
    explains: [LOW_RED_CELLS, outside(...YOUNG_RED_CELLS, ...BILIRUBINS, ...CELL_SIZE, 'ldh', 'haptoglobin', 'directCoombs', 'urobilinogen', 'g6pd')], urgency: 'days',
    lead: 'Your haemoglobin is low, with signs that red cells are breaking down early. This pattern is seen in haemolytic anaemia.',
    notes: [note(positive('directCoombs'), 'Your Coombs test is positive, which points to the immune system.'), note(low('g6pd'), 'Your G6PD is low, so a food, a medicine or an infection may have set it off.'), note(any(all(under('haemoglobin', 90), not(stable('haemoglobin'))), fell('haemoglobin', { by: 20, days: 60 })), 'The level can fall fast.', 'today')],
    next: 'A blood film is looked at, and a blood specialist is asked.', ask: ['What is breaking the cells down?'], warning: WARNINGS.anaemia, source: 'bsh' },
  { id: 'sudden-haemoglobin-fall', title: 'A fast fall in haemoglobin', on: any(fell('haemoglobin', { by: 20, days: 35 }), given(fell('haemoglobin', { by: 25, days: 200 }), ANAEMIA, takes(...BLEEDING_MEDICINES))), when: [not(maternal, improved('haemoglobin'), agedUnder(1), takes('chemotherapy'))], explains: [LOW_RED_CELLS, ironShortage, aboveRange('urea', 'bunCreatinineRatio', ...YOUNG_RED_CELLS)], urgency: 'days',
    lead: 'Your haemoglobin has fallen to {value}, from {was}. A fall this fast is seen with bleeding, which can be hidden in the stomach or bowel.',
    notes: [note(any(under('haemoglobin', 100), all(ANAEMIA, takes(...BLEEDING_MEDICINES))), 'It has already led to anaemia.', 'today'), note(all(high('urea'), not(high('creatinine'))), 'Your urea is raised, as it is when blood is digested.', 'today'), note(lowIronStores, 'Your iron stores are low too.')],
    suspects: BLEEDING_MEDICINES, next: 'You are examined, the count is repeated and the source is looked for.', ask: ['Could I be losing blood?'], warning: WARNINGS.anaemia },
  { id: 'sickle-baseline', title: 'Anaemia with sickle cell disease', on: ANAEMIA, when: [has('sickle cell disease')], explains: [LOW_RED_CELLS, outside(...YOUNG_RED_CELLS, ...BILIRUBINS, ...CELL_SIZE, 'ldh', 'haptoglobin', 'haemoglobinS')], settlesAs: 'routine',
    lead: 'Your haemoglobin is low, as is expected with sickle cell disease. What matters is how it compares with your own usual level.', notes: [note(low(...YOUNG_RED_CELLS), 'Your marrow is making few new cells, so it could fall fast.', 'today')],
    next: 'Your sickle cell team follows it over time.', ask: ['What is my usual level?'], warning: WARNINGS.anaemia, source: 'bsh' },
  { id: 'coeliac', title: 'A reaction to gluten', on: high('ttgIga', 'endomysialIga'), explains: [LOW_RED_CELLS, ironShortage, belowRange('folate', 'vitaminD')], settlesAs: 'routine',
    lead: 'Your blood has antibodies that are seen in coeliac disease, in which gluten harms the lining of the gut.',
    notes: [note(low('ferritin', 'folate', 'vitaminB12', 'vitaminD'), 'The gut then absorbs iron and vitamins poorly, which fits your low {names}.'), note(ANAEMIA, 'That can lead to anaemia.')],
    next: 'A gut specialist confirms it, often with a biopsy. Keep eating gluten until then, or the tests can miss it.', ask: ['Do I need a biopsy?', 'Should my family be tested?'], source: 'niceCoeliac' },
  { id: 'anaemia-recovering', title: 'Anaemia is improving', on: given(belowRange('haemoglobin'), improved('haemoglobin')), when: [takes('iron', 'vitaminB12', 'folicAcid', 'erythropoietin')], explains: [LOW_RED_CELLS, ironShortage, aboveRange(...YOUNG_RED_CELLS)], settlesAs: 'routine',
    lead: 'Your haemoglobin has improved to {value}, from {was}. That fits a good response to {medicine}, though it is not yet back in range.',
    next: 'Stores take about three more months to refill after the count recovers.', ask: ['How long will I need treatment?'], retestWeeks: 8, source: 'bsgIron' },
  { id: 'iron-deficiency-anaemia', title: 'Anaemia with low iron', on: belowRange('haemoglobin'), when: [LOW_IRON], explains: [LOW_RED_CELLS, ironShortage, aboveRange('platelets'), measured('ferritin')], urgency: 'routine',
    lead: 'Your haemoglobin and your iron are both low. This pattern is seen in iron deficiency anaemia, which can leave you tired or short of breath.',
    notes: [GUT_CHECK, note(all(female, not(withoutPeriods)), 'Heavy periods are the most common reason.'), note(has('poor absorption', 'a plant-based diet'), 'Your diet or your gut may be giving you too little iron.'), note(takes(...BLEEDING_MEDICINES), '{Medicine} can cause slow bleeding in the gut.', 'days'), note(aboveRange('platelets'), 'A lack of iron often raises platelets too.'), note(all(takes('iron'), lasting(28, 'haemoglobin')), 'It has not yet responded to iron.')],
    next: 'The cause is looked for, often with a coeliac test. Iron is usually offered, and the count is repeated after about a month.', ask: ['Why is my iron low?', 'Which kind of iron would suit me?'], warning: WARNINGS.anaemia, retestWeeks: 4, source: 'bsgIron' },
  { id: 'vitamin-anaemia', title: 'Anaemia with a low B vitamin', on: low('vitaminB12', 'folate', 'redCellFolate'), when: [ANAEMIA], explains: [LOW_RED_CELLS, aboveRange(...CELL_SIZE, 'ldh', 'bilirubin', 'homocysteine', 'methylmalonicAcid'), belowRange(...WHITE_CELLS, 'platelets')], urgency: 'days',
    lead: 'Your haemoglobin and your {names} are low. This pattern is seen in anaemia from a deficiency of these vitamins, in which red cells grow large.',
    notes: [note(low('vitaminB12'), 'A lack of B12 can also harm the nerves, so mention any tingling, numbness or poor balance. A common cause is that the gut can’t absorb it, as in pernicious anaemia.')],
    suspects: ['metformin', 'acidBlocker', 'methotrexate', 'phenytoin'], next: 'The cause is looked for and the vitamin is replaced. B12 comes first if both are low.', ask: ['Do I need injections or tablets?'], warning: WARNINGS.anaemia, retestWeeks: 8, source: 'niceB12' },
  { id: 'thalassaemia-trait', title: 'Small red cells that may be inherited', on: low('mcv'), when: [not(LOW_IRON, under('haemoglobin', 90)), any(has('thalassaemia'), high('haemoglobinA2'), under('mentzer', 13), all(normal('ferritin'), not(inflamed, under('haemoglobin', 105), low('transferrinSaturation'))))],
    explains: [outside(...RED_CELLS, ...CELL_SIZE, 'haemoglobinA2', 'haemoglobinA', 'haemoglobinF')], settlesAs: 'none',
    lead: 'Your red cells are small, but there are plenty of them. This pattern is seen in thalassaemia trait, which is inherited and does no harm to the carrier.',
    notes: [note(normal('ferritin'), 'Your iron stores are in range.'), note(not(has('thalassaemia')), 'It is worth confirming, as it matters when two carriers have a child.', 'routine')],
    next: 'A haemoglobin test (electrophoresis) shows most kinds. A partner can be tested before a pregnancy.', ask: ['What does this mean for my family?'], source: 'bsh' },
  { id: 'kidney-anaemia', title: 'Anaemia with slow kidneys', on: ANAEMIA, when: [any(under('egfr', 45), has('dialysis', 'advanced kidney disease')), not(low('mcv'), high('mcv'))], explains: [LOW_RED_CELLS, belowRange('iron', 'transferrinSaturation')],
    lead: 'Your haemoglobin is low. Anaemia is common when the kidneys are slow, because they make less of the hormone that calls for red cells.',
    next: 'Iron, B12 and folate are checked first. Iron or that hormone may then be offered.', ask: ['What haemoglobin should I aim for?'], warning: WARNINGS.anaemia, source: 'kdigoCkd' },
  { id: 'inflammation-anaemia', title: 'Anaemia with inflammation', on: ANAEMIA, when: [any(inflamed, all(has('an inflammatory condition', 'cancer'), measured('ferritin'))), not(high('mcv'))], explains: [LOW_RED_CELLS, ironShortage, belowRange('tibc', 'transferrin'), measured('ferritin'), aboveRange('platelets')],
    lead: 'Your haemoglobin is low. This is seen in anaemia of inflammation. The body then locks its iron away.',
    notes: [note(under('ferritin', 100), 'That also makes ferritin read high. So your result could still hide iron deficiency.')],
    next: 'The cause is looked for or treated. Then iron is checked again.', ask: ['Could I be short of iron as well?'], warning: WARNINGS.anaemia, retestWeeks: 8, source: 'bsgIron' },
  { id: 'anaemia', title: 'Low haemoglobin', on: ANAEMIA, explains: [LOW_RED_CELLS, outside(...CELL_SIZE)], lead: 'Your haemoglobin is low, which is called anaemia. It can leave you tired or short of breath.',
    notes: [note(low('mcv'), 'Your red cells are small, as is seen with a lack of iron or an inherited trait.'), note(all(low('mcv'), missing('ferritin'), withoutPeriods), GUT_CHECK.text, 'days'), note(all(high('mcv'), missing('vitaminB12')), 'Your red cells are large, as is seen with a lack of vitamin B12 or folate.'), note(all(high('mcv'), normal('vitaminB12')), 'Your red cells are large though your B12 is in range. The thyroid, the liver, a medicine or the bone marrow can be the reason.'), note(normal('ferritin'), 'Your ferritin is in range, so iron may not be the reason.'), note(all(maternal, missing('ferritin')), 'In pregnancy and after a birth, a lack of iron is the usual reason.')],
    next: 'Iron, B12, folate and kidney tests mostly show the reason. If not, a blood film is next.', ask: ['What is causing it?'], warning: WARNINGS.anaemia, retestWeeks: 6 },
];
