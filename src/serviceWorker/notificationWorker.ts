// Receives Web Push messages and notification clicks, also while no window is open.
import {
  claimEvent,
  dismissNotifications,
  readSessionDeviceId,
  showNotification,
} from '../services/push/platform/browserNotifications';
import type { EventNotification, PushPayload, WorkerMessage } from '../types/notifications';
import { createSerialQueue } from '../utils/scheduling';

interface WindowClient {
  focused: boolean;
  focus(): Promise<unknown>;
  postMessage(message: WorkerMessage): void;
}

interface WorkerEvents {
  push: { data: { json(): PushPayload } | null };
  notificationclick: { notification: Notification };
}

/** The members of ServiceWorkerGlobalScope in use. TypeScript's WebWorker library conflicts with its DOM library. */
declare const self: {
  registration: ServiceWorkerRegistration;
  clients: {
    matchAll(options: { includeUncontrolled: boolean }): Promise<WindowClient[]>;
    openWindow(url: string): Promise<unknown>;
  };
  addEventListener<Name extends keyof WorkerEvents>(
    name: Name,
    listener: (event: WorkerEvents[Name] & { waitUntil(task: Promise<unknown>): void }) => void,
  ): void;
};

const runSerially = createSerialQueue();
const listWindows = (): Promise<WindowClient[]> => self.clients.matchAll({ includeUncontrolled: true });

async function handlePush({ deviceId, ...message }: PushPayload): Promise<void> {
  // After an offline sign-out, the server still has the subscription.
  if (deviceId !== (await readSessionDeviceId())) return;
  if (message.type === 'dismiss') {
    // The claim suppresses the notification if it arrives after its dismissal.
    await claimEvent(message.eventId);
    return dismissNotifications(self.registration, ({ eventId }) => eventId === message.eventId);
  }
  const windows = await listWindows();
  if (windows.some(({ focused }) => focused))
    windows.forEach((client) => client.postMessage({ type: 'push', message }));
  else if (await claimEvent(message.notification.eventId))
    await showNotification(self.registration, message.notification);
}

async function openNotification(notification: EventNotification): Promise<unknown> {
  const windows = await listWindows();
  windows.forEach((client) => client.postMessage({ type: 'open', notification }));
  const path =
    notification.kind === 'contactRequest' ? '/contacts' : `/chats/${encodeURIComponent(notification.conversationId)}`;
  return windows[0] ? windows[0].focus() : self.clients.openWindow(path);
}

self.addEventListener('push', (event) => {
  const payload = event.data?.json();
  if (payload) event.waitUntil(runSerially(() => handlePush(payload)));
});

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openNotification(event.notification.data as EventNotification));
});
