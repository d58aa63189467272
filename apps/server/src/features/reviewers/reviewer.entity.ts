import { Column, Entity, PrimaryColumn } from 'typeorm';

/** What `steadwell reviewers` has said about an address, which need not have an account. */
@Entity('reviewers')
export class ReviewerEntity {
  @PrimaryColumn('text') email!: string;
  @Column('text', { nullable: true }) name!: string | null;
  /** Added or removed by the operator. Null leaves it to REVIEWER_EMAILS. */
  @Column('boolean', { nullable: true }) appointed!: boolean | null;
  /** Of the token that allows one enrolment of an authenticator. */
  @Column('text', { nullable: true }) tokenHash!: string | null;
  @Column('timestamptz', { nullable: true }) tokenExpiresAt!: Date | null;
}
