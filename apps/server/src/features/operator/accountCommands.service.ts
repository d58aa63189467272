import { Injectable, Logger } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { calendarDateSchema, idSchema } from '@steadwell/domain/records';
import { MoreThanOrEqual, Repository } from 'typeorm';

import { Clock } from '../../platform/clock';
import { csvOf } from '../../platform/csv';
import type { Bytes } from '../../platform/encryption/byteReader';
import { OperatorError } from '../../platform/failures';
import { alignedLines } from '../../platform/textTable';
import { AccountsRepository } from '../accounts/accounts.repository';
import { SignUpService } from '../accounts/signUp.service';
import type { UserEntity } from '../accounts/user.entity';
import { ReviewLogEntity } from '../labs/store/reviewLog.entity';
import { dateOf } from '../labs/store/storedResult';
import { deletionLine } from '../rights/deletionLog';
import { ErasureService } from '../rights/erasure.service';
import { ExportService } from '../rights/export.service';
import { typedAddress } from './arguments';

const ACCESS_LOG_COLUMNS = ['at', 'reviewer', 'action', 'patient', 'patientId', 'resultId'];

/** `steadwell accounts`. `who` is an account's address or id. */
@Injectable()
export class AccountCommands {
  constructor(
    @InjectRepository(ReviewLogEntity) private readonly reviewLog: Repository<ReviewLogEntity>,
    private readonly accounts: AccountsRepository,
    private readonly signUp: SignUpService,
    private readonly erasure: ErasureService,
    private readonly exports: ExportService,
    private readonly clock: Clock,
  ) {}

  async list(): Promise<string[]> {
    const accounts = (await this.accounts.list()).map(({ id, email, createdAt, disabledAt }) => [
      email,
      disabledAt ? 'disabled' : 'active',
      dateOf(disabledAt ?? createdAt),
      id,
    ]);
    const invited = (await this.signUp.openInvitations()).map(({ email, invitedAt }) => [
      email,
      'invited',
      dateOf(invitedAt),
      '',
    ]);
    return alignedLines([['Address', 'State', 'Since', 'Id'], ...accounts, ...invited]);
  }

  async invite(typed: readonly string[]): Promise<string[]> {
    const lines: string[] = [];
    for (const email of typed.map(typedAddress)) {
      const hasAccount = (await this.accounts.find({ email })) !== null;
      if (!hasAccount) {
        await this.signUp.invite(email).catch(() => {
          throw new OperatorError(
            [
              ...lines,
              `${email} could not be mailed, and is not invited. Check the address, and "steadwell status".`,
            ].join('\n'),
          );
        });
      }
      lines.push(hasAccount ? `${email} has an account already.` : `Invited ${email}.`);
    }
    return lines;
  }

  async uninvite(typed: string): Promise<string[]> {
    const email = typedAddress(typed);
    if (!(await this.signUp.withdrawInvitation(email)))
      throw new OperatorError(`${email} has no open invitation.`);
    return [`Withdrew the invitation of ${email}.`];
  }

  async disable(who: string): Promise<string[]> {
    const { id, email, disabledAt } = await this.find(who);
    await this.accounts.setDisabledAt(id, disabledAt ?? this.clock.now());
    return [`Disabled ${email}. Its data is kept.`];
  }

  async enable(who: string): Promise<string[]> {
    const { id, email } = await this.find(who);
    await this.accounts.setDisabledAt(id, null);
    return [`Enabled ${email}.`];
  }

  async export(who: string): Promise<Bytes> {
    const { id } = await this.find(who);
    Logger.warn(`The operator exports account ${id}.`, 'Accounts');
    return this.exports.archiveOf(id);
  }

  async erase(who: string): Promise<string[]> {
    const { id, email } = await this.find(who);
    await this.erasure.erase(id);
    return [`Erased ${email}.`];
  }

  async eraseAgain(ids: readonly string[]): Promise<string[]> {
    const lines: string[] = [];
    for (const id of ids) if (await this.accounts.find({ id })) lines.push(...(await this.erase(id)));
    return [...lines, `Deletions in the log: ${ids.length}. Applied again: ${lines.length}.`];
  }

  async deletions(): Promise<string[]> {
    return (await this.erasure.list()).map(deletionLine);
  }

  async accessLog(who: string | undefined, since = '1970-01-01'): Promise<string> {
    if (!calendarDateSchema.safeParse(since).success) {
      throw new OperatorError(`"${since}" is not a date such as 2027-05-04.`);
    }
    const patient = who === undefined ? {} : { patientId: (await this.find(who)).id };
    const entries = await this.reviewLog.find({
      where: { at: MoreThanOrEqual(new Date(since)), ...patient },
      order: { at: 'ASC' },
    });
    const addresses = new Map((await this.accounts.list()).map(({ id, email }) => [id, email]));
    const rows = entries.map((entry) => ({
      ...entry,
      at: entry.at.toISOString(),
      patient: addresses.get(entry.patientId),
    }));
    return csvOf(rows, ACCESS_LOG_COLUMNS);
  }

  private async find(who: string): Promise<UserEntity> {
    const id = idSchema.safeParse(who.trim()).data;
    const user = await this.accounts.find(id ? { id } : { email: typedAddress(who) });
    if (!user)
      throw new OperatorError(`There is no account ${who}. "steadwell accounts list" shows them all.`);
    return user;
  }
}
