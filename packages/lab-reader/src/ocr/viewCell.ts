import type { Box } from '../pages/page';
import { decodeLetters, type Letter } from './decodeLetters';
import { centreOf, grow } from './frame';
import { blank, cut, type Grey, levelAt, rowOf } from './grey';
import type { Step } from './letterChances';
import { type Networks, STEP_PIXELS, STRIP_PIXELS } from './networks';
import { sampleAlong } from './resample';

/** How the picture itself, with nothing cleaned away, is drawn for the recogniser. */
export interface View {
  readonly emPixels: number;
  readonly emWidthPixels: number;
  /** The network was trained on strips padded with grey, and takes a short bare one for print on its side. */
  readonly paddedPixels: number;
}

const MARGIN_PIXELS = 8;
const SHOWN_MARGIN_EMS = 0.18;

function draw(page: Grey, box: Box, view: View): { strip: Grey; left: number; scale: number } {
  const scale = view.emWidthPixels / box.height;
  const width = Math.max(5, Math.ceil((box.width * scale + 2 * MARGIN_PIXELS) / STEP_PIXELS)) * STEP_PIXELS;
  const strip = blank(Math.max(width, view.paddedPixels), STRIP_PIXELS);
  const centre = centreOf(box);
  const left = centre.x - width / 2 / scale;
  // Beyond a narrow margin lie other cells and the table's rules, so plain paper is drawn there.
  const hidden = Math.max(0, Math.floor((box.x - SHOWN_MARGIN_EMS * box.height - left) * scale));
  const paper = levelAt(cut(page, grow(box, 0.3 * box.height, 0.15 * box.height)).data, 0.5);
  for (let y = 0; y < STRIP_PIXELS; y++) {
    const from = {
      x: left + (hidden + 0.5) / scale,
      y: centre.y + ((y + 0.5 - STRIP_PIXELS / 2) * box.height) / view.emPixels,
    };
    const row = rowOf(strip, y).fill(127).fill(paper, 0, width);
    sampleAlong({ ...page, channels: 1 }, from, { x: 1 / scale, y: 0 }, row.subarray(hidden, width - hidden));
  }
  return { strip, left, scale };
}

/** `box` is one em high. Thin strokes and points of small or faded print survive here that cleaning would lose. */
export function viewCell(page: Grey, box: Box, view: View, networks: Networks): Promise<Step[]> {
  return networks.recognise(draw(page, box, view).strip);
}

/** The letters' places are on the page. */
export async function readCell(page: Grey, box: Box, view: View, networks: Networks): Promise<Letter[]> {
  const { strip, left, scale } = draw(page, box, view);
  const steps = await networks.recognise(strip);
  return decodeLetters(steps, strip.width / steps.length).map((letter) => ({
    ...letter,
    x: left + letter.x / scale,
  }));
}
