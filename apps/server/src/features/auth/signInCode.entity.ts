import { Column, Entity, PrimaryColumn } from 'typeorm';

/** One mail to an address, which need not have an account. Only the newest mail's six digits count. */
@Entity('sign_in_codes')
export class SignInCodeEntity {
  @PrimaryColumn('uuid') id!: string;
  @Column('text') emailHash!: string;
  @Column('text') codeHash!: string;
  @Column('text', { nullable: true }) longCodeHash!: string | null;
  @Column('timestamptz') sentAt!: Date;
  @Column('integer', { default: 0 }) wrongTries!: number;
  @Column('boolean', { default: false }) used!: boolean;
  /** The device that used it, which may do so again, since the answer may not have reached it. */
  @Column('text', { nullable: true }) deviceHash!: string | null;
}
