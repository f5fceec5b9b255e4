// SystemNotifier on the browser's Notifications and Badging APIs.
import type { SystemNotifier } from '../../../types/notifications';
import {
  claimEvent,
  clearSharedState,
  dismissNotifications,
  showNotification,
  updateNotification,
  writeSessionDeviceId,
} from './browserNotifications';
import { findWorker, registerWorker, subscribeToWorker } from './workerRegistration';

export const systemNotifier: SystemNotifier = {
  requiresUserGesture: true,
  async getPermission() {
    // Safari on iOS has the API only in an installed app.
    if (!('Notification' in window)) return 'denied';
    return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
  },
  requestPermission: async () => void (await Notification.requestPermission()),
  startSession: ({ deviceId }) => writeSessionDeviceId(deviceId),
  async endSession() {
    await clearSharedState();
    await systemNotifier.dismissNotifications(() => true);
    await systemNotifier.setBadgeCount(0);
  },
  claimEvent,
  showNotification: async (notification) => showNotification(await registerWorker(), notification),
  async updateNotification(notification) {
    const registration = await findWorker();
    if (registration) await updateNotification(registration, notification);
  },
  async dismissNotifications(shouldDismiss) {
    const registration = await findWorker();
    if (registration) await dismissNotifications(registration, shouldDismiss);
  },
  // Firefox has no Badging API.
  setBadgeCount: async (count) => navigator.setAppBadge?.(count),
  onOpen: (listener) => subscribeToWorker((message) => message.type === 'open' && listener(message.notification)),
};
