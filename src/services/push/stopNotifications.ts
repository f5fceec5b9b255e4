// Ends the device's notifications when its session ends.
import type { Adapters } from '../../types/adapters';
import { logNotificationError } from './notificationState';

/** Needs no connection and never rejects, so it cannot prevent a sign-out. */
export async function stopNotifications(adapters: Adapters): Promise<void> {
  try {
    const { pushService, notifier } = await adapters.loadNotificationAdapters();
    pushService.unregister().catch(logNotificationError);
    await notifier.endSession();
  } catch (error) {
    logNotificationError(error);
  }
}
