import { promisify } from 'node:util';

import {
  BadRequestException,
  Injectable,
  PayloadTooLargeException,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
} from '@nestjs/common';
import { json, type Request, type Response } from 'express';
import type { Observable } from 'rxjs';

import { KB, MAX_BODY_BYTES, MAX_PUBLIC_BODY_BYTES, MB } from '../limits/limits';
import { routeOf } from './route';

function tooLarge(limitBytes: number): PayloadTooLargeException {
  const limit = limitBytes < MB ? `${limitBytes / KB} kB` : `${limitBytes / MB} MB`;
  return new PayloadTooLargeException(`This request is too large. The limit is ${limit}.`);
}

async function readJson(request: Request, response: Response, limit: number): Promise<void> {
  if (Number(request.headers['content-length']) > limit) throw tooLarge(limit);
  try {
    await promisify(json({ limit }))(request, response);
  } catch (error) {
    if (error instanceof Error && error.name === 'PayloadTooLargeError') throw tooLarge(limit);
    throw new BadRequestException('The body is not valid JSON.');
  }
}

/** Interceptors run after the guard, so that a stranger can't make the server parse a large body. */
@Injectable()
export class JsonBodyInterceptor implements NestInterceptor {
  async intercept(context: ExecutionContext, next: CallHandler): Promise<Observable<unknown>> {
    const { body, access, maxBodyBytes } = routeOf(context);
    if (body) {
      const http = context.switchToHttp();
      const usualLimit = access === 'public' ? MAX_PUBLIC_BODY_BYTES : MAX_BODY_BYTES;
      await readJson(http.getRequest(), http.getResponse(), maxBodyBytes ?? usualLimit);
    }
    return next.handle();
  }
}
