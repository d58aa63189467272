import type { z } from 'zod';

type Limit = { name: string; min: number; max: number; unit: string };

export const SYSTOLIC_LIMIT: Limit = { name: 'Systolic', min: 60, max: 260, unit: 'mmHg' };
export const DIASTOLIC_LIMIT: Limit = { name: 'Diastolic', min: 30, max: 160, unit: 'mmHg' };
export const WEIGHT_LIMIT: Limit = { name: 'Weight', min: 20, max: 400, unit: 'kg' };

export function checkLimit(
  { name, min, max, unit }: Limit,
  value: number | null | undefined,
  field: string,
  context: z.RefinementCtx,
): void {
  if (typeof value === 'number' && value >= min && value <= max) return;
  const message = `${name} must be between ${min} and ${max} ${unit}.`;
  context.addIssue({ code: 'custom', path: [field], message });
}
