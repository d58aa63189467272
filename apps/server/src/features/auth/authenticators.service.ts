import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { isLetterCode, type Enrolment } from '@steadwell/domain/api';
import { Secret, TOTP } from 'otpauth';
import { DataSource, IsNull, Not, Repository } from 'typeorm';

import { Clock } from '../../platform/clock';
import { AccountKeys } from '../../platform/encryption/accountKeys.service';
import { hashOfLetterCode, newLetterCode } from '../../platform/encryption/letterCode';
import { ApiException } from '../../platform/http/apiException';
import { RateLimitsService, type Count } from '../../platform/limits/rateLimits.service';
import { ReviewersService } from '../reviewers/reviewers.service';
import type { Account } from './account';
import { AuthenticatorEntity } from './authenticator.entity';
import { SessionsRepository } from './sessions.repository';

const LABEL = 'authenticator';
const RECOVERY_CODES = 8;
const BAD_TOKEN = 'That set-up token is wrong, used or expired. Ask whoever runs your server for a new one.';
const WRONG_CODE = 'That code is wrong. Enter the one that your authenticator app shows now.';
const USED_CODE = 'That code has been used already. Wait for the next one.';
const BAD_RECOVERY_CODE = 'That recovery code is wrong or has been used.';

type Secrets = Omit<Enrolment, 'uri'>;

@Injectable()
export class AuthenticatorsService {
  constructor(
    @InjectRepository(AuthenticatorEntity) private readonly authenticators: Repository<AuthenticatorEntity>,
    private readonly dataSource: DataSource,
    private readonly sessions: SessionsRepository,
    private readonly reviewers: ReviewersService,
    private readonly keys: AccountKeys,
    private readonly rates: RateLimitsService,
    private readonly clock: Clock,
  ) {}

  isEnrolled(userId: string): Promise<boolean> {
    return this.authenticators.existsBy({ userId, lastStep: Not(IsNull()) });
  }

  /** Gives the same secrets each time, until a first code completes the enrolment and ends the token. */
  async enrol({ id: userId, email }: Account, token: string): Promise<Enrolment> {
    if (!(await this.reviewers.holdsToken(email, token)))
      throw new ApiException('authenticator_wrong', BAD_TOKEN);
    const cipher = await this.keys.cipherOf(userId);
    const fresh: Secrets = {
      secret: new Secret().base32,
      recoveryCodes: Array.from({ length: RECOVERY_CODES }, newLetterCode),
    };
    const row = { userId, sealed: cipher.sealJson(LABEL, fresh) };
    await this.authenticators.createQueryBuilder().insert().values(row).orIgnore().execute();

    const { sealed } = await this.authenticators.findOneByOrFail({ userId, lastStep: IsNull() });
    const secrets = cipher.openJson<Secrets>(LABEL, sealed);
    return {
      ...secrets,
      uri: new TOTP({ issuer: 'Steadwell', label: email, secret: secrets.secret }).toString(),
    };
  }

  /** Gives the caller's session the reviewer's role. Recovery codes can't be guessed, and so have no limit. */
  async verify(account: Account, code: string): Promise<void> {
    if (!account.needsAuthenticator) return;
    const counts: Count[] = isLetterCode(code) ? [] : [['authenticatorGuesses', account.id]];
    await this.rates.spendAll(counts);
    await this.dataSource.transaction(async () => {
      const where = { userId: account.id };
      const held = await this.authenticators.findOne({ where, lock: { mode: 'pessimistic_write' } });
      if (!held) throw new ApiException('authenticator_required', 'Set up your authenticator first.');
      const used = isLetterCode(code) ? this.useRecoveryCode(held, code) : this.useTimedCode(held, code);
      await this.authenticators.update(where, await used);
      await this.reviewers.endToken(account.email);
      await this.sessions.update({ id: account.sessionId }, { passedAuthenticator: true });
    });
    await this.rates.refund(counts);
  }

  /** Sessions that passed with the old authenticator lose the role. */
  reset(userId: string): Promise<void> {
    return this.dataSource.transaction(async () => {
      await this.authenticators.delete({ userId });
      await this.sessions.update({ userId }, { passedAuthenticator: false });
      await this.rates.deleteCountsOf([userId]);
    });
  }

  private async useTimedCode(
    held: AuthenticatorEntity,
    token: string,
  ): Promise<Partial<AuthenticatorEntity>> {
    const { secret } = (await this.keys.cipherOf(held.userId)).openJson<Secrets>(LABEL, held.sealed);
    const totp = new TOTP({ secret });
    const timestamp = this.clock.now().getTime();
    const drift = totp.validate({ token, timestamp, window: 1 });
    if (drift === null) throw new ApiException('authenticator_wrong', WRONG_CODE);
    const lastStep = totp.counter({ timestamp }) + drift;
    if (lastStep <= (held.lastStep ?? 0)) throw new ApiException('authenticator_wrong', USED_CODE);
    return { lastStep };
  }

  private async useRecoveryCode(
    held: AuthenticatorEntity,
    code: string,
  ): Promise<Partial<AuthenticatorEntity>> {
    const cipher = await this.keys.cipherOf(held.userId);
    const secrets = cipher.openJson<Secrets>(LABEL, held.sealed);
    const recoveryCodes = secrets.recoveryCodes.filter(
      (one) => hashOfLetterCode(one) !== hashOfLetterCode(code),
    );
    if (held.lastStep === null || recoveryCodes.length === secrets.recoveryCodes.length) {
      throw new ApiException('authenticator_wrong', held.lastStep === null ? WRONG_CODE : BAD_RECOVERY_CODE);
    }
    return { sealed: cipher.sealJson(LABEL, { ...secrets, recoveryCodes }) };
  }
}
