import { randomBytes } from 'node:crypto';

import { Cipher } from './cipher';
import { deriveKey, KEY_BYTES } from './keys';

/** Encrypts one account's data. */
export class AccountCipher extends Cipher {
  /** For the envelopes of its files. */
  readonly accountKey: Buffer;
  /** For the digests by which a repeated upload is known. */
  readonly digestKey: Buffer;

  constructor(keys: Buffer) {
    super(deriveKey(keys.subarray(0, KEY_BYTES), 'columns'));
    this.accountKey = keys.subarray(0, KEY_BYTES);
    this.digestKey = keys.subarray(KEY_BYTES);
  }
}

/** An account's keys are stored only wrapped by SECRET_KEY, which can so be changed without touching any data. */
export class KeyWrapper {
  private readonly cipher: Cipher;

  constructor(secretKey: Buffer) {
    this.cipher = new Cipher(deriveKey(secretKey, 'account keys'));
  }

  wrapNew(userId: string, digestKey: Buffer = randomBytes(KEY_BYTES)): Buffer {
    return this.cipher.seal(userId, Buffer.concat([randomBytes(KEY_BYTES), digestKey]));
  }

  unwrap(userId: string, wrapped: Buffer): AccountCipher {
    return new AccountCipher(this.cipher.open(userId, wrapped));
  }

  rewrap(userId: string, wrapped: Buffer, successor: KeyWrapper): Buffer {
    return successor.cipher.seal(userId, this.cipher.open(userId, wrapped));
  }
}
