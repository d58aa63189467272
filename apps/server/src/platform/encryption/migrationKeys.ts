import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import type { QueryRunner } from 'typeorm';

import { KeyWrapper, type AccountCipher } from './accountCipher';
import { unseal } from './envelope';

/** Migrations run before any service exists, so they get SECRET_KEY with their query runner. */
export function lendSecretKey(runner: QueryRunner, secretKey: Buffer): void {
  runner.data.secretKey = secretKey;
}

export function secretKeyIn(runner: QueryRunner): Buffer {
  return runner.data.secretKey as Buffer;
}

export async function cipherIn(runner: QueryRunner, userId: string): Promise<AccountCipher> {
  const sql = 'SELECT wrapped FROM account_keys WHERE user_id = $1';
  const [{ wrapped }]: [{ wrapped: Buffer }] = await runner.query(sql, [userId]);
  return new KeyWrapper(secretKeyIn(runner)).unwrap(userId, wrapped);
}

/** The first schema kept pictures in envelopes under SECRET_KEY itself. */
export function openVersion1Column(runner: QueryRunner, sealed: Uint8Array): Promise<Buffer> {
  return buffer(unseal(Readable.from([sealed]), { secretKey: secretKeyIn(runner) }, 'column'));
}
