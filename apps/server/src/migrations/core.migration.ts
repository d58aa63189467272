import type { QueryRunner } from 'typeorm';

import { ForwardMigration } from '../platform/database/forwardMigration';

export class CoreMigration extends ForwardMigration {
  readonly name = 'Core1799200000000';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE installation (key_check text PRIMARY KEY, epoch uuid NOT NULL);

      CREATE TABLE users (
        id uuid PRIMARY KEY,
        email text NOT NULL UNIQUE,
        sex text,
        birth_date date,
        height_cm double precision,
        created_at timestamptz NOT NULL,
        last_change bigint NOT NULL DEFAULT 0,
        record_bytes bigint NOT NULL DEFAULT 0
      );

      CREATE TABLE sessions (
        token_hash text PRIMARY KEY,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        last_used_at timestamptz NOT NULL,
        expires_at timestamptz NOT NULL
      );
      CREATE INDEX sessions_user ON sessions (user_id);

      CREATE TABLE sign_in_codes (
        email_hash text PRIMARY KEY,
        code_hash text NOT NULL,
        tries integer NOT NULL,
        expires_at timestamptz NOT NULL
      );

      CREATE TABLE rate_limits (key varchar(255) PRIMARY KEY, points integer NOT NULL DEFAULT 0, expire bigint);

      CREATE TABLE records (
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        kind text NOT NULL,
        id uuid NOT NULL,
        change_number bigint NOT NULL,
        deleted boolean NOT NULL,
        data text NOT NULL,
        file_key text,
        pulled_back text[],
        PRIMARY KEY (user_id, kind, id)
      );
      CREATE INDEX records_changes ON records (user_id, change_number);
      CREATE INDEX records_files ON records (file_key) WHERE file_key IS NOT NULL;

      CREATE TABLE files (
        key text PRIMARY KEY,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        mime text NOT NULL,
        size_bytes integer NOT NULL,
        digest text NOT NULL,
        unused_since timestamptz
      );
      CREATE INDEX files_content ON files (user_id, digest);

      CREATE TABLE stray_blobs (key text PRIMARY KEY, remove_after timestamptz NOT NULL);
    `);
  }
}
