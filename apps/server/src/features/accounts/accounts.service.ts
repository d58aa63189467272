import { BadRequestException, Injectable, UnauthorizedException } from '@nestjs/common';
import type { Profile, ProfileChange } from '@steadwell/domain/api';
import { DAY_MS } from '@steadwell/domain/time';
import { DataSource } from 'typeorm';

import type { Account } from '../auth/account';
import { SignInCodesService } from '../auth/signInCodes.service';
import { Clock } from '../../platform/clock';
import { FileSweeper } from '../files/fileSweeper.service';
import { JobsService } from '../../platform/jobs/jobs.service';
import { RateLimitsService } from '../../platform/limits/rateLimits.service';
import { UserEntity } from './user.entity';

@Injectable()
export class AccountsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly files: FileSweeper,
    private readonly jobs: JobsService,
    private readonly codes: SignInCodesService,
    private readonly rates: RateLimitsService,
  ) {}

  async profileOf(account: Account): Promise<Profile> {
    const user = await this.dataSource.manager.findOneBy(UserEntity, { id: account.id });
    if (!user) throw new UnauthorizedException('This account has been deleted.');
    const { sex, birthDate, heightCm, createdAt } = user;
    return { ...account, sex, birthDate, heightCm, createdAt: createdAt.toISOString() };
  }

  /** An absent field stays as it is, and null clears it. */
  async change(account: Account, change: ProfileChange): Promise<Profile> {
    // The caller's zone is unknown, and it may be tomorrow there.
    if (change.birthDate && new Date(change.birthDate) > this.clock.fromNow(DAY_MS)) {
      throw new BadRequestException('A birth date can’t be in the future.');
    }
    if (Object.keys(change).length > 0) await this.dataSource.manager.update(UserEntity, account.id, change);
    return this.profileOf(account);
  }

  /** Every table that holds a patient's data cascades from `users`. The rest is named here. */
  async delete({ id, email }: Account): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      // Writes in progress finish first and later ones fail, so none is overlooked.
      await manager.findOne(UserEntity, { where: { id }, lock: { mode: 'pessimistic_write' } });
      await this.files.discardAllOf(manager, id);
      await this.jobs.cancelAllOf(manager, id);
      await this.codes.forget(manager, email);
      await this.rates.forget(manager, [id, email]);
      await manager.delete(UserEntity, id);
    });
    await this.files.removeStrays();
  }
}
