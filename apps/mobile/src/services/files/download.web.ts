import { isAxiosError } from 'axios';

import { api } from '../api/client';
import { shareFile } from './share';

/** A refusal arrives as a blob too, and its sentence is inside. */
async function readRefusal(error: unknown): Promise<never> {
  const response = isAxiosError(error) ? error.response : undefined;
  if (response) response.data = await new Response(response.data).json().catch(() => null);
  throw error;
}

export async function shareDownload({
  name,
  mime,
  path,
}: {
  name: string;
  mime: string;
  path: string;
}): Promise<void> {
  const { data } = await api.get<Blob>(path, { responseType: 'blob', timeout: 0 }).catch(readRefusal);
  const uri = URL.createObjectURL(data);
  await shareFile({ name, mime, uri });
  URL.revokeObjectURL(uri);
}
