// The state that the notification service, its controller and the interface share.
import type { TFunction } from 'i18next';
import type { EventNotification, NotifierPermission } from '../../types/notifications';
import { reportError } from '../platform/errorReporter';

export interface NotificationSettings {
  isEnabled: boolean;
  showsPreviews: boolean;
  hasRequestedPermission: boolean;
  /** Android only. */
  staysConnected?: boolean;
}

/** What the interface shows. */
export interface NotificationView {
  t: TFunction;
  language: string;
  openConversationId?: string;
  isContactListOpen: boolean;
}

export interface NotificationState {
  /** `null` until the settings and the permission have been read. */
  permission: NotifierPermission | null;
  settings: NotificationSettings;
  view: NotificationView | null;
  /** The newest in-app notification, until it is obsolete. */
  toast: EventNotification | null;
  /** The system notification that the user opened, until the interface shows its target. */
  openedNotification: EventNotification | null;
}

export function canShowSystemNotifications({ permission, settings }: NotificationState): boolean {
  return permission === 'granted' && settings.isEnabled;
}

export function logNotificationError(error: unknown): void {
  reportError('A notification operation', error);
}
