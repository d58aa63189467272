import { Controller, Get, Query, Res } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import {
  type QueueEntry,
  queueEntrySchema,
  type QueueSummary,
  queueSummarySchema,
  type WaitingTime,
  waitingTimeSchema,
} from '@steadwell/domain/labs';
import type { Response } from 'express';
import { z } from 'zod';

import { Caller, ReviewersOnly } from '../../auth/access';
import type { Account } from '../../auth/account';
import { type QueueQuery, queueQuerySchema, QueueService } from './queue.service';

@Controller()
export class QueueController {
  constructor(private readonly queue: QueueService) {}

  @Get('lab-results')
  @ReviewersOnly()
  @ApiOperation({
    summary: 'A page of waiting work, unopened urgent results or approved ones. X-Total-Count has the total.',
  })
  @ApiOkResponse({ standardSchema: z.array(queueEntrySchema) })
  async page(
    @Caller() caller: Account,
    @Query({ schema: queueQuerySchema }) query: QueueQuery,
    @Res({ passthrough: true }) response: Response,
  ): Promise<QueueEntry[]> {
    const { entries, total } = await this.queue.page(caller, query);
    response.setHeader('X-Total-Count', total);
    return entries;
  }

  @Get('lab-queue')
  @ReviewersOnly()
  @ApiOperation({ summary: 'The counts of the review queue, and a version that changes with it.' })
  @ApiOkResponse({ standardSchema: queueSummarySchema })
  summary(@Caller() caller: Account): Promise<QueueSummary> {
    return this.queue.summary(caller);
  }

  @Get('lab-queue/waiting-time')
  @ApiOperation({ summary: 'How long a review has usually taken of late.' })
  @ApiOkResponse({ standardSchema: waitingTimeSchema })
  waitingTime(): Promise<WaitingTime> {
    return this.queue.waitingTime();
  }
}
