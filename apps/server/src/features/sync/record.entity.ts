import type { PulledKind } from '@steadwell/domain/api';
import { Column, Entity, PrimaryColumn } from 'typeorm';

/** The latest version of a synced record. An id means nothing outside its account and kind. */
@Entity('records')
export class RecordEntity {
  @PrimaryColumn('uuid') userId!: string;
  @PrimaryColumn('text') kind!: PulledKind;
  @PrimaryColumn('uuid') id!: string;
  /** A change takes as many numbers as it has bytes, so that a range of numbers is a page of known size. */
  @Column('bigint') changeNumber!: string;
  @Column('boolean') deleted!: boolean;
  /** The record as a pull sends it, under the account's key and labelled with its kind. */
  @Column('bytea') sealed!: Buffer;
  @Column('bytea', { nullable: true }) sealedEarlierWrites!: Buffer | null;
  /** A document's file, which the sweep must spare. */
  @Column('text', { nullable: true }) fileKey!: string | null;
  /** A plan action's UTC date, by which a new device gets the recent ones first. */
  @Column('text', { nullable: true }) dueOn!: string | null;
}
