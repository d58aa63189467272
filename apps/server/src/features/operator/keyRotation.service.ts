import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';

import { hasOtherProcesses } from '../../platform/database/openDatabase';
import { scrubIfMarked } from '../../platform/database/scrub';
import { AccountKeys } from '../../platform/encryption/accountKeys.service';
import { OperatorError } from '../../platform/failures';
import { Settings } from '../../platform/settings/settings';
import { FileResealer } from '../files/fileResealer.service';

@Injectable()
export class KeyRotation {
  constructor(
    private readonly dataSource: DataSource,
    private readonly resealer: FileResealer,
    private readonly keys: AccountKeys,
    private readonly settings: Settings,
  ) {}

  /** The key changes in one commit. The step before it can be repeated, and any later start finishes the one after. */
  async rotate(newSecretKey: Buffer, skipLostFiles: boolean): Promise<void> {
    if (this.settings.databaseUrl && (await hasOtherProcesses(this.dataSource))) {
      throw new OperatorError(
        'Other Steadwell processes are using the database. Stop every server and worker first.',
      );
    }
    const lostFiles = await this.resealer.resealAll();
    if (lostFiles > 0 && !skipLostFiles) {
      throw new OperatorError(
        `Files that need the old key and are missing or damaged: ${lostFiles}. Check DATA_DIR and the S3_ settings, or give them up with --skip-lost-files.`,
      );
    }
    await this.keys.rewrapAll(newSecretKey);
    await scrubIfMarked(this.dataSource, this.settings);
  }
}
