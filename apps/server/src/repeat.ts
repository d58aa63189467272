import { setTimeout as sleep } from 'node:timers/promises';

import { Logger } from '@nestjs/common';

import { describeFailure } from './failures';

export interface Repeating {
  /** Resolves once the run in progress has ended. */
  stop(): Promise<void>;
}

/** Runs a task now and after each pause. A run of failures is logged once, and never ends the loop. */
export function repeat(name: string, pauseMs: number, task: () => Promise<unknown>): Repeating {
  const stopping = new AbortController();

  async function loop(): Promise<void> {
    let isFailing = false;
    while (!stopping.signal.aborted) {
      try {
        await task();
        isFailing = false;
      } catch (error) {
        if (!isFailing) Logger.warn(`Failed, and will be tried again: ${describeFailure(error)}`, name);
        isFailing = true;
      }
      await sleep(pauseMs, undefined, { signal: stopping.signal }).catch(() => undefined);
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
