import { BadRequestException, Injectable, NotFoundException } from '@nestjs/common';
import type { Profile, ProfileChange } from '@steadwell/domain/api';
import { BLANK_PROFILE, PROFILE_ID, type HealthProfile } from '@steadwell/domain/records';
import { asEditOf, nextStamp } from '@steadwell/domain/sync';
import { DAY_MS } from '@steadwell/domain/time';
import { DataSource } from 'typeorm';

import { Clock } from '../../platform/clock';
import { AccountsRepository } from '../accounts/accounts.repository';
import type { Account } from '../auth/account';
import { PushService } from '../sync/push.service';
import { SyncService } from '../sync/sync.service';

const EARLIEST_BIRTH_DATE = '1900-01-01';

/** The profile is a synced record. `/me` shows and changes three of its fields. */
@Injectable()
export class ProfileService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly accounts: AccountsRepository,
    private readonly sync: SyncService,
    private readonly pushes: PushService,
    private readonly clock: Clock,
  ) {}

  async of(userId: string): Promise<HealthProfile> {
    return (await this.sync.find(userId, 'profile', [PROFILE_ID]))[0] ?? BLANK_PROFILE;
  }

  async describe({ id, email, role, needsAuthenticator }: Account): Promise<Profile> {
    const user = await this.accounts.find({ id });
    if (!user) throw new NotFoundException('This account has just been deleted.');
    const { sex = null, birthDate = null, heightCm = null } = await this.of(id);
    return {
      id,
      email,
      role,
      needsAuthenticator,
      sex,
      birthDate,
      heightCm,
      createdAt: user.createdAt.toISOString(),
    };
  }

  /** An absent field stays as it is, and null clears it. */
  async change(userId: string, change: ProfileChange): Promise<void> {
    const { birthDate } = change;
    // The caller's zone is unknown, and it may be tomorrow there.
    if (birthDate && (birthDate < EARLIEST_BIRTH_DATE || new Date(birthDate) > this.clock.fromNow(DAY_MS))) {
      throw new BadRequestException('A birth date can’t be in the future, or before 1900.');
    }
    if (Object.keys(change).length === 0) return;
    await this.dataSource.transaction(async () => {
      // No push can come between the read and the write.
      await this.accounts.lock(userId, 'for_no_key_update');
      const held = await this.of(userId);
      const changed = { ...held, ...change, updatedAt: nextStamp(this.clock.now(), held.updatedAt) };
      const [result] = await this.pushes.push(userId, 'profile', [asEditOf('profile', held, changed)]);
      if (result?.outcome !== 'stored') throw new BadRequestException(result?.reason);
    });
  }
}
