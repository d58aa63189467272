import { Injectable, Logger } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { InjectRepository } from '@nestjs/typeorm';
import { DAY_MS, HOUR_MS } from '@steadwell/domain/time';
import {
  DataSource,
  IsNull,
  LessThan,
  LessThanOrEqual,
  Not,
  Raw,
  Repository,
  type FindOptionsWhere,
} from 'typeorm';

import { Clock } from '../../platform/clock';
import { describeFailure } from '../../platform/failures';
import { BlobStore } from '../../platform/fileStores/blobStore';
import { sweepSpool } from '../../platform/fileStores/spool';
import { Settings } from '../../platform/settings/settings';
import { FileEntity } from './file.entity';
import { StrayBlobEntity } from './strayBlob.entity';

const KEEP_UNUSED_MS = 30 * DAY_MS;
const LONGEST_UPLOAD_MS = HOUR_MS;

const NAMED_BY_A_DOCUMENT = Raw(
  () => 'EXISTS (SELECT FROM records WHERE file_key = files.key AND user_id = files.user_id)',
);

/** Removes the files that nobody uses. Several processes may do so at once. */
@Injectable()
export class FileSweeper {
  constructor(
    @InjectRepository(FileEntity) private readonly files: Repository<FileEntity>,
    @InjectRepository(StrayBlobEntity) private readonly strays: Repository<StrayBlobEntity>,
    private readonly dataSource: DataSource,
    private readonly settings: Settings,
    private readonly clock: Clock,
    private readonly store: BlobStore,
  ) {}

  /** Call before a blob is stored, and `cancelRemoval` once it has its row. */
  async scheduleRemoval(key: string): Promise<void> {
    await this.strays.insert({ key, removeAfter: this.clock.fromNow(LONGEST_UPLOAD_MS) });
  }

  async cancelRemoval(key: string): Promise<void> {
    await this.strays.delete({ key });
  }

  /** Deletes the rows, and leaves their blobs to `removeStrays`. */
  discard(which: FindOptionsWhere<FileEntity>): Promise<void> {
    return this.dataSource.transaction(async () => {
      const deletion = this.files.createQueryBuilder().delete().where(which).returning('key');
      const { raw: deleted }: { raw: { key: string }[] } = await deletion.execute();
      for (const { key } of deleted) await this.strays.insert({ key, removeAfter: this.clock.now() });
    });
  }

  /** What can't be removed now stays listed for the next sweep. */
  async removeStrays(): Promise<void> {
    try {
      for (const { key } of await this.strays.findBy({ removeAfter: LessThanOrEqual(this.clock.now()) })) {
        await this.store.remove(key);
        await this.cancelRemoval(key);
      }
    } catch (error) {
      Logger.warn(`Some files will be removed later: ${describeFailure(error)}`, 'Sweep');
    }
  }

  @Cron(CronExpression.EVERY_10_MINUTES, { waitForCompletion: true })
  async sweep(): Promise<void> {
    const unused = Not(NAMED_BY_A_DOCUMENT);
    await this.files.update({ key: NAMED_BY_A_DOCUMENT, unusedSince: Not(IsNull()) }, { unusedSince: null });
    await this.files.update({ key: unused, unusedSince: IsNull() }, { unusedSince: this.clock.now() });
    await this.discard({ key: unused, unusedSince: LessThan(this.clock.fromNow(-KEEP_UNUSED_MS)) });
    await this.removeStrays();
    await sweepSpool(this.settings.dataDir, this.clock.fromNow(-LONGEST_UPLOAD_MS));
  }
}
