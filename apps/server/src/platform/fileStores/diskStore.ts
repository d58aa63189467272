import { open, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { flushToDisk } from '../dataDir';
import { codeOf } from '../failures';
import type { Blob, BlobStore } from './blobStore';

export class DiskStore implements BlobStore {
  constructor(private readonly folder: string) {}

  async put(key: string, localPath: string): Promise<void> {
    await flushToDisk(localPath);
    await rename(localPath, join(this.folder, key));
    await flushToDisk(this.folder);
  }

  async get(key: string): Promise<Blob | null> {
    try {
      const handle = await open(join(this.folder, key));
      return { sizeBytes: (await handle.stat()).size, content: handle.createReadStream() };
    } catch (error) {
      if (codeOf(error) === 'ENOENT') return null;
      throw error;
    }
  }

  remove(key: string): Promise<void> {
    return rm(join(this.folder, key), { force: true });
  }
}
