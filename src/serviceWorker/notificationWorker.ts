// Receives Web Push messages and notification clicks, also while no window is open.
import { claimNotification } from '../domain/notification/notificationTag';
import {
  claimEvent,
  dismissNotifications,
  isEventClaimed,
  readSessionDeviceId,
  showNotification,
  updateNotification,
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
const getDismissalId = (eventId: string): string => `dismissed/${eventId}`;

function closeNotification(eventId: string): Promise<void> {
  return dismissNotifications(self.registration, (notification) => notification.eventId === eventId);
}

/** Its tag keeps it from replacing the notification of a later event in the conversation. */
function showSilentNotification(notification: EventNotification): Promise<void> {
  return showNotification(self.registration, notification, { silent: true, tag: notification.eventId });
}

/** Shows a notification even if a window is focused, or has already presented or dismissed the event. */
async function showRequiredNotification(notification: EventNotification): Promise<void> {
  const { eventId } = notification;
  if (await claimNotification(notification, claimEvent)) return showNotification(self.registration, notification);
  await closeNotification(eventId);
  const isDismissed = await isEventClaimed(getDismissalId(eventId));
  await showSilentNotification(isDismissed ? { ...notification, title: 'Tern', body: '' } : notification);
  if (isDismissed || (await listWindows()).some(({ focused }) => focused)) await closeNotification(eventId);
}

async function handlePush({ deviceId, requiresNotification, ...message }: PushPayload): Promise<void> {
  // After an offline sign-out, the server still has the subscription.
  if (deviceId !== (await readSessionDeviceId())) return;
  if (message.type === 'update') return updateNotification(self.registration, message.notification);
  if (message.type === 'dismiss') {
    // The claims suppress the notification if it arrives after its dismissal.
    await Promise.all([message.eventId, getDismissalId(message.eventId)].map(claimEvent));
    await closeNotification(message.eventId);
    return message.replacement && showSilentNotification(message.replacement);
  }
  if (requiresNotification) return showRequiredNotification(message.notification);
  const windows = await listWindows();
  if (windows.some(({ focused }) => focused))
    windows.forEach((client) => client.postMessage({ type: 'push', message }));
  else if (await claimNotification(message.notification, claimEvent))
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
