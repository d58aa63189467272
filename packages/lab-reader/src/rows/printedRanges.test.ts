import { describe, expect, it } from 'vitest';

import { read } from '../../test/typed';

describe('forms of a range', () => {
  it.each([
    [
      'with a unit after each limit',
      'Hemoglobin\n11.2 g/dL\nDate: 2025-03-06    Range: 12.0 g/dL - 16.0 g/dL',
      'Hemoglobin = 11.2 g/dL [12..16]',
    ],
    [
      'of ratios to one',
      'BUN/creatinine ratio     12.4:1     9:1-23:1',
      'BUN/creatinine ratio = 12.4 [9..23]',
    ],
    [
      'under its label',
      'CRP        3,2 mg/L\nValor de referência:\nInferior a 5,0 mg/L',
      'CRP = 3.2 mg/L [..5]',
    ],
    [
      'after empty lines',
      'Potassium\nResult: 4.7 mmol/L\n\n\nReference range: 3.5 - 5.1',
      'Potassium = 4.7 mmol/L [3.5..5.1]',
    ],
    [
      'at the ends of a bar beside the value',
      'Albumin\n4.4 g/dL        3.6         5.1',
      'Albumin = 4.4 g/dL [3.6..5.1] ?',
    ],
    [
      'at the ends of a bar under the value',
      'Albumin\n4.4 g/dL\n           3.6         5.1',
      'Albumin = 4.4 g/dL [3.6..5.1] ?',
    ],
  ])('reads one %s', (_, text, row) => {
    expect(read(text)).toEqual([row]);
  });

  it('is sure of the ends of a bar under the heading of ranges', () => {
    expect(
      read(`
      Test         Result           Range                         Status
      Magnesium    0.88 mmol/L        0.7           1.0           Optimal`),
    ).toEqual(['Magnesium = 0.88 mmol/L [0.7..1]']);
  });

  it('finds the result after a labelled range', () => {
    expect(
      read(`
      Test             Reference         Unit       Result
      Triglycerides    Normal: < 150     mg/dL      162`),
    ).toEqual(['Triglycerides = 162 mg/dL [..150]']);
  });

  it.each([
    'Sodium\nResult: 140 mmol/L\nReference range: 140±5',
    'Sodium      140 mmol/L\nHealthy people of any age usually have      136 - 145',
  ])('marks a row whose range was not understood in "%s"', (text) => {
    expect(read(text)).toEqual(['Sodium = 140 mmol/L ?']);
  });
});
