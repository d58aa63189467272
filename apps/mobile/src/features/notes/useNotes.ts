import type { Note } from '@steadwell/domain/records';
import { useMemo } from 'react';

import { newestFirst } from '@/core/order';
import { type Loaded, useRecords } from '@/state/records';

/** Every note, the last edited first. */
export function useNotes(): Loaded<Note> {
  const { records, loaded } = useRecords('notes');
  return useMemo(
    () => ({ records: newestFirst(records, (note) => note.updatedAt), loaded }),
    [records, loaded],
  );
}
