import { randomUUID } from 'node:crypto';

import { reportPdf } from '@steadwell/lab-reader/testing';
import { beforeAll, describe, expect, it } from 'vitest';

import { REVIEWER, SECOND_REVIEWER, useTestServer } from '../../../test';
import {
  CRITICAL_POTASSIUM,
  daysAgo,
  HIGH_GLUCOSE,
  SAMPLE_DATE,
  submitRows,
} from '../../../test/support/labs';

const server = useTestServer();
const HEALTH_DATA = /potassium|glucose|mmol|"(biomarkers|flag|critical|urgency|summary|explanation|uri)"/i;
let reviewer;

beforeAll(async () => {
  reviewer = await server.signIn(REVIEWER);
});

/** Taken from the API's own description, so that a new route is covered without being listed here. */
async function routesOf(id) {
  const { paths } = (await reviewer.get('/openapi.json')).body;
  return Object.entries(paths)
    .filter(([path]) => /^\/lab-(?!catalogue)/.test(path) || path === '/sync')
    .flatMap(([path, methods]) =>
      Object.keys(methods).map((method) => [
        method.toUpperCase(),
        path.replace('{id}', id).replace('{page}', '1'),
      ]),
    )
    .filter(([method]) => method !== 'DELETE');
}

describe('before approval', () => {
  it.each([
    ['a reviewer who is the patient', SECOND_REVIEWER],
    ['the patient', undefined],
  ])('no route gives %s a value, a draft or a flag, or lets them approve', async (_who, email) => {
    const owner = await server.signIn(email);
    const { id, path, request } = await submitRows(owner, [CRITICAL_POTASSIUM, HIGH_GLUCOSE], {
      status: 'ready',
      sampleDate: daysAgo(1),
    });
    expect(JSON.stringify((await reviewer.get(path)).body)).toMatch(HEALTH_DATA);
    const routes = await routesOf(id);
    expect(routes.length).toBeGreaterThan(10);

    for (const [method, url] of routes) {
      for (const body of [request, { ...request, id: randomUUID(), reason: 'Why not', text: 'Any news?' }]) {
        const reply = await owner.request(method, url, method === 'GET' ? undefined : body);
        expect(JSON.stringify(reply.body), `${method} ${url}`).not.toMatch(HEALTH_DATA);
      }
    }

    expect((await owner.post(`${path}/approve`)).status).toBe(403);
    expect((await owner.get(path)).body.status).toBe('in_review');
    await reviewer.post(`${path}/approve`);
    await server.mail.nextMail(owner.email, /ready/);
    expect(
      server.mail.mails.filter((mail) => mail.to === owner.email && /Urgent/.test(mail.subject)),
    ).toEqual([]);
  });
});

describe('a reviewer', () => {
  it("sees what was sent for interpretation, and none of the patient's other files", async () => {
    const ann = await server.signIn();
    const { path } = await submitRows(ann, [HIGH_GLUCOSE]);
    const sent = (await ann.pull()).changes.find(({ record }) => record === 'documents').data;
    const otherDocument = await ann.addDocument(await reportPdf({ rows: [] }));

    expect((await reviewer.get(`${path}/pages/1`)).body.uri).toMatch(/^data:image\/jpeg/);
    expect((await reviewer.get(`/files/${sent.fileKey}`)).status).toBe(200);
    expect((await reviewer.get(`${path}/log`)).body).toHaveLength(2);
    expect((await (await server.signIn()).get(`/files/${sent.fileKey}`)).status).toBe(404);

    expect((await reviewer.get(`${path}/pages/2`)).status).toBe(404);
    expect((await reviewer.get(`/files/${otherDocument.fileKey}`)).status).toBe(404);
    const borrowed = { id: randomUUID(), documentId: otherDocument.id, sampleDate: SAMPLE_DATE };
    expect((await reviewer.post('/lab-results', borrowed)).status).toBe(404);
    expect((await reviewer.delete(path)).status).toBe(404);
  });
});

describe('another patient', () => {
  it("can neither read a result, take its id nor have someone else's file read", async () => {
    const [ann, bob] = [await server.signIn(), await server.signIn()];
    const { id, path } = await submitRows(ann, [HIGH_GLUCOSE]);
    await reviewer.post(`${path}/approve`);
    const pdf = await reportPdf({ rows: [CRITICAL_POTASSIUM] });
    const own = await bob.addDocument(pdf);
    const pointingAway = await bob.addDocument(pdf, { fileKey: (await ann.addDocument(pdf)).fileKey });
    const submit = (fields) =>
      bob.post('/lab-results', { id: randomUUID(), sampleDate: SAMPLE_DATE, ...fields });

    expect((await bob.get(path)).status).toBe(404);
    expect((await submit({ id, documentId: own.id })).status).toBe(404);
    expect((await submit({ documentId: pointingAway.id })).status).toBe(404);
    expect((await submit({ documentId: own.id, extraDocumentIds: [pointingAway.id] })).status).toBe(404);
  });
});
