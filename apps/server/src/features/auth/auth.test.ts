import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@steadwell/domain/time';
import { describe, expect, it } from 'vitest';

import { startMailCatcher } from '../../../../../dev/mailCatcher';
import { REVIEWER, useTestServer } from '../../../test';
import { everyRow } from '../../../test/support/inspect';
import { letterCodeIn } from '../../../test/support/operator';
import { RATES } from '../../platform/limits/limits';
import { RateLimitsService } from '../../platform/limits/rateLimits.service';

const server = useTestServer();

const newEmail = () => `${randomUUID()}@patients.example`;
const verify = (email: string, code: string, device?: object) =>
  server.stranger.post('/auth/verify', { email, code, device });
const wrong = (code: string) => (code === '000000' ? '000001' : '000000');
const requestCode = (email: string) => server.stranger.post('/auth/request-code', { email });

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
    [9, 200, undefined],
    [10, 401, 'code_expired'],
  ])('after %i minutes answers %i', async (minutes, status, cause) => {
    const email = newEmail();
    const code = await codeFor(email);
    server.clock.advance(minutes * MINUTE_MS);
    const reply = await verify(email, code);
    expect([reply.status, reply.body.code]).toEqual([status, cause]);
  });

  it.each([
    [4, 200, undefined],
    [5, 401, 'code_locked'],
  ])('after %i wrong tries answers %i', async (tries, status, cause) => {
    const email = newEmail();
    const code = await codeFor(email);
    await statusesOf(tries, () => verify(email, wrong(code)));
    const reply = await verify(email, code);
    expect([reply.status, reply.body.code]).toEqual([status, cause]);
  });

  it('works again for the device whose answer was lost, and for no other', async () => {
    const email = newEmail();
    const code = await codeFor(email);
    const device = { secret: randomUUID(), name: 'Phone' };
    await verify(email, code, device);

    expect((await verify(email, code, { ...device, secret: randomUUID() })).body.code).toBe('code_used');
    expect((await verify(email, code, device)).status).toBe(200);
  });

  it('is replaced by a resend that went out, and not by one that failed', async () => {
    const email = newEmail();
    const [first, second] = [await codeFor(email), await codeFor(email)];
    await server.mail.close();
    const failed = await requestCode(email);
    server.mail = await startMailCatcher({ port: server.mail.port });

    expect(failed.body.code).toBe('mail_down');
    expect((await verify(email, first === second ? wrong(second) : first)).body.code).toBe('code_wrong');
    expect((await verify(email, second)).status).toBe(200);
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

  it('that a stranger has used up still let the owner in, with a long code', async () => {
    const email = newEmail();
    const newestLongCode = () =>
      letterCodeIn(server.mail.mails.findLast(({ to }) => to === email)?.text ?? '');
    await server.get(RateLimitsService).spend('guessesPerDay', email, RATES.guessesPerDay.points);
    expect((await verify(email, await codeFor(email))).body.code).toBe('too_many_codes');
    expect((await verify(email, 'BBBB-BBBB-BBBB-BBBB')).status).toBe(401);
    expect((await verify(newEmail(), newestLongCode())).status).toBe(401);
    expect(await statusesOf(2, () => verify(email, newestLongCode().toLowerCase()))).toEqual([200, 401]);

    await statusesOf(RATES.codesPerEmail.points, () => requestCode(email));
    server.clock.advance(50 * MINUTE_MS);
    expect((await requestCode(email)).body.code).toBe('too_many_codes');
    expect((await verify(email, newestLongCode())).status).toBe(200);
  });

  it('let a waiting room sign in from one network address', async () => {
    const patients = await Promise.all(Array.from({ length: 40 }, () => server.signIn()));
    expect(new Set(patients.map(({ userId }) => userId)).size).toBe(40);
  });

  it("count an account's requests on other servers too", async () => {
    const [ann, bob] = [await server.signIn(), await server.signIn()];
    await server.get(RateLimitsService).spend('requests', ann.userId, RATES.requests.points);
    await statusesOf(50, () => ann.get('/me'));
    expect([(await ann.get('/me')).status, (await bob.get('/me')).status]).toEqual([429, 200]);
  });
});
