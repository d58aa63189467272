import type { PulledKind } from '@steadwell/domain/api';
import { idSchema } from '@steadwell/domain/records';
import { isTombstone, type Held, type Version } from '@steadwell/domain/sync';
import type { EntityManager } from 'typeorm';

import { runPrepared } from '../../platform/database/driver';

/** One account's records of one kind. An id means nothing outside its shelf, so it can't reach anyone else's. */
export interface Shelf {
  readonly userId: string;
  readonly kind: PulledKind;
}

/** Some records of a shelf, and the account's counters at the same instant. */
export interface Reading {
  readonly lastChange: string;
  readonly accountBytes: number;
  readonly held: ReadonlyMap<string, Held & { readonly sizeBytes: number }>;
}

interface ReadRow {
  readonly last_change: string;
  readonly record_bytes: string;
  readonly data: string | null;
  readonly pulled_back: string[] | null;
}

interface WriteRow {
  readonly place: number;
  readonly id: string;
  readonly deleted: boolean;
  readonly data: string;
  readonly file_key?: string;
  readonly pulled_back?: readonly string[];
}

/** `OFFSET 0` keeps it at one look-up for each id, whatever the planner believed when the table was small. */
const READ = {
  name: 'read records',
  text: `SELECT last_change, record_bytes, data, pulled_back
         FROM users CROSS JOIN unnest($3::uuid[]) AS wanted (id)
         LEFT JOIN LATERAL (
           SELECT data, pulled_back FROM records WHERE user_id = $1 AND kind = $2 AND id = wanted.id OFFSET 0
         ) AS found ON true
         WHERE users.id = $1`,
};

/*
 * Raising the counter locks the account's row until the commit, so its changes become visible in the
 * order of their numbers and a pull skips none. A record that changed after the reading is left alone.
 */
const WRITE = {
  name: 'write records',
  text: `WITH account AS (
           UPDATE users SET last_change = last_change + $4, record_bytes = record_bytes + $5
           WHERE id = $1 RETURNING last_change - $4 AS last_number
         )
         INSERT INTO records (user_id, kind, id, change_number, deleted, data, file_key, pulled_back)
         SELECT $1, $2, id, last_number + place, deleted, data, file_key, pulled_back
         FROM account, json_to_recordset($6)
           AS incoming (place integer, id uuid, deleted boolean, data text, file_key text, pulled_back text[])
         ON CONFLICT (user_id, kind, id) DO UPDATE
           SET change_number = excluded.change_number, deleted = excluded.deleted, data = excluded.data,
               file_key = excluded.file_key, pulled_back = excluded.pulled_back
           WHERE records.change_number <= $3
         RETURNING id`,
};

/** A record is kept as the JSON text that a pull sends, and was checked when it was written. */
export function parseStored<Stored = Version>(data: string): Stored {
  return JSON.parse(data) as Stored;
}

/** Null when the account is gone. `ids` must not be empty. */
export async function readRecords(
  manager: EntityManager,
  { userId, kind }: Shelf,
  ids: readonly string[],
): Promise<Reading | null> {
  const rows = await runPrepared<ReadRow>(manager, READ, [userId, kind, ids]);
  if (!rows[0]) return null;
  const found = rows.flatMap(({ data, pulled_back }) =>
    data
      ? { version: parseStored(data), earlierWrites: pulled_back ?? [], sizeBytes: Buffer.byteLength(data) }
      : [],
  );
  return {
    lastChange: rows[0].last_change,
    accountBytes: Number(rows[0].record_bytes),
    held: new Map(found.map((held) => [held.version.id, held])),
  };
}

function fileKeyOf(version: Version): string | undefined {
  return 'fileKey' in version ? idSchema.safeParse(version.fileKey).data : undefined;
}

/** A change takes as many numbers as it has bytes, so that a range of numbers is a page of known size. */
function rowsFor(userId: string, writes: readonly Held[]): WriteRow[] {
  let place = 0;
  return writes.map(({ version, earlierWrites }) => {
    const data = JSON.stringify({ ...version, userId });
    place += Buffer.byteLength(data);
    return {
      place,
      id: version.id,
      deleted: isTombstone(version),
      data,
      file_key: fileKeyOf(version),
      pulled_back: earlierWrites.length > 0 ? earlierWrites : undefined,
    };
  });
}

/** Writes in one statement, and returns the ids that another request changed first. */
export async function writeRecords(
  manager: EntityManager,
  { userId, kind }: Shelf,
  reading: Reading,
  writes: readonly Held[],
): Promise<string[]> {
  if (writes.length === 0) return [];
  const rows = rowsFor(userId, writes);
  const growthOf = (some: readonly WriteRow[]): number =>
    some.reduce(
      (sum, { id, data }) => sum + Buffer.byteLength(data) - (reading.held.get(id)?.sizeBytes ?? 0),
      0,
    );

  const values = [userId, kind, reading.lastChange, rows.at(-1)?.place, growthOf(rows), JSON.stringify(rows)];
  const written = new Set((await runPrepared<{ id: string }>(manager, WRITE, values)).map(({ id }) => id));
  const overtaken = rows.filter(({ id }) => !written.has(id));
  if (overtaken.length > 0) {
    await manager.query('UPDATE users SET record_bytes = record_bytes - $2 WHERE id = $1', [
      userId,
      growthOf(overtaken),
    ]);
  }
  return overtaken.map(({ id }) => id);
}
