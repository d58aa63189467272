import { setTimeout as sleep } from 'node:timers/promises';

import { Logger } from '@nestjs/common';

import { describeFailure } from './failures';

export interface Repeating {
  /** Resolves once the run in progress has ended. */
  stop(): Promise<void>;
}

/** Runs a task again and again. A run of failures is logged once, and never ends the loop. */
export function repeat(
  name: string,
  pauseMs: number,
  task: () => Promise<unknown>,
  firstPauseMs = 0,
): Repeating {
  const stopping = new AbortController();

  function pause(spanMs: number): Promise<void> {
    return sleep(spanMs, undefined, { signal: stopping.signal }).catch(() => undefined);
  }

  async function loop(): Promise<void> {
    let isFailing = false;
    await pause(firstPauseMs);
    while (!stopping.signal.aborted) {
      try {
        await task();
        isFailing = false;
      } catch (error) {
        if (!isFailing) Logger.warn(`Failed, and will be tried again: ${describeFailure(error)}`, name);
        isFailing = true;
      }
      await pause(pauseMs);
    }
  }

  const ended = loop();
  return {
    stop: async (): Promise<void> => {
      stopping.abort();
      await ended;
    },
  };
}
