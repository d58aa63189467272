import { Body, Controller, Delete, Get, HttpCode, HttpStatus, Param, Patch, Post, Put } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import {
  type Closing,
  closingSchema,
  type LogEntry,
  logEntrySchema,
  type Presence,
  presenceSchema,
  type Review,
  type ReviewChange,
  reviewChangeSchema,
  reviewSchema,
  type SeenRevision,
  seenRevisionSchema,
  type SendBack,
  sendBackSchema,
} from '@steadwell/domain/labs';
import { idSchema } from '@steadwell/domain/records';
import { z } from 'zod';

import { Caller, ReviewersOnly } from '../../auth/access';
import type { Account } from '../../auth/account';
import { ReviewService } from './review.service';
import { ReviewAccessService } from './reviewAccess.service';

@Controller('lab-results/:id')
@ReviewersOnly()
export class ReviewController {
  constructor(
    private readonly reviews: ReviewService,
    private readonly access: ReviewAccessService,
  ) {}

  @Patch()
  @ApiOperation({ summary: 'Edit the draft. On a ready result this starts an amendment.' })
  @ApiOkResponse({ standardSchema: reviewSchema })
  edit(
    @Caller() caller: Account,
    @Param('id', { schema: idSchema }) id: string,
    @Body({ schema: reviewChangeSchema }) change: ReviewChange,
  ): Promise<Review> {
    return this.reviews.edit(caller, id, change);
  }

  @Post('approve')
  @HttpCode(HttpStatus.OK)
  @ApiOperation({ summary: 'Release the draft or the amendment to the patient, once no doubt is left.' })
  @ApiOkResponse({ standardSchema: reviewSchema })
  approve(
    @Caller() caller: Account,
    @Param('id', { schema: idSchema }) id: string,
    @Body({ schema: seenRevisionSchema }) { revision }: SeenRevision,
  ): Promise<Review> {
    return this.reviews.approve(caller, id, revision);
  }

  @Post('discard-amendment')
  @HttpCode(HttpStatus.OK)
  @ApiOperation({ summary: 'Go back to the version that the patient has.' })
  @ApiOkResponse({ standardSchema: reviewSchema })
  discard(
    @Caller() caller: Account,
    @Param('id', { schema: idSchema }) id: string,
    @Body({ schema: seenRevisionSchema }) { revision }: SeenRevision,
  ): Promise<Review> {
    return this.reviews.discardAmendment(caller, id, revision);
  }

  @Post('send-back')
  @HttpCode(HttpStatus.OK)
  @ApiOperation({ summary: 'Return a file to the patient with a reason, and ask for another.' })
  @ApiOkResponse({ standardSchema: reviewSchema })
  sendBack(
    @Caller() caller: Account,
    @Param('id', { schema: idSchema }) id: string,
    @Body({ schema: sendBackSchema }) body: SendBack,
  ): Promise<Review> {
    return this.reviews.sendBack(caller, id, body);
  }

  @Post('close')
  @HttpCode(HttpStatus.OK)
  @ApiOperation({
    summary: 'Take a message that needs no answer, or a patient who was reached, off the queue.',
  })
  @ApiOkResponse({ standardSchema: reviewSchema })
  close(
    @Caller() caller: Account,
    @Param('id', { schema: idSchema }) id: string,
    @Body({ schema: closingSchema }) { messagesSeen }: Closing,
  ): Promise<Review> {
    return this.reviews.close(caller, id, messagesSeen);
  }

  @Put('presence')
  @ApiOperation({ summary: 'Tell colleagues that this result is still on screen.' })
  @ApiOkResponse({ standardSchema: presenceSchema })
  stay(@Caller() caller: Account, @Param('id', { schema: idSchema }) id: string): Promise<Presence> {
    return this.access.stay(caller, id);
  }

  @Delete('presence')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiOperation({ summary: 'Tell colleagues that it no longer is.' })
  leave(@Caller() caller: Account, @Param('id', { schema: idSchema }) id: string): Promise<void> {
    return this.access.leave(caller, id);
  }

  @Get('log')
  @ApiOperation({ summary: 'Who opened, edited and approved a result, newest first.' })
  @ApiOkResponse({ standardSchema: z.array(logEntrySchema) })
  log(@Caller() caller: Account, @Param('id', { schema: idSchema }) id: string): Promise<LogEntry[]> {
    return this.access.history(caller, id);
  }
}
