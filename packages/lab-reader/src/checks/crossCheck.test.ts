import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { typed } from '../../test/typed';
import { DOUBTS } from '../doubts';
import { readReport } from '../readReport';

const RED_CELLS = `
Hemoglobin   14.2   g/dL      12.0-16.0
Hematocrit   42.6   %         36.0-46.0
RBC          4.73   10^12/L   4.00-5.20
MCV          90.1   fL        80.0-100.0
MCH          30.0   pg        27.0-33.0
MCHC         33.3   g/dL      32.0-36.0`;
const DIFFERENTIAL = `
Neutrophils  58  %  40-70
Lymphocytes  31  %  20-45
Monocytes    7   %  2-10
Eosinophils  3   %  1-6
Basophils    1   %  0-2`;
const LIPIDS = 'Cholesterol  5.2  mmol/L\nHDL  54  mg/dL\nNon-HDL cholesterol  3.8  mmol/L';
const BILIRUBIN = 'Total bilirubin  0.9  mg/dL\nDirect bilirubin  0.2  mg/dL\nIndirect bilirubin  0.7  mg/dL';
const PROTEINS = 'Total protein  72  g/L\nAlbumin  43  g/L\nGlobulin  29  g/L';

/** The marked rows with their reasons, after OCR has said this about some words. */
function marksIn(text: string, unsure?: Record<string, object>) {
  const pages = typed(text, unsure ? 'ocr' : 'text').map((page) => ({
    ...page,
    words: page.words.map((word) => ({ ...word, ...unsure?.[word.text] })),
  }));
  const marked = readReport(pages).rows.filter(({ needsCheck }) => needsCheck);
  return Object.fromEntries(marked.map((row) => [row.printedName, row.checkReasons]));
}

describe('results that follow from one another', () => {
  it.each([
    ['RBC', RED_CELLS, '4.73', '4.13', 'redCellsDisagree'],
    ['MCV', RED_CELLS, '90.1', '80.1', 'redCellsDisagree'],
    ['Neutrophils', DIFFERENTIAL, '58', '68', 'whiteCellsDisagree'],
    ['Non-HDL cholesterol', LIPIDS, '3.8', '3.3', 'lipidsDisagree'],
    ['Total bilirubin', BILIRUBIN, '0.9', '0.4', 'bilirubinDisagrees'],
    ['Globulin', PROTEINS, '29', '23', 'proteinsDisagree'],
  ] as const)('mark %s alone where it breaks the sum', (name, text, right, wrong, doubt) => {
    expect(marksIn(text)).toEqual({});
    expect(marksIn(text.replace(right, wrong))).toEqual({ [name]: [DOUBTS[doubt]] });
  });

  it('blame the number that OCR was least sure of', () => {
    expect(Object.keys(marksIn(DIFFERENTIAL.replace('31', '21'), { 21: { confidence: 0.9 } }))).toEqual([
      'Lymphocytes',
    ]);
  });

  it('clear doubt about digits only where every rival would break the sum', () => {
    const unsure = (rivals: string[]) => marksIn(RED_CELLS, { '4.73': { confidence: 0.6, rivals } });
    expect(unsure(['4.13', '473'])).toEqual({});
    expect(unsure(['4.13', '4.72'])).toEqual({ RBC: [DOUBTS.weakPrint] });
    expect(unsure(['<4.73'])).toEqual({ RBC: [DOUBTS.weakPrint] });
  });

  it('clear no doubt about a range or a unit', () => {
    expect(
      marksIn(RED_CELLS, { '4.00-5.20': { confidence: 0.6, rivals: [] }, fL: { isInferred: true } }),
    ).toEqual({
      RBC: [DOUBTS.weakPrint],
      MCV: [DOUBTS.inferredUnit],
    });
  });

  it('are not compared across samples', () => {
    const [total, ...others] = PROTEINS.replace('72', '62').split('\n');
    expect(
      marksIn(`Collected: 2025-01-20\n${total}\n===\nCollected: 2025-06-20\n${others.join('\n')}`),
    ).toEqual({});
  });

  it('agree in any true blood count, however it is rounded', () => {
    const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
    fc.assert(
      fc.property(
        between(2, 6.5),
        between(60, 115),
        between(28, 37),
        fc.nat(1),
        (count, volume, density, decimals) => {
          const share = (count * volume) / 10;
          const text = RED_CELLS.replace(
            /(?<= )[\d.]+(?= )/g,
            (printed) =>
              ({
                '14.2': ((share * density) / 100).toFixed(1),
                '42.6': share.toFixed(decimals),
                '4.73': count.toFixed(decimals + 1),
                '90.1': volume.toFixed(decimals),
                '30.0': ((volume * density) / 100).toFixed(decimals),
                '33.3': density.toFixed(decimals),
              })[printed],
          );
          expect(Object.values(marksIn(text)).flat()).not.toContain(DOUBTS.redCellsDisagree);
        },
      ),
      { seed: 3, numRuns: 60 },
    );
  });
});
