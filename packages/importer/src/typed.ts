import { analyteOf, type CatalogueEntry, criticalSide, standardValue } from '@steadwell/catalogue/biomarkers';
import { flagOf } from '@steadwell/domain/labs';
import type { CalendarDate, OwnEntry, OwnTest } from '@steadwell/domain/records';
import { isRecentSample } from '@steadwell/domain/trends';

const FOUND = /^(?:pos|reactive|detected)/i;

/** A test as its record holds it. Without an entry, or in a unit that is not the entry's, it stands on its own. */
export function ownTestOf(
  entry: CatalogueEntry | null,
  printedName: string,
  unit: string,
  inWords: boolean,
): OwnTest {
  const analyte = entry && (analyteOf(entry, unit) ?? (inWords ? analyteOf(entry, entry.unit) : null));
  return entry && analyte
    ? { code: entry.code, name: entry.name, printedName, unit, analyte }
    : { code: null, name: printedName, printedName, unit, analyte: null };
}

/** What only the catalogue can tell of a value, so that showing it later needs no catalogue. */
export function catalogueFacts(
  { sampleDate, value, comparator, refLow, refHigh, refHighStrict, text = '', flag }: OwnEntry,
  entry: CatalogueEntry | null,
  unit: string,
  today: CalendarDate,
): Pick<OwnEntry, 'standard' | 'critical'> {
  if (!entry) return {};
  const standard = value === undefined ? undefined : standardValue(entry, value, unit)?.value;
  if (!isRecentSample(sampleDate, today)) return { standard };
  const ranged = {
    value: value ?? null,
    comparator: comparator ?? null,
    refLow: refLow ?? null,
    refHigh: refHigh ?? null,
  };
  const judged = flagOf({ ...ranged, refHighStrict }) ?? flag ?? (FOUND.test(text) ? 'abnormal' : undefined);
  return { standard, critical: criticalSide(entry, { standard, comparator, flag: judged }) };
}
