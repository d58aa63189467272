import type { FileMime } from './files';

/** How much of a file's beginning `mimeOfContent` looks at. */
export const FILE_HEAD_BYTES = 1024;

const SIGNATURES: readonly (readonly [FileMime, (head: string) => boolean])[] = [
  ['image/jpeg', (head): boolean => head.startsWith('\xff\xd8\xff')],
  ['image/png', (head): boolean => head.startsWith('\x89PNG\r\n\x1a\n')],
  ['image/heic', hasHeicBrand],
  // Some portals put a byte order mark or blank lines first, which PDF readers accept.
  ['application/pdf', (head): boolean => /^(\xef\xbb\xbf)?\s*%PDF-/.test(head)],
];

/** AVIF and video share the container, and differ in the brands that its first box lists. */
function hasHeicBrand(head: string): boolean {
  const brands = head.slice(8, head.charCodeAt(3));
  return head.startsWith('ftyp', 4) && /hei[cxms]|hev[cxms]/.test(brands);
}

/** Goes by content alone, since phones hand over HEIC pictures named and labelled as JPEG. */
export function mimeOfContent(bytes: Uint8Array): FileMime | null {
  const head = String.fromCharCode(...bytes.subarray(0, FILE_HEAD_BYTES));
  return SIGNATURES.find(([, matches]) => matches(head))?.[0] ?? null;
}
