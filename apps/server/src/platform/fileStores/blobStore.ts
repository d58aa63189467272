import type { Readable } from 'node:stream';

export interface Blob {
  readonly content: Readable;
  readonly sizeBytes: number;
}

/** Keeps sealed files by key. A class, so that it can be injected by its type. */
export abstract class BlobStore {
  /** Stores a finished local file, all of it or none. It may move the file away. */
  abstract put(key: string, localPath: string): Promise<void>;
  /** Null when the store answers that it has no such key. */
  abstract get(key: string): Promise<Blob | null>;
  /** Safe to repeat. */
  abstract remove(key: string): Promise<void>;
}
