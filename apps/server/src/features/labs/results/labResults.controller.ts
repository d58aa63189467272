import { Body, Controller, Delete, Get, HttpCode, HttpStatus, Param, Post, Put, Query } from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import {
  type LabReceipt,
  labReceiptSchema,
  type LabRequest,
  labRequestSchema,
  type LabResult,
  labResultSchema,
  type NewMessage,
  newMessageSchema,
  type Opening,
  openingSchema,
  type Review,
  reviewSchema,
  type SampleDateAnswer,
  sampleDateAnswerSchema,
  type TypedRequest,
  typedRequestSchema,
} from '@steadwell/domain/labs';
import { idSchema } from '@steadwell/domain/records';
import { z } from 'zod';

import { Caller } from '../../auth/access';
import type { Account } from '../../auth/account';
import { ReviewService } from '../review/review.service';
import { LabResultsService } from './labResults.service';
import { SubmissionsService } from './submissions.service';

const eitherViewSchema = z.union([labResultSchema, reviewSchema]);
const openQuerySchema = z.object({ ahead: z.stringbool().default(false) });

@Controller('lab-results')
export class LabResultsController {
  constructor(
    private readonly submissions: SubmissionsService,
    private readonly results: LabResultsService,
    private readonly reviews: ReviewService,
  ) {}

  @Post()
  @ApiOperation({
    summary: 'Send documents for interpretation. The same id or the same files give the same result.',
  })
  @ApiCreatedResponse({ standardSchema: labReceiptSchema })
  submit(
    @Caller() caller: Account,
    @Body({ schema: labRequestSchema }) request: LabRequest,
  ): Promise<LabReceipt> {
    return this.submissions.submitFiles(caller.id, request);
  }

  @Post('typed')
  @ApiOperation({ summary: 'Send typed or imported values of one sample for interpretation.' })
  @ApiCreatedResponse({ standardSchema: labReceiptSchema })
  submitValues(
    @Caller() caller: Account,
    @Body({ schema: typedRequestSchema }) request: TypedRequest,
  ): Promise<LabReceipt> {
    return this.submissions.submitValues(caller.id, request);
  }

  @Get(':id')
  @ApiOperation({
    summary:
      "A result's status, and its biomarkers once ready. A reviewer gets the draft of other people's results.",
  })
  @ApiOkResponse({ standardSchema: eitherViewSchema })
  async get(
    @Caller() caller: Account,
    @Param('id', { schema: idSchema }) id: string,
    @Query({ schema: openQuerySchema }) { ahead }: z.infer<typeof openQuerySchema>,
  ): Promise<LabResult | Review> {
    return (await this.results.find(caller.id, id)) ?? this.reviews.open(caller, id, ahead);
  }

  @Post(':id/messages')
  @HttpCode(HttpStatus.OK)
  @ApiOperation({ summary: "Add to a result's thread, as its patient or as a reviewer." })
  @ApiOkResponse({ standardSchema: eitherViewSchema })
  async write(
    @Caller() caller: Account,
    @Param('id', { schema: idSchema }) id: string,
    @Body({ schema: newMessageSchema }) message: NewMessage,
  ): Promise<LabResult | Review> {
    const isOwn = await this.results.isOwn(caller.id, id);
    return isOwn ? this.results.ask(caller.id, id, message) : this.reviews.write(caller, id, message);
  }

  @Put(':id/sample-date')
  @ApiOperation({ summary: 'Give the sample date of a result that is not approved yet.' })
  @ApiOkResponse({ standardSchema: labResultSchema })
  setSampleDate(
    @Caller() caller: Account,
    @Param('id', { schema: idSchema }) id: string,
    @Body({ schema: sampleDateAnswerSchema }) { sampleDate }: SampleDateAnswer,
  ): Promise<LabResult> {
    return this.results.setSampleDate(caller.id, id, sampleDate);
  }

  @Post(':id/opened')
  @HttpCode(HttpStatus.OK)
  @ApiOperation({ summary: 'Tell that an urgent result was opened, which ends its reminders.' })
  @ApiOkResponse({ standardSchema: labResultSchema })
  markOpened(
    @Caller() caller: Account,
    @Param('id', { schema: idSchema }) id: string,
    @Body({ schema: openingSchema }) { releasedAt }: Opening,
  ): Promise<LabResult> {
    return this.results.markOpened(caller.id, id, releasedAt);
  }

  @Post(':id/retry')
  @HttpCode(HttpStatus.OK)
  @ApiOperation({ summary: 'Read a failed result again, more thoroughly.' })
  @ApiOkResponse({ standardSchema: labResultSchema })
  retry(@Caller() caller: Account, @Param('id', { schema: idSchema }) id: string): Promise<LabResult> {
    return this.results.retry(caller.id, id);
  }

  @Delete(':id')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiOperation({ summary: 'Delete a result. Its documents stay.' })
  delete(@Caller() caller: Account, @Param('id', { schema: idSchema }) id: string): Promise<void> {
    return this.results.delete(caller.id, id);
  }
}
