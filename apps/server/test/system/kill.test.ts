import { setTimeout as sleep } from 'node:timers/promises';

import { afterAll, it } from 'vitest';

import { deploy } from '../support/deployment';
import { startPostgres } from '../support/postgres';
import { Workload } from '../support/workload';

const ROUNDS = 20;
/** Each round's kill comes a little later, so that together they meet every stage of a job. */
const LATER_EACH_ROUND_MS = 50;

const postgres = await startPostgres();
afterAll(postgres.remove);

it.each([
  ['the embedded database', undefined],
  ['PostgreSQL', postgres.url],
])(
  'on %s, twenty kills lose nothing that was acknowledged, and every job finishes',
  async (_, databaseUrl) => {
    const clinic = await deploy(databaseUrl);
    const workloads: Workload[] = [];
    for (let round = 0; round < ROUNDS; round += 1) {
      const server = await clinic.launch('serve');
      const workload = new Workload(await clinic.signIn());
      workloads.push(workload);
      await workload.round(() => sleep(round * LATER_EACH_ROUND_MS).then(() => server.stop('SIGKILL')));
    }

    await clinic.launch('serve');
    for (const workload of workloads) await workload.expectNothingLost();
  },
);
