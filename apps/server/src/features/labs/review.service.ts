import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { ConflictException, ForbiddenException, Injectable } from '@nestjs/common';
import type { LogEntry, LoggedAction, Review, ReviewChange, SendBack } from '@steadwell/domain/labs';
import { idSchema } from '@steadwell/domain/records';
import { DataSource, type EntityManager } from 'typeorm';

import { UserEntity } from '../accounts/user.entity';
import type { Account } from '../auth/account';
import { Clock } from '../../platform/clock';
import { FileEntity } from '../files/file.entity';
import { MailService } from '../../platform/mail/mail.service';
import { applyChange, describeChange } from './draft/applyChange';
import { type Draft, keptRows, redraft } from './draft/draft';
import { LabResultEntity } from './labResult.entity';
import { LabStore, noSuchResult, setDraft, setStatus, wrongStatus } from './labStore.service';
import { AMENDED_MAIL, READY_MAIL, SENT_BACK_MAIL } from './mails';
import { loadHistory } from './patientHistory';
import { lastSeenRevision, readLog, ReviewLogEntity } from './reviewLog';
import { doubtfulRows, reviewView } from './reviewView';

/** One reviewer at work on one locked result. */
interface Sitting {
  readonly manager: EntityManager;
  readonly result: LabResultEntity;
  readonly reviewer: Account;
}

function assertApprovable(draft: Draft): void {
  if (keptRows(draft).length === 0)
    throw new ConflictException('No results are left. Add one, or send the file back.');
  const names = doubtfulRows(draft).map((row) => row.facts.name);
  if (draft.summary.secondLook) names.push('the summary');
  if (names.length > 0)
    throw new ConflictException(`Confirm or correct these before you approve: ${names.join(', ')}.`);
}

/** The draft, provided that it is the one which this reviewer has in front of them. */
async function seenDraft(
  { manager, result, reviewer }: Sitting,
  revision: number | undefined,
): Promise<Draft> {
  if (!result.draft) throw wrongStatus(result);
  if (result.revision !== (revision ?? (await lastSeenRevision(manager, result.id, reviewer.email)))) {
    throw new ConflictException(
      'This report changed after you opened it. Check the new version, then try again.',
    );
  }
  return result.draft;
}

@Injectable()
export class ReviewService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly store: LabStore,
    private readonly mail: MailService,
    private readonly clock: Clock,
  ) {}

  open(reviewer: Account, id: string): Promise<Review> {
    return this.review(reviewer, id, async (sitting) => {
      await this.catchUpWithHistory(sitting);
      await this.log(sitting, 'opened');
    });
  }

  edit(reviewer: Account, id: string, change: ReviewChange): Promise<Review> {
    return this.review(reviewer, id, async (sitting) => {
      const before = await seenDraft(sitting, change.revision);
      const draft = applyChange(
        before,
        change,
        await loadHistory(sitting.manager, sitting.result, change.sampleDate),
      );
      await this.revise(sitting, draft);
      await this.log(sitting, 'edited', describeChange(draft, change));
    });
  }

  approve(reviewer: Account, id: string, revision: number | undefined): Promise<Review> {
    return this.review(reviewer, id, async (sitting) => {
      const { result } = sitting;
      const isAmendment = result.status === 'ready';
      const draft = await seenDraft(sitting, revision);
      if (isAmendment && !result.amending) return;
      assertApprovable(draft);

      if (!isAmendment) setStatus(result, 'ready');
      result[isAmendment ? 'amendedAt' : 'reviewedAt'] = this.clock.now();
      result.reviewedBy = reviewer.id;
      result.released = draft;
      result.sampleDate = draft.sampleDate;
      result.amending = false;
      await this.tellPatient(sitting, isAmendment ? AMENDED_MAIL : READY_MAIL);
      await this.log(sitting, isAmendment ? 'amended' : 'approved');
    });
  }

  discardAmendment(reviewer: Account, id: string, revision: number | undefined): Promise<Review> {
    return this.review(reviewer, id, async (sitting) => {
      const { released } = sitting.result;
      if (!released) throw wrongStatus(sitting.result);
      await seenDraft(sitting, revision);
      await this.revise(sitting, released);
      await this.log(sitting, 'discarded');
    });
  }

  sendBack(reviewer: Account, id: string, { revision, reason }: SendBack): Promise<Review> {
    return this.review(reviewer, id, async (sitting) => {
      const { result } = sitting;
      await seenDraft(sitting, revision);
      setStatus(result, 'failed', `The specialist sent this file back: ${reason}`);
      result.draft = null;
      result.revision += 1;
      await this.tellPatient(sitting, SENT_BACK_MAIL);
      await this.log(sitting, 'sent_back');
    });
  }

  /** Checks access to a page and logs it. The drawing is slow, and so happens outside the transaction. */
  admitToPage(reviewer: Account, id: string, page: number): Promise<LabResultEntity> {
    return this.sit(reviewer, id, async (sitting) => {
      await this.log(sitting, 'viewed_page', `page ${page}`);
      return sitting.result;
    });
  }

  /** A file that someone sent for interpretation, if the caller is a reviewer. Opening it is logged. */
  async admitToFile(caller: Account, key: string): Promise<FileEntity | null> {
    if (caller.role !== 'reviewer' || !idSchema.safeParse(key).success) return null;
    const { manager } = this.dataSource;
    const file = await manager.findOneBy(FileEntity, { key });
    if (!file) return null;
    const results = await manager.find(LabResultEntity, {
      select: { id: true, fileKeys: true },
      where: { userId: file.userId },
    });
    const result = results.find(({ fileKeys }) => fileKeys.includes(key));
    if (!result) return null;
    await this.sit(caller, result.id, (sitting) => this.log(sitting, 'viewed_page', 'the original file'));
    return file;
  }

  history(reviewer: Account, id: string): Promise<LogEntry[]> {
    return this.sit(reviewer, id, ({ manager }) => readLog(manager, id));
  }

  /** The one access check of all reviewers' routes. */
  private sit<Answer>(
    reviewer: Account,
    id: string,
    work: (sitting: Sitting) => Promise<Answer>,
  ): Promise<Answer> {
    return this.store.withLock({ id }, (result, manager) => {
      if (!result || reviewer.role !== 'reviewer') throw noSuchResult();
      if (result.userId === reviewer.id)
        throw new ForbiddenException('Another specialist must review your own result.');
      return work({ manager, result, reviewer });
    });
  }

  private review(reviewer: Account, id: string, work: (sitting: Sitting) => Promise<void>): Promise<Review> {
    return this.sit(reviewer, id, async (sitting) => {
      await work(sitting);
      return reviewView(sitting.result, await loadHistory(sitting.manager, sitting.result));
    });
  }

  /** Earlier results may have been approved, amended or deleted since the texts were drafted. */
  private async catchUpWithHistory(sitting: Sitting): Promise<void> {
    const { manager, result } = sitting;
    if (result.status !== 'in_review' || !result.draft) return;
    const draft = redraft(result.draft, await loadHistory(manager, result));
    if (!isDeepStrictEqual(draft, result.draft)) await this.revise(sitting, draft);
  }

  private async revise({ manager, result }: Sitting, draft: Draft): Promise<void> {
    setDraft(result, draft);
    result.revision += 1;
    await this.store.saveUnseen(manager, result);
  }

  private async tellPatient(
    { manager, result }: Sitting,
    message: { subject: string; text: string },
  ): Promise<void> {
    await this.store.saveAndPublish(manager, result);
    const patient = await manager.findOneByOrFail(UserEntity, { id: result.userId });
    await this.mail.enqueue(manager, { userId: patient.id, to: patient.email, ...message });
  }

  private async log(
    { manager, result, reviewer }: Sitting,
    action: LoggedAction,
    detail?: string,
  ): Promise<void> {
    await manager.insert(ReviewLogEntity, {
      id: randomUUID(),
      resultId: result.id,
      patientId: result.userId,
      reviewer: reviewer.email,
      revision: result.revision,
      at: this.clock.now(),
      action,
      detail,
    });
  }
}
