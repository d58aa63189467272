import * as SecureStore from 'expo-secure-store';

const KEY = 'access-token';

/** Readable while the phone is locked, so that a dose ticked there can sync, and left out of backups. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function readToken(): Promise<string | null> {
  return SecureStore.getItemAsync(KEY, OPTIONS);
}

export function writeToken(token: string): Promise<void> {
  return SecureStore.setItemAsync(KEY, token, OPTIONS);
}

export function eraseToken(): Promise<void> {
  return SecureStore.deleteItemAsync(KEY, OPTIONS);
}
