import { isDeepStrictEqual } from 'node:util';

/** Stored copies have been through JSON, which drops undefined fields. */
export function isSameJson(a: unknown, b: unknown): boolean {
  const [first, second] = [JSON.stringify(a), JSON.stringify(b)];
  return first === second || isDeepStrictEqual(JSON.parse(first), JSON.parse(second));
}
