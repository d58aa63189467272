import { Column, Entity, PrimaryColumn } from 'typeorm';

export type Revocation = 'device_revoked' | 'account_deleted';

/** A token whose device is to clear itself. It names no account, and is kept for good. */
@Entity('revoked_tokens')
export class RevokedTokenEntity {
  @PrimaryColumn('text') tokenHash!: string;
  @Column('text') reason!: Revocation;
}
