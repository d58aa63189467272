import { parse, v5 as derivedId } from 'uuid';

import { cached } from './cached';

const ID_NAMESPACE = parse('6f1d0c52-8a3b-4e77-9c14-52b7e0a9d3f6');
/** The same few ids are asked for after every tick, and hashing is slow on a phone. */
const sharedIds = new Map<string, string>();

/** An id that every device arrives at from the same facts. */
export function sharedId(...facts: readonly (string | number)[]): string {
  return cached(sharedIds, facts.join('/'), (name) => derivedId(name, ID_NAMESPACE));
}

/** A 32-bit number that every device arrives at from the same text. */
export function sharedNumber(text: string): number {
  return parseInt(sharedId(text).slice(0, 8), 16);
}
