import { aboveRange, aboveTarget, agedFrom, agedUnder, all, any, atLeast, belowRange, child, female, given, has, high, highHomePressure, low, missing, normal, not, note, onTarget, outside, over, positive, pregnant, takes, under, WARNINGS, type Pattern } from '../rules';
import { DIURETICS, feverish, KIDNEY, KIDNEY_MEDICINES, URINE_BLOOD, URINE_PROTEIN, URINE_PUS, withoutPeriods } from './shared';

export const MILD_KIDNEY_AND_URINE: readonly Pattern[] = [
  { id: 'muscle-creatinine', title: 'A creatinine that may come from muscle', on: any(high('creatinine'), low('egfr')), when: [any(takes('creatine'), has('hard exercise'), normal('cystatinC')), under('creatinine', 150), not(high(...URINE_PROTEIN, 'cystatinC'))], settlesAs: 'routine',
    lead: 'Your creatinine is a little high. Large muscles, hard training and creatine powder all raise it while the kidneys work well.', next: 'A cystatin C test, which does not depend on muscle, gives a fairer figure.', ask: ['Would a cystatin C test help?'], source: 'kdigoCkd' },
  { id: 'reduced-egfr', title: 'Slower kidney filtering', on: any(low('egfr'), given(high('creatinine'), missing('egfr'))), explains: [outside(...KIDNEY), aboveRange(...URINE_PROTEIN)],
    lead: 'Your kidneys are filtering more slowly than usual. Illness or too little fluid can do this for a while. It counts as chronic kidney disease only if it lasts three months.',
    notes: [note(all(agedFrom(70), atLeast('egfr', 45)), 'A mild drop is common at your age.'), note(high(...URINE_PROTEIN), 'Your urine has extra protein in it too.'), note(all(agedUnder(60), high('creatinine')), 'As this may be new, it should be repeated soon.', 'days')], suspects: [...KIDNEY_MEDICINES, 'fibrate'],
    next: 'The test is repeated after about two weeks, with a urine test for albumin (ACR).', ask: ['Do my medicines suit my kidneys?'], retestWeeks: 2, source: 'kdigoCkd' },
  { id: 'egfr-over-60', title: 'An eGFR of 60 or more', on: belowRange('egfr'), when: [atLeast('egfr', 60), not(high(...URINE_PROTEIN, 'creatinine'), child)], settlesAs: 'none',
    lead: 'Your eGFR is under the printed limit, but 60 or more is common in healthy adults. The estimate is not exact at this level.', next: 'It is checked again with your usual tests.', ask: [], source: 'kdigoCkd' },
  { id: 'urea-alone', title: 'Raised urea', on: high('urea', 'bunCreatinineRatio'), when: [normal('creatinine')], explains: [aboveRange('albumin', 'urineDensity')],
    lead: 'Your urea is raised while your creatinine is in range. Mild dehydration or a lot of protein in food is the usual reason.', notes: [note(all(low('haemoglobin'), atLeast('urea', 12)), 'With a low haemoglobin, it can also come from bleeding in the stomach.', 'today')],
    suspects: DIURETICS, next: 'It mostly settles once you have had enough to drink.', ask: ['Does it need a repeat test?'], warning: 'Get care the same day if your stools are black.' },
  { id: 'urine-infection', title: 'Signs of a urine infection', on: any(positive('urineNitrite', 'urineCulture'), given(high(...URINE_PUS), positive('urineBacteria'))), explains: [aboveRange(...URINE_PUS, ...URINE_BLOOD, 'urineBacteria', 'urineProteinStrip', 'urineAppearance', 'urinePh')], urgency: 'days',
    lead: 'Your urine has signs of bacteria. With burning or needing to go often, this is seen in a urine infection (UTI). Without symptoms, it often needs no treatment.',
    notes: [note(any(feverish, atLeast('crp', 50), atLeast('whiteCells', 15)), 'There are signs that it may have reached the kidneys.', 'today'), note(any(agedUnder(3), has('a transplant')), 'In small children and after a transplant, it can spread fast.', 'today')],
    next: 'Your doctor goes by your symptoms, and a culture shows which antibiotic would work.', ask: ['Does this need treatment?'], warning: WARNINGS.urine },
  { id: 'albuminuria', title: 'Protein in the urine', on: high('albuminCreatinineRatio', 'proteinCreatinineRatio', 'urineProteinDaily'), explains: [aboveRange(...URINE_PROTEIN)],
    lead: 'Your kidneys are letting some protein (albumin) into the urine. Exercise or a fever can do this for a day or two. When it lasts, it is an early sign of kidney damage, which treatment can slow.',
    notes: [note(has('diabetes'), 'Diabetes is a common cause.'), note(any(has('high blood pressure'), highHomePressure), 'High blood pressure can add to it.')],
    next: 'It is confirmed on a morning sample, and your blood pressure is checked.', ask: ['What would protect my kidneys?'], retestWeeks: 12, source: 'kdigoCkd' },
  { id: 'haematuria', title: 'Blood in the urine', on: high(...URINE_BLOOD), settlesAs: 'routine', lead: 'Your urine has traces of blood in it (haematuria). An infection, a stone or hard exercise can cause this.',
    notes: [note(all(female, not(withoutPeriods, pregnant)), 'So can a period.'), note(any(agedFrom(60), all(agedFrom(45), has('smoking'))), 'At your age, doctors check the bladder and kidneys to rule out a growth.', 'days')],
    next: 'The test is repeated. If blood is still there, a scan or a look inside the bladder follows.', ask: ['Do I need to see a urologist?'], retestWeeks: 2, source: 'niceCancer' },
  { id: 'urate-above-target', title: 'Uric acid above target', on: any(aboveTarget('uricAcid'), given(over('uricAcid', 360), has('gout'), not(onTarget('uricAcid')))), urgency: 'routine',
    lead: 'Your uric acid is above the target for gout. Crystals only dissolve below it, so more attacks are likely at this level.', next: 'Treatment is reviewed until the level is on target.', ask: ['What is my target?'], retestWeeks: 4, source: 'niceGout' },
];
