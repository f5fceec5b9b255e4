// Installation, offline caching and updates of the desktop app.
import { delay } from 'es-toolkit/promise/delay';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppShellState, CreateAppShell } from '../../types/adapters';
import { reportError } from './errorReporter';

/** Keeps the check after the first paint. */
const FIRST_UPDATE_CHECK_DELAY_MS = 500;
const UPDATE_CHECK_INTERVAL_MS = 60 * 60_000;

async function registerServiceWorker(store: StoreApi<AppShellState>, restartApp: () => unknown): Promise<void> {
  if (navigator.serviceWorker.controller) await delay(FIRST_UPDATE_CHECK_DELAY_MS);
  const { Workbox } = await import('workbox-window');
  const workbox = new Workbox('/service-worker.js');
  workbox.addEventListener('waiting', () => {
    // Every window restarts, because the new worker deletes the previous version's chunks.
    workbox.addEventListener('controlling', restartApp);
    store.setState({ activateUpdate: () => workbox.messageSkipWaiting() });
  });
  await workbox.register();
  // A check fails while offline; the next one replaces it.
  setInterval(() => workbox.update().catch(() => undefined), UPDATE_CHECK_INTERVAL_MS);
}

export const createAppShell: CreateAppShell = (restartApp) => {
  const store: StoreApi<AppShellState> = createStore<AppShellState>(() => ({
    isInstalled: matchMedia('(display-mode: standalone)').matches,
    promptInstall: null,
    activateUpdate: null,
    async reloadCode() {
      // No cache answers this request.
      await fetch('/service-worker.js', { method: 'HEAD', cache: 'no-store' });
      await (store.getState().activateUpdate ?? restartApp)();
    },
  }));
  window.addEventListener('appinstalled', () => store.setState({ isInstalled: true }));
  window.addEventListener('beforeinstallprompt', (event) => {
    event.preventDefault();
    store.setState({
      async promptInstall() {
        // An event can prompt only once.
        store.setState({ promptInstall: null });
        await (event as Event & { prompt(): Promise<unknown> }).prompt();
      },
    });
  });
  // Only an exported build has the caching worker.
  if (process.env.NODE_ENV === 'production') {
    registerServiceWorker(store, restartApp).catch((error: unknown) => reportError('registerServiceWorker', error));
  }
  return store;
};
