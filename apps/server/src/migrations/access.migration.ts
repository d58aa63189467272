import type { QueryRunner } from 'typeorm';

import { ForwardMigration } from '../platform/database/forwardMigration';

/** Devices, reviewers' authenticators, invitations, and what the operator's commands keep. */
export class AccessMigration extends ForwardMigration {
  readonly name = 'Access1799500000000';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      ALTER TABLE installation ADD mail_refused boolean NOT NULL DEFAULT false;
      ALTER TABLE users ADD disabled_at timestamptz;
      CREATE TABLE invitations (email text PRIMARY KEY, invited_at timestamptz NOT NULL);
      CREATE TABLE deleted_accounts (id uuid PRIMARY KEY, deleted_at timestamptz NOT NULL);

      ALTER TABLE sessions
        ADD id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
        ADD device_hash text,
        ADD device_name text,
        ADD passed_authenticator boolean NOT NULL DEFAULT false,
        ADD signed_in_at timestamptz;
      UPDATE sessions SET signed_in_at = last_used_at;
      CREATE TABLE revoked_tokens (token_hash text PRIMARY KEY, reason text NOT NULL);

      DROP TABLE sign_in_codes;
      CREATE TABLE sign_in_codes (
        id uuid PRIMARY KEY,
        email_hash text NOT NULL,
        code_hash text NOT NULL,
        long_code_hash text,
        sent_at timestamptz NOT NULL,
        wrong_tries integer NOT NULL DEFAULT 0,
        used boolean NOT NULL DEFAULT false,
        device_hash text
      );
      CREATE INDEX sign_in_codes_by_address ON sign_in_codes (email_hash, sent_at);

      CREATE TABLE reviewers (
        email text PRIMARY KEY,
        name text,
        appointed boolean,
        token_hash text,
        token_expires_at timestamptz
      );
      CREATE TABLE authenticators (
        user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
        sealed bytea NOT NULL,
        last_step integer
      );

      CREATE TABLE job_heartbeats (job_id uuid PRIMARY KEY, at timestamptz NOT NULL);
      ALTER TABLE sessions ALTER signed_in_at SET NOT NULL;
    `);
  }
}
