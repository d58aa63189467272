import type { ColorName, Theme } from '../theme';

/** SVG text can't be measured before it is drawn. These fit the app's typeface and a printer's sans-serif. */
const WIDTH_EM = { narrow: 0.28, usual: 0.55, wide: 0.85 };
const NARROW = /[iljtfrI .,:·’/()]/g;
const WIDE = /[mwMW→…%]/g;

export interface PathShape {
  readonly d: string;
  readonly name?: string;
  readonly fill?: ColorName;
  readonly stroke?: ColorName;
  readonly strokeWidth?: number;
  readonly dashes?: string;
  readonly opacity?: number;
}

export interface TextShape extends Spot {
  readonly text: string;
  readonly color?: ColorName;
  readonly anchor?: 'start' | 'middle' | 'end';
  readonly bold?: boolean;
}

export type Shape = PathShape | TextShape;

export interface Spot {
  readonly x: number;
  readonly y: number;
}

export interface Box {
  readonly left: number;
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
}

export interface Canvas {
  readonly width: number;
  readonly fontSize: number;
}

/** A chart as plain shapes, so that the screen and the printed page show the very same picture. */
export interface Drawing extends Canvas {
  readonly height: number;
  readonly shapes: readonly Shape[];
}

export interface ChartDrawing extends Drawing {
  /** Where the cursor can rest. */
  readonly stops: readonly Spot[];
  readonly cursorAt: (stop: Spot, index: number) => PathShape[];
}

export function textWidth(text: string, { fontSize }: Canvas): number {
  const [narrow, wide] = [text.match(NARROW)?.length ?? 0, text.match(WIDE)?.length ?? 0];
  const usual = text.length - narrow - wide;
  return fontSize * (narrow * WIDTH_EM.narrow + usual * WIDTH_EM.usual + wide * WIDTH_EM.wide);
}

export function cutToFit(text: string, width: number, canvas: Canvas): string {
  const share = width / textWidth(text, canvas);
  return share >= 1 ? text : `${[...text].slice(0, Math.floor(text.length * share) - 2).join('')}…`;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Path data, with its numbers cut to what a screen can show. */
export function path(commands: TemplateStringsArray, ...numbers: readonly number[]): string {
  return String.raw(commands, ...numbers.map((number) => Math.round(number * 10) / 10));
}

export function linePath(spots: readonly Spot[]): string {
  return spots.map(({ x, y }, index) => (index === 0 ? path`M${x} ${y}` : path`L${x} ${y}`)).join('');
}

export function circlePath({ x, y }: Spot, radius: number): string {
  const r = Math.round(radius * 10) / 10;
  return path`M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;
}

export function boxPath({ left, top, right, bottom }: Box, radius: number = 0): string {
  const r = Math.min(radius, (right - left) / 2, (bottom - top) / 2);
  if (r <= 0) return path`M${left} ${top}H${right}V${bottom}H${left}z`;
  return (
    path`M${left + r} ${top}H${right - r}Q${right} ${top} ${right} ${top + r}V${bottom - r}` +
    path`Q${right} ${bottom} ${right - r} ${bottom}H${left + r}Q${left} ${bottom} ${left} ${bottom - r}` +
    path`V${top + r}Q${left} ${top} ${left + r} ${top}z`
  );
}

interface PathLook {
  readonly d: string;
  readonly fill: string;
  readonly stroke?: string;
  readonly strokeWidth?: number;
  readonly strokeDasharray?: string;
  readonly opacity?: number;
}

export function pathLook(
  { d, fill, stroke, strokeWidth, dashes, opacity }: PathShape,
  { colors }: Theme,
): PathLook {
  const paint = { fill: fill ? colors[fill] : 'none', stroke: stroke && colors[stroke] };
  return { d, ...paint, strokeWidth, strokeDasharray: dashes, opacity };
}

export function textLook(
  { x, y, color = 'textSecondary', anchor }: TextShape,
  { colors }: Theme,
): Spot & { fill: string; textAnchor: TextShape['anchor'] } {
  return { x, y, fill: colors[color], textAnchor: anchor };
}
