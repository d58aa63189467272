import { NotFoundException } from '@nestjs/common';

import { EnvelopeError } from '../../platform/encryption/envelope';

/** Missing from the store or damaged, as against out of reach for now. */
export function isLostFile(error: unknown): boolean {
  return error instanceof EnvelopeError || error instanceof NotFoundException;
}
