import { aboveRange, aboveTarget, all, any, atLeast, belowRange, fell, given, hadEaten, has, high, highHomePressure, maternal, missing, not, note, onTarget, outside, over, takes, under, WARNINGS, type Pattern } from '../rules';
import { CHOLESTEROL } from './shared';

const CHOLESTEROL_ROWS = aboveRange(...CHOLESTEROL);
const TREATED = takes('statin', 'otherCholesterol');

export const LIPIDS: readonly Pattern[] = [
  { id: 'very-high-triglycerides', title: 'Very high triglycerides', on: atLeast('triglycerides', 5.65), explains: [CHOLESTEROL_ROWS, outside('hdl', 'vldl')],
    lead: 'Your triglycerides are very high, which raises the risk of an inflamed pancreas (pancreatitis). Alcohol, high blood sugar and family traits are common causes.', suspects: ['retinoid', 'estrogen', 'steroid', 'antipsychotic'],
    next: 'The test is repeated after a fast, with blood sugar and thyroid tests. Less alcohol, sugar and fat brings it down.', ask: ['Do I need treatment to protect my pancreas?'], warning: WARNINGS.belly, retestWeeks: 2, source: 'niceLipids' },
  { id: 'familial-cholesterol', title: 'Very high cholesterol', on: any(atLeast('ldl', 4.9), given(over('cholesterol', 7.5), missing('ldl'))), when: [not(maternal)], explains: [CHOLESTEROL_ROWS], urgency: 'routine',
    lead: 'Your cholesterol is very high. A level like this is seen in familial hypercholesterolaemia, which is inherited and raises heart risk from a young age. Treatment lowers that risk a great deal.',
    notes: [note(has('heart disease in the family'), 'Your family history makes this more likely.'), note(high('tsh'), 'A slow thyroid can add to it.')],
    next: 'Other causes are ruled out, and treatment is usually advised. Close relatives are offered a test.', ask: ['Could this be inherited?', 'Should my family be tested?'], retestWeeks: 12, source: 'niceLipids' },
  { id: 'ldl-above-target', title: 'LDL above target', on: aboveTarget('ldl'), explains: [CHOLESTEROL_ROWS], lead: 'Your LDL of {value} is above the target for you ({target}).',
    notes: [note(has('artery disease'), 'After heart disease or a stroke, the target is lower than the printed range, to help prevent another.'), note(all(has('diabetes'), not(has('artery disease'))), 'Diabetes adds to heart risk, so the target is lower than for most people.')],
    next: 'Your treatment is reviewed, and the test is repeated after about three months.', ask: ['What would get me to my target?'], retestWeeks: 12, source: 'accLipids' },
  { id: 'cholesterol-responding', title: 'Cholesterol treatment is working', on: any(fell('ldl', { percent: 30, days: 730 }), onTarget('ldl')), when: [TREATED, not(high('ldl'))], settlesAs: 'none',
    lead: 'Your LDL is {value}, which fits a good response to {medicine}.', notes: [note(onTarget('ldl'), 'That is on target ({target}).'), note(fell('ldl', { percent: 30, days: 730 }), 'Your level has come down from {was}.')], next: 'It is checked about once a year.', ask: [], source: 'niceLipids' },
  { id: 'cholesterol-from-hdl', title: 'A total raised by the helpful kind', on: aboveRange('cholesterol'), when: [atLeast('hdl', 1.55), not(high('ldl', 'triglycerides', 'apoB')), under('nonHdl', 4)], explains: [aboveRange('hdl')], settlesAs: 'none',
    lead: 'Your total cholesterol is above range mainly because you have plenty of HDL, the helpful kind.', next: 'It is checked again with your usual tests.', ask: [] },
  { id: 'triglycerides-after-food', title: 'Triglycerides after food', on: aboveRange('triglycerides', 'vldl'), when: [hadEaten, under('triglycerides', 2.3)], settlesAs: 'none',
    lead: 'Your triglycerides are a little high, but you had not fasted. They are meant to rise after a meal.', next: 'A test before breakfast gives a fairer reading.', ask: [] },
  { id: 'metabolic-lipids', title: 'High triglycerides with low HDL', on: high('triglycerides'), when: [belowRange('hdl')], explains: [outside('hdl', 'vldl', 'cholesterolRatio')],
    lead: 'Your triglycerides are high and your HDL is low. This pair is seen when the body responds less to insulin (metabolic syndrome), and it adds to heart risk. Exercise and less sugar and alcohol help both.',
    next: 'Your waist, blood pressure and blood sugar are checked, to work out your overall heart risk.', ask: ['What is my overall heart risk?'], retestWeeks: 12, source: 'accLipids' },
  { id: 'high-cholesterol', title: 'Raised cholesterol', on: high('ldl', 'nonHdl', 'cholesterol', 'apoB'), explains: [CHOLESTEROL_ROWS],
    lead: 'Your cholesterol is raised. Over years this adds to the risk of heart disease and stroke. How much depends on your age, blood pressure and other risks.', notes: [note(TREATED, 'It is still above range on {medicine}.'), note(high('lipoproteinA', 'lipoproteinAMass'), 'Your lipoprotein(a) is high too, which makes it more worth lowering.'), note(high('tsh'), 'A slow thyroid can add to it.'), note(highHomePressure, 'Your blood pressure at home has been high too.')],
    next: 'Your overall heart risk is worked out. Less saturated fat and more activity help, and treatment is offered if the risk is high.', ask: ['What is my overall heart risk?'], retestWeeks: 26, source: 'niceLipids' },
];
