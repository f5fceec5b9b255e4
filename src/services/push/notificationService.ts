// Notifications of one account. Only this store exists at start-up; the controller starts with the sync.
import { createStore } from 'zustand/vanilla';
import type { ReadonlyStore } from '../../types/adapters';
import type { AccountCore, AccountService } from '../account/accountCore';
import { startNotificationController, type NotificationController } from './notificationController';
import type { EventSources } from './notificationEvents';
import { logNotificationError, type NotificationState, type NotificationView } from './notificationState';

export interface NotificationService extends AccountService, NotificationController {
  store: ReadonlyStore<NotificationState>;
  setView(view: NotificationView): void;
  /** Removes `openedNotification` from the store and returns it. */
  takeOpenedNotification(): NotificationState['openedNotification'];
}

export function createNotificationService(core: AccountCore, sources: EventSources): NotificationService {
  const store = createStore<NotificationState>(() => ({
    permission: null,
    settings: { isEnabled: true, showsPreviews: true, hasRequestedPermission: false },
    view: null,
    toast: null,
    openedNotification: null,
  }));
  let controllerPromise: Promise<NotificationController> | undefined;

  function loadController(): Promise<NotificationController> {
    const startTime = core.clock.getServerTime();
    return (controllerPromise ??= startNotificationController(core, sources, store, startTime).catch(
      (error: unknown) => {
        controllerPromise = undefined;
        throw error;
      },
    ));
  }

  return {
    store,
    setView: (view) => store.setState({ view }),
    takeOpenedNotification() {
      const { openedNotification } = store.getState();
      if (openedNotification) store.setState({ openedNotification: null });
      return openedNotification;
    },
    startSync() {
      const startController = (): void => void loadController().catch(logNotificationError);
      // Repeats a failed chunk download when the connection returns.
      core.addCleanup(core.adapters.deviceStatus.subscribe(startController));
      startController();
    },
    enableNotifications: async () => (await loadController()).enableNotifications(),
    updateSettings: async (changes) => (await loadController()).updateSettings(changes),
  };
}
