import { Column, Entity, PrimaryColumn } from 'typeorm';

/** A reviewer's second factor. */
@Entity('authenticators')
export class AuthenticatorEntity {
  @PrimaryColumn('uuid') userId!: string;
  /** The TOTP secret and the unused recovery codes, under the account's key. */
  @Column('bytea') sealed!: Buffer;
  /** The time step of the last code that was accepted. Null until a first code has completed the enrolment. */
  @Column('integer', { nullable: true }) lastStep!: number | null;
}
