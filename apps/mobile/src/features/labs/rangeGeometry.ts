import type { Biomarker } from '@steadwell/domain/labs';

/** Places along the bar, from 0 to 1. */
export interface RangeGeometry {
  readonly bandStart: number;
  readonly bandEnd: number;
  readonly marker: number;
}

type Placed = Pick<Biomarker, 'value' | 'refLow' | 'refHigh' | 'flag'>;

/** Every bar has its limits in the same places, so that a column of bars reads at a glance. */
export const LOW_LIMIT_AT = 0.25;
export const HIGH_LIMIT_AT = 0.75;
/** About half a marker. It keeps the marker on the bar, and clearly on its own side of a limit. */
const CLEARANCE = 0.03;

function placeOf(value: number, refLow: number | null, refHigh: number | null): number {
  if (refLow !== null && refHigh !== null) {
    return LOW_LIMIT_AT + ((value - refLow) / (refHigh - refLow || 1)) * (HIGH_LIMIT_AT - LOW_LIMIT_AT);
  }
  const limit = refLow ?? refHigh ?? 0;
  return (
    (refLow === null ? HIGH_LIMIT_AT : LOW_LIMIT_AT) +
    ((value - limit) / (Math.abs(limit) || 1)) * HIGH_LIMIT_AT
  );
}

/** Beyond a limit the scale shrinks, so that only an extreme value reaches the end of the bar. */
function eased(place: number, bandStart: number, bandEnd: number): number {
  const nearest = Math.min(Math.max(place, bandStart), bandEnd);
  const beyond = place - nearest;
  return nearest + (LOW_LIMIT_AT * beyond) / (LOW_LIMIT_AT + Math.abs(beyond));
}

/** Null where there is nothing honest to draw: no number, no range or no verdict. */
export function rangeGeometry({ value, refLow, refHigh, flag }: Placed): RangeGeometry | null {
  if (value === null || flag === null || flag === 'abnormal' || (refLow === null && refHigh === null))
    return null;
  if ((flag === 'low' && refLow === null) || (flag === 'high' && refHigh === null)) return null;

  const bandStart = refLow === null ? 0 : LOW_LIMIT_AT;
  const bandEnd = refHigh === null ? 1 : HIGH_LIMIT_AT;
  const { from, to } = {
    low: { from: 0, to: bandStart },
    normal: { from: bandStart, to: bandEnd },
    high: { from: bandEnd, to: 1 },
  }[flag];
  const place = eased(placeOf(value, refLow, refHigh), bandStart, bandEnd);
  const marker = Math.min(Math.max(place, from + CLEARANCE), to - CLEARANCE);
  return { bandStart, bandEnd, marker };
}
