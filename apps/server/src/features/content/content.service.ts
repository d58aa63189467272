import { Injectable } from '@nestjs/common';
import type { Content, ContentKind } from '@steadwell/domain/content';
import { DataSource } from 'typeorm';

import { ContentEntity } from './content.entity';
import { STARTER_QUESTIONNAIRES } from './starters/questionnaires';
import { STARTER_TEMPLATES } from './starters/templates';

const STARTERS: { readonly [Kind in ContentKind]: readonly Content[Kind][] } = {
  templates: STARTER_TEMPLATES,
  questionnaires: STARTER_QUESTIONNAIRES,
};

@Injectable()
export class ContentService {
  constructor(private readonly dataSource: DataSource) {}

  /** A starter stands until a reviewer saves something under its id. */
  async list<Kind extends ContentKind>(kind: Kind, withUnpublished: boolean): Promise<Content[Kind][]> {
    const byId = new Map<string, Content[Kind]>(STARTERS[kind].map((starter) => [starter.id, starter]));
    for (const { id, body } of await this.dataSource.manager.find(ContentEntity, {
      where: { kind },
      order: { id: 'ASC' },
    })) {
      byId.set(id, body as Content[Kind]);
    }
    return [...byId.values()].filter(({ published }) => published || withUnpublished);
  }

  async save<Kind extends ContentKind>(kind: Kind, body: Content[Kind]): Promise<Content[Kind]> {
    const row: ContentEntity = { kind, id: body.id, body };
    await this.dataSource.manager.upsert(ContentEntity, row, ['kind', 'id']);
    return body;
  }
}
