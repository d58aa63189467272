import { randomUUID } from 'node:crypto';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@steadwell/domain/time';
import { describe, expect, it } from 'vitest';

import { REVIEWER, SECOND_REVIEWER, useTestServer } from '../../../test';
import { everyRow } from '../../../test/support/inspect';
import { RATES } from '../../platform/limits/limits';
import { networkOf } from '../../platform/limits/network';
import { RateLimitsService } from '../../platform/limits/rateLimits.service';

const server = useTestServer({ TRUST_PROXY: '1' });

const newEmail = () => `${randomUUID()}@patients.example`;
const verify = (email: string, code: string) => server.stranger.post('/auth/verify', { email, code });
const wrong = (code: string) => (code === '000000' ? '000001' : '000000');

function requestCode(email: string, forwardedFor = '192.0.2.1') {
  return server.stranger.request(
    'POST',
    '/auth/request-code',
    { email },
    { 'x-forwarded-for': forwardedFor },
  );
}

async function codeFor(email: string) {
  await requestCode(email);
  return server.mail.nextCode(email);
}

async function statusesOf(count: number, send: () => Promise<{ status: number }>) {
  return (await Promise.all(Array.from({ length: count }, send))).map(({ status }) => status).sort();
}

describe('a sign-in code', () => {
  it('works once, even when it is sent three times together', async () => {
    const email = newEmail();
    const code = await codeFor(email);
    expect(await statusesOf(3, () => verify(email, code))).toEqual([200, 401, 401]);
  });

  it.each([
    [9, 200],
    [10, 401],
  ])('after %i minutes answers %i', async (minutes, status) => {
    const email = newEmail();
    const code = await codeFor(email);
    server.clock.advance(minutes * MINUTE_MS);
    expect((await verify(email, code)).status).toBe(status);
  });

  it.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong tries answers %i', async (tries, status) => {
    const email = newEmail();
    const code = await codeFor(email);
    await statusesOf(tries, () => verify(email, wrong(code)));
    expect((await verify(email, code)).status).toBe(status);
  });

  it('works for no other address', async () => {
    expect((await verify(REVIEWER, await codeFor(newEmail()))).status).toBe(401);
  });

  it('leads to one account however the address and the code are typed', async () => {
    const { userId } = await server.signIn('ann@patients.example');
    const code = await codeFor(' Ann@Patients.example ');
    expect((await verify('ANN@patients.example', `${code.slice(0, 3)} ${code.slice(3)}`)).body).toMatchObject(
      { userId, role: 'patient' },
    );
  });

  it('is answered alike whether or not the address has an account', async () => {
    const seenBy = async (email: string) => {
      const replies = [await requestCode(email), await verify(email, 'nonsense')];
      const { subject, text } = await server.mail.nextMail(email);
      return [...replies.map(({ status, body }) => ({ status, body })), subject, text.replace(/\d{6}/, '')];
    };
    const stranger = await seenBy(newEmail());
    expect(await seenBy((await server.signIn()).email)).toEqual(stranger);
    expect(await seenBy(REVIEWER)).toEqual(stranger);
  });

  it('is not in the database, and neither is its address or a token', async () => {
    const email = newEmail();
    const secrets = [await codeFor(email), email, (await server.signIn()).token];
    expect(JSON.stringify(await everyRow(server.db))).not.toMatch(
      new RegExp(`[(,](${secrets.join('|')})[,)]`),
    );
  });
});

describe('limits', () => {
  it('count wrong codes across resends', async () => {
    const email = newEmail();
    for (let round = 0; round < 2; round += 1) {
      const code = await codeFor(email);
      await statusesOf(5, () => verify(email, wrong(code)));
    }
    const refused = await verify(email, await codeFor(email));
    expect(refused).toMatchObject({
      status: 429,
      body: { message: expect.stringContaining('Try again in') },
    });
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
  });

  it('stop a flood of mail to one address, and let its neighbours in', async () => {
    const email = newEmail();
    const statuses = await statusesOf(RATES.codesPerEmail.points + 2, () => requestCode(email));
    expect(statuses.slice(-3)).toEqual([204, 429, 429]);
    expect((await requestCode(newEmail())).status).toBe(204);
  });

  it('let a waiting room sign in from one network address', async () => {
    const patients = await Promise.all(Array.from({ length: 40 }, () => server.signIn()));
    expect(new Set(patients.map(({ userId }) => userId)).size).toBe(40);
  });

  it('go by the address that the proxy saw, not by one that the sender claims', async () => {
    await server
      .get(RateLimitsService)
      .spend('codesPerNetwork', networkOf('2001:db8::1'), RATES.codesPerNetwork.points);
    expect((await requestCode(newEmail(), '192.0.2.7, 2001:db8::ffff')).status).toBe(429);
    expect((await requestCode(newEmail(), '2001:db8::1, 192.0.2.7')).status).toBe(204);
  });

  it("count an account's requests on other servers too", async () => {
    const [ann, bob] = [await server.signIn(), await server.signIn()];
    await server.get(RateLimitsService).spend('requests', ann.userId, RATES.requests.points);
    await statusesOf(50, () => ann.get('/me'));
    expect([(await ann.get('/me')).status, (await bob.get('/me')).status]).toEqual([429, 200]);
  });
});

describe('a token', () => {
  it("ends at sign-out, and leaves the account's other devices signed in", async () => {
    const phone = await server.signIn();
    const tablet = await server.signIn(phone.email);
    await phone.post('/auth/sign-out');
    expect([(await phone.get('/me')).status, (await tablet.get('/me')).status]).toEqual([401, 200]);
  });

  it.each([
    ['a patient', undefined, 30 * DAY_MS],
    ['a reviewer', REVIEWER, 12 * HOUR_MS],
  ])('of %s lasts while it is used and ends when idle', async (_, email, idleMs) => {
    const client = await server.signIn(email);
    const statuses = [];
    for (const pauseMs of [idleMs - HOUR_MS, idleMs - HOUR_MS, idleMs]) {
      server.clock.advance(pauseMs);
      statuses.push((await client.get('/me')).status);
    }
    expect(statuses).toEqual([200, 200, 401]);
  });

  it("loses the reviewer's role with the setting, and an expired one stays expired", async () => {
    const expired = await server.signIn(REVIEWER);
    server.clock.advance(13 * HOUR_MS);
    const former = await server.signIn(REVIEWER);
    expect((await former.get('/me')).body.role).toBe('reviewer');
    await server.restart({ REVIEWER_EMAILS: SECOND_REVIEWER });

    expect((await former.get('/me')).body.role).toBe('patient');
    expect((await former.put(`/templates/${randomUUID()}`, {})).status).toBe(403);
    expect((await expired.get('/me')).status).toBe(401);
  });
});
