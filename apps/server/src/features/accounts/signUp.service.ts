import { randomUUID } from 'node:crypto';

import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { DataSource, Repository } from 'typeorm';

import { Clock } from '../../platform/clock';
import { AccountKeys } from '../../platform/encryption/accountKeys.service';
import { ApiException } from '../../platform/http/apiException';
import { MailService } from '../../platform/mail/mail.service';
import { Settings } from '../../platform/settings/settings';
import { AccountsRepository } from './accounts.repository';
import { InvitationEntity } from './invitation.entity';

export function accountDisabled(): ApiException {
  return new ApiException('account_disabled', 'This account has been disabled. Contact your clinic.');
}

@Injectable()
export class SignUpService {
  constructor(
    @InjectRepository(InvitationEntity) private readonly invitations: Repository<InvitationEntity>,
    private readonly dataSource: DataSource,
    private readonly accounts: AccountsRepository,
    private readonly keys: AccountKeys,
    private readonly mail: MailService,
    private readonly settings: Settings,
    private readonly clock: Clock,
  ) {}

  /** The account of an address that has been proved. Its first sign-in makes it, and a reviewer needs no invitation. */
  async admit(email: string, isReviewer: boolean): Promise<{ userId: string; isNew: boolean }> {
    const user = await this.accounts.find({ email });
    if (user?.disabledAt) throw accountDisabled();
    if (user) return { userId: user.id, isNew: false };
    const userId = randomUUID();
    return (await this.create(userId, email, isReviewer))
      ? { userId, isNew: true }
      : this.admit(email, isReviewer);
  }

  async invite(email: string): Promise<void> {
    const clinic = this.settings.clinicName ?? 'Your clinic';
    await this.mail.send({
      to: email,
      subject: `${clinic} invites you to Steadwell`,
      text: `${clinic} has invited you to use Steadwell.\n\nOpen the app and sign in with this address. There is no password.\n`,
    });
    await this.invitations.upsert({ email, invitedAt: this.clock.now() }, ['email']);
  }

  /** False when there was none. */
  async withdrawInvitation(email: string): Promise<boolean> {
    return (await this.invitations.delete({ email })).affected === 1;
  }

  openInvitations(): Promise<InvitationEntity[]> {
    return this.invitations.find({ order: { email: 'ASC' } });
  }

  private create(id: string, email: string, isReviewer: boolean): Promise<boolean> {
    return this.dataSource.transaction(async () => {
      if (!(await this.accounts.insert({ id, email, createdAt: this.clock.now() }))) return false;
      const isInvited = (await this.withdrawInvitation(email)) || isReviewer;
      if (this.settings.signUp === 'invited' && !isInvited) {
        throw new ApiException(
          'not_invited',
          'This address has no account. Ask your clinic for an invitation.',
        );
      }
      await this.keys.create(id);
      return true;
    });
  }
}
