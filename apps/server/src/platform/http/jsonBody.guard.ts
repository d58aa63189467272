import { promisify } from 'node:util';

import {
  BadRequestException,
  Injectable,
  PayloadTooLargeException,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { MINUTE_MS } from '@steadwell/domain/time';
import { json, type Request, type Response } from 'express';
import pLimit, { type LimitFunction } from 'p-limit';

import { KB, MAX_BODY_BYTES, MAX_PUBLIC_BODY_BYTES, MB } from '../limits/limits';

const BODIES_AT_ONCE = 4;
const SILENCE_LIMIT_MS = MINUTE_MS;
const METHODS_WITH_BODY = ['POST', 'PUT', 'PATCH'];

export const MaxBodyBytes = Reflector.createDecorator<number>();
/** For a route that reads its body itself. */
export const StreamsBody = Reflector.createDecorator<void, true>({ transform: () => true });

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

  constructor(private readonly reflector: Reflector) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = context.switchToHttp().getRequest<Request & { account?: { id: string } }>();
    const handler = context.getHandler();
    if (!METHODS_WITH_BODY.includes(request.method) || this.reflector.get(StreamsBody, handler)) return true;

    const maxBodyBytes = this.reflector.get(MaxBodyBytes, handler) ?? MAX_BODY_BYTES;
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
