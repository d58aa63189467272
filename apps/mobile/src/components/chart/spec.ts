import type { LaneStretch } from '@steadwell/domain/trends';

import type { ColorName } from '../theme';

export interface Mark {
  readonly shape: 'circle' | 'up' | 'down' | 'diamond' | 'square';
  readonly color: ColorName;
  /** Its name in the legend. */
  readonly label?: string;
}

export interface ChartPoint {
  readonly atMs: number;
  readonly value: number;
  readonly label: string;
  readonly mark: Mark;
  /** The true value lies somewhere on this side, as for `<0.5`. */
  readonly beyond?: 'below' | 'above';
  readonly fasting?: boolean;
  /** Nobody has reviewed it. */
  readonly own?: boolean;
  /** Only points of one strand are joined, so that a morning value leads to the next morning's. */
  readonly strand?: string | null;
  /** The reference range. A limit that is null leaves the band open on that side. */
  readonly low?: number | null;
  readonly high?: number | null;
}

export interface ChartLine {
  readonly color: ColorName;
  /** Oldest first. */
  readonly points: readonly ChartPoint[];
}

export interface TimeSpan {
  readonly fromMs: number;
  readonly toMs: number;
}

export interface ChartLane {
  readonly title: string;
  readonly color: ColorName;
  readonly stretches: readonly LaneStretch[];
}

export interface ChartSpec {
  readonly span: TimeSpan;
  /** The cursor follows the first. */
  readonly lines: readonly ChartLine[];
  /** Loose points behind the lines: home readings beside lab values, or the other way round. */
  readonly backdrop?: readonly ChartPoint[];
  /** Dashed levels, such as a target. */
  readonly levels?: readonly { readonly value: number; readonly label: string; readonly color: ColorName }[];
  /** Upright lines: a change of method or dose, a planned retest. */
  readonly events?: readonly { readonly atMs: number; readonly label: string }[];
  readonly lanes?: readonly ChartLane[];
  /** For a scale with fixed steps. */
  readonly ticks?: readonly number[];
  /** Its place among charts that share a time axis. Only the lowest has the dates. */
  readonly stacked?: 'upper' | 'lowest';
}
