import { analyteSchema } from '@steadwell/domain/labs';
import { describe, expect, it } from 'vitest';

import { canonicalUnit } from '../units';
import { analyteOf, trendKeyOf } from './analyte';
import { allowedUnits } from './convert';
import { CATALOGUE, type CatalogueEntry } from './entries';
import { matchBiomarker } from './match';
import { searchCatalogue } from './search';

function idsWhere(isFaulty: (entry: CatalogueEntry) => boolean) {
  return CATALOGUE.filter(isFaulty).map(({ id }) => id);
}

function hasCheckDigit(code: string) {
  const digits = [...code.replace('-', '')].reverse().map(Number);
  const weighted = digits.map((digit, place) => (place % 2 === 1 ? digit * 2 : digit));
  return weighted.reduce((sum, part) => sum + (part > 9 ? part - 9 : part), 0) % 10 === 0;
}

describe('the catalogue', () => {
  it('holds more than 300 biomarkers, each with its own id, code and name', () => {
    expect(CATALOGUE.length).toBeGreaterThan(300);
    for (const field of ['id', 'code', 'name', 'loincName'] as const) {
      expect(new Set(CATALOGUE.map((entry) => entry[field])).size).toBe(CATALOGUE.length);
    }
  });

  it('has a valid check digit in every code', () => {
    expect(idsWhere(({ code }) => !hasCheckDigit(code))).toEqual([]);
  });

  it('gives molar codes a molar unit and mass codes a mass unit', () => {
    expect(
      idsWhere(({ loincName, unit }) => loincName.includes('[Moles/') && !unit.includes('mol/')),
    ).toEqual([]);
    expect(idsWhere(({ loincName, unit }) => loincName.includes('[Mass/') && !unit.includes('g/'))).toEqual(
      [],
    );
  });

  it('spells every unit in its canonical form', () => {
    const isOdd = (unit: string) => unit !== '' && canonicalUnit(unit) !== unit;
    expect(idsWhere((entry) => allowedUnits(entry).some(isOdd))).toEqual([]);
  });

  it('leads every name, in every unit, to its own entry and no other', () => {
    const lost = CATALOGUE.flatMap((entry) =>
      [entry.name, ...entry.aliases].flatMap((name) =>
        allowedUnits(entry).flatMap((unit) => {
          const match = matchBiomarker({ name, unit, section: entry.specimen, inWords: entry.inWords });
          // Italian laboratories print "Azotemia" for urea and for urea nitrogen.
          const isLeftOpen =
            (entry.keptApart === 'dDimer' || ['Azotemia', 'Troponin'].includes(name)) && match?.doubt;
          const isSure = match?.entry === entry && match.doubt === null && match.certainty === 'exact';
          return isSure || isLeftOpen
            ? []
            : [`${entry.id}: ${name} [${unit}] gave ${match?.doubt ?? match?.entry.id}`];
        }),
      ),
    );
    expect(lost).toEqual([]);
  });

  it('has plausible limits for every number', () => {
    expect(idsWhere(({ plausible, inWords }) => !plausible && !inWords)).toEqual([]);
    const isDisordered = ({ plausible: [min, max] = [0, 1] }: CatalogueEntry) => min >= max;
    expect(idsWhere(isDisordered)).toEqual([]);
  });

  it('gives all entries on one trend line the same standard unit', () => {
    const mainOf = (entry: CatalogueEntry) => CATALOGUE.find(({ id }) => id === trendKeyOf(entry));
    expect(idsWhere((entry) => mainOf(entry)?.unit !== entry.unit || !!mainOf(entry)?.trendWith)).toEqual([]);
  });

  it('describes every entry in a form that the phone accepts', () => {
    expect(idsWhere((entry) => !analyteSchema.safeParse(analyteOf(entry, entry.unit)).success)).toEqual([]);
  });
});

describe('searchCatalogue', () => {
  it.each([
    ['ferr', 'ferritin'],
    ['hemoglobin', 'haemoglobin'],
    ['hemog', 'haemoglobin'],
    ['SGPT', 'alt'],
    ['Kalium', 'potassium'],
    ['urine creat', 'urineCreatinine'],
    ['14771-0', 'fastingGlucose'],
  ])('puts the best entry for "%s" first', (query, id) => {
    expect(searchCatalogue(query)[0]?.id).toBe(id);
  });

  it('keeps to the limit, and finds nothing for nonsense', () => {
    expect(searchCatalogue('', 5)).toHaveLength(5);
    expect(searchCatalogue('qqqq')).toEqual([]);
  });
});
