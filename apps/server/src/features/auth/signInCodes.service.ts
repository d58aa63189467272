import { randomInt } from 'node:crypto';

import { Injectable, UnauthorizedException } from '@nestjs/common';
import { MINUTE_MS } from '@steadwell/domain/time';
import { DataSource, LessThan, MoreThan, type EntityManager } from 'typeorm';

import { Clock } from '../../platform/clock';
import { keyedHash } from '../../platform/encryption/keys';
import { RateLimitsService, type Count } from '../../platform/limits/rateLimits.service';
import { MailService, type Mail } from '../../platform/mail/mail.service';
import { Settings } from '../../platform/settings/settings';
import { SignInCodeEntity } from './signInCode.entity';

const CODE_DIGITS = 6;
const CODE_LIFE_MINUTES = 10;
const TRIES_PER_CODE = 5;

/** The subject leaves the code out, since a locked phone shows it. */
function codeMail(to: string, code: string): Mail {
  return {
    to,
    subject: 'Your Steadwell sign-in code',
    text:
      `Your sign-in code is ${code}\n\n` +
      `It works once, within ${CODE_LIFE_MINUTES} minutes. Don't share it with anyone.\n` +
      `If you didn't ask for it, you can ignore this mail.\n`,
  };
}

/** Nothing here looks at accounts, so neither an answer nor its timing can tell who has one. */
@Injectable()
export class SignInCodesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly settings: Settings,
    private readonly clock: Clock,
    private readonly rates: RateLimitsService,
    private readonly mail: MailService,
  ) {}

  async send(email: string, network: string): Promise<void> {
    const counts: Count[] = [
      ['codesPerEmail', email],
      ['codesPerNetwork', network],
    ];
    await this.rates.spendAll(counts);
    try {
      await this.mail.send(codeMail(email, await this.issue(email)));
    } catch (error) {
      await this.rates.refund(counts);
      throw error;
    }
  }

  /** A guess is counted before it is checked, so that guesses sent together can't pass the limits. */
  async redeem(email: string, code: string, network: string): Promise<void> {
    const counts: Count[] = [
      ['guessesPerHour', email],
      ['guessesPerNetwork', network],
      ['guessesPerDay', email],
    ];
    await this.rates.spendAll(counts);
    if (!(await this.dataSource.transaction((manager) => this.tryCode(manager, email, code)))) {
      throw new UnauthorizedException('That code is wrong or has expired. Check it, or ask for a new one.');
    }
    await this.rates.refund(counts);
  }

  async forget(manager: EntityManager, email: string): Promise<void> {
    await manager.delete(SignInCodeEntity, { emailHash: this.hashOf(email) });
  }

  async sweep(): Promise<void> {
    await this.dataSource.manager.delete(SignInCodeEntity, { expiresAt: LessThan(this.clock.now()) });
  }

  private async issue(email: string): Promise<string> {
    const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
    const issued = {
      emailHash: this.hashOf(email),
      codeHash: this.hashOf(`${email} ${code}`),
      tries: 0,
      expiresAt: this.clock.fromNow(CODE_LIFE_MINUTES * MINUTE_MS),
    };
    await this.dataSource.manager.upsert(SignInCodeEntity, issued, ['emailHash']);
    return code;
  }

  private async tryCode(manager: EntityManager, email: string, code: string): Promise<boolean> {
    const emailHash = this.hashOf(email);
    const usable = { emailHash, tries: LessThan(TRIES_PER_CODE), expiresAt: MoreThan(this.clock.now()) };
    const tried = await manager.increment(SignInCodeEntity, usable, 'tries', 1);
    if (!tried.affected) return false;
    const used = await manager.delete(SignInCodeEntity, {
      emailHash,
      codeHash: this.hashOf(`${email} ${code}`),
    });
    return used.affected === 1;
  }

  private hashOf(text: string): string {
    return keyedHash(this.settings.secretKey, 'sign-in', text);
  }
}
