import { storedFileSchema } from '@steadwell/domain/api';

import { httpStatusOf } from '@/core/errors';
import { api } from '@/services/api/client';
import type { FileStorage } from '@/services/files/fileStorage';
import { formWith } from '@/services/files/localFile';

/** Enough for 20 MB at 300 kbit/s. */
const TRANSFER_TIMEOUT_MS = 10 * 60_000;

function pathOf(fileKey: string): string {
  return `/files/${encodeURIComponent(fileKey)}`;
}

function nullIfMissing(error: unknown): null {
  if (httpStatusOf(error) !== 404) throw error;
  return null;
}

export const fileStorage: FileStorage = {
  async upload(file, { signal, onProgress }) {
    const { data } = await api.postForm('/files', await formWith(file), {
      signal,
      timeout: TRANSFER_TIMEOUT_MS,
      onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
    });
    return storedFileSchema.parse(data);
  },

  async has(fileKey, signal) {
    return (await api.head(pathOf(fileKey), { signal }).catch(nullIfMissing)) !== null;
  },

  async download(fileKey, rendition) {
    const path = pathOf(fileKey) + (rendition === 'jpeg' ? '/jpeg' : '');
    const reply = await api
      .get<ArrayBuffer>(path, { responseType: 'arraybuffer', timeout: TRANSFER_TIMEOUT_MS })
      .catch(nullIfMissing);
    return reply && new Uint8Array(reply.data);
  },
};
