import { Body, Controller, Get, Param, Put, Query } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import {
  type Questionnaire,
  questionnaireDraftSchema,
  questionnaireSchema,
  type Template,
  templateDraftSchema,
  templateSchema,
} from '@steadwell/domain/content';
import { idSchema, timestampSchema } from '@steadwell/domain/records';
import { z } from 'zod';

import { Caller, ReviewersOnly } from '../auth/access';
import type { Account } from '../auth/account';
import { ContentService } from './content.service';

const listQuerySchema = z.object({ include: z.literal('unpublished').optional() });
type ListQuery = z.infer<typeof listQuerySchema>;

const base = { baseUpdatedAt: timestampSchema.nullish() };
const templateSaveSchema = templateDraftSchema.extend(base);
type TemplateSave = z.infer<typeof templateSaveSchema>;
const questionnaireSaveSchema = questionnaireDraftSchema.extend(base);
type QuestionnaireSave = z.infer<typeof questionnaireSaveSchema>;

function seesUnpublished({ role }: Account, { include }: ListQuery): boolean {
  return role === 'reviewer' && include === 'unpublished';
}

@Controller()
export class ContentController {
  constructor(private readonly content: ContentService) {}

  @Get('templates')
  @ApiOperation({ summary: 'List expert plans' })
  @ApiOkResponse({ standardSchema: templateSchema.array() })
  templates(
    @Caller() caller: Account,
    @Query({ schema: listQuerySchema }) query: ListQuery,
  ): Promise<Template[]> {
    return this.content.list('templates', seesUnpublished(caller, query));
  }

  @Put('templates/:id')
  @ReviewersOnly()
  @ApiOperation({ summary: 'Create or replace an expert plan' })
  @ApiOkResponse({ standardSchema: templateSchema })
  saveTemplate(
    @Param('id', { schema: idSchema }) id: string,
    @Body({ schema: templateSaveSchema }) { baseUpdatedAt, ...draft }: TemplateSave,
  ): Promise<Template> {
    return this.content.save('templates', { id, ...draft }, baseUpdatedAt);
  }

  @Get('questionnaires')
  @ApiOperation({ summary: 'List questionnaires' })
  @ApiOkResponse({ standardSchema: questionnaireSchema.array() })
  questionnaires(
    @Caller() caller: Account,
    @Query({ schema: listQuerySchema }) query: ListQuery,
  ): Promise<Questionnaire[]> {
    return this.content.list('questionnaires', seesUnpublished(caller, query));
  }

  @Put('questionnaires/:id')
  @ReviewersOnly()
  @ApiOperation({ summary: 'Create or replace a questionnaire' })
  @ApiOkResponse({ standardSchema: questionnaireSchema })
  saveQuestionnaire(
    @Param('id', { schema: idSchema }) id: string,
    @Body({ schema: questionnaireSaveSchema }) { baseUpdatedAt, ...draft }: QuestionnaireSave,
  ): Promise<Questionnaire> {
    return this.content.save('questionnaires', { id, ...draft }, baseUpdatedAt);
  }
}
