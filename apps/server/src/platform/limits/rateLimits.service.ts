import { HttpException, HttpStatus, Injectable } from '@nestjs/common';
import { SECOND_MS } from '@steadwell/domain/time';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { DataSource, type EntityManager } from 'typeorm';

import { keyedHash } from '../encryption/keys';
import { Settings } from '../settings/settings';
import { RATES, type RateName } from './limits';

export type Count = readonly [name: RateName, subject: string];

export class RateLimitException extends HttpException {
  readonly retryAfterSeconds: number;

  constructor(name: RateName, waitMs: number) {
    const seconds = Math.max(1, Math.ceil(waitMs / SECOND_MS));
    const wait = formatDistanceStrict(0, seconds * SECOND_MS, { roundingMethod: 'ceil' });
    super(`${RATES[name].refusal} Try again in ${wait}.`, HttpStatus.TOO_MANY_REQUESTS);
    this.retryAfterSeconds = seconds;
  }
}

/** Counts are kept in the database, so that they hold across servers and restarts. */
@Injectable()
export class RateLimitsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly settings: Settings,
  ) {}

  /** Counts a use, and refuses it when it is over the limit. */
  async spend(name: RateName, subject: string, points = 1): Promise<void> {
    const count = await this.limiter(name).penalty(this.keyOf(subject), points);
    if (count.consumedPoints > RATES[name].points) throw new RateLimitException(name, count.msBeforeNext);
  }

  /** A use that one limit refuses counts against no other, so hammering at one address locks out no neighbour. */
  async spendAll(counts: readonly Count[]): Promise<void> {
    for (const [index, count] of counts.entries()) {
      await this.spend(...count).catch(async (error: unknown) => {
        await this.refund(counts.slice(0, index));
        throw error;
      });
    }
  }

  async refund(counts: readonly Count[]): Promise<void> {
    for (const [name, subject] of counts) await this.limiter(name).reward(this.keyOf(subject));
  }

  async forget(manager: EntityManager, subjects: readonly string[]): Promise<void> {
    const keys = Object.keys(RATES).flatMap((name) => subjects.map((one) => `${name}:${this.keyOf(one)}`));
    await manager.query('DELETE FROM rate_limits WHERE key = ANY($1)', [keys]);
  }

  async sweep(): Promise<void> {
    await this.dataSource.query('DELETE FROM rate_limits WHERE expire < $1', [Date.now()]);
  }

  private keyOf(subject: string): string {
    return keyedHash(this.settings.secretKey, 'rate limit', subject);
  }

  private limiter(name: RateName): RateLimiterPostgres {
    return new RateLimiterPostgres({
      storeClient: this.dataSource,
      storeType: 'typeorm',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: RATES[name].points,
      duration: RATES[name].windowMs / SECOND_MS,
    });
  }
}
