import { createHash, createHmac, hkdfSync } from 'node:crypto';

export const KEY_BYTES = 32;
export const WRONG_KEY = 'SECRET_KEY is not the key that this data was written with. Set it to that key.';

/** Each use of a key gets a key of its own, so that no use can weaken another. */
export function deriveKey(secretKey: Buffer, purpose: string, salt: Uint8Array | string = ''): Buffer {
  return Buffer.from(hkdfSync('sha256', secretKey, salt, `steadwell ${purpose}`, KEY_BYTES));
}

/** A hash that someone with only the database can't test guesses against. */
export function keyedHash(secretKey: Buffer, purpose: string, text: string): string {
  return createHmac('sha256', deriveKey(secretKey, purpose)).update(text).digest('hex');
}

/** Tells the right SECRET_KEY from a wrong one, and reveals neither. */
export function keyCheckOf(secretKey: Buffer): string {
  return keyedHash(secretKey, 'key check', '');
}

/** For a secret that is too long to be guessed, which so needs no key and outlasts a change of SECRET_KEY. */
export function hashOfToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}
