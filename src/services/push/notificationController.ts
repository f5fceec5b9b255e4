// Presents each event once, as a toast in the focused app and otherwise as a system notification, and sets the badge.
import type { StoreApi } from 'zustand/vanilla';
import type { ServerMessage } from '../../domain/message/message';
import { claimNotification, isOutdatedBy } from '../../domain/notification/notificationTag';
import type { EventNotification, PushMessage } from '../../types/notifications';
import { createBatchedTask, createSerialQueue } from '../../utils/scheduling';
import type { AccountCore } from '../account/accountCore';
import { startBackgroundConnection } from './backgroundConnection';
import { createNotificationEvents, type EventSources } from './notificationEvents';
import {
  canShowSystemNotifications,
  logNotificationError,
  type NotificationSettings,
  type NotificationState,
} from './notificationState';
import { startPushRegistration } from './pushRegistration';

const STORAGE_KEY = 'notificationSettings';
/** Merges a burst of messages, and lets the read markers and mute settings of the same sync arrive. */
const RECONCILE_DELAY_MS = 150;

export interface NotificationController {
  /** Requests the permission if the system still allows that. */
  enableNotifications(): Promise<void>;
  updateSettings(changes: Partial<NotificationSettings>): Promise<void>;
}

export async function startNotificationController(
  core: AccountCore,
  sources: EventSources,
  store: StoreApi<NotificationState>,
  startTime: number,
): Promise<NotificationController> {
  const { deviceStatus } = core.adapters;
  const [{ notifier, pushService }, storedSettings] = await Promise.all([
    core.adapters.loadNotificationAdapters(),
    core.storage.readValue<NotificationSettings>(STORAGE_KEY),
  ]);
  store.setState({ permission: await notifier.getPermission(), settings: storedSettings ?? store.getState().settings });
  const events = createNotificationEvents(core, sources, startTime);
  const runSerially = createSerialQueue();
  let badgeCount: number | undefined;
  let sessionLanguage: string | undefined;

  function enqueueTask(task: () => Promise<void>): void {
    runSerially(() => (core.signal.aborted ? undefined : task())).catch(logNotificationError);
  }

  function dismissNotifications(shouldDismiss: (notification: EventNotification) => boolean): Promise<void> {
    const { toast } = store.getState();
    if (toast && shouldDismiss(toast)) store.setState({ toast: null });
    return notifier.dismissNotifications(shouldDismiss);
  }

  function isOnScreen({ kind, conversationId }: EventNotification): boolean {
    const { view } = store.getState();
    if (kind === 'message' || kind === 'joinRequest') return view?.openConversationId === conversationId;
    // An incoming call has its own full-screen prompt.
    return kind === 'call' || Boolean(view?.isContactListOpen);
  }

  async function presentNotification(notification: EventNotification): Promise<void> {
    const isFirstReport = await claimNotification(notification, notifier.claimEvent);
    if (!isFirstReport || core.signal.aborted || events.isObsolete(notification)) return;
    if (deviceStatus.getState().isFocused) {
      if (store.getState().settings.isEnabled && !isOnScreen(notification)) store.setState({ toast: notification });
    } else if (canShowSystemNotifications(store.getState())) {
      await notifier.showNotification(notification);
    }
  }

  function updateNotification(notification: EventNotification): Promise<void> {
    if (isOutdatedBy(store.getState().toast, notification)) store.setState({ toast: notification });
    return notifier.updateNotification(notification);
  }

  function applyMessageEdits(messages: ServerMessage[]): void {
    const { view, settings } = store.getState();
    for (const notification of view ? events.describeEdits(messages, { t: view.t, ...settings }) : [])
      enqueueTask(() => updateNotification(notification));
  }

  async function handlePushMessage(message: PushMessage): Promise<void> {
    if (message.type === 'show') await presentNotification(message.notification);
    else if (message.type === 'update') await updateNotification(message.notification);
    else await dismissNotifications(({ eventId }) => eventId === message.eventId);
  }

  async function reconcileNotifications(): Promise<void> {
    const { view, settings } = store.getState();
    if (!view) return;
    if (sessionLanguage !== view.language) {
      await notifier.startSession({ deviceId: core.deviceId, channelName: view.t('notifications.channelName') });
      sessionLanguage = view.language;
      if (!notifier.requiresUserGesture && !settings.hasRequestedPermission)
        enableNotifications().catch(logNotificationError);
    }
    for (const notification of events.collectNotifications({ t: view.t, showsPreviews: settings.showsPreviews })) {
      await presentNotification(notification);
    }
    await dismissNotifications(events.isObsolete);
    const { unreadCount } = sources.messaging.chatList.getState();
    if (unreadCount !== badgeCount && !core.signal.aborted) await notifier.setBadgeCount((badgeCount = unreadCount));
  }

  async function refreshPermission(): Promise<void> {
    const permission = await notifier.getPermission();
    if (permission === store.getState().permission) return;
    // iOS ignores a badge count that is set without the permission.
    badgeCount = undefined;
    store.setState({ permission });
  }

  async function updateSettings(changes: Partial<NotificationSettings>): Promise<void> {
    const settings = { ...store.getState().settings, ...changes };
    store.setState({ settings });
    void core.storage.writeValue(STORAGE_KEY, settings);
    if (changes.isEnabled === false || changes.showsPreviews === false) await dismissNotifications(() => true);
  }

  async function enableNotifications(): Promise<void> {
    await updateSettings({ isEnabled: true, hasRequestedPermission: true });
    if (store.getState().permission === 'undetermined') await notifier.requestPermission();
    await refreshPermission();
  }

  const scheduleReconcile = createBatchedTask(
    () => enqueueTask(reconcileNotifications),
    RECONCILE_DELAY_MS,
    core.signal,
  );
  for (const source of [store, sources.messaging.chatList, sources.contacts.links, sources.calls.store]) {
    core.addCleanup(source.subscribe(scheduleReconcile));
  }
  store.subscribe(({ toast }) => toast && isOnScreen(toast) && store.setState({ toast: null }));
  // The user may have changed the permission in the system's settings.
  core.addCleanup(deviceStatus.subscribe(({ isForeground }) => isForeground && enqueueTask(refreshPermission)));
  core.addCleanup(sources.messaging.repository.subscribeToMessages((_, messages) => applyMessageEdits(messages)));
  core.addCleanup(pushService.onMessage((message) => enqueueTask(() => handlePushMessage(message))));
  core.addCleanup(notifier.onOpen((openedNotification) => store.setState({ openedNotification })));
  startPushRegistration(core, store, pushService).catch(logNotificationError);
  scheduleReconcile();
  startBackgroundConnection(core, store, sources.calls, notifier);
  return { enableNotifications, updateSettings };
}
