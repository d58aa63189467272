import { randomUUID } from 'node:crypto';
import { statfs } from 'node:fs/promises';
import { Readable } from 'node:stream';

import { Injectable } from '@nestjs/common';
import { HOUR_MS, MINUTE_MS } from '@steadwell/domain/time';

import { Clock } from '../../platform/clock';
import { describeFailure } from '../../platform/failures';
import { BlobStore } from '../../platform/fileStores/blobStore';
import { withSpooled } from '../../platform/fileStores/spool';
import { MB } from '../../platform/limits/limits';
import { MailService } from '../../platform/mail/mail.service';
import { Settings } from '../../platform/settings/settings';
import { AccountsRepository } from '../accounts/accounts.repository';
import { lastBackupAt } from '../backup/lastBackup';
import { FilesService, WRONG_STORE } from '../files/files.service';
import { QueueService } from '../labs/queue/queue.service';
import { ReviewersService } from '../reviewers/reviewers.service';
import { ReviewerCommands } from './reviewerCommands.service';

const LEAST_FREE_MB = 100;
const LONGEST_URGENT_WAIT_MINUTES = 60;

const NO_REVIEWER =
  'No reviewer is set, so lab results will stay in review. Run "steadwell reviewers add", or name one in REVIEWER_EMAILS.';
const NO_AUTHENTICATOR =
  'No reviewer has an authenticator, so lab results will stay in review. "steadwell reviewers enrol" gives the token to set one up.';

export interface Check {
  readonly ok: boolean;
  readonly detail: string;
}

/** `steadwell status`: what `/health` can't see. */
@Injectable()
export class StatusService {
  constructor(
    private readonly accounts: AccountsRepository,
    private readonly reviewers: ReviewersService,
    private readonly reviewerCommands: ReviewerCommands,
    private readonly queue: QueueService,
    private readonly files: FilesService,
    private readonly store: BlobStore,
    private readonly mail: MailService,
    private readonly settings: Settings,
    private readonly clock: Clock,
  ) {}

  async check(maxBackupAgeHours?: number): Promise<Record<string, Check>> {
    const failed = (error: unknown): Check => ({
      ok: false,
      detail: `The check failed: ${describeFailure(error)}`,
    });
    return {
      database: await this.checkDatabase().catch(failed),
      files: await this.checkFileStore().catch(failed),
      mail: await this.checkMail().catch(failed),
      backup: await this.checkBackup(maxBackupAgeHours).catch(failed),
      queue: await this.checkQueue().catch(failed),
    };
  }

  /** Why nobody can review. Null when someone can. */
  async findReviewerGap(): Promise<string | null> {
    const addresses = await this.reviewers.addresses();
    if (addresses.length === 0) return NO_REVIEWER;
    if (!this.settings.reviewerSecondFactor) return null;
    for (const email of addresses) if (await this.reviewerCommands.isEnrolled(email)) return null;
    return NO_AUTHENTICATOR;
  }

  private async checkDatabase(): Promise<Check> {
    const kind = this.settings.databaseUrl ? 'PostgreSQL' : 'Embedded';
    return { ok: true, detail: `${kind}. Accounts: ${await this.accounts.count()}.` };
  }

  private async checkFileStore(): Promise<Check> {
    const { dataDir, s3 } = this.settings;
    const probe = `probe-${randomUUID()}`;
    await withSpooled(dataDir, Readable.from([Buffer.from(probe)]), (path) => this.store.put(probe, path));
    await this.store.remove(probe);
    if (!(await this.files.isRightStore())) return { ok: false, detail: WRONG_STORE };

    const { bavail, bsize } = await statfs(dataDir);
    const freeMb = Math.floor((bavail * bsize) / MB);
    const kind = s3 ? `S3 bucket ${s3.bucket}` : 'Local disk';
    return { ok: freeMb >= LEAST_FREE_MB, detail: `${kind}. Free in DATA_DIR: ${freeMb} MB.` };
  }

  private async checkMail(): Promise<Check> {
    const fault = await this.mail.findFault();
    return { ok: !fault, detail: fault ? `Nobody can sign in. ${fault}` : 'The mail server answers.' };
  }

  private async checkBackup(maxAgeHours?: number): Promise<Check & { at: Date | null }> {
    const at = await lastBackupAt(this.settings.dataDir);
    const ok = maxAgeHours === undefined || (at !== null && at >= this.clock.fromNow(-maxAgeHours * HOUR_MS));
    return {
      ok,
      at,
      detail: at ? `Last made at ${at.toISOString()}.` : 'None has been made with this DATA_DIR.',
    };
  }

  private async checkQueue(): Promise<Check & { waiting: number; urgentWaitMinutes: number | null }> {
    const { waiting, oldestUrgentSince: since } = await this.queue.status();
    const urgentWaitMinutes = since && Math.floor((this.clock.now().getTime() - since.getTime()) / MINUTE_MS);
    const urgent = since ? `Oldest urgent wait: ${urgentWaitMinutes} min.` : 'None is urgent.';
    const gap = await this.findReviewerGap();
    return {
      ok: (urgentWaitMinutes ?? 0) < LONGEST_URGENT_WAIT_MINUTES && !(gap && waiting > 0),
      detail: [`Waiting for review: ${waiting}.`, urgent, gap].filter(Boolean).join(' '),
      waiting,
      urgentWaitMinutes,
    };
  }
}
