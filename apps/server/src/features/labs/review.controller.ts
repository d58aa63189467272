import { Controller } from '@nestjs/common';
import {
  type CatalogueChoice,
  catalogueChoiceSchema,
  type Crops,
  cropsSchema,
  type LogEntry,
  logEntrySchema,
  type Picture,
  pictureSchema,
  type QueueEntry,
  queueEntrySchema,
  type Review,
  type ReviewChange,
  reviewChangeSchema,
  reviewSchema,
  seenRevisionSchema,
  type SendBack,
  sendBackSchema,
} from '@steadwell/domain/labs';
import { allowedUnits, searchCatalogue } from '@steadwell/catalogue/biomarkers';
import { DataSource } from 'typeorm';
import { z } from 'zod';

import type { Account } from '../auth/account';
import { Caller, Input, Route } from '../../platform/http/route';
import { type ResultParams, resultParams } from './labResults.controller';
import { PagesService } from './pages.service';
import { listQueue, type QueueQuery, queueQuerySchema } from './queue';
import { ReviewService } from './review.service';

const pageParams = resultParams.extend({ page: z.coerce.number().int().min(1).max(1000) });
type PageParams = z.infer<typeof pageParams>;
type Seen = z.infer<typeof seenRevisionSchema>;

const ON_A_RESULT = { access: 'reviewer', params: resultParams, reply: reviewSchema } as const;

@Controller()
export class ReviewController {
  constructor(
    private readonly dataSource: DataSource,
    private readonly reviews: ReviewService,
    private readonly pages: PagesService,
  ) {}

  @Route({
    method: 'GET',
    path: '/lab-results',
    access: 'reviewer',
    summary:
      'The review queue, with critical values first and then the oldest; or the latest approved results.',
    query: queueQuerySchema,
    reply: z.array(queueEntrySchema),
  })
  queue(@Caller() caller: Account, @Input('query') query: QueueQuery): Promise<QueueEntry[]> {
    return listQueue(this.dataSource.manager, caller.id, query);
  }

  @Route({
    ...ON_A_RESULT,
    method: 'PATCH',
    path: '/lab-results/:id',
    summary: 'Edit the draft. On a ready result this starts an amendment.',
    body: reviewChangeSchema,
  })
  edit(
    @Caller() caller: Account,
    @Input('params') { id }: ResultParams,
    @Input('body') change: ReviewChange,
  ): Promise<Review> {
    return this.reviews.edit(caller, id, change);
  }

  @Route({
    ...ON_A_RESULT,
    method: 'POST',
    path: '/lab-results/:id/approve',
    summary: 'Release the draft or the amendment to the patient.',
    body: seenRevisionSchema,
  })
  approve(
    @Caller() caller: Account,
    @Input('params') { id }: ResultParams,
    @Input('body') seen: Seen,
  ): Promise<Review> {
    return this.reviews.approve(caller, id, seen.revision);
  }

  @Route({
    ...ON_A_RESULT,
    method: 'POST',
    path: '/lab-results/:id/discard-amendment',
    summary: 'Go back to the version that the patient has.',
    body: seenRevisionSchema,
  })
  discard(
    @Caller() caller: Account,
    @Input('params') { id }: ResultParams,
    @Input('body') seen: Seen,
  ): Promise<Review> {
    return this.reviews.discardAmendment(caller, id, seen.revision);
  }

  @Route({
    ...ON_A_RESULT,
    method: 'POST',
    path: '/lab-results/:id/send-back',
    summary: 'Return an unreadable file to the patient with a reason.',
    body: sendBackSchema,
  })
  sendBack(
    @Caller() caller: Account,
    @Input('params') { id }: ResultParams,
    @Input('body') body: SendBack,
  ): Promise<Review> {
    return this.reviews.sendBack(caller, id, body);
  }

  @Route({
    ...ON_A_RESULT,
    method: 'GET',
    path: '/lab-results/:id/log',
    summary: 'Who opened, edited and approved a result, newest first.',
    reply: z.array(logEntrySchema),
  })
  log(@Caller() caller: Account, @Input('params') { id }: ResultParams): Promise<LogEntry[]> {
    return this.reviews.history(caller, id);
  }

  @Route({
    method: 'GET',
    path: '/lab-results/:id/pages/:page',
    access: 'reviewer',
    summary: 'A picture of one page of the original.',
    params: pageParams,
    reply: pictureSchema,
  })
  async page(@Caller() caller: Account, @Input('params') { id, page }: PageParams): Promise<Picture> {
    return this.pages.page(await this.reviews.admitToPage(caller, id, page), page);
  }

  @Route({
    method: 'GET',
    path: '/lab-results/:id/pages/:page/crops',
    access: 'reviewer',
    summary: 'The printed line of each row on a page, by row id.',
    params: pageParams,
    reply: cropsSchema,
  })
  async crops(@Caller() caller: Account, @Input('params') { id, page }: PageParams): Promise<Crops> {
    return this.pages.crops(await this.reviews.admitToPage(caller, id, page), page);
  }

  @Route({
    method: 'GET',
    path: '/lab-catalogue',
    access: 'reviewer',
    summary: 'Search the biomarker catalogue by name, abbreviation or code.',
    query: z.object({ q: z.string().max(200).default('') }),
    reply: z.array(catalogueChoiceSchema),
  })
  catalogue(@Input('query') { q }: { q: string }): CatalogueChoice[] {
    return searchCatalogue(q).map((entry) => ({
      code: entry.code,
      name: entry.name,
      panel: entry.panel,
      units: [...allowedUnits(entry)],
    }));
  }
}
