import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import {
  Injectable,
  Logger,
  NotFoundException,
  ServiceUnavailableException,
  StreamableFile,
  type OnApplicationBootstrap,
} from '@nestjs/common';
import { idSchema } from '@steadwell/domain/records';
import type { Response } from 'express';
import { DataSource, type EntityManager } from 'typeorm';

import { drain, type Bytes } from '../../platform/encryption/byteReader';
import { seal, unseal } from '../../platform/encryption/envelope';
import { isDiskFull } from '../../platform/failures';
import { sendFailure } from '../../platform/http/errors.filter';
import { Settings } from '../../platform/settings/settings';
import { FileEntity } from './file.entity';
import { BlobStore } from '../../platform/fileStores/blobStore';

export const NO_SUCH_FILE = 'This file is not on the server.';
const WRONG_STORE =
  "A file that the database lists can't be read. Check DATA_DIR and the S3_ settings: all processes must share one store.";
const COLUMN_LABEL = 'column';

export function storeFailure(cause: unknown): never {
  if (isDiskFull(cause)) throw cause;
  throw new ServiceUnavailableException('The server can’t reach its file store. Try again in a moment.', {
    cause,
  });
}

@Injectable()
export class FilesService implements OnApplicationBootstrap {
  constructor(
    private readonly dataSource: DataSource,
    private readonly settings: Settings,
    private readonly store: BlobStore,
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    const [sample] = await this.dataSource.manager.find(FileEntity, { take: 1 });
    if (sample && !(await this.isIntact(sample))) Logger.warn(WRONG_STORE, 'Files');
  }

  /** A document may name any key, so a file is only ever looked up together with its owner. */
  async find(manager: EntityManager, ownerId: string, fileKey: string): Promise<FileEntity | null> {
    const key = idSchema.safeParse(fileKey).data;
    return key ? manager.findOneBy(FileEntity, { userId: ownerId, key }) : null;
  }

  async read(file: FileEntity): Promise<Buffer> {
    return buffer(await this.contentOf(file));
  }

  async download(file: FileEntity): Promise<StreamableFile> {
    const content = Readable.from(await this.contentOf(file), { objectMode: false });
    const headers = { type: file.mime, length: file.sizeBytes, disposition: 'attachment' };
    return new StreamableFile(content, headers).setErrorHandler((error, response) =>
      sendFailure(error, response as Response),
    );
  }

  isIntact(file: FileEntity): Promise<boolean> {
    return this.contentOf(file)
      .then(drain)
      .then(
        () => true,
        () => false,
      );
  }

  /** Encrypts bytes that another module keeps in its own table. */
  seal(bytes: Uint8Array): Promise<Buffer> {
    return buffer(seal(Readable.from([bytes]), this.settings.secretKey, COLUMN_LABEL));
  }

  open(sealed: Uint8Array): Promise<Buffer> {
    return buffer(unseal(Readable.from([sealed]), this.settings.secretKey, COLUMN_LABEL));
  }

  private async contentOf({ key }: FileEntity): Promise<Bytes> {
    const blob = await this.store.get(key).catch(storeFailure);
    if (!blob) throw new NotFoundException(NO_SUCH_FILE);
    return unseal(blob.content, this.settings.secretKey, key);
  }
}
