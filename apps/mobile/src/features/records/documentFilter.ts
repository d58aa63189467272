import type { DocumentCategory, MedicalDocument } from '@steadwell/domain/records';
import { foldText } from '@steadwell/domain/text';

import type { Option } from '@/components';
import { searchItems } from '@/core/search';

export interface DocumentFilter {
  readonly query: string;
  readonly category: DocumentCategory | null;
  /** Folded, as in `areaOptions`. */
  readonly area: string | null;
}

export const NO_FILTER: DocumentFilter = { query: '', category: null, area: null };

export function areaLabel(area: string): string {
  return area.charAt(0).toUpperCase() + area.slice(1);
}

/** Each area once, in the order and spelling of its first use: "cardiology" and "Cardiology" are one. */
export function areaOptions(areas: readonly string[]): Option<string>[] {
  const options = new Map<string, Option<string>>();
  for (const area of new Set(areas)) {
    const value = foldText(area);
    if (value !== '' && !options.has(value)) options.set(value, { value, label: areaLabel(area) });
  }
  return [...options.values()];
}

/** A category or area that no document has any more loses its chip, and so must stop filtering. */
export function withoutLapsedChoices(
  filter: DocumentFilter,
  documents: readonly MedicalDocument[],
): DocumentFilter {
  const category = documents.some((each) => each.category === filter.category) ? filter.category : null;
  const hasArea = filter.area !== null && documents.some((each) => foldText(each.area) === filter.area);
  const area = hasArea ? filter.area : null;
  return category === filter.category && area === filter.area ? filter : { ...filter, category, area };
}

export function filterDocuments(
  documents: readonly MedicalDocument[],
  { query, category, area }: DocumentFilter,
): readonly MedicalDocument[] {
  const inScope = documents.filter(
    (document) =>
      (category === null || document.category === category) &&
      (area === null || foldText(document.area) === area),
  );
  return searchItems(inScope, query, (document) => document.title);
}
