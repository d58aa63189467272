import { expect, it } from 'vitest';

import { aDraft } from '../../../../test/support/drafts';
import { titleOf } from './documentTitles.service';

const ROWS = [
  { printedName: 'Glucose' },
  { printedName: 'Sodium' },
  { printedName: 'Triglycerides' },
  { printedName: 'Ferritin', unit: 'ug/L' },
];

it.each([
  [3, 'Glucose, Sodium and Triglycerides, 2 Mar 2026'],
  [4, 'Glucose, Sodium and 2 more, 2 Mar 2026'],
])('names a report on %i subjects "%s"', (count, title) => {
  expect(titleOf(aDraft(...ROWS.slice(0, count)))).toBe(title);
});
