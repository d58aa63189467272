import type { PulledKind } from '@steadwell/domain/api';

import type { Change } from '@/data/change';
import { RecordStore } from '@/data/recordStore';
import { Shelf } from '@/data/shelf';
import { SyncEngine } from '@/data/syncEngine';
import type { SyncStore } from '@/data/syncStore';

import { MemoryKeyValueStore } from './memoryKeyValueStore';
import { MemorySyncStore } from './memorySyncStore';

export const idOf = (number: number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

export const noteChange = (number: number, body: string): Change => ({
  kind: 'notes',
  save: { id: idOf(number), body },
});

export function tickChange(
  number: number,
  dueAt: string | number,
  status: 'done' | 'skipped' = 'done',
): Change {
  const due = new Date(dueAt).toISOString();
  return {
    kind: 'plan-actions',
    save: { id: idOf(number), planItemId: idOf(0), dueAt: due, status, doneAt: due },
  };
}

/** A server whose clock moves only when told to. */
export class TestServer extends MemorySyncStore {
  timeMs = Date.parse('2027-06-07T08:00:00Z');
  override now = () => new Date(this.timeMs);

  async syncInTurn(...devices: TestDevice[]) {
    for (const device of devices) {
      await device.sync();
      this.timeMs += 1000;
    }
  }
}

/** The store and the sync engine of one device, without the app around them. */
export class TestDevice {
  readonly disk = new MemoryKeyValueStore();
  records!: RecordStore;
  engine!: SyncEngine;
  requests: string[] = [];
  skewMs = 0;
  /** After this many more replies, requests still reach the server but their replies are lost. */
  repliesLeft = Infinity;
  damageReports = 0;

  private constructor(private readonly server: TestServer) {}

  static start(server = new TestServer()) {
    return new TestDevice(server).restart();
  }

  readonly now = () => new Date(this.server.timeMs + this.skewMs);

  async restart() {
    const remote: SyncStore = {
      push: (kind, records) => this.request(`push ${kind}`, this.server.push(kind, records)),
      pull: (cursor) => this.request('pull', this.server.pull(cursor)),
      pullCurrent: (since) => this.request('pull current', this.server.pullCurrent(since)),
    };
    const shelf = new Shelf(this.disk, () => (this.damageReports += 1));
    this.records = await RecordStore.open(shelf);
    this.engine = await SyncEngine.open({ records: this.records, shelf, remote, now: this.now });
    return this;
  }

  save(changes: Change | readonly Change[]) {
    return this.records.save([changes].flat(), this.engine.serverNow());
  }

  sync() {
    return this.engine.run();
  }

  async all<Kind extends PulledKind>(kind: Kind) {
    await this.records.load(kind);
    return [...this.records.list(kind)].sort((a, b) => (a.id < b.id ? -1 : 1));
  }

  async notes() {
    return (await this.all('notes')).map(({ body }) => body);
  }

  private async request<Reply>(name: string, answer: Promise<Reply>) {
    this.requests.push(name);
    const reply = await answer;
    this.repliesLeft -= 1;
    if (this.repliesLeft < 0) throw new Error('The reply was lost');
    return reply;
  }
}
