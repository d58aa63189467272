import type { z } from 'zod';

import { formatQuantity, type Quantity, smallerUnitOf, unitOf } from '../text';

/** In the stored unit. The limits of a `quantity` are told in the person's own. */
export type Limit = { name: string; min: number; max: number; unit: string; quantity?: Quantity };

export const SYSTOLIC_LIMIT: Limit = { name: 'Systolic', min: 60, max: 260, unit: 'mmHg' };
export const DIASTOLIC_LIMIT: Limit = { name: 'Diastolic', min: 30, max: 160, unit: 'mmHg' };
export const WEIGHT_LIMIT: Limit = { name: 'Weight', min: 20, max: 400, unit: 'kg', quantity: 'weight' };
export const PULSE_LIMIT: Limit = { name: 'Pulse', min: 20, max: 250, unit: 'bpm' };
export const OXYGEN_LIMIT: Limit = { name: 'Oxygen saturation', min: 50, max: 100, unit: '%' };
export const TEMPERATURE_LIMIT: Limit = {
  name: 'Temperature',
  min: 25,
  max: 45,
  unit: '°C',
  quantity: 'temperature',
};
/** A little wider than what home meters show. */
export const GLUCOSE_LIMIT: Limit = {
  name: 'Glucose',
  min: 0.55,
  max: 40,
  unit: 'mmol/L',
  quantity: 'glucose',
};

export function isWithin({ min, max }: Limit, value: number | null | undefined): boolean {
  return typeof value === 'number' && value >= min && value <= max;
}

function betweenWords({ min, max, unit, quantity }: Limit): string {
  if (!quantity) return `${min} and ${max} ${unit}`;
  const [least, most] = [formatQuantity(quantity, min), formatQuantity(quantity, max)];
  return `${smallerUnitOf(unitOf(quantity)) ? least : least.replace(/ .*/, '')} and ${most}`;
}

export function checkLimit(
  limit: Limit,
  value: number | null | undefined,
  field: string | null,
  context: z.RefinementCtx,
): void {
  if (isWithin(limit, value)) return;
  const message = `${limit.name} must be between ${betweenWords(limit)}.`;
  context.addIssue({ code: 'custom', path: field ? [field] : [], message });
}
