import type { FileMime } from './files';

const EXTENSIONS: Readonly<Record<string, string>> = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/heic': 'heic',
} satisfies Record<FileMime, string>;

/** A name that every file system accepts, with the extension that viewers choose by. */
export function fileNameFor(title: string, mime: string): string {
  const stem = [...title.replace(/[\s\\/:*?"<>|%#[\]{}^`.]+/g, ' ')].slice(0, 60).join('').trim();
  return `${stem || 'Document'}.${EXTENSIONS[mime] ?? 'bin'}`;
}
