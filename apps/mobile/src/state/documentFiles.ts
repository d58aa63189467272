import { fileNameFor } from '@steadwell/domain/api';

import { cachedOriginal, cachedUri, type RemoteFile } from '@/services/files/fileCache';
import { drawableHeicUri } from '@/services/files/heic';
import { shareFile } from '@/services/files/share';
import { queuedCopyUri } from '@/services/files/uploadQueue';

import { currentAccount } from './sessionStore';

/** A local URI of the document's file, in a form that this device can draw. Any copy that is here serves. */
export async function viewableFileUri(document: RemoteFile & { readonly id: string }): Promise<string> {
  const { signal } = currentAccount();
  const local = (await cachedOriginal(document))?.uri ?? (await queuedCopyUri(document));
  if (document.mime !== 'image/heic') return local ?? cachedUri(document, 'original', signal);
  return (local && (await drawableHeicUri(local))) ?? cachedUri(document, 'jpeg', signal);
}

export async function shareDocument(document: RemoteFile & { readonly title: string }): Promise<void> {
  const uri = await cachedUri(document, 'original', currentAccount().signal);
  await shareFile({ uri, mime: document.mime, name: fileNameFor(document.title, document.mime) });
}
