import PgBoss from 'pg-boss';
import type { DataSource, EntityManager } from 'typeorm';

import { connectionOf } from '../database/driver';
import { lockSchema } from '../database/prepareDatabase';

/** A running job whose process hasn't vouched for it this long is taken to have been killed. */
const SILENCE_LIMIT_SECONDS = 10;
const RETRY_PAUSE_SECONDS = 3;
/** Workers count attempts themselves, so that giving up is retried like any other step. */
const RETRY_LIMIT = 1000;

export interface QueuedJob {
  readonly queue: string;
  readonly data: object;
  readonly backoff: boolean;
}

function through(manager: EntityManager): PgBoss.Db {
  return { executeSql: async (text, values) => (await connectionOf(manager)).query(text, values) };
}

/** It works inside the manager's transaction, if there is one, and has no timers of its own. */
export function createBoss(manager: EntityManager): PgBoss {
  return new PgBoss({ db: through(manager), supervise: false, schedule: false });
}

/** Processes that start together would deadlock over new queues, so they take turns. */
export async function createQueues(dataSource: DataSource, queues: Iterable<string>): Promise<void> {
  await createBoss(dataSource.manager).start();
  await dataSource.transaction(async (manager) => {
    await lockSchema(manager);
    for (const queue of queues) await createBoss(manager).createQueue(queue);
  });
}

export async function sendJob(manager: EntityManager, { queue, data, backoff }: QueuedJob): Promise<void> {
  const id = await createBoss(manager).send(queue, data, {
    expireInSeconds: SILENCE_LIMIT_SECONDS,
    retryLimit: RETRY_LIMIT,
    retryDelay: RETRY_PAUSE_SECONDS,
    retryBackoff: backoff,
  });
  if (!id) throw new Error(`There is no queue named ${queue}.`);
}

/** pg-boss 10 has no heartbeat. Moving the start forward lets a job run for long, yet be retried soon after a kill. */
export async function vouchForJobs(manager: EntityManager, ids: readonly string[]): Promise<void> {
  await manager.query(`UPDATE pgboss.job SET started_on = now() WHERE id = ANY($1) AND state = 'active'`, [
    ids,
  ]);
}

export async function deleteJobsOf(manager: EntityManager, userId: string): Promise<void> {
  await manager.query(`DELETE FROM pgboss.job WHERE data->>'userId' = $1`, [userId]);
}

export function unfinishedJobs(manager: EntityManager): Promise<QueuedJob[]> {
  return manager.query(`SELECT name AS queue, data, retry_backoff AS backoff
     FROM pgboss.job WHERE state < 'completed' ORDER BY created_on`);
}
