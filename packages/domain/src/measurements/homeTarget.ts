import type { HealthProfile } from '../records';
import { amountIn, toStored } from '../text';
import { shownUnitOf } from './readings';

const CONVERTIBLE = ['mmol/L', 'mg/dL', '°C', '°F'] as const;

type Limits = Record<'low' | 'high' | 'high2', number | null>;

/** The person's own target for a home metric, in the unit that its readings are shown in. */
export function homeTarget(metric: string, targets: HealthProfile['targets']): Limits | null {
  const target = targets?.[metric];
  const [from, to] = [CONVERTIBLE.find((unit) => unit === target?.unit), shownUnitOf(metric)];
  if (!target || (to && !from)) return null;
  const shown = (limit: number | null = null): number | null =>
    limit !== null && from && to ? amountIn(toStored(limit, from), to) : limit;
  return { low: shown(target.low), high: shown(target.high), high2: shown(target.high2) };
}
