import { Column, Entity, PrimaryColumn } from 'typeorm';

/** One device's sign-in. It outlasts its token, so that a device that comes back can still be told to clear itself. */
@Entity('sessions')
export class SessionEntity {
  @PrimaryColumn('text') tokenHash!: string;
  @Column('uuid') id!: string;
  @Column('uuid') userId!: string;
  /** Null for a client that names no device. */
  @Column('text', { nullable: true }) deviceHash!: string | null;
  @Column('text', { nullable: true }) deviceName!: string | null;
  @Column('boolean') passedAuthenticator!: boolean;
  @Column('timestamptz') signedInAt!: Date;
  @Column('timestamptz') lastUsedAt!: Date;
  @Column('timestamptz') expiresAt!: Date;
}
