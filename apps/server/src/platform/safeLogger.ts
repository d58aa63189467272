import { ConsoleLogger, type LoggerService } from '@nestjs/common';
import { MINUTE_MS } from '@steadwell/domain/time';

import { describeFailure } from './failures';

const REPEAT_AFTER_MS = MINUTE_MS;

export type LogSink = Pick<LoggerService, 'warn' | 'error'>;

/** Logs problems only. An error's own text never gets through, and a line that repeats is logged once a minute. */
export class SafeLogger implements LoggerService {
  private readonly recent = new Set<string>();
  private recentSince = performance.now();

  constructor(
    private readonly sink: LogSink = new ConsoleLogger({ colors: Boolean(process.stdout.isTTY) }),
  ) {}

  log(): void {}

  warn(message: unknown, ...rest: unknown[]): void {
    this.write('warn', message, rest.at(-1));
  }

  error(message: unknown, ...rest: unknown[]): void {
    this.write('error', message, rest.at(-1));
  }

  private write(level: keyof LogSink, message: unknown, context: unknown): void {
    if (performance.now() - this.recentSince > REPEAT_AFTER_MS) {
      this.recent.clear();
      this.recentSince = performance.now();
    }
    const line = typeof message === 'string' ? message : describeFailure(message);
    if (!this.recent.has(line)) this.sink[level](line, context);
    this.recent.add(line);
  }
}
