import { PROFILE_ID } from '@steadwell/domain/records';
import { describe, expect, it } from 'vitest';

import { STAMP, useTestServer } from '../../../test';

const server = useTestServer();

describe('the profile', () => {
  it('changes only the fields that are sent, and null clears one', async () => {
    const ann = await server.signIn();
    await ann.patch('/me', { sex: 'female', birthDate: '1980-02-29', heightCm: 167.5 });
    await ann.patch('/me', { sex: null });
    expect((await ann.patch('/me', {})).body).toMatchObject({
      email: ann.email,
      sex: null,
      birthDate: '1980-02-29',
      heightCm: 167.5,
    });
  });

  it('is the record that devices sync, and keeps its other fields', async () => {
    const ann = await server.signIn();
    await ann.push('profile', [{ id: PROFILE_ID, updatedAt: STAMP, sex: 'female', allergies: 'Penicillin' }]);
    await Promise.all([ann.patch('/me', { heightCm: 170 }), ann.patch('/me', { birthDate: '1980-02-29' })]);

    const body = { sex: 'female', heightCm: 170, birthDate: '1980-02-29' };
    expect((await ann.get('/me')).body).toMatchObject(body);
    expect((await ann.pull()).changes).toMatchObject([{ data: { ...body, allergies: 'Penicillin' } }]);
  });

  it('takes JSON that is labelled as something else', async () => {
    const ann = await server.signIn();
    const { body } = await ann.request('PATCH', '/me', { heightCm: 170 }, { 'content-type': 'text/plain' });
    expect(body.heightCm).toBe(170);
  });

  it.each([
    { birthDate: '2999-01-01' },
    { birthDate: '1981-02-29' },
    { birthDate: '0000-01-01' },
    { heightCm: 1.7 },
  ])('refuses %j', async (change) => {
    expect((await (await server.signIn()).patch('/me', change)).status).toBe(400);
  });
});
