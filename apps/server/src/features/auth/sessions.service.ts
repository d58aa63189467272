import { randomBytes, randomUUID } from 'node:crypto';

import { Injectable, NotFoundException } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import type { Device, DeviceClaim, SignIn } from '@steadwell/domain/api';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@steadwell/domain/time';
import { DataSource, LessThan } from 'typeorm';

import { Clock } from '../../platform/clock';
import { hashOfToken } from '../../platform/encryption/keys';
import { ApiException } from '../../platform/http/apiException';
import { MailService } from '../../platform/mail/mail.service';
import { Settings } from '../../platform/settings/settings';
import { accountDisabled, SignUpService } from '../accounts/signUp.service';
import { ReviewersService } from '../reviewers/reviewers.service';
import type { Account } from './account';
import { newDeviceMail } from './mails';
import type { SessionEntity } from './session.entity';
import { SessionsRepository } from './sessions.repository';

const TOKEN_BYTES = 32;
/** Spares a write on most requests. */
const RENEW_AFTER_MS = MINUTE_MS;
const KEEP_EXPIRED_MS = 365 * DAY_MS;

const REFUSALS = {
  not_signed_in: 'Sign in to continue.',
  device_revoked: 'This device was signed out from another one.',
  account_deleted: 'This account has been deleted.',
};

function idleLimitMs(isReviewer: boolean): number {
  return isReviewer ? 12 * HOUR_MS : 30 * DAY_MS;
}

function refusal(code: keyof typeof REFUSALS = 'not_signed_in'): ApiException {
  return new ApiException(code, REFUSALS[code]);
}

@Injectable()
export class SessionsService {
  constructor(
    private readonly sessions: SessionsRepository,
    private readonly dataSource: DataSource,
    private readonly signUp: SignUpService,
    private readonly reviewers: ReviewersService,
    private readonly mail: MailService,
    private readonly settings: Settings,
    private readonly clock: Clock,
  ) {}

  /** Signs in an address that has been proved. A device's new session takes the place of its last one. */
  async open(email: string, device?: DeviceClaim): Promise<SignIn> {
    const isReviewer = await this.reviewers.includes(email);
    const { userId, isNew } = await this.signUp.admit(email, isReviewer);
    const accessToken = randomBytes(TOKEN_BYTES).toString('base64url');
    const deviceHash = device ? hashOfToken(`${userId} ${device.secret}`) : null;
    const signedInAt = this.clock.now();

    await this.dataSource.transaction(async () => {
      const isKnownDevice = deviceHash !== null && (await this.sessions.delete({ userId, deviceHash }));
      await this.sessions.insert({
        id: randomUUID(),
        tokenHash: hashOfToken(accessToken),
        userId,
        deviceHash,
        deviceName: device?.name ?? null,
        passedAuthenticator: false,
        signedInAt,
        ...this.lease(isReviewer),
      });
      if (!isNew && !isKnownDevice) await this.mail.enqueue({ userId, ...newDeviceMail(email, signedInAt) });
    });
    return { accessToken, userId, ...this.standing(isReviewer, false) };
  }

  /** Refuses a token that is unknown, ended or has been idle too long. */
  async accountOf(token: string | undefined): Promise<Account> {
    if (!token) throw refusal();
    const tokenHash = hashOfToken(token);
    const now = this.clock.now();
    const session = await this.sessions.findLive(tokenHash, now);
    if (!session) throw refusal(await this.sessions.revocationOf(tokenHash));
    if (session.isDisabled) throw accountDisabled();

    // The role may have changed since the expiry was set, and then the shorter limit holds.
    const isReviewer = this.reviewers.isReviewer(session);
    const idleMs = now.getTime() - session.lastUsedAt.getTime();
    if (idleMs >= idleLimitMs(isReviewer)) throw refusal();
    if (idleMs >= RENEW_AFTER_MS) await this.sessions.update({ tokenHash }, this.lease(isReviewer));
    const { id: sessionId, userId: id, email, passedAuthenticator } = session;
    return { id, email, sessionId, ...this.standing(isReviewer, passedAuthenticator) };
  }

  async signOut({ sessionId }: Account): Promise<void> {
    await this.sessions.delete({ id: sessionId });
  }

  async devicesOf(userId: string, currentSessionId?: string): Promise<Device[]> {
    const devices = (await this.sessions.listOf(userId)).map((session) => ({
      id: session.id,
      name: session.deviceName,
      signedInAt: session.signedInAt.toISOString(),
      lastUsedAt: session.lastUsedAt.toISOString(),
      current: session.id === currentSessionId,
    }));
    return devices.sort((a, b) => Number(b.current) - Number(a.current));
  }

  async revokeDevice(userId: string, id: string): Promise<void> {
    if (!(await this.sessions.revoke({ userId, id }, 'device_revoked'))) {
      throw new NotFoundException('This device is not signed in.');
    }
  }

  @Cron(CronExpression.EVERY_HOUR, { waitForCompletion: true })
  async sweep(): Promise<void> {
    await this.sessions.delete({ expiresAt: LessThan(this.clock.fromNow(-KEEP_EXPIRED_MS)) });
  }

  private standing(
    isReviewer: boolean,
    passedAuthenticator: boolean,
  ): Pick<Account, 'role' | 'needsAuthenticator'> {
    const needsAuthenticator = isReviewer && this.settings.reviewerSecondFactor && !passedAuthenticator;
    return { role: isReviewer && !needsAuthenticator ? 'reviewer' : 'patient', needsAuthenticator };
  }

  private lease(isReviewer: boolean): Pick<SessionEntity, 'lastUsedAt' | 'expiresAt'> {
    return { lastUsedAt: this.clock.now(), expiresAt: this.clock.fromNow(idleLimitMs(isReviewer)) };
  }
}
