import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';

import { NoSuchKey, S3 } from '@aws-sdk/client-s3';
import { SECOND_MS } from '@steadwell/domain/time';
import pLimit from 'p-limit';

import { codeOf, OperatorError } from '../failures';
import type { S3Settings } from '../settings/settings';
import type { Blob, BlobStore } from './blobStore';

const CONNECT_TIMEOUT_MS = 5 * SECOND_MS;
const SILENCE_TIMEOUT_MS = 30 * SECOND_MS;
const ATTEMPTS = 6;
const UPLOADS_AT_ONCE = 4;

class S3Store implements BlobStore {
  private readonly inTurn = pLimit(UPLOADS_AT_ONCE);

  constructor(
    private readonly s3: S3,
    private readonly bucket: string,
  ) {}

  /** The client can send a buffer again, but not a stream. So a file is in memory while it has its turn. */
  async put(key: string, localPath: string): Promise<void> {
    await this.inTurn(async () =>
      this.s3.putObject({ Bucket: this.bucket, Key: key, Body: await readFile(localPath) }),
    );
  }

  async get(key: string): Promise<Blob | null> {
    try {
      const { Body, ContentLength = 0 } = await this.s3.getObject({ Bucket: this.bucket, Key: key });
      return Body instanceof Readable ? { content: Body, sizeBytes: ContentLength } : null;
    } catch (error) {
      if (error instanceof NoSuchKey) return null;
      throw error;
    }
  }

  async remove(key: string): Promise<void> {
    await this.s3.deleteObject({ Bucket: this.bucket, Key: key });
  }
}

export async function openS3Store({
  endpoint,
  region,
  bucket,
  ...credentials
}: S3Settings): Promise<BlobStore> {
  const s3 = new S3({
    endpoint,
    region,
    credentials,
    maxAttempts: ATTEMPTS,
    forcePathStyle: endpoint !== undefined,
    // Many compatible stores lack the newer checksums, and an envelope proves its own content.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: CONNECT_TIMEOUT_MS, socketTimeout: SILENCE_TIMEOUT_MS },
  });
  await s3.headBucket({ Bucket: bucket }).catch((error: Error) => {
    throw new OperatorError(
      `S3_BUCKET ${bucket} can't be used (${codeOf(error) || error.name}). Check that it exists, and the other S3_ settings.`,
    );
  });
  return new S3Store(s3, bucket);
}
