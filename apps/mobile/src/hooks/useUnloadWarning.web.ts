import { useEffect } from 'react';

/** Has the browser ask before a tab with unsaved edits is closed or reloaded. */
export function useUnloadWarning(hasEdits: boolean): void {
  useEffect(() => {
    if (!hasEdits) return undefined;
    const warn = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [hasEdits]);
}
