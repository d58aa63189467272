import { expect, it } from 'vitest';

import { typed } from '../../test/typed';
import { readReport } from '../readReport';

it.each([
  ['Muster, Max   geb. 15.10.1962 (M)', 'male', 1962, null],
  ['Muster, Max   1962 (M)', 'male', 1962, null],
  ['DOB: 30/01/1966   Age: 58 Y   Sex: F', 'female', 1966, 58],
  ['Age/Gender: 45 Years / Male', 'male', null, 45],
  ['Sam Example   45 Y / F', 'female', null, 45],
  ['DOB   1967-08-14 (58F)', 'female', 1967, 58],
  ['Data di Nascita   01/01/1970   M', 'male', 1970, null],
  ['Age: 8 months   DOB: 03/04/24', null, null, null],
  ['Collected: 2024-03-04   Page 2', null, null, null],
  ['Ferritin   80   ug/L   Age 60: 30-400', null, null, null],
])('the patient in "%s" is %s, born %s, aged %s', (head, sex, birthYear, ageYears) => {
  expect(readReport(typed(`${head}\n\nSodium 140 mmol/L 135-145`)).patient).toEqual({
    sex,
    birthYear,
    ageYears,
  });
});
