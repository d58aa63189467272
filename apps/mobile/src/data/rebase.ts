import {
  isAhead,
  mergeEdit,
  mergeRestored,
  restamped,
  supersedes,
  type Merged,
  type Version,
} from '@steadwell/domain/sync';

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
  const madeFrom = stored?.version ?? base;
  // A version that stems from a backup lacks changes, but has not undone them.
  const isLost = madeFrom && (madeFrom.updatedAt === version.updatedAt || !supersedes(kind, held, madeFrom));
  return isLost ? mergeRestored(kind, mine, held) : mergeEdit(kind, madeFrom, mine, held);
}
