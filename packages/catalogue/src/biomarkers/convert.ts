import type { UnitScale } from '@steadwell/domain/labs';

import { canonicalUnit, measuresOf } from '../units';
import type { CatalogueEntry } from './entries';

const STANDARD_DIGITS = 4;
/** Enough to keep any printed value, and few enough to drop floating-point dust. */
const EXACT_DIGITS = 12;

/** Every unit of an entry, the standard one first. */
export function scalesOf({ unit, otherUnits = {} }: CatalogueEntry): UnitScale[] {
  const others = Object.entries(otherUnits).map(([other, by]) =>
    typeof by === 'number' ? { unit: other, factor: by } : { unit: other, factor: by[0], offset: by[1] },
  );
  return [{ unit, factor: 1 }, ...others];
}

export function allowedUnits(entry: CatalogueEntry): readonly string[] {
  return scalesOf(entry).map(({ unit }) => unit);
}

const scalesByMeasure = new WeakMap<CatalogueEntry, ReadonlyMap<string | undefined, UnitScale>>();

/** How a printed unit converts to the standard one, or null if it is not a unit of this entry. */
export function scaleOf(entry: CatalogueEntry, unit: string): UnitScale | null {
  const scales =
    scalesByMeasure.get(entry) ?? new Map(scalesOf(entry).map((scale) => [measuresOf(scale.unit)[0], scale]));
  scalesByMeasure.set(entry, scales);

  const measures = measuresOf(unit);
  const scale = measures.map((measure) => scales.get(measure)).find(Boolean);
  if (!scale) return null;
  // "G/L" has two readings and "ratio" adds nothing, so those take the entry's spelling.
  const keepsSpelling = measures.length === 1 && scale.unit !== '';
  return keepsSpelling ? { ...scale, unit: canonicalUnit(unit) ?? scale.unit } : scale;
}

function exactStandard(value: number, { factor, offset = 0 }: UnitScale): number {
  return Number((value * factor + offset).toPrecision(EXACT_DIGITS));
}

/** The value in the unit of the entry's code, or null if the printed unit doesn't fit. */
export function standardValue(
  entry: CatalogueEntry,
  value: number,
  unit: string,
): { value: number; unit: string } | null {
  const scale = scaleOf(entry, unit);
  if (!scale) return null;
  const exact = exactStandard(value, scale);
  // A shift of the decimal point adds no false digits, so there is nothing to round.
  if (Number.isInteger(Math.log10(scale.factor))) return { value: exact, unit: entry.unit };
  const rounded = entry.wholeNumbers ? Math.round(exact) : Number(exact.toPrecision(STANDARD_DIGITS));
  return { value: rounded, unit: entry.unit };
}

/** False only for a value that hardly any living person has. */
export function isPlausible(entry: CatalogueEntry, value: number, unit: string): boolean {
  const scale = scaleOf(entry, unit);
  if (!scale || !entry.plausible) return true;
  const [min, max] = entry.plausible;
  const standard = exactStandard(value, scale);
  return standard >= min && standard <= max;
}
