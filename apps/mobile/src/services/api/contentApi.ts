import { type Content, type ContentKind, contentSchemas } from '@steadwell/domain/content';
import { type Timestamp, timestampSchema } from '@steadwell/domain/records';
import { z } from 'zod';

import { api } from './client';

/** Null for a starter that nobody has saved yet. */
const stampSchema = z.object({ updatedAt: timestampSchema.nullable().default(null) });
export type Stamped<Item> = Item & z.infer<typeof stampSchema>;

export async function fetchContent<Kind extends ContentKind>(
  kind: Kind,
  include?: 'unpublished',
): Promise<Stamped<Content[Kind]>[]> {
  const { data } = await api.get<unknown>(`/${kind}`, { params: { include } });
  return z
    .array(z.unknown())
    .parse(data)
    .map((entry) => ({ ...contentSchemas[kind].parse(entry), ...stampSchema.parse(entry) }));
}

export type ContentEdit<Kind extends ContentKind> = Omit<Content[Kind], 'id'> & {
  baseUpdatedAt: Timestamp | null;
};

export async function putContent<Kind extends ContentKind>(
  kind: Kind,
  id: string,
  content: ContentEdit<Kind>,
): Promise<void> {
  await api.put(`/${kind}/${id}`, content);
}
