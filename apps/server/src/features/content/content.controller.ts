import { Controller } from '@nestjs/common';
import {
  type Questionnaire,
  type QuestionnaireDraft,
  questionnaireDraftSchema,
  questionnaireSchema,
  type Template,
  type TemplateDraft,
  templateDraftSchema,
  templateSchema,
} from '@steadwell/domain/content';
import { idSchema } from '@steadwell/domain/records';
import { z } from 'zod';

import type { Account } from '../auth/account';
import { Caller, Input, Route } from '../../platform/http/route';
import { ContentService } from './content.service';

const params = z.object({ id: idSchema });
type Params = z.infer<typeof params>;

const query = z.object({ include: z.literal('unpublished').optional() });
type Query = z.infer<typeof query>;

function seesUnpublished({ role }: Account, { include }: Query): boolean {
  return role === 'reviewer' && include === 'unpublished';
}

@Controller()
export class ContentController {
  constructor(private readonly content: ContentService) {}

  @Route({
    method: 'GET',
    path: '/templates',
    access: 'account',
    summary: 'List expert plans',
    query,
    reply: z.array(templateSchema),
  })
  templates(@Caller() caller: Account, @Input('query') wanted: Query): Promise<Template[]> {
    return this.content.list('templates', seesUnpublished(caller, wanted));
  }

  @Route({
    method: 'PUT',
    path: '/templates/:id',
    access: 'reviewer',
    summary: 'Create or replace an expert plan',
    params,
    body: templateDraftSchema,
    reply: templateSchema,
  })
  saveTemplate(@Input('params') { id }: Params, @Input('body') draft: TemplateDraft): Promise<Template> {
    return this.content.save('templates', { id, ...draft });
  }

  @Route({
    method: 'GET',
    path: '/questionnaires',
    access: 'account',
    summary: 'List questionnaires',
    query,
    reply: z.array(questionnaireSchema),
  })
  questionnaires(@Caller() caller: Account, @Input('query') wanted: Query): Promise<Questionnaire[]> {
    return this.content.list('questionnaires', seesUnpublished(caller, wanted));
  }

  @Route({
    method: 'PUT',
    path: '/questionnaires/:id',
    access: 'reviewer',
    summary: 'Create or replace a questionnaire',
    params,
    body: questionnaireDraftSchema,
    reply: questionnaireSchema,
  })
  saveQuestionnaire(
    @Input('params') { id }: Params,
    @Input('body') draft: QuestionnaireDraft,
  ): Promise<Questionnaire> {
    return this.content.save('questionnaires', { id, ...draft });
  }
}
