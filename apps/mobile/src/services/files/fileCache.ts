import { fileStorage } from '@impl/fileStorage';
import { FILE_MIME_TYPES, fileNameFor } from '@steadwell/domain/api';

import { AppError, throwAsStorageError } from '@/core/errors';

import { clearTemporaryFiles, openFolder } from './deviceFolders';
import type { LocalFile, Rendition } from './fileStorage';

export interface RemoteFile {
  readonly fileKey: string;
  readonly mime: string;
}

const FILE_LOST = 'The server no longer has this file. If you have the original, add it again.';

const cache = openFolder('documents');

function mimeOf(file: RemoteFile, rendition: Rendition): string {
  return rendition === 'jpeg' ? 'image/jpeg' : file.mime;
}

function nameOf(file: RemoteFile, rendition: Rendition): string {
  return fileNameFor(file.fileKey, mimeOf(file, rendition));
}

/** A local URI. The file is fetched once, and opens offline from then on. */
export async function cachedUri(
  file: RemoteFile,
  rendition: Rendition,
  signal: AbortSignal,
): Promise<string> {
  const name = nameOf(file, rendition);
  if ((await cache.uriOf(name)) === null) {
    const bytes = await fileStorage.download(file.fileKey, rendition);
    if (bytes && !signal.aborted)
      await cache.write(name, bytes, mimeOf(file, rendition)).catch(throwAsStorageError);
  }
  const uri = await cache.uriOf(name);
  if (uri === null) throw new AppError(FILE_LOST);
  return uri;
}

export async function cachedOriginal(file: RemoteFile): Promise<LocalFile | null> {
  const name = nameOf(file, 'original');
  const uri = await cache.uriOf(name);
  const mime = FILE_MIME_TYPES.find((type) => type === file.mime);
  return uri !== null && mime ? { uri, name, mime } : null;
}

export function cacheUploadedFile(file: RemoteFile, sourceUri: string): Promise<void> {
  return cache.copyIn(nameOf(file, 'original'), sourceUri, file.mime);
}

export async function keepOnlyCached(files: readonly RemoteFile[]): Promise<void> {
  const kept = new Set(files.flatMap((file) => [nameOf(file, 'original'), nameOf(file, 'jpeg')]));
  for (const name of await cache.names()) if (!kept.has(name)) await cache.remove(name);
}

export async function clearFileCache(): Promise<void> {
  await keepOnlyCached([]);
  clearTemporaryFiles();
}
