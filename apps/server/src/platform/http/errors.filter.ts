import { Catch, HttpException, Logger, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import { generalCodeOf, type ErrorCode } from '@steadwell/domain/api';
import type { Response } from 'express';

import { EnvelopeError } from '../encryption/envelope';
import { codeOf, describeFailure, isDiskFull } from '../failures';
import { RateLimitException } from '../limits/rateLimits.service';
import { ApiException } from './apiException';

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

function explain(error: unknown): [code: ErrorCode, message: string] {
  if (isDiskFull(error)) return ['server_full', 'The server has run out of space. Try again later.'];
  if (isDatabaseOutage(error)) {
    return ['database_down', 'The server can’t reach its database. Try again in a moment.'];
  }
  if (error instanceof URIError || UNSTORABLE_VALUE_CODE.test(codeOf(error))) {
    return ['invalid_request', 'The request holds a character or a value that can’t be used.'];
  }
  if (error instanceof EnvelopeError) {
    return ['file_damaged', 'The server’s copy of this file is damaged. Add the file again.'];
  }
  if (codeOf(error) === MISSING_PARENT_CODE) return ['not_found', 'This has just been deleted.'];
  return ['server_error', 'Something went wrong on the server. Try again later.'];
}

/** Gives every failure the same shape, with a message that a person can act on. */
export function sendFailure(error: unknown, response: Response): void {
  const refusal = error instanceof HttpException ? error : new ApiException(...explain(error), error);
  const statusCode = refusal.getStatus();
  if (statusCode >= SERVER_FAULTS_FROM)
    logger.error(`${refusal.message} (${describeFailure(refusal.cause)})`);
  if (response.headersSent) return void response.destroy();

  if (refusal instanceof RateLimitException) response.set('Retry-After', String(refusal.retryAfterSeconds));
  const details = refusal.getResponse();
  const code = refusal.errorCode ?? generalCodeOf(statusCode);
  response
    .status(statusCode)
    .type('json')
    .json({ ...(typeof details === 'object' && details), statusCode, code, message: refusal.message });
}

@Catch()
export class ErrorsFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    sendFailure(error, host.switchToHttp().getResponse());
  }
}
