import { privateFolder } from '../dataDir';
import type { StorageSettings } from '../settings/settings';
import type { BlobStore } from './blobStore';
import { DiskStore } from './diskStore';

export async function openBlobStore({ s3, dataDir }: StorageSettings): Promise<BlobStore> {
  const folder = await privateFolder(dataDir, 'files');
  // The S3 client is slow to load, so only servers that use it do.
  return s3 ? (await import('./s3Store')).openS3Store(s3) : new DiskStore(folder);
}
