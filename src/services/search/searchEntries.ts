// The searchable text of messages and favorites.
import type { Favorite } from '../../domain/favorite/favorite';
import { toReadableText } from '../../domain/favorite/noteText';
import { hasAttachment } from '../../domain/media/mediaItems';
import type { Message } from '../../domain/message/message';
import { getMessageBody } from '../../domain/message/messageRules';
import type { SharedNoteView } from '../../domain/sharedNote/sharedNote';
import { foldSearchText } from '../../utils/text';

/** What the note toolbar writes: rules, heading, list and to-do markers, and bold. */
const NOTE_MARKUP_PATTERN = /^[ \t]*(?:-{3,}$|#{1,6} |[-*+] (?:\[[ xX]\] )?)|\*\*/gm;

export type SearchableFavorite = Favorite | SharedNoteView;

export interface SearchEntry<Item> {
  item: Item;
  foldedText: string;
}

/** Empty for recalled, system and call messages. A voice message's file name is generated, so it is left out. */
export function getMessageSearchText(message: Message, formatName: (fileName: string) => string = String): string {
  const body = getMessageBody(message) ?? '';
  if (!hasAttachment(message) || message.kind === 'voice') return body;
  return `${formatName(message.attachment.fileName)}${body && ` · ${body}`}`;
}

/** Excludes a note's title. */
export function getFavoriteSearchText(favorite: SearchableFavorite): string {
  if (favorite.kind === 'file')
    return `${favorite.attachment.fileName}${favorite.caption ? ` · ${favorite.caption}` : ''}`;
  return favorite.kind === 'note'
    ? toReadableText(favorite.bodyMarkdown).replace(NOTE_MARKUP_PATTERN, '').trim()
    : favorite.bodyMarkdown;
}

export function createMessageEntry(item: Message): SearchEntry<Message> {
  return { item, foldedText: foldSearchText(getMessageSearchText(item)) };
}

export function createFavoriteEntry<Item extends SearchableFavorite>(item: Item): SearchEntry<Item> {
  const title = item.kind === 'note' ? item.title : '';
  return { item, foldedText: foldSearchText(`${title}\n${getFavoriteSearchText(item)}`) };
}

export function findMatchingItems<Item>(entries: SearchEntry<Item>[], terms: string[]): Item[] {
  let matches = entries;
  for (const term of terms) matches = matches.filter(({ foldedText }) => foldedText.includes(term));
  return matches.map(({ item }) => item);
}
