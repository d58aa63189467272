import type { Comparator, Flag } from '@steadwell/domain/labs';

import generated from './criticalLimits.json';
import type { CatalogueEntry } from './entries';

interface CriticalLimits {
  readonly low?: number;
  readonly high?: number;
  /** Any result above its range is critical, and without a range any above `usualHigh`. */
  readonly anyRise?: boolean;
  readonly usualHigh?: number;
}

/** The interpretation's limits for adults, in standard units. Its `criticalLimits.test.ts` writes the file. */
const LIMITS: Readonly<Partial<Record<string, CriticalLimits>>> = generated;

/** A limit that is round in one unit must hold for the round figure in another too. */
export const CONVERSION_SLACK = 0.004;

interface Judged {
  readonly standard?: number;
  readonly comparator?: Comparator;
  readonly flag?: Flag;
}

/** For a value that no reviewer sees. It knows nothing of the patient. */
export function criticalSide(
  entry: CatalogueEntry,
  { standard, comparator, flag }: Judged,
): 'low' | 'high' | undefined {
  const { low = -Infinity, high = Infinity, anyRise, usualHigh = Infinity } = LIMITS[entry.id] ?? {};
  if (anyRise && (flag === 'high' || flag === 'abnormal')) return 'high';
  if (standard === undefined) return undefined;
  // A figure of three digits or fewer was not converted.
  const slack = Number(standard.toPrecision(3)) === standard ? 0 : Math.abs(standard) * CONVERSION_SLACK;
  if (standard - slack <= low && !comparator?.startsWith('>')) return 'low';
  const isHigh = standard + slack >= high || (flag === undefined && standard > usualHigh);
  return isHigh && !comparator?.startsWith('<') ? 'high' : undefined;
}
