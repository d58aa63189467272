import { isSameValue } from '@steadwell/domain/sync';

function partsOf(value: unknown): Record<string, unknown> | undefined {
  return typeof value === 'object' && value !== null ? { ...value } : undefined;
}

function carry(opened: unknown, typed: unknown, newer: unknown): unknown {
  if (isSameValue(opened, newer)) return typed;
  const [before, mine, theirs] = [opened, typed, newer].map(partsOf);
  if (!before || !mine || !theirs) return newer;
  const part = (key: string | number): unknown => carry(before[key], mine[key], theirs[key]);
  if (!Array.isArray(newer))
    return Object.fromEntries(Object.keys({ ...mine, ...theirs }).map((key) => [key, part(key)]));
  // In a list that has grown or shrunk, a place no longer names the same entry.
  const isAligned = [before, mine].every((list) => Object.keys(list).length === newer.length);
  return isAligned ? newer.map((_, place) => part(place)) : newer;
}

/** A newer version's form values, with what was typed wherever the other reviewer changed nothing. */
export function carryEdits<Values>(opened: Values, typed: Values, newer: Values): Values {
  return carry(opened, typed, newer) as Values;
}
