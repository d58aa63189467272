const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 5 * 60_000;

type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks in the order given, one at a time. A failure holds up none of the later ones. */
export function createTaskQueue(): TaskQueue {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}

/** Each call is served by a run that starts after it. Calls made during one run share the next. */
export function coalesce(task: () => Promise<void>): () => Promise<void> {
  const inTurn = createTaskQueue();
  let waiting: Promise<void> | null = null;
  return () => {
    waiting ??= inTurn(() => {
      waiting = null;
      return task();
    });
    return waiting;
  };
}

/** Doubles with each failure. `jitter`, from 0 to 1, keeps phones from returning to a server all at once. */
export function retryDelayMs(failures: number, jitter: number): number {
  const fullDelayMs = Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS);
  return Math.round((fullDelayMs * (1 + jitter)) / 2);
}
