import { Column, Entity, PrimaryColumn } from 'typeorm';

/** One row, which says when reviewers were last told of routine work. */
@Entity('review_daily_mail')
export class DailyMailEntity {
  @PrimaryColumn('boolean') id!: boolean;
  @Column('timestamptz') sentAt!: Date;
}
