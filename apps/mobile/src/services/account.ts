import { syncStore } from '@impl/syncStore';
import { CURRENT_KINDS } from '@steadwell/domain/api';
import { DAY_MS } from '@steadwell/domain/time';

import { deviceStore } from '@/data/deviceStore';
import { withPrefix, type KeyValueStore } from '@/data/keyValueStore';
import { OUTBOX_PREFIX } from '@/data/outbox';
import { spanOfDays } from '@/data/periods';
import { POSITION_KEY } from '@/data/position';
import { RecordStore } from '@/data/recordStore';
import { Shelf } from '@/data/shelf';
import { SyncEngine } from '@/data/syncEngine';
import { upgradeStore } from '@/data/upgrade';

import { reportError } from './crashReports';
import { UPLOADS_PREFIX } from './files/uploadQueue';

export const DRAFTS_KEY = 'drafts';

/** Today's agenda reads the decisions this near. With them in memory it is drawn once, with no placeholder. */
const NEAR_MS = 5 * DAY_MS;

/** One person's data on this device. */
export interface Account {
  readonly shelf: Shelf;
  readonly records: RecordStore;
  readonly sync: SyncEngine;
  /** Aborts on closing, so that work under way can't go on with the next person's token. */
  readonly signal: AbortSignal;
  close(): void;
}

/** Filed by address, because a server restored from an older backup gives the same person a new id. */
function storeOf(email: string, signal?: AbortSignal): KeyValueStore {
  return withPrefix(deviceStore, `accounts/${encodeURIComponent(email)}/`, signal);
}

export async function openAccount(email: string, onUnreadable: () => void): Promise<Account> {
  const lifetime = new AbortController();
  const { signal } = lifetime;
  const shelf = new Shelf(storeOf(email, signal), onUnreadable);
  const records = await RecordStore.open(shelf);
  const nearDays = spanOfDays(new Date(Date.now() - NEAR_MS), new Date(Date.now() + NEAR_MS));
  const [sync] = await Promise.all([
    SyncEngine.open({ records, shelf, remote: syncStore, now: () => new Date(), signal }),
    ...CURRENT_KINDS.map((kind) => records.load(kind)),
    records.load('plan-actions', nearDays).catch(reportError),
  ]);
  await upgradeStore(shelf, records).catch(reportError);
  return { shelf, records, sync, signal, close: () => lifetime.abort() };
}

/** The position goes first, so that what an interruption leaves is never taken for a whole mirror. */
async function eraseExcept(email: string, keptFolders: readonly string[]): Promise<void> {
  const store = storeOf(email);
  await store.remove([POSITION_KEY]);
  const keys = await store.keys();
  await store.remove(keys.filter((key) => !keptFolders.some((folder) => key.includes(folder))));
}

export function eraseAccountData(email: string): Promise<void> {
  return eraseExcept(email, []);
}

/** Unsent work waits for its owner's return. */
export function eraseAllButUnsent(email: string): Promise<void> {
  return eraseExcept(email, [OUTBOX_PREFIX, UPLOADS_PREFIX]);
}
