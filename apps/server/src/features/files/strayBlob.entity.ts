import { Column, Entity, PrimaryColumn } from 'typeorm';

/**
 * The database and the file store share no transaction. So a blob that has no row in `files`, either not yet
 * or no longer, is listed here until it is gone, and no crash can leave one behind.
 */
@Entity('stray_blobs')
export class StrayBlobEntity {
  @PrimaryColumn('text') key!: string;
  @Column('timestamptz') removeAfter!: Date;
}
