import type { FieldRule } from './mergeRules';
import { type Fields, hasFields, type Version } from './version';

/** When each field was last edited, by its path. `updatedAt` alone can't say which of two changes came later. */
export type Stamps = Record<string, unknown>;

/** The same place in the version that an edit was made from, in the edit, and in the version that came between. */
export interface Sides<Value> {
  readonly base: Value;
  readonly mine: Value;
  readonly theirs: Value;
}
export type Side = 'mine' | 'theirs';

export function fieldsOf(value: unknown): Fields {
  return hasFields(value) ? value : {};
}

export function contentOf(version: Version | null): Fields {
  const { id, updatedAt, deletedAt, fieldStamps, replacedStamps, ...content } = fieldsOf(version);
  return content;
}

export function stampsOf(version: Version | null): Stamps {
  return { ...fieldsOf(fieldsOf(version).fieldStamps) };
}

export function eachSide<From, To>(
  { base, mine, theirs }: Sides<From>,
  read: (value: From) => To,
): Sides<To> {
  return { base: read(base), mine: read(mine), theirs: read(theirs) };
}

type Visit = (values: Sides<unknown>, path: string, rule: FieldRule | undefined) => unknown;

/** Rebuilds an object from what `visit` makes of each of its smallest parts. */
export function mapParts(
  values: Sides<unknown>,
  rule: FieldRule | undefined,
  visit: Visit,
  path = '',
): unknown {
  const { mine, theirs } = values;
  if (typeof rule !== 'object' || !(hasFields(mine) || hasFields(theirs))) return visit(values, path, rule);
  const entries = Object.keys({ ...fieldsOf(theirs), ...fieldsOf(mine) }).map((key) => {
    const inner = eachSide(values, (value) => fieldsOf(value)[key]);
    return [key, mapParts(inner, rule[key] ?? rule['*'], visit, path ? `${path}/${key}` : key)];
  });
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}
