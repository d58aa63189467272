import { once } from 'node:events';
import { rename } from 'node:fs/promises';
import { join } from 'node:path';

import { HOUR_MS } from '@steadwell/domain/time';
import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import { SMTPServer } from 'smtp-server';
import { describe, expect, it } from 'vitest';

import { startMailCatcher } from '../../../../../dev/mailCatcher';
import { aNote, REVIEWER, useTestServer } from '../../../test';
import { CRITICAL_POTASSIUM, HIGH_GLUCOSE, submitRows } from '../../../test/support/labs';
import { operate } from '../../../test/support/operator';
import { noteBackup } from '../backup/lastBackup';
import { deletedIdsIn } from '../rights/deletionLog';

const CLINIC = { name: 'Elm Street Clinic', privacyUrl: 'https://elm.example/privacy' };
const server = useTestServer({
  SIGN_UP: 'invited',
  CLINIC_NAME: CLINIC.name,
  PRIVACY_URL: CLINIC.privacyUrl,
});

const listed = async () => (await operate(server, { does: 'accounts list' })).text;

async function invited(name: string) {
  await operate(server, { does: 'accounts invite', addresses: [` ${name}@Patients.example`] });
  return server.signIn(`${name}@patients.example`);
}

async function status(maxBackupAge?: number) {
  const { text, exitCode } = await operate(server, { does: 'status', json: true, maxBackupAge });
  return { ...JSON.parse(text), exitCode };
}

it('anyone can see who runs the server', async () => {
  expect((await server.stranger.get('/clinic')).body).toEqual({ ...CLINIC, signUp: 'invited' });
});

describe('accounts', () => {
  it('are made only for invited addresses and reviewers, where sign-up is by invitation', async () => {
    await operate(server, { does: 'accounts invite', addresses: ['eve@patients.example'] });
    expect((await server.mail.nextMail('eve@patients.example')).subject).toContain(CLINIC.name);
    expect(await listed()).toMatch(/eve@patients.example +invited/);
    await operate(server, { does: 'accounts uninvite', who: 'eve@patients.example' });
    await expect(server.signIn('eve@patients.example')).rejects.toThrow('not_invited');

    const [ann, reviewer] = [await invited('ann'), await server.signIn(REVIEWER)];
    expect((await listed()).trim().split('\n').slice(1)).toEqual(
      [ann, reviewer].map(({ email, userId }) => expect.stringMatching(`${email} +active .*${userId}`)),
    );
  });

  it('that are disabled are refused at once, and keep their data until they are enabled', async () => {
    const bob = await invited('bob');
    await bob.push('notes', [aNote()]);
    await operate(server, { does: 'accounts disable', who: bob.email });
    expect(await bob.get('/sync')).toMatchObject({ status: 401, body: { code: 'account_disabled' } });
    await expect(server.signIn(bob.email)).rejects.toThrow('account_disabled');

    await operate(server, { does: 'accounts enable', who: bob.userId });
    expect((await bob.pull()).changes).toHaveLength(1);
  });

  it('can be exported and erased, and a log of deletions can be applied again', async () => {
    const [cem, dee] = [await invited('cem'), await invited('dee')];
    await cem.push('notes', [aNote()]);
    const { bytes } = await operate(server, { does: 'accounts export', who: cem.email });
    expect(Object.keys(unzipSync(bytes))).toContain('tables/notes.csv');
    await operate(server, { does: 'accounts erase', who: cem.email });
    const { text: log } = await operate(server, { does: 'accounts deletions' });
    expect([deletedIdsIn(log), deletedIdsIn(server.logs.join('\n'))]).toEqual([[cem.userId], [cem.userId]]);

    const again = await operate(server, { does: 'accounts erase again', ids: [cem.userId, dee.userId] });
    expect(again.text).toContain('Applied again: 1');
    for (const erased of [cem, dee]) expect((await erased.get('/me')).body.code).toBe('account_deleted');
  });

  it.each([
    ['nobody@patients.example', 'There is no account'],
    ['ann at patients', 'not an e-mail address'],
  ])('named as %s are answered with what is wrong', async (who, words) => {
    await expect(operate(server, { does: 'accounts erase', who })).rejects.toThrow(words);
  });

  it('have a log of who opened what, without any health data', async () => {
    const fay = await invited('fay');
    const { id, path } = await submitRows(fay, [HIGH_GLUCOSE]);
    await (await server.signIn(REVIEWER)).get(path);
    const entries = async (since?: string) => {
      const { text } = await operate(server, { does: 'accounts access-log', who: fay.email, since });
      return Papa.parse(text.trim(), { header: true }).data;
    };

    expect(await entries()).toEqual([
      {
        at: expect.any(String),
        reviewer: REVIEWER,
        action: 'opened',
        patient: fay.email,
        patientId: fay.userId,
        resultId: id,
      },
    ]);
    expect(await entries('2999-01-01')).toEqual([]);
  });
});

describe('the status', () => {
  it('asks for a recent backup only when it is told how recent', async () => {
    expect(await status()).toMatchObject({ exitCode: 0, backup: { at: null } });
    expect((await status(26)).exitCode).toBe(1);
    await noteBackup(String(server.env.DATA_DIR), server.clock.fromNow(-2 * HOUR_MS));
    expect([(await status(26)).exitCode, (await status(1)).exitCode]).toEqual([0, 1]);
  });

  it('and the log say that mail is down, while /health stays well', async () => {
    await server.mail.close();
    const whileDown = await status();
    await server.runSchedules();
    expect((await server.stranger.get('/health')).status).toBe(200);
    server.mail = await startMailCatcher({ port: server.mail.port });

    expect(whileDown).toMatchObject({ exitCode: 1, mail: { ok: false }, database: { ok: true } });
    expect(server.logs).toContainEqual(expect.stringContaining('nobody can sign in'));
    expect((await status()).exitCode).toBe(0);
  });

  it('tells a mail server that refuses all mail from one that refuses an address, until a mail gets through', async () => {
    await server.mail.close();
    const answers = ['No such user', 'Relay access denied'];
    const refuser = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      onRcptTo: (_to, _session, done) => done(new Error(answers.shift())),
    });
    await once(refuser.listen(server.mail.port, '127.0.0.1'), 'listening');
    const tryToSignIn = async () => [
      (await server.stranger.post('/auth/request-code', { email: 'hal@patients.example' })).status,
      (await status()).mail.ok,
    ];
    const outcomes = [await tryToSignIn(), await tryToSignIn()];
    await new Promise<void>((resolve) => refuser.close(resolve));
    server.mail = await startMailCatcher({ port: server.mail.port });

    expect([...outcomes, await tryToSignIn()]).toEqual([
      [400, true],
      [503, false],
      [204, true],
    ]);
  });

  it('fails once an urgent result has waited an hour, and when the store lacks the files', async () => {
    const sampleDate = server.clock.now().toISOString().slice(0, 10);
    await submitRows(await invited('gil'), [CRITICAL_POTASSIUM], { sampleDate });
    expect(await status()).toMatchObject({ exitCode: 0, queue: { waiting: 2 } });
    server.clock.advance(HOUR_MS);
    expect(await status()).toMatchObject({ exitCode: 1, queue: { ok: false }, files: { ok: true } });

    const folder = join(String(server.env.DATA_DIR), 'files');
    await rename(folder, `${folder}.away`);
    expect((await status()).files.ok).toBe(false);
  });
});
