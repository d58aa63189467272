import type { QueryRunner } from 'typeorm';

import { ForwardMigration } from '../platform/database/forwardMigration';
import { KeyWrapper, type AccountCipher } from '../platform/encryption/accountCipher';
import { deriveKey } from '../platform/encryption/keys';
import { secretKeyIn } from '../platform/encryption/migrationKeys';

const ROWS_PER_BATCH = 2000;

/** The three fields that `users` held become the account's `profile` record. */
const PROFILES_TO_RECORDS = `
  WITH profile AS (
    SELECT id AS user_id, json_strip_nulls(json_build_object(
      'id', '00000000-0000-4000-8000-00000000f001',
      'updatedAt', to_char(created_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
      'sex', sex, 'birthDate', birth_date, 'heightCm', height_cm, 'userId', id
    ))::text AS data
    FROM users WHERE num_nonnulls(sex, birth_date, height_cm) > 0
  ), counted AS (
    UPDATE users SET last_change = last_change + length(data), record_bytes = record_bytes + length(data)
    FROM profile WHERE id = user_id RETURNING user_id, last_change, data
  )
  INSERT INTO records (user_id, kind, id, change_number, deleted, data)
  SELECT user_id, 'profile', (data::json->>'id')::uuid, last_change, false, data FROM counted`;

const NEW_TABLES = `
  CREATE TABLE account_keys (user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE, wrapped bytea NOT NULL);

  ALTER TABLE records RENAME TO plain_records;
  ALTER INDEX records_pkey RENAME TO plain_records_pkey;
  CREATE TABLE records (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind text NOT NULL,
    id uuid NOT NULL,
    change_number bigint NOT NULL,
    deleted boolean NOT NULL,
    sealed bytea NOT NULL,
    sealed_earlier_writes bytea,
    file_key text,
    due_on text,
    PRIMARY KEY (user_id, kind, id)
  );

  ALTER TABLE files ADD needs_resealing boolean NOT NULL DEFAULT true;
  ALTER TABLE files ALTER needs_resealing SET DEFAULT false;
  ALTER TABLE installation ADD needs_scrub boolean NOT NULL DEFAULT false;
  UPDATE installation SET needs_scrub = true`;

const CLEAN_UP = `
  DROP TABLE plain_records;
  ALTER TABLE users DROP sex, DROP birth_date, DROP height_cm;
  CREATE INDEX records_changes ON records (user_id, change_number);
  CREATE INDEX records_files ON records (file_key) WHERE file_key IS NOT NULL;
  CREATE INDEX records_due ON records (user_id, due_on) WHERE due_on IS NOT NULL`;

interface PlainRecord {
  readonly kind: string;
  readonly change_number: string;
  readonly data: string;
  readonly pulled_back: string[] | null;
}

function sealedRow(cipher: AccountCipher, { data, pulled_back, ...row }: PlainRecord): object {
  const bytea = (bytes: Buffer): string => `\\x${bytes.toString('hex')}`;
  const { dueAt } = (row.kind === 'plan-actions' ? JSON.parse(data) : {}) as { dueAt?: string };
  return {
    ...row,
    sealed: bytea(cipher.seal(row.kind, Buffer.from(data))),
    sealed_earlier_writes: pulled_back && bytea(cipher.sealJson('earlier writes', pulled_back)),
    due_on: dueAt?.slice(0, 10),
  };
}

async function sealRecordsOf(runner: QueryRunner, userId: string, cipher: AccountCipher): Promise<void> {
  for (let after: string | undefined = '0'; after !== undefined;) {
    const batch: PlainRecord[] = await runner.query(
      'SELECT * FROM plain_records WHERE user_id = $1 AND change_number > $2 ORDER BY change_number LIMIT $3',
      [userId, after, ROWS_PER_BATCH],
    );
    await runner.query('INSERT INTO records SELECT * FROM json_populate_recordset(null::records, $1)', [
      JSON.stringify(batch.map((row) => sealedRow(cipher, row))),
    ]);
    after = batch[ROWS_PER_BATCH - 1]?.change_number;
  }
}

/** Gives each account a key and encrypts its records. Its files follow later, since the store has no transactions. */
export class EncryptionMigration extends ForwardMigration {
  readonly name = 'Encryption1799600000000';

  async up(runner: QueryRunner): Promise<void> {
    const secretKey = secretKeyIn(runner);
    const wrapper = new KeyWrapper(secretKey);
    await runner.query(PROFILES_TO_RECORDS);
    await runner.query(NEW_TABLES);
    const users: { id: string }[] = await runner.query('SELECT id FROM users');
    for (const { id } of users) {
      // The digests of the account's files were made with this key, and must go on matching.
      const wrapped = wrapper.wrapNew(id, deriveKey(secretKey, 'file digest', id));
      await runner.query('INSERT INTO account_keys VALUES ($1, $2)', [id, wrapped]);
      await sealRecordsOf(runner, id, wrapper.unwrap(id, wrapped));
    }
    await runner.query(CLEAN_UP);
  }
}
