import { median } from 'd3-array';

import type { Box } from '../pages/page';
import type { Raster } from '../pages/raster';
import { detectText } from './detectText';
import { chain, type Mapping, turning, viewOf } from './frame';
import { levelRows } from './levelRows';
import type { Networks } from './networks';
import { plumbColumns } from './plumbColumns';
import { EMS_PER_THICKNESS, endsOf, type Spine, textAngle, traceSpines, usualEm } from './spines';
import { isUpsideDown } from './upsideDown';

/** Where a picture's text lies once `mapping` has laid it out upright, level and plumb. */
export interface Layout {
  readonly mapping: Mapping;
  /** The text and a margin, without the desk around it. */
  readonly view: Box;
  readonly lines: readonly Box[];
  readonly em: number;
}

const MARGIN_EMS = 5;
/** The detector's mark stops short of a line's ends. */
const OVERHANG_EMS = 0.2;

function boxOf(spine: Spine, { toPage }: Mapping): Box {
  const height = spine.thickness * EMS_PER_THICKNESS;
  const [left, right] = [
    toPage(spine.start).x - OVERHANG_EMS * height,
    toPage(spine.end).x + OVERHANG_EMS * height,
  ];
  const level = median(spine.joints, (joint) => toPage(joint).y) ?? 0;
  return { x: left, y: level - height / 2, width: right - left, height };
}

/** Works from the text alone, as a sheet's edges are often out of the picture. Null if there is no text. */
export async function straighten(
  picture: Raster,
  megapixels: number,
  networks: Networks,
): Promise<Layout | null> {
  const streaks = await detectText(picture, megapixels, networks);
  const axis = textAngle(streaks);
  const angle = (await isUpsideDown(picture, traceSpines(streaks, axis), axis, networks))
    ? axis + Math.PI
    : axis;
  const spines = traceSpines(streaks, angle);
  if (spines.length === 0) return null;

  const em = usualEm(spines);
  const turn = turning(angle);
  const level = levelRows(spines);
  const starts = spines.map((spine) => level.toPage(spine.start));
  const ends = spines.map((spine) => level.toPage(spine.end));
  const flatten = chain(level, plumbColumns(starts, ends, em));
  const mapping = chain(turn, flatten);
  const view = viewOf(mapping, endsOf(spines).map(turn.toPicture), MARGIN_EMS * em, picture);
  return { mapping, view, em, lines: spines.map((spine) => boxOf(spine, flatten)) };
}
