import { createHash } from 'node:crypto';

import { GoneException, HttpException, HttpStatus, Injectable, NotFoundException } from '@nestjs/common';
import {
  documentIdsOf,
  isBeingRead,
  type LabReceipt,
  type LabRequest,
  type LabResult,
} from '@steadwell/domain/labs';
import { DataSource, type EntityManager } from 'typeorm';

import { Clock } from '../../platform/clock';
import { FilesService } from '../files/files.service';
import { SyncService } from '../sync/sync.service';
import { LabResultEntity } from './labResult.entity';
import { BEING_READ, LabStore, noSuchResult, setStatus } from './labStore.service';
import { patientView } from './patientView';
import { ReadingService } from './reading/reading.service';

const MAX_UNREAD_RESULTS = 200;

type Sources = Pick<LabResultEntity, 'fileKeys' | 'fingerprint'>;

/** What a patient can do with their own results. */
@Injectable()
export class LabResultsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly store: LabStore,
    private readonly reading: ReadingService,
    private readonly sync: SyncService,
    private readonly files: FilesService,
    private readonly clock: Clock,
  ) {}

  async findOwn(userId: string, id: string): Promise<LabResult | null> {
    const result = await this.dataSource.manager.findOneBy(LabResultEntity, { id, userId });
    return result && patientView(result);
  }

  submit(userId: string, request: LabRequest): Promise<LabReceipt> {
    return this.store.withLock({ id: request.id, userId }, async (repeated, manager) => {
      const result = repeated ?? (await this.createOrFind(manager, userId, request));
      return { ...patientView(result), alreadyUploaded: result.id !== request.id };
    });
  }

  retry(userId: string, id: string): Promise<LabResult> {
    return this.store.withLock({ id, userId }, async (result, manager) => {
      if (!result) throw noSuchResult();
      if (!isBeingRead(result.status)) {
        setStatus(result, 'pending');
        result.attempt += 1;
        result.waitingSince = this.clock.now();
        await this.startReading(manager, result);
      }
      return patientView(result);
    });
  }

  delete(userId: string, id: string): Promise<void> {
    return this.store.withLock({ id, userId }, async (result, manager) => {
      if (!result) {
        if (await this.sync.isDeleted(manager, userId, 'lab-results', id)) return;
        throw noSuchResult();
      }
      const now = this.clock.now().toISOString();
      await manager.delete(LabResultEntity, id);
      await this.sync.publish(manager, userId, 'lab-results', { id, updatedAt: now, deletedAt: now });
    });
  }

  private async createOrFind(
    manager: EntityManager,
    userId: string,
    request: LabRequest,
  ): Promise<LabResultEntity> {
    const { id, sampleDate, goalId } = request;
    if (await this.sync.isDeleted(manager, userId, 'lab-results', id)) {
      throw new GoneException('This lab result was deleted.');
    }
    const sources = await this.findSources(manager, userId, request);
    if (!sources)
      throw new NotFoundException('The file of this result is not on the server. Please upload it again.');
    // A goal may be deleted while the upload waits, which is no reason to refuse the report.
    const [goal] = goalId ? await this.sync.find(manager, userId, 'goals', [goalId]) : [];

    const now = this.clock.now();
    const result = Object.assign(new LabResultEntity(), sources, {
      id,
      userId,
      sampleDate,
      request: { ...request, goalId: goal?.id },
      waitingSince: now,
      updatedAt: now,
    });
    const insert = manager.createQueryBuilder().insert().into(LabResultEntity).values(result);
    const inserted: { raw: unknown[] } = await insert.orIgnore().returning('id').execute();
    if (inserted.raw.length === 0) return this.findEarlier(manager, result);

    await this.refuseFlood(manager, userId);
    await this.startReading(manager, result);
    return result;
  }

  private async findSources(
    manager: EntityManager,
    userId: string,
    request: LabRequest,
  ): Promise<Sources | null> {
    const documentIds = [...new Set(documentIdsOf(request))];
    const documents = await this.sync.find(manager, userId, 'documents', documentIds);
    if (documents.length < documentIds.length) return null;

    const keysByDigest = new Map<string, string>();
    for (const { fileKey } of documents) {
      const file = await this.files.find(manager, userId, fileKey);
      if (!file) return null;
      keysByDigest.set(file.digest, file.key);
    }
    const digests = [...keysByDigest.keys()].sort().join();
    return {
      fileKeys: [...keysByDigest.values()],
      fingerprint: createHash('sha256').update(digests).digest('hex'),
    };
  }

  /** The result made from the same files. If its documents were deleted since, it takes the new ones. */
  private async findEarlier(manager: EntityManager, repeat: LabResultEntity): Promise<LabResultEntity> {
    const { userId, fingerprint, fileKeys, request } = repeat;
    const earlier = await this.store.lock(manager, { userId, fingerprint });
    // Then it was the id that was taken, by someone else.
    if (!earlier) throw noSuchResult();
    if (!(await this.findSources(manager, userId, earlier.request))) {
      const { documentId, extraDocumentIds } = request;
      earlier.request = { ...earlier.request, documentId, extraDocumentIds };
      // The rows of a draft point into the files as they were read.
      if (!earlier.draft) earlier.fileKeys = fileKeys;
      await this.store.saveAndPublish(manager, earlier);
    }
    return earlier;
  }

  private async refuseFlood(manager: EntityManager, userId: string): Promise<void> {
    if ((await manager.countBy(LabResultEntity, { userId, status: BEING_READ })) <= MAX_UNREAD_RESULTS)
      return;
    const message = `${MAX_UNREAD_RESULTS} of your reports are waiting to be read. Send more once they are done.`;
    throw new HttpException(message, HttpStatus.TOO_MANY_REQUESTS);
  }

  private async startReading(manager: EntityManager, result: LabResultEntity): Promise<void> {
    await this.store.saveAndPublish(manager, result);
    await this.reading.enqueue(manager, result);
  }
}
