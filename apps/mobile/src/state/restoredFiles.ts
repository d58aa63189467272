import { fileStorage } from '@impl/fileStorage';
import type { MedicalDocument } from '@steadwell/domain/records';
import { z } from 'zod';
import { create } from 'zustand';

import { isRefusal } from '@/core/errors';
import { coalesce } from '@/core/tasks';
import type { Account } from '@/services/account';
import { cachedOriginal } from '@/services/files/fileCache';

import { saveChanges } from './records';
import { connectedAccount, currentAccount } from './sessionStore';

const KEY = 'losses';

const lossesSchema = z.object({
  /** The server's epoch when its files were last known to be all there, or accounted for. */
  epoch: z.string(),
  documentIds: z.array(z.string()),
  labResultCount: z.int(),
});
type Losses = z.infer<typeof lossesSchema>;

const NOTHING_LOST = { documentIds: [], labResultCount: 0 };

/** What the last restore of the server cost, until the user dismisses the notice. */
export const useLosses = create<Losses>(() => ({ ...NOTHING_LOST, epoch: '' }));

/** Lets a check that was cut short go on where it stopped. */
const foundInEpoch = new WeakMap<MedicalDocument, string>();

/** Says whether the server has the file now. */
async function bringBack(document: MedicalDocument, { records, signal }: Account): Promise<boolean> {
  if (await fileStorage.has(document.fileKey, signal)) return true;
  const copy = await cachedOriginal(document);
  if (!copy) return false;
  try {
    const stored = await fileStorage.upload(copy, { signal, onProgress: () => undefined });
    const current = records.get('documents', document.id);
    if (current) await saveChanges([{ kind: 'documents', edit: stored, seen: current }]);
    return true;
  } catch (error) {
    if (isRefusal(error, 'too_large', 'account_full')) return false;
    throw error;
  }
}

async function takeStock(account: Account, epoch: string): Promise<Losses> {
  await account.records.load('documents');
  const documentIds: string[] = [];
  for (const document of account.records.list('documents')) {
    if (foundInEpoch.get(document) === epoch || (await bringBack(document, account)))
      foundInEpoch.set(document, epoch);
    else documentIds.push(document.id);
  }
  return { epoch, documentIds, labResultCount: account.sync.position?.lostLabResultIds.length ?? 0 };
}

/** After a restore, sends again each missing file that this device has a copy of, and notes the others. */
export const checkFilesAfterRestore = coalesce(async () => {
  const account = connectedAccount();
  const epoch = account?.sync.position?.epoch;
  if (!account || epoch === undefined || epoch === useLosses.getState().epoch) return;
  const known = (await account.shelf.get(KEY, lossesSchema)) ?? { ...NOTHING_LOST, epoch };
  const losses = known.epoch === epoch ? known : await takeStock(account, epoch);
  await account.shelf.set(KEY, losses);
  useLosses.setState(losses);
});

export function dismissLosses(): Promise<void> {
  useLosses.setState(NOTHING_LOST);
  return currentAccount().shelf.set(KEY, useLosses.getState());
}
