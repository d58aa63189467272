import type { Timestamp, Tombstone } from '../records';

/** One state of a record, live or deleted. Its other fields are its content. */
export interface Version {
  readonly id: string;
  readonly updatedAt: Timestamp;
  readonly deletedAt?: Timestamp | null;
}

export function isTombstone(version: Version): version is Tombstone {
  return typeof version.deletedAt === 'string';
}

/** An edit is later than the version that it replaces, whatever the clock says. */
export function nextStamp(now: Date, replaced?: Timestamp): Timestamp {
  const earliestMs = replaced === undefined ? -Infinity : Date.parse(replaced) + 1;
  return new Date(Math.max(now.getTime(), earliestMs)).toISOString();
}

function compareText(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

function withSortedKeys(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  const present = Object.entries(value).filter(([, field]) => field !== null);
  return Object.fromEntries(present.sort(([a], [b]) => compareText(a, b)));
}

/** The same text on every device: key order, null for absent and the server's `userId` make no difference. */
export function canonicalJson(version: Version): string {
  return JSON.stringify({ ...version, userId: null }, withSortedKeys);
}

/**
 * Positive when `a` wins, zero when both are the same write. The order is total, so devices that
 * have seen the same writes hold the same version, in whatever order the writes reached them.
 */
export function compareVersions(a: Version, b: Version): number {
  return (
    compareText(a.updatedAt, b.updatedAt) ||
    Number(isTombstone(a)) - Number(isTombstone(b)) ||
    compareText(canonicalJson(a), canonicalJson(b))
  );
}
