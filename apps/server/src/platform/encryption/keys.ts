import { createHmac, hkdfSync } from 'node:crypto';

const KEY_BYTES = 32;

/** Each use of SECRET_KEY gets a key of its own, so that no use can weaken another. */
export function deriveKey(secretKey: Buffer, purpose: string, salt: Uint8Array | string = ''): Buffer {
  return Buffer.from(hkdfSync('sha256', secretKey, salt, `steadwell ${purpose}`, KEY_BYTES));
}

/** A hash that someone with only the database can't test guesses against. */
export function keyedHash(secretKey: Buffer, purpose: string, text: string): string {
  return createHmac('sha256', deriveKey(secretKey, purpose)).update(text).digest('hex');
}
