declare function setTimeout(work: () => void, delayMs: number): unknown;

/** Less than a frame. */
const SLICE_MS = 12;

let pausedAt = 0;

/** The phone has one thread, so long work hands it back to the screen after each slice. */
export function pauseIfDue(): Promise<void> | undefined {
  if (Math.abs(Date.now() - pausedAt) < SLICE_MS) return undefined;
  return new Promise<void>((resolve) => setTimeout(resolve, 0)).then(() => void (pausedAt = Date.now()));
}

export async function forEachPaced<Item>(items: Iterable<Item>, visit: (item: Item) => void): Promise<void> {
  for (const item of items) {
    visit(item);
    const pause = pauseIfDue();
    if (pause) await pause;
  }
}
