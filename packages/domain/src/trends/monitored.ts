import { foldText } from '../text';

/** Parts of medicines' generic names, with the tests that are commonly ordered to follow them. */
const MONITORED: readonly (readonly [medicine: RegExp, trendKeys: readonly string[]])[] = [
  [
    /vastatin|ezetimib|fibrat|ocumab/,
    ['cholesterol', 'ldl', 'hdl', 'nonHdl', 'triglycerides', 'apoB', 'alt', 'ck'],
  ],
  [
    /metformin|insulin|gliptin|gliflozin|glutid|gliclazid|glimepirid|glipizid/,
    ['glucose', 'hba1c', 'averageGlucose'],
  ],
  [/pril\b|sartan|thiazid|semid|indapamid|spironolacton/, ['potassium', 'sodium', 'creatinine', 'egfr']],
  [/thyroxin|carbimazol|methimazol/, ['tsh', 'freeT4', 'freeT3']],
  [/\biron\b|ferrous/, ['ferritin', 'iron', 'transferrinSaturation', 'haemoglobin']],
  [/vitamin d|calciferol/, ['vitaminD', 'calcium']],
  [/b12|cobalamin/, ['vitaminB12']],
  [/folic|folate/, ['folate']],
  [/allopurinol|febuxostat/, ['uricAcid']],
  [/warfarin/, ['inr']],
  [/lithium/, ['lithium', 'tsh', 'creatinine']],
];

/** It only picks the lanes that a chart starts with, and says nothing about cause. */
export function isMonitoredBy(medicineName: string, trendKey: string): boolean {
  return MONITORED.some(([name, keys]) => keys.includes(trendKey) && name.test(foldText(medicineName)));
}
