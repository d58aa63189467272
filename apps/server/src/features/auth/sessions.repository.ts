import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { DataSource, Repository, type FindOptionsWhere } from 'typeorm';

import { runPrepared } from '../../platform/database/driver';
import { RevokedTokenEntity, type Revocation } from './revokedToken.entity';
import { SessionEntity } from './session.entity';

/** Every request runs this, so it is prepared once. */
const FIND_SESSION = {
  name: 'find session',
  text: `SELECT sessions.id, user_id AS "userId", email, appointed, disabled_at IS NOT NULL AS "isDisabled",
           passed_authenticator AS "passedAuthenticator", last_used_at AS "lastUsedAt"
         FROM sessions JOIN users ON users.id = user_id LEFT JOIN reviewers USING (email)
         WHERE sessions.token_hash = $1 AND expires_at > $2`,
};

interface LiveSession extends Pick<SessionEntity, 'id' | 'userId' | 'passedAuthenticator' | 'lastUsedAt'> {
  readonly email: string;
  readonly appointed: boolean | null;
  readonly isDisabled: boolean;
}

type Which = FindOptionsWhere<SessionEntity>;

@Injectable()
export class SessionsRepository {
  constructor(
    @InjectRepository(SessionEntity) private readonly sessions: Repository<SessionEntity>,
    @InjectRepository(RevokedTokenEntity) private readonly revoked: Repository<RevokedTokenEntity>,
    private readonly dataSource: DataSource,
  ) {}

  async findLive(tokenHash: string, now: Date): Promise<LiveSession | undefined> {
    return (await runPrepared<LiveSession>(this.sessions.manager, FIND_SESSION, [tokenHash, now]))[0];
  }

  async revocationOf(tokenHash: string): Promise<Revocation | undefined> {
    return (await this.revoked.findOneBy({ tokenHash }))?.reason;
  }

  listOf(userId: string): Promise<SessionEntity[]> {
    return this.sessions.find({ where: { userId }, order: { lastUsedAt: 'DESC' } });
  }

  async insert(session: SessionEntity): Promise<void> {
    await this.sessions.insert(session);
  }

  async update(which: Which, change: Partial<SessionEntity>): Promise<void> {
    await this.sessions.update(which, change);
  }

  /** False when there was none. */
  async delete(which: Which): Promise<boolean> {
    return Boolean((await this.sessions.delete(which)).affected);
  }

  /** Deletes sessions, and keeps the reason for their devices. False when there was none. */
  revoke(which: Which, reason: Revocation): Promise<boolean> {
    return this.dataSource.transaction(async () => {
      const sessions = await this.sessions.find({ where: which, lock: { mode: 'pessimistic_write' } });
      await this.revoked.insert(sessions.map(({ tokenHash }) => ({ tokenHash, reason })));
      return this.delete(which);
    });
  }
}
