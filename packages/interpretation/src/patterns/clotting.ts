import { aboveRange, aboveTarget, agedFrom, all, any, atLeast, belowRange, belowTarget, fell, given, has, high, listsMedicines, low, measured, normal, not, note, onTarget, outside, positive, pregnant, results, takes, timesLimit, under, WARNINGS, type Pattern } from '../rules';
import { ANTICOAGULANTS, CLOTTING, D_DIMER } from './shared';

const ON_WARFARIN = any(takes('warfarin'), onTarget('inr'), aboveTarget('inr'), belowTarget('inr'));
const WITH_INR = [outside(...CLOTTING)];

export const CLOTTING_PATTERNS: readonly Pattern[] = [
  { id: 'clotting-used-up', title: 'Clotting factors are being used up', on: low('fibrinogen'), when: [under('platelets', 100), any(high(...D_DIMER), all(high('inr', 'prothrombinTime', 'aptt'), not(has('cirrhosis'))))], explains: [outside(...CLOTTING, ...D_DIMER, 'platelets')], urgency: 'emergency',
    lead: 'Your platelets and fibrinogen are both low. This pattern is seen in DIC, in which clotting runs out of control. It can cause both bleeding and clots.',
    next: 'It is assessed and treated in hospital.', ask: ['What has set this off?'], warning: WARNINGS.bleeding, source: 'bsh' },
  { id: 'inr-on-target', title: 'INR on target', on: given(measured('inr', 'prothrombinTime', 'prothrombinActivity'), onTarget('inr')), explains: WITH_INR, settlesAs: 'none',
    lead: 'Your INR of {value} is on target ({target}). Warfarin is meant to slow clotting this much, so a range for people who don’t take it does not apply.', next: 'Your usual INR checks go on as planned.', ask: [], source: 'bsh' },
  { id: 'inr-above-target', title: 'INR above target', on: high('inr'), when: [ON_WARFARIN], explains: WITH_INR,
    lead: 'Your INR of {value} is above the target for warfarin, which makes bleeding more likely. Illness, alcohol, a change of diet or a new medicine can raise it.',
    notes: [note(takes('interacting'), '{Medicine} can strengthen warfarin, so it may go on rising.', 'days'), note(all(takes('interacting'), atLeast('inr', 4)), 'This interaction can raise it fast.', 'today'), note(takes('nsaid', 'antiplatelet'), '{Medicine} can add to the risk of bleeding.'), note(any(has('bleeding'), fell('haemoglobin', { by: 20, days: 90 })), 'There are signs that you may be losing blood.', 'today')],
    suspects: ['warfarin', 'interacting'], next: 'Your warfarin clinic tells you what to take, and when to test again.', ask: ['When is my next INR?'], warning: WARNINGS.bleeding, source: 'bnf' },
  { id: 'inr-below-target', title: 'INR below target', on: low('inr'), when: [ON_WARFARIN], explains: WITH_INR,
    lead: 'Your INR of {value} is below the target for warfarin, which means less protection from clots and stroke. Missed tablets, more greens or a new medicine can lower it.',
    next: 'Your warfarin clinic tells you what to take, and when to test again.', ask: ['When is my next INR?'], warning: WARNINGS.clot, source: 'bsh' },
  { id: 'clotting-on-anticoagulant', title: 'Clotting times on a blood thinner', on: outside(...CLOTTING, 'thrombinTime'), when: [takes('directAnticoagulant', 'heparin'), not(atLeast('inr', 2.5), atLeast('aptt', 80), high('bilirubin'))], settlesAs: 'none',
    lead: 'Your clotting times are longer than usual. That is expected with {medicine}, and these tests don’t show how well it is working.', next: 'Your usual checks go on as planned.', ask: [], source: 'bsh' },
  { id: 'slow-clotting', title: 'Slow clotting', on: high('inr'), when: [not(ON_WARFARIN, high('bilirubin'), timesLimit(3, 'alt', 'ast'), has('cirrhosis'), all(low('albumin'), low('platelets')))], explains: WITH_INR,
    lead: 'Your blood is slow to clot. A blood thinner is meant to do this. Without one, a lack of vitamin K or a liver problem can be the reason.',
    notes: [note(any(all(listsMedicines, atLeast('inr', 2)), atLeast('inr', 4)), 'At this level, there is a real risk of bleeding.', 'today')],
    next: 'The test is repeated, with liver tests and a review of your medicines.', ask: ['Does this matter for any planned surgery?'], warning: WARNINGS.bleeding },
  { id: 'antiphospholipid', title: 'Antibodies linked to clots', on: positive('lupusAnticoagulant', 'cardiolipinIgg', 'cardiolipinIgm'), explains: [aboveRange('aptt')],
    lead: 'Your blood has antibodies that can make clots more likely. They often pass after an infection. When they last, they are seen in antiphospholipid syndrome.', notes: [note(pregnant, 'They matter more in pregnancy.', 'days')],
    next: 'The test is repeated after twelve weeks.', ask: ['Does this affect the pill, pregnancy or surgery?'], warning: WARNINGS.clot, retestWeeks: 12, source: 'bsh' },
  { id: 'long-aptt', title: 'One long clotting time', on: high('aptt'), when: [normal('inr', 'prothrombinTime'), not(takes(...ANTICOAGULANTS))], explains: [belowRange('factorVIII')],
    lead: 'Your APTT is long while your other clotting time is in range. An underfilled tube can do this. It is also seen with an antibody called lupus anticoagulant, and in bleeding conditions such as von Willebrand disease.',
    notes: [note(has('bleeding'), 'With new bleeding or bruising, the cause needs to be found quickly.', 'today')], next: 'The test is repeated, with a mixing test and clotting factors.', ask: ['Does this matter for any planned surgery?'], warning: WARNINGS.bleeding, source: 'bsh' },
  { id: 'd-dimer-for-age', title: 'A D-dimer that fits your age', on: results(['dDimerFeu'], 'above range, but under age ÷ 100 mg/L', ({ outcome, value }, { person }) => outcome === 'high' && (value ?? Infinity) < (person.ageYears ?? 0) / 100),
    when: [agedFrom(51), not(has('chest pain or breathlessness', 'cancer'), timesLimit(2, 'dDimerFeu'))], settlesAs: 'routine',
    lead: 'Your D-dimer is above the printed limit, but under the limit adjusted for your age. Where a clot seemed unlikely to begin with, that is reassuring.',
    next: 'The doctor who asked for it weighs it against your symptoms.', ask: ['Do I still need a scan?'], warning: WARNINGS.clot, source: 'niceClots' },
  { id: 'd-dimer-raised', title: 'A raised D-dimer', on: aboveRange(...D_DIMER), urgency: 'today',
    lead: 'Your D-dimer is raised, so a blood clot in a leg or lung can’t be ruled out. Age, infection, injury and pregnancy also raise it.', next: 'You are examined, and a scan is usually done.', ask: ['Do I need a scan?'], warning: WARNINGS.clot, source: 'niceClots' },
];
