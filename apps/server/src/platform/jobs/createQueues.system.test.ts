import { expect, it, onTestFinished } from 'vitest';

import { startPostgres } from '../../../test/support/postgres';
import { newStorage } from '../../../test/support/storage';
import { openDatabase } from '../database/openDatabase';
import { readStorageSettings } from '../settings/readSettings';
import { JobHeartbeatEntity } from './jobHeartbeat.entity';
import { JobsRepository } from './jobs.repository';

it('lets processes that start together on an empty database all create their queues', async () => {
  const postgres = await startPostgres();
  onTestFinished(postgres.remove);
  const storage = await newStorage(postgres.url);
  onTestFinished(storage.remove);
  const processes = [];
  while (processes.length < 4) {
    const database = await openDatabase(readStorageSettings(storage.env), { entities: [JobHeartbeatEntity] });
    onTestFinished(database.close);
    // A connection whose caches are warm, as after the migrations, doesn't notice another's new schema.
    await database.dataSource.query('CREATE SCHEMA IF NOT EXISTS public');
    processes.push(JobsRepository.on(database.dataSource));
  }

  await Promise.all(processes.map((jobs) => jobs.createQueues(['mail'])));

  for (const jobs of processes) await jobs.send({ queue: 'mail', data: {}, backoff: false });
  expect(await processes[0].unfinished()).toHaveLength(4);
});
