import { describe, expect, it } from 'vitest';

import { read, typed } from '../../test/typed';
import { readReport } from '../readReport';

describe('headers', () => {
  it('reads results that are sorted into low, normal and high', () => {
    expect(
      read(`
      Test        Low      Normal     High     Flag    Reference           Site
      WBC                             13.2     H       4.5-11.0 K/mm3      ML
      HGB         10.9                         L       12.0-16.0 g/dL      ML
      INR                  1.1                         0.9-1.2             ML`),
    ).toEqual(['WBC = 13.2 K/mm3 [4.5..11]', 'HGB = 10.9 g/dL [12..16]', 'INR = 1.1 [0.9..1.2]']);
  });

  it('reads abnormal results from a column beyond the ranges', () => {
    expect(
      read(`
      Test          Result(s)     Reference range        Outside normal
^                                                            limits
      INR           1.0           0.9 - 1.2
      Urate                       200 - 440 umol/L            502 H`),
    ).toEqual(['INR = 1 [0.9..1.2]', 'Urate = 502 umol/L [200..440]']);
  });

  it("takes no date from the patient's box for the heading of earlier results", () => {
    expect(
      read(`
                                            Reported on:
                                            17/03/2024
      Test          Result     Unit         Reference interval
      Creatinine    0.71       mg/dL        0.60-1.10`),
    ).toEqual(['Creatinine = 0.71 mg/dL [0.6..1.1]']);
  });

  it('takes the last of two samples of one day, and that day for the date', () => {
    const text = `
      Test          2024-09-01    2024-09-02    2024-09-02    Reference    Units
      Sodium        130           133           136           135-145      mmol/L`;
    expect(read(text)).toEqual(['Sodium = 136 mmol/L [135..145]']);
    expect(readReport(typed(text)).sampleDate).toBe('2024-09-02');
  });

  it('keeps a range that stands under the heading of earlier results', () => {
    expect(
      read(`
      Test           Result     Unit       Reference         Previous
      Hemoglobin     12.1       g/dL       11.5 - 15.5       11.4
      Neutrophils    52 %       40 - 80    3.02 10^9/L       2 - 7`),
    ).toContain('Neutrophils = 3.02 10^9/L [2..7]');
  });

  it('takes neither range nor unit from a column of remarks', () => {
    expect(
      read(`
      Analyt                  Wert      Referenz       Bemerkung
      Hämoglobin [mmol/l]     8,1       8,6 - 12,1     entspricht 13,1 g/dl
      LDL [mmol/l]            3,9       < 3,0          Ziel < 1,8
      ALAT [µmol/(l*s)]       0,44      < 0,85`),
    ).toEqual([
      'Hämoglobin [mmol/l] = 8.1 mmol/l [8.6..12.1]',
      'LDL [mmol/l] = 3.9 mmol/l [..3]',
      'ALAT [µmol/(l*s)] = 0.44 µmol/(l*s) [..0.85]',
    ]);
  });
});
