import { aboveRange, all, any, atLeast, atMost, belowRange, given, has, high, low, normal, not, note, outside, positive, takes, under, WARNINGS, type Pattern } from '../rules';
import { ACID_BALANCE, acidBlood, ketones, slowKidneys, SUGAR } from './shared';

const ACID_ROWS = outside(...ACID_BALANCE);

export const ACIDS: readonly Pattern[] = [
  { id: 'ketoacidosis', title: 'Ketones with acid in the blood', on: any(given(any(ketones, positive('urineKetones')), acidBlood), given(atLeast('glucose', 13.9), acidBlood), given(atLeast('anionGap', 17), acidBlood, any(takes('sglt2Inhibitor'), has('type 1 diabetes'))), atLeast('hydroxybutyrate', 3)),
    when: [any(has('diabetes'), atLeast('glucose', 11.1), takes('sglt2Inhibitor'))], explains: [ACID_ROWS, aboveRange(...SUGAR, 'hydroxybutyrate', 'urineKetones', 'osmolality', 'potassium', 'urea'), belowRange('sodium')], urgency: 'emergency',
    lead: 'Your results are those seen in diabetic ketoacidosis (DKA), in which ketones turn the blood acid. It can become life-threatening within hours.',
    notes: [note(takes('sglt2Inhibitor'), 'With {medicine}, this can happen even when blood sugar is near normal.')], suspects: ['sglt2Inhibitor'], next: 'It is treated in hospital, with fluids and insulin.', ask: ['What set this off?'], warning: WARNINGS.highSugar, source: 'jbds' },
  { id: 'lactic-acidosis', title: 'High lactate', on: any(atLeast('lactate', 4), given(high('lactate'), acidBlood)), explains: [ACID_ROWS], urgency: 'emergency',
    lead: 'Your lactate is high enough to turn the blood acid (lactic acidosis).', suspects: ['metformin'], next: 'It is assessed and treated in hospital.', ask: ['What is causing it?'], warning: WARNINGS.sepsis },
  { id: 'breathing-failure', title: 'Carbon dioxide is building up', on: high('pco2'), when: [under('bloodPh', 7.35), belowRange('bloodPh')], explains: [ACID_ROWS, belowRange('po2', 'oxygenSaturation')], urgency: 'emergency',
    lead: 'Your carbon dioxide is high and your blood is acid (respiratory acidosis). This is seen when breathing is failing to keep up.', next: 'It is treated in hospital, often with a mask that helps you breathe.', ask: ['What oxygen level is safe for me?'], warning: WARNINGS.breathing },
  { id: 'long-term-carbon-dioxide', title: 'Long-term high carbon dioxide', on: high('pco2', 'bicarbonate'), when: [has('lung disease'), not(belowRange('bloodPh'), low('potassium'))], explains: [ACID_ROWS], settlesAs: 'routine',
    lead: 'Your results are those seen when the lungs have held on to carbon dioxide for some time. The kidneys keep more bicarbonate to balance it.', next: 'Your breathing is reviewed, by day and at night.', ask: ['What oxygen level is safe for me?'], warning: WARNINGS.breathing },
  { id: 'gap-acidosis', title: 'Extra acid in the blood', on: atMost('bicarbonate', 18), when: [atLeast('anionGap', 18), not(normal('anionGap'), has('dialysis'))], explains: [ACID_ROWS, aboveRange('hydroxybutyrate', 'urineKetones')], urgency: 'today',
    lead: 'Your bicarbonate is low and your anion gap is wide, at {anionGap}. This is seen when acid builds up in the blood (metabolic acidosis), from ketones, lactate, slow kidneys or a poison.',
    notes: [note(atMost('bicarbonate', 12), 'The build-up is severe.', 'emergency')], suspects: ['metformin', 'sglt2Inhibitor'], next: 'A blood gas, ketones and lactate show the cause.', ask: ['Which acid is it?'], warning: WARNINGS.highSugar },
  { id: 'low-bicarbonate', title: 'Low bicarbonate', on: low('bicarbonate'), explains: [ACID_ROWS], lead: 'Your bicarbonate is low, as is seen when the blood is more acid than usual (metabolic acidosis).',
    notes: [note(slowKidneys, 'Slow kidneys clear less acid.'), note(all(under('anionGap', 17), not(slowKidneys)), 'Your anion gap is not wide, which points to a loss through diarrhoea or the kidneys.'), note(atLeast('bicarbonate', 18), 'A sample that waited can also read low.'), note(atMost('bicarbonate', 15), 'A fall of this size needs a blood gas test.', 'today')],
    suspects: ['bicarbonateLowering'], next: 'The test is repeated, with your other salts.', ask: ['Does this need treatment?'], warning: 'Get care at once if you are breathing fast or feel very ill.' },
];
