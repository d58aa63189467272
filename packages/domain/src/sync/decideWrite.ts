import type { PushResult } from '../api';
import type { Timestamp } from '../records';
import { canonicalJson, compareVersions, isTombstone, nextStamp, type Version } from './version';

/** Healthy clocks differ by this much, so a stamp no further ahead is taken as it is. */
export const CLOCK_TOLERANCE_MS = 60_000;

const REMEMBERED_WRITES = 32;
const HASH_MODULUS = 2 ** 36 - 5;
const HASH_BASE = 65_599;

/** What the server keeps of a record. */
export interface Held {
  readonly version: Version;
  /** Fingerprints of the writes that came from the future. Sent again, they would beat every later edit. */
  readonly pulledBack: readonly string[];
}

export interface WriteDecision {
  readonly result: PushResult;
  /** Absent when the write changes nothing. */
  readonly next?: Held;
}

function fingerprint(version: Version): string {
  const text = canonicalJson(version);
  let hash = 0;
  for (let index = 0; index < text.length; index += 1) {
    hash = (hash * HASH_BASE + text.charCodeAt(index)) % HASH_MODULUS;
  }
  return `${version.updatedAt}/${hash.toString(36)}`;
}

function answer(outcome: 'stored' | 'stale', { id, updatedAt }: Version): PushResult {
  return { id, outcome, updatedAt };
}

function store(version: Version, pulledBack: readonly string[]): WriteDecision {
  return { result: answer('stored', version), next: { version, pulledBack } };
}

/** A deletion was stamped by the same wrong clock, so it moves along with `updatedAt`. */
function restamped(write: Version, updatedAt: Timestamp): Version {
  return isTombstone(write) ? { ...write, updatedAt, deletedAt: updatedAt } : { ...write, updatedAt };
}

function answerRepeat(current: Version, repeated: Version): PushResult {
  const isStillHeld = compareVersions(restamped(repeated, current.updatedAt), current) === 0;
  return answer(isStillHeld ? 'stored' : 'stale', current);
}

/** Last write wins. A stamp from the future is pulled back to now, and no write counts twice. */
export function decideWrite(held: Held | undefined, incoming: Version, now: Date): WriteDecision {
  const pulledBack = held?.pulledBack ?? [];
  if (held && pulledBack.length > 0 && pulledBack.includes(fingerprint(incoming))) {
    return { result: answerRepeat(held.version, incoming) };
  }
  if (Date.parse(incoming.updatedAt) > now.getTime() + CLOCK_TOLERANCE_MS) {
    const updatedAt = nextStamp(now, held?.version.updatedAt);
    const remembered = [...pulledBack, fingerprint(incoming)].slice(-REMEMBERED_WRITES);
    return store(restamped(incoming, updatedAt), remembered);
  }
  if (!held) return store(incoming, pulledBack);

  const order = compareVersions(incoming, held.version);
  if (order > 0) return store(incoming, pulledBack);
  return { result: answer(order === 0 ? 'stored' : 'stale', held.version) };
}
