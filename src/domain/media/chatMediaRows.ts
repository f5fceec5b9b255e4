// Lays out a chat's media, files or links as list rows under month headings, newest first.
import { chunk } from 'es-toolkit/array/chunk';
import { groupBy } from 'es-toolkit/array/groupBy';
import { uniq } from 'es-toolkit/array/uniq';
import { findLinks, isOpenableUrl } from '../../utils/links';
import type { Message } from '../message/message';
import { getMessageBody, getMessageTime } from '../message/messageRules';
import { hasAttachment, isVisualMedia, type AttachmentMessage } from './mediaItems';

export const CHAT_MEDIA_TABS = ['media', 'files', 'links'] as const;
export type ChatMediaTab = (typeof CHAT_MEDIA_TABS)[number];
export const MEDIA_COLUMN_COUNT = 3;

export type ChatMediaRow = { key: string } & (
  | { type: 'month'; timeMs: number }
  | { type: 'tiles'; messages: AttachmentMessage[] }
  | { type: 'file'; message: AttachmentMessage }
  | { type: 'link'; message: Message; url: string }
);

const ROW_BUILDERS: Record<ChatMediaTab, (messages: Message[]) => ChatMediaRow[]> = {
  media: (messages) =>
    chunk(messages.filter(hasAttachment).filter(isVisualMedia), MEDIA_COLUMN_COUNT).map((line) => ({
      type: 'tiles',
      key: line[0]!.id,
      messages: line,
    })),
  files: (messages) =>
    messages
      .filter(hasAttachment)
      .filter((message) => message.kind === 'file' && !isVisualMedia(message))
      .map((message) => ({ type: 'file', key: message.id, message })),
  links: (messages) =>
    messages.flatMap((message) =>
      uniq(findLinks(getMessageBody(message) ?? '').map(({ url }) => url))
        .filter(isOpenableUrl)
        .map((url) => ({ type: 'link', key: `${message.id}/${url}`, message, url })),
    ),
};

function getMonthKey(message: Message): string {
  const date = new Date(getMessageTime(message));
  return `${date.getFullYear()}/${date.getMonth()}`;
}

/** `messages` are oldest first. */
export function buildChatMediaRows(messages: Message[], tab: ChatMediaTab): ChatMediaRow[] {
  return Object.entries(groupBy([...messages].reverse(), getMonthKey)).flatMap(([key, monthMessages]) => {
    const rows = ROW_BUILDERS[tab](monthMessages);
    return rows.length > 0 ? [{ type: 'month', key, timeMs: getMessageTime(monthMessages[0]!) }, ...rows] : [];
  });
}
