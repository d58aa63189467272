import { Injectable } from '@nestjs/common';

import { MailService } from '../../../platform/mail/mail.service';
import { Settings } from '../../../platform/settings/settings';
import { AccountsRepository } from '../../accounts/accounts.repository';
import { ReviewersService } from '../../reviewers/reviewers.service';
import type { Notice } from './mails';

interface OfPatient {
  readonly userId: string;
}

/** Each mail goes out once the transaction that asks for it has committed. */
@Injectable()
export class LabMailService {
  constructor(
    private readonly mail: MailService,
    private readonly accounts: AccountsRepository,
    private readonly reviewers: ReviewersService,
    private readonly settings: Settings,
  ) {}

  async toPatient({ userId }: OfPatient, notice: Notice): Promise<void> {
    const to = await this.accounts.emailOf(userId);
    if (to) await this.mail.enqueue({ userId, to, ...notice });
  }

  /** One mail each. A reviewer hears nothing of their own result, which would tell them of its urgency. */
  async toReviewers(results: readonly OfPatient[], notice: Notice): Promise<void> {
    const [userId, otherPatient] = new Set(results.map((result) => result.userId));
    if (userId === undefined) return;
    const excluded = otherPatient === undefined ? await this.accounts.emailOf(userId) : null;
    for (const to of await this.reviewers.addresses()) {
      if (to !== excluded) await this.mail.enqueue({ userId, to, ...notice });
    }
  }

  async toOperator({ userId }: OfPatient, notice: Notice): Promise<void> {
    const to = this.settings.operatorEmail;
    if (to) await this.mail.enqueue({ userId, to, ...notice });
  }
}
