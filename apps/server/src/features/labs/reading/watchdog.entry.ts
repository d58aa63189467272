// A thread of the reader process, since the main thread may be stuck inside a hostile file.
// Node's own limit covers only the JavaScript heap, and pictures and inflated streams lie outside it.
import { writeSync } from 'node:fs';
import { parentPort, workerData } from 'node:worker_threads';

const CHECK_EVERY_MS = 100;

export interface WatchdogOrders {
  readonly memoryCapBytes: number;
  /** A pipe to the server, which ends this process when anything arrives on it. */
  readonly alarmDescriptor: number;
  readonly serverPid: number;
}

function check({ memoryCapBytes, alarmDescriptor, serverPid }: WatchdogOrders): void {
  if (process.ppid !== serverPid) process.kill(process.pid, 'SIGKILL');
  if (process.memoryUsage.rss() > memoryCapBytes) writeSync(alarmDescriptor, '!');
}

check(workerData);
setInterval(check, CHECK_EVERY_MS, workerData);
parentPort?.postMessage('watching');
