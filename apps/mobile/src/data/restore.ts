import { RECORD_KINDS } from '@steadwell/domain/records';

import type { QueuedChange } from './outbox';
import type { Pusher } from './pusher';
import { rebase } from './rebase';
import type { RecordStore } from './recordStore';

/** The lost version as its own base, unless an unsent edit holds it already. An older edit is laid over it. */
function changesToKeep({ kind, version }: QueuedChange, { outbox }: RecordStore, now: Date): QueuedChange[] {
  const unsent = outbox.get(kind, version.id);
  if (unsent?.base?.updatedAt === version.updatedAt) return [];
  const edited = unsent ? rebase(unsent, undefined, version, now).versions : [];
  return [version, ...edited].map((each) => ({
    kind,
    version: each,
    base: each.id === version.id ? version : null,
  }));
}

/**
 * Offers a restored server all that it had confirmed, as new records, so that nothing is overwritten. A version
 * that it neither takes nor knows goes into the outbox, before the pull replaces it, and is merged like any edit.
 */
export async function offerMirror(records: RecordStore, pusher: Pusher, now: Date): Promise<void> {
  const mirrored = RECORD_KINDS.flatMap((kind) =>
    records
      .mirror(kind)
      .versions()
      .map((version) => ({ kind, version, base: null })),
  );
  pusher.forgetAnswers();
  await pusher.send(mirrored);
  const lost = mirrored.filter((change) => !pusher.wasStored(change));
  await records.outbox.add(lost.flatMap((change) => changesToKeep(change, records, now)));
}
