import { Column, Entity, PrimaryColumn } from 'typeorm';

/** The one row that says which data this is. */
@Entity('installation')
export class InstallationEntity {
  @PrimaryColumn('text')
  keyCheck!: string;

  /** A restore changes it, which tells phones to send their records again. */
  @Column('uuid')
  epoch!: string;

  /** The database's files may hold traces of data that has since been encrypted, or of keys since rewrapped. */
  @Column('boolean', { default: false })
  needsScrub!: boolean;

  /** The mail server took the connection of the last mail, but not the mail. */
  @Column('boolean', { default: false })
  mailRefused!: boolean;
}
