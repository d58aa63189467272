import { createHash, randomBytes, randomUUID } from 'node:crypto';

import { Injectable } from '@nestjs/common';
import type { Role, SignIn } from '@steadwell/domain/api';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@steadwell/domain/time';
import { DataSource, LessThan } from 'typeorm';

import { UserEntity } from '../accounts/user.entity';
import { Clock } from '../../platform/clock';
import { runPrepared } from '../../platform/database/driver';
import { Settings } from '../../platform/settings/settings';
import type { Account } from './account';
import { SessionEntity } from './session.entity';

const TOKEN_BYTES = 32;
const IDLE_LIMIT_MS: Record<Role, number> = { patient: 30 * DAY_MS, reviewer: 12 * HOUR_MS };
/** Spares a write on most requests. */
const RENEW_AFTER_MS = MINUTE_MS;

const FIND_SESSION = {
  name: 'find session',
  text: `SELECT users.id, users.email, last_used_at AS "lastUsedAt"
         FROM sessions JOIN users ON users.id = user_id
         WHERE token_hash = $1 AND expires_at > $2`,
};

interface FoundSession {
  readonly id: string;
  readonly email: string;
  readonly lastUsedAt: Date;
}

function hashOf(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

@Injectable()
export class SessionsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly settings: Settings,
    private readonly clock: Clock,
  ) {}

  /** Signs in an address that has been proved. Its first sign-in makes the account. */
  async open(email: string): Promise<SignIn> {
    const accessToken = randomBytes(TOKEN_BYTES).toString('base64url');
    const role = this.roleOf(email);
    return this.dataSource.transaction(async (manager) => {
      const user = { id: randomUUID(), email, createdAt: this.clock.now() };
      await manager.createQueryBuilder().insert().into(UserEntity).values(user).orIgnore().execute();
      const { id: userId } = await manager.findOneByOrFail(UserEntity, { email });
      await manager.insert(SessionEntity, { tokenHash: hashOf(accessToken), userId, ...this.lease(role) });
      return { accessToken, role, userId };
    });
  }

  /** Null for a token that is unknown, ended or has been idle too long. */
  async accountOf(token: string): Promise<Account | null> {
    const { manager } = this.dataSource;
    const tokenHash = hashOf(token);
    const now = this.clock.now();
    const [session] = await runPrepared<FoundSession>(manager, FIND_SESSION, [tokenHash, now]);
    if (!session) return null;

    // The role may have changed since the expiry was set, and then the shorter limit holds.
    const role = this.roleOf(session.email);
    const idleMs = now.getTime() - session.lastUsedAt.getTime();
    if (idleMs >= IDLE_LIMIT_MS[role]) return null;
    if (idleMs >= RENEW_AFTER_MS) await manager.update(SessionEntity, { tokenHash }, this.lease(role));
    return { id: session.id, email: session.email, role };
  }

  async end(token: string): Promise<void> {
    await this.dataSource.manager.delete(SessionEntity, { tokenHash: hashOf(token) });
  }

  async sweep(): Promise<void> {
    await this.dataSource.manager.delete(SessionEntity, { expiresAt: LessThan(this.clock.now()) });
  }

  /** The role is stored nowhere, so the setting alone grants and ends it. */
  private roleOf(email: string): Role {
    return this.settings.reviewerEmails.includes(email) ? 'reviewer' : 'patient';
  }

  private lease(role: Role): Pick<SessionEntity, 'lastUsedAt' | 'expiresAt'> {
    return { lastUsedAt: this.clock.now(), expiresAt: this.clock.fromNow(IDLE_LIMIT_MS[role]) };
  }
}
