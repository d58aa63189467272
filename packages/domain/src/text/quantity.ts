import { z } from 'zod';

import { optionalTypedNumber } from './decimal';
import { type Display, display } from './display';
import { formatNumber, roundTo } from './numbers';

/** What people measure in different units. Each is stored in one: kg, cm, °C and mmol/L. */
export type Quantity = 'weight' | 'height' | 'temperature' | 'glucose';
export type QuantityUnit = Display[`${Quantity}Unit`];

interface UnitRule {
  /** `stored = (shown − zero) × size`. A unit in two parts counts in the smaller. */
  readonly size: number;
  readonly zero?: number;
  /** How finely a converted value is shown, and how finely a typed one is given back. */
  readonly decimals: number;
  readonly typedDecimals: number;
  readonly smaller?: { readonly unit: string; readonly count: number };
}

const POUND_KG = 0.45359237;
const GLUCOSE_GRAMS_PER_MOLE = 180.16;

const UNIT_RULES: Readonly<Record<QuantityUnit, UnitRule>> = {
  kg: { size: 1, decimals: 1, typedDecimals: 3 },
  lb: { size: POUND_KG, decimals: 1, typedDecimals: 2 },
  st: { size: POUND_KG, decimals: 1, typedDecimals: 2, smaller: { unit: 'lb', count: 14 } },
  cm: { size: 1, decimals: 0, typedDecimals: 1 },
  ft: { size: 2.54, decimals: 0, typedDecimals: 2, smaller: { unit: 'in', count: 12 } },
  '°C': { size: 1, decimals: 1, typedDecimals: 2 },
  '°F': { size: 5 / 9, zero: 32, decimals: 1, typedDecimals: 2 },
  'mmol/L': { size: 1, decimals: 1, typedDecimals: 2 },
  'mg/dL': { size: 10 / GLUCOSE_GRAMS_PER_MOLE, decimals: 0, typedDecimals: 1 },
};

const STORED_DECIMALS = 8;

export function unitOf(quantity: Quantity): QuantityUnit {
  return display()[`${quantity}Unit`];
}

/** The second box of a field: pounds beside stone, inches beside feet. */
export function smallerUnitOf(unit: QuantityUnit): string | undefined {
  return UNIT_RULES[unit].smaller?.unit;
}

export function toStored(amount: number, unit: QuantityUnit): number {
  const { size, zero = 0 } = UNIT_RULES[unit];
  return roundTo((amount - zero) * size, STORED_DECIMALS);
}

/** As finely as the unit deserves: for averages and differences, which nobody typed. */
export function roundedIn(stored: number, unit: QuantityUnit): number {
  const { size, zero = 0, decimals } = UNIT_RULES[unit];
  return roundTo(stored / size + zero, decimals);
}

/** What was typed in this unit comes back as typed. Anything else is rounded. */
export function amountIn(stored: number, unit: QuantityUnit): number {
  const { size, zero = 0, typedDecimals } = UNIT_RULES[unit];
  const typed = roundTo(stored / size + zero, typedDecimals);
  return toStored(typed, unit) === stored ? typed : roundedIn(stored, unit);
}

function partsOf(amount: number, unit: QuantityUnit): [string, string] {
  const { smaller, typedDecimals } = UNIT_RULES[unit];
  if (!smaller) return [formatNumber(amount, typedDecimals), ''];
  return [String(Math.floor(amount / smaller.count)), formatNumber(amount % smaller.count, typedDecimals)];
}

/** An amount from `amountIn` or `roundedIn`, with its unit. */
export function formatAmount(amount: number, unit: QuantityUnit): string {
  const { smaller } = UNIT_RULES[unit];
  const [large, small] = partsOf(amount, unit);
  if (!smaller) return `${large} ${unit}`;
  if (amount < smaller.count) return `${formatNumber(amount)} ${smaller.unit}`;
  return `${large} ${unit} ${small} ${smaller.unit}`;
}

/** `72.4 kg`, `11 st 5.6 lb`, `5 ft 9 in` */
export function formatQuantity(quantity: Quantity, stored: number): string {
  return formatAmount(amountIn(stored, unitOf(quantity)), unitOf(quantity));
}

/** A form's value. It holds its unit, so a change of settings can't alter the meaning of what is typed. */
export interface QuantityInput {
  readonly unit: QuantityUnit;
  readonly parts: readonly [string, string];
  /** What the form opened with, which stands unless the text is changed. */
  readonly opened: number | null;
}

function inputIn(unit: QuantityUnit, opened: number | null): QuantityInput {
  return { unit, opened, parts: opened === null ? ['', ''] : partsOf(amountIn(opened, unit), unit) };
}

export function quantityInput(quantity: Quantity, stored: number | null | undefined): QuantityInput {
  return inputIn(unitOf(quantity), stored ?? null);
}

function readQuantity({ unit, parts, opened }: QuantityInput, context: z.RefinementCtx): number | null {
  if (inputIn(unit, opened).parts.every((part, index) => part === parts[index])) return opened;
  const [large = null, small = null] = parts.map((part) => {
    const { data, error } = optionalTypedNumber.safeParse(part);
    for (const { message } of error?.issues ?? []) context.addIssue({ code: 'custom', message });
    return data;
  });
  if (large === null && small === null) return null;
  return toStored((large ?? 0) * (UNIT_RULES[unit].smaller?.count ?? 1) + (small ?? 0), unit);
}

/** Gives the value in the stored unit, or null for an empty field. */
export const typedQuantity = z.custom<QuantityInput>().transform(readQuantity);
