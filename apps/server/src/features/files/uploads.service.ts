import { createHmac, randomUUID } from 'node:crypto';

import { Injectable, PayloadTooLargeException, UnsupportedMediaTypeException } from '@nestjs/common';
import {
  FILE_HEAD_BYTES,
  FILE_TOO_LARGE,
  MAX_FILE_BYTES,
  mimeOfContent,
  UNSUPPORTED_FILE,
} from '@steadwell/domain/api';
import { DataSource, type EntityManager } from 'typeorm';

import { UserEntity } from '../accounts/user.entity';
import { Clock } from '../../platform/clock';
import { ByteReader, type Bytes } from '../../platform/encryption/byteReader';
import { seal } from '../../platform/encryption/envelope';
import { deriveKey } from '../../platform/encryption/keys';
import { MB } from '../../platform/limits/limits';
import { RateLimitsService } from '../../platform/limits/rateLimits.service';
import { Settings } from '../../platform/settings/settings';
import { FileEntity } from './file.entity';
import { FilesService, storeFailure } from './files.service';
import { FileSweeper } from './fileSweeper.service';
import { withSpooled } from './spool';
import { BlobStore } from '../../platform/fileStores/blobStore';

@Injectable()
export class UploadsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly settings: Settings,
    private readonly clock: Clock,
    private readonly rates: RateLimitsService,
    private readonly store: BlobStore,
    private readonly files: FilesService,
    private readonly sweeper: FileSweeper,
  ) {}

  /** Checks, hashes and encrypts in one pass, so that plain content never touches a disk. */
  async receive(userId: string, content: Bytes): Promise<FileEntity> {
    await this.rates.spend('uploads', userId);
    const reader = new ByteReader(content);
    try {
      return await this.readAndKeep(userId, reader);
    } finally {
      await reader.close();
    }
  }

  private async readAndKeep(userId: string, reader: ByteReader): Promise<FileEntity> {
    const head = await reader.read(FILE_HEAD_BYTES);
    const mime = mimeOfContent(head);
    if (!mime) throw new UnsupportedMediaTypeException(UNSUPPORTED_FILE);

    const { secretKey, dataDir } = this.settings;
    const hash = createHmac('sha256', deriveKey(secretKey, 'file digest', userId)).update(head);
    let sizeBytes = head.length;
    async function* measured(): Bytes {
      yield head;
      for await (const piece of reader.stream(Infinity)) {
        sizeBytes += piece.length;
        if (sizeBytes > MAX_FILE_BYTES) throw new PayloadTooLargeException(FILE_TOO_LARGE);
        hash.update(piece);
        yield piece;
      }
    }

    const key = randomUUID();
    return withSpooled(dataDir, seal(measured(), secretKey, key), async (path) => {
      const file = {
        key,
        userId,
        mime,
        sizeBytes,
        digest: hash.digest('hex'),
        unusedSince: this.clock.now(),
      };
      return (await this.intactTwinOf(file)) ?? this.keep(file, path);
    });
  }

  /** A repeated upload gets the earlier key, unless that copy has been lost or damaged. */
  private async intactTwinOf({ userId, digest, unusedSince }: FileEntity): Promise<FileEntity | null> {
    const { manager } = this.dataSource;
    await manager.update(FileEntity, { userId, digest }, { unusedSince });
    for (const twin of await manager.findBy(FileEntity, { userId, digest })) {
      if (await this.files.isIntact(twin)) return twin;
    }
    return null;
  }

  private async keep(file: FileEntity, path: string): Promise<FileEntity> {
    await this.checkRoom(this.dataSource.manager, file);
    await this.sweeper.expect(file.key);
    await this.store.put(file.key, path).catch(storeFailure);
    await this.dataSource.transaction(async (manager) => {
      await manager.findOne(UserEntity, { where: { id: file.userId }, lock: { mode: 'for_no_key_update' } });
      await this.checkRoom(manager, file);
      await manager.insert(FileEntity, file);
      await this.sweeper.spare(manager, file.key);
    });
    return file;
  }

  private async checkRoom(manager: EntityManager, { userId, sizeBytes }: FileEntity): Promise<void> {
    const { accountStorageMb } = this.settings;
    const usedBytes = (await manager.sum(FileEntity, 'sizeBytes', { userId })) ?? 0;
    if (usedBytes + sizeBytes <= accountStorageMb * MB) return;
    throw new PayloadTooLargeException(
      `Your files have reached the limit of ${accountStorageMb} MB. A deleted document frees its space after 30 days.`,
    );
  }
}
