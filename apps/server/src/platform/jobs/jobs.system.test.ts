import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { describe, expect, it, vi } from 'vitest';

import { startMailCatcher } from '../../../../../dev/mailCatcher';
import { useOwnServer } from '../../../test';
import { RATES } from '../limits/limits';
import { MailService } from '../mail/mail.service';
import { JobsService, type JobData } from './jobs.service';
import type { JobHandler } from './queueWorker';

const PATIENTLY = { timeout: 60_000 };
const server = useOwnServer();

async function queueWith(handler: JobHandler<JobData>) {
  const name = randomUUID();
  const jobs = server.get(JobsService);
  jobs.work(name, handler);
  await jobs.onApplicationBootstrap();
  return {
    name,
    jobs,
    add: (userId: string) => jobs.enqueue(name, { userId }),
    rows: () =>
      server.db.query(
        'SELECT state, at FROM pgboss.job LEFT JOIN job_heartbeats ON job_id = id WHERE name = $1',
        [name],
      ),
  };
}

async function runUntilStopped(_: JobData, signal: AbortSignal) {
  await once(signal, 'abort');
  signal.throwIfAborted();
}

describe('a job', () => {
  it('runs only if its transaction commits, and then leaves no row', async () => {
    const ran: string[] = [];
    const { add, rows } = await queueWith({ run: async ({ userId }) => void ran.push(userId) });
    const rolledBack = server.db.transaction(() => add('bob').then(() => Promise.reject(new Error('No'))));
    await expect(rolledBack).rejects.toThrow('No');
    await server.db.transaction(() => add('ann'));

    await expect.poll(rows, PATIENTLY).toEqual([]);
    expect(ran).toEqual(['ann']);
  });

  it('that keeps failing is given up, and its error text stays out of the log', async () => {
    const handler = {
      attempts: 2,
      run: vi.fn().mockRejectedValue(new Error('Glucose 7.1')),
      giveUp: vi.fn(),
    };
    const { add, rows } = await queueWith(handler);
    await add('ann');

    await expect.poll(rows, PATIENTLY).toEqual([]);
    expect(handler.run).toHaveBeenCalledTimes(2);
    expect(handler.giveUp).toHaveBeenCalledExactlyOnceWith({ userId: 'ann' });
    expect(server.logs.join()).not.toContain('Glucose');
  });

  it('of a process that has gone silent is taken over', async () => {
    const run = vi.fn();
    const { name, add } = await queueWith({ run });
    await server.db.transaction(async (manager) => {
      await add('ann');
      await manager.query(
        `UPDATE pgboss.job SET state = 'active', started_on = now() - interval '11 s' WHERE name = $1`,
        [name],
      );
    });
    await vi.waitFor(() => expect(run).toHaveBeenCalledOnce(), PATIENTLY);
  });

  it('has a heartbeat while it runs, and is handed back when the process stops', async () => {
    const { jobs, add, rows } = await queueWith({ run: runUntilStopped });
    await add('ann');
    await expect.poll(rows, PATIENTLY).toMatchObject([{ state: 'active', at: expect.any(Date) }]);
    const [{ at: first }] = await rows();
    await expect.poll(async () => (await rows())[0].at > first, PATIENTLY).toBe(true);

    await jobs.stopWorking();
    expect(await rows()).toMatchObject([{ state: 'retry' }]);
    await server.restart();
  });
});

describe('while the mail server is down', () => {
  it('sign-in says so and uses up no limit, and queued mail goes out once it is back', async () => {
    const email = 'ann@patients.example';
    await server.mail.close();
    await server
      .get(MailService)
      .enqueue({ userId: 'ann', to: email, subject: 'Ready', text: 'Open the app.' });
    for (let tries = 0; tries <= RATES.codesPerEmail.points; tries += 1) {
      expect(await server.stranger.post('/auth/request-code', { email })).toMatchObject({
        status: 503,
        body: { message: expect.stringContaining('Mail can’t be sent') },
      });
    }

    server.mail = await startMailCatcher({ port: server.mail.port });
    expect((await server.signIn(email)).token).not.toBe('');
    expect((await server.mail.nextMail(email, /Ready/)).text).toContain('Open the app.');
  });
});
