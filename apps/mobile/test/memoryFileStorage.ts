import type { StoredFile } from '@steadwell/domain/api';
import { File } from 'expo-file-system';

import { newId } from '@/core/ids';
import type { FileStorage, LocalFile } from '@/services/files/fileStorage';

type Bytes = Uint8Array<ArrayBuffer>;

async function bytesAt(uri: string): Promise<Bytes> {
  return uri.startsWith('file:')
    ? new File(uri).bytes()
    : new Uint8Array(await (await fetch(uri)).arrayBuffer());
}

function isSame(a: Bytes, b: Bytes): boolean {
  return a.length === b.length && a.every((byte, index) => byte === b[index]);
}

/** Keeps bytes in memory under a generated key. */
class MemoryFileStorage implements FileStorage {
  readonly files = new Map<string, Bytes>();

  async upload({ uri, mime }: LocalFile, options: Parameters<FileStorage['upload']>[1]): Promise<StoredFile> {
    const bytes = await bytesAt(uri);
    const fileKey = [...this.files].find(([, held]) => isSame(held, bytes))?.[0] ?? newId();
    this.files.set(fileKey, bytes);
    options.onProgress(1);
    return { fileKey, mime, sizeBytes: bytes.length };
  }

  async has(fileKey: string): Promise<boolean> {
    return this.files.has(fileKey);
  }

  async download(fileKey: string): Promise<Bytes | null> {
    return this.files.get(fileKey) ?? null;
  }
}

export const fileStorage = new MemoryFileStorage();
