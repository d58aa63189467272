import { FILE_HEAD_BYTES } from '@steadwell/domain/api';
import { File, FileMode } from 'expo-file-system';

import type { LocalFile } from './fileStorage';

declare global {
  interface FormData {
    /** React Native streams such a part from the disk. Android refuses one without a type. */
    append(name: string, part: { uri: string; name: string; type: string }): void;
  }
}

export async function inspectFile(uri: string): Promise<{ sizeBytes: number; head: Uint8Array }> {
  const file = new File(uri);
  const handle = file.open(FileMode.ReadOnly);
  try {
    return { sizeBytes: file.size, head: handle.readBytes(FILE_HEAD_BYTES) };
  } finally {
    handle.close();
  }
}

export function readBytes(uri: string): Promise<Uint8Array> {
  return new File(uri).bytes();
}

export async function formWith({ uri, name, mime }: LocalFile): Promise<FormData> {
  const form = new FormData();
  form.append('file', { uri, name, type: mime });
  return form;
}
