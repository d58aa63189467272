import { Injectable } from '@nestjs/common';

import type { Outcome } from '../../platform/database/embedded/commandSocket';
import { alignedLines } from '../../platform/textTable';
import { AccountCommands } from './accountCommands.service';
import { ReviewerCommands } from './reviewerCommands.service';
import { StatusService } from './status.service';

interface StatusCommand {
  readonly does: 'status';
  readonly json?: boolean;
  readonly maxBackupAge?: number;
}

/** A parsed command line. It is plain data, since it may be sent to a running server. */
export type OperatorCommand =
  | StatusCommand
  | { does: 'accounts list' | 'accounts deletions' | 'reviewers list' }
  | { does: `accounts ${'uninvite' | 'disable' | 'enable' | 'export' | 'erase'}`; who: string }
  | { does: 'accounts invite'; addresses: string[] }
  | { does: 'accounts erase again'; ids: string[] }
  | { does: 'accounts access-log'; who?: string; since?: string }
  | { does: `reviewers ${'add' | 'remove' | 'enrol'}`; who: string; name?: string };

function printed(lines: readonly string[]): Outcome {
  return { output: lines.map((line) => `${line}\n`).join('') };
}

@Injectable()
export class OperatorService {
  constructor(
    private readonly accounts: AccountCommands,
    private readonly reviewers: ReviewerCommands,
    private readonly status: StatusService,
  ) {}

  async run(command: OperatorCommand): Promise<Outcome> {
    switch (command.does) {
      case 'status':
        return this.reportStatus(command);
      case 'accounts list':
        return printed(await this.accounts.list());
      case 'accounts invite':
        return printed(await this.accounts.invite(command.addresses));
      case 'accounts uninvite':
        return printed(await this.accounts.uninvite(command.who));
      case 'accounts disable':
        return printed(await this.accounts.disable(command.who));
      case 'accounts enable':
        return printed(await this.accounts.enable(command.who));
      case 'accounts export':
        return { output: await this.accounts.export(command.who) };
      case 'accounts erase':
        return printed(await this.accounts.erase(command.who));
      case 'accounts erase again':
        return printed(await this.accounts.eraseAgain(command.ids));
      case 'accounts deletions':
        return printed(await this.accounts.deletions());
      case 'accounts access-log':
        return { output: await this.accounts.accessLog(command.who, command.since) };
      case 'reviewers list':
        return printed(await this.reviewers.list());
      case 'reviewers add':
        return printed(await this.reviewers.add(command.who, command.name));
      case 'reviewers remove':
        return printed(await this.reviewers.remove(command.who));
      case 'reviewers enrol':
        return printed(await this.reviewers.enrol(command.who));
    }
  }

  private async reportStatus({ json, maxBackupAge }: StatusCommand): Promise<Outcome> {
    const checks = await this.status.check(maxBackupAge);
    const ok = Object.values(checks).every((check) => check.ok);
    const rows = Object.entries(checks).map(([part, check]) => [
      part,
      check.ok ? 'ok' : 'PROBLEM',
      check.detail,
    ]);
    return {
      ...printed(json ? [JSON.stringify({ ok, ...checks })] : alignedLines(rows)),
      exitCode: ok ? 0 : 1,
    };
  }
}
