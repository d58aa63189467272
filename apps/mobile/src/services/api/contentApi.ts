import { type Content, type ContentKind, contentSchemas } from '@steadwell/domain/content';
import { z } from 'zod';

import { api } from './client';

export async function fetchContent<Kind extends ContentKind>(
  kind: Kind,
  include?: 'unpublished',
): Promise<Content[Kind][]> {
  const { data } = await api.get<unknown>(`/${kind}`, { params: { include } });
  return z
    .array(z.unknown())
    .parse(data)
    .map((entry) => contentSchemas[kind].parse(entry));
}

export async function putContent<Kind extends ContentKind>(
  kind: Kind,
  content: Content[Kind],
): Promise<void> {
  await api.put(`/${kind}/${content.id}`, content);
}
