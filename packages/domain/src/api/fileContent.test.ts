import { expect, it } from 'vitest';

import { mimeOfContent } from './fileContent';

const bytesOf = (text: string) => Uint8Array.from(text, (character) => character.charCodeAt(0));

it.each([
  ['a PDF', '%PDF-1.7\n', 'application/pdf'],
  ['a PDF after a byte order mark and a blank line', '\xef\xbb\xbf\r\n%PDF-1.4', 'application/pdf'],
  ['a JPEG', '\xff\xd8\xff\xe1', 'image/jpeg'],
  ['a PNG', '\x89PNG\r\n\x1a\n', 'image/png'],
  ["an iPhone's HEIC", '\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'image/heic'],
  ['a HEIC that names its brand last', '\0\0\0\x18ftypmif1\0\0\0\0mif1heic', 'image/heic'],
])('recognises %s', (_, content, mime) => {
  expect(mimeOfContent(bytesOf(content))).toBe(mime);
});

it.each([
  ['nothing', ''],
  ['an AVIF', '\0\0\0\x18ftypavif\0\0\0\0mif1miaf'],
  ['a video', '\0\0\0\x14ftypqt  \0\0\0\0qt  hevc'],
  ['a GIF', 'GIF89a'],
  ['a web page that mentions a PDF', '<html><!-- %PDF-1.7 -->'],
])('refuses %s', (_, content) => {
  expect(mimeOfContent(bytesOf(content))).toBeNull();
});
