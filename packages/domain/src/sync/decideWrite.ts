import type { PushResult } from '../api';
import { isAhead, nextStamp } from './clock';
import {
  canonicalJson,
  compareVersions,
  isSameContent,
  restamped,
  type Version,
  type Write,
} from './version';

const REMEMBERED_WRITES = 32;
const HASH_MODULUS = 2 ** 36 - 5;
const HASH_BASE = 65_599;

/** What the server keeps of a record. */
export interface Held {
  readonly version: Version;
  /** Fingerprints of the last writes that were replaced or restamped, by which a repeat is known. */
  readonly earlierWrites: readonly string[];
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

function store(version: Version, earlierWrites: readonly string[]): WriteDecision {
  const next = { version, earlierWrites: earlierWrites.slice(-REMEMBERED_WRITES) };
  return { result: answer('stored', version), next };
}

/** The answer to a write that changes nothing, or undefined for one that is to be stored. */
function answerUnwritten(
  { version: current, earlierWrites }: Held,
  incoming: Version,
  baseUpdatedAt: Write['baseUpdatedAt'],
): PushResult | undefined {
  const order = compareVersions(incoming, current);
  if (order === 0) return answer('stored', current);
  const isRepeat = earlierWrites.length > 0 && earlierWrites.includes(fingerprint(incoming));
  if (baseUpdatedAt !== undefined) {
    // "Stale" would have the device lay the same edit over whatever was made of it since.
    if (isRepeat) return answer('stored', current);
    return baseUpdatedAt === current.updatedAt ? undefined : answer('stale', current);
  }
  if (isRepeat) return answer(isSameContent(incoming, current) ? 'stored' : 'stale', current);
  return order > 0 ? undefined : answer('stale', current);
}

/**
 * A write that names its base is stored only over that version; of any others, the last wins. A stamp from the
 * future is pulled back to now, and no write counts twice.
 */
export function decideWrite(held: Held | undefined, write: Write, now: Date): WriteDecision {
  const { baseUpdatedAt, ...incoming } = write;
  const result = held && answerUnwritten(held, incoming, baseUpdatedAt);
  if (result) return { result };

  const earlierWrites = held ? [...held.earlierWrites, fingerprint(held.version)] : [];
  const replaced = held?.version.updatedAt;
  const isBehindBase = replaced !== undefined && baseUpdatedAt === replaced && incoming.updatedAt <= replaced;
  return isAhead(incoming.updatedAt, now) || isBehindBase
    ? store(restamped(incoming, nextStamp(now, replaced)), [...earlierWrites, fingerprint(incoming)])
    : store(incoming, earlierWrites);
}
