import { cachedUri, type RemoteFile } from '@/services/files/fileCache';
import { fileNameFor } from '@/services/files/fileName';
import { shareFile } from '@/services/files/share';

import { currentAccount } from './sessionStore';

/** A local URI of the file in a form that every device can draw. */
export async function viewableFileUri(file: RemoteFile): Promise<string> {
  return cachedUri(file, file.mime === 'image/heic' ? 'jpeg' : 'original', currentAccount().signal);
}

export async function shareDocument(document: RemoteFile & { readonly title: string }): Promise<void> {
  const uri = await cachedUri(document, 'original', currentAccount().signal);
  await shareFile({ uri, mime: document.mime, name: fileNameFor(document.title, document.mime) });
}
