// Identifies the notifications that replace each other.
import type { AppNotification } from '../types/notifications';

export function getNotificationTag({ kind, conversationId }: AppNotification): string {
  return `${kind}/${conversationId}`;
}
