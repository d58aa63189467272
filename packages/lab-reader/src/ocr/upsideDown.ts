import { sort, sum } from 'd3-array';

import type { Raster } from '../pages/raster';
import type { Letter } from './decodeLetters';
import { turning } from './frame';
import { findLines } from './findLines';
import { blank, type Grey, rowOf } from './grey';
import type { Networks } from './networks';
import { readStrip } from './readStrip';
import { sampleAlong } from './resample';
import { EMS_PER_THICKNESS, type Spine } from './spines';

const EM_PIXELS = 32;
const SAMPLE_EMS = 6;
const SAMPLES_A_ROUND = 2;
const MAX_ROUNDS = 6;
/** In letters read with certainty. */
const CLEAR_LEAD = 8;

/** The start of a line, with an em of paper all round. */
function sampleOf(picture: Raster, spine: Spine, angle: number): Grey {
  const em = spine.thickness * EMS_PER_THICKNESS;
  const ems = Math.min(SAMPLE_EMS, (spine.end.x - spine.start.x) / em);
  const sample = blank(Math.round((ems + 2) * EM_PIXELS), 3 * EM_PIXELS);
  const { toPicture } = turning(angle);
  const slope = (spine.end.y - spine.start.y) / (spine.end.x - spine.start.x);
  const step = toPicture({ x: em / EM_PIXELS, y: (slope * em) / EM_PIXELS });
  for (let row = 0; row < sample.height; row++) {
    const from = { x: spine.start.x - em, y: spine.start.y + (row / EM_PIXELS - 1.5 - 2 * slope) * em };
    sampleAlong(picture, toPicture(from), step, rowOf(sample, row));
  }
  return sample;
}

async function legibility(sample: Grey, networks: Networks): Promise<number> {
  const box = { x: EM_PIXELS, y: EM_PIXELS, width: sample.width - 2 * EM_PIXELS, height: EM_PIXELS };
  const lines = await Promise.all(
    findLines(sample, [box]).lines.map((line) => readStrip(line, line.ink, networks)),
  );
  // These read as well one way up as the other.
  const telling = (letter: Letter): boolean => /[^01689HINOSXZlnosuxzdpbq\W]/.test(letter.text);
  return sum(lines.flat().filter(telling), (letter) => letter.confidence ** 4);
}

/** Reads a few words both ways up, and more of them until one way is clearly the better. */
export async function isUpsideDown(
  picture: Raster,
  spines: readonly Spine[],
  angle: number,
  networks: Networks,
): Promise<boolean> {
  const longest = sort(spines, (spine) => Math.abs((spine.end.x - spine.start.x) / spine.thickness - 25));
  const leadOf = async (spine: Spine): Promise<number> => {
    const sample = sampleOf(picture, spine, angle);
    const turned = { ...sample, data: sample.data.toReversed() };
    const [asIs, overturned] = await Promise.all([
      legibility(sample, networks),
      legibility(turned, networks),
    ]);
    return overturned - asIs;
  };
  let lead = 0;
  for (let round = 0; round < MAX_ROUNDS && Math.abs(lead) < CLEAR_LEAD; round++) {
    const batch = longest.slice(round * SAMPLES_A_ROUND, (round + 1) * SAMPLES_A_ROUND);
    lead += sum(await Promise.all(batch.map(leadOf)));
  }
  return lead > 0;
}
