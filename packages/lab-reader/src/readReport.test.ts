import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { generateReport, pdfOf, reportPdf, scrambledOf, slipOf, tally } from '../test';
import { asOcr } from '../test/layouts';
import { pagesOf } from '../test/sheet';
import { rowsOf, typed } from '../test/typed';
import { analyteOf, entryByCode } from '@steadwell/catalogue/biomarkers';
import { readLabReport, readReport, type Report } from './index';

const GLUCOSE = { name: 'Glucose', value: '7.1', unit: 'mmol/L', range: '3.9-5.5' };

describe('a single result', () => {
  it('keeps the fraction after a decimal comma', () => {
    expect(rowsOf('Glucose 5,8 mmol/L 3,9-5,5')).toMatchObject([
      { value: 5.8, refLow: 3.9, refHigh: 5.5, flag: 'high', needsCheck: false },
    ]);
  });

  it('keeps the comparator of a result below the limit of detection', () => {
    expect(rowsOf('CRP <0.5 mg/L <5')).toMatchObject([
      { value: 0.5, comparator: '<', refLow: null, refHigh: 5, flag: 'normal', needsCheck: false },
    ]);
  });

  it('reads both limits of a range', () => {
    expect(rowsOf('WBC 6.1 /nl 4.0-9.5')).toMatchObject([
      { value: 6.1, refLow: 4, refHigh: 9.5, flag: 'normal' },
    ]);
  });

  it('leaves a one-sided range open', () => {
    expect(rowsOf('eGFR 52 >60')).toMatchObject([{ value: 52, refLow: 60, refHigh: null, flag: 'low' }]);
  });

  it('keeps what was printed beside the standard value, and lets the range convert alike', () => {
    const [row] = rowsOf('Glucose 90 mg/dL 70–99');
    expect(row).toMatchObject({ value: 90, unit: 'mg/dL', refLow: 70, refHigh: 99 });
    expect(row?.standard).toEqual({ value: expect.closeTo(5, 1), unit: 'mmol/L' });
    const { factor } = analyteOf(entryByCode(row!.code!)!, row!.unit)!.printedScale;
    expect([70 * factor, 99 * factor]).toEqual([expect.closeTo(3.9, 1), expect.closeTo(5.5, 1)]);
  });

  it('takes a share and a count of one kind of cell for two markers', () => {
    const [share, count] = rowsOf('Neutrophils 58 % 40-70\nNeutrophils 3.6 10^9/L 1.8-7.5');
    expect([share, count]).toMatchObject([
      { code: '770-8', refLow: 40, refHigh: 70, flag: 'normal' },
      { code: '751-8', refLow: 1.8, refHigh: 7.5, flag: 'normal' },
    ]);
  });

  it('converts urea and urea nitrogen by different factors', () => {
    expect(rowsOf('Urea 42 mg/dL\nBUN 14 mg/dL').map(({ standard }) => standard)).toEqual([
      { value: expect.closeTo(7, 1), unit: 'mmol/L' },
      { value: expect.closeTo(5, 1), unit: 'mmol/L' },
    ]);
  });
});

describe('a whole file', () => {
  it('gives each row its page and its place on that page', async () => {
    const filler = Array.from({ length: 30 }, (_, index) => ({ ...GLUCOSE, value: `4.${index + 10}` }));
    const report = await readLabReport(
      await reportPdf({ rows: [...filler, GLUCOSE], sampleDate: '2026-03-02' }),
    );
    const { page, box } = report.rows.at(-1)!;
    expect([report.sampleDate, report.rows.length, page]).toEqual(['2026-03-02', 31, 2]);
    expect([box.x * 595, box.y * 842, (box.x + box.width) * 595, box.height * 842].map(Math.round)).toEqual([
      40, 198, 496, 10,
    ]);
  });

  it('reads what a page shows where its text layer is nonsense', async () => {
    const slip = slipOf([['Investigation', 'Result', 'Unit', 'Reference interval'], Object.values(GLUCOSE)]);
    const { rows } = await readLabReport(await scrambledOf(await pdfOf([slip])), { threads: 1 });
    expect(rows).toMatchObject([{ printedName: 'Glucose', value: 7.1, unit: 'mmol/L', flag: 'high' }]);
  });
});

describe('generated reports', () => {
  const seeds = (from: number, count: number) => Array.from({ length: count }, (_, index) => from + index);

  async function score(from: number, count: number, read: (seed: number) => Report | Promise<Report>) {
    const batch = [];
    for (const seed of seeds(from, count)) batch.push({ ...generateReport(seed), report: await read(seed) });
    const wrongDates = batch.filter(({ report, sampleDate }) => report.sampleDate !== sampleDate).length;
    const total = { ...tally(batch), wrongDates };
    expect(total).toMatchObject({ silentlyWrong: [], wrongDates: 0 });
    return { right: total.right / total.rows, marked: total.marked / total.rows };
  }

  it('are read from placed words', async () => {
    const { right, marked } = await score(1, 200, (seed) => readReport(pagesOf(generateReport(seed).sheets)));
    expect(right).toBeGreaterThan(0.99);
    expect(marked).toBeLessThan(0.02);
  });

  it("are read through OCR's usual slips", async () => {
    const { right, marked } = await score(1001, 100, (seed) =>
      readReport(asOcr(pagesOf(generateReport(seed).sheets), seed)),
    );
    expect(right).toBeGreaterThan(0.98);
    expect(marked).toBeLessThan(0.05);
  });

  it('are read from real PDFs', async () => {
    const { right } = await score(2001, 20, async (seed) =>
      readLabReport(await pdfOf(generateReport(seed).sheets)),
    );
    expect(right).toBeGreaterThan(0.98);
  });
});

describe('any text at all', () => {
  const PIECES =
    `Glucose HbA1c Na Result: Range Previous Test Unit M: Negative soit bis a - – . , : ( ) < >= ≤ * H % ^ /
    mg/dL 10^9/L x 0 1 12 000 1.234 5,8 99999999999 1e9 12/01/2024 31.02.24 08:30 1:80 May ....`.split(/\s+/);
  const piece = fc.oneof(
    { weight: 8, arbitrary: fc.constantFrom(...PIECES) },
    { weight: 6, arbitrary: fc.constantFrom(' ', ' ', '    ', '\n', '\n~') },
    { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 4 }) },
  );

  it('gives well-formed rows or none', () => {
    const text = fc.array(piece, { maxLength: 150, size: 'max' }).map((pieces) => pieces.join(''));
    fc.assert(
      fc.property(text, fc.constantFrom('text', 'ocr'), (noise, source) => {
        for (const row of rowsOf(`Sodium   140   mmol/L   135-145\n${noise}`, source)) {
          const numbers = [row.value, row.refLow, row.refHigh, row.standard?.value ?? null];
          expect(numbers.every((number) => number === null || Number.isFinite(number))).toBe(true);
          expect(Object.values(row.box).every((share) => share >= 0 && share <= 1)).toBe(true);
          expect(row.value !== null || row.text !== null || row.needsCheck).toBe(true);
          expect(row.printedName).not.toBe('');
        }
      }),
      { seed: 4, numRuns: 600 },
    );
  });

  it.each(PIECES)('comes to an end on thousands of "%s"', (repeated) => {
    const texts = ['', ' ', '   ', '\n'].map((gap) => `${repeated}${gap}`.repeat(gap === '' ? 20_000 : 1000));
    expect(texts.flatMap((text) => readReport(typed(text)).rows)).toEqual([]);
  });
});
