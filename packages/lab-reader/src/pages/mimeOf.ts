import { type FileMime, mimeOfContent } from '@steadwell/domain/api';

import { UnreadableFileError } from './errors';

export function mimeOf(bytes: Uint8Array): FileMime {
  const mime = mimeOfContent(bytes);
  if (!mime) throw new UnreadableFileError(bytes.length === 0 ? 'empty' : 'unsupported');
  return mime;
}
