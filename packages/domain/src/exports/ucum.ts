const SPELLINGS: readonly (readonly [ours: RegExp, ucum: string])[] = [
  [/^$/, '1'],
  [/µ/g, 'u'],
  [/\^/, '*'],
  [/IU/, '[IU]'],
  [/^EU/, "{Ehrlich'U}"],
  [/Eq/, 'eq'],
  [/Osm/, 'osm'],
  [/copies/, '{copies}'],
  [/hpf/, '[HPF]'],
  [/lpf/, '[LPF]'],
  [/24h/, '(24.h)'],
  [/1\.73m²/, '{1.73_m2}'],
  [/ (FEU|DDU)/, '{$1}'],
];

/** One of the catalogue's standard units in the Unified Code for Units of Measure. */
export function ucumOf(standardUnit: string): string {
  return SPELLINGS.reduce((unit, [ours, ucum]) => unit.replace(ours, ucum), standardUnit);
}
