import { storedFileSchema } from '@steadwell/domain/api';

import { httpStatusOf } from '@/core/errors';
import { api } from '@/services/api/client';
import type { FileStorage } from '@/services/files/fileStorage';
import { formWith } from '@/services/files/localFile';

/** Enough for 20 MB at 300 kbit/s. */
const TRANSFER_TIMEOUT_MS = 10 * 60_000;

export const fileStorage: FileStorage = {
  async upload(file, { signal, onProgress }) {
    // `postForm` names the multipart type, without which Android refuses the request. The system adds the boundary.
    const { data } = await api.postForm('/files', await formWith(file), {
      signal,
      timeout: TRANSFER_TIMEOUT_MS,
      onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
    });
    return storedFileSchema.parse(data);
  },

  async download(fileKey, rendition) {
    const path = `/files/${encodeURIComponent(fileKey)}${rendition === 'jpeg' ? '/jpeg' : ''}`;
    try {
      const { data } = await api.get<ArrayBuffer>(path, {
        responseType: 'arraybuffer',
        timeout: TRANSFER_TIMEOUT_MS,
      });
      return new Uint8Array(data);
    } catch (error) {
      if (httpStatusOf(error) === 404) return null;
      throw error;
    }
  },
};
