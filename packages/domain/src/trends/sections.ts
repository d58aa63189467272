import { isOutOfRange, panelOf, panelsOf } from '../labs';
import { groupBy } from '../plan/groupBy';
import type { Trend } from './trend';

const [CRITICAL, WHAT_CHANGED, OUT_OF_RANGE, PINNED] = ['Critical', 'What changed', 'Out of range', 'Pinned'];

/** What doctors and laboratories call our panels. */
const PANEL_SYNONYMS: Readonly<Record<string, string>> = {
  'Blood count': 'CBC FBC haematology hematology',
  'Blood sugar': 'diabetes',
  'Cholesterol and fats': 'lipids lipid panel profile',
  Clotting: 'coagulation',
  'Heart and muscle': 'cardiac',
  Kidneys: 'renal kidney function',
  Liver: 'LFT hepatic liver function',
  'Medicine levels': 'drug',
  'Salts and minerals': 'electrolytes',
  Thyroid: 'TFT thyroid function',
  Urine: 'urinalysis',
};

export interface TrendSection {
  readonly title: string;
  readonly trends: readonly Trend[];
}

/** A trend is found under its panel's names, and every name that a report has printed for it. */
export function searchTextOf({ name, latest, points }: Trend): string {
  const panel = panelOf(latest.biomarker);
  const printedNames = new Set(points.map(({ biomarker }) => biomarker.printedName));
  return [name, panel, PANEL_SYNONYMS[panel], ...printedNames].join(' ');
}

/** Each trend once: critical, changed, out of range, pinned, and the rest by panel in the order that reports print. */
export function trendSections(
  trends: readonly Trend[],
  pinnedKeys: readonly string[],
  changedKeys: readonly string[] = [],
): TrendSection[] {
  const rank = ({ key }: Trend): number => 2 * changedKeys.indexOf(key) - Number(pinnedKeys.includes(key));
  const groups = groupBy(
    [...trends].sort((a, b) => rank(a) - rank(b)),
    ({ key, latest: { biomarker } }) => {
      if (biomarker.critical) return CRITICAL;
      if (changedKeys.includes(key)) return WHAT_CHANGED;
      if (isOutOfRange(biomarker)) return OUT_OF_RANGE;
      return pinnedKeys.includes(key) ? PINNED : panelOf(biomarker);
    },
  );
  return [
    CRITICAL,
    WHAT_CHANGED,
    OUT_OF_RANGE,
    PINNED,
    ...panelsOf(trends.map(({ latest }) => latest.biomarker)),
  ]
    .map((title) => ({ title, trends: groups.get(title) ?? [] }))
    .filter((section) => section.trends.length > 0);
}
