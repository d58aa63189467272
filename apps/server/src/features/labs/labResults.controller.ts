import { Body, Controller, Delete, Get, HttpCode, HttpStatus, Param, Post } from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import {
  type LabReceipt,
  labReceiptSchema,
  type LabRequest,
  labRequestSchema,
  type LabResult,
  labResultSchema,
  type Review,
  reviewSchema,
} from '@steadwell/domain/labs';
import { idSchema } from '@steadwell/domain/records';
import { z } from 'zod';

import { Caller } from '../auth/access';
import type { Account } from '../auth/account';
import { LabResultsService } from './labResults.service';
import { ReviewService } from './review.service';

@Controller()
export class LabResultsController {
  constructor(
    private readonly results: LabResultsService,
    private readonly reviews: ReviewService,
  ) {}

  @Post('lab-results')
  @ApiOperation({
    summary: 'Send documents for interpretation. The same id or the same files give the same result.',
  })
  @ApiCreatedResponse({ standardSchema: labReceiptSchema })
  submit(
    @Caller() caller: Account,
    @Body({ schema: labRequestSchema }) request: LabRequest,
  ): Promise<LabReceipt> {
    return this.results.submit(caller.id, request);
  }

  @Get('lab-results/:id')
  @ApiOperation({
    summary:
      "A result's status, and its biomarkers once ready. A reviewer gets the draft of other people's results.",
  })
  @ApiOkResponse({ standardSchema: z.union([labResultSchema, reviewSchema]) })
  async get(
    @Caller() caller: Account,
    @Param('id', { schema: idSchema }) id: string,
  ): Promise<LabResult | Review> {
    return (await this.results.findOwn(caller.id, id)) ?? this.reviews.open(caller, id);
  }

  @Post('lab-results/:id/retry')
  @HttpCode(HttpStatus.OK)
  @ApiOperation({ summary: 'Read a failed result again, more thoroughly.' })
  @ApiOkResponse({ standardSchema: labResultSchema })
  retry(@Caller() caller: Account, @Param('id', { schema: idSchema }) id: string): Promise<LabResult> {
    return this.results.retry(caller.id, id);
  }

  @Delete('lab-results/:id')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiOperation({ summary: 'Delete a result. Its documents stay.' })
  delete(@Caller() caller: Account, @Param('id', { schema: idSchema }) id: string): Promise<void> {
    return this.results.delete(caller.id, id);
  }
}
