// The statements of every push and pull. Each is one prepared round trip, which the `server` benchmark needs.
import { MB } from '../../platform/limits/limits';

const PAGE_BYTES = MB;

/** `OFFSET 0` keeps it at one look-up for each id, whatever the planner believed when the table was small. */
export const READ_HELD = {
  name: 'read records',
  text: `SELECT last_change, record_bytes, sealed, sealed_earlier_writes
         FROM users CROSS JOIN unnest($3::uuid[]) AS wanted (id)
         LEFT JOIN LATERAL (
           SELECT sealed, sealed_earlier_writes FROM records
           WHERE user_id = $1 AND kind = $2 AND id = wanted.id OFFSET 0
         ) AS found ON true
         WHERE users.id = $1`,
};

export interface HeldRow {
  readonly last_change: string;
  readonly record_bytes: string;
  readonly sealed: Buffer | null;
  readonly sealed_earlier_writes: Buffer | null;
}

/*
 * Raising the counter locks the account's row until the commit, so its changes become visible in the
 * order of their numbers and a pull skips none. A record that changed after it was read is left alone.
 */
export const WRITE = {
  name: 'write records',
  text: `WITH account AS (
           UPDATE users SET last_change = last_change + $4, record_bytes = record_bytes + $5
           WHERE id = $1 RETURNING last_change - $4 AS last_number
         )
         INSERT INTO records (user_id, kind, id, change_number, deleted, sealed, sealed_earlier_writes, file_key, due_on)
         SELECT $1, $2, id, last_number + place, deleted,
           decode(sealed, 'base64'), decode(sealed_earlier_writes, 'base64'), file_key, due_on
         FROM account, json_to_recordset($6) AS incoming
           (place integer, id uuid, deleted boolean, sealed text, sealed_earlier_writes text, file_key text, due_on text)
         ON CONFLICT (user_id, kind, id) DO UPDATE
           SET change_number = excluded.change_number, deleted = excluded.deleted, sealed = excluded.sealed,
               sealed_earlier_writes = excluded.sealed_earlier_writes,
               file_key = excluded.file_key, due_on = excluded.due_on
           WHERE records.change_number <= $3
         RETURNING id`,
};

export interface WriteRow {
  readonly place: number;
  readonly id: string;
  readonly deleted: boolean;
  readonly sealed: string;
  readonly sealed_earlier_writes?: string;
  readonly file_key?: string;
  readonly due_on?: string;
}

/**
 * A page is a range of numbers: with a LIMIT, the planner would sort all of an unusually large account for each
 * page. Its records come as one value, since the driver's work for each row would cost more than decrypting it.
 */
export const READ_PAGE = {
  name: 'read changes',
  text: `SELECT epoch, history, kinds, sizes, sealed, coalesce(page.last_number, start.number) AS last_number,
           coalesce(page.last_number < (SELECT max(change_number) FROM records WHERE user_id = $1), false) AS more
         FROM (SELECT epoch FROM installation LIMIT 1) AS installation,
           LATERAL (SELECT left(encode(sha256(uuid_send(epoch) || uuid_send($1)), 'hex'), 16) AS history) AS current,
           LATERAL (SELECT CASE WHEN history = $2 THEN $3::bigint ELSE 0 END AS number) AS start,
           LATERAL (
             SELECT json_agg(kind) AS kinds, json_agg(length(sealed)) AS sizes, string_agg(sealed, '') AS sealed,
               max(change_number) AS last_number
             FROM (
               SELECT kind, sealed, change_number
               FROM records WHERE user_id = $1 AND change_number > start.number
                 AND change_number < ${PAGE_BYTES} +
                   (SELECT min(change_number) FROM records WHERE user_id = $1 AND change_number > start.number)
               ORDER BY change_number
             ) AS next
           ) AS page`,
};

export interface PageRow {
  readonly epoch: string;
  readonly history: string;
  readonly kinds: string[] | null;
  readonly sizes: number[];
  readonly sealed: Buffer;
  readonly last_number: string;
  readonly more: boolean;
}
