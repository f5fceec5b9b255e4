// SystemNotifier on expo-notifications, for phones.
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { getNotificationTag, isOutdatedBy } from '../../../domain/notification/notificationTag';
import type { EventNotification, SystemNotifier } from '../../../types/notifications';
import { setForegroundService } from '../../platform/foregroundService';

const CHANNEL_ID = 'alerts';
const claimedEventIds = new Set<string>();

function toEventNotification({ request }: Notifications.Notification): EventNotification | undefined {
  // Android also lists the notification of the foreground service, which has no data.
  return request.content.data?.notification as EventNotification | undefined;
}

async function presentNotification(
  notification: EventNotification,
  alert: Notifications.NotificationContentInput,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: getNotificationTag(notification),
    content: { title: notification.title, body: notification.body, ...alert, data: { notification } },
    trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
  });
}

export const systemNotifier: SystemNotifier = {
  requiresUserGesture: false,
  setForegroundService,
  async getPermission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },
  requestPermission: async () => void (await Notifications.requestPermissionsAsync()),
  async startSession({ channelName }) {
    // Without a handler, iOS drops a notification while the app is inactive but not yet in the background.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    if (Platform.OS !== 'android') return;
    const channel = { name: channelName, importance: Notifications.AndroidImportance.HIGH };
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, channel);
  },
  async endSession() {
    claimedEventIds.clear();
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.setBadgeCountAsync(0);
  },
  async claimEvent(eventId) {
    if (claimedEventIds.has(eventId)) return false;
    claimedEventIds.add(eventId);
    return true;
  },
  showNotification: (notification) => presentNotification(notification, { sound: true }),
  async updateNotification(notification) {
    const displayed = (await Notifications.getPresentedNotificationsAsync()).map(toEventNotification);
    if (displayed.some((candidate) => isOutdatedBy(candidate, notification)))
      await presentNotification(notification, { sound: false, interruptionLevel: 'passive' });
  },
  async dismissNotifications(shouldDismiss) {
    for (const presented of await Notifications.getPresentedNotificationsAsync()) {
      const notification = toEventNotification(presented);
      if (notification && shouldDismiss(notification))
        await Notifications.dismissNotificationAsync(presented.request.identifier);
    }
  },
  setBadgeCount: async (count) => void (await Notifications.setBadgeCountAsync(count)),
  onOpen(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const notification = response && toEventNotification(response.notification);
      if (!notification) return;
      Notifications.clearLastNotificationResponse();
      listener(notification);
    }
    // The response that launched the app precedes the listener.
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
