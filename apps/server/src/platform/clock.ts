import { Injectable } from '@nestjs/common';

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
