import { Readable } from 'node:stream';

import { StreamableFile } from '@nestjs/common';
import type { Response } from 'express';

import type { Bytes } from '../encryption/byteReader';
import { sendFailure } from './errors.filter';

/** A download that fails before its first byte is answered like any other failure; later, it is cut off. */
export function attachment(content: Bytes, type: string, length?: number): StreamableFile {
  const stream = Readable.from(content, { objectMode: false });
  return new StreamableFile(stream, { type, length, disposition: 'attachment' }).setErrorHandler(
    (error, response) => sendFailure(error, response as Response),
  );
}
