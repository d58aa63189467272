import type { FileMime, StoredFile } from '@steadwell/domain/api';

export interface LocalFile {
  readonly uri: string;
  readonly name: string;
  readonly mime: FileMime;
}

/** Not every device can draw HEIC, so the server also offers it as JPEG. */
export type Rendition = 'original' | 'jpeg';

interface UploadOptions {
  readonly signal: AbortSignal;
  readonly onProgress: (fraction: number) => void;
}

/** Where an account's files are kept. The build settings choose the version behind `@impl/fileStorage`. */
export interface FileStorage {
  /** The same bytes get the same key, so an upload is safe to repeat. */
  upload(file: LocalFile, options: UploadOptions): Promise<StoredFile>;
  has(fileKey: string, signal: AbortSignal): Promise<boolean>;
  /** Null when the store has no such file. */
  download(fileKey: string, rendition: Rendition): Promise<Uint8Array<ArrayBuffer> | null>;
}
