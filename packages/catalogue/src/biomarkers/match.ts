import { measuresOf } from '../units';
import { allowedUnits, scaleOf } from './convert';
import type { CatalogueEntry } from './entries';
import { readName, type ParsedName } from './names/readName';
import { specimenOf } from './specimen';

export interface PrintedTest {
  readonly name: string;
  readonly unit: string;
  /** The heading or specimen line in force, or a `Specimen`. */
  readonly section?: string | null;
  /** The result is not a number. */
  readonly inWords?: boolean;
  /** Tells the pH of blood from that of urine, where no word does. */
  readonly refLow?: number | null;
}

export interface BiomarkerMatch {
  readonly entry: CatalogueEntry;
  /** `close` if a letter had to be corrected. */
  readonly certainty: 'exact' | 'close';
  readonly unitFits: boolean;
  /** A sentence for the reviewer, where the report leaves the match open. */
  readonly doubt: string | null;
}

/** "K" or "Ca" alone could be anything; only a fitting unit makes it a test. */
const MAX_SYMBOL_CHARS = 2;
const BLOOD_SAMPLE = /blood|blut|sang|h[aeé]+mo/i;
const BLOOD_GAS = /gas(?!tr)|gaz|art[eé]ri|venous|\b[av]bg\b|blood culture/i;
const NEUTRAL_PH = 7;

function fits(entry: CatalogueEntry, { unit, inWords }: PrintedTest): boolean {
  return (inWords === true && (unit === '' || entry.inWords === true)) || scaleOf(entry, unit) !== null;
}

function isAnotherTest({ namesakeUnits = [] }: CatalogueEntry, { name, unit }: PrintedTest): boolean {
  const [measure] = measuresOf(unit);
  return (
    name.trim().length <= MAX_SYMBOL_CHARS || namesakeUnits.some((other) => measuresOf(other)[0] === measure)
  );
}

/** Blood is the default specimen, but a bare "pH" or "Culture" is more often urine's. */
function saysBlood({ name, section, refLow }: PrintedTest): boolean {
  return BLOOD_SAMPLE.test(name) || BLOOD_GAS.test(`${name} ${section}`) || (refLow ?? 0) > NEUTRAL_PH;
}

function ofSpecimen({ entries, specimen: named }: ParsedName, test: PrintedTest): readonly CatalogueEntry[] {
  const underMicroscope = /[hl]\.?p\.?f/i.test(test.unit);
  const announced = specimenOf(test.section ?? '');
  const specimen = named ?? (underMicroscope && (announced ?? 'blood') === 'blood' ? 'urine' : announced);
  const own = entries
    .filter((entry) => entry.anySpecimen || entry.specimen === (specimen ?? 'blood'))
    .filter((entry) => entry.specimen !== 'blood' || !entry.needsSpecimen || saysBlood(test));
  if (named !== null || specimen === 'other') return own;

  if (specimen === 'urine' || specimen === 'stool') {
    const strays = entries.filter((entry) => entry.bloodOnly && !test.inWords && fits(entry, test));
    return own.some((entry) => fits(entry, test)) || strays.length === 0 ? own : strays;
  }
  const elsewhere = entries.filter((entry) => entry.specimen !== 'blood');
  if (own.length === 0) return elsewhere.filter((entry) => !entry.needsSpecimen);
  // "Glucose: negative" is hardly a blood result, but nothing says that it is urine.
  const likelyStrip = test.inWords && !test.unit && elsewhere.some((entry) => entry.inWords);
  return likelyStrip ? own.filter((entry) => entry.inWords) : own;
}

/** Keeps the entries that pass, unless none does. */
function prefer(
  entries: readonly CatalogueEntry[],
  passes: (entry: CatalogueEntry) => boolean,
): readonly CatalogueEntry[] {
  if (entries.length < 2) return entries;
  const passing = entries.filter(passes);
  return passing.length > 0 ? passing : entries;
}

function doubtAbout(
  entry: CatalogueEntry,
  rival: CatalogueEntry | undefined,
  { unexplained }: ParsedName,
): string | null {
  if (rival) return `The report doesn’t say whether this is ${entry.name} or ${rival.name}.`;
  return unexplained
    ? `Matched as ${entry.name}. Check that “${unexplained}” doesn’t make it another test.`
    : null;
}

/** The entry for a printed test, decided by name, specimen and unit. Null for a test that the catalogue lacks. */
export function matchBiomarker(test: PrintedTest): BiomarkerMatch | null {
  const parsed = readName(test.name);
  if (!parsed) return null;

  const preferences = [
    (entry: CatalogueEntry): boolean => fits(entry, test),
    (entry: CatalogueEntry): boolean => (entry.inWords ?? false) === (test.inWords ?? false),
    (entry: CatalogueEntry): boolean => (entry.unit === '%') === test.name.includes('%'),
  ];
  const [entry, rival] = preferences.reduce(prefer, ofSpecimen(parsed, test));
  if (!entry) return null;
  const unitFits = fits(entry, test);
  if (!unitFits && isAnotherTest(entry, test)) return null;

  return {
    entry,
    certainty: parsed.corrected ? 'close' : 'exact',
    unitFits,
    doubt: doubtAbout(entry, unitFits && !test.inWords ? rival : undefined, parsed),
  };
}

export function isBiomarkerName(name: string): boolean {
  return readName(name) !== null;
}

/** The units of every entry that the name could stand for. */
export function unitsForName(name: string): readonly string[] {
  return [...new Set(readName(name)?.entries.flatMap(allowedUnits))];
}
