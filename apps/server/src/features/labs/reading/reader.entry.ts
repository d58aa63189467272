// Uploaded files are opened only here, in a child process, where a bad one can't take the server with it.
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import { UnreadableFileError } from '@steadwell/lab-reader/pages';

import { runTask, type TaskMessage, type TaskName, type TaskRequest } from './tasks';

function send(message: TaskMessage<TaskName>): void {
  process.send?.(message);
}

/** An error's message may quote the file, so only its kind and place go to the log. */
function describeFault(error: unknown): string {
  if (!(error instanceof Error)) return 'Unknown error';
  return `${error.name} ${/^ +(at .*)$/m.exec(error.stack ?? '')?.[1] ?? ''}`;
}

async function answer(request: TaskRequest<TaskName>): Promise<void> {
  try {
    const output = await runTask(request, () => send({ kind: 'nextPage' }));
    send({ kind: 'done', output, memoryBytes: process.memoryUsage.rss() });
  } catch (error) {
    if (error instanceof UnreadableFileError) send({ kind: 'unreadable', cause: error.message });
    else send({ kind: 'fault', description: describeFault(error) });
  }
}

const orders: unknown = JSON.parse(process.argv[2] ?? '');
const watchdogStarted = once(
  new Worker(new URL('./watchdog.entry.ts', import.meta.url), { workerData: orders }),
  'message',
);

process.on('message', (request: TaskRequest<TaskName>) => void watchdogStarted.then(() => answer(request)));
process.on('disconnect', () => process.exit());
