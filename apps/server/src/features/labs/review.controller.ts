import { Body, Controller, Get, HttpCode, HttpStatus, Param, Patch, Post, Query } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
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
import { idSchema } from '@steadwell/domain/records';
import { allowedUnits, searchCatalogue } from '@steadwell/catalogue/biomarkers';
import { DataSource } from 'typeorm';
import { z } from 'zod';

import { Caller, ReviewersOnly } from '../auth/access';
import type { Account } from '../auth/account';
import { PagesService } from './pages.service';
import { listQueue, type QueueQuery, queueQuerySchema } from './queue';
import { ReviewService } from './review.service';

const pageParams = z.object({ id: idSchema, page: z.coerce.number().int().min(1).max(1000) });
type PageParams = z.infer<typeof pageParams>;
type Seen = z.infer<typeof seenRevisionSchema>;

@Controller()
@ReviewersOnly()
export class ReviewController {
  constructor(
    private readonly dataSource: DataSource,
    private readonly reviews: ReviewService,
    private readonly pages: PagesService,
  ) {}

  @Get('lab-results')
  @ApiOperation({
    summary:
      'The review queue, with critical values first and then the oldest; or the latest approved results.',
  })
  @ApiOkResponse({ standardSchema: z.array(queueEntrySchema) })
  queue(
    @Caller() caller: Account,
    @Query({ schema: queueQuerySchema }) query: QueueQuery,
  ): Promise<QueueEntry[]> {
    return listQueue(this.dataSource.manager, caller.id, query);
  }

  @Patch('lab-results/:id')
  @ApiOperation({ summary: 'Edit the draft. On a ready result this starts an amendment.' })
  @ApiOkResponse({ standardSchema: reviewSchema })
  edit(
    @Caller() caller: Account,
    @Param('id', { schema: idSchema }) id: string,
    @Body({ schema: reviewChangeSchema }) change: ReviewChange,
  ): Promise<Review> {
    return this.reviews.edit(caller, id, change);
  }

  @Post('lab-results/:id/approve')
  @HttpCode(HttpStatus.OK)
  @ApiOperation({ summary: 'Release the draft or the amendment to the patient.' })
  @ApiOkResponse({ standardSchema: reviewSchema })
  approve(
    @Caller() caller: Account,
    @Param('id', { schema: idSchema }) id: string,
    @Body({ schema: seenRevisionSchema }) seen: Seen,
  ): Promise<Review> {
    return this.reviews.approve(caller, id, seen.revision);
  }

  @Post('lab-results/:id/discard-amendment')
  @HttpCode(HttpStatus.OK)
  @ApiOperation({ summary: 'Go back to the version that the patient has.' })
  @ApiOkResponse({ standardSchema: reviewSchema })
  discard(
    @Caller() caller: Account,
    @Param('id', { schema: idSchema }) id: string,
    @Body({ schema: seenRevisionSchema }) seen: Seen,
  ): Promise<Review> {
    return this.reviews.discardAmendment(caller, id, seen.revision);
  }

  @Post('lab-results/:id/send-back')
  @HttpCode(HttpStatus.OK)
  @ApiOperation({ summary: 'Return an unreadable file to the patient with a reason.' })
  @ApiOkResponse({ standardSchema: reviewSchema })
  sendBack(
    @Caller() caller: Account,
    @Param('id', { schema: idSchema }) id: string,
    @Body({ schema: sendBackSchema }) body: SendBack,
  ): Promise<Review> {
    return this.reviews.sendBack(caller, id, body);
  }

  @Get('lab-results/:id/log')
  @ApiOperation({ summary: 'Who opened, edited and approved a result, newest first.' })
  @ApiOkResponse({ standardSchema: z.array(logEntrySchema) })
  log(@Caller() caller: Account, @Param('id', { schema: idSchema }) id: string): Promise<LogEntry[]> {
    return this.reviews.history(caller, id);
  }

  @Get('lab-results/:id/pages/:page')
  @ApiOperation({ summary: 'A picture of one page of the original.' })
  @ApiOkResponse({ standardSchema: pictureSchema })
  async page(
    @Caller() caller: Account,
    @Param({ schema: pageParams }) { id, page }: PageParams,
  ): Promise<Picture> {
    return this.pages.page(await this.reviews.admitToPage(caller, id, page), page);
  }

  @Get('lab-results/:id/pages/:page/crops')
  @ApiOperation({ summary: 'The printed line of each row on a page, by row id.' })
  @ApiOkResponse({ standardSchema: cropsSchema })
  async crops(
    @Caller() caller: Account,
    @Param({ schema: pageParams }) { id, page }: PageParams,
  ): Promise<Crops> {
    return this.pages.crops(await this.reviews.admitToPage(caller, id, page), page);
  }

  @Get('lab-catalogue')
  @ApiOperation({ summary: 'Search the biomarker catalogue by name, abbreviation or code.' })
  @ApiOkResponse({ standardSchema: z.array(catalogueChoiceSchema) })
  catalogue(
    @Query({ schema: z.object({ q: z.string().max(200).default('') }) }) { q }: { q: string },
  ): CatalogueChoice[] {
    return searchCatalogue(q).map((entry) => ({
      code: entry.code,
      name: entry.name,
      panel: entry.panel,
      units: [...allowedUnits(entry)],
    }));
  }
}
