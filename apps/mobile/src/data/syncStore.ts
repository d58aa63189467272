import type { PullReply, PushResult } from '@steadwell/domain/api';
import type { RecordKind } from '@steadwell/domain/records';
import type { Version } from '@steadwell/domain/sync';

/** The store that an account's devices share. The build settings choose the version behind `@impl/syncStore`. */
export interface SyncStore {
  /** One result for each record, in their order. Sending a record again changes nothing. */
  push(kind: RecordKind, records: readonly Version[], signal?: AbortSignal): Promise<readonly PushResult[]>;
  /** A page of the changes after `cursor`, or from the beginning. */
  pull(cursor: string | null, signal?: AbortSignal): Promise<PullReply>;
}
