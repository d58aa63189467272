import type { PulledKind } from '@steadwell/domain/api';
import { useEffect, useMemo, useSyncExternalStore } from 'react';

import { AppError } from '@/core/errors';
import type { Change, EditOf } from '@/data/change';
import type { ClashNotice } from '@/data/clashLog';
import { ALL_TIME, spanOfDays, type Span } from '@/data/periods';
import { actionsCompleteFrom } from '@/data/position';
import type { ActionMonths, Pace, RecordStore } from '@/data/recordStore';
import type { StoredRecord } from '@/data/storedRecord';
import { reportError } from '@/services/crashReports';
import { otherTabs } from '@/services/otherTabs';

import { currentAccount, useSession } from './sessionStore';
import { publishSyncStatus, useSyncStatus } from './sync';

export type { Change, EditOf, StoredRecord };

export interface Loaded<Item> {
  readonly records: readonly Item[];
  readonly loaded: boolean;
}

const NO_RECORDS: readonly never[] = [];
const NO_MONTHS: ActionMonths = {};

function subscribeToNothing(): () => void {
  return () => undefined;
}

function useStored<Value>(read: (store: RecordStore) => Value, whenSignedOut: Value): Value {
  const store = useSession(({ account }) => account?.records);
  return useSyncExternalStore(store?.subscribe ?? subscribeToNothing, () =>
    store ? read(store) : whenSignedOut,
  );
}

function reportLoadFailure(error: unknown): void {
  reportError(error);
  useSyncStatus.setState({ storageProblem: 'loadFailed' });
}

function useLoaded(kind: PulledKind, { first, last }: Span): boolean {
  const store = useSession(({ account }) => account?.records);
  useEffect(() => {
    store?.load(kind, { first, last }).catch(reportLoadFailure);
  }, [store, kind, first, last]);
  return useStored((records) => records.mirror(kind).isLoaded({ first, last }), false);
}

/** Every live record of a kind, in no order. The kind is read from the disk on first use. */
export function useRecords<Kind extends PulledKind>(kind: Kind): Loaded<StoredRecord<Kind>> {
  const loaded = useLoaded(kind, ALL_TIME);
  const records = useStored((store) => store.list(kind), NO_RECORDS);
  return useMemo(() => ({ records, loaded }), [records, loaded]);
}

export function useRecord<Kind extends PulledKind>(
  kind: Kind,
  id: string | null | undefined,
): { record: StoredRecord<Kind> | undefined; loaded: boolean } {
  const loaded = useLoaded(kind, ALL_TIME);
  return { record: useStored((store) => (id ? store.get(kind, id) : undefined), undefined), loaded };
}

/**
 * The plan actions in memory, by month of `dueAt`. Those due between the two instants are among them
 * once `loaded`, which on a new device waits until they have arrived. An end that is left out is open.
 * A month's array keeps its identity until it changes.
 */
export function useActionMonths(from?: Date, to?: Date): { months: ActionMonths; loaded: boolean } {
  const span = spanOfDays(from, to);
  const sync = useSession(({ account }) => account?.sync);
  useEffect(() => sync?.hurryActionsSince(span.first), [sync, span.first]);
  const haveArrived = useStored(() => span.first >= actionsCompleteFrom(sync?.position), false);
  const loaded = useLoaded('plan-actions', span) && haveArrived;
  return { months: useStored((store) => store.actionMonths(), NO_MONTHS), loaded };
}

export function useClashes(): readonly ClashNotice[] {
  return useStored((store) => store.clashes.notices, NO_RECORDS);
}

export function dismissClash(notice: ClashNotice): Promise<void> {
  return currentAccount().records.clashes.dismiss(notice);
}

export async function loadRecords<Kind extends PulledKind>(
  kind: Kind,
): Promise<readonly StoredRecord<Kind>[]> {
  const { records } = currentAccount();
  await records.load(kind);
  return records.list(kind);
}

/** The server's time, as nearly as this device can tell. Today and the alerts follow the device's own clock. */
export function serverNow(): Date {
  return useSession.getState().account?.sync.serverNow() ?? new Date();
}

/** Saves all of the changes or none. They show at once, and are taken back if the device can't keep them. */
export async function saveChanges(changes: readonly Change[], pace?: Pace): Promise<void> {
  if (changes.length === 0) return;
  const account = currentAccount();
  try {
    await account.records.save(changes, account.sync.serverNow(), pace);
  } catch (error) {
    if (error instanceof AppError) throw error;
    reportError(error);
    publishSyncStatus(account, { storageProblem: 'saveFailed' });
    throw error;
  }
  otherTabs.announceSave();
  const { saveCount, storageProblem } = useSyncStatus.getState();
  publishSyncStatus(account, {
    saveCount: saveCount + 1,
    storageProblem: storageProblem === 'saveFailed' ? null : storageProblem,
  });
}
