import { Column, Entity, PrimaryColumn } from 'typeorm';

/** The table in which rate-limiter-flexible counts. */
@Entity('rate_limits')
export class RateLimitEntity {
  @PrimaryColumn('varchar') key!: string;
  @Column('integer') points!: number;
  /** Milliseconds since 1970. */
  @Column('bigint', { nullable: true }) expire!: string | null;
}
