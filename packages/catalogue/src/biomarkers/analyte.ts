import type { Analyte } from '@steadwell/domain/labs';

import { scaleOf, scalesOf } from './convert';
import { type CatalogueEntry, entryById } from './entries';
import { KEPT_APART_REASONS } from './keptApart';

export function trendKeyOf(entry: CatalogueEntry): string {
  return entry.trendWith ?? entry.id;
}

/** What the phone needs to chart a result, or null if the printed unit doesn't fit the entry. */
export function analyteOf(entry: CatalogueEntry, unit: string): Analyte | null {
  const printedScale = scaleOf(entry, unit);
  if (!printedScale) return null;
  const { variation, keptApart, variant, domain } = entry;
  const trendKey = trendKeyOf(entry);
  const scales = scalesOf(entry);
  return {
    trendKey,
    trendName: (entryById(trendKey) ?? entry).name,
    panel: entry.panel,
    loincName: entry.loincName,
    printedScale,
    scales: scales.some((scale) => scale.unit === printedScale.unit) ? scales : [...scales, printedScale],
    ...(variation && {
      variation: {
        fallPercent: variation.fall,
        risePercent: variation.rise,
        unit: variation.unit ?? entry.unit,
      },
    }),
    ...(keptApart && { keptApart: { family: keptApart, reason: KEPT_APART_REASONS[keptApart] } }),
    ...(variant !== undefined && { variant }),
    ...(domain && { domain }),
  };
}
