import { type Content, type ContentKind, contentSchemas } from '@steadwell/domain/content';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { z } from 'zod';

import { type ContentEdit, fetchContent, putContent, type Stamped } from '@/services/api/contentApi';
import { reportError } from '@/services/crashReports';

import { queryClient } from './queryClient';
import { currentAccount } from './sessionStore';

const CONTENT_KINDS: readonly ContentKind[] = ['templates', 'questionnaires'];

async function fetchAndKeep<Kind extends ContentKind>(kind: Kind): Promise<Content[Kind][]> {
  const { shelf } = currentAccount();
  const published = await fetchContent(kind);
  await shelf.set(`content/${kind}`, published).catch(reportError);
  return published;
}

async function fetchOrReadKept<Kind extends ContentKind>(kind: Kind): Promise<Content[Kind][]> {
  try {
    return await fetchAndKeep(kind);
  } catch (error) {
    const kept = await currentAccount().shelf.get(`content/${kind}`, z.array(z.unknown()));
    if (!kept) throw error;
    return kept.flatMap((entry) => contentSchemas[kind].safeParse(entry).data ?? []);
  }
}

/** Fetches what is published, so that it opens offline too. After a failure the last copy serves. */
export async function keepContentForOffline(): Promise<void> {
  await Promise.allSettled(CONTENT_KINDS.map(fetchAndKeep));
}

/** The published expert plans or questionnaires; without the server, as they were when last fetched. */
export function useContent<Kind extends ContentKind>(kind: Kind): UseQueryResult<Content[Kind][]> {
  return useQuery({ queryKey: [kind], queryFn: () => fetchOrReadKept(kind) });
}

/** For a reviewer: the unpublished ones too, and only from the server. */
export function useAllContent<Kind extends ContentKind>(
  kind: Kind,
): UseQueryResult<Stamped<Content[Kind]>[]> {
  return useQuery({ queryKey: [kind, 'all'], queryFn: () => fetchContent(kind, 'unpublished') });
}

/** Refused as a `stale_edit` if another reviewer has saved since the version of `baseUpdatedAt`. */
export async function saveContent<Kind extends ContentKind>(
  kind: Kind,
  id: string,
  content: ContentEdit<Kind>,
): Promise<void> {
  try {
    await putContent(kind, id, content);
  } finally {
    await queryClient.invalidateQueries({ queryKey: [kind] });
  }
}
