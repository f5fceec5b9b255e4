// Narrows a search of messages by chat, sender, date and kind.
import { getLocalDayIndex } from '../../utils/dateFormat';
import { findLinks } from '../../utils/links';
import { hasAttachment, isVisualMedia } from '../media/mediaItems';
import type { Message } from './message';
import { getMessageBody, getMessageTime, hasUserContent } from './messageRules';

export const SEARCH_KINDS = ['photos', 'files', 'links'] as const;
type SearchKind = (typeof SEARCH_KINDS)[number];

/** Results of `getLocalDayIndex`. Both days are included. */
export interface DayRange {
  firstDay: number;
  lastDay: number;
}

export interface SearchFilters {
  conversationId?: string;
  senderId?: string;
  days?: DayRange;
  kind?: SearchKind;
}

const KIND_PREDICATES: Record<SearchKind, (message: Message) => boolean> = {
  photos: (message) => hasAttachment(message) && isVisualMedia(message),
  files: ({ kind }) => kind === 'file',
  links: (message) => findLinks(getMessageBody(message) ?? '').length > 0,
};

export function hasSearchFilter(filters: SearchFilters = {}): boolean {
  return Object.values(filters).some(Boolean);
}

export function matchesSearchFilters(
  message: Message,
  { conversationId, senderId, days, kind }: SearchFilters,
): boolean {
  if (!hasUserContent(message)) return false;
  if (conversationId && message.conversationId !== conversationId) return false;
  if (senderId && message.senderId !== senderId) return false;
  if (days) {
    const day = getLocalDayIndex(getMessageTime(message));
    if (day < days.firstDay || day > days.lastDay) return false;
  }
  return !kind || KIND_PREDICATES[kind](message);
}
