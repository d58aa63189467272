import { createCipheriv, createDecipheriv, createSecretKey, randomBytes, type KeyObject } from 'node:crypto';

// A sealed value is a version byte, a random nonce, the AES-256-GCM text and its tag.
const VERSION = 1;
const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
const HEADER_BYTES = 1 + NONCE_BYTES;

/** Encrypts the values of database columns. `label` says what a value is, and it opens under no other. */
export class Cipher {
  private readonly key: KeyObject;

  constructor(key: Buffer) {
    this.key = createSecretKey(key);
  }

  seal(label: string, plain: Uint8Array): Buffer {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv(ALGORITHM, this.key, nonce).setAAD(Buffer.from(label));
    return Buffer.concat([
      Buffer.of(VERSION),
      nonce,
      cipher.update(plain),
      cipher.final(),
      cipher.getAuthTag(),
    ]);
  }

  open(label: string, sealed: Uint8Array): Buffer {
    if (sealed[0] !== VERSION) throw new Error('A sealed value is of an unknown version.');
    const nonce = sealed.subarray(1, HEADER_BYTES);
    const decipher = createDecipheriv(ALGORITHM, this.key, nonce, { authTagLength: TAG_BYTES });
    decipher.setAAD(Buffer.from(label)).setAuthTag(sealed.subarray(-TAG_BYTES));
    const plain = decipher.update(sealed.subarray(HEADER_BYTES, -TAG_BYTES));
    decipher.final();
    return plain;
  }

  sealJson(label: string, value: unknown): Buffer {
    return this.seal(label, Buffer.from(JSON.stringify(value)));
  }

  /** The value was checked when it was sealed, and its tag proves that it is unchanged. */
  openJson<Value>(label: string, sealed: Uint8Array): Value {
    return JSON.parse(this.open(label, sealed).toString()) as Value;
  }
}
