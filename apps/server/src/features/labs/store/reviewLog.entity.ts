import type { LoggedAction } from '@steadwell/domain/labs';
import { Column, Entity, PrimaryColumn } from 'typeorm';

/** Who opened or changed which result. An entry outlives the result and the reviewer's account. */
@Entity('review_log')
export class ReviewLogEntity {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') resultId!: string;
  @Column('uuid') patientId!: string;
  @Column('text') reviewer!: string;
  @Column('text') action!: LoggedAction;
  @Column('bytea', { nullable: true }) sealedDetail!: Buffer | null;
  /** The result's revision once the action was done. */
  @Column('integer') revision!: number;
  @Column('timestamptz') at!: Date;
}
