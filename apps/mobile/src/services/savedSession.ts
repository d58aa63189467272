import { profileSchema } from '@steadwell/domain/api';
import { z } from 'zod';

import { deviceStore } from '@/data/deviceStore';
import { Shelf } from '@/data/shelf';

const KEY = 'session';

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
