import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { DAY_MS } from '@steadwell/domain/time';
import { MoreThan, Repository } from 'typeorm';

import { Clock } from '../../platform/clock';
import { hashOfLetterCode, newLetterCode } from '../../platform/encryption/letterCode';
import { Settings } from '../../platform/settings/settings';
import { AccountsRepository } from '../accounts/accounts.repository';
import { ReviewerEntity } from './reviewer.entity';

export const ENROLMENT_TOKEN_DAYS = 3;

/** Who may hold the reviewer's role: REVIEWER_EMAILS, with the operator's additions and removals laid over it. */
@Injectable()
export class ReviewersService {
  constructor(
    @InjectRepository(ReviewerEntity) private readonly reviewers: Repository<ReviewerEntity>,
    private readonly accounts: AccountsRepository,
    private readonly settings: Settings,
    private readonly clock: Clock,
  ) {}

  isReviewer({ email, appointed }: { email: string; appointed?: boolean | null }): boolean {
    return appointed ?? this.settings.reviewerEmails.includes(email);
  }

  async includes(email: string): Promise<boolean> {
    return this.isReviewer((await this.reviewers.findOneBy({ email })) ?? { email });
  }

  /** Leaves out those whose accounts are disabled. */
  async addresses(): Promise<string[]> {
    const addresses = new Set(this.settings.reviewerEmails);
    for (const reviewer of await this.reviewers.find()) {
      if (this.isReviewer(reviewer)) addresses.add(reviewer.email);
      else addresses.delete(reviewer.email);
    }
    for (const email of await this.accounts.disabledAddresses()) addresses.delete(email);
    return [...addresses];
  }

  /** The name that patients see. Only the operator can give one. */
  async nameOf(email: string): Promise<string | null> {
    return (
      (await this.reviewers.findOneBy({ email }))?.name ?? this.settings.reviewerNames.get(email) ?? null
    );
  }

  async add(email: string, name?: string): Promise<void> {
    await this.reviewers.upsert({ email, name, appointed: true }, ['email']);
  }

  async remove(email: string): Promise<void> {
    await this.reviewers.upsert({ email, appointed: false, tokenHash: null }, ['email']);
  }

  /** Replaces any earlier token. It must reach the reviewer by another way than their mailbox. */
  async issueToken(email: string): Promise<string> {
    const token = newLetterCode();
    const tokenExpiresAt = this.clock.fromNow(ENROLMENT_TOKEN_DAYS * DAY_MS);
    await this.reviewers.upsert({ email, tokenHash: hashOfLetterCode(token), tokenExpiresAt }, ['email']);
    return token;
  }

  holdsToken(email: string, token: string): Promise<boolean> {
    const tokenExpiresAt = MoreThan(this.clock.now());
    return this.reviewers.existsBy({ email, tokenHash: hashOfLetterCode(token), tokenExpiresAt });
  }

  async endToken(email: string): Promise<void> {
    await this.reviewers.update({ email }, { tokenHash: null });
  }
}
