import { availableParallelism } from 'node:os';
import { isMainThread } from 'node:worker_threads';

import { Piscina } from 'piscina';

import type { PageOptions } from '../pages/page';
import type { Grey } from './grey';
import type { Step } from './letterChances';
import { findModelFiles, type ModelFiles } from './modelFiles';

/** The recogniser takes strips of this height, and gives a verdict for each step along them. */
export const STRIP_PIXELS = 48;
export const STEP_PIXELS = 8;

export interface Networks {
  /** For each pixel, from 0 to 255, how surely it lies on the spine of a line. Sides are multiples of 32. */
  detect(tile: Grey): Promise<Grey>;
  /** Reads one line of print, in equal steps from the left. */
  recognise(strip: Grey): Promise<Step[]>;
}

export interface WorkerOrders extends ModelFiles {
  readonly mayRunNatively: boolean;
}

/** Each thread holds its own copy of the models; more than this many would pass 1 GB. */
const MAX_THREADS = 3;

export const DEFAULT_THREADS = Math.min(MAX_THREADS, availableParallelism());

const started = new Map<string, Networks>();

/** Started once and kept for later files. Idle threads don't hold the process open. */
export function networksFor(options: PageOptions): Networks {
  const { modelDir, threads = DEFAULT_THREADS } = options;
  const key = `${threads} ${modelDir}`;
  const networks = started.get(key) ?? start(threads, modelDir);
  started.set(key, networks);
  return networks;
}

/**
 * The native runtime reports to its maker unless the process's environment forbids it. Only the main thread can write
 * there, and Windows has no such switch.
 */
function turnTelemetryOff(): boolean {
  process.env.ORT_DISABLE_TELEMETRY = '1';
  return isMainThread && process.platform !== 'win32';
}

function start(threads: number, modelDir: string | undefined): Networks {
  const orders: WorkerOrders = { ...findModelFiles(modelDir), mayRunNatively: turnTelemetryOff() };
  const pool = new Piscina({
    filename: new URL('./ocrWorker.entry.ts', import.meta.url).href,
    name: 'recognise',
    workerData: orders,
    minThreads: threads,
    maxThreads: threads,
  });
  return {
    detect: (tile) => pool.run(tile, { name: 'detect' }),
    recognise: (strip) => pool.run(strip),
  };
}
