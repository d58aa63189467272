import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('account_keys')
export class AccountKeyEntity {
  @PrimaryColumn('uuid') userId!: string;
  @Column('bytea') wrapped!: Buffer;
}
