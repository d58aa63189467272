import { ForbiddenException, Injectable } from '@nestjs/common';
import type { LogEntry, Presence } from '@steadwell/domain/labs';
import { idSchema } from '@steadwell/domain/records';
import type { FindOptionsWhere } from 'typeorm';

import { Clock } from '../../../platform/clock';
import type { Account } from '../../auth/account';
import type { FileEntity } from '../../files/file.entity';
import { FilesService } from '../../files/files.service';
import type { Workflow } from '../store/labResult.entity';
import { LabResultsRepository } from '../store/labResults.repository';
import { LabStore } from '../store/labStore.service';
import { ReviewLogRepository } from '../store/reviewLog.repository';
import { noSuchResult, type StoredResult } from '../store/storedResult';
import { colleagueOn } from '../store/work';

/** The one way by which a reviewer reaches another person's result. */
@Injectable()
export class ReviewAccessService {
  constructor(
    private readonly results: LabResultsRepository,
    private readonly store: LabStore,
    private readonly log: ReviewLogRepository,
    private readonly files: FilesService,
    private readonly clock: Clock,
  ) {}

  /** Runs `work` under the lock of the patient whose result `where` finds. */
  async withPatient<Answer>(
    reviewer: Account,
    where: FindOptionsWhere<Workflow>,
    work: (userId: string) => Promise<Answer>,
  ): Promise<Answer> {
    const userId = reviewer.role === 'reviewer' ? await this.results.patientOf(where) : null;
    if (userId === null) throw noSuchResult();
    if (userId === reviewer.id)
      throw new ForbiddenException('Another specialist must review your own result.');
    return this.store.withPatient(userId, () => work(userId));
  }

  withResult<Answer>(
    reviewer: Account,
    id: string,
    work: (result: StoredResult) => Promise<Answer>,
  ): Promise<Answer> {
    return this.withPatient(reviewer, { id }, async (userId) => {
      const result = await this.results.findOne({ id, userId });
      if (!result) throw noSuchResult();
      return work(result);
    });
  }

  /** Checks access to a page and logs it. The drawing is slow, and so happens outside the transaction. */
  admitToPage(reviewer: Account, id: string, page: number): Promise<StoredResult> {
    return this.withResult(reviewer, id, async (result) => {
      await this.log.add(result, reviewer.email, 'viewed_page', `page ${page}`);
      return result;
    });
  }

  /** A file that someone sent for interpretation, if the caller is a reviewer. Opening it is logged. */
  async admitToFile(caller: Account, key: string): Promise<FileEntity | null> {
    if (caller.role !== 'reviewer' || !idSchema.safeParse(key).success) return null;
    const file = await this.files.findByKey(key);
    const id = file && (await this.results.resultIdOfFile(file.userId, key));
    if (!id) return null;
    await this.withResult(caller, id, (result) =>
      this.log.add(result, caller.email, 'viewed_page', 'the original file'),
    );
    return file;
  }

  history(reviewer: Account, id: string): Promise<LogEntry[]> {
    return this.withResult(reviewer, id, (result) => this.log.of(result));
  }

  /** Whoever came first keeps the mark. Resolves with that colleague's address, if there is one. */
  async markPresent({ email }: Account, result: StoredResult): Promise<string | null> {
    const now = this.clock.now();
    const colleague = colleagueOn(result, email, now);
    if (colleague === null) await this.results.update({ id: result.id }, { openedBy: email, openedAt: now });
    return colleague;
  }

  stay(reviewer: Account, id: string): Promise<Presence> {
    return this.withResult(reviewer, id, async (result) => ({
      openedBy: await this.markPresent(reviewer, result),
      revision: result.revision,
      work: result.work,
      messageCount: result.details.thread.length,
    }));
  }

  leave(reviewer: Account, id: string): Promise<void> {
    return this.withPatient(reviewer, { id }, () =>
      this.results.update({ id, openedBy: reviewer.email }, { openedBy: null, openedAt: null }),
    );
  }
}
