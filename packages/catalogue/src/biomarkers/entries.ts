import type { Panel, PanelEntry } from './entry';
import { PANELS } from './panels';

export type BiomarkerId = (typeof PANELS)[number]['entries'][number]['id'];
export type CatalogueEntry = PanelEntry<BiomarkerId>;

function entriesOf({ title, entries, ...shared }: Panel<BiomarkerId>): CatalogueEntry[] {
  return entries.map((entry) => ({ ...shared, ...entry, panel: title }));
}

export const CATALOGUE: readonly CatalogueEntry[] = PANELS.flatMap(entriesOf);

const ENTRY_BY_CODE = new Map(CATALOGUE.map((entry) => [entry.code, entry]));
const ENTRY_BY_ID = new Map<string, CatalogueEntry>(CATALOGUE.map((entry) => [entry.id, entry]));

export function entryById(id: string): CatalogueEntry | null {
  return ENTRY_BY_ID.get(id) ?? null;
}

export function entryByCode(code: string): CatalogueEntry | null {
  return ENTRY_BY_CODE.get(code) ?? null;
}
