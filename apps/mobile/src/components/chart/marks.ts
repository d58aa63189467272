import { boxPath, circlePath, path, type PathShape, type Spot } from './shapes';
import type { ChartPoint, Mark } from './spec';

/** Around smaller marks, which stand close, a margin would break up the line. */
const MIN_RADIUS_FOR_MARGIN = 3;

export type PlacedMark = Spot & Pick<ChartPoint, 'mark' | 'beyond' | 'fasting' | 'own'>;

function trianglePath({ x, y }: Spot, r: number, way: 1 | -1): string {
  return path`M${x} ${y + way * r * 1.4}L${x + r * 1.25} ${y - way * r * 0.8}H${x - r * 1.25}z`;
}

const OUTLINES: Readonly<Record<Mark['shape'], (spot: Spot, radius: number) => string>> = {
  circle: circlePath,
  up: (spot, r) => trianglePath(spot, r, -1),
  down: (spot, r) => trianglePath(spot, r, 1),
  diamond: ({ x, y }, r) =>
    path`M${x} ${y - r * 1.4}L${x + r * 1.4} ${y}L${x} ${y + r * 1.4}L${x - r * 1.4} ${y}z`,
  square: ({ x, y }, r) =>
    boxPath({ left: x - r * 0.9, right: x + r * 0.9, top: y - r * 0.9, bottom: y + r * 0.9 }),
};

/** Points to the side on which the true value lies. */
function chevronPath({ x, y, beyond }: PlacedMark, r: number): string {
  const way = beyond === 'below' ? 1 : -1;
  return path`M${x - r * 0.8} ${y + way * r * 1.6}L${x} ${y + way * r * 2.3}L${x + r * 0.8} ${y + way * r * 1.6}`;
}

function groupShapes(
  { mark, beyond, own }: PlacedMark,
  group: readonly PlacedMark[],
  radius: number,
): PathShape[] {
  const { shape, color } = mark;
  const all = (draw: (each: PlacedMark) => string): string => group.map(draw).join('');
  const rings = all((each) => (each.fasting ? circlePath(each, radius * 1.9) : ''));
  const ring: PathShape = { name: 'fasting', d: rings, stroke: color, strokeWidth: radius / 4.5 };
  if (!beyond && !own) {
    const d = all((each) => OUTLINES[shape](each, radius));
    const margin: PathShape = { d: radius < MIN_RADIUS_FOR_MARGIN ? '' : d, stroke: 'card', strokeWidth: 3 };
    return [margin, ring, { name: `points-${shape}`, d, fill: color }];
  }
  const hollow = { stroke: color, strokeWidth: radius / 2.5 };
  return [
    ring,
    {
      name: `points-${beyond ?? 'own'}`,
      d: all((each) => OUTLINES[shape](each, radius * 0.85)),
      fill: 'card',
      ...hollow,
    },
    { d: beyond ? all((each) => chevronPath(each, radius)) : '', ...hollow },
  ];
}

/** All marks of one look make one path, so a thousand points cost the screen as much as ten. */
export function markShapes(marks: readonly PlacedMark[], radius: number): PathShape[] {
  const lookOf = ({ mark, beyond, own }: PlacedMark): string =>
    `${mark.shape} ${mark.color} ${beyond} ${own}`;
  return [...new Map(marks.map((each) => [lookOf(each), each]))]
    .flatMap(([look, sample]) =>
      groupShapes(
        sample,
        marks.filter((each) => lookOf(each) === look),
        radius,
      ),
    )
    .filter(({ d }) => d !== '');
}
