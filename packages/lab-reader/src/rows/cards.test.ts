import { describe, expect, it } from 'vitest';

import { read } from '../../test/typed';

describe('cards and blocks', () => {
  it('reads the card after one that ends in an earlier result', () => {
    expect(
      read(`
      Sodium
      141 mmol/L
      (Expected: 136 - 145)
      Last time 139 mmol/L

      Potassium
      5.4 mmol/L
      (Expected: 3.5 - 5.1)`),
    ).toEqual(['Sodium = 141 mmol/L [136..145]', 'Potassium = 5.4 mmol/L [3.5..5.1]']);
  });

  it.each([
    '18 ng/mL\nNormal range: 30 - 150',
    'Your level is 18 ng/mL, which is low.\nThe normal range is 30 to 150 ng/mL.',
  ])('looks past a description for the name of "%s"', (result) => {
    expect(read(`Ferritin\nThis protein stores your iron\nfor later.\n${result}`)).toEqual([
      'Ferritin = 18 ng/mL [30..150]',
    ]);
  });

  it('parts cards that a wrapped name has put out of step', () => {
    expect(
      read(`
      Thyroid Stimulating               Haemoglobin
^     Hormone                           13.9 g/dL
      2.3 mIU/L                         Range: 13.0 - 17.0
      Range: 0.5 - 4.8`),
    ).toEqual(['Thyroid Stimulating Hormone = 2.3 mIU/L [0.5..4.8]', 'Haemoglobin = 13.9 g/dL [13..17]']);
  });

  it('marks a row whose range is only in a scale of tiers under its description', () => {
    expect(
      read(`
      Vitamin D                          44 nmol/L
      Keeps bones and muscles healthy.
         Low           Normal          High
^        < 50          50 - 175        > 175`),
    ).toEqual(['Vitamin D = 44 nmol/L ?']);
  });

  it('shares out a list of ranges by the names in it', () => {
    expect(
      read(`
      Bilirrubina direta: 0,21 mg/dL
      Bilirrubina indireta: 0,61 mg/dL
      Valores de referência: Direta: até 0,40 mg/dL
                             Indireta: até 0,80 mg/dL`),
    ).toEqual(['Bilirrubina direta = 0.21 mg/dL [..0.4]', 'Bilirrubina indireta = 0.61 mg/dL [..0.8]']);
  });

  it('reads a flagged value that is centred beside a name and its method', () => {
    expect(
      read(`
      Potassium
~                       H 5.4      3.5 - 5.1 mmol/L
~     Method: ISE`),
    ).toEqual(['Potassium = 5.4 mmol/L [3.5..5.1]']);
  });
});
