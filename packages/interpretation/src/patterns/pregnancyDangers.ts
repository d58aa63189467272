import { aboveRange, all, any, anyHomePressure, atLeast, atMost, beforeWeek, belowRange, fell, given, high, KNOWN_HIGH_CREATININE, male, maternal, not, note, outside, over, positive, pregnant, rose, takes, testedWithin, twoOf, under, WARNINGS, type Pattern } from '../rules';
import { CLOTTING, LIVER, RED_CELLS, URINE_BLOOD, URINE_PROTEIN, URINE_PUS } from './shared';

const LATE = all(maternal, not(beforeWeek(20)));
const LIVER_STRAIN = any(over('alt', 40), over('ast', 40));
const PROTEIN_LEAK = any(atLeast('proteinCreatinineRatio', 30), atLeast('albuminCreatinineRatio', 8), atLeast('urineProteinDaily', 0.3), atLeast('urineProteinStrip', 1), atLeast('urineProtein', 0.3));
const ALSO_MOVED = [aboveRange(...LIVER, ...URINE_PROTEIN, 'ldh', 'uricAcid'), atLeast('creatinine', 78), PROTEIN_LEAK, belowRange('albumin', 'haptoglobin', 'platelets')];
const HOME_PRESSURE = [
  note(anyHomePressure(140, 90), 'Your blood pressure at home has been high too.', 'today'),
  note(anyHomePressure(160, 110), 'At least one reading was in the severe range.', 'emergency'),
];
const EARLY_HCG = under('hcg', 6000);

export const PREGNANCY_DANGERS: readonly Pattern[] = [
  { id: 'hellp', title: 'Low platelets and liver strain in pregnancy', on: LIVER_STRAIN,
    when: [LATE, any(atMost('platelets', 100), all(under('platelets', 150), any(atLeast('ldh', 600), atLeast('ast', 70), atLeast('alt', 70))))],
    explains: [...ALSO_MOVED, belowRange(...RED_CELLS), positive('schistocytes')], urgency: 'emergency',
    lead: 'Your platelets are low and your liver enzymes are raised. In pregnancy and just after the birth, this pattern is seen in HELLP syndrome, a severe form of pre-eclampsia. It can get worse fast.',
    notes: HOME_PRESSURE, next: 'The maternity team checks your blood pressure and urine, and repeats the blood tests in hospital.',
    ask: ['Is this pre-eclampsia, and what does it mean for my baby?'], warning: WARNINGS.preEclampsia, maternity: true, source: 'nicePreEclampsia' },
  { id: 'pregnancy-liver-failure', title: 'Serious liver strain in pregnancy', on: LIVER_STRAIN,
    when: [LATE, twoOf(high('bilirubin'), under('glucose', 3.6), high('inr', 'prothrombinTime'), atLeast('creatinine', 110), high('ammonia'))],
    explains: [...ALSO_MOVED, outside(...CLOTTING, 'glucose', 'ammonia', 'fibrinogen')], urgency: 'emergency',
    lead: 'Your liver is not working as it should. Around the end of pregnancy, this pattern is seen in acute fatty liver of pregnancy and in severe pre-eclampsia.',
    next: 'It is assessed and treated in hospital.', ask: ['What does this mean for me and my baby?'], warning: WARNINGS.liver, maternity: true, source: 'rcog' },
  { id: 'pregnancy-cholestasis', title: 'Raised bile acids in pregnancy', on: any(high('bileAcids'), atLeast('bileAcids', 19)), when: [pregnant],
    explains: [aboveRange(...LIVER)], urgency: 'today',
    lead: 'Your bile acids are raised. With itching, this is seen in cholestasis of pregnancy, in which bile drains slowly from the liver. The level guides how closely your baby is watched.',
    notes: [note(atLeast('bileAcids', 100), 'At this level the risk to the baby is higher, and an earlier birth is often advised.')],
    next: 'The maternity team checks you and your baby, repeats the tests and plans the birth with you.',
    ask: ['How often will my bile acids be checked?', 'Does this change when I should give birth?'], warning: WARNINGS.babyMoves, maternity: true, source: 'rcog' },
  { id: 'pre-eclampsia-signs', title: 'Possible signs of pre-eclampsia', on: any(PROTEIN_LEAK, LIVER_STRAIN, given(atLeast('creatinine', 90), not(KNOWN_HIGH_CREATININE)), under('platelets', 100), given(any(under('platelets', 150), high('uricAcid')), anyHomePressure(140, 90))),
    when: [LATE], explains: ALSO_MOVED, urgency: 'today',
    lead: 'Your result for {names} is beyond the limit used in pregnancy. After 20 weeks, and just after the birth, this can be a sign of pre-eclampsia. Your blood pressure is the first thing to check.',
    notes: HOME_PRESSURE, next: 'The maternity team checks your blood pressure and urine, and may repeat the blood tests.',
    ask: ['Could this be pre-eclampsia?', 'Should I measure my blood pressure at home?'], warning: WARNINGS.preEclampsia, maternity: true, source: 'nicePreEclampsia' },
  { id: 'early-pregnancy-organs', title: 'Kidney, liver or platelet changes in early pregnancy', on: any(PROTEIN_LEAK, LIVER_STRAIN, atLeast('creatinine', 78), under('platelets', 100)),
    when: [pregnant], explains: [aboveRange(...URINE_PROTEIN)], urgency: 'days',
    lead: 'Your result for {names} is beyond the limit used in pregnancy, which can differ from the printed one. Pregnancy alone does not explain it.',
    notes: HOME_PRESSURE, next: 'Your blood pressure and urine are checked, and the test is repeated.', ask: ['Do I need to see a specialist in this pregnancy?'], maternity: true, source: 'rcog' },
  { id: 'hcg-not-rising', title: 'hCG is not rising as expected', on: any(given(testedWithin(7, 'hcg'), EARLY_HCG, not(rose('hcg', { percent: 50, days: 3 }), rose('hcg', { percent: 150, days: 7 }))), given(fell('hcg', { percent: 30, days: 7 }), pregnant)),
    when: [not(male), atLeast('hcg', 25)], urgency: 'today',
    lead: 'Your hCG has not risen as it does in most early pregnancies. The last result was {was}. This is seen in miscarriage, and in ectopic pregnancy, which grows outside the womb and can be dangerous.',
    next: 'An early pregnancy unit does a scan and repeats the test.', ask: ['Has a scan shown where the pregnancy is?'], warning: WARNINGS.ectopic, source: 'niceEctopic' },
  { id: 'pregnancy-infection', title: 'An infection test in pregnancy', on: positive('rpr', 'vdrl', 'treponemaAntibodies', 'toxoplasmaIgm', 'cmvIgm', 'herpes'), when: [pregnant], urgency: 'today',
    lead: 'Your result for {names} is positive. False alarms happen, but this infection can pass to a baby, so it needs to be confirmed quickly. Early care lowers the risk.',
    next: 'A second test shows whether the infection is real and recent.', ask: ['Is the infection recent?', 'How will my baby be checked?'], maternity: true, source: 'rcog' },
  { id: 'pregnancy-urine-infection', title: 'Bacteria in the urine in pregnancy', on: positive('urineNitrite', 'urineCulture', 'urineBacteria'), when: [pregnant],
    explains: [aboveRange(...URINE_PUS, ...URINE_BLOOD, 'urineAppearance')], urgency: 'today',
    lead: 'Your urine has signs of bacteria. In pregnancy, a urine infection is treated even if you feel well. It can reach the kidneys or bring on labour early.',
    next: 'A culture shows which antibiotic suits, and is often repeated afterwards.', ask: ['Which treatment is safe in pregnancy?'], warning: WARNINGS.urine, maternity: true },
  { id: 'pregnancy-risky-medicine', title: 'A positive pregnancy test and your medicines', on: positive('hcg', 'urineHcg'),
    when: [not(male), takes('valproate', 'retinoid', 'methotrexate', 'warfarin', 'reninBlocker', 'lithium', 'directAnticoagulant')], urgency: 'today',
    lead: 'Your hCG result is what is seen in pregnancy. {Medicine} can harm a growing baby, but a sudden change can be risky too.',
    suspects: ['valproate', 'retinoid', 'methotrexate', 'warfarin', 'reninBlocker', 'lithium', 'directAnticoagulant'],
    next: 'The doctor who prescribes it goes through the safest choice with you.', ask: ['Which of my medicines are safe in pregnancy?'], warning: WARNINGS.ectopic, source: 'bnf' },
];
