import { FILE_HEAD_BYTES } from '@steadwell/domain/api';

import type { LocalFile } from './fileStorage';

async function blobAt(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export async function inspectFile(uri: string): Promise<{ sizeBytes: number; head: Uint8Array }> {
  const blob = await blobAt(uri);
  return { sizeBytes: blob.size, head: new Uint8Array(await blob.slice(0, FILE_HEAD_BYTES).arrayBuffer()) };
}

export async function readBytes(uri: string): Promise<Uint8Array> {
  return new Uint8Array(await (await blobAt(uri)).arrayBuffer());
}

export async function formWith({ uri, name, mime }: LocalFile): Promise<FormData> {
  const form = new FormData();
  form.append('file', new File([await blobAt(uri)], name, { type: mime }));
  return form;
}
