import { useIsFocused, usePathname } from 'expo-router';
import { useEffect } from 'react';

/** Guards the ways out that the navigator doesn't see: closing or reloading the tab, and the browser's Back. */
export function useBrowserExitGuard(hasEdits: boolean, ask: () => Promise<boolean>): void {
  const isFocused = useIsFocused();
  const pathname = usePathname();

  useEffect(() => {
    if (!hasEdits) return undefined;
    const guarding = new AbortController();
    const { signal } = guarding;

    async function holdBack(event: NavigateEvent): Promise<void> {
      const { url, key } = event.destination;
      const isLeaving =
        isFocused && event.navigationType === 'traverse' && !new URL(url).pathname.endsWith(pathname);
      if (!isLeaving || !event.cancelable) return;
      event.preventDefault();
      if (!(await ask())) return;
      guarding.abort();
      navigation.traverseTo(key);
    }

    window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
    // Browsers from before 2026 may lack it.
    window.navigation?.addEventListener('navigate', holdBack, { signal });
    return () => guarding.abort();
  }, [hasEdits, ask, isFocused, pathname]);
}
