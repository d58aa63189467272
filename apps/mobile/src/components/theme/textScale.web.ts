import { type ScaledSize, useWindowDimensions } from 'react-native';

import { textScaleLimit } from './tokens';

/** A browser's text size until someone changes it. */
const USUAL_PIXELS = 16;

export const scaled = (points: number): string =>
  `min(${points / USUAL_PIXELS}rem, ${points}px * var(--text-limit, ${textScaleLimit.content}))`;

export const scaledUpTo = (limit: number): object => ({ '--text-limit': String(limit) });

/** Reading a style makes the browser work, so it is read once for each size of the window. */
const scales = new WeakMap<ScaledSize, number>();

function scaleIn(window: ScaledSize): number {
  const scale =
    scales.get(window) ?? parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_PIXELS;
  scales.set(window, scale);
  return scale;
}

export const useTextScale = (): number => scaleIn(useWindowDimensions());
