// Converts a favorite to the messages that Send to chat queues.
import type { MessageContent } from '../message/message';
import { splitIntoMessages } from '../message/messageSplitting';
import type { NoteContent, SavedItem } from './favorite';

export type SendableFavorite = SavedItem | (NoteContent & { kind: 'note' });

/** A note over the message limit yields several messages, and a blank one yields none. */
export function toMessageContents(favorite: SendableFavorite): MessageContent[] {
  if (favorite.kind === 'file')
    return [{ kind: favorite.attachmentKind, attachment: favorite.attachment, isForwarded: true }];
  if (favorite.kind === 'message') return [{ kind: 'text', body: favorite.bodyMarkdown, isForwarded: true }];
  const body = `${favorite.title.trim()}\n\n${favorite.bodyMarkdown}`;
  return splitIntoMessages({ body }).map((part) => ({ kind: 'text', ...part }));
}
