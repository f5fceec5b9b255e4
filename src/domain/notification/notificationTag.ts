// Identifies the notifications that replace each other.
import type { EventNotification } from '../../types/notifications';

export function getNotificationTag({ kind, conversationId }: EventNotification): string {
  return `${kind}/${conversationId}`;
}

export function isOutdatedBy(displayed: EventNotification | null | undefined, update: EventNotification): boolean {
  return displayed?.eventId === update.eventId && displayed.body !== update.body;
}

/** Resolves to true for the first report of an event, unless an earlier event has claimed its album. */
export async function claimNotification(
  { eventId, albumId }: EventNotification,
  claimEvent: (eventId: string) => Promise<boolean>,
): Promise<boolean> {
  return (await claimEvent(eventId)) && (!albumId || claimEvent(`album/${albumId}`));
}
