import { Directory, File, Paths } from 'expo-file-system';
import { clearSharedPayloads, getResolvedSharedPayloadsAsync, getSharedPayloads } from 'expo-sharing';
import { z } from 'zod';

import { AppError } from '@/core/errors';
import { newId } from '@/core/ids';

import { INCOMING_FOLDER } from './deviceFolders';

const NOT_A_FILE = 'That was a link or text. Open the report first, then share the PDF or photo itself.';
const NOT_HANDED_OVER =
  'The other app did not hand the file over. Save it to your phone, then add it from there.';

const filesSchema = z.array(z.object({ uri: z.string(), name: z.string().nullish() }));
type Files = z.infer<typeof filesSchema>;

function fileInCache(name: string): File {
  const folder = new Directory(Paths.cache, INCOMING_FOLDER);
  folder.create({ idempotent: true, intermediates: true });
  return new File(folder, name);
}

function pagesNote(): File {
  return fileInCache('earlier-pages.json');
}

export function noteEarlierPages(pages: Readonly<Files>): void {
  pagesNote().write(JSON.stringify(pages));
}

export async function takeEarlierPages(): Promise<Files> {
  const note = pagesNote();
  if (!note.exists) return [];
  const pages = filesSchema.parse(JSON.parse(await note.text()));
  note.delete();
  return pages;
}

/** The library offers a share until it is cleared, and clearing deletes its copies, so we make our own. */
export async function takeSharedFiles(): Promise<Files> {
  const payloads = getSharedPayloads();
  if (payloads.length === 0) return [];
  try {
    // Resolving a link would fetch it.
    if (payloads.some(({ shareType }) => shareType === 'url')) throw new AppError(NOT_A_FILE);
    const files: Files = [];
    for (const { contentUri, originalName, shareType } of await getResolvedSharedPayloadsAsync()) {
      if (shareType === 'text') continue;
      if (!contentUri || !new File(contentUri).exists) throw new AppError(NOT_HANDED_OVER);
      const copy = fileInCache(newId());
      await new File(contentUri).copy(copy);
      files.push({ uri: copy.uri, name: originalName });
    }
    if (files.length === 0) throw new AppError(NOT_A_FILE);
    return files;
  } finally {
    clearSharedPayloads();
  }
}
