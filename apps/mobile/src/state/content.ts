import type { Content, ContentKind } from '@steadwell/domain/content';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchContent, putContent } from '@/services/api/contentApi';

import { queryClient } from './queryClient';

/** Expert plans or questionnaires. Only a reviewer is sent the unpublished ones. */
export function useContent<Kind extends ContentKind>(
  kind: Kind,
  include?: 'unpublished',
): UseQueryResult<Content[Kind][]> {
  return useQuery({ queryKey: [kind, include], queryFn: () => fetchContent(kind, include) });
}

export async function saveContent<Kind extends ContentKind>(
  kind: Kind,
  content: Content[Kind],
): Promise<void> {
  await putContent(kind, content);
  await queryClient.invalidateQueries({ queryKey: [kind] });
}
