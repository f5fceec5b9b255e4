// The window's access to the notification worker.
import type { Unsubscribe } from '../../../types/backend';
import type { WorkerMessage } from '../../../types/notifications';

/** Contains no page, so the worker coexists with the one that caches the app. */
const WORKER_SCOPE = '/notification-worker/';

export async function findWorker(): Promise<ServiceWorkerRegistration | undefined> {
  return (await navigator.serviceWorker.getRegistrations()).find(({ scope }) => scope.endsWith(WORKER_SCOPE));
}

/** Resolves once the worker is active, which `showNotification` and `subscribe` require. */
export async function registerWorker(): Promise<ServiceWorkerRegistration> {
  const registration = await navigator.serviceWorker.register('/notification-worker.js', { scope: WORKER_SCOPE });
  while (!registration.active) {
    const worker = registration.installing ?? registration.waiting;
    if (!worker) throw new Error(`The service worker of scope ${WORKER_SCOPE} failed to install`);
    await new Promise((resolve) => worker.addEventListener('statechange', resolve, { once: true }));
  }
  return registration;
}

export function subscribeToWorker(listener: (message: WorkerMessage) => void): Unsubscribe {
  const forwardMessage = ({ data }: MessageEvent<WorkerMessage>): void => listener(data);
  navigator.serviceWorker.addEventListener('message', forwardMessage);
  return () => navigator.serviceWorker.removeEventListener('message', forwardMessage);
}
