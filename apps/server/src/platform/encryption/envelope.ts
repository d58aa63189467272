import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import { ByteReader, type Bytes } from './byteReader';
import { deriveKey } from './keys';

/*
 * An envelope is "STWL", a version byte and a random salt, then AES-256-GCM chunks of 64 kB with a tag each.
 * A chunk's nonce is its number and only the last chunk is short, so none can be moved, dropped or cut off.
 */
const MAGIC = Buffer.from('STWL');
const UNDER_SECRET_KEY = 1;
const UNDER_ACCOUNT_KEY = 2;
const SALT_BYTES = 32;
const HEADER_BYTES = MAGIC.length + 1 + SALT_BYTES;
const CIPHER = 'aes-256-gcm';
const CHUNK_BYTES = 64 * 1024;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** With an account's key, that one seals. An envelope's version says which of the two opens it. */
export interface EnvelopeKeys {
  readonly secretKey: Buffer;
  readonly accountKey?: Buffer;
}

/** Its message completes a sentence that begins with the file's name. */
export class EnvelopeError extends Error {
  override readonly name = 'EnvelopeError';
}

function nonceOf(chunkNumber: number): Buffer {
  const nonce = Buffer.alloc(NONCE_BYTES);
  nonce.writeUInt32BE(chunkNumber);
  return nonce;
}

/** `label` says what the content is. The envelope opens under no other label, so two can't be swapped. */
export async function* seal(
  plain: Bytes,
  { secretKey, accountKey }: EnvelopeKeys,
  label: string,
): AsyncGenerator<Buffer> {
  const salt = randomBytes(SALT_BYTES);
  const key = deriveKey(accountKey ?? secretKey, `envelope ${label}`, salt);
  const reader = new ByteReader(plain);
  try {
    yield Buffer.concat([MAGIC, Buffer.of(accountKey ? UNDER_ACCOUNT_KEY : UNDER_SECRET_KEY), salt]);
    for (let number = 0, length = CHUNK_BYTES; length === CHUNK_BYTES; number += 1) {
      const cipher = createCipheriv(CIPHER, key, nonceOf(number));
      length = 0;
      for await (const piece of reader.stream(CHUNK_BYTES)) {
        length += piece.length;
        yield cipher.update(piece);
      }
      yield Buffer.concat([cipher.final(), cipher.getAuthTag()]);
    }
  } finally {
    await reader.close();
  }
}

function keyFor(header: Buffer, { secretKey, accountKey }: EnvelopeKeys, label: string): Buffer {
  if (header.length < HEADER_BYTES || !header.subarray(0, MAGIC.length).equals(MAGIC)) {
    throw new EnvelopeError('was not written by Steadwell');
  }
  const key = { [UNDER_SECRET_KEY]: secretKey, [UNDER_ACCOUNT_KEY]: accountKey }[
    header.readUInt8(MAGIC.length)
  ];
  if (!key) throw new EnvelopeError('was written by a newer Steadwell');
  return deriveKey(key, `envelope ${label}`, header.subarray(-SALT_BYTES));
}

function openChunk(chunk: Buffer, key: Buffer, number: number): Buffer {
  try {
    const decipher = createDecipheriv(CIPHER, key, nonceOf(number), { authTagLength: TAG_BYTES });
    decipher.setAuthTag(chunk.subarray(-TAG_BYTES));
    const plain = decipher.update(chunk.subarray(0, -TAG_BYTES));
    decipher.final();
    return plain;
  } catch {
    throw new EnvelopeError(
      number === 0 ? 'was written with another SECRET_KEY, or is damaged' : 'is damaged or incomplete',
    );
  }
}

/** Gives out no byte before the chunk that holds it has proved to be unchanged. */
export async function* unseal(sealed: Bytes, keys: EnvelopeKeys, label: string): AsyncGenerator<Buffer> {
  const reader = new ByteReader(sealed);
  try {
    const key = keyFor(await reader.read(HEADER_BYTES), keys, label);
    for (let number = 0, length = CHUNK_BYTES; length === CHUNK_BYTES; number += 1) {
      const plain = openChunk(await reader.read(CHUNK_BYTES + TAG_BYTES), key, number);
      length = plain.length;
      yield plain;
    }
  } finally {
    await reader.close();
  }
}
