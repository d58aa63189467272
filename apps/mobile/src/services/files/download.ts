import { File } from 'expo-file-system';

import { AppError } from '@/core/errors';

import { api, bearer } from '../api/client';
import { readToken } from '../api/tokenVault';
import { share } from './share';

const FAILED = 'The download didn’t finish. Check your connection and your free space, or try again later.';

/** Writes an answer of the server straight to the disk, since it may not fit in memory, and offers it for sharing. */
export function shareDownload({
  name,
  mime,
  path,
}: {
  name: string;
  mime: string;
  path: string;
}): Promise<void> {
  return share(name, mime, async (file) => {
    const headers = bearer((await readToken()) ?? '');
    await File.downloadFileAsync(api.getUri({ url: path }), file, { headers }).catch((cause: unknown) => {
      // Android keeps what had arrived.
      if (file.exists) file.delete();
      throw new AppError(FAILED, { cause });
    });
  });
}
