import { Body, Controller, Get, HttpCode, HttpStatus, Param, Post } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import {
  type BatchApproval,
  batchApprovalSchema,
  type BatchReview,
  batchReviewSchema,
} from '@steadwell/domain/labs';
import { idSchema } from '@steadwell/domain/records';

import { Caller, ReviewersOnly } from '../../auth/access';
import type { Account } from '../../auth/account';
import { BatchReviewService } from './batchReview.service';

@Controller('lab-batches/:id')
@ReviewersOnly()
export class BatchReviewController {
  constructor(private readonly batches: BatchReviewService) {}

  @Get()
  @ApiOperation({ summary: 'The drafts of the reports that a patient sent together.' })
  @ApiOkResponse({ standardSchema: batchReviewSchema })
  open(@Caller() caller: Account, @Param('id', { schema: idSchema }) id: string): Promise<BatchReview> {
    return this.batches.open(caller, id);
  }

  @Post('approve')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiOperation({ summary: 'Release all waiting reports of a batch, or none.' })
  approve(
    @Caller() caller: Account,
    @Param('id', { schema: idSchema }) id: string,
    @Body({ schema: batchApprovalSchema }) approval: BatchApproval,
  ): Promise<void> {
    return this.batches.approve(caller, id, approval);
  }
}
