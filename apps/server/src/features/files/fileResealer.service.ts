import { Injectable, Logger, type OnModuleDestroy } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { InjectRepository } from '@nestjs/typeorm';
import { Repository } from 'typeorm';

import { BlobStore } from '../../platform/fileStores/blobStore';
import { FileEntity } from './file.entity';
import { FilesService } from './files.service';
import { isLostFile } from './lostFile';

/** Moves the files that are sealed with SECRET_KEY itself to their accounts' keys. It can be killed at any point. */
@Injectable()
export class FileResealer implements OnModuleDestroy {
  private isStopping = false;

  constructor(
    @InjectRepository(FileEntity) private readonly rows: Repository<FileEntity>,
    private readonly files: FilesService,
    private readonly store: BlobStore,
  ) {}

  onModuleDestroy(): void {
    this.isStopping = true;
  }

  /** Resolves with the number of files that are left, since they are missing or damaged. */
  @Cron(CronExpression.EVERY_10_MINUTES, { waitForCompletion: true })
  async resealAll(): Promise<number> {
    for (const file of await this.rows.findBy({ needsResealing: true })) {
      if (this.isStopping) break;
      await this.reseal(file).catch((error: unknown) => {
        if (!isLostFile(error)) throw error;
        Logger.warn(`The file ${file.key} is missing from the store, or damaged.`, 'Files');
      });
    }
    return this.rows.countBy({ needsResealing: true });
  }

  private async reseal(file: FileEntity): Promise<void> {
    const { key } = file;
    await this.files.withSealed(file, await this.files.contentOf(file), (path) => this.store.put(key, path));
    const { affected } = await this.rows.update({ key }, { needsResealing: false });
    // Then it was deleted meanwhile, and has just been put back.
    if (!affected) await this.store.remove(key);
  }
}
