import type { LogEntry, LoggedAction } from '@steadwell/domain/labs';
import { Column, Entity, type EntityManager, Not, PrimaryColumn } from 'typeorm';

/** Who opened or changed which result. An entry outlives the result and the reviewer's account. */
@Entity('review_log')
export class ReviewLogEntity {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') resultId!: string;
  @Column('uuid') patientId!: string;
  @Column('text') reviewer!: string;
  @Column('text') action!: LoggedAction;
  @Column('text', { nullable: true }) detail!: string | null;
  /** The result's revision once the action was done. */
  @Column('integer') revision!: number;
  @Column('timestamptz') at!: Date;
}

export async function readLog(manager: EntityManager, resultId: string): Promise<LogEntry[]> {
  const entries = await manager.find(ReviewLogEntity, {
    where: { resultId },
    order: { revision: 'DESC', at: 'DESC' },
  });
  return entries.map(({ at, reviewer, action, detail }) => ({
    at: at.toISOString(),
    reviewer,
    action,
    detail,
  }));
}

/** A result that nobody has changed is at revision 0, so it can be approved as the queue lists it. */
export async function lastSeenRevision(
  manager: EntityManager,
  resultId: string,
  reviewer: string,
): Promise<number> {
  const where = { resultId, reviewer, action: Not<LoggedAction>('viewed_page') };
  return (await manager.maximum(ReviewLogEntity, 'revision', where)) ?? 0;
}
