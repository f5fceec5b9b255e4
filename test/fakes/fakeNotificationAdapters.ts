// The development PushService and a notification center in memory.
import { createFakePushService } from '../../dev/push/fakePushService';
import { getNotificationTag } from '../../src/domain/notification/notificationTag';

export function createFakeNotificationAdapters(permission = 'granted') {
  const pushService = createFakePushService();
  const claimedEventIds = new Set();
  const notifier = {
    permission,
    badgeCount: 0,
    displayed: [],
    history: [],
    serviceRequests: [],
    setForegroundService: (request) => void notifier.serviceRequests.push(request),
    requiresUserGesture: true,
    getPermission: async () => notifier.permission,
    requestPermission: async () => void (notifier.permission = 'granted'),
    startSession: async () => undefined,
    endSession: async () => void Object.assign(notifier, { displayed: [], badgeCount: 0 }),
    claimEvent: async (eventId) => !claimedEventIds.has(eventId) && Boolean(claimedEventIds.add(eventId)),
    async showNotification(notification) {
      await notifier.dismissNotifications((other) => getNotificationTag(other) === getNotificationTag(notification));
      notifier.displayed.push(notification);
      notifier.history.push(notification);
    },
    async updateNotification(update) {
      notifier.displayed = notifier.displayed.map((other) => (other.eventId === update.eventId ? update : other));
    },
    async dismissNotifications(shouldDismiss) {
      notifier.displayed = notifier.displayed.filter((notification) => !shouldDismiss(notification));
    },
    setBadgeCount: async (count) => void (notifier.badgeCount = count),
    onOpen: () => () => undefined,
  };
  return { pushService, notifier, loadNotificationAdapters: async () => ({ pushService, notifier }) };
}
