import { type Box, type Canvas, clamp, path, type Shape, type TextShape, textWidth } from './shapes';

const LABEL_GAP = 7;
const AXIS_EM = 1.9;

/** The room to the left of the plot. */
export function gutterFor(ticks: readonly { readonly label: string }[], canvas: Canvas): number {
  return Math.ceil(Math.max(0, ...ticks.map(({ label }) => textWidth(label, canvas) + 1))) + LABEL_GAP;
}

export function axisHeight({ fontSize }: Canvas): number {
  return Math.round(fontSize * AXIS_EM);
}

export function gridShapes(
  ticks: readonly { readonly y: number; readonly label: string }[],
  plot: Box,
  { fontSize }: Canvas,
): Shape[] {
  return [
    {
      d: ticks.map(({ y }) => path`M${plot.left} ${y}H${plot.right}`).join(''),
      stroke: 'textSecondary',
      opacity: 0.14,
    },
    ...ticks.map(({ y, label }): Shape => ({
      x: plot.left - LABEL_GAP,
      y: y + fontSize * 0.34,
      text: label,
      anchor: 'end',
    })),
  ];
}

export function timeAxisShapes(
  ticks: readonly { readonly x: number; readonly label: string; readonly isYear?: boolean }[],
  plot: Box,
  canvas: Canvas,
): Shape[] {
  const notches = ticks.map(({ x }) => path`M${x} ${plot.bottom}v4`).join('');
  const labels = ticks.map(({ x, label, isYear }): TextShape => {
    const half = textWidth(label, canvas) / 2 + 1;
    const y = plot.bottom + canvas.fontSize * 1.45;
    return { x: clamp(x, half, canvas.width - half), y, text: label, anchor: 'middle', bold: isYear };
  });
  return [{ d: path`M${plot.left} ${plot.bottom}H${plot.right}` + notches, stroke: 'dashes' }, ...labels];
}
