import { profileSchema } from '@steadwell/domain/api';
import { z } from 'zod';

import { deviceStore } from '@/data/deviceStore';
import { Shelf } from '@/data/shelf';

const KEY = 'session';
const CLEARED_KEY = 'cleared';

/** The only refusals on which a device erases what it holds. */
export const CLEARING_CODES = ['device_revoked', 'account_deleted'] as const;
export type ClearingCode = (typeof CLEARING_CODES)[number];

const savedSessionSchema = z.object({ profile: profileSchema, expired: z.boolean() });
export type SavedSession = z.infer<typeof savedSessionSchema>;

// Kept apart from the token, so that the app knows who is signed in while the keychain is locked.
const shelf = new Shelf(deviceStore);

export function readSession(): Promise<SavedSession | undefined> {
  return shelf.get(KEY, savedSessionSchema);
}

export function writeSession(session: SavedSession): Promise<void> {
  return shelf.set(KEY, session);
}

export function eraseSession(): Promise<void> {
  return shelf.remove([KEY]);
}

/** Why the device last cleared itself. It is stored, because that can happen with no screen to say so. */
export async function readClearing(): Promise<ClearingCode | null> {
  return (await shelf.get(CLEARED_KEY, z.enum(CLEARING_CODES))) ?? null;
}

export function writeClearing(code: ClearingCode | null): Promise<void> {
  return code ? shelf.set(CLEARED_KEY, code) : shelf.remove([CLEARED_KEY]);
}
