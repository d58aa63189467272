import { type Biomarker, flagOf, type RangedValue, type UnitScale } from '../labs';
import { printedScaleOf } from './trend';

const MAX_DECIMALS = 6;

/** A result and its range in some unit, rounded as they are shown. */
export interface Reading extends RangedValue {
  readonly unit: string;
  readonly decimals: number;
}

function decimalsOf(value: number | null): number {
  return (value ?? 0).toFixed(MAX_DECIMALS).replace(/0+$/, '').split('.')[1]?.length ?? 0;
}

export function convert(value: number, from: UnitScale, to: UnitScale): number {
  return (value * from.factor + (from.offset ?? 0) - (to.offset ?? 0)) / to.factor;
}

/** The named unit, if this result can be shown in it, or else the printed one. */
export function scaleFor(biomarker: Biomarker, unit?: string): UnitScale {
  return biomarker.analyte?.scales.find((scale) => scale.unit === unit) ?? printedScaleOf(biomarker);
}

/** Keeps the precision that the laboratory printed, and adds to it where rounding would move a value onto a limit. */
export function readingIn(biomarker: Biomarker, scale: UnitScale): Reading {
  const { value, comparator, refLow, refHigh } = biomarker;
  const printed = printedScaleOf(biomarker);
  const printedDecimals = Math.max(decimalsOf(value), decimalsOf(refLow), decimalsOf(refHigh));
  const fewest = Math.round(printedDecimals - Math.log10(printed.factor / scale.factor));

  for (let decimals = Math.max(0, fewest); ; decimals++) {
    const shown = (number: number | null): number | null =>
      number === null ? null : Number(convert(number, printed, scale).toFixed(decimals));
    const reading = {
      value: shown(value),
      comparator,
      refLow: shown(refLow),
      refHigh: shown(refHigh),
      unit: scale.unit,
      decimals,
    };
    if (decimals >= MAX_DECIMALS || flagOf(reading) === flagOf(biomarker)) return reading;
  }
}

/** `5.0`, `<0.5`, or nothing for a result in words. */
export function readingLabel({ value, comparator, decimals }: Reading): string {
  if (value === null) return '';
  return (comparator ?? '').replace('<=', '≤').replace('>=', '≥') + value.toFixed(decimals);
}
