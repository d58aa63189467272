import { Column, Entity, PrimaryColumn } from 'typeorm';

/** The latest code of an address, which need not have an account. */
@Entity('sign_in_codes')
export class SignInCodeEntity {
  @PrimaryColumn('text')
  emailHash!: string;

  @Column('text')
  codeHash!: string;

  @Column('integer')
  tries!: number;

  @Column('timestamptz')
  expiresAt!: Date;
}
