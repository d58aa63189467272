import {
  CATALOGUE,
  type CatalogueEntry,
  entryByCode,
  matchBiomarker,
  scaleOf,
} from '@steadwell/catalogue/biomarkers';
import { memoizeByText } from '@steadwell/domain/text';

import type { RawValue } from '../source';

/** In "Glucose [Mass/volume] in Serum or Plasma". Codes that differ only in it are one test in other units. */
const LOINC_PROPERTY = / \[[^[\]]*\]/;
const LOINC_BLOOD = / (?:in|of) (?:serum|plasma|blood|venous blood|platelet poor plasma)\b.*/i;

export interface WrittenTest {
  readonly first: RawValue;
  readonly unit: string;
  readonly inWords: boolean;
}

export interface Candidate {
  readonly entry: CatalogueEntry;
  readonly isSure: boolean;
}

const bareLoincName = memoizeByText((name) => name.replace(LOINC_PROPERTY, '').toLowerCase());

function byLoincName(name: string, unit: string): CatalogueEntry | undefined {
  if (!LOINC_PROPERTY.test(name)) return undefined;
  return CATALOGUE.find(
    (entry) => bareLoincName(entry.loincName) === bareLoincName(name) && scaleOf(entry, unit),
  );
}

function byName(written: string, { first, unit, inWords }: WrittenTest): Candidate[] {
  const name = written
    .replace(/ \[[^[\]]*\](?= (?:in|of) )/, '')
    .replace(LOINC_BLOOD, '')
    .replace(/_/g, ' ');
  const specimen = / (?:in|of) (.*)/.exec(first.loincName ?? '')?.[1];
  const match = matchBiomarker({ name, unit, inWords, section: specimen ?? first.specimen });
  return match ? [{ entry: match.entry, isSure: match.certainty === 'exact' && match.doubt === null }] : [];
}

/** The catalogue's entry by code, or else by name, whether or not the unit fits it. */
export function candidateFor(test: WrittenTest): Candidate | null {
  const { code, name, loincName = name } = test.first;
  if (code === null) return null;
  const coded = entryByCode(code ?? '') ?? byLoincName(loincName, test.unit);
  if (coded) return { entry: coded, isSure: true };
  const matches = [...new Set([loincName, name])].flatMap((each) => byName(each, test));
  const entry = matches[0]?.entry;
  return entry ? { entry, isSure: matches.some((match) => match.isSure && match.entry === entry) } : null;
}
