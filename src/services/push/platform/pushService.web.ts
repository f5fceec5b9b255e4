// PushService on the standard Push API, for desktop.
import { readVapidPublicKey } from '../../../config/environment';
import type { PushService } from '../../../types/notifications';
import { findWorker, registerWorker, subscribeToWorker } from './workerRegistration';

export const pushService: PushService = {
  async register() {
    const applicationServerKey = readVapidPublicKey();
    if (!applicationServerKey) return null;
    const { pushManager } = await registerWorker();
    const options = { userVisibleOnly: true, applicationServerKey };
    const subscription = await pushManager.subscribe(options).catch(async (error: DOMException) => {
      // The existing subscription has an earlier VAPID key.
      if (error.name !== 'InvalidStateError') throw error;
      await pushService.unregister();
      return pushManager.subscribe(options);
    });
    return JSON.stringify(subscription);
  },
  async unregister() {
    const subscription = await (await findWorker())?.pushManager.getSubscription();
    await subscription?.unsubscribe();
  },
  onMessage: (listener) => subscribeToWorker((event) => event.type === 'push' && listener(event.message)),
};
