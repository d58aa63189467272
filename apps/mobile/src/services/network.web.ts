// In Chromium NetInfo listens only to `navigator.connection`, which doesn't report every return of the network.
export function watchNetwork(listener: (connected: boolean) => void): () => void {
  const report = (): void => listener(navigator.onLine);
  const watching = new AbortController();
  window.addEventListener('online', report, { signal: watching.signal });
  window.addEventListener('offline', report, { signal: watching.signal });
  report();
  return () => watching.abort();
}
