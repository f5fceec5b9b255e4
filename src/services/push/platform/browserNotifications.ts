// Notification state and operations that the app's window and the notification worker share.
import { clear, createStore, get, set, update } from 'idb-keyval';
import { getNotificationTag, isOutdatedBy } from '../../../domain/notification/notificationTag';
import type { EventNotification } from '../../../types/notifications';

const MAX_CLAIMED_EVENT_COUNT = 500;
const sharedStore = createStore('tern-notifications', 'entries');

export function readSessionDeviceId(): Promise<string | undefined> {
  return get('deviceId', sharedStore);
}

export function writeSessionDeviceId(deviceId: string): Promise<void> {
  return set('deviceId', deviceId, sharedStore);
}

export function clearSharedState(): Promise<void> {
  return clear(sharedStore);
}

/** One transaction, so the window and the worker cannot both claim `eventId`. */
export async function claimEvent(eventId: string): Promise<boolean> {
  let isFirstClaim = false;
  await update<string[]>(
    'eventIds',
    (eventIds = []) => {
      isFirstClaim = !eventIds.includes(eventId);
      return isFirstClaim ? [...eventIds, eventId].slice(-MAX_CLAIMED_EVENT_COUNT) : eventIds;
    },
    sharedStore,
  );
  return isFirstClaim;
}

export async function isEventClaimed(eventId: string): Promise<boolean> {
  return (await get<string[]>('eventIds', sharedStore))?.includes(eventId) ?? false;
}

export function showNotification(
  registration: ServiceWorkerRegistration,
  notification: EventNotification,
  overrides?: NotificationOptions,
): Promise<void> {
  const options = {
    body: notification.body,
    tag: getNotificationTag(notification),
    renotify: true,
    requireInteraction: notification.kind === 'call',
    icon: '/icons/icon-192.png',
    data: notification,
    ...overrides,
  };
  return registration.showNotification(notification.title, options);
}

export async function updateNotification(
  registration: ServiceWorkerRegistration,
  update: EventNotification,
): Promise<void> {
  for (const { data, tag } of await registration.getNotifications()) {
    const overrides = { tag, silent: true, renotify: false };
    if (isOutdatedBy(data as EventNotification, update)) await showNotification(registration, update, overrides);
  }
}

export async function dismissNotifications(
  registration: ServiceWorkerRegistration,
  shouldDismiss: (notification: EventNotification) => boolean,
): Promise<void> {
  for (const notification of await registration.getNotifications()) {
    if (shouldDismiss(notification.data as EventNotification)) notification.close();
  }
}
