import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { InjectRepository } from '@nestjs/typeorm';
import { SECOND_MS } from '@steadwell/domain/time';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { DataSource, In, LessThan, Repository } from 'typeorm';

import { keyedHash } from '../encryption/keys';
import { ApiException } from '../http/apiException';
import { Settings } from '../settings/settings';
import { RATES, type Rate, type RateName } from './limits';
import { RateLimitEntity } from './rateLimit.entity';

export type Count = readonly [name: RateName, subject: string];

export class RateLimitException extends ApiException {
  readonly retryAfterSeconds: number;

  constructor(name: RateName, waitMs: number) {
    const seconds = Math.max(1, Math.ceil(waitMs / SECOND_MS));
    const wait = formatDistanceStrict(0, seconds * SECOND_MS, { roundingMethod: 'ceil' });
    const { refusal, wayIn }: Rate = RATES[name];
    super(
      wayIn ? 'too_many_codes' : 'rate_limited',
      `${refusal} Try again in ${wait}${wayIn ? `, or ${wayIn}` : ''}.`,
    );
    this.retryAfterSeconds = seconds;
  }
}

/** Counts are kept in the database, so that they hold across servers and restarts. */
@Injectable()
export class RateLimitsService {
  constructor(
    @InjectRepository(RateLimitEntity) private readonly counts: Repository<RateLimitEntity>,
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

  async spent(name: RateName, subject: string): Promise<number> {
    return (await this.limiter(name).get(this.keyOf(subject)))?.consumedPoints ?? 0;
  }

  async deleteCountsOf(subjects: readonly string[]): Promise<void> {
    const keys = Object.keys(RATES).flatMap((name) => subjects.map((one) => `${name}:${this.keyOf(one)}`));
    await this.counts.delete({ key: In(keys) });
  }

  @Cron(CronExpression.EVERY_10_MINUTES, { waitForCompletion: true })
  async sweep(): Promise<void> {
    await this.counts.delete({ expire: LessThan(String(Date.now())) });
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
