import { describe, expect, it } from 'vitest';

import { rowsOf } from '../../test/typed';

const REPORT = `
      Test              Result      Unit        Reference
      ESR               5           mm/h        1 - 20
      Biochemistry
      Sodium            140         mmol/L      135 - 145
      Urinalysis
      pH                6.0                     5.0 - 8.0
      Protein           Negative                Negative`;

const factsOf = (text: string) =>
  rowsOf(text).map(({ printedName, value, code, flag }) => [printedName.toLowerCase(), value, code, flag]);

describe('letter case', () => {
  it('tells headings from names in a report set wholly in small letters', () => {
    expect(factsOf(REPORT).map(([name]) => name)).toEqual(['esr', 'sodium', 'ph', 'protein']);
    expect(factsOf(REPORT.toLowerCase())).toEqual(factsOf(REPORT));
  });
});
