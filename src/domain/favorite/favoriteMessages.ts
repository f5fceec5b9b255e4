// Converts a favorite to the messages that Send to chat queues.
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { trimKeepingIndent } from '../../utils/text';
import type { MessageContent } from '../message/message';
import { MESSAGE_BODY_LIMIT } from '../message/messageLimits';
import type { NoteContent, SavedItem } from './favorite';

export type SendableFavorite = SavedItem | (NoteContent & { kind: 'note' });

/** The length of the first message of `text`. It ends at a line break or a space in its second half, if there is one. */
function findSplitIndex(text: string): number {
  const { maxGraphemes, maxCodeUnits } = MESSAGE_BODY_LIMIT;
  let length = 0;
  let graphemeCount = 0;
  for (const grapheme of splitGraphemes(text)) {
    if (++graphemeCount > maxGraphemes || length + grapheme.length > maxCodeUnits) {
      const boundaries = ['\n', ' '].map((separator) => text.lastIndexOf(separator, length));
      return boundaries.find((index) => index > length / 2) ?? (length || maxCodeUnits);
    }
    length += grapheme.length;
  }
  return length;
}

/** A note over the message limit yields several messages, and a blank one yields none. */
export function toMessageContents(favorite: SendableFavorite): MessageContent[] {
  if (favorite.kind === 'file')
    return [{ kind: favorite.attachmentKind, attachment: favorite.attachment, isForwarded: true }];
  if (favorite.kind === 'message') return [{ kind: 'text', body: favorite.bodyMarkdown, isForwarded: true }];
  const contents: MessageContent[] = [];
  let remainder = trimKeepingIndent(`${favorite.title.trim()}\n\n${favorite.bodyMarkdown}`);
  while (remainder !== '') {
    const splitIndex = findSplitIndex(remainder);
    contents.push({ kind: 'text', body: remainder.slice(0, splitIndex).trimEnd() });
    remainder = trimKeepingIndent(remainder.slice(splitIndex).replace(/^ +/, ''));
  }
  return contents;
}
