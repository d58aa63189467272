import { readFileSync } from 'node:fs';

import { readSource, readValues } from '../src';

export const CLOCK = { now: new Date('2026-10-01T10:00:00Z'), zone: 'Europe/Berlin' };

export const fixture = (name: string) => readFileSync(new URL(`fixtures/${name}`, import.meta.url), 'utf8');

export async function read(file: string | Uint8Array, answers = {}) {
  return readValues(await readSource(Buffer.from(file)), { clock: CLOCK, answers });
}

/** Each lab value as `2024-01-15 Glucose 5.4 mmol/L`. */
export async function linesOf(file: string | Uint8Array, answers = {}) {
  return (await read(file, answers)).values.map(({ test, entry }) =>
    `${entry.sampleDate} ${test.printedName} ${entry.comparator ?? ''}${entry.value ?? entry.text} ${test.unit}`.trim(),
  );
}

export const results = (...rows: string[]) => ['Date;Test;Value;Unit;Range', ...rows].join('\n');
