import type { DateRange } from '@steadwell/domain/plan';
import { dosesOf, type LaneStretch } from '@steadwell/domain/trends';

import { dotted } from '@/core/format';

import {
  type Box,
  boxPath,
  type Canvas,
  circlePath,
  cutToFit,
  path,
  type Shape,
  type TextShape,
  textWidth,
} from './shapes';
import type { ChartLane } from './spec';
import { noonMs, spanOfDates } from './timeAxis';

const TITLE_EM = 2.1;
const BAR_EM = 1.55;
const LEAST_WIDTH = 1;
const START_WIDTH = 2.5;
const DOSE_RADIUS = 3;
const DOSE_INSET = 7;
const BOLD_WIDENING = 1.08;

export type ToX = (atMs: number) => number;

/** Where the bars of a lane go, with room above them for its title. */
export function laneTrack(index: number, area: Box, { fontSize }: Canvas): Box {
  const bottom = area.top + (index + 1) * Math.round(fontSize * (TITLE_EM + BAR_EM));
  return { ...area, top: bottom - Math.round(fontSize * BAR_EM), bottom };
}

function boxOf(range: DateRange, track: Box, x: ToX): Box {
  const { fromMs, toMs } = spanOfDates(range);
  return { ...track, left: x(fromMs), right: Math.max(x(toMs), x(fromMs) + LEAST_WIDTH) };
}

function doseLabel(stretch: LaneStretch, { left, right, top, bottom }: Box, canvas: Canvas): TextShape[] {
  const { dose, rhythm } = stretch;
  if (!dose || rhythm || textWidth(dose, canvas) + DOSE_INSET > right - left) return [];
  return [
    { x: left + DOSE_INSET, y: (top + bottom) / 2 + canvas.fontSize * 0.34, text: dose, color: 'text' },
  ];
}

/** Doses that have no room on their bars are named beside the title. */
function titleOf({ title, stretches }: ChartLane, written: readonly TextShape[]): string {
  const doses = dosesOf(stretches);
  const areWritten = doses.every((dose) => written.some(({ text }) => text === dose));
  return dotted(title, !areWritten && doses.join(' → '), ...new Set(stretches.map(({ rhythm }) => rhythm)));
}

/** A tinted bar for the days on, a dot for each dose that stands alone, and a notch at each start or change. */
export function laneShapes(lane: ChartLane, track: Box, x: ToX, canvas: Canvas): Shape[] {
  const { stretches, color } = lane;
  const y = (track.top + track.bottom) / 2;
  const all = (draw: (box: Box, stretch: LaneStretch) => string | string[]): string =>
    stretches.flatMap((stretch) => draw(boxOf(stretch, track, x), stretch)).join('');
  const doses = stretches.flatMap((stretch) => doseLabel(stretch, boxOf(stretch, track, x), canvas));
  const title = cutToFit(titleOf(lane, doses), (track.right - track.left) / BOLD_WIDENING, canvas);

  return [
    { x: track.left, y: track.top - canvas.fontSize * 0.55, text: title, color: 'text', bold: true },
    { d: boxPath(track, 4), fill: 'track', opacity: 0.6 },
    {
      d: all(({ left, right }, { rhythm }) => (rhythm ? path`M${left} ${y}H${right}` : '')),
      stroke: color,
      opacity: 0.45,
    },
    {
      name: 'lane-runs',
      d: all((_, { runs }) => runs.map((run) => boxPath(boxOf(run, track, x), 2))),
      fill: color,
      opacity: 0.3,
    },
    {
      name: 'lane-starts',
      d: all((box, { startsHere }) =>
        startsHere ? boxPath({ ...box, right: box.left + START_WIDTH }, 1) : '',
      ),
      fill: color,
    },
    {
      name: 'lane-doses',
      d: all((_, { singleDoses }) =>
        singleDoses.map((date) => circlePath({ x: x(noonMs(date)), y }, DOSE_RADIUS)),
      ),
      fill: color,
    },
    ...doses,
  ];
}
