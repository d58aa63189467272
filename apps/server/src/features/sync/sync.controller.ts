import { Body, Controller, Get, Param, PayloadTooLargeException, Put, Query } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import {
  currentQuerySchema,
  currentReplySchema,
  MAX_PUSH_BYTES,
  MAX_PUSH_RECORDS,
  pullReplySchema,
  pushReplySchema,
  pushRequestSchema,
  type CurrentReply,
  type PullReply,
  type PushReply,
} from '@steadwell/domain/api';
import { RECORD_KINDS, type CalendarDate, type RecordKind } from '@steadwell/domain/records';
import { z } from 'zod';

import { MaxBodyBytes } from '../../platform/http/jsonBody.guard';
import { Caller } from '../auth/access';
import type { Account } from '../auth/account';
import { PullService } from './pull.service';
import { PushService } from './push.service';

const pullQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^([0-9a-f]{16}\.\d{1,15})?$/, 'Send back the cursor of the last pull, or none.')
    .optional(),
});

@Controller('sync')
export class SyncController {
  constructor(
    private readonly pushes: PushService,
    private readonly pulls: PullService,
  ) {}

  @Put(':record')
  @MaxBodyBytes(MAX_PUSH_BYTES)
  @ApiOperation({ summary: 'Send records of one kind, each as the schema of that name or as a tombstone' })
  @ApiOkResponse({ standardSchema: pushReplySchema })
  async push(
    @Caller() caller: Account,
    @Param('record', { schema: z.enum(RECORD_KINDS) }) record: RecordKind,
    @Body({ schema: pushRequestSchema }) { records }: { records: unknown[] },
  ): Promise<PushReply> {
    if (records.length > MAX_PUSH_RECORDS) {
      throw new PayloadTooLargeException(`Send at most ${MAX_PUSH_RECORDS} records at a time.`);
    }
    return { results: await this.pushes.push(caller.id, record, records) };
  }

  @Get()
  @ApiOperation({ summary: 'Fetch what has changed since a cursor' })
  @ApiOkResponse({ standardSchema: pullReplySchema })
  pull(
    @Caller() caller: Account,
    @Query({ schema: pullQuerySchema }) { cursor }: { cursor?: string },
  ): Promise<PullReply> {
    return this.pulls.pull(caller.id, cursor);
  }

  @Get('current')
  @ApiOperation({ summary: 'Fetch what Today needs, ahead of a first pull' })
  @ApiOkResponse({ standardSchema: currentReplySchema })
  current(
    @Caller() caller: Account,
    @Query({ schema: currentQuerySchema }) { since }: { since: CalendarDate },
  ): Promise<CurrentReply> {
    return this.pulls.current(caller.id, since);
  }
}
