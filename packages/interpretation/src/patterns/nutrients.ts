import { aboveRange, all, any, atLeast, atMost, belowRange, child, female, given, has, high, low, normal, not, note, outside, over, takes, timesLimit, under, type Pattern } from '../rules';
import { CALCIUMS, CELL_SIZE, highCalcium, inflamed, ironShortage, lowCalcium, lowIronStores, slowKidneys, withoutPeriods } from './shared';

const IRON_TESTS = outside('ferritin', 'iron', 'transferrinSaturation', 'tibc', 'uibc', 'transferrin');

export const NUTRIENTS: readonly Pattern[] = [
  { id: 'iron-deficiency', title: 'Low iron stores', on: lowIronStores, explains: [ironShortage], urgency: 'routine',
    lead: 'Your iron stores are low. Iron deficiency can cause tiredness, hair loss and restless legs.',
    notes: [note(normal('haemoglobin'), 'Your haemoglobin is still in range.'), note(withoutPeriods, 'At your stage of life, doctors often check for slow blood loss in the gut.'), note(all(female, not(withoutPeriods)), 'Periods are the most common reason.'), note(has('poor absorption', 'a plant-based diet'), 'Your diet or your gut may be giving you too little iron.')],
    next: 'The cause is looked for. Iron from food or tablets refills the stores over about three months.', ask: ['Why is my iron low?'], retestWeeks: 12, source: 'bsgIron' },
  { id: 'iron-overload', title: 'Signs of too much iron', on: high('ferritin', 'transferrinSaturation'), when: [over('transferrinSaturation', 45), not(timesLimit(5, 'alt', 'ast'))], explains: [IRON_TESTS, given(aboveRange('alt', 'ast'), high('ferritin'))], urgency: 'routine',
    lead: 'Your blood’s iron carriers are fuller than usual. When that lasts, it is seen in iron overload, most often from an inherited condition called haemochromatosis.',
    notes: [note(high('ferritin'), 'Your ferritin is high too, which suggests that iron has built up.'), note(any(atLeast('ferritin', 1000), all(high('ferritin'), high('alt', 'ast'))), 'Extra iron can harm the liver, so that needs a check.'), note(takes('iron'), 'An iron tablet before the test can also cause it.')],
    next: 'A fasting repeat and a gene test (HFE) give the answer. Treatment is simple and works well.', ask: ['Should I have the gene test?', 'Should my family be tested?'], source: 'easl' },
  { id: 'raised-ferritin', title: 'Raised ferritin', on: high('ferritin'), when: [any(inflamed, atMost('transferrinSaturation', 45), high('alt', 'ggt')), not(has('haemochromatosis'))], explains: [IRON_TESTS],
    lead: 'Your ferritin is raised. It often rises with inflammation, fat in the liver or alcohol, without any extra iron.',
    notes: [note(atMost('transferrinSaturation', 45), 'Your transferrin saturation is not raised. That makes too much iron unlikely.'), note(inflamed, 'Your {name} is raised, so inflammation is a likely reason.')],
    next: 'It is repeated with transferrin saturation, once the likely cause has been dealt with.', ask: ['What is raising it?'], retestWeeks: 12, source: 'bsh' },
  { id: 'low-b12', title: 'Low vitamin B12', on: any(low('vitaminB12'), given(high('methylmalonicAcid'), not(slowKidneys))), explains: [aboveRange(...CELL_SIZE, 'homocysteine', 'methylmalonicAcid')],
    lead: 'Your results are those seen in vitamin B12 deficiency. It is easy to treat, but can harm the nerves if left, so mention any tingling or numbness.',
    notes: [note(takes('metformin', 'acidBlocker'), 'Over time, {medicine} can lower how much you absorb.'), note(has('a plant-based diet'), 'A vegan or vegetarian diet holds little of it.'), note(has('poor absorption'), 'Your gut may absorb it poorly.')],
    next: 'The cause is looked for, and B12 is given as tablets or injections.', ask: ['Why is it low?', 'Do I need injections or tablets?'], retestWeeks: 12, source: 'niceB12' },
  { id: 'supplement-level', title: 'A high level from a supplement', on: given(aboveRange('vitaminB12'), takes('vitaminB12')), settlesAs: 'none',
    lead: 'Your vitamin B12 is high, as is expected while you take it. The extra does no harm.', next: 'The level need not be checked during treatment.', ask: [], source: 'niceB12' },
  { id: 'vitamin-d-bones', title: 'Low vitamin D that affects the bones', on: under('vitaminD', 40), when: [any(high('pth'), lowCalcium, low('phosphate'), all(high('alp'), not(high('ggt', 'alt')))), not(highCalcium, under('egfr', 45))], explains: [aboveRange('pth', 'alp'), belowRange(...CALCIUMS, 'phosphate')], urgency: 'routine',
    lead: 'Your vitamin D is low, and your bone results have shifted with it. A deficiency like this can soften the bones, which is called osteomalacia, or rickets in children.',
    notes: [note(high('pth'), 'Your parathyroid hormone is raised in response, to keep calcium up.'), note(any(lowCalcium, child), 'Treatment should not be put off.', 'days')],
    next: 'A course of vitamin D is usually offered, and calcium is checked after about a month.', ask: ['How much vitamin D do I need?'], retestWeeks: 12 },
  { id: 'low-vitamin-d', title: 'Low vitamin D', on: low('vitaminD'), lead: 'Your vitamin D is low. This is very common, most of all in winter, with darker skin or with little time in the sun.',
    notes: [note(under('vitaminD', 30), 'At this level it counts as a deficiency, which can cause aching bones and weak muscles.')], next: 'A supplement is often advised.', ask: ['Would a supplement suit me, and how much?'] },
];
