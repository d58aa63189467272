import { display } from './display';

export const NO_VALUE = '—';

export function roundTo(value: number, decimals: number): number {
  return Number(value.toFixed(decimals));
}

/** Puts the person's decimal mark into the numbers of a text of ours. */
export function withDecimalMark(text: string): string {
  return display().decimalMark === '.' ? text : text.replace(/(\d)\.(?=\d)/g, '$1,');
}

/** Digits are not grouped, since half the world reads `1,250` as a fraction. */
export function formatNumber(value: number, maxDecimals: number = 2): string {
  return withDecimalMark(String(roundTo(value, maxDecimals)));
}

/** Only all is 100%, and only none is 0%. */
export function roundPercent(percent: number): number {
  return percent > 0 && percent < 100 ? Math.min(99, Math.max(1, Math.round(percent))) : Math.round(percent);
}

export function formatPercent(percent: number | null): string {
  return percent === null ? NO_VALUE : `${roundPercent(percent)}%`;
}
