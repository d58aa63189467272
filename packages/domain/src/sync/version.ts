import type { Timestamp, Tombstone } from '../records';

/** One state of a record, live or deleted. Its other fields are its content. */
export interface Version {
  readonly id: string;
  readonly updatedAt: Timestamp;
  readonly deletedAt?: Timestamp | null;
}

/** A version as it is pushed. */
export interface Write extends Version {
  /** The stamp of the version that it was made from, or null for a new record. Without it, the last write wins. */
  readonly baseUpdatedAt?: Timestamp | null;
}

export type Fields = Readonly<Record<string, unknown>>;

export function hasFields(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function isTombstone(version: Version): version is Tombstone {
  return typeof version.deletedAt === 'string';
}

function compareText(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

function withSortedKeys(_key: string, value: unknown): unknown {
  if (!hasFields(value)) return value;
  const present = Object.entries(value).filter(([, field]) => field !== null);
  return Object.fromEntries(present.sort(([a], [b]) => compareText(a, b)));
}

/** The same text on every device: key order, null for absent and the server's `userId` make no difference. */
export function canonicalJson(version: Version): string {
  return JSON.stringify({ ...version, userId: null }, withSortedKeys);
}

/** Of two JSON values. Key order makes no difference, and neither does null for absent. */
export function isSameValue(a: unknown, b: unknown): boolean {
  if ((a ?? null) === (b ?? null) || Object.is(a, b)) return true;
  if (Array.isArray(a) && Array.isArray(b))
    return a.length === b.length && a.every((item, index) => isSameValue(item, b[index]));
  if (!hasFields(a) || !hasFields(b)) return false;
  for (const key in a) if (!isSameValue(a[key], b[key])) return false;
  for (const key in b) if (b[key] != null && a[key] == null) return false;
  return true;
}

/** Whether two versions say the same, whenever each was written. */
export function isSameContent(a: Version | null | undefined, b: Version | null | undefined): boolean {
  const content = (version: Version): Fields => ({
    ...version,
    deletedAt: isTombstone(version),
    updatedAt: null,
    fieldStamps: null,
    replacedStamps: null,
    userId: null,
  });
  return a === b || isSameValue(a && content(a), b && content(b));
}

/** A deletion's time moves along with `updatedAt`. */
export function restamped(version: Version, updatedAt: Timestamp): Version {
  return isTombstone(version) ? { ...version, updatedAt, deletedAt: updatedAt } : { ...version, updatedAt };
}

/**
 * Positive when `a` wins, zero when both are the same write. The order is total, so devices that
 * have seen the same writes hold the same version, in whatever order the writes reached them.
 */
export function compareVersions(a: Version, b: Version): number {
  return (
    compareText(a.updatedAt, b.updatedAt) ||
    Number(isTombstone(a)) - Number(isTombstone(b)) ||
    // An echo is the usual tie, and is told far sooner than either text is made.
    (isSameValue({ ...a, userId: null }, { ...b, userId: null })
      ? 0
      : compareText(canonicalJson(a), canonicalJson(b)))
  );
}
