import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { seededRandom } from '../../test/layouts/random';
import { photoOf, pngOf } from '../../test/pictures';
import { faded, highlighted, ruled, whiteOnColour, withRaisedPowers } from '../../test/pictures/markedSheets';
import { pdfOf, slipOf } from '../../test/sheet';
import { typed } from '../../test/typed';
import { readLabReport, readReport } from '../index';
import { problemOf } from './pageProblem';

const slip = slipOf([
  ['Test', 'Result', 'Unit', 'Reference range'],
  ['Platelets', '316', 'x10^9/L', '150 - 400'],
  ['MCV', '88', 'fL', '80 - 100'],
  ['Eosinophils', '5', '%', '1 - 6'],
  ['Creatinine', '0.92', 'mg/dl', '0.60 - 1.20'],
  ['eGFR', '>90', 'mL/min', '>59'],
]);
const ROWS = [
  { printedName: 'Platelets', value: 316, unit: 'x10^9/L', refLow: 150, refHigh: 400 },
  { printedName: 'MCV', value: 88, unit: 'fL', refLow: 80, refHigh: 100 },
  { printedName: 'Eosinophils', value: 5, unit: '%', refLow: 1, refHigh: 6 },
  { printedName: 'Creatinine', value: 0.92, unit: 'mg/dl', refLow: 0.6, refHigh: 1.2 },
  { printedName: 'eGFR', value: 90, comparator: '>', unit: 'mL/min', refLow: 59 },
];

const sheet = withRaisedPowers(slip);
const pdf = await pdfOf([sheet]);
const png = await pngOf(pdf, 0.19);
const marked = (mark: typeof faded) => pdfOf([mark(sheet, seededRandom(2))]);
const read = async (bytes: Promise<Uint8Array>) => readLabReport(await bytes, { threads: 1 });

describe('every unit, sign and lone digit is read', () => {
  it.each([
    [
      'small print in a grid',
      async () =>
        sharp(await pngOf(await marked(ruled), 0.19))
          .resize(409)
          .toBuffer(),
    ],
    ['a faded scan', async () => pngOf(await marked(faded), 0.145)],
    ['white on colour', async () => pngOf(await marked(whiteOnColour), 0.19)],
    ['a photo with highlighter', async () => photoOf(await marked(highlighted), { megapixels: 0.38 })],
    ['a photo of a screen', () => photoOf(pdf, { megapixels: 0.48, moire: true })],
  ])('from %s', async (_, picture) => {
    expect(await read(picture())).toMatchObject({ rows: ROWS, pages: [{ problem: null }] });
  });
});

describe('a picture says that it is', () => {
  it.each([
    ['blurred', () => sharp(png).blur(2).toBuffer()],
    ['too_small', () => sharp(png).resize(192).toBuffer()],
  ])('%s, and none of its rows goes unmarked', async (problem, picture) => {
    const { pages, rows } = await read(picture());
    expect(pages).toMatchObject([{ problem }]);
    expect(rows.filter(({ needsCheck }) => !needsCheck)).toEqual([]);
  });

  it('in another script, and keeps only the rows with a Latin abbreviation', () => {
    const [page] = typed(
      `
      TeMorJIo6uH     121    g/L       130-175
      TpoM6oNTbI      250    10^9/L    125-350
      KpεαtIvivn      78     umol/L    57-97
      (WBC)           6.1    10^9/L    3.5-9.5`,
      'ocr',
    );
    const problem = problemOf(page, 20);
    expect(problem).toBe('unknown_script');
    expect(readReport([{ ...page, problem }]).rows).toMatchObject([{ value: 6.1, code: '6690-2' }]);
  });

  it('sound, where its names are in Latin script and merely unknown', () => {
    const rows = ['Krwinki czerwone', 'Plytki krwi', 'Zelazo calkowite'].map(
      (name) => `${name.padEnd(20)}4.5   mmol/L   4.3-5.8`,
    );
    expect(problemOf(typed(rows.join('\n'), 'ocr')[0], 20)).toBeNull();
  });
});
