import { z } from 'zod';

import { type Account, DRAFTS_KEY } from '@/services/account';
import { reportError } from '@/services/crashReports';

const draftsSchema = z.record(z.string(), z.object({ route: z.string(), content: z.unknown() }));

/** What was typed into an editor when the token ended, and the route on which that editor was open. */
export type Draft = z.infer<typeof draftsSchema>[string];

const draftsOf = new WeakMap<Account, Readonly<Record<string, Draft>>>();

export async function loadDrafts(account: Account): Promise<void> {
  draftsOf.set(account, draftsOf.get(account) ?? (await account.shelf.get(DRAFTS_KEY, draftsSchema)) ?? {});
}

export function findDraft(account: Account, name: string): Draft | undefined {
  return draftsOf.get(account)?.[name];
}

/** It is stored, because the system may end the app while its owner fetches the code from their mail. */
export function keepDraft(account: Account, name: string, draft: Draft): void {
  const drafts = { ...draftsOf.get(account), [name]: draft };
  draftsOf.set(account, drafts);
  account.shelf.set(DRAFTS_KEY, drafts).catch(reportError);
}

export function dropDraft(account: Account, name: string): void {
  const { [name]: dropped, ...others } = draftsOf.get(account) ?? {};
  draftsOf.set(account, others);
}

/** Returns where the person was writing. From here on a draft waits for its editor only while the app runs. */
export function resumeDrafts(account: Account): string | undefined {
  const route = Object.values(draftsOf.get(account) ?? {}).at(-1)?.route;
  if (route !== undefined) account.shelf.remove([DRAFTS_KEY]).catch(reportError);
  return route;
}
