import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import PgBoss from 'pg-boss';
import { Raw, Repository, type EntityManager } from 'typeorm';

import { connectionOf, poolOf } from '../database/driver';
import { lockSchema } from '../database/prepareDatabase';
import { JobHeartbeatEntity } from './jobHeartbeat.entity';

const CHANNEL = 'steadwell_jobs';
/** A running job with no heartbeat since then is taken to have been killed. */
const SILENCE_LIMIT = `now() - interval '10 seconds'`;
const RETRY_PAUSE_SECONDS = 3;
/** Workers count attempts themselves, so that giving up is retried like any other step. */
const RETRY_LIMIT = 1000;

export interface QueuedJob {
  readonly queue: string;
  readonly data: object;
  readonly backoff: boolean;
}

/** Jobs change only through pg-boss's API. Version 10 can't list them, so that is read from its job table. */
@Injectable()
export class JobsRepository {
  /** It joins the transaction that is under way, and has no timers. */
  readonly boss: PgBoss;

  constructor(
    @InjectRepository(JobHeartbeatEntity) private readonly heartbeats: Repository<JobHeartbeatEntity>,
  ) {
    const db: PgBoss.Db = {
      executeSql: async (text, values) => (await connectionOf(heartbeats.manager)).query(text, values),
    };
    this.boss = new PgBoss({ db, supervise: false, schedule: false });
  }

  /** For backups, which run without the application. */
  static on(source: Pick<EntityManager, 'getRepository'>): JobsRepository {
    return new JobsRepository(source.getRepository(JobHeartbeatEntity));
  }

  /** Processes that start together would clash over pg-boss's tables and deadlock over new queues, so they take turns. */
  async createQueues(queues: Iterable<string>): Promise<void> {
    // Creating the tables commits, which ends the turn.
    await this.inTurn(() => this.boss.start());
    await this.inTurn(async () => {
      for (const queue of queues) await this.boss.createQueue(queue);
    });
  }

  async send({ queue, data, backoff }: QueuedJob): Promise<void> {
    const retries = { retryLimit: RETRY_LIMIT, retryDelay: RETRY_PAUSE_SECONDS, retryBackoff: backoff };
    if (!(await this.boss.send(queue, data, retries))) throw new Error(`There is no queue named ${queue}.`);
    await this.heartbeats.query('SELECT pg_notify($1, $2)', [CHANNEL, queue]);
  }

  /** The connection goes back to the pool and hears notices from there, since the embedded database has only one. */
  async listen(onSent: (queue: string) => void, onLost: () => void): Promise<void> {
    const client = await poolOf(this.heartbeats.manager.dataSource).connect();
    try {
      await client.on('error', onLost).query(`LISTEN ${CHANNEL}`);
      client.on('notification', ({ payload = '' }) => onSent(payload)).once('end', onLost);
    } finally {
      client.release();
    }
  }

  async recordHeartbeats(jobIds: readonly string[]): Promise<void> {
    const beats = jobIds.map((jobId) => ({ jobId, at: (): string => 'now()' }));
    if (beats.length > 0) await this.heartbeats.upsert(beats, ['jobId']);
  }

  async retryAbandoned(): Promise<void> {
    const abandoned = await this.find(`state = 'active' AND started_on < ${SILENCE_LIMIT}
      AND id NOT IN (SELECT job_id FROM job_heartbeats WHERE at >= ${SILENCE_LIMIT})`);
    for (const { queue, id } of abandoned) await this.boss.fail(queue, id);
  }

  async removeOldHeartbeats(): Promise<void> {
    await this.heartbeats.delete({ at: Raw((at) => `${at} < ${SILENCE_LIMIT}`) });
  }

  async deleteAllOf(userId: string): Promise<void> {
    for (const { queue, id } of await this.find(`data->>'userId' = $1`, userId))
      await this.boss.deleteJob(queue, id);
  }

  unfinished(): Promise<QueuedJob[]> {
    return this.find(`state < 'completed'`);
  }

  private async inTurn(work: () => Promise<unknown>): Promise<void> {
    await this.heartbeats.manager.dataSource.transaction(async (manager) => {
      await lockSchema(manager);
      await work();
    });
  }

  private find(condition: string, ...values: unknown[]): Promise<(QueuedJob & { id: string })[]> {
    return this.heartbeats.query(
      `SELECT id, name AS queue, data, retry_backoff AS backoff FROM pgboss.job WHERE ${condition} ORDER BY created_on`,
      values,
    );
  }
}
