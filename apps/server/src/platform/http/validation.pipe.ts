import {
  BadRequestException,
  Injectable,
  NotFoundException,
  StandardSchemaValidationPipe,
  type ArgumentMetadata,
} from '@nestjs/common';
import { describeProblem } from '@steadwell/domain/api';

@Injectable()
export class ValidationPipe extends StandardSchemaValidationPipe {
  constructor() {
    super({ exceptionFactory: (issues) => new BadRequestException(describeProblem({ issues })) });
  }

  /** An absent body counts as an empty one, and a malformed id is answered like someone else's. */
  override async transform<Value>(value: Value, metadata: ArgumentMetadata): Promise<Value> {
    try {
      return await super.transform(metadata.type === 'body' ? (value ?? ({} as Value)) : value, metadata);
    } catch (error) {
      throw metadata.type === 'param' ? new NotFoundException('There is nothing at this address.') : error;
    }
  }

  /** zod copies no `__proto__`, and a walk over a body of millions of objects would take hundreds of megabytes. */
  protected override stripProtoKeys(): void {}
}
