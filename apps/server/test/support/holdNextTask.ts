import { vi } from 'vitest';

import type { ReaderProcess } from '../../src/features/labs/reading/readerProcess';

/** Holds a reader's next task back until `release` is called or the server stops. */
export function holdNextTask(reader: ReaderProcess) {
  const run = reader.run.bind(reader);
  let release;
  const spy = vi.spyOn(reader, 'run').mockImplementationOnce(async (name, input, stopping) => {
    await new Promise((resolve) => stopping.addEventListener('abort', (release = resolve)));
    return run(name, input, stopping);
  });
  return { started: () => vi.waitUntil(() => spy.mock.calls.length, 60_000), release: () => release() };
}
