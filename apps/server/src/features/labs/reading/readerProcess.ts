import { type ChildProcess, fork } from 'node:child_process';
import { addAbortListener } from 'node:events';
import { getPriority, setPriority } from 'node:os';

import { Logger, type OnModuleDestroy } from '@nestjs/common';

import { CAUSES, ReadFailure } from './readFailure';
import type { TaskInput, TaskMessage, TaskName, TaskOutput, TaskRequest } from './tasks';
import type { WatchdogOrders } from './watchdog.entry';

export interface ProcessLimits {
  readonly memoryCapBytes: number;
  readonly pageTimeMs: number;
  /** How long the process stays warm after its last task. */
  readonly idleMs: number;
  /** From 0 to 19. The higher it is, the more the process gives way to the API. */
  readonly niceness: number;
}

const ALARM_DESCRIPTOR = 4;

class ProcessEnded extends Error {}

/** A child process that starts when first needed and runs one task at a time, within its limits. */
export class ReaderProcess implements OnModuleDestroy {
  private readonly logger = new Logger('Reader');
  private child: ChildProcess | undefined;
  private lastTask: Promise<unknown> = Promise.resolve();
  private idleTimer: NodeJS.Timeout | undefined;
  private closed = false;

  constructor(private readonly limits: ProcessLimits) {}

  /** `stopping` tells that the server is shutting down, and ends the process. */
  run<Name extends TaskName>(
    name: Name,
    input: TaskInput<Name>,
    stopping?: AbortSignal,
  ): Promise<TaskOutput<Name>> {
    const listener = stopping && addAbortListener(stopping, () => this.onModuleDestroy());
    const task = this.lastTask.then(() => this.runWithRestart({ name, input }, 1));
    this.lastTask = Promise.allSettled([task]).then(() => listener?.[Symbol.dispose]());
    return task;
  }

  onModuleDestroy(): void {
    this.closed = true;
    this.stop();
  }

  /** A process may be killed from outside through no fault of the file. */
  private async runWithRestart<Name extends TaskName>(
    request: TaskRequest<Name>,
    restartsLeft: number,
  ): Promise<TaskOutput<Name>> {
    if (this.closed) throw new Error('The server is stopping.');
    if (restartsLeft < 0) throw new ReadFailure(CAUSES.interrupted);
    clearTimeout(this.idleTimer);
    try {
      this.child ??= this.start();
      const output = await this.exchange(this.child, request);
      this.idleTimer = setTimeout(() => this.stop(), this.limits.idleMs).unref();
      return output;
    } catch (error) {
      this.stop();
      if (error instanceof ProcessEnded) return this.runWithRestart(request, restartsLeft - 1);
      throw error;
    }
  }

  private start(): ChildProcess {
    const { memoryCapBytes, niceness } = this.limits;
    const orders: WatchdogOrders = {
      memoryCapBytes,
      alarmDescriptor: ALARM_DESCRIPTOR,
      serverPid: process.pid,
    };
    const child = fork(new URL('./reader.entry.ts', import.meta.url), [JSON.stringify(orders)], {
      // The server's settings hold its secrets, and libraries may print what they read.
      env: { PATH: process.env.PATH, HOME: process.env.HOME },
      stdio: ['ignore', 'ignore', 'ignore', 'ipc', 'pipe'],
      serialization: 'advanced',
    });
    if (child.pid !== undefined) setPriority(child.pid, Math.max(niceness, getPriority()));
    child.on('error', (error) => this.logger.error(error.message));
    child.once('exit', (code, signal) => {
      if (this.child !== child) return;
      this.child = undefined;
      this.logger.warn(`A reader process ended with ${signal ?? code}.`);
    });
    return child;
  }

  private stop(): void {
    clearTimeout(this.idleTimer);
    this.child?.kill('SIGKILL');
    this.child = undefined;
  }

  private exchange<Name extends TaskName>(
    child: ChildProcess,
    request: TaskRequest<Name>,
  ): Promise<TaskOutput<Name>> {
    const alarm = child.stdio[ALARM_DESCRIPTOR];
    let pageTimer: NodeJS.Timeout;

    return new Promise<TaskOutput<Name>>((resolve, reject) => {
      pageTimer = setTimeout(() => reject(new ReadFailure(CAUSES.tooSlow)), this.limits.pageTimeMs);
      alarm?.on('data', () => reject(new ReadFailure(CAUSES.tooHeavy)));
      child.on('close', () => reject(new ProcessEnded()));
      child.on('message', (message: TaskMessage<Name>) => {
        switch (message.kind) {
          case 'nextPage':
            return pageTimer.refresh();
          case 'unreadable':
            return reject(new ReadFailure(message.cause));
          case 'fault':
            this.logger.error(message.description);
            return reject(new ReadFailure(CAUSES.interrupted));
          case 'done':
            // What a heavy file leaves behind must not count against the next one.
            if (message.memoryBytes > this.limits.memoryCapBytes / 2) this.stop();
            return resolve(message.output);
        }
      });
      child.send(request);
    }).finally(() => {
      clearTimeout(pageTimer);
      alarm?.removeAllListeners('data');
      child.removeAllListeners('message').removeAllListeners('close');
    });
  }
}
