import { randomUUID } from 'node:crypto';

import { MAX_PUSH_BYTES, MAX_PUSH_RECORDS, pullReplySchema } from '@steadwell/domain/api';
import { describe, expect, it } from 'vitest';

import { aNote, STAMP, useTestServer } from '../../../test';
import { plainRecords } from '../../../test/support/plainRecords';
import { MAX_ACCOUNT_RECORD_BYTES } from '../../platform/limits/limits';
import { SyncService } from './sync.service';

const LATER = '2026-05-05T08:00:00.000Z';
const FAR_FUTURE = '2099-01-01T00:00:00.000Z';
const server = useTestServer();

const outcomes = (results: { outcome: string }[]) => results.map(({ outcome }) => outcome);
const manyNotes = (count: number, fields = {}) => Array.from({ length: count }, () => aNote(fields));

describe('a push', () => {
  it.each(['absent', 'null'] as const)(
    'takes every kind with only its basic fields, optional ones %s',
    async (optionals) => {
      const ann = await server.signIn();
      const records = Object.entries(plainRecords(optionals));
      for (const [kind, record] of records) {
        expect(await ann.push(kind, [record]), kind).toEqual([
          { id: record.id, outcome: 'stored', updatedAt: STAMP },
        ]);
      }
      const expected = records.map(([record, data]) => ({
        record,
        data: { id: data.id, userId: ann.userId },
      }));
      expect((await ann.pull()).changes).toMatchObject(expected);
    },
  );

  it('keeps the later write, whichever arrives last', async () => {
    const ann = await server.signIn();
    const note = aNote();
    await ann.push('notes', [{ ...note, body: 'Later', updatedAt: LATER }]);

    expect(await ann.push('notes', [note])).toEqual([{ id: note.id, outcome: 'stale', updatedAt: LATER }]);
    expect((await ann.pull()).changes).toMatchObject([{ data: { body: 'Later' } }]);
  });

  it('changes nothing when it is sent again', async () => {
    const ann = await server.signIn();
    const notes = [aNote(), aNote({ updatedAt: FAR_FUTURE })];
    const first = await ann.push('notes', notes);
    const { cursor } = await ann.pull();

    expect(await ann.push('notes', notes)).toEqual(first);
    expect(await ann.pull(cursor)).toMatchObject({ changes: [], cursor });
  });

  it("lets a later edit beat a fast phone's write, even when that write is repeated", async () => {
    const ann = await server.signIn();
    const fast = aNote({ updatedAt: FAR_FUTURE });
    const [stored] = await ann.push('notes', [fast]);
    const updatedAt = new Date(Date.parse(String(stored?.updatedAt)) + 1).toISOString();

    expect(outcomes(await ann.push('notes', [{ ...fast, body: 'Edited', updatedAt }]))).toEqual(['stored']);
    expect(outcomes(await ann.push('notes', [fast]))).toEqual(['stale']);
    expect((await ann.pull()).changes).toMatchObject([{ data: { body: 'Edited', updatedAt } }]);
  });

  it('empties a deleted record, whether its tombstone is full or bare, and lets no old copy revive it', async () => {
    const ann = await server.signIn();
    const [full, bare] = [aNote(), aNote()];
    const deletion = { updatedAt: LATER, deletedAt: LATER };
    await ann.push('notes', [full, bare]);
    await ann.push('notes', [
      { ...full, ...deletion },
      { id: bare.id, ...deletion },
    ]);

    expect(outcomes(await ann.push('notes', [full, bare]))).toEqual(['stale', 'stale']);
    expect((await ann.pull()).changes.map(({ data }) => data)).toEqual(
      [full, bare].map(({ id }) => ({ id, ...deletion, userId: ann.userId })),
    );
  });

  it('stores the good records of a batch and says what is wrong with each other one', async () => {
    const ann = await server.signIn();
    const tooLong = aNote({ body: 'x'.repeat(5001) });
    const results = await ann.push('notes', [
      tooLong,
      null,
      aNote(),
      aNote({ id: 'one' }),
      aNote({ extra: 'x'.repeat(70_000) }),
    ]);

    expect(outcomes(results)).toEqual(['rejected', 'rejected', 'stored', 'rejected', 'rejected']);
    expect(results[0]).toMatchObject({ id: tooLong.id, reason: expect.stringMatching(/^body: .*5,?000/) });
    expect(results[4]?.reason).toContain('64 kB');
  });

  it('rejects a record nested without end, and nothing else', async () => {
    const ann = await server.signIn();
    const nested = '['.repeat(100_000) + ']'.repeat(100_000);
    const { body } = await ann.put(
      '/sync/notes',
      `{"records":[{"body":${nested}},${JSON.stringify(aNote())}]}`,
    );
    expect(outcomes(body.results)).toEqual(['rejected', 'stored']);
  });

  it('settles two versions of a record within one batch', async () => {
    const ann = await server.signIn();
    const note = aNote();
    const results = await ann.push('notes', [note, { ...note, body: 'Later', updatedAt: LATER }, note]);

    expect(outcomes(results)).toEqual(['stored', 'stored', 'stale']);
    expect((await ann.pull()).changes).toMatchObject([{ data: { body: 'Later' } }]);
  });

  it('gives any text back as it was sent', async () => {
    const ann = await server.signIn();
    const body = `'); DROP TABLE records; -- "\\ \u0000 \ud83d 💊 <b>x</b>\n`;
    await ann.push('notes', [aNote({ body })]);
    expect((await ann.pull()).changes).toMatchObject([{ data: { body } }]);
  });

  it('keeps the latest of many writes to one record that arrive together, and counts its size once', async () => {
    const ann = await server.signIn();
    const id = randomUUID();
    const edits = Array.from({ length: 30 }, (_, n) =>
      aNote({ id, body: `Edit ${n}`, updatedAt: new Date(Date.parse(STAMP) + n) }),
    );
    await Promise.all(edits.map((edit) => ann.push('notes', [edit])));

    const { changes } = await ann.pull();
    expect(changes).toMatchObject([{ data: { body: 'Edit 29' } }]);
    expect(await server.db.query('SELECT record_bytes::int FROM users WHERE id = $1', [ann.userId])).toEqual([
      { record_bytes: JSON.stringify(changes[0]?.data).length },
    ]);
  });

  it('refuses a batch that is over a limit, and names the limit', async () => {
    const ann = await server.signIn();
    const tooMany = await ann.put('/sync/notes', { records: manyNotes(MAX_PUSH_RECORDS + 1) });
    const tooLarge = await ann.put('/sync/notes', { records: ['x'.repeat(MAX_PUSH_BYTES)] });

    expect(tooMany).toMatchObject({
      status: 413,
      body: { message: expect.stringContaining('1000 records') },
    });
    expect(tooLarge).toMatchObject({ status: 413, body: { message: expect.stringContaining('8 MB') } });
    expect((await ann.pull()).changes).toEqual([]);
  });

  it('takes only deletions from an account that is full', async () => {
    const ann = await server.signIn();
    await server.db.query('UPDATE users SET record_bytes = $2 WHERE id = $1', [
      ann.userId,
      MAX_ACCOUNT_RECORD_BYTES,
    ]);
    expect(await ann.push('notes', [aNote(), aNote({ deletedAt: STAMP })])).toMatchObject([
      { outcome: 'rejected', reason: expect.stringContaining('250 MB') },
      { outcome: 'stored' },
    ]);
  });

  it.each(['lab-results', 'users'])('knows no kind called %s', async (kind) => {
    const ann = await server.signIn();
    expect((await ann.put(`/sync/${kind}`, { records: [aNote()] })).status).toBe(404);
  });
});

describe('a pull', () => {
  it('gives a new account an empty page', async () => {
    const { body } = await (await server.signIn()).get('/sync');
    expect(pullReplySchema.parse(body)).toMatchObject({ changes: [], more: false });
  });

  it.each([
    ['many', 12, 'Short'],
    ['large', 1, 'x'.repeat(5000)],
  ])('splits %s records into pages and loses none', async (_, batches, body) => {
    const ann = await server.signIn();
    const notes = Array.from({ length: batches }, () => manyNotes(700, { body }));
    for (const batch of notes) await ann.push('notes', batch);

    expect((await ann.get('/sync')).body.more).toBe(true);
    expect((await ann.pull()).changes.map(({ data }) => data.id)).toEqual(notes.flat().map(({ id }) => id));
  });

  it('skips nothing that is pushed while it runs', async () => {
    const ann = await server.signIn();
    const notes = manyNotes(120);
    let isPushing = true;
    const pushing = Promise.all(notes.map((note) => ann.push('notes', [note]))).finally(
      () => (isPushing = false),
    );
    const seen: string[] = [];
    for (let cursor = '', isLast = false; !isLast;) {
      isLast = !isPushing;
      const page = await ann.pull(cursor);
      seen.push(...page.changes.map(({ data }) => data.id));
      cursor = page.cursor;
    }
    await pushing;
    expect(seen.sort()).toEqual(notes.map(({ id }) => id).sort());
  });

  it("answers another account's cursor from the beginning of one's own records", async () => {
    const [ann, bob] = [await server.signIn(), await server.signIn()];
    await ann.push('notes', manyNotes(3));
    await bob.push('notes', [aNote({ body: 'Mine' })]);
    expect((await bob.pull((await ann.pull()).cursor)).changes).toMatchObject([{ data: { body: 'Mine' } }]);
  });

  it('refuses a cursor that it never gave out', async () => {
    expect((await (await server.signIn()).get('/sync?cursor=yesterday')).status).toBe(400);
  });

  it('shows what the server publishes only if its transaction commits', async () => {
    const ann = await server.signIn();
    const view = { id: randomUUID(), updatedAt: STAMP };
    const sync = server.get(SyncService);
    const rolledBack = server.db.transaction(async () => {
      await sync.publish(ann.userId, 'lab-results', { ...view, id: randomUUID() });
      throw new Error('Rolled back');
    });
    await expect(rolledBack).rejects.toThrow('Rolled back');
    await server.db.transaction(() => sync.publish(ann.userId, 'lab-results', view));

    expect((await ann.pull()).changes).toMatchObject([{ record: 'lab-results', data: view }]);
  });
});
