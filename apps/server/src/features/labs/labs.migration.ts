import type { QueryRunner } from 'typeorm';

import { ForwardMigration } from '../../platform/database/forwardMigration';

// Drafts are `json`, since `jsonb` refuses some characters that a PDF's text can hold.
const TABLES = `
  CREATE TABLE lab_results (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    status text NOT NULL,
    error text,
    sample_date date NOT NULL,
    request json NOT NULL,
    fingerprint text NOT NULL,
    file_keys json NOT NULL,
    page_counts json NOT NULL,
    attempt integer NOT NULL,
    draft json,
    released json,
    revision integer NOT NULL,
    overview json NOT NULL,
    critical boolean NOT NULL,
    amending boolean NOT NULL,
    waiting_since timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    reviewed_by uuid REFERENCES users (id) ON DELETE SET NULL,
    reviewed_at timestamptz,
    amended_at timestamptz,
    UNIQUE (user_id, fingerprint),
    CONSTRAINT released_only_when_ready CHECK ((status = 'ready') = (released IS NOT NULL))
  );
  CREATE INDEX lab_results_by_status ON lab_results (status, waiting_since);
  CREATE INDEX lab_results_by_reviewer ON lab_results (reviewed_by);

  CREATE TABLE lab_pictures (
    result_id uuid REFERENCES lab_results (id) ON DELETE CASCADE,
    file_key text REFERENCES files (key) ON DELETE CASCADE,
    number integer,
    width integer NOT NULL,
    height integer NOT NULL,
    sealed_jpeg bytea NOT NULL,
    PRIMARY KEY (result_id, file_key, number)
  );

  CREATE TABLE review_log (
    id uuid PRIMARY KEY,
    result_id uuid NOT NULL,
    patient_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    reviewer text NOT NULL,
    action text NOT NULL,
    detail text,
    revision integer NOT NULL,
    at timestamptz NOT NULL
  );
  CREATE INDEX review_log_by_result ON review_log (result_id);
  CREATE INDEX review_log_by_patient ON review_log (patient_id);
`;

export class LabsMigration extends ForwardMigration {
  readonly name = 'Labs1799300000000';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(TABLES);
  }
}
