import type { Box, Page, PageOptions, PagePicture, PlacedWord } from '../pages/page';
import { edit, encodeJpeg, type Raster, scaleFor, toRaster } from '../pages/raster';
import { lookAgain } from '../secondLook/lookAgain';
import { problemOf } from '../secondLook/pageProblem';
import { calmGrain } from './calmGrain';
import { withoutRepeats } from './dropSmudges';
import { findLines } from './findLines';
import { type Frame, frameOf, grow, isWithin, turning } from './frame';
import { networksFor } from './networks';
import { readLine } from './readLine';
import { resample } from './resample';
import { type Layout, straighten } from './straighten';

export interface PictureOfPage {
  readonly number: number;
  readonly raster: Raster;
  /** Words that a text layer gives exactly, in the raster's pixels. They replace what OCR sees there. */
  readonly known: readonly PlacedWord[];
}

const DETECTION_MEGAPIXELS = { quick: 1, thorough: 2.5 };
const WORKING_EM_PIXELS = 32;
const MAX_WORKING_MEGAPIXELS = 12;
const SHOWN_EM_PIXELS = 24;
/** Under this, a decimal point is a single pale pixel. */
const COARSE_EM_PIXELS = 15;

function frameAt(layout: Layout, emPixels: number): Frame {
  const scale = Math.min(emPixels / layout.em, scaleFor(layout.view, MAX_WORKING_MEGAPIXELS));
  return frameOf(layout.mapping, layout.view, scale);
}

function withoutText({ width, height }: Raster): Layout {
  return {
    mapping: turning(0),
    view: { x: 0, y: 0, width, height },
    lines: [],
    em: Math.max(width, height) / 70,
  };
}

function inFrame(box: Box, view: Box, scale: number): Box {
  const [x, y] = [(box.x - view.x) * scale, (box.y - view.y) * scale];
  return { x, y, width: box.width * scale, height: box.height * scale };
}

/** Leaves out a header stamped upright on a scan that lies on its side. */
function placeKnown(words: readonly PlacedWord[], frame: Frame): PlacedWord[] {
  return words.flatMap((word) => {
    const start = frame.toPage(word);
    const end = frame.toPage({ x: word.x + word.width, y: word.y });
    const width = end.x - start.x;
    return width > Math.abs(end.y - start.y)
      ? [{ ...word, ...start, width, height: word.height * frame.scale }]
      : [];
  });
}

async function show({ number, raster }: PictureOfPage, layout: Layout): Promise<PagePicture> {
  const shown = await resample(raster, frameAt(layout, SHOWN_EM_PIXELS));
  return { number, width: shown.width, height: shown.height, jpeg: await encodeJpeg(shown) };
}

/** Reads a photo, a scan or a screenshot. */
export async function readPicture(picture: PictureOfPage, options: PageOptions): Promise<Page> {
  const { thorough = false, onPicture } = options;
  const networks = networksFor(options);
  const grey = await calmGrain(await toRaster(edit(picture.raster).greyscale()));
  const megapixels = DETECTION_MEGAPIXELS[thorough ? 'thorough' : 'quick'];
  const layout = (await straighten(grey, megapixels, networks)) ?? withoutText(grey);

  const frame = frameAt(layout, WORKING_EM_PIXELS);
  const boxes = layout.lines.map((box) => inFrame(box, layout.view, frame.scale));
  const straight = await resample(grey, frame);
  const { lines, inked } = findLines(straight, boxes);
  const look = { picture: straight, networks, isCoarse: layout.em < COARSE_EM_PIXELS };
  const [read] = await Promise.all([
    // The longest go first, so that the threads finish together.
    Promise.all(lines.toSorted((a, b) => b.width - a.width).map((line) => readLine(line, look))),
    onPicture && show(picture, layout).then(onPicture),
  ]);

  const known = placeKnown(picture.known, frame);
  const covered = known.map((word) => grow(word, 0.3 * word.height, 0));
  const seen = withoutRepeats(read.flat()).filter((word) => !isWithin(covered, word));
  const { width, height } = frame;
  const first: Page = { number: picture.number, width, height, source: 'ocr', words: [...known, ...seen] };
  const page = inked
    ? await lookAgain(first, { ...look, inked, known, rereadsAll: thorough || look.isCoarse })
    : first;
  return { ...page, problem: problemOf(page, layout.em) };
}
