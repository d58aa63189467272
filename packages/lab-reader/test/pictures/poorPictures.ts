import sharp from 'sharp';

import { generateReport } from '../layouts';
import { type Random, seededRandom } from '../layouts/random';
import { pdfOf, type Sheet } from '../sheet';
import { pngOf } from './flatPictures';
import { faded, highlighted, ruled, whiteOnColour, withRaisedPowers } from './markedSheets';
import { photoOf } from './photoOf';

/** The size of a picture in which the sheet's rows are this many pixels high. */
function megapixelsFor({ runs }: Sheet, emPixels: number) {
  const sizes = runs.map((run) => run.size!).sort((a, b) => a - b);
  return (595 * 842 * (emPixels / sizes[sizes.length >> 2]!) ** 2) / 1e6;
}

async function scan(sheet: Sheet, emPixels: number, random: Random) {
  const picture = sharp(await pngOf(await pdfOf([sheet]), 4 * megapixelsFor(sheet, emPixels)));
  return picture
    .rotate(random.between(-0.8, 0.8), { background: 'white' })
    .resize((await picture.metadata()).width >> 1)
    .jpeg({ quality: random.pick([70, 90]) })
    .toBuffer();
}

async function photo(
  sheet: Sheet,
  emPixels: number,
  random: Random,
  shot: Parameters<typeof photoOf>[1] = {},
) {
  const seed = Math.round(random.between(0, 1e6));
  return photoOf(await pdfOf([sheet]), { seed, megapixels: 1.4 * megapixelsFor(sheet, emPixels), ...shot });
}

const MAKERS = {
  'small print': (sheet, random) => scan(ruled(sheet), random.between(9.5, 12), random),
  'faded ink': (sheet, random) => scan(faded(sheet, random), random.between(12, 18), random),
  'white on colour': (sheet, random) => scan(whiteOnColour(sheet, random), random.between(13, 20), random),
  highlighter: (sheet, random) => photo(highlighted(sheet, random), random.between(16, 24), random),
  moiré: (sheet, random) => photo(sheet, random.between(18, 26), random, { moire: true }),
  'curl and folds': (sheet, random) =>
    photo(sheet, random.between(15, 24), random, { curl: random.between(0, 0.025), folds: 0.02 }),
} satisfies Record<string, (sheet: Sheet, random: Random) => Promise<Uint8Array>>;

/** What real photos, scans and screenshots suffer from. */
export const FAULTS = Object.keys(MAKERS) as (keyof typeof MAKERS)[];

/** A picture of a made-up report of one page, and what it says. Without a fault, it is an ordinary photo. */
export async function pictureOf(seed: number, fault?: (typeof FAULTS)[number]) {
  const random = seededRandom(seed);
  for (;;) {
    const { sheets, answers } = generateReport(Math.round(random.between(0, 1e9)));
    if (sheets.length > 1) continue;
    const sheet = withRaisedPowers({ ...sheets[0]!, serif: random.chance(0.3) });
    return {
      bytes: await (fault ? MAKERS[fault](sheet, random) : photo(sheet, random.between(16, 28), random)),
      answers,
    };
  }
}
