import type { LabStatus, Urgency, WorkKind } from '@steadwell/domain/labs';
import { Column, Entity, PrimaryColumn } from 'typeorm';

/** Where a result stands. The queue and the reminders sort and search by these, so they are not encrypted. */
export class Workflow {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') userId!: string;
  @Column('text') status: LabStatus = 'pending';
  /** The date that the patient sees: the typed or printed one, and after approval the released one. */
  @Column('date') sampleDate!: string;
  /** Equal for results made from the same files. */
  @Column('text') fingerprint!: string;
  @Column('json') fileKeys: string[] = [];
  /** Goes up each time the files are read, which also cancels the jobs of earlier attempts. */
  @Column('integer') attempt = 1;
  @Column('integer') revision = 0;
  /** The reports that are approved together. Null once a reviewer has taken this one out. */
  @Column('uuid', { nullable: true }) batchId: string | null = null;

  @Column('text', { nullable: true }) work: WorkKind | null = null;
  @Column('text') urgency: Urgency = 'none';
  @Column('timestamptz') submittedAt!: Date;
  @Column('timestamptz') waitingSince!: Date;
  @Column('timestamptz') updatedAt!: Date;

  /** Set while the work is for today or sooner. */
  @Column('timestamptz', { nullable: true }) urgentSince: Date | null = null;
  @Column('timestamptz', { nullable: true }) reviewersAlertedAt: Date | null = null;
  @Column('boolean') operatorAlerted = false;

  /** A reviewer changed what the first approval released. */
  @Column('boolean') edited = false;
  @Column('uuid', { nullable: true }) reviewedBy: string | null = null;
  @Column('timestamptz', { nullable: true }) reviewedAt: Date | null = null;
  @Column('timestamptz', { nullable: true }) amendedAt: Date | null = null;

  /** Set until the patient opens an urgent result. */
  @Column('timestamptz', { nullable: true }) remindPatientAt: Date | null = null;
  @Column('timestamptz', { nullable: true }) patientOpenedAt: Date | null = null;

  /** The address of the reviewer who last had it on screen, and when. */
  @Column('text', { nullable: true }) openedBy: string | null = null;
  @Column('timestamptz', { nullable: true }) openedAt: Date | null = null;
}

/** The sealed columns are JSON under the patient's key. */
@Entity('lab_results')
export class LabResultEntity extends Workflow {
  @Column('bytea') sealedDetails!: Buffer;
  @Column('bytea') sealedOverview!: Buffer;
  /** Null too while the draft is the released one. */
  @Column('bytea', { nullable: true }) sealedDraft!: Buffer | null;
  @Column('bytea', { nullable: true }) sealedReleased!: Buffer | null;
}
