import { create } from 'zustand';

import { describeError } from '@/core/errors';
import { coalesce } from '@/core/tasks';
import { type Arrival, type PickedFile, receiveShare, recoverPhotos } from '@/services/files/pickFiles';

interface IncomingFiles {
  /** Waits for the user to say where it goes. */
  readonly arrival: Arrival | null;
  /** Counts the arrivals, so that each one opens the screen once. */
  readonly arrivals: number;
  /** What the editor that was opened last starts with. */
  readonly handed: readonly PickedFile[];
}

export const useIncomingFiles = create<IncomingFiles>(() => ({ arrival: null, arrivals: 0, handed: [] }));

async function nextArrival(): Promise<Arrival | null> {
  try {
    return (await receiveShare()) ?? (await recoverPhotos());
  } catch (error) {
    return { origin: 'shared', files: [], problems: [describeError(error)] };
  }
}

/** Pages that are shared one by one gather, as long as the user hasn't sent the first ones anywhere. */
export const collectIncomingFiles = coalesce(async () => {
  const next = await nextArrival();
  if (!next) return;
  useIncomingFiles.setState(({ arrival, arrivals }) => ({
    arrival: { ...next, files: [...(arrival?.files ?? []), ...next.files] },
    arrivals: arrivals + 1,
  }));
});

/** Passes the first `count` files on to an editor, and says how many still wait. */
export function handOverFiles(count: number): number {
  const { arrival } = useIncomingFiles.getState();
  if (!arrival) return 0;
  const files = arrival.files.slice(count);
  useIncomingFiles.setState({
    handed: arrival.files.slice(0, count),
    // The last ones stay in view while the editor slides over them.
    ...(files.length > 0 && { arrival: { ...arrival, files, problems: [] } }),
  });
  return files.length;
}

export function discardArrival(): void {
  useIncomingFiles.setState({ arrival: null });
}
