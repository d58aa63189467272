import { randomInt, randomUUID } from 'node:crypto';

import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { InjectRepository } from '@nestjs/typeorm';
import { CODE_DIGITS, isLetterCode, type VerifyRequest } from '@steadwell/domain/api';
import { DAY_MS, MINUTE_MS } from '@steadwell/domain/time';
import { DataSource, LessThan, Repository } from 'typeorm';

import { Clock } from '../../platform/clock';
import { keyedHash } from '../../platform/encryption/keys';
import { hashOfLetterCode, newLetterCode } from '../../platform/encryption/letterCode';
import { ApiException } from '../../platform/http/apiException';
import { RATES } from '../../platform/limits/limits';
import { RateLimitsService, type Count } from '../../platform/limits/rateLimits.service';
import { MailService } from '../../platform/mail/mail.service';
import { Settings } from '../../platform/settings/settings';
import { CODE_LIFE_MINUTES, codeMail } from './mails';
import { SignInCodeEntity } from './signInCode.entity';

const TRIES_PER_CODE = 5;
const MAILS_BEFORE_LONG_CODES = 2;
/** So that one still works for as long as no further mail can be asked for. */
const LONG_CODE_LIFE_MS = RATES.codesPerEmail.windowMs;

const REFUSALS = {
  code_wrong: 'That code is wrong. Check it against the newest e-mail.',
  code_expired: 'That code has expired. Send a new one.',
  code_used: 'That code has been used already. Send a new one.',
  code_locked: 'After five wrong tries, that e-mail’s code no longer works. Send a new one.',
};
type Refusal = keyof typeof REFUSALS;

/**
 * Six digits are safe only under tight limits, which a stranger can use up. So an address that is under pressure
 * is also mailed a long code, which can't be guessed and is bound by no limit.
 *
 * Nothing here looks at accounts, so neither an answer nor its timing can tell who has one.
 */
@Injectable()
export class SignInCodesService {
  constructor(
    @InjectRepository(SignInCodeEntity) private readonly codes: Repository<SignInCodeEntity>,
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
      await this.issue(email);
    } catch (error) {
      await this.rates.refund(counts);
      throw error;
    }
  }

  /** A guess is counted before it is checked, so that guesses sent together can't pass the limits. */
  async redeem(request: VerifyRequest, network: string): Promise<void> {
    const guessLimits: Count[] = [
      ['guessesPerHour', request.email],
      ['guessesPerNetwork', network],
      ['guessesPerDay', request.email],
    ];
    const counts = isLetterCode(request.code) ? [] : guessLimits;
    await this.rates.spendAll(counts);
    const refusal = await this.dataSource.transaction(() => this.tryCode(request));
    if (refusal) throw new ApiException(refusal, REFUSALS[refusal]);
    await this.rates.refund(counts);
  }

  /** A device that has been signed out must not get back in with the code that it used. */
  async forbidRepeats(email: string): Promise<void> {
    await this.codes.update({ emailHash: this.hashOf(email) }, { deviceHash: null });
  }

  async deleteAllOf(email: string): Promise<void> {
    await this.codes.delete({ emailHash: this.hashOf(email) });
  }

  @Cron(CronExpression.EVERY_HOUR, { waitForCompletion: true })
  async sweep(): Promise<void> {
    await this.codes.delete({ sentAt: LessThan(this.clock.fromNow(-DAY_MS)) });
  }

  /** The new code replaces the last one only once its mail has gone out. */
  private async issue(email: string): Promise<void> {
    const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
    const longCode = (await this.isUnderPressure(email)) ? newLetterCode() : null;
    await this.mail.send(codeMail(email, code, longCode));
    await this.codes.insert({
      id: randomUUID(),
      emailHash: this.hashOf(email),
      codeHash: this.hashOf(`${email} ${code}`),
      longCodeHash: longCode && hashOfLetterCode(longCode),
      sentAt: this.clock.now(),
    });
  }

  private async isUnderPressure(email: string): Promise<boolean> {
    return (
      (await this.rates.spent('codesPerEmail', email)) > MAILS_BEFORE_LONG_CODES ||
      (await this.rates.spent('guessesPerHour', email)) >= TRIES_PER_CODE ||
      (await this.rates.spent('guessesPerDay', email)) >= TRIES_PER_CODE
    );
  }

  private async tryCode({ email, code, device }: VerifyRequest): Promise<Refusal | null> {
    const isLong = isLetterCode(code);
    const sent = await this.codes.findOne({
      where: { emailHash: this.hashOf(email), ...(isLong && { longCodeHash: hashOfLetterCode(code) }) },
      order: { sentAt: 'DESC' },
      lock: { mode: 'pessimistic_write' },
    });
    if (!sent) return 'code_wrong';
    if (!isLong && sent.wrongTries >= TRIES_PER_CODE) return 'code_locked';
    if (!isLong && sent.codeHash !== this.hashOf(`${email} ${code}`)) {
      await this.codes.increment({ id: sent.id }, 'wrongTries', 1);
      return sent.wrongTries + 1 < TRIES_PER_CODE ? 'code_wrong' : 'code_locked';
    }

    const lifeMs = isLong ? LONG_CODE_LIFE_MS : CODE_LIFE_MINUTES * MINUTE_MS;
    if (sent.sentAt <= this.clock.fromNow(-lifeMs)) return 'code_expired';
    const deviceHash = device ? this.hashOf(`${email} ${device.secret}`) : null;
    if (sent.used) return deviceHash !== null && deviceHash === sent.deviceHash ? null : 'code_used';
    await this.codes.update({ id: sent.id }, { used: true, deviceHash });
    return null;
  }

  private hashOf(text: string): string {
    return keyedHash(this.settings.secretKey, 'sign-in', text);
  }
}
