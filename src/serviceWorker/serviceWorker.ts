// Precaches the desktop app, so that it starts with no network.
import { clientsClaim } from 'workbox-core';
import {
  cleanupOutdatedCaches,
  createHandlerBoundToURL,
  precacheAndRoute,
  type PrecacheEntry,
} from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { StaleWhileRevalidate } from 'workbox-strategies';

/** Defined by scripts/webExport.ts. */
declare const PRECACHE_MANIFEST: PrecacheEntry[];
declare const self: Pick<Worker, 'addEventListener'> & { skipWaiting(): Promise<void> };

// Serves lazy chunks offline during the first visit too.
clientsClaim();
precacheAndRoute(PRECACHE_MANIFEST);
cleanupOutdatedCaches();
registerRoute(new NavigationRoute(createHandlerBoundToURL('/index.html')));
// Emoji keywords and country names, which are not precached: each language has about 50 kB.
registerRoute(/\/(annotations|[a-z]{2})-\w+\.js$/, new StaleWhileRevalidate());
// The HEIC decoder, which is not precached: it has 2 MB.
registerRoute('/heic-worker.js', new StaleWhileRevalidate());

// Sent when the user accepts the update prompt.
self.addEventListener('message', ({ data }) => data?.type === 'SKIP_WAITING' && self.skipWaiting());
