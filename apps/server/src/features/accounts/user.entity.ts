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
}
