import { Injectable } from '@nestjs/common';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

@Injectable()
export class Clock {
  now(): Date {
    return new Date();
  }

  /** The moment that far from now. A negative span is in the past. */
  fromNow(spanMs: number): Date {
    return new Date(this.now().getTime() + spanMs);
  }
}
