import type { FileMime } from '@steadwell/domain/api';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('files')
export class FileEntity {
  @PrimaryColumn('text')
  key!: string;

  @Column('uuid')
  userId!: string;

  @Column('text')
  mime!: FileMime;

  @Column('integer')
  sizeBytes!: number;

  /** Equal for equal content of one owner. It is keyed, so it doesn't show that two people hold the same file. */
  @Column('text')
  digest!: string;

  /** Null while one of the owner's documents names the file. */
  @Column('timestamptz', { nullable: true })
  unusedSince!: Date | null;

  /** Its envelope may be under SECRET_KEY itself, and not yet under the account's key. */
  @Column('boolean')
  needsResealing!: boolean;
}
