// Registers the service worker, which only an exported build has.
import { Workbox } from 'workbox-window';

export function cacheAppShell(): void {
  if (process.env.NODE_ENV !== 'production') return;
  new Workbox('/service-worker.js')
    .register()
    .catch((error: unknown) => console.warn('Service worker registration failed', error));
}
