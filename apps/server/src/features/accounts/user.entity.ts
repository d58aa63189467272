import type { Sex } from '@steadwell/domain/api';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('users')
export class UserEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('text')
  email!: string;

  @Column('text', { nullable: true })
  sex!: Sex | null;

  @Column('date', { nullable: true })
  birthDate!: string | null;

  @Column('double precision', { nullable: true })
  heightCm!: number | null;

  @Column('timestamptz')
  createdAt!: Date;

  @Column('timestamptz', { nullable: true })
  disabledAt!: Date | null;

  /** The size of its records, which has a limit. */
  @Column('bigint', { default: 0, select: false })
  recordBytes?: string;
}
