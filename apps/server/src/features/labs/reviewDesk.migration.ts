import type { QueryRunner } from 'typeorm';

import { ForwardMigration } from '../../platform/database/forwardMigration';
import { cipherIn, openVersion1Column } from '../../platform/encryption/migrationKeys';

const ADD_COLUMNS = `
  ALTER TABLE lab_results
    ADD batch_id uuid,
    ADD work text,
    ADD urgency text NOT NULL DEFAULT 'routine',
    ADD submitted_at timestamptz,
    ADD urgent_since timestamptz,
    ADD reviewers_alerted_at timestamptz,
    ADD operator_alerted boolean NOT NULL DEFAULT false,
    ADD edited boolean NOT NULL DEFAULT false,
    ADD remind_patient_at timestamptz,
    ADD patient_opened_at timestamptz,
    ADD opened_by text,
    ADD opened_at timestamptz,
    ADD sealed_details bytea,
    ADD sealed_overview bytea,
    ADD sealed_draft bytea,
    ADD sealed_released bytea;
  ALTER TABLE review_log ADD sealed_detail bytea;

  UPDATE lab_results SET
    submitted_at = waiting_since,
    work = CASE WHEN status = 'in_review' THEN 'review' WHEN amending THEN 'amendment' END,
    edited = EXISTS (SELECT FROM review_log WHERE result_id = lab_results.id AND action = 'edited');
  UPDATE lab_results SET urgency = 'emergency', urgent_since = waiting_since, reviewers_alerted_at = waiting_since
    WHERE critical AND status = 'in_review';

  CREATE TABLE lab_name_matches (key text PRIMARY KEY, code text);
  CREATE TABLE review_daily_mail (id boolean PRIMARY KEY CHECK (id), sent_at timestamptz NOT NULL);
`;

const DROP_PLAIN_COLUMNS = `
  ALTER TABLE lab_results
    DROP error, DROP request, DROP page_counts, DROP draft, DROP released, DROP overview, DROP critical, DROP amending;
  ALTER TABLE lab_results
    ALTER submitted_at SET NOT NULL,
    ALTER sealed_details SET NOT NULL,
    ALTER sealed_overview SET NOT NULL,
    ADD CONSTRAINT released_only_when_ready CHECK ((status = 'ready') = (sealed_released IS NOT NULL));
  ALTER TABLE review_log DROP detail;

  DROP INDEX lab_results_by_status;
  CREATE INDEX lab_results_waiting ON lab_results (work) WHERE work IS NOT NULL;
  CREATE INDEX lab_results_urgent ON lab_results (urgent_since) WHERE urgent_since IS NOT NULL;
  CREATE INDEX lab_results_unopened ON lab_results (remind_patient_at) WHERE remind_patient_at IS NOT NULL;
  CREATE INDEX lab_results_by_batch ON lab_results (batch_id) WHERE batch_id IS NOT NULL;
  CREATE INDEX lab_results_by_approval ON lab_results (reviewed_at);
`;

const ROWS_AT_A_TIME = 50;
const SENT_BACK = /The specialist sent this file back: (.*)/s;
const NO_WORDS = { text: '', drafted: '', edited: false, secondLook: false };

interface PlainResult {
  readonly id: string;
  readonly user_id: string;
  readonly error: string | null;
  readonly request: { readonly comment?: string | null };
  readonly fingerprint: string;
  readonly file_keys: string[];
  readonly page_counts: number[];
  readonly draft: { readonly rows: object[] } | null;
  readonly released: PlainResult['draft'];
  readonly overview: object;
  readonly critical: boolean;
  readonly amending: boolean;
  readonly waiting_since: Date;
  readonly updated_at: Date;
}

function upgradedDraft(draft: PlainResult['draft']): object | null {
  const additions = { note: NO_WORDS, emptyPages: [], dismissedFindings: [], settled: [], rechecks: [] };
  return draft && { ...draft, ...additions, rows: draft.rows.map((row) => ({ ...row, note: NO_WORDS })) };
}

function detailsOf(result: PlainResult): object {
  const { id, request, error, fingerprint } = result;
  const reason = SENT_BACK.exec(error ?? '')?.[1];
  return {
    request,
    error,
    shared: null,
    sentBack: reason === undefined ? undefined : true,
    sendBacks: reason
      ? [{ at: result.updated_at.toISOString(), reviewerName: 'A reviewer', reason, fingerprint }]
      : [],
    thread: request.comment
      ? [{ id, at: result.waiting_since.toISOString(), from: 'patient', text: request.comment }]
      : [],
    pages: result.page_counts.flatMap((length, file) =>
      Array.from({ length }, (_, index) => ({ fileKey: result.file_keys[file], number: index + 1 })),
    ),
  };
}

/** A cursor sees the table as it was, and holds only a few rows in memory. */
async function* rowsOf<Row>(runner: QueryRunner, select: string): AsyncGenerator<Row> {
  await runner.query(`DECLARE plain_rows CURSOR FOR ${select}`);
  for (let rows: Row[]; (rows = await runner.query(`FETCH ${ROWS_AT_A_TIME} FROM plain_rows`)).length > 0;)
    yield* rows;
  await runner.query('CLOSE plain_rows');
}

async function sealResults(runner: QueryRunner): Promise<void> {
  for await (const result of rowsOf<PlainResult>(runner, 'SELECT * FROM lab_results')) {
    const { id, draft, released, amending, critical } = result;
    const cipher = await cipherIn(runner, result.user_id);
    const parts = {
      details: detailsOf(result),
      overview: { ...result.overview, critical, awaitsAnswer: false },
      draft: upgradedDraft(released && !amending ? null : draft),
      released: upgradedDraft(released),
    };
    await runner.query(
      'UPDATE lab_results SET sealed_details = $2, sealed_overview = $3, sealed_draft = $4, sealed_released = $5 WHERE id = $1',
      [
        id,
        ...Object.entries(parts).map(
          ([part, value]) => value && cipher.sealJson(`lab-results/${id}/${part}`, value),
        ),
      ],
    );
  }
}

async function sealLog(runner: QueryRunner): Promise<void> {
  const select = 'SELECT id, patient_id, detail FROM review_log WHERE detail IS NOT NULL';
  for await (const entry of rowsOf<{ id: string; patient_id: string; detail: string }>(runner, select)) {
    const sealed = (await cipherIn(runner, entry.patient_id)).sealJson(
      `review-log/${entry.id}`,
      entry.detail,
    );
    await runner.query('UPDATE review_log SET sealed_detail = $2 WHERE id = $1', [entry.id, sealed]);
  }
}

async function resealPictures(runner: QueryRunner): Promise<void> {
  const select = 'SELECT user_id, lab_pictures.* FROM lab_pictures JOIN lab_results ON id = result_id';
  type Picture = {
    user_id: string;
    result_id: string;
    file_key: string;
    number: number;
    sealed_jpeg: Buffer;
  };
  for await (const picture of rowsOf<Picture>(runner, select)) {
    const { result_id: resultId, file_key: fileKey, number } = picture;
    const jpeg = await openVersion1Column(runner, picture.sealed_jpeg);
    const sealed = (await cipherIn(runner, picture.user_id)).seal(`lab-pictures/${fileKey}/${number}`, jpeg);
    await runner.query(
      'UPDATE lab_pictures SET sealed_jpeg = $4 WHERE result_id = $1 AND file_key = $2 AND number = $3',
      [resultId, fileKey, number, sealed],
    );
  }
}

/** Puts results, drafts, pictures and the log's details under their patients' keys, and adds the queue's columns. */
export class ReviewDeskMigration extends ForwardMigration {
  readonly name = 'ReviewDesk1799700000000';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(ADD_COLUMNS);
    await sealResults(runner);
    await sealLog(runner);
    await resealPictures(runner);
    await runner.query(DROP_PLAIN_COLUMNS);
  }
}
