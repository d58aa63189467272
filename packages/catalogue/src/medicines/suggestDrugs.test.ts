import fc from 'fast-check';
import { expect, test } from 'vitest';

import brands from './brands.json';
import genericNames from './genericNames.json';
import { suggestDrugs } from './suggestDrugs';

const NAMES = [...genericNames, ...Object.keys(brands)];

test('the list holds over a thousand different names, and no dose', () => {
  expect(new Set(NAMES.map((name) => name.toLowerCase())).size).toBe(NAMES.length);
  expect(NAMES.length).toBeGreaterThan(1000);
  expect(NAMES.filter((name) => /\d\s*(mg|mcg|ml|%)/i.test(name))).toEqual([]);
});

test.each([
  ['parac', 'Paracetamol'],
  ['  ACETAM ', 'Acetaminophen'],
  ['paracétamol', 'Paracetamol'],
  ['lipit', 'Lipitor'],
  ['glargine', 'Insulin glargine'],
  ['co codamol', 'Co-codamol'],
])('"%s" suggests %s first', (typed, name) => {
  expect(suggestDrugs(typed)[0]).toBe(name);
});

test('a name that is typed right brings no look-alikes', () => {
  const names = suggestDrugs('metf');
  expect(names[0]).toBe('Metformin');
  expect(names).not.toContain('Methadone');
});

test('empty text and nonsense suggest nothing', () => {
  expect([' ', 'qqqqqq', '.*', '%'].flatMap(suggestDrugs)).toEqual([]);
});

test('any one typo in a name still finds it', () => {
  const typos = [
    (name: string, at: number) => `${name.slice(0, at)}q${name.slice(at + 1)}`,
    (name: string, at: number) => `${name.slice(0, at)}q${name.slice(at)}`,
    (name: string, at: number) => name.slice(0, at) + name.slice(at + 1),
    (name: string, at: number) => name.slice(0, at) + name[at + 1] + name[at] + name.slice(at + 2),
  ];
  const longNames = fc.constantFrom(...NAMES.filter((name) => /^[a-z]{7,}$/i.test(name)));
  fc.assert(
    fc.property(longNames, fc.constantFrom(...typos), fc.nat(), (name, typo, place) => {
      expect(suggestDrugs(typo(name, place % (name.length - 1)))).toContain(name);
    }),
    { seed: 7, numRuns: 500 },
  );
});
