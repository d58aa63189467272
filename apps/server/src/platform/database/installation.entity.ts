import { Column, Entity, PrimaryColumn } from 'typeorm';

/** The one row that says which data this is. */
@Entity('installation')
export class InstallationEntity {
  /** Tells the right SECRET_KEY from a wrong one, and reveals neither. */
  @PrimaryColumn('text')
  keyCheck!: string;

  /** A restore changes it, which tells phones to send their records again. */
  @Column('uuid')
  epoch!: string;
}
