import type { z } from 'zod';

import { formatQuantity, type Quantity, smallerUnitOf, unitOf } from '../text';

/** In the stored unit. The limits of a `quantity` are told in the person's own. */
type Limit = { name: string; min: number; max: number; unit: string; quantity?: Quantity };

export const SYSTOLIC_LIMIT: Limit = { name: 'Systolic', min: 60, max: 260, unit: 'mmHg' };
export const DIASTOLIC_LIMIT: Limit = { name: 'Diastolic', min: 30, max: 160, unit: 'mmHg' };
export const WEIGHT_LIMIT: Limit = { name: 'Weight', min: 20, max: 400, unit: 'kg', quantity: 'weight' };

function betweenWords({ min, max, unit, quantity }: Limit): string {
  if (!quantity) return `${min} and ${max} ${unit}`;
  const [least, most] = [formatQuantity(quantity, min), formatQuantity(quantity, max)];
  return `${smallerUnitOf(unitOf(quantity)) ? least : least.replace(/ .*/, '')} and ${most}`;
}

export function checkLimit(
  limit: Limit,
  value: number | null | undefined,
  field: string,
  context: z.RefinementCtx,
): void {
  if (typeof value === 'number' && value >= limit.min && value <= limit.max) return;
  const message = `${limit.name} must be between ${betweenWords(limit)}.`;
  context.addIssue({ code: 'custom', path: [field], message });
}
