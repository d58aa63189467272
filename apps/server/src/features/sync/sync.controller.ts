import { Controller, Header, PayloadTooLargeException } from '@nestjs/common';
import {
  currentQuerySchema,
  type CurrentReply,
  currentReplySchema,
  MAX_PUSH_BYTES,
  MAX_PUSH_RECORDS,
  pullReplySchema,
  pushReplySchema,
  pushRequestSchema,
  type PushReply,
} from '@steadwell/domain/api';
import { RECORD_KINDS, type RecordKind } from '@steadwell/domain/records';
import { z } from 'zod';

import type { Account } from '../auth/account';
import { Caller, Input, Route } from '../../platform/http/route';
import { cursorSchema, PullService } from './pull.service';
import { PushService } from './push.service';

@Controller()
export class SyncController {
  constructor(
    private readonly pushes: PushService,
    private readonly pulls: PullService,
  ) {}

  @Route({
    method: 'PUT',
    path: '/sync/:record',
    access: 'account',
    summary: 'Send records of one kind, each as the schema of that name or as a tombstone',
    params: z.object({ record: z.enum(RECORD_KINDS) }),
    body: pushRequestSchema,
    maxBodyBytes: MAX_PUSH_BYTES,
    reply: pushReplySchema,
  })
  async push(
    @Caller() caller: Account,
    @Input('params') { record }: { record: RecordKind },
    @Input('body') { records }: { records: unknown[] },
  ): Promise<PushReply> {
    if (records.length > MAX_PUSH_RECORDS) {
      throw new PayloadTooLargeException(`Send at most ${MAX_PUSH_RECORDS} records at a time.`);
    }
    return { results: await this.pushes.push(caller.id, record, records) };
  }

  @Route({
    method: 'GET',
    path: '/sync',
    access: 'account',
    summary: 'Fetch what has changed since a cursor',
    query: z.object({ cursor: cursorSchema.optional() }),
    reply: pullReplySchema,
  })
  @Header('Content-Type', 'application/json')
  pull(@Caller() caller: Account, @Input('query') { cursor }: { cursor?: string }): Promise<string> {
    return this.pulls.pull(caller.id, cursor);
  }

  @Route({
    method: 'GET',
    path: '/sync/current',
    access: 'account',
    summary: 'Fetch the plan and its recent actions, ahead of a first pull',
    query: currentQuerySchema,
    reply: currentReplySchema,
  })
  current(@Caller() caller: Account, @Input('query') { since }: { since: string }): Promise<CurrentReply> {
    return this.pulls.current(caller.id, since);
  }
}
