import { Column, Entity, PrimaryColumn } from 'typeorm';

/** An address that may make an account where sign-up is by invitation. Its first sign-in uses this up. */
@Entity('invitations')
export class InvitationEntity {
  @PrimaryColumn('text') email!: string;
  @Column('timestamptz') invitedAt!: Date;
}
