// The web build's service worker. It keeps the app's own files, and never an answer of the API.
import { PrecacheFallbackPlugin, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';

/** The build fills this in. */
declare const APP_FILES: Parameters<typeof precacheAndRoute>[0];
declare const self: { skipWaiting(): Promise<void>; clients: { claim(): Promise<void> } };

// The page comes from the server while that answers, so a new release shows at the next load.
const plugins = [new PrecacheFallbackPlugin({ fallbackURL: 'index.html' })];
registerRoute(new NavigationRoute(new NetworkOnly({ networkTimeoutSeconds: 4, plugins })));
precacheAndRoute(APP_FILES);

void self.skipWaiting();
addEventListener('activate', () => void self.clients.claim());
