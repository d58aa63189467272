import { useSyncStatus } from './sync';
import { useUploadQueue } from './uploads';

/** The changes and uploads that exist only on this device. */
export function useUnsentCount(): number {
  return useSyncStatus(({ unsentCount }) => unsentCount) + useUploadQueue(({ uploads }) => uploads.length);
}
