import { Column, Entity, PrimaryColumn } from 'typeorm';

/** When a process last said that it is still running a job. pg-boss 10 has no heartbeat of its own. */
@Entity('job_heartbeats')
export class JobHeartbeatEntity {
  @PrimaryColumn('uuid') jobId!: string;
  @Column('timestamptz') at!: Date;
}
