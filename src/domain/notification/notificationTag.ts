// Identifies the notifications that replace each other.
import type { EventNotification } from '../../types/notifications';

export function getNotificationTag({ kind, conversationId }: EventNotification): string {
  return `${kind}/${conversationId}`;
}
