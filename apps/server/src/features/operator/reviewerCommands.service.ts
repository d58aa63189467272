import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';

import { OperatorError } from '../../platform/failures';
import { alignedLines } from '../../platform/textTable';
import { AccountsRepository } from '../accounts/accounts.repository';
import { AuthenticatorsService } from '../auth/authenticators.service';
import { ENROLMENT_TOKEN_DAYS, ReviewersService } from '../reviewers/reviewers.service';
import { typedAddress } from './arguments';

/** `steadwell reviewers`. Each change holds at once, on every server. */
@Injectable()
export class ReviewerCommands {
  constructor(
    private readonly dataSource: DataSource,
    private readonly reviewers: ReviewersService,
    private readonly accounts: AccountsRepository,
    private readonly authenticators: AuthenticatorsService,
  ) {}

  async list(): Promise<string[]> {
    const rows = [['Address', 'Authenticator', 'Name']];
    for (const email of await this.reviewers.addresses()) {
      const authenticator = (await this.isEnrolled(email)) ? 'set up' : 'not set up';
      rows.push([email, authenticator, (await this.reviewers.nameOf(email)) ?? '']);
    }
    return alignedLines(rows);
  }

  /** For a reviewer who has an authenticator, this only changes the name. */
  async add(typed: string, name?: string): Promise<string[]> {
    const email = typedAddress(typed);
    await this.reviewers.add(email, name?.trim() || undefined);
    return [`${email} is a reviewer.`, ...((await this.isEnrolled(email)) ? [] : await this.enrol(email))];
  }

  async remove(typed: string): Promise<string[]> {
    const email = await this.findReviewer(typed);
    await this.reviewers.remove(email);
    await this.resetAuthenticator(email);
    return [`${email} is no longer a reviewer, even if REVIEWER_EMAILS lists it.`];
  }

  async enrol(typed: string): Promise<string[]> {
    const email = await this.findReviewer(typed);
    const token = await this.dataSource.transaction(async () => {
      await this.resetAuthenticator(email);
      return this.reviewers.issueToken(email);
    });
    return [
      `Set-up token for ${email}: ${token}`,
      `It sets up one authenticator, within ${ENROLMENT_TOKEN_DAYS} days. Hand it over in person or by phone, not by mail.`,
    ];
  }

  async isEnrolled(email: string): Promise<boolean> {
    const user = await this.accounts.find({ email });
    return user !== null && this.authenticators.isEnrolled(user.id);
  }

  private async resetAuthenticator(email: string): Promise<void> {
    const user = await this.accounts.find({ email });
    if (user) await this.authenticators.reset(user.id);
  }

  private async findReviewer(typed: string): Promise<string> {
    const email = typedAddress(typed);
    if (await this.reviewers.includes(email)) return email;
    throw new OperatorError(`${email} is not a reviewer. "steadwell reviewers list" shows who is.`);
  }
}
