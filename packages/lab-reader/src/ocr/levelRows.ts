import { least, pairs, quantile } from 'd3-array';

import { boxAround, centreOf, type Mapping } from './frame';
import { clamp, type Point } from './grey';
import { dot, fitRobustly, type Observation } from './leastSquares';
import { endsOf, type Spine, usualEm } from './spines';

// How far each point has sunk below its row's level is modelled as a weighted sum of smooth shapes.
// The slopes of single lines give a first fit. That tells which neighbouring cells share a row, which
// gives a better fit, which bridges wider gaps, until rows are tied together across the page.

/** Over x and y from about -1 to 1, with the weight that a photo may be expected to need. */
type Shape = readonly [sag: (x: number, y: number) => number, spread: number];

const PERSPECTIVE: readonly Shape[] = [
  [(x) => x, 0.1],
  [(x, y) => x * y, 0.1],
  [(x, y) => x * x * y, 0.01],
];

const BEND_HEIGHTS = [-1, -0.6, -0.2, 0.2, 0.6, 1];

/** A bow or a curled edge down the whole sheet, and the same around each of several heights. */
const BENDS: readonly Shape[] = [1, 2, 3, 4, 5].flatMap((power): Shape[] => [
  [(x) => x ** power, 0.02],
  [(x, y) => x ** power * y, 0.01],
  ...BEND_HEIGHTS.map((at): Shape => [(x, y) => x ** power * Math.exp(-8 * (y - at) ** 2), 0.01 / power]),
]);

const GAPS_EMS = [4, 8, 16, 32, Infinity];
const JOINT_NOISE_EMS = 0.07;
const NEIGHBOUR_NOISE_EMS = 0.1;
/** Under half of the tightest line spacing, so that no cell is tied to the row above or below. */
const SAME_ROW_EMS = 0.5;
const FLAT_ENOUGH_EMS = 0.18;
/** Beyond the text there is nothing to fit, and powers would run away. */
const REACH = 1.1;

type Terms = (point: Point) => readonly number[];
type Sag = (point: Point) => number;

function termsOf(shapes: readonly Shape[], spines: readonly Spine[], em: number): Terms {
  const text = boxAround(endsOf(spines));
  const centre = centreOf(text);
  const halfWidth = Math.max(text.width / 2, 10 * em);
  const halfHeight = Math.max(text.height / 2, halfWidth);
  return (point) => {
    const x = clamp((point.x - centre.x) / halfWidth, -REACH, REACH);
    const y = clamp((point.y - centre.y) / halfHeight, -REACH, REACH);
    return shapes.map(([sag]) => sag(x, y) * halfWidth);
  };
}

function sameLevel(terms: Terms, [from, to]: readonly [Point, Point], noise: number): Observation {
  const before = terms(from);
  return { terms: terms(to).map((term, i) => term - (before[i] ?? 0)), value: to.y - from.y, noise };
}

/** Next-door joints show a bend; joints half a line apart show its slope far more exactly. */
function jointPairs({ joints }: Spine): [Point, Point][] {
  const half = Math.ceil(joints.length / 2);
  const apart = joints.slice(half).map((joint, i): [Point, Point] => [joints[i] ?? joint, joint]);
  return half > 1 ? [...pairs(joints), ...apart] : apart;
}

function neighbourPairs(spines: readonly Spine[], sag: Sag, maxGap: number, em: number): [Point, Point][] {
  const cells = spines.map(({ joints, start, end, thickness }) => {
    const [first, last] = [joints[0] ?? start, joints.at(-1) ?? end];
    return { start, end, thickness, first, last, entry: first.y - sag(first), exit: last.y - sag(last) };
  });
  return cells.flatMap((cell): [Point, Point][] => {
    const inRow = cells.filter(
      (other) =>
        other.start.x > cell.end.x &&
        Math.abs(other.entry - cell.exit) < SAME_ROW_EMS * em &&
        Math.abs(Math.log(other.thickness / cell.thickness)) < 0.6,
    );
    const next = least(inRow, (other) => other.start.x);
    return next && next.start.x - cell.end.x <= maxGap ? [[cell.last, next.first]] : [];
  });
}

function fitSag(shapes: readonly Shape[], spines: readonly Spine[], em: number): Sag {
  const terms = termsOf(shapes, spines, em);
  const spreads = shapes.map(([, spread]) => spread);
  const inLines = spines.flatMap(jointPairs).map((pair) => sameLevel(terms, pair, JOINT_NOISE_EMS * em));
  const fitWith = (neighbours: readonly [Point, Point][]): Sag => {
    const inRows = neighbours.map((pair) => sameLevel(terms, pair, NEIGHBOUR_NOISE_EMS * em));
    const weights = fitRobustly([...inLines, ...inRows], spreads);
    return (point) => dot(weights, terms(point));
  };
  return GAPS_EMS.reduce((sag, gap) => fitWith(neighbourPairs(spines, sag, gap * em, em)), fitWith([]));
}

/** A flat sheet is taken as flat, or the bends would follow the ups and downs of its letters. */
function chooseSag(spines: readonly Spine[]): Sag {
  const em = usualEm(spines);
  const flat = fitSag(PERSPECTIVE, spines, em);
  const bent = fitSag([...PERSPECTIVE, ...BENDS], spines, em);
  const spans = [...spines.flatMap(jointPairs), ...neighbourPairs(spines, bent, Infinity, em)];
  const apart = quantile(spans, 0.99, ([from, to]) =>
    Math.abs(bent(to) - bent(from) - flat(to) + flat(from)),
  );
  return (apart ?? 0) < FLAT_ENOUGH_EMS * em ? flat : bent;
}

/** Moves points up or down until every printed row is level, whatever the perspective or curl. */
export function levelRows(spines: readonly Spine[]): Mapping {
  const sag = chooseSag(spines);
  return {
    toPage: (point) => ({ x: point.x, y: point.y - sag(point) }),
    toPicture: ({ x, y: level }) => {
      let y = level;
      for (let round = 0; round < 5; round++) y = level + sag({ x, y });
      return { x, y };
    },
  };
}
