// Notifications, push messages and their adapters.
import type { Unsubscribe } from './backend';
import type { SetForegroundService } from './foregroundService';

export interface EventNotification {
  kind: 'message' | 'call' | 'contactRequest' | 'joinRequest';
  /** The same whether sync or a push message reports the event. */
  eventId: string;
  /** Of the messages of one album, only the first to arrive is presented. */
  albumId?: string;
  /** Server time. */
  eventTime: number;
  /** For a contact request, the id of the link. */
  conversationId: string;
  title: string;
  body: string;
}

export type PushMessage =
  | { type: 'show'; notification: EventNotification }
  /** Changes the text of a notification that is still displayed. */
  | { type: 'update'; notification: EventNotification }
  /** `replacement` states the cause, where every push must show a notification. It has no private text. */
  | { type: 'dismiss'; eventId: string; replacement?: EventNotification };

/** The decrypted body of a Web Push request. */
export type PushPayload = PushMessage & {
  deviceId: string;
  /** Set for a push service that ends a subscription whose pushes show nothing. */
  requiresNotification?: true;
};

/** From the notification worker to the app's windows. */
export type WorkerMessage = { type: 'push'; message: PushMessage } | { type: 'open'; notification: EventNotification };

/** `Device.pushToken` is this object as JSON. */
export interface PushRegistration {
  /** The result of `PushService.register`. */
  token: string;
  language: string;
  showsPreviews: boolean;
}

export interface PushService {
  /** Resolves to this device's token, or to `null` where no push provider is configured. */
  register(): Promise<string | null>;
  unregister(): Promise<void>;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}

/** `denied` can be changed only in the system's or the browser's settings. */
export type NotifierPermission = 'granted' | 'undetermined' | 'denied';

/** The system's notification center and the app icon's badge. */
export interface SystemNotifier {
  requiresUserGesture: boolean;
  getPermission(): Promise<NotifierPermission>;
  requestPermission(): Promise<void>;
  /** `channelName` labels the app's notifications in the system's settings. */
  startSession(session: { deviceId: string; channelName: string }): Promise<void>;
  /** Removes every notification and the badge. Needs no connection. */
  endSession(): Promise<void>;
  /** Resolves to true for the first caller with `eventId` on this device. */
  claimEvent(eventId: string): Promise<boolean>;
  /** Replaces the notification of the same kind and conversation. */
  showNotification(notification: EventNotification): Promise<void>;
  /** Silently changes the text of the displayed notification with the same `eventId`, if there is one. */
  updateNotification(notification: EventNotification): Promise<void>;
  dismissNotifications(shouldDismiss: (notification: EventNotification) => boolean): Promise<void>;
  setBadgeCount(count: number): Promise<void>;
  onOpen(listener: (notification: EventNotification) => void): Unsubscribe;
  /** Absent on desktop. */
  setForegroundService?: SetForegroundService;
}

export interface NotificationAdapters {
  loadNotificationAdapters(): Promise<{ pushService: PushService; notifier: SystemNotifier }>;
}
