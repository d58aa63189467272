import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { Readable } from 'node:stream';

import { NoSuchKey, S3 } from '@aws-sdk/client-s3';
import { SECOND_MS } from '@steadwell/domain/time';

import { codeOf, OperatorError } from '../failures';
import type { S3Settings } from '../settings/settings';
import type { Blob, BlobStore } from './blobStore';

const CONNECT_TIMEOUT_MS = 5 * SECOND_MS;
const SILENCE_TIMEOUT_MS = 30 * SECOND_MS;

class S3Store implements BlobStore {
  constructor(
    private readonly s3: S3,
    private readonly bucket: string,
  ) {}

  async put(key: string, localPath: string): Promise<void> {
    const { size } = await stat(localPath);
    const content = createReadStream(localPath);
    try {
      await this.s3.putObject({ Bucket: this.bucket, Key: key, Body: content, ContentLength: size });
    } finally {
      content.destroy();
    }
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
