import {
  Catch,
  HttpException,
  HttpStatus,
  Logger,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import type { Response } from 'express';

import { EnvelopeError } from '../encryption/envelope';
import { codeOf, describeFailure, isDiskFull } from '../failures';
import { RateLimitException } from '../limits/rateLimits.service';

const SERVER_FAULTS_FROM = 500;
const logger = new Logger('Request');

/** Network errors, and PostgreSQL's classes for lost connections, deadlocks, lack of resources, shutdown and I/O. */
const OUTAGE_CODE = /^(ECONN\w+|EPIPE|ETIMEDOUT|E\w+UNREACH|ENOTFOUND|EAI_AGAIN|(08|40|53|57|58)\w{3})$/;
const OUTAGE_MESSAGE = /^connect |Connection terminated|trying to connect|not queryable|already released/;
const UNSTORABLE_VALUE_CODE = /^22\w{3}$/;
const MISSING_PARENT_CODE = '23503';

function isDatabaseOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const endsConnection = 'severity' in error && (error.severity === 'FATAL' || error.severity === 'PANIC');
  return endsConnection || OUTAGE_CODE.test(codeOf(error)) || OUTAGE_MESSAGE.test(error.message);
}

function explain(error: unknown): [message: string, status: HttpStatus] {
  if (isDiskFull(error)) {
    return ['The server has run out of space. Try again later.', HttpStatus.INSUFFICIENT_STORAGE];
  }
  if (isDatabaseOutage(error)) {
    return ['The server can’t reach its database. Try again in a moment.', HttpStatus.SERVICE_UNAVAILABLE];
  }
  if (error instanceof URIError || UNSTORABLE_VALUE_CODE.test(codeOf(error))) {
    return ['The request holds a character or a value that can’t be used.', HttpStatus.BAD_REQUEST];
  }
  if (error instanceof EnvelopeError) {
    return [
      'The server’s copy of this file is damaged. Add the file again.',
      HttpStatus.INTERNAL_SERVER_ERROR,
    ];
  }
  if (codeOf(error) === MISSING_PARENT_CODE) return ['This has just been deleted.', HttpStatus.NOT_FOUND];
  return ['Something went wrong on the server. Try again later.', HttpStatus.INTERNAL_SERVER_ERROR];
}

/** Gives every failure the same shape, with a message that a person can act on. */
export function sendFailure(error: unknown, response: Response): void {
  const refusal =
    error instanceof HttpException ? error : new HttpException(...explain(error), { cause: error });
  const statusCode = refusal.getStatus();
  if (statusCode >= SERVER_FAULTS_FROM)
    logger.error(`${refusal.message} (${describeFailure(refusal.cause)})`);
  if (response.headersSent) return void response.destroy();

  if (refusal instanceof RateLimitException) response.set('Retry-After', String(refusal.retryAfterSeconds));
  const details = refusal.getResponse();
  response
    .status(statusCode)
    .type('json')
    .json({ ...(typeof details === 'object' && details), statusCode, message: refusal.message });
}

@Catch()
export class ErrorsFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    sendFailure(error, host.switchToHttp().getResponse());
  }
}
