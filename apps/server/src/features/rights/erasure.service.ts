import { Injectable, Logger } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { DataSource, Repository } from 'typeorm';

import { Clock } from '../../platform/clock';
import { AccountKeys } from '../../platform/encryption/accountKeys.service';
import { JobsService } from '../../platform/jobs/jobs.service';
import { RateLimitsService } from '../../platform/limits/rateLimits.service';
import { AccountsRepository } from '../accounts/accounts.repository';
import { SessionsRepository } from '../auth/sessions.repository';
import { SignInCodesService } from '../auth/signInCodes.service';
import { FileSweeper } from '../files/fileSweeper.service';
import { DeletedAccountEntity } from './deletedAccount.entity';
import { deletionLine } from './deletionLog';

@Injectable()
export class ErasureService {
  constructor(
    @InjectRepository(DeletedAccountEntity) private readonly deletions: Repository<DeletedAccountEntity>,
    private readonly dataSource: DataSource,
    private readonly accounts: AccountsRepository,
    private readonly sessions: SessionsRepository,
    private readonly codes: SignInCodesService,
    private readonly files: FileSweeper,
    private readonly jobs: JobsService,
    private readonly rates: RateLimitsService,
    private readonly keys: AccountKeys,
    private readonly clock: Clock,
  ) {}

  /** Every table that holds a patient's data cascades from `users`. The rest is named here. */
  async erase(id: string): Promise<void> {
    const deletion = { id, deletedAt: this.clock.now() };
    await this.dataSource.transaction(async () => {
      // Writes in progress finish first and later ones fail, so none is overlooked.
      const user = await this.accounts.lock(id, 'pessimistic_write');
      if (!user) return;
      await this.sessions.revoke({ userId: id }, 'account_deleted');
      await this.files.discard({ userId: id });
      await this.jobs.cancelAllOf(id);
      await this.codes.deleteAllOf(user.email);
      await this.rates.deleteCountsOf([id, user.email]);
      await this.accounts.delete(id);
      await this.deletions.insert(deletion);
    });
    // The log outlasts a lost database.
    Logger.warn(deletionLine(deletion), 'Accounts');
    this.keys.dropFromMemory(id);
    await this.files.removeStrays();
  }

  list(): Promise<DeletedAccountEntity[]> {
    return this.deletions.find({ order: { deletedAt: 'ASC' } });
  }
}
