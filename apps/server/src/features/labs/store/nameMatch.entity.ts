import { Column, Entity, PrimaryColumn } from 'typeorm';

/** The catalogue match that a reviewer last approved for a printed name, in place of the reader's. */
@Entity('lab_name_matches')
export class NameMatchEntity {
  /** A hash of the name and its unit. It belongs to no patient. */
  @PrimaryColumn('text') key!: string;
  /** Null where the reviewer took the match away. */
  @Column('text', { nullable: true }) code!: string | null;
}
