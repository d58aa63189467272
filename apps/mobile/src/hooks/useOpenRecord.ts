import type { RecordKind } from '@steadwell/domain/records';
import { useState } from 'react';

import { type StoredRecord, useRecord } from '@/state/records';

import { useIsFirstSync } from './useIsFirstSync';

interface OpenRecord<Kind extends RecordKind> {
  readonly record: StoredRecord<Kind> | undefined;
  readonly isLoading: boolean;
}

/** The record that a screen is about. It stays if it is deleted meanwhile, so that no edit vanishes with it. */
export function useOpenRecord<Kind extends RecordKind>(kind: Kind, id: string | undefined): OpenRecord<Kind> {
  const { record, loaded } = useRecord(kind, id);
  const isFirstSync = useIsFirstSync();
  const [lastSeen, setLastSeen] = useState(record);
  if (record && record !== lastSeen) setLastSeen(record);
  return {
    record: record ?? (lastSeen?.id === id ? lastSeen : undefined),
    isLoading: !loaded || isFirstSync,
  };
}
