import { cross, extent, range } from 'd3-array';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { chain } from './frame';
import type { Point } from './grey';
import { levelRows } from './levelRows';
import { plumbColumns } from './plumbColumns';
import { EMS_PER_THICKNESS } from './spines';

const EM = 10;
const ROWS = range(-130, 130, 13);
const CELLS = [
  [-280, 120],
  [-30, 25],
  [80, 45],
  [200, 75],
] as const;

const within = (limit: number) => fc.integer({ min: -100, max: 100 }).map((share) => (share * limit) / 100);

function spread(values: number[]) {
  const [low = 0, high = 0] = extent(values);
  return high - low;
}

it('levels the rows and plumbs the columns of a tight table, in any perspective and with a curl', () => {
  fc.assert(
    fc.property(within(3e-4), within(3e-4), within(0.08), within(12), (yaw, pitch, shear, curl) => {
      const seen = (x: number, y: number): Point => {
        const depth = 1 + yaw * x + pitch * y;
        return { x: (x + shear * y) / depth, y: (y + curl * ((x + 280) / 560) ** 3) / depth };
      };
      const spines = cross(ROWS, CELLS, (y, [x, width]) => ({
        joints: range(x + 11, x + width - 10, 22).map((at) => seen(at, y)),
        start: seen(x, y),
        end: seen(x + width, y),
        thickness: EM / EMS_PER_THICKNESS,
      }));
      const level = levelRows(spines);
      const side = (end: 'start' | 'end') => spines.map((spine) => level.toPage(spine[end]));
      const { toPage, toPicture } = chain(level, plumbColumns(side('start'), side('end'), EM));

      for (const y of ROWS) expect(spread(CELLS.map(([x]) => toPage(seen(x, y)).y))).toBeLessThan(0.3 * EM);
      for (const [x] of CELLS) expect(spread(ROWS.map((y) => toPage(seen(x, y)).x))).toBeLessThan(0.4 * EM);
      const corner = seen(200, 100);
      expect(toPicture(toPage(corner)).y).toBeCloseTo(corner.y, 1);
    }),
    { seed: 7, numRuns: 10 },
  );
});
