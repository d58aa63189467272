import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import type { Content, ContentKind } from '@steadwell/domain/content';
import type { Timestamp } from '@steadwell/domain/records';
import { isSameValue, nextStamp } from '@steadwell/domain/sync';
import { DataSource, Repository } from 'typeorm';

import { Clock } from '../../platform/clock';
import { ApiException } from '../../platform/http/apiException';
import { ContentEntity } from './content.entity';
import { STARTER_QUESTIONNAIRES } from './starters/questionnaires';
import { STARTER_TEMPLATES } from './starters/templates';

const STARTERS: { readonly [Kind in ContentKind]: readonly Content[Kind][] } = {
  templates: STARTER_TEMPLATES,
  questionnaires: STARTER_QUESTIONNAIRES,
};
const STALE = 'Someone changed this after you opened it. Check the new version, then try again.';

@Injectable()
export class ContentService {
  constructor(
    @InjectRepository(ContentEntity) private readonly content: Repository<ContentEntity>,
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  /** A starter stands until a reviewer saves something under its id. */
  async list<Kind extends ContentKind>(kind: Kind, withUnpublished: boolean): Promise<Content[Kind][]> {
    const byId = new Map<string, Content[Kind]>(STARTERS[kind].map((starter) => [starter.id, starter]));
    for (const { id, body } of await this.content.find({ where: { kind }, order: { id: 'ASC' } })) {
      byId.set(id, body as Content[Kind]);
    }
    return [...byId.values()].filter(({ published }) => published || withUnpublished);
  }

  /** `baseUpdatedAt` is the stamp that the editor saw, or null if there was none. Without it, the last save wins. */
  save<Kind extends ContentKind>(
    kind: Kind,
    edited: Content[Kind],
    baseUpdatedAt?: Timestamp | null,
  ): Promise<Content[Kind]> {
    const where: Pick<ContentEntity, 'kind' | 'id'> = { kind, id: edited.id };
    return this.dataSource.transaction(async () => {
      // Two first saves need a row to take turns on.
      await this.content
        .createQueryBuilder()
        .insert()
        .values({ ...where, body: {} })
        .orIgnore()
        .execute();
      const row = await this.content.findOneOrFail({ where, lock: { mode: 'pessimistic_write' } });
      const held = row.body as Content[Kind];
      if (isSameValue(held, { ...edited, updatedAt: held.updatedAt })) return held;
      if (baseUpdatedAt !== undefined && !isSameValue(baseUpdatedAt, held.updatedAt)) {
        throw new ApiException('stale_edit', STALE);
      }
      const saved = { ...edited, updatedAt: nextStamp(this.clock.now(), held.updatedAt ?? undefined) };
      await this.content.update(where, { body: saved as object });
      return saved;
    });
  }
}
