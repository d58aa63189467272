import type { IncomingMessage } from 'node:http';
import { finished, type Readable } from 'node:stream';

import { BadRequestException, PayloadTooLargeException } from '@nestjs/common';
import { FILE_TOO_LARGE, MAX_FILE_BYTES } from '@steadwell/domain/api';
import busboy, { type Busboy } from 'busboy';

import { KB } from '../../platform/limits/limits';

export const FILE_FIELD = 'file';
const MAX_FORM_BYTES = MAX_FILE_BYTES + 64 * KB;

function filePartOf(form: Busboy): Promise<Readable> {
  return new Promise((resolve, reject) => {
    form.on('error', reject).on('close', reject);
    form.on('file', (name, content) => {
      content.on('error', reject);
      if (name === FILE_FIELD) resolve(content);
      else content.resume();
    });
  });
}

/** The content of a multipart request's file, as it arrives. */
export async function* uploadedBytes(request: IncomingMessage): AsyncGenerator<Uint8Array> {
  const tooLarge = new PayloadTooLargeException(FILE_TOO_LARGE);
  if (Number(request.headers['content-length']) > MAX_FORM_BYTES) throw tooLarge;
  try {
    const form = busboy({ headers: request.headers, limits: { fields: 0 } });
    const file = filePartOf(form);
    let receivedBytes = 0;
    request.on('data', (chunk: Buffer) => {
      receivedBytes += chunk.length;
      if (receivedBytes > MAX_FORM_BYTES) form.destroy(tooLarge);
    });
    finished(request, (error) => error && form.destroy(error));
    request.pipe(form);
    yield* await file;
  } catch (error) {
    if (error === tooLarge) throw tooLarge;
    throw new BadRequestException(`Send the whole file as the multipart field "${FILE_FIELD}".`);
  } finally {
    // The rest is read and dropped. Closing the connection instead would hide a refusal from the sender.
    request.unpipe().resume();
  }
}
