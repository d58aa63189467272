import { Column, Entity, PrimaryColumn } from 'typeorm';

/** Kept so that a deletion can be applied again to an earlier backup. */
@Entity('deleted_accounts')
export class DeletedAccountEntity {
  @PrimaryColumn('uuid') id!: string;
  @Column('timestamptz') deletedAt!: Date;
}
