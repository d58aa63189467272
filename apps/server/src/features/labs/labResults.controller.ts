import { Controller } from '@nestjs/common';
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

import type { Account } from '../auth/account';
import { Caller, Input, Route } from '../../platform/http/route';
import { LabResultsService } from './labResults.service';
import { ReviewService } from './review.service';

export const resultParams = z.object({ id: idSchema });
export type ResultParams = z.infer<typeof resultParams>;

@Controller()
export class LabResultsController {
  constructor(
    private readonly results: LabResultsService,
    private readonly reviews: ReviewService,
  ) {}

  @Route({
    method: 'POST',
    path: '/lab-results',
    access: 'account',
    summary: 'Send documents for interpretation. The same id or the same files give the same result.',
    body: labRequestSchema,
    reply: labReceiptSchema,
    status: 201,
  })
  submit(@Caller() caller: Account, @Input('body') request: LabRequest): Promise<LabReceipt> {
    return this.results.submit(caller.id, request);
  }

  @Route({
    method: 'GET',
    path: '/lab-results/:id',
    access: 'account',
    summary:
      "A result's status, and its biomarkers once ready. A reviewer gets the draft of other people's results.",
    params: resultParams,
    reply: z.union([labResultSchema, reviewSchema]),
  })
  async get(@Caller() caller: Account, @Input('params') { id }: ResultParams): Promise<LabResult | Review> {
    return (await this.results.findOwn(caller.id, id)) ?? this.reviews.open(caller, id);
  }

  @Route({
    method: 'POST',
    path: '/lab-results/:id/retry',
    access: 'account',
    summary: 'Read a failed result again, more thoroughly.',
    params: resultParams,
    reply: labResultSchema,
  })
  retry(@Caller() caller: Account, @Input('params') { id }: ResultParams): Promise<LabResult> {
    return this.results.retry(caller.id, id);
  }

  @Route({
    method: 'DELETE',
    path: '/lab-results/:id',
    access: 'account',
    summary: 'Delete a result. Its documents stay.',
    params: resultParams,
  })
  delete(@Caller() caller: Account, @Input('params') { id }: ResultParams): Promise<void> {
    return this.results.delete(caller.id, id);
  }
}
