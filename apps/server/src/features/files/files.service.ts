import { buffer } from 'node:stream/consumers';

import { Injectable, Logger, NotFoundException, type OnApplicationBootstrap } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import type { ErrorCode } from '@steadwell/domain/api';
import { idSchema } from '@steadwell/domain/records';
import { Repository } from 'typeorm';

import { AccountKeys } from '../../platform/encryption/accountKeys.service';
import { drain, type Bytes } from '../../platform/encryption/byteReader';
import { seal, unseal, type EnvelopeKeys } from '../../platform/encryption/envelope';
import { isDiskFull } from '../../platform/failures';
import { BlobStore } from '../../platform/fileStores/blobStore';
import { withSpooled } from '../../platform/fileStores/spool';
import { ApiException } from '../../platform/http/apiException';
import { Settings } from '../../platform/settings/settings';
import { FileEntity } from './file.entity';

export const WRONG_STORE =
  "A file that the database lists can't be read. Check DATA_DIR and the S3_ settings: all processes must share one store.";

export function noSuchFile(): NotFoundException {
  return new NotFoundException('This file is not on the server.', {
    errorCode: 'file_missing' satisfies ErrorCode,
  });
}

export function storeFailure(cause: unknown): never {
  if (isDiskFull(cause)) throw cause;
  throw new ApiException(
    'file_store_down',
    'The server can’t reach its file store. Try again in a moment.',
    cause,
  );
}

@Injectable()
export class FilesService implements OnApplicationBootstrap {
  constructor(
    @InjectRepository(FileEntity) private readonly files: Repository<FileEntity>,
    private readonly keys: AccountKeys,
    private readonly settings: Settings,
    private readonly store: BlobStore,
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    if (!(await this.isRightStore())) Logger.warn(WRONG_STORE, 'Files');
  }

  /** Judged by one file that the database lists. */
  async isRightStore(): Promise<boolean> {
    const [sample] = await this.files.find({ take: 1 });
    return !sample || this.isIntact(sample);
  }

  /** A document may name any key, so a file is looked up together with its owner. */
  async find(ownerId: string, fileKey: string): Promise<FileEntity | null> {
    const key = idSchema.safeParse(fileKey).data;
    return key ? this.files.findOneBy({ userId: ownerId, key }) : null;
  }

  /** Whoever owns it. The caller must then prove a right to it. */
  findByKey(key: string): Promise<FileEntity | null> {
    return this.files.findOneBy({ key });
  }

  listOf(userId: string): Promise<FileEntity[]> {
    return this.files.findBy({ userId });
  }

  async read(file: FileEntity): Promise<Buffer> {
    return buffer(await this.contentOf(file));
  }

  isIntact(file: FileEntity): Promise<boolean> {
    return this.contentOf(file)
      .then(drain)
      .then(
        () => true,
        () => false,
      );
  }

  async contentOf({ key, userId }: FileEntity): Promise<Bytes> {
    const keys = await this.keysOf(userId);
    const blob = await this.store.get(key).catch(storeFailure);
    if (!blob) throw noSuchFile();
    return unseal(blob.content, keys, key);
  }

  /** Encrypts a file's content into a temporary file, which lasts while `use` runs. */
  async withSealed<Result>(
    { key, userId }: Pick<FileEntity, 'key' | 'userId'>,
    content: Bytes,
    use: (path: string) => Promise<Result>,
  ): Promise<Result> {
    return withSpooled(this.settings.dataDir, seal(content, await this.keysOf(userId), key), use);
  }

  private async keysOf(userId: string): Promise<EnvelopeKeys> {
    const { accountKey } = await this.keys.cipherOf(userId);
    return { secretKey: this.settings.secretKey, accountKey };
  }
}
