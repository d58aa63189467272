import { promisify } from 'node:util';

import {
  BadRequestException,
  Injectable,
  PayloadTooLargeException,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import { MINUTE_MS } from '@steadwell/domain/time';
import { json, type Request, type Response } from 'express';
import pLimit, { type LimitFunction } from 'p-limit';

import { KB, MAX_BODY_BYTES, MAX_PUBLIC_BODY_BYTES, MB } from '../limits/limits';
import { routeOf, type ApiRequest } from './route';

const BODIES_AT_ONCE = 4;
const SILENCE_LIMIT_MS = MINUTE_MS;

function tooLarge(limitBytes: number): PayloadTooLargeException {
  const limit = limitBytes < MB ? `${limitBytes / KB} kB` : `${limitBytes / MB} MB`;
  return new PayloadTooLargeException(`This request is too large. The limit is ${limit}.`);
}

async function readJson(request: Request, response: Response, limit: number): Promise<void> {
  if (!request.socket.readable) throw new BadRequestException('The request broke off.');
  request.socket.setTimeout(SILENCE_LIMIT_MS);
  try {
    // Whatever its label says: a body that was passed over would look like an empty one, and succeed.
    await promisify(json({ limit, type: () => true }))(request, response);
  } catch (error) {
    if (error instanceof Error && error.name === 'PayloadTooLargeError') throw tooLarge(limit);
    throw new BadRequestException('The body is not valid JSON.');
  } finally {
    request.socket.setTimeout(0);
  }
}

/** Reads the body after the access check, so that a stranger can't make the server parse a large body. */
@Injectable()
export class JsonBodyGuard implements CanActivate {
  private readonly turnsByAccount = new Map<string, { readonly inTurn: LimitFunction; waiting: number }>();

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const { body, maxBodyBytes = MAX_BODY_BYTES } = routeOf(context);
    if (!body) return true;

    const request = context.switchToHttp().getRequest<ApiRequest>();
    const limit = request.account ? maxBodyBytes : MAX_PUBLIC_BODY_BYTES;
    if (Number(request.headers['content-length']) > limit) throw tooLarge(limit);
    const read = (): Promise<void> => readJson(request, context.switchToHttp().getResponse(), limit);
    await (request.account ? this.takeTurn(request.account.id, read) : read());
    return true;
  }

  /** An account's further bodies wait unread, which caps the memory that it can take. */
  private async takeTurn(accountId: string, read: () => Promise<void>): Promise<void> {
    const turns = this.turnsByAccount.get(accountId) ?? { inTurn: pLimit(BODIES_AT_ONCE), waiting: 0 };
    this.turnsByAccount.set(accountId, turns);
    turns.waiting += 1;
    try {
      await turns.inTurn(read);
    } finally {
      turns.waiting -= 1;
      if (turns.waiting === 0) this.turnsByAccount.delete(accountId);
    }
  }
}
