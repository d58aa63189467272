import { useIsFocused, usePathname } from 'expo-router';
import { useEffect } from 'react';

/** Guards the ways out that the navigator doesn't see: closing or reloading the tab, and the browser's Back. */
export function useBrowserExitGuard(hasEdits: boolean, ask: () => Promise<boolean>): void {
  const isFocused = useIsFocused();
  const pathname = usePathname();

  useEffect(() => {
    if (!hasEdits) return undefined;

    // The address has changed by now. The router hears of it only once the edits are given up.
    function holdBack(event: PopStateEvent): void {
      if (!isFocused || !event.isTrusted || location.pathname.endsWith(pathname)) return;
      event.stopImmediatePropagation();
      void ask().then((discard) =>
        discard ? dispatchEvent(new PopStateEvent('popstate', event)) : history.forward(),
      );
    }

    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    addEventListener('popstate', holdBack, options);
    addEventListener('beforeunload', (event) => event.preventDefault(), options);
    return () => listening.abort();
  }, [hasEdits, ask, isFocused, pathname]);
}
