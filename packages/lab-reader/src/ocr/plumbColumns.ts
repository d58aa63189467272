import { cross, greatest, range, sum } from 'd3-array';

import { boxAround, centreOf, type Mapping } from './frame';
import type { Point } from './grey';

/** Columns lean by `shear` at the page's centre, and spread by `fan` for each pixel downwards. */
interface Lean {
  readonly shear: number;
  readonly fan: number;
}

const UPRIGHT: Lean = { shear: 0, fan: 0 };
const MAX_SHEAR = 0.24;
/** How much wider the text may be at its foot than at its middle. */
const MAX_SPREAD = 0.24;
const COARSE_STEPS = 24;
const FINE_STEPS = 6;
const COARSE_EMS = 0.7;
const FINE_EMS = 0.35;
/** A few edges line up by chance at some lean or other. */
const MIN_GAIN = 1.1;

function plumb({ x, y }: Point, { shear, fan }: Lean): number {
  return (x - shear * y) / Math.max(0.5, 1 + fan * y);
}

/** Grows with the number of pairs of edges that lie within about `tolerance` of one vertical. */
function alignment(edges: readonly Point[], lean: Lean, tolerance: number): number {
  const places = new Float64Array(edges.map((edge) => plumb(edge, lean) / tolerance)).sort();
  let score = edges.length;
  for (let i = 1; i < places.length; i++) {
    for (let j = i - 1; j >= 0; j--) {
      const apart = (places[i] ?? 0) - (places[j] ?? 0);
      if (apart >= 1) break;
      score += 1 - apart * apart;
    }
  }
  return score;
}

function around(centre: Lean, reach: Lean, steps: number): Lean[] {
  const shares = range(-steps, steps + 1).map((step) => step / steps);
  return cross(shares, shares, (a, b) => ({
    shear: centre.shear + a * reach.shear,
    fan: centre.fan + b * reach.fan,
  }));
}

function findLean(sides: readonly (readonly Point[])[], radius: number, em: number): Lean {
  const score = (lean: Lean, ems: number): number => {
    // Of leans that do equally well, as with a single column, the mildest wins.
    const mildness = 1 - 0.2 * Math.abs(lean.shear) - 0.3 * Math.abs(lean.fan * radius);
    return mildness * sum(sides, (edges) => alignment(edges, lean, ems * em));
  };
  const reach = { shear: MAX_SHEAR, fan: MAX_SPREAD / radius };
  const rough = greatest(around(UPRIGHT, reach, COARSE_STEPS), (lean) => score(lean, COARSE_EMS)) ?? UPRIGHT;
  const step = { shear: (1.5 * reach.shear) / COARSE_STEPS, fan: (1.5 * reach.fan) / COARSE_STEPS };
  const best = greatest(around(rough, step, FINE_STEPS), (lean) => score(lean, FINE_EMS)) ?? UPRIGHT;
  return score(best, FINE_EMS) > MIN_GAIN * score(UPRIGHT, FINE_EMS) ? best : UPRIGHT;
}

/** Moves points sideways until the starts and ends of as many cells as possible lie under one another. */
export function plumbColumns(starts: readonly Point[], ends: readonly Point[], em: number): Mapping {
  const text = boxAround([...starts, ...ends]);
  const centre = centreOf(text);
  const centred = ({ x, y }: Point): Point => ({ x: x - centre.x, y: y - centre.y });
  const lean = findLean([starts.map(centred), ends.map(centred)], Math.max(text.width, text.height) / 2, em);
  return {
    toPage: (point) => ({ x: plumb(centred(point), lean), y: point.y - centre.y }),
    toPicture: ({ x, y }) => ({
      x: centre.x + x * Math.max(0.5, 1 + lean.fan * y) + lean.shear * y,
      y: centre.y + y,
    }),
  };
}
