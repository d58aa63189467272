import { describe, expect, it } from 'vitest';

import { read } from '../../test/typed';

describe('earlier results', () => {
  it('leaves out a previous result with its date', () => {
    expect(
      read(`
      Test            Current Result and Flag    Previous Result and Date    Units     Reference Interval
      Glucose^01      104        High            92        03/14/2023        mg/dL     70-99
      eGFR            >59                        58        03/14/2023        mL/min/1.73    >59
      Ferritin 01     48                         <8 Low    03/14/2023        ng/mL     15-150
      Nitrite, Urine  Negative                   Positive  03/14/2023                  Negative`),
    ).toEqual([
      'Glucose = 104 mg/dL [70..99]',
      'eGFR = >59 mL/min/1.73 [59..]',
      'Ferritin = 48 ng/mL [15..150]',
      'Nitrite, Urine = Negative',
    ]);
  });

  it('takes the latest of dated columns, on whichever side it is', () => {
    expect(
      read(`
      Component             Ref Range & Units        3/14/2024    9/2/2023    1/20/2023
      Sodium                135 - 145 mmol/L         141          138         140
      Potassium             3.5 - 5.1 mmol/L         5.4 (H)      4.4         4.1
      Magnesium             1.7 - 2.4 mg/dL                       2.0`),
    ).toEqual([
      'Sodium = 141 mmol/L [135..145]',
      'Potassium = 5.4 mmol/L [3.5..5.1]',
      'Magnesium = mg/dL [1.7..2.4] ?',
    ]);
  });

  it('reads dated columns with the range under each name', () => {
    expect(
      read(`
      Component                  Jan 5, 2023      Mar 14, 2024

      Hemoglobin                 13.1 g/dL        11.6 g/dL
^     Normal Range: 12.0 - 15.5 g/dL              Low

      Platelets                  251 K/uL         263 K/uL
^     Normal Range: 150 - 400 K/uL`),
    ).toEqual(['Hemoglobin = 11.6 g/dL [12..15.5]', 'Platelets = 263 K/uL [150..400]']);
  });

  it('reads leaders, second units and a lone heading for earlier results', () => {
    expect(
      read(`
                                                                Valeurs de référence     Antériorités
      HEMATOLOGIE                                                                        12/03/2022
      Hématies ..................      4 520 000 /mm3           4 000 000 à 5 200 000    4 610 000
      Leucocytes ................      6,80 G/L                 (4,00-10,00)             7,10
      Polynucléaires neutrophiles  58,0 %  soit  3,94 G/L       (1,50-7,00)              4,20
      Lymphocytes ...............  31,0 %        2,11 G/L       (1,00-4,00)              2,05
                                                                                         05/11/2021
      Glycémie à jeun ...........      0,98 g/L                 (0,70-1,10)              1,02
                                       5,44 mmol/L              (3,89-6,11)              5,66
      Triglycérides .............    * 1,82 g/L                 Inf. à 1,50              1,31
                                 soit  2,06 mmol/L              Inf. à 1,70
      CRP .......................      <1,0 mg/L                (<5,0)                   <1,0`),
    ).toEqual([
      'Hématies = 4520000 /mm3 [4000000..5200000]',
      'Leucocytes = 6.8 G/L [4..10]',
      'Polynucléaires neutrophiles = 58 %',
      'Polynucléaires neutrophiles = 3.94 G/L [1.5..7]',
      'Lymphocytes = 31 %',
      'Lymphocytes = 2.11 G/L [1..4]',
      'Glycémie à jeun = 0.98 g/L [0.7..1.1]',
      'Glycémie à jeun = 5.44 mmol/L [3.89..6.11]',
      'Triglycérides = 1.82 g/L [..1.5]',
      'Triglycérides = 2.06 mmol/L [..1.7]',
      'CRP = <1 mg/L [..5]',
    ]);
  });

  it('orders columns headed by months, and marks those headed by days without a year', () => {
    const row = 'Sodium   mmol/L   135-145   138         141';
    expect(read(`Test     Unit     Range     Sep 2023    Mar 2024\n${row}`)).toEqual([
      'Sodium = 141 mmol/L [135..145]',
    ]);
    expect(read(`Test     Unit     Range     30.12.      02.01.\n${row}`)).toEqual([
      expect.stringMatching(/^Sodium .* \?$/),
    ]);
  });

  it('takes the latest row of a flowsheet', () => {
    expect(
      read(`
      Date          Sodium     Potassium
                    mmol/L     mmol/L
      27/08/2024    141        4.4
      01/02/2023    138        4.0`),
    ).toEqual(['Sodium = 141 mmol/L', 'Potassium = 4.4 mmol/L']);
  });

  it('marks two numbers that no header tells apart', () => {
    expect(read('Sodium      138      141      mmol/L     135-145')).toEqual([
      'Sodium = 138 mmol/L [135..145] ?',
    ]);
  });
});
