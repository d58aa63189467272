import { randomUUID } from 'node:crypto';

import { DAY_MS, HOUR_MS } from '@steadwell/domain/time';
import { describe, expect, it } from 'vitest';

import { REVIEWER, TestClient, useTestServer } from '../../../test';

const server = useTestServer();

const aDevice = (name: string) => ({ secret: randomUUID(), name });

async function signInOn(device: object, email: string) {
  await server.stranger.post('/auth/request-code', { email });
  const request = { email, device, code: await server.mail.nextCode(email) };
  const { accessToken } = (await server.stranger.post('/auth/verify', request)).body;
  return Object.assign(new TestClient(server, accessToken), {
    repeatSignIn: () => server.stranger.post('/auth/verify', request),
  });
}

describe('a device', () => {
  it('is listed once however often it signs in, and only a new one is mailed to the owner', async () => {
    const email = 'ann@patients.example';
    const phone = aDevice('Phone');
    for (const device of [phone, phone]) await signInOn(device, email);
    const tablet = await signInOn(aDevice('Tablet'), email);

    expect((await tablet.get('/me/devices')).body).toMatchObject([
      { name: 'Tablet', current: true },
      { name: 'Phone', current: false },
    ]);
    await expect.poll(() => server.db.query('SELECT FROM pgboss.job'), { timeout: 60_000 }).toEqual([]);
    expect(
      server.mail.mails.filter(({ to, subject }) => to === email && subject.includes('new device')),
    ).toHaveLength(1);
  });

  it("that is signed out from another is told to clear itself, and can't get back in with its code", async () => {
    const email = 'bob@patients.example';
    const [tablet, lost] = [
      await signInOn(aDevice('Tablet'), email),
      await signInOn(aDevice('Phone'), email),
    ];
    await tablet.delete(`/me/devices/${(await tablet.get('/me/devices')).body[1].id}`);

    expect(await lost.get('/sync')).toMatchObject({ status: 401, body: { code: 'device_revoked' } });
    expect((await lost.repeatSignIn()).body.code).toBe('code_used');
    expect((await tablet.get('/me/devices')).body).toMatchObject([{ name: 'Tablet' }]);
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
});
