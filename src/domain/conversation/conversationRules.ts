// Rules about a chat's mute, the list's filters and pinned messages.
import { sortBy } from 'es-toolkit/array/sortBy';
import type { Chat, ConversationState, PinnedMessage } from './conversation';

export function isMutedAt(state: Omit<ConversationState, 'id'> | null | undefined, serverTime: number): boolean {
  return Boolean(state?.muted) || (state?.mutedUntil ?? 0) > serverTime;
}

export function isChatUnread({ unreadCount, isMarkedUnread }: Chat): boolean {
  return unreadCount > 0 || isMarkedUnread;
}

export type ChatFilter = 'all' | 'unread' | 'groups' | 'archived';

/** An archived chat is under its own filter only. */
export function matchesChatFilter(chat: Chat, filter: ChatFilter): boolean {
  if (chat.isArchived !== (filter === 'archived')) return false;
  return filter === 'unread' ? isChatUnread(chat) : filter !== 'groups' || chat.kind === 'group';
}

/** The result is in message order. */
export function applyPin(pins: PinnedMessage[], { id, serverAt }: PinnedMessage, isPinned: boolean): PinnedMessage[] {
  const otherPins = pins.filter((pin) => pin.id !== id);
  return isPinned ? sortBy([...otherPins, { id, serverAt }], ['serverAt', 'id']) : otherPins;
}
