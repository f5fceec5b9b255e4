// Arranges matches as the rows of one list: chats, contacts, favorites, then messages.
import type { PublicProfile } from '../../domain/account/user';
import type { Chat } from '../../domain/conversation/conversation';
import type { Message } from '../../domain/message/message';
import type { SearchableFavorite } from '../../services/search/searchEntries';

/** Short first sections keep the messages within reach. */
const COLLAPSED_ROW_COUNTS = { chats: 5, contacts: 3, favorites: 3, messages: Infinity };

export type SectionName = keyof typeof COLLAPSED_ROW_COUNTS;

export interface SearchMatches {
  chats: Chat[];
  contacts: PublicProfile[];
  favorites: SearchableFavorite[];
  messages: Message[];
}

export type ResultRow =
  | { type: 'heading' | 'showAll'; section: SectionName; total: number }
  | { type: 'chat'; item: Chat }
  | { type: 'contact'; item: PublicProfile }
  | { type: 'favorite'; item: SearchableFavorite }
  | { type: 'message'; item: Message };

export function getRowKey(row: ResultRow): string {
  // A message id is unique only within its conversation.
  if (row.type === 'message') return `${row.item.conversationId}/${row.item.id}`;
  return `${row.type}/${'item' in row ? row.item.id : row.section}`;
}

/** Lists the first `messageRowCount` messages. Each heading has the section's whole count. */
export function buildResultRows(
  matches: SearchMatches,
  isExpanded: (section: SectionName) => boolean,
  messageRowCount: number,
): ResultRow[] {
  function buildSection<Item>(section: SectionName, items: Item[], toRow: (item: Item) => ResultRow): ResultRow[] {
    const total = matches[section].length;
    if (total === 0) return [];
    const rowCount = isExpanded(section) ? total : COLLAPSED_ROW_COUNTS[section];
    const footer: ResultRow[] = rowCount < total ? [{ type: 'showAll', section, total }] : [];
    return [{ type: 'heading', section, total }, ...items.slice(0, rowCount).map(toRow), ...footer];
  }
  return [
    ...buildSection('chats', matches.chats, (item) => ({ type: 'chat', item })),
    ...buildSection('contacts', matches.contacts, (item) => ({ type: 'contact', item })),
    ...buildSection('favorites', matches.favorites, (item) => ({ type: 'favorite', item })),
    ...buildSection('messages', matches.messages.slice(0, messageRowCount), (item) => ({ type: 'message', item })),
  ];
}
