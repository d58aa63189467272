import { storedFileSchema } from '@steadwell/domain/api';
import { isAxiosError } from 'axios';

import { isRefusal } from '@/core/errors';
import { api } from '@/services/api/client';
import type { FileStorage } from '@/services/files/fileStorage';
import { formWith } from '@/services/files/localFile';

/** Enough for 20 MB at 300 kbit/s. */
const TRANSFER_TIMEOUT_MS = 10 * 60_000;

function pathOf(fileKey: string): string {
  return `/files/${encodeURIComponent(fileKey)}`;
}

function nullIfMissing(error: unknown): null {
  if (!isRefusal(error, 'not_found', 'file_missing')) throw error;
  return null;
}

/** A request for bytes gets its refusal as bytes too. */
function readRefusal(error: unknown): never {
  const response = isAxiosError(error) ? error.response : undefined;
  if (response && String(response.headers['content-type']).includes('json')) {
    response.data = JSON.parse(new TextDecoder().decode(response.data));
  }
  throw error;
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
      .catch(readRefusal)
      .catch(nullIfMissing);
    return reply && new Uint8Array(reply.data);
  },
};
