import { createHash } from 'node:crypto';

import { Injectable } from '@nestjs/common';

import { FilesService } from '../../files/files.service';
import { SyncService } from '../../sync/sync.service';
import type { Request, StoredResult } from '../store/storedResult';

export interface Sources extends Pick<StoredResult, 'fileKeys' | 'fingerprint'> {
  readonly documents: Pick<Request, 'documentId' | 'extraDocumentIds'>;
}

@Injectable()
export class SourcesService {
  constructor(
    private readonly sync: SyncService,
    private readonly files: FilesService,
  ) {}

  /** The files behind a patient's documents, each content once. Null if any of them is not on the server. */
  async find(userId: string, documentIds: readonly string[]): Promise<Sources | null> {
    const ids = [...new Set(documentIds)];
    const documents = await this.sync.find(userId, 'documents', ids);
    if (documents.length < ids.length) return null;

    const byDigest = new Map<string, { id: string; fileKey: string }>();
    for (const document of documents) {
      const file = await this.files.find(userId, document.fileKey);
      if (!file) return null;
      if (!byDigest.has(file.digest)) byDigest.set(file.digest, document);
    }
    const [documentId = null, ...extraDocumentIds] = [...byDigest.values()].map(({ id }) => id);
    return {
      documents: { documentId, extraDocumentIds },
      fileKeys: [...byDigest.values()].map(({ fileKey }) => fileKey),
      fingerprint: createHash('sha256')
        .update([...byDigest.keys()].sort().join())
        .digest('hex'),
    };
  }
}
