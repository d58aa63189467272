import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { glucoseHeic, photoOf, pngOf, scanOf, scrambledOf } from '../../test/pictures';
import { linesOf } from '../../test/pictures/linesOf';
import { pdfOf, slipOf } from '../../test/sheet';
import { type PageOptions, type PagePicture, readPages } from '../pages';

const CELLS = [
  ['Investigation', 'Result', 'Unit', 'Reference interval'],
  ['Glucose', '7.1', 'mmol/L', '3.9-5.5'],
  ['Reactive protein', '<0.5', 'mg/L', '<5'],
  ['Base excess', '-2.4', 'mmol/L', '>-3.0'],
  ['Basophils', '0', '%', '0-2'],
  ['Eosinophils', '1', '%', '1-6'],
];
const LINES = CELLS.map((cells) => cells.join(' '));

const pdf = await pdfOf([slipOf(CELLS)]);
const png = await pngOf(pdf, 0.24);

const read = async (bytes: Uint8Array, options?: PageOptions) =>
  (await readPages(bytes, { threads: 1, ...options }))[0]!;

describe('a photo', () => {
  it.each([
    ['on its side', { seed: 2, degrees: 97 }],
    ['upside down', { seed: 3, degrees: 176 }],
    ['of a curled sheet', { seed: 4, curl: 0.02 }],
  ])('%s gives level rows, with every sign and lone digit', async (_, shot) => {
    expect(linesOf(await read(await photoOf(pdf, { ...shot, megapixels: 0.43 })))).toEqual(LINES);
  });

  it('has plumb columns, and a picture with ink where its words are', async () => {
    const pictures: PagePicture[] = [];
    const page = await read(await photoOf(pdf, { seed: 5, degrees: -9, megapixels: 0.43 }), {
      onPicture: (one) => pictures.push(one),
    });
    const [top, foot] = ['Investigation', 'Eosinophils'].map((text) =>
      page.words.find((word) => word.text === text)!,
    );
    expect(Math.abs(top!.x - foot!.x)).toBeLessThan(0.3 * top!.height);

    const scaled = (length: number) => Math.round((length * pictures[0]!.width) / page.width);
    const contrastAt = async (y: number) => {
      const box = {
        left: scaled(top!.x),
        top: scaled(y),
        width: scaled(top!.width),
        height: scaled(top!.height),
      };
      return (await sharp(await sharp(pictures[0]!.jpeg).extract(box).toBuffer()).stats()).channels[0]!.stdev;
    };
    expect(await contrastAt(top!.y)).toBeGreaterThan(5 * (await contrastAt(top!.y - 1.1 * top!.height)));
  });

  it('in HEIC is recognised by its content', async () => {
    expect(linesOf(await read(await glucoseHeic()))).toContain('Glucose 7.1 mmol/L 3.9-5.5');
  });

  it('is mirrored back as its EXIF tag says', async () => {
    const mirrored = await sharp(png).flop().withMetadata({ orientation: 2 }).jpeg().toBuffer();
    expect(linesOf(await read(mirrored))).toEqual(LINES);
  });

  it.each([
    [1, 1],
    [300, 200],
  ])('of nothing, %i by %i pixels, has no words', async (width, height) => {
    const blank = await sharp({ create: { width, height, channels: 3, background: '#ccc' } })
      .png()
      .toBuffer();
    expect((await read(blank, { onPicture: () => undefined })).words).toEqual([]);
  });
});

describe('a screenshot', () => {
  it('is read in white on a transparent ground', async () => {
    const { data, info } = await sharp(png).greyscale().negate().raw().toBuffer({ resolveWithObject: true });
    const { width, height } = info;
    const white = sharp({ create: { width, height, channels: 3, background: 'white' } });
    const transparent = await white
      .joinChannel(data, { raw: { width, height, channels: 1 } })
      .png()
      .toBuffer();
    expect(linesOf(await read(transparent))).toEqual(LINES);
  });

  it('is read to the foot of a long scroll in dark mode', async () => {
    const tall = await sharp(png).extend({ top: 2600, background: 'white' }).toBuffer();
    expect(linesOf(await read(await sharp(tall).linear(-0.8, 230).toBuffer()))).toEqual(LINES);
  });
});

describe('a PDF', () => {
  it('with a scrambled text layer gives what it shows', async () => {
    expect(linesOf(await read(await scrambledOf(pdf)))).toEqual(LINES);
  });

  it('with a typed header over a scanned body gives both, and the header exactly', async () => {
    const mixed = await PDFDocument.load(await scanOf(pdf, 0.5));
    mixed.getPage(0).drawText('Größe São João', { x: 30, y: 120, size: 10 });
    expect(linesOf(await read(await mixed.save()))).toEqual(['Größe São João', ...LINES]);
  });

  it('that is a strip with one row, cut from a scan, gives that row', async () => {
    const strip = await scanOf(await pdfOf([slipOf([['Sodium', '140', 'mmol/L', '135-145']])]), 0.08);
    expect(linesOf(await read(strip))).toEqual(['Sodium 140 mmol/L 135-145']);
  });

  it('is read from its picture on a thorough attempt', async () => {
    const page = await read(pdf, { thorough: true });
    expect([page.source, linesOf(page)]).toEqual(['ocr', LINES]);
  });
});
