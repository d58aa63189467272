import { randomUUID } from 'node:crypto';

import { DAY_MS, MINUTE_MS } from '@steadwell/domain/time';
import { URI } from 'otpauth';
import { describe, expect, it } from 'vitest';

import { pdfLikeBytes, REVIEWER, useTestServer, type TestClient } from '../../../test';
import { submitFiles } from '../../../test/support/labs';
import { letterCodeIn, operate } from '../../../test/support/operator';
import { RATES } from '../../platform/limits/limits';

const server = useTestServer({ REVIEWER_SECOND_FACTOR: undefined });

const enrol = (client: TestClient, token: string) => client.post('/auth/authenticator', { token });
const verify = (client: TestClient, code: string) => client.post('/auth/authenticator/verify', { code });
const roleOf = async (client: TestClient) => (await client.get('/me')).body.role;
const shownBy = (uri: string) => URI.parse(uri).generate({ timestamp: server.clock.now().getTime() });

async function newReviewer() {
  const email = `${randomUUID()}@clinic.example`;
  const token = letterCodeIn((await operate(server, { does: 'reviewers add', who: email })).text);
  return { email, token, client: await server.signIn(email) };
}

async function enrolledReviewer() {
  const reviewer = await newReviewer();
  const { uri, recoveryCodes } = (await enrol(reviewer.client, reviewer.token)).body;
  await verify(reviewer.client, shownBy(uri));
  server.clock.advance(MINUTE_MS);
  return { ...reviewer, uri, recoveryCodes };
}

describe("with default settings, a reviewer's mailbox alone", () => {
  it("opens no one else's data", async () => {
    const ann = await server.signIn();
    const report = pdfLikeBytes();
    const { path } = await submitFiles(ann, [report]);
    const paths = [
      '/lab-results?status=in_review',
      path,
      `${path}/log`,
      `/files/${(await ann.upload(report)).body.fileKey}`,
    ];
    const statusesFor = (client: TestClient) =>
      Promise.all(paths.map(async (one) => (await client.get(one)).status));
    const { email, client } = await enrolledReviewer();

    for (const mailboxOnly of [await server.signIn(REVIEWER), await server.signIn(email)]) {
      expect((await mailboxOnly.get('/me')).body).toMatchObject({
        role: 'patient',
        needsAuthenticator: true,
      });
      expect(await statusesFor(mailboxOnly)).toEqual([403, 404, 403, 404]);
      expect((await mailboxOnly.post(`${path}/approve`)).body.code).toBe('authenticator_required');
    }
    expect(await statusesFor(client)).toEqual([200, 200, 200, 200]);
  });

  it("can't enrol: not with a used, an expired or a colleague's token, nor after deleting the account", async () => {
    const [enrolled, waiting] = [await enrolledReviewer(), await newReviewer()];
    await (await server.signIn(enrolled.email)).delete('/me');
    const mailboxOnly = await server.signIn(enrolled.email);
    for (const token of ['', enrolled.token, waiting.token])
      expect((await enrol(mailboxOnly, token)).status).toBe(403);
    expect((await verify(mailboxOnly, '123456')).status).toBe(403);

    server.clock.advance(3 * DAY_MS);
    expect((await enrol(await server.signIn(waiting.email), waiting.token)).status).toBe(403);
  });
});

describe('an authenticator', () => {
  it('keeps its secrets when its enrolment is begun twice, however the token is typed', async () => {
    const { client, token } = await newReviewer();
    const { body } = await enrol(client, token);
    expect((await enrol(client, token.toLowerCase().replaceAll('-', ' '))).body).toEqual(body);
    expect((await verify(client, body.recoveryCodes[0])).status).toBe(403);
    expect(await roleOf(client)).toBe('patient');
  });

  it('accepts each code and each recovery code once', async () => {
    const { email, uri, recoveryCodes } = await enrolledReviewer();
    for (const code of [shownBy(uri), recoveryCodes[0]]) {
      const clients = [await server.signIn(email), await server.signIn(email)];
      await Promise.all(clients.map((client) => verify(client, code)));
      expect((await Promise.all(clients.map(roleOf))).sort()).toEqual(['patient', 'reviewer']);
    }
  });

  it('stops guessing across sign-ins, and still takes a recovery code', async () => {
    const { email, uri, recoveryCodes } = await enrolledReviewer();
    const guesser = await server.signIn(email);
    for (let tries = 0; tries < RATES.authenticatorGuesses.points; tries += 1) await verify(guesser, '0');
    const client = await server.signIn(email);

    expect(await verify(client, shownBy(uri))).toMatchObject({
      status: 429,
      body: { message: expect.stringContaining('recovery code') },
    });
    await verify(client, recoveryCodes[1]);
    expect(await roleOf(client)).toBe('reviewer');
  });

  it('that the operator resets stops working, and its sessions lose the role', async () => {
    const { email, client, uri, recoveryCodes } = await enrolledReviewer();
    const token = letterCodeIn((await operate(server, { does: 'reviewers enrol', who: email })).text);
    const { body } = await enrol(client, token);
    for (const code of [shownBy(uri), recoveryCodes[0]]) await verify(client, code);
    expect(await roleOf(client)).toBe('patient');

    await verify(client, shownBy(body.uri));
    expect(await roleOf(client)).toBe('reviewer');
  });
});

it('a reviewer is removed without a restart, even one whom the setting lists', async () => {
  const { email, client } = await enrolledReviewer();
  await operate(server, { does: 'reviewers add', who: email.toUpperCase(), name: 'Dr Ada Osei' });
  expect((await operate(server, { does: 'reviewers list' })).text).toMatch(
    new RegExp(`${email} +set up +Dr Ada Osei`),
  );

  for (const who of [email, REVIEWER]) await operate(server, { does: 'reviewers remove', who });
  expect((await client.get('/me')).body).toMatchObject({ role: 'patient', needsAuthenticator: false });
  expect((await operate(server, { does: 'reviewers list' })).text).not.toMatch(
    new RegExp(`^(${email}|${REVIEWER})`, 'm'),
  );
});
