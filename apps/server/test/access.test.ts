import { randomUUID } from 'node:crypto';

import { HttpAdapterHost } from '@nestjs/core';
import { glucoseHeic } from '@steadwell/lab-reader/testing';
import type { Express } from 'express';
import { beforeAll, describe, expect, it } from 'vitest';

import { aDocument, aNote, REVIEWER, TestClient, useTestServer } from '.';
import { STARTER_QUESTIONNAIRES } from '../src/features/content/starters/questionnaires';
import { STARTER_TEMPLATES } from '../src/features/content/starters/templates';
import {
  HIGH_GLUCOSE,
  NORMAL_SODIUM,
  SAMPLE_DATE,
  shareProfile,
  submitFiles,
  submitRows,
  untilRead,
} from './support/labs';
import { plainRecords } from './support/plainRecords';

const SECRET = 'Known to the owner alone';
const FOR_REVIEWERS = 'Known to the owner and reviewers';
const LATER = '2026-06-01T08:00:00.000Z';
const server = useTestServer();

/** What a stranger, another patient, the owner and a reviewer are answered, in that order. */
const EVERYONE = (status: number) => [status, status, status, status];
const ACCOUNTS = (status: number) => [401, status, status, status];
const OWNER = (status: number) => [401, 404, status, 404];
const REVIEWERS = [401, 403, 403, 200];

interface Step {
  readonly route: string;
  readonly statuses: number[];
  /** Fills the route's first parameter. */
  readonly at?: string;
  readonly query?: string;
  readonly body?: unknown;
}

async function setScene() {
  const [owner, other, reviewer] = [
    await server.signIn(),
    await server.signIn(),
    await server.signIn(REVIEWER),
  ];
  const note = aNote({ body: SECRET });
  const goal = { ...plainRecords('absent').goals, title: SECRET };
  await owner.push('notes', [note]);
  await owner.push('goals', [goal]);
  await shareProfile(owner, { allergies: FOR_REVIEWERS });
  const photo = await owner.addDocument(await glucoseHeic(), { title: SECRET });
  const [result, unreadable] = [
    await submitRows(owner, [HIGH_GLUCOSE]),
    await submitRows(owner, [NORMAL_SODIUM]),
  ];
  const tablet = await server.signIn(owner.email);
  const tabletId = (await tablet.get('/me/devices')).body[0].id;
  const batchId = randomUUID();
  const batched = await submitRows(owner, [HIGH_GLUCOSE, NORMAL_SODIUM], { batchId, comment: FOR_REVIEWERS });
  const empty = await submitFiles(owner, [Buffer.from('%PDF-1.3')]);
  await untilRead(owner, empty.id);
  return { owner, other, reviewer, tabletId, note, goal, photo, result, unreadable, empty, batchId, batched };
}

let scene: Awaited<ReturnType<typeof setScene>>;
beforeAll(async () => {
  scene = await setScene();
});

/** Each step leaves things as the next one needs them. */
function walk(): Step[] {
  const { photo, result, unreadable, empty, batchId, batched } = scene;
  const form = new FormData();
  form.append('file', new Blob(['%PDF-1.7']));
  const email = 'nobody@patients.example';
  return [
    { route: 'GET /health', statuses: EVERYONE(200) },
    { route: 'POST /auth/request-code', body: { email }, statuses: EVERYONE(204) },
    { route: 'POST /auth/verify', body: { email, code: 'wrong' }, statuses: EVERYONE(401) },
    { route: 'GET /clinic', statuses: EVERYONE(200) },
    { route: 'GET /auth/authenticator', statuses: ACCOUNTS(200) },
    { route: 'POST /auth/authenticator', body: { token: 'wrong' }, statuses: ACCOUNTS(403) },
    { route: 'POST /auth/authenticator/verify', body: { code: '123456' }, statuses: ACCOUNTS(204) },
    { route: 'GET /me/export', statuses: ACCOUNTS(200) },
    { route: 'GET /me/devices', statuses: ACCOUNTS(200) },
    { route: 'DELETE /me/devices/:id', at: scene.tabletId, statuses: OWNER(204) },
    { route: 'GET /openapi.json', statuses: ACCOUNTS(200) },
    { route: 'GET /me', statuses: ACCOUNTS(200) },
    { route: 'PATCH /me', body: { heightCm: 170 }, statuses: ACCOUNTS(200) },
    { route: 'PUT /sync/:record', at: 'notes', body: { records: [aNote()] }, statuses: ACCOUNTS(200) },
    { route: 'GET /sync', statuses: ACCOUNTS(200) },
    { route: 'GET /sync/current', query: '?since=2027-01-01', statuses: ACCOUNTS(200) },
    { route: 'POST /files', body: form, statuses: ACCOUNTS(201) },
    { route: 'GET /files/:fileKey', at: photo.fileKey, statuses: OWNER(200) },
    { route: 'GET /files/:fileKey/jpeg', at: photo.fileKey, statuses: OWNER(200) },
    { route: 'GET /drugs', query: '?q=met', statuses: ACCOUNTS(200) },
    { route: 'GET /templates', statuses: ACCOUNTS(200) },
    { route: 'GET /questionnaires', statuses: ACCOUNTS(200) },
    { route: 'PUT /templates/:id', at: randomUUID(), body: STARTER_TEMPLATES[0], statuses: REVIEWERS },
    {
      route: 'PUT /questionnaires/:id',
      at: randomUUID(),
      body: STARTER_QUESTIONNAIRES[0],
      statuses: REVIEWERS,
    },
    { route: 'GET /lab-catalogue', query: '?q=glucose', statuses: REVIEWERS },
    { route: 'POST /lab-results', body: result.request, statuses: OWNER(201) },
    { route: 'GET /lab-results', query: '?status=in_review', statuses: REVIEWERS },
    { route: 'GET /lab-results/:id', at: result.id, statuses: [401, 404, 200, 200] },
    { route: 'GET /lab-results/:id/pages/:page', at: result.id, statuses: REVIEWERS },
    { route: 'GET /lab-results/:id/pages/:page/crops', at: result.id, statuses: REVIEWERS },
    { route: 'GET /lab-results/:id/log', at: result.id, statuses: REVIEWERS },
    { route: 'GET /lab-queue', statuses: REVIEWERS },
    { route: 'GET /lab-queue/waiting-time', statuses: ACCOUNTS(200) },
    {
      route: 'POST /lab-results/typed',
      body: { ...result.request, values: [{ printedName: 'Urea', value: 5 }] },
      statuses: OWNER(201),
    },
    {
      route: 'PUT /lab-results/:id/sample-date',
      at: result.id,
      body: { sampleDate: SAMPLE_DATE },
      statuses: OWNER(200),
    },
    {
      route: 'POST /lab-results/:id/messages',
      at: result.id,
      body: { text: FOR_REVIEWERS },
      statuses: [401, 404, 200, 200],
    },
    { route: 'POST /lab-results/:id/close', at: result.id, statuses: REVIEWERS },
    { route: 'POST /lab-results/:id/opened', at: result.id, statuses: OWNER(200) },
    { route: 'PUT /lab-results/:id/presence', at: result.id, statuses: REVIEWERS },
    { route: 'DELETE /lab-results/:id/presence', at: result.id, statuses: [401, 403, 403, 204] },
    { route: 'GET /lab-batches/:id', at: batchId, statuses: REVIEWERS },
    {
      route: 'POST /lab-batches/:id/approve',
      at: batchId,
      body: { revisions: { [batched.id]: 0 } },
      statuses: [401, 403, 403, 204],
    },
    { route: 'POST /lab-results/:id/approve', at: result.id, statuses: REVIEWERS },
    { route: 'PATCH /lab-results/:id', at: result.id, body: { summary: 'Amended' }, statuses: REVIEWERS },
    { route: 'POST /lab-results/:id/discard-amendment', at: result.id, statuses: REVIEWERS },
    {
      route: 'POST /lab-results/:id/send-back',
      at: unreadable.id,
      body: { reason: 'Blurred' },
      statuses: REVIEWERS,
    },
    { route: 'POST /lab-results/:id/retry', at: empty.id, statuses: OWNER(200) },
    { route: 'DELETE /lab-results/:id', at: result.id, statuses: OWNER(204) },
    { route: 'POST /auth/sign-out', statuses: ACCOUNTS(204) },
    { route: 'DELETE /me', statuses: ACCOUNTS(204) },
  ];
}

describe("an id that points into someone else's data", () => {
  it("as a record's own id makes a separate record, and can't change or delete theirs", async () => {
    const { owner, other, note, goal } = scene;
    const { cursor } = await owner.pull();
    expect(
      await other.push('notes', [aNote({ id: note.id, updatedAt: '2020-01-01T00:00:00.000Z' })]),
    ).toMatchObject([{ outcome: 'stored' }]);
    await other.push('notes', [aNote({ id: note.id, updatedAt: LATER })]);
    await other.push('goals', [{ id: goal.id, deletedAt: LATER }]);

    expect((await owner.pull(cursor)).changes).toEqual([]);
    expect((await owner.pull()).changes.slice(0, 2)).toMatchObject([{ data: note }, { data: goal }]);
  });

  it('as a goalId shows nothing of the goal and adds nothing to it', async () => {
    const { owner, other, reviewer, goal } = scene;
    const { cursor } = await owner.pull();
    await other.push('notes', [aNote({ goalId: goal.id })]);
    const { receipt, path } = await submitRows(other, [NORMAL_SODIUM], { goalId: goal.id });

    expect(receipt.goalId).toBeNull();
    expect(JSON.stringify([await other.pull(), await reviewer.get(path)])).not.toContain(SECRET);
    expect((await owner.pull(cursor)).changes).toEqual([]);
  });

  it('as a fileKey, a documentId or the id of a lab result is answered like one that does not exist', async () => {
    const { other, photo, result } = scene;
    const borrowed = aDocument({ fileKey: photo.fileKey });
    await other.push('documents', [borrowed]);
    const own = await other.addDocument(Buffer.from('%PDF-1.4'));

    expect((await other.get(`/files/${photo.fileKey}`)).status).toBe(404);
    for (const ids of [
      { documentId: borrowed.id },
      { documentId: photo.id },
      { documentId: own.id, extraDocumentIds: [photo.id] },
      { documentId: own.id, id: result.id },
    ]) {
      const reply = await other.post('/lab-results', { id: randomUUID(), sampleDate: SAMPLE_DATE, ...ids });
      expect(reply.status, JSON.stringify(ids)).toBe(404);
    }
  });
});

describe('a thread and what the patient shared', () => {
  it('reach the owner and reviewers, and neither another patient nor a stranger', async () => {
    const { owner, other, reviewer, batched, batchId } = scene;
    const thread = [{ text: FOR_REVIEWERS }];

    expect((await owner.get(batched.path)).body).toMatchObject({ thread });
    expect((await reviewer.get(batched.path)).body).toMatchObject({
      thread,
      shared: { allergies: FOR_REVIEWERS },
    });
    expect([
      (await other.get(batched.path)).status,
      (await server.stranger.get(batched.path)).status,
    ]).toEqual([404, 401]);
    await expect(submitRows(other, [HIGH_GLUCOSE], { batchId })).rejects.toThrow('404');
    const { receipt } = await submitRows(other, [HIGH_GLUCOSE], { replaces: batched.id });
    expect(JSON.stringify([receipt, await other.pull()])).not.toMatch(
      new RegExp(`${FOR_REVIEWERS}|${batched.id}`),
    );
  });
});

describe('a client that sends', () => {
  it('a role stays a patient', async () => {
    const email = 'eve@patients.example';
    const claims = { role: 'reviewer', id: scene.reviewer.userId, userId: scene.reviewer.userId };
    await server.stranger.post('/auth/request-code', { email, ...claims });
    const { body } = await server.stranger.post('/auth/verify', {
      email,
      code: await server.mail.nextCode(email),
      ...claims,
    });
    const eve = new TestClient(server, body.accessToken);

    expect((await eve.patch('/me', { ...claims, email: REVIEWER })).body).toMatchObject({
      id: body.userId,
      email,
      role: 'patient',
    });
    expect((await eve.get('/lab-results?status=in_review')).status).toBe(403);
  });

  it('a userId writes only to its own account', async () => {
    const eve = await server.signIn();
    const { cursor } = await scene.owner.pull();
    await eve.push('notes', [aNote({ userId: scene.owner.userId })]);

    expect((await eve.get(`/sync?userId=${scene.owner.userId}`)).body.changes).toMatchObject([
      { data: { userId: eve.userId } },
    ]);
    expect((await scene.owner.pull(cursor)).changes).toEqual([]);
  });

  it('a status still waits for review', async () => {
    const eve = await server.signIn();
    const { path } = await submitRows(eve, [HIGH_GLUCOSE], { status: 'ready', userId: scene.owner.userId });
    const { body } = await eve.get(path);
    expect([body.status, body.biomarkers]).toEqual(['in_review', undefined]);
  });
});

describe('the walk over every route', () => {
  it('leaves none out', () => {
    const { stack } = server.get(HttpAdapterHost).httpAdapter.getInstance<Express>().router;
    const served = stack.flatMap(({ route }) =>
      route ? `${route.stack[0]?.method.toUpperCase()} ${route.path}` : [],
    );
    expect(
      walk()
        .map(({ route }) => route)
        .sort(),
    ).toEqual(served.sort());
  });

  it('lets a stranger, another patient, the owner and a reviewer each do only what is theirs', async () => {
    let { other, owner, reviewer } = scene;
    for (const { route, statuses, at = '', query = '', body } of walk()) {
      const [method = '', path = ''] = route.replace(/:\w+/, at).replace(':page', '1').split(' ');
      const ask = (client: TestClient) => client.request(method, path + query, body);
      // Whoever may change things asks last, so that the others are refused while there is something to refuse.
      const [byStranger, byOther] = [await ask(server.stranger), await ask(other)];
      const refusedReviewer = statuses[3] === 404 ? await ask(reviewer) : undefined;
      const byOwner = await ask(owner);
      const byReviewer = refusedReviewer ?? (await ask(reviewer));

      expect(
        [byStranger, byOther, byOwner, byReviewer].map(({ status }) => status),
        route,
      ).toEqual(statuses);
      expect((await ask(new TestClient(server, 'made-up'))).status, route).toBe(statuses[0]);
      expect(JSON.stringify([byStranger, byOther]), route).not.toMatch(
        new RegExp(`${SECRET}|${FOR_REVIEWERS}|${owner.userId}|${owner.email}`),
      );
      expect(JSON.stringify(byReviewer), route).not.toContain(SECRET);
      if (path === '/auth/sign-out') {
        [other, owner, reviewer] = [
          await server.signIn(other.email),
          await server.signIn(owner.email),
          await server.signIn(REVIEWER),
        ];
      }
    }
  });
});
