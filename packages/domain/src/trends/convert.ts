import { type Biomarker, flagOf, type RangedValue, type UnitScale, valueLabel } from '../labs';
import { cached } from '../plan/cached';
import { display } from '../text';
import { printedScaleOf, type TrendPoint } from './point';
import type { Trend } from './trend';

const MAX_PRINTED_DECIMALS = 6;
const MAX_DECIMALS = 12;

/** A result and its range in some unit, rounded as they are shown. */
export interface ShownValue extends RangedValue {
  readonly unit: string;
  readonly decimals: number;
}

export interface ShownScale extends UnitScale {
  /** Of a result on the same line that was printed in this unit. */
  readonly decimals?: number;
}

type Printed = Pick<Biomarker, 'value' | 'refLow' | 'refHigh' | 'printedDecimals'>;

function decimalsOf(value: number | null): number {
  return (value ?? 0).toFixed(MAX_PRINTED_DECIMALS).replace(/0+$/, '').split('.')[1]?.length ?? 0;
}

export function decimalsPrinted({ value, refLow, refHigh, printedDecimals }: Printed): number {
  return Math.max(printedDecimals?.value ?? 0, decimalsOf(value), decimalsOf(refLow), decimalsOf(refHigh));
}

/** A converted value has the decimals of the printed ones beside it, unless it needs more for two digits. */
export function decimalsBeside(printed: number, converted: number): number {
  return Math.max(printed, decimalsOf(Number(converted.toPrecision(2))));
}

export function isSameScale(a: UnitScale, b: UnitScale): boolean {
  return a.factor === b.factor && (a.offset ?? 0) === (b.offset ?? 0);
}

export function convert(value: number, from: UnitScale, to: UnitScale): number {
  return (value * from.factor + (from.offset ?? 0) - (to.offset ?? 0)) / to.factor;
}

const scalesOfLines = new WeakMap<Trend['points'], UnitScale[]>();

function scalesAmong(points: Trend['points']): UnitScale[] {
  const byTest = new Map(points.map(({ biomarker }) => [biomarker.code, biomarker.analyte?.scales]));
  return [...byTest.values()].flatMap((scales) => scales ?? []);
}

/** A unit is no use to a line on which it means two things, as mg/dL does for urea and urea nitrogen. */
function sharedScales({ points }: Trend, { biomarker }: TrendPoint): UnitScale[] {
  const all = cached(scalesOfLines, points, scalesAmong);
  return (biomarker.analyte?.scales ?? []).filter((scale) =>
    all.every((other) => other.unit !== scale.unit || isSameScale(other, scale)),
  );
}

/** The chosen unit if the trend can be shown in it, or else the one that `point` was printed in. */
export function scaleOfTrend(trend: Trend, unit?: string, point: TrendPoint = trend.latest): ShownScale {
  const scales = sharedScales(trend, point);
  const printed = printedScaleOf(point.biomarker);
  const named = (name?: string): UnitScale | undefined => scales.find((scale) => scale.unit === name);
  const scale = named(unit) ?? named(printed.unit) ?? scales[0] ?? printed;
  const isInIt = ({ biomarker }: TrendPoint): boolean =>
    biomarker.value !== null && isSameScale(printedScaleOf(biomarker), scale);
  const peer = trend.points.filter(isInIt).at(-1);
  return peer ? { ...scale, decimals: decimalsPrinted(peer.biomarker) } : scale;
}

/** Standard units that laboratories in the United States replace. */
const SI_ONLY = /mol|^[µn]?g\/L|^L\/L|^10\^/;

/** The unit that the person's choice of system asks for, or undefined for the printed one. */
export function unitOfSystem({ latest }: Trend): string | undefined {
  const { labUnits } = display();
  const [standard, ...others] = latest.biomarker.analyte?.scales.map(({ unit }) => unit) ?? [];
  if (labUnits === 'printed' || standard === undefined) return undefined;
  if (labUnits === 'si' || !SI_ONLY.test(standard)) return standard;
  return others.find((unit) => !unit.includes('mol')) ?? standard;
}

/** The units to choose from. Of those that give the same numbers, one is enough. */
export function unitsOfTrend(trend: Trend, shown: UnitScale): string[] {
  return sharedScales(trend, trend.latest)
    .map((scale) => (isSameScale(scale, shown) ? shown : scale))
    .filter((scale, index, all) => all.findIndex((other) => isSameScale(other, scale)) === index)
    .map(({ unit }) => unit);
}

/** As precise as the laboratory printed it, with two digits at least. A conversion that only moves the point drops none. */
function fewestDecimals(biomarker: Biomarker, from: UnitScale, to: ShownScale): number {
  const printed = decimalsPrinted(biomarker);
  if (isSameScale(from, to)) return printed;
  const size = Math.abs(convert(biomarker.value ?? 0, from, to));
  const forTwoDigits = size === 0 ? 0 : 1 - Math.floor(Math.log10(size));
  const shift = Math.log10(from.factor / to.factor);
  const alone = Math.min(MAX_DECIMALS, Math.max(0, forTwoDigits, Math.round(printed - shift)));
  if (to.decimals === undefined || decimalsOf(shift) === 0) return alone;
  return Math.min(alone, decimalsBeside(to.decimals, size));
}

/** Adds decimals where rounding would move a value onto a limit, so that no unit shows another flag. */
export function valueIn(biomarker: Biomarker, scale: ShownScale): ShownValue {
  const { value, comparator, refLow, refHigh, refLowStrict, refHighStrict } = biomarker;
  const printed = printedScaleOf(biomarker);

  for (let decimals = fewestDecimals(biomarker, printed, scale); ; decimals++) {
    const rounded = (number: number | null): number | null =>
      number === null ? null : Number(convert(number, printed, scale).toFixed(decimals));
    const shown = {
      value: rounded(value),
      comparator,
      // A range from zero has no floor, also on a scale with an offset.
      refLow: refLow === 0 && (rounded(value) ?? 0) * (value ?? 0) > 0 ? 0 : rounded(refLow),
      refHigh: rounded(refHigh),
      refLowStrict,
      refHighStrict,
      unit: scale.unit,
      decimals: isSameScale(printed, scale) ? (biomarker.printedDecimals?.value ?? decimals) : decimals,
    };
    if (decimals >= MAX_DECIMALS || flagOf(shown) === flagOf(biomarker)) return shown;
  }
}

/** `5.0`, `<0.5`, or nothing for a result in words. */
export function shownLabel({ value, comparator, decimals }: ShownValue): string {
  return valueLabel({ value, comparator, text: null, printedDecimals: { value: decimals } });
}
