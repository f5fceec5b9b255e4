// Identifies the notifications that replace each other.
import type { EventNotification } from '../../types/notifications';

export function getNotificationTag({ kind, conversationId }: EventNotification): string {
  return `${kind}/${conversationId}`;
}

export function isOutdatedBy(displayed: EventNotification | null | undefined, update: EventNotification): boolean {
  return displayed?.eventId === update.eventId && displayed.body !== update.body;
}
