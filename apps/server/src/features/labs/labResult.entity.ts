import type { LabRequest, LabStatus, QueueEntry } from '@steadwell/domain/labs';
import { Column, Entity, PrimaryColumn } from 'typeorm';

import type { Draft } from './draft/draft';

export type Overview = Pick<QueueEntry, 'panels' | 'rowCount' | 'outOfRangeCount' | 'doubtfulCount'>;

@Entity('lab_results')
export class LabResultEntity {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') userId!: string;
  @Column('text') status: LabStatus = 'pending';
  @Column('text', { nullable: true }) error: string | null = null;
  /** The date that the patient sees: the typed one, and after approval the released one. */
  @Column('date') sampleDate!: string;
  @Column('json') request!: LabRequest;

  /** Equal for results made from the same files. */
  @Column('text') fingerprint!: string;
  @Column('json') fileKeys!: string[];
  /** For each file, once it has been read. */
  @Column('json') pageCounts: number[] = [];
  /** Goes up with each Retry, which also cancels the jobs of earlier attempts. */
  @Column('integer') attempt = 1;

  /** For reviewers' eyes only. */
  @Column('json', { nullable: true }) draft: Draft | null = null;
  /** The draft as it was last approved: all that the patient ever sees of it. */
  @Column('json', { nullable: true }) released: Draft | null = null;
  @Column('integer') revision = 0;

  // These follow from the drafts, so that the queue needn't load any.
  @Column('json') overview: Overview = { panels: [], rowCount: 0, outOfRangeCount: 0, doubtfulCount: 0 };
  @Column('boolean') critical = false;
  @Column('boolean') amending = false;

  @Column('timestamptz') waitingSince!: Date;
  @Column('timestamptz') updatedAt!: Date;
  @Column('uuid', { nullable: true }) reviewedBy: string | null = null;
  @Column('timestamptz', { nullable: true }) reviewedAt: Date | null = null;
  @Column('timestamptz', { nullable: true }) amendedAt: Date | null = null;
}

/** A page as OCR straightened it, which is the frame of its rows' boxes. */
@Entity('lab_pictures')
export class LabPictureEntity {
  @PrimaryColumn('uuid') resultId!: string;
  @PrimaryColumn('text') fileKey!: string;
  @PrimaryColumn('integer') number!: number;
  @Column('integer') width!: number;
  @Column('integer') height!: number;
  @Column('bytea') sealedJpeg!: Buffer;
}
