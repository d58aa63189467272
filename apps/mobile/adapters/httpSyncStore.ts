import { currentReplySchema, pullReplySchema, pushReplySchema } from '@steadwell/domain/api';

import type { SyncStore } from '@/data/syncStore';
import { api } from '@/services/api/client';

/** A full page is 2 MB, which a poor connection needs this long for. */
const PULL_TIMEOUT_MS = 90_000;

export const syncStore: SyncStore = {
  async push(kind, records, signal) {
    const { data } = await api.put(`/sync/${kind}`, { records }, { signal });
    return pushReplySchema.parse(data).results;
  },
  async pull(cursor, signal) {
    const { data } = await api.get('/sync', { params: { cursor }, signal, timeout: PULL_TIMEOUT_MS });
    return pullReplySchema.parse(data);
  },
  async pullCurrent(since, signal) {
    const { data } = await api.get('/sync/current', { params: { since }, signal, timeout: PULL_TIMEOUT_MS });
    return currentReplySchema.parse(data);
  },
};
