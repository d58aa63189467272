import { Injectable, Logger } from '@nestjs/common';
import { DAY_MS, HOUR_MS } from '@steadwell/domain/time';
import { DataSource, type EntityManager } from 'typeorm';

import { Clock } from '../../platform/clock';
import { describeFailure } from '../../platform/failures';
import { Settings } from '../../platform/settings/settings';
import { sweepSpool } from './spool';
import { BlobStore } from '../../platform/fileStores/blobStore';

const KEEP_UNUSED_MS = 30 * DAY_MS;
const LONGEST_UPLOAD_MS = HOUR_MS;

const IS_USED = 'EXISTS (SELECT FROM records WHERE file_key = files.key AND user_id = files.user_id)';

/**
 * The database and the file store share no transaction. So a blob that has no row in `files`, either not yet
 * or no longer, is listed in `stray_blobs` until it is gone, and no crash can leave one behind.
 */
@Injectable()
export class FileSweeper {
  constructor(
    private readonly dataSource: DataSource,
    private readonly settings: Settings,
    private readonly clock: Clock,
    private readonly store: BlobStore,
  ) {}

  /** Call before a blob is stored. Unless it is then spared, it is removed. */
  async expect(key: string): Promise<void> {
    await this.dataSource.query('INSERT INTO stray_blobs VALUES ($1, $2)', [
      key,
      this.clock.fromNow(LONGEST_UPLOAD_MS),
    ]);
  }

  async spare(manager: EntityManager, key: string): Promise<void> {
    await manager.query('DELETE FROM stray_blobs WHERE key = $1', [key]);
  }

  discardAllOf(manager: EntityManager, userId: string): Promise<void> {
    return this.discard(manager, 'user_id = $2', userId);
  }

  /** What can't be removed now stays listed for the next sweep. */
  async removeStrays(): Promise<void> {
    try {
      const sql = 'SELECT key FROM stray_blobs WHERE remove_after <= $1';
      for (const { key } of await this.dataSource.query<{ key: string }[]>(sql, [this.clock.now()])) {
        await this.store.remove(key);
        await this.spare(this.dataSource.manager, key);
      }
    } catch (error) {
      Logger.warn(`Some files will be removed later: ${describeFailure(error)}`, 'Sweep');
    }
  }

  async sweep(): Promise<void> {
    const { manager } = this.dataSource;
    await manager.query(
      `UPDATE files SET unused_since = CASE WHEN unused_since IS NULL THEN $1::timestamptz END
       WHERE (unused_since IS NULL) <> ${IS_USED}`,
      [this.clock.now()],
    );
    await this.discard(manager, `unused_since < $2 AND NOT ${IS_USED}`, this.clock.fromNow(-KEEP_UNUSED_MS));
    await this.removeStrays();
    await sweepSpool(this.settings.dataDir, this.clock.fromNow(-LONGEST_UPLOAD_MS));
  }

  private async discard(manager: EntityManager, condition: string, value: unknown): Promise<void> {
    await manager.query(
      `WITH gone AS (DELETE FROM files WHERE ${condition} RETURNING key)
       INSERT INTO stray_blobs SELECT key, $1 FROM gone`,
      [this.clock.now(), value],
    );
  }
}
