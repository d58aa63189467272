import { describe, expect, it } from 'vitest';

import { typed } from '../../test/typed';
import { readReport } from '../readReport';

const BY_AGE = `
Test      Result    Unit      Reference
ALP       150       U/L       1-17 years: 100-390
^                              18-60 years: 40-129
^                              > 60 years: 50-160`;
const BY_STAGE = `
Test      Result    Unit      Reference
TSH       2.8       mIU/L     Non-pregnant: 0.4-4.2
^                              1st trimester: 0.1-2.5
^                              2nd trimester: 0.2-3.0
^                              Third trimester: 0.3-3.5`;
const BY_PHASE = `
Test      Result    Unit      Reference
FSH       60        IU/L      Men: 1.5-12.4
^                              Follicular phase: 3.5-12.5
^                              Luteal phase: 1.7-7.7
^                              Postmenopausal: 25.8-134.8`;

function upperLimit(text: string, known: object) {
  const patient = { sex: null, birthDate: null, pregnant: null, today: '2030-01-01', ...known };
  const [row] = readReport(typed(`Collected: 2026-03-02\n${text}`), patient).rows;
  return row.needsCheck ? 'marked' : row.refHigh;
}

describe('of ranges for several times of life', () => {
  it.each([
    [BY_AGE, { birthDate: '2008-06-01' }, 390],
    [BY_AGE, { birthDate: '1990-06-01' }, 129],
    [BY_AGE, { birthDate: '1950-06-01' }, 160],
    [`Age: 70 Y\n${BY_AGE}`, {}, 160],
    [BY_STAGE, { sex: 'female', pregnant: false }, 4.2],
    [BY_STAGE, { sex: 'female', pregnant: true, dueDate: '2026-10-01' }, 2.5],
    [BY_STAGE, { sex: 'female', pregnant: true, dueDate: '2026-04-01' }, 3.5],
    [BY_PHASE, { sex: 'male' }, 12.4],
    [BY_PHASE, { sex: 'female', birthDate: '1950-06-01' }, 134.8],
  ])('the one that the patient was in on the sample date applies (%#)', (text, known, limit) => {
    expect(upperLimit(text, known)).toBe(limit);
  });

  it.each([
    [BY_AGE, {}],
    [BY_AGE, { birthDate: '1965-06-01' }],
    [BY_AGE, { birthDate: '2026-01-01' }],
    [BY_STAGE, { sex: 'female' }],
    [BY_STAGE, { sex: 'female', pregnant: true }],
    [BY_STAGE, { sex: 'female', pregnant: true, dueDate: '2029-10-01' }],
    [BY_PHASE, { sex: 'female', birthDate: '1975-06-01' }],
    [BY_PHASE, { birthDate: '1950-06-01' }],
    [BY_PHASE, { sex: 'female', pregnant: true }],
  ])('the reviewer chooses where the profile leaves it open (%#)', (text, known) => {
    expect(upperLimit(text, known)).toBe('marked');
  });
});
