import { join } from 'node:path';

import { afterAll, expect, it } from 'vitest';

import { bodyOf, TestClient } from '../support/client';
import { deploy, PATIENTLY, steadwell } from '../support/deployment';
import { fillAccount, LETTER } from '../support/fullAccount';
import { startPostgres } from '../support/postgres';
import { aNote, pdfLikeBytes, REVIEWER } from '../support/records';
import { startSeaweed } from '../support/seaweed';
import { queryOnce } from '../support/storage';
import { Workload } from '../support/workload';

const seaweed = await startSeaweed();
const postgres = await startPostgres();
afterAll(() => Promise.all([postgres.remove(), seaweed.remove()]));

const outage = (words: string) => ({ status: 503, body: { message: expect.stringContaining(words) } });
const undisturbed = () => Promise.resolve();

it('two servers and two workers act as one, and killing one of each loses nothing', async () => {
  const clinic = await deploy(postgres.url, seaweed.env);
  const launch = (command: 'serve' | 'worker', name: string) =>
    clinic.launch(command, { DATA_DIR: join(clinic.env.DATA_DIR, name) });
  const [first, second, worker] = await Promise.all([
    launch('serve', 'a'),
    launch('serve', 'b'),
    launch('worker', 'c'),
    launch('worker', 'd'),
  ]);
  let turn = 0;
  const balancer = {
    get url() {
      return (turn++ % 2 === 0 && !first.process.killed ? first : second).url;
    },
  };
  const stranger = new TestClient(balancer);

  const guesses = Array.from({ length: 12 }, () =>
    stranger.post('/auth/verify', { email: 'bob@patients.example', code: '' }),
  );
  expect((await Promise.all(guesses)).filter(({ status }) => status === 429)).toHaveLength(2);

  const ann = await stranger.signIn(clinic.mail, 'ann@patients.example');
  const workload = new Workload(ann);
  await workload.round(undisturbed);
  await workload.round(() => Promise.all([first.stop('SIGKILL'), worker.stop('SIGKILL')]));
  await workload.round(undisturbed);
  await workload.expectNothingLost();

  expect(await seaweed.read((await ann.addDocument(LETTER)).fileKey)).not.toContain('Discharge');
  // A kill between storing a file and listing it leaves a blob that is kept for an hour. That hour passes here.
  await queryOnce(
    clinic.env.DATABASE_URL,
    "UPDATE stray_blobs SET remove_after = remove_after - interval '1 hour'",
  );
  await ann.delete('/me');
  expect(await seaweed.keys()).toEqual([]);
});

it('a worker alone finishes what a killed server was reading', async () => {
  const clinic = await deploy(postgres.url, seaweed.env);
  const server = await clinic.launch('serve');
  await new Workload(await clinic.signIn()).round(() => server.stop('SIGKILL'));
  await clinic.launch('worker');

  const statuses = () => queryOnce(clinic.env.DATABASE_URL, 'SELECT DISTINCT status FROM lab_results');
  await expect.poll(statuses, PATIENTLY).toEqual([{ status: 'in_review' }]);
});

it('a database or a file store that is down gives a clear error, and needs no restart when it is back', async () => {
  const clinic = await deploy(postgres.url, seaweed.env);
  await clinic.launch('serve');
  const ann = await clinic.signIn();
  const { fileKey } = await ann.addDocument(LETTER);
  const workload = new Workload(ann);

  await workload.round(postgres.crash);
  const withoutDatabase = [await ann.put('/sync/notes', { records: [aNote()] }), await ann.get('/health')];
  await postgres.start();
  expect(withoutDatabase).toMatchObject([outage('database'), outage('database')]);

  await workload.round(seaweed.crash);
  const withoutStore = [await ann.upload(pdfLikeBytes()), await ann.get(`/files/${fileKey}`)];
  await seaweed.start();
  expect(withoutStore).toMatchObject([outage('file store'), outage('file store')]);

  await workload.round(undisturbed);
  await workload.expectNothingLost();
});

it('a busy clinic moves by backup from the embedded database to PostgreSQL and S3, and back', async () => {
  const [small, large, smallAgain] = [
    await deploy(),
    await deploy(postgres.url, seaweed.env),
    await deploy(),
  ];
  const file = join(small.env.DATA_DIR, 'clinic.backup');
  await small.launch('serve');
  let ann = await small.signIn();
  const { letter, result } = await fillAccount(ann, await small.signIn(REVIEWER));
  const seenByAnn = async () => ({
    records: (await ann.pull()).changes,
    replies: await Promise.all(
      ['/me', result.path, `/files/${letter.fileKey}`].map(async (path) => bodyOf(await ann.get(path))),
    ),
  });
  const before = await seenByAnn();
  // A server that was only tried out leaves tables behind, which must not stand in the way.
  await (await large.launch('serve')).stop();

  for (const [from, to] of [
    [small, large],
    [large, smallAgain],
  ] as const) {
    const busy = new Workload(await from.signIn());
    await busy.round(async () =>
      expect(await steadwell(from.env, 'backup', file)).toMatchObject({ exitCode: 0 }),
    );
    await busy.expectNothingLost();
    expect(await steadwell(to.env, 'restore', file)).toMatchObject({ exitCode: 0 });
    small.front.url = (await to.launch('serve')).url;
    expect((await ann.get('/me')).body.code).toBe('not_signed_in');
    ann = await new TestClient(small.front).signIn(to.mail, ann.email);
    expect(await seenByAnn()).toEqual(before);
  }
  expect(await steadwell(large.env, 'restore', file)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('already has accounts'),
  });
});
