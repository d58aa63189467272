import type { ContentKind } from '@steadwell/domain/content';
import { Column, Entity, PrimaryColumn } from 'typeorm';

/** An expert plan or a questionnaire, as a reviewer last saved it. */
@Entity('content')
export class ContentEntity {
  @PrimaryColumn('text')
  kind!: ContentKind;

  @PrimaryColumn('uuid')
  id!: string;

  @Column('json')
  body!: object;
}
