import { MAX_PUSH_RECORDS, type PushResult } from '@steadwell/domain/api';
import { RECORD_KINDS } from '@steadwell/domain/records';
import type { Write } from '@steadwell/domain/sync';

import { chunksOf } from './chunks';
import type { Outbox, QueuedChange } from './outbox';
import type { SyncStore } from './syncStore';

/** Small enough to get through a poor connection before the request times out. */
const MAX_PUSH_CHARS = 256 * 1024;

export interface Rejection extends QueuedChange {
  readonly reason: string;
}

function writeOf({ version, base }: QueuedChange): Write {
  return base === undefined ? version : { ...version, baseUpdatedAt: base?.updatedAt ?? null };
}

/** Sends changes, and keeps the server's answer to each for as long as the app runs. */
export class Pusher {
  private answers = new WeakMap<QueuedChange, PushResult>();

  constructor(
    private readonly outbox: Outbox,
    private readonly remote: SyncStore,
    private readonly signal?: AbortSignal,
  ) {}

  readonly wasStored = (change: QueuedChange): boolean => this.outcomeOf(change) === 'stored';

  outcomeOf(change: QueuedChange): PushResult['outcome'] | undefined {
    return this.answers.get(change)?.outcome;
  }

  /** Sends the newest change to each record, and returns those that the server has stored or found stale. */
  async sendOutbox(): Promise<QueuedChange[]> {
    const queued = this.outbox.written();
    await this.send(queued);
    // An earlier change may have been stored, and its reply lost. Its base is gone, so sending it only asks.
    const stale = queued.filter((change) => this.outcomeOf(change) === 'stale');
    await this.send(stale.flatMap((change) => this.outbox.madeFromSameBase(change)));
    return queued.filter((change) => this.wasStored(change) || this.outcomeOf(change) === 'stale');
  }

  async send(changes: readonly QueuedChange[]): Promise<void> {
    for (const kind of RECORD_KINDS) {
      const unanswered = changes.filter((change) => change.kind === kind && !this.answers.has(change));
      for (const batch of chunksOf(unanswered, MAX_PUSH_CHARS, MAX_PUSH_RECORDS)) {
        const results = await this.remote.push(kind, batch.map(writeOf), this.signal);
        batch.forEach((change, index) => results[index] && this.answers.set(change, results[index]));
      }
    }
  }

  /** They stay in the outbox, and are sent again when edited, on request and at the next launch. */
  rejections(): Rejection[] {
    return this.outbox.written().flatMap((change) => {
      const answer = this.answers.get(change);
      return answer?.outcome === 'rejected' ? [{ ...change, reason: answer.reason ?? '' }] : [];
    });
  }

  forgetRejections(): void {
    for (const change of this.outbox.written()) {
      if (this.outcomeOf(change) === 'rejected') this.answers.delete(change);
    }
  }

  forgetAnswers(): void {
    this.answers = new WeakMap();
  }
}
