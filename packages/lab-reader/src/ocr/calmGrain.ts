import { median, range } from 'd3-array';

import { type Raster, scaleSize } from '../pages/raster';
import { resize } from './resample';

const SAMPLES = 4000;
/** As a share of the paper's brightness. A camera's own noise stays well under this. */
const CALM_GRAIN = 0.035;
const RIPPLE_GRAINS = 1.8;
const SURROUNDINGS_PIXELS = 24;

/** How much the paper's brightness changes over a few pixels. Most of a picture is paper, so the median finds it. */
function grainOf({ data, width }: Raster): number {
  const changes = range(SAMPLES).map((sample) => {
    const at = Math.floor(((sample * Math.SQRT2) % 1) * data.length);
    const here = data[at] ?? 0;
    const near = data[at + 1 + (sample % 4) + width * (sample % 3)] ?? here;
    return Math.abs(here - near) / Math.max(here, near, 80);
  });
  return median(changes) ?? 0;
}

/** Flattens the moiré of a photographed screen, in which the detector loses whole lines. Print stands out beyond it. */
export async function calmGrain(grey: Raster): Promise<Raster> {
  const grain = grainOf(grey);
  if (grain < CALM_GRAIN) return grey;
  const { width, height } = grey;
  const ground = await resize(await resize(grey, scaleSize(grey, 1 / SURROUNDINGS_PIXELS)), {
    width,
    height,
  });
  const data = new Uint8Array(grey.data.length);
  for (let at = 0; at < data.length; at++) {
    const level = ground.data[at] ?? 0;
    const change = (grey.data[at] ?? 0) - level;
    const size = Math.abs(change) / (RIPPLE_GRAINS * grain * level + 1);
    data[at] = level + change * Math.min(1, Math.max(0, size - 0.8));
  }
  return { ...grey, data };
}
