import { isAhead, mergeEdit, restamped, type Merged, type Version } from '@steadwell/domain/sync';

import type { QueuedChange } from './outbox';

/**
 * Lays the newest queued change to a record over the version that the server now holds. `stored` is the last
 * earlier change that the server took, if any: only what was edited after that is still to be sent.
 */
export function rebase(
  { kind, version, base = null }: QueuedChange,
  stored: QueuedChange | undefined,
  held: Version,
  now: Date,
): Merged {
  // An edit that a fast clock stamped would otherwise beat every later one.
  const mine = isAhead(version.updatedAt, now) ? restamped(version, now.toISOString()) : version;
  // A version from a backup lacks changes, but has not undone them.
  const wasRestored = base !== null && held.updatedAt < base.updatedAt;
  return mergeEdit(kind, wasRestored ? held : (stored?.version ?? base), mine, held);
}
