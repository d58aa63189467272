import { panelOf } from '../labs';
import type { Trend } from './trend';

export const MAX_STACKED = 4;

/** Home readings are named with this before their series' key, since both have a glucose. */
export const HOME_PREFIX = 'home:';

/** Series that doctors read together. */
const READ_TOGETHER: readonly (readonly string[])[] = [
  ['ldl', 'hdl', 'triglycerides', 'cholesterol', 'nonHdl', 'apoB'],
  ['hba1c', 'glucose', 'home:glucose', 'home:weight', 'triglycerides'],
  ['egfr', 'creatinine', 'potassium', 'home:blood_pressure', 'albuminCreatinineRatio', 'urea'],
  ['tsh', 'freeT4', 'freeT3', 'home:pulse'],
  ['haemoglobin', 'ferritin', 'mcv', 'transferrinSaturation', 'vitaminB12', 'folate'],
  ['alt', 'ast', 'ggt', 'alp', 'bilirubin'],
  ['calcium', 'vitaminD', 'pth', 'phosphate'],
  ['crp', 'esr', 'whiteCells', 'home:temperature'],
];

/** A series and up to three others that the person has: those read with it, then those of its panel. */
export function relatedKeys(key: string, trends: readonly Trend[], homeKeys: readonly string[]): string[] {
  const held = [...trends.map((trend) => trend.key), ...homeKeys];
  const panel = trends.find((trend) => trend.key === key)?.latest.biomarker.analyte?.panel;
  const ofPanel = trends
    .filter(({ latest }) => panelOf(latest.biomarker) === panel)
    .map((trend) => trend.key);
  const together = READ_TOGETHER.find((keys) => keys.includes(key)) ?? [];
  return [...new Set([key, ...together, ...ofPanel])]
    .filter((each) => held.includes(each))
    .slice(0, MAX_STACKED);
}
