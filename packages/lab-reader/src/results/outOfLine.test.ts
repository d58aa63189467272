import { describe, expect, it } from 'vitest';

import { read } from '../../test/typed';

const TABLE = `
      Test                         Result      Unit         Reference
      Ferritin                     88          ng/mL        30 - 400
      Sodium                       140         mmol/L       135 - 145`;

const readBelowTable = (text: string) => read(TABLE + text).slice(2);

describe('numbers around a table of results', () => {
  it('trusts an unknown test that is set like the others', () => {
    expect(
      readBelowTable(`
      Zonulin                      41          ng/mL
      Borrelia screen              <0.90       index`),
    ).toEqual(['Zonulin = 41 ng/mL', 'Borrelia screen = <0.9 index']);
  });

  it('marks a number without a range that is set otherwise', () => {
    expect(
      readBelowTable(`

      Population mean: 96 ng/mL

      Glucose                      126 mg/dL`),
    ).toEqual(['Population mean = 96 ng/mL ?', 'Glucose = 126 mg/dL ?']);
  });

  it('leaves out what is said about the assay', () => {
    expect(
      readBelowTable(`
      Limit of detection: 0.5 ng/mL
      Analytical sensitivity       0.2         ng/mL`),
    ).toEqual([]);
  });

  it('leaves out tables of targets and doses, and reads on after them', () => {
    expect(
      readBelowTable(`

      Therapeutic goals
      HbA1c                        < 7.0       %

      Medication                   Dose        Frequency
      Insulin glargine             100 U/mL    at night
      Potassium                    4.1         mmol/L       3.5 - 5.1`),
    ).toEqual(['Potassium = 4.1 mmol/L [3.5..5.1]']);
  });

  it('gives no rows for a list of medicines that are named like tests', () => {
    expect(
      read(`
      Medication        Dose          Route
      Glucose           50 g/L        infusion`),
    ).toEqual([]);
  });

  it('marks both values of a test that is printed twice', () => {
    expect(
      read(`${TABLE}
      Ferritin                     52          ng/mL        30 - 400`),
    ).toEqual([
      'Ferritin = 88 ng/mL [30..400] ?',
      'Sodium = 140 mmol/L [135..145]',
      'Ferritin = 52 ng/mL [30..400] ?',
    ]);
  });

  it('does not take a cut-off for the result', () => {
    expect(
      read(`
      Test              Result        Cutoff      Unit       Reference
      Amphetamines      Negative      500         ng/mL
      Sodium            140                       mmol/L     135 - 145`)[0],
    ).toMatch(/^Amphetamines = Negative/);
  });
});
