import { UnreadableFileError } from './errors';

export type PictureKind = 'jpeg' | 'png' | 'heic';

/** PDF readers accept a header anywhere in the first kilobyte, and some portals put a blank line first. */
const PDF_HEADER_BYTES = 1024;

const PICTURE_KINDS: Readonly<Record<string, PictureKind>> = {
  'image/jpeg': 'jpeg',
  'image/png': 'png',
  'image/apng': 'png',
  'image/heic': 'heic',
  'image/heif': 'heic',
  'image/heic-sequence': 'heic',
  'image/heif-sequence': 'heic',
};

/** Goes by content alone: phones hand over HEIC pictures named and labelled as JPEG. */
export async function fileKindOf(bytes: Uint8Array): Promise<PictureKind | 'pdf'> {
  if (bytes.length === 0) throw new UnreadableFileError('empty');
  if (Buffer.from(bytes.subarray(0, PDF_HEADER_BYTES)).includes('%PDF-')) return 'pdf';

  const { fileTypeFromBuffer } = await import('file-type');
  const type = await fileTypeFromBuffer(bytes);
  const kind = type && PICTURE_KINDS[type.mime];
  if (!kind) throw new UnreadableFileError('unsupported');
  return kind;
}
