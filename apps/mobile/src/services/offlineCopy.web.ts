import { reportError } from './crashReports';

// Only a built app has the worker, and only a page on TLS or loopback may use one.
export function keepAppForOffline(): void {
  if (!__DEV__)
    navigator.serviceWorker?.register(`${process.env.EXPO_BASE_URL}/offline.js`).catch(reportError);
}
