import { HttpException } from '@nestjs/common';
import { ERROR_STATUSES, type ErrorCode } from '@steadwell/domain/api';

/** A refusal with a code of its own. Nest's exceptions are answered with the general code of their status. */
export class ApiException extends HttpException {
  constructor(errorCode: ErrorCode, message: string, cause?: unknown) {
    super(message, ERROR_STATUSES[errorCode], { errorCode, cause });
  }
}
