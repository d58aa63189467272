import { Injectable } from '@nestjs/common';
import { SECOND_MS } from '@steadwell/domain/time';
import { RateLimiterMemory } from 'rate-limiter-flexible';

import { RATES } from './limits';
import { RateLimitException, RateLimitsService } from './rateLimits.service';

const REQUESTS_PER_REPORT = 50;

/** Limits an account's requests. A write for each would double their cost, so they are reported in batches. */
@Injectable()
export class RequestMeter {
  private readonly local = new RateLimiterMemory({
    points: RATES.requests.points,
    duration: RATES.requests.windowMs / SECOND_MS,
  });

  constructor(private readonly rates: RateLimitsService) {}

  async count(userId: string): Promise<void> {
    const { consumedPoints, msBeforeNext } = await this.local.penalty(userId);
    if (consumedPoints > RATES.requests.points) throw new RateLimitException('requests', msBeforeNext);
    if (consumedPoints % REQUESTS_PER_REPORT !== 0) return;
    try {
      await this.rates.spend('requests', userId, REQUESTS_PER_REPORT);
    } catch (error) {
      if (error instanceof RateLimitException) await this.local.block(userId, error.retryAfterSeconds);
      throw error;
    }
  }
}
