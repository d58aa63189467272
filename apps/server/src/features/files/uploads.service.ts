import { createHmac, randomUUID } from 'node:crypto';

import { Injectable, PayloadTooLargeException, UnsupportedMediaTypeException } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import {
  FILE_HEAD_BYTES,
  FILE_TOO_LARGE,
  MAX_FILE_BYTES,
  mimeOfContent,
  UNSUPPORTED_FILE,
} from '@steadwell/domain/api';
import { DataSource, Repository } from 'typeorm';

import { Clock } from '../../platform/clock';
import { AccountKeys } from '../../platform/encryption/accountKeys.service';
import { ByteReader, type Bytes } from '../../platform/encryption/byteReader';
import { BlobStore } from '../../platform/fileStores/blobStore';
import { ApiException } from '../../platform/http/apiException';
import { MB } from '../../platform/limits/limits';
import { RateLimitsService } from '../../platform/limits/rateLimits.service';
import { Settings } from '../../platform/settings/settings';
import { AccountsRepository } from '../accounts/accounts.repository';
import { FileEntity } from './file.entity';
import { FilesService, storeFailure } from './files.service';
import { FileSweeper } from './fileSweeper.service';

@Injectable()
export class UploadsService {
  constructor(
    @InjectRepository(FileEntity) private readonly rows: Repository<FileEntity>,
    private readonly dataSource: DataSource,
    private readonly accounts: AccountsRepository,
    private readonly keys: AccountKeys,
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

    const { digestKey } = await this.keys.cipherOf(userId);
    const hash = createHmac('sha256', digestKey).update(head);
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
    return this.files.withSealed({ key, userId }, measured(), async (path) => {
      const file = {
        key,
        userId,
        mime,
        sizeBytes,
        digest: hash.digest('hex'),
        unusedSince: this.clock.now(),
        needsResealing: false,
      };
      return (await this.intactTwinOf(file)) ?? this.keep(file, path);
    });
  }

  /** A repeated upload gets the earlier key, unless that copy has been lost or damaged. */
  private async intactTwinOf({ userId, digest, unusedSince }: FileEntity): Promise<FileEntity | null> {
    await this.rows.update({ userId, digest }, { unusedSince });
    for (const twin of await this.rows.findBy({ userId, digest })) {
      if (await this.files.isIntact(twin)) return twin;
    }
    return null;
  }

  private async keep(file: FileEntity, path: string): Promise<FileEntity> {
    await this.checkRoom(file);
    await this.sweeper.scheduleRemoval(file.key);
    await this.store.put(file.key, path).catch(storeFailure);
    await this.dataSource.transaction(async () => {
      await this.accounts.lock(file.userId, 'for_no_key_update');
      await this.checkRoom(file);
      await this.rows.insert(file);
      await this.sweeper.cancelRemoval(file.key);
    });
    return file;
  }

  private async checkRoom({ userId, sizeBytes }: FileEntity): Promise<void> {
    const { accountStorageMb } = this.settings;
    const usedBytes = (await this.rows.sum('sizeBytes', { userId })) ?? 0;
    if (usedBytes + sizeBytes <= accountStorageMb * MB) return;
    throw new ApiException(
      'account_full',
      `Your files have reached the limit of ${accountStorageMb} MB. A deleted document frees its space after 30 days.`,
    );
  }
}
