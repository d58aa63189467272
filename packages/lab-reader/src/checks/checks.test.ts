import { describe, expect, it } from 'vitest';

import { read, rowsOf, typed } from '../../test/typed';
import { readReport } from '../readReport';
import { DOUBTS } from '../doubts';

const SOUND_ROWS = `
Sodium        140      mmol/L     135-145
Chloride      101      mmol/L     98-107
`;

describe('a row is marked', () => {
  it.each([
    ['implausible', 'Potassium     42.0     mmol/L     3.5-5.1'],
    ['unitMisfit', 'Potassium     4.2      U/L        3.5-5.1'],
    ['unitMisfit', 'Platelets 250 KaL (Normal 150-450)'],
    ['noUnit', 'Potassium     4.2                 3.5-5.1'],
    ['flagDisagrees', 'Potassium     4.2 H    mmol/L     3.5-5.1'],
    ['oddRange', 'Potassium     4.2      mmol/L     35-5.1'],
    ['unreadRange', 'Potassium     4.2      mmol/L     3.5.5.1'],
    ['unreadValue', 'Potassium              mmol/L     3.5-5.1'],
    ['unreadValue', 'Potassium     4.?      mmol/L     3.5-5.1'],
    ['signOrFlag', 'Potassium     > 5.4    mmol/L     3.5-5.1'],
    ['noName', '\n\n\n              4.2      mmol/L     3.5-5.1'],
  ] as const)('as %s', (doubt, line) => {
    const rows = rowsOf(SOUND_ROWS + line);
    expect(rows.map(({ checkReasons }) => checkReasons)).toEqual([[], [], [DOUBTS[doubt]]]);
    expect(rows.map(({ needsCheck }) => needsCheck)).toEqual([false, false, true]);
  });

  it('where its line has another date than the sample', () => {
    const rows = rowsOf(`
      Collected: 19 Mar 2024
      19-Mar-2024   Sodium    140   mmol/L   135-145
      02-Jan-2023   Sodium    137   mmol/L   135-145`);
    expect(rows.map(({ checkReasons }) => checkReasons)).toEqual([[], [DOUBTS.otherDate]]);
  });

  it('where a blood test may have been taken for a urine test', () => {
    const rows = rowsOf('URINALYSIS\nGlucose  100  mg/dL  0-15\nSUNDRIES\nGlucose  95  mg/dL  70-99');
    expect(rows.map(({ checkReasons }) => checkReasons)).toEqual([[], [DOUBTS.mayBeBlood]]);
  });

  it('where nothing shows whether a comma marks decimals or thousands', () => {
    expect(rowsOf('Zorbulin   1,250   mg/L   1,100-1,900')[0]?.checkReasons).toEqual([
      DOUBTS.ambiguousNumber,
    ]);
  });
});

describe('a row from a picture is marked', () => {
  it.each([
    ['lostPoint', 'CRP           23       mg/L       0.0-5.0'],
    ['oddRange', 'Potassium     4.2      mmol/L     3.5-51'],
    ['oddRange', 'Neutrophils   3.5      K/uL       18-78'],
    ['unreadRange', 'CRP           2.3      mg/L'],
    ['unreadRange', 'HDL           42       mg/dL      VO'],
    ['unknownUnit', 'Zorbulin      2.3      xq/L       1.0-5.0'],
    ['flagMissing', 'ALT           61 H     U/L        0-41\nCreatinine    6.66     mg/dL      0.50-1.10'],
  ] as const)('as %s, which the same text in a PDF is not', (doubt, line) => {
    expect(rowsOf(SOUND_ROWS + line, 'ocr').at(-1)?.checkReasons).toEqual([DOUBTS[doubt]]);
    expect(rowsOf(SOUND_ROWS + line, 'text').at(-1)?.checkReasons).toEqual([]);
  });

  it('where OCR was unsure of its value', () => {
    const pages = typed(SOUND_ROWS, 'ocr').map((page) => ({
      ...page,
      words: page.words.map((word) => ({ ...word, confidence: word.text === '101' ? 0.6 : 0.95 })),
    }));
    expect(readReport(pages).rows.map(({ checkReasons }) => checkReasons)).toEqual([[], [DOUBTS.weakPrint]]);
  });

  it('where its picture is too blurred to trust, but not for its neighbours alone', () => {
    const [page] = typed(`${SOUND_ROWS}ALT  21  U/L  0-41\nAST  22  U/L  0-40`, 'ocr').map((each) => ({
      ...each,
      words: each.words.map((word) => ({
        ...word,
        confidence: /^(101|21|22)$/.test(word.text) ? 0.6 : 0.95,
      })),
    }));
    expect(readReport([{ ...page, problem: 'blurred' }]).rows[0]?.checkReasons).toEqual([DOUBTS.poorPage]);
    expect(readReport([page]).rows[0]?.checkReasons).toEqual([]);
  });

  it("where a card's value is missing, and not given the end of its bar", () => {
    const card = 'Potassium\nNormal range: 3.5 - 5.1 mmol/L\n\n   3.5        5.1';
    expect(read(`${SOUND_ROWS}\n${card}`, 'ocr').at(-1)).toBe('Potassium = mmol/L [3.5..5.1] ?');
  });

  it('only where a slip leaves doubt', () => {
    expect(
      read(
        `
        Creatinine    O .86    mg/d1      0.6O-1.20
        Sodium        14O      mmo1/L     135   145
        Urea          5.,1     mmol/L     2,5-7,8
        WBC           6.1      X10~9/L    4.0 -11.0
        TSH           3.775    mIU/L      0,270-4.200`,
        'ocr',
      ),
    ).toEqual([
      'Creatinine = 0.86 mg/dL [0.6..1.2]',
      'Sodium = 140 mmol/L [135..145]',
      'Urea = 5.1 mmol/L [2.5..7.8]',
      'WBC = 6.1 x10^9/L [4..11]',
      'TSH = 3.775 mIU/L [0.27..4.2]',
    ]);
  });
});
