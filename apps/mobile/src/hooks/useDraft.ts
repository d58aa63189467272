import { useLocalSearchParams, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { dropDraft, findDraft, keepDraft } from '@/state/drafts';
import { useSession } from '@/state/sessionStore';

/** What `useDraftKeeping` kept under this name, for the editor to start from. */
export function useKeptDraft<Content>(name: string): Content | undefined {
  const account = useSession((session) => session.account);
  // Only the editor of this name writes the draft, so it has that editor's shape.
  const [content] = useState(() => (account ? (findDraft(account, name)?.content as Content) : undefined));
  useEffect(() => {
    if (account) dropDraft(account, name);
  }, [account, name]);
  return content;
}

/** If the token ends, keeps what `read` gives, unless that is undefined, and reopens this screen after sign-in. */
export function useDraftKeeping(name: string, read: () => unknown): void {
  const pathname = usePathname();
  const params = useLocalSearchParams<Record<string, string>>();
  const [route] = useState(() => `${pathname}?${new URLSearchParams(params)}`);
  const readContent = useEffectEvent(read);

  useEffect(
    () =>
      useSession.subscribe(({ expired, account }, before) => {
        const content = expired && !before.expired ? readContent() : undefined;
        if (account && content !== undefined) keepDraft(account, name, { route, content });
      }),
    [name, route],
  );
}
