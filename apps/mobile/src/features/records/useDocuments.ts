import type { MedicalDocument } from '@steadwell/domain/records';
import { useMemo } from 'react';

import { newestFirst } from '@/core/order';
import { type Loaded, useRecords } from '@/state/records';

/** Every document, by its own date with the latest first. */
export function useDocuments(): Loaded<MedicalDocument> {
  const { records, loaded } = useRecords('documents');
  return useMemo(
    () => ({ records: newestFirst(records, ({ docDate, updatedAt }) => docDate + updatedAt), loaded }),
    [records, loaded],
  );
}
