import type { CurrentReply, PullReply, PushResult } from '@steadwell/domain/api';
import type { CalendarDate, RecordKind } from '@steadwell/domain/records';
import type { Write } from '@steadwell/domain/sync';

/** The store that an account's devices share. The build settings choose the version behind `@impl/syncStore`. */
export interface SyncStore {
  /** One result for each record, in their order. Sending a record again changes nothing. */
  push(kind: RecordKind, records: readonly Write[], signal?: AbortSignal): Promise<readonly PushResult[]>;
  /** A page of the changes after `cursor`, or from the beginning. */
  pull(cursor: string | null, signal?: AbortSignal): Promise<PullReply>;
  /** What Today needs, ahead of a first pull: the plan, and the actions that are due on this UTC date or later. */
  pullCurrent(since: CalendarDate, signal?: AbortSignal): Promise<CurrentReply>;
}
