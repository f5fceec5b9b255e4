// The text, JSON and Markdown forms of exported data. docs/account.md describes them.
import { chunk } from 'es-toolkit/array/chunk';
import type { TFunction } from 'i18next';
import type { PublicProfile } from '../../domain/account/user';
import type { NoteContent, SavedItem } from '../../domain/favorite/favorite';
import { listReferencedAttachments } from '../../domain/favorite/noteReferences';
import { hasAttachment, toMediaItem } from '../../domain/media/mediaItems';
import type {
  Attachment,
  AttachmentKind,
  CallSummary,
  ContentOptions,
  Message,
  MessageEntity,
} from '../../domain/message/message';
import { getEditTime, getFormattedText } from '../../domain/message/messageEdits';
import { getMessageTime, hasUserContent } from '../../domain/message/messageRules';
import { describeMessage, getMemberName } from '../../i18n/messageText';
import { translateSourceNames } from '../../i18n/savedItemText';
import type { MediaItem } from '../../types/media';

/** An engine without a JIT formats this many in a few milliseconds. */
export const MESSAGE_BATCH_SIZE = 250;

/** Adds an attachment to the archive, and returns its path from the file that refers to it. */
export type AttachmentLinker = (item: MediaItem) => string;

export interface ExportedMessage extends Pick<Message, 'id' | 'kind' | 'state'>, ContentOptions {
  call?: CallSummary;
  /** ISO 8601, in UTC. */
  sentAt: string;
  senderId?: string;
  senderName: string;
  chatTitle?: string;
  /** Of an attachment, its caption. */
  text?: string;
  entities?: MessageEntity[];
  isEdited?: true;
  attachment?: Omit<Attachment, 'id' | 'objectKey' | 'preview'> & { path: string };
}

/** Omits `objectKey`, which grants any signed-in user the download. */
function toExportedAttachment(item: MediaItem, linkAttachment: AttachmentLinker): ExportedMessage['attachment'] {
  const { id, objectKey, preview, ...fields } = item.attachment;
  return { ...fields, path: linkAttachment(item) };
}

export function toExportedMessage(
  message: Message,
  profiles: Record<string, PublicProfile>,
  t: TFunction,
  linkAttachment: AttachmentLinker,
): ExportedMessage {
  const { id, kind, state, senderId } = message;
  const { replyToMessageId, isForwarded }: ContentOptions = hasUserContent(message) ? message : {};
  const call = message.kind === 'call' ? message.call : undefined;
  const sentAt = new Date(getMessageTime(message)).toISOString();
  const senderName = getMemberName(profiles, senderId, t);
  const { body, entities } = getFormattedText(message);
  const options = { entities, isEdited: getEditTime(message) > 0 || undefined, replyToMessageId, isForwarded };
  const content = hasAttachment(message)
    ? { attachment: toExportedAttachment(message, linkAttachment), text: body || undefined }
    : { text: describeMessage(message, profiles, t) };
  return { id, kind, state, sentAt, senderId, senderName, ...content, ...options, call };
}

export function toExportedSavedItem(item: SavedItem, t: TFunction, linkAttachment: AttachmentLinker): ExportedMessage {
  const { senderName, chatTitle } = translateSourceNames(item.source, t);
  const fields = {
    id: item.sourceMessageId,
    state: 'sent' as const,
    sentAt: new Date(item.source.sentAt).toISOString(),
    senderName,
    chatTitle,
  };
  return item.kind === 'file'
    ? {
        ...fields,
        kind: item.attachmentKind,
        text: item.caption,
        attachment: toExportedAttachment({ ...item, kind: item.attachmentKind }, linkAttachment),
      }
    : { ...fields, kind: 'text', text: item.bodyMarkdown };
}

/** `YYYY-MM-DD hh:mm:ss` in the device's time zone. */
export function formatLocalTimestamp(date: Date): string {
  return new Date(date.getTime() - date.getTimezoneOffset() * 60_000).toISOString().slice(0, 19).replace('T', ' ');
}

export function formatTranscript(messages: ExportedMessage[], t: TFunction): string {
  const lines = messages.map(({ kind, state, sentAt, senderName, chatTitle, text, attachment }) => {
    const author = kind === 'system' ? '' : `${senderName}${chatTitle ? ` (${chatTitle})` : ''}: `;
    const content = attachment
      ? `<${t(attachment.video ? 'media.video' : `chats.kinds.${kind as AttachmentKind}`)}> ${attachment.path}${text ? `\n${text}` : ''}`
      : text;
    const status = state === 'sending' || state === 'failed' ? ` <${t(`chats.states.${state}`)}>` : '';
    // The indent keeps a line of one message from reading as another message.
    const entry = `${author}${content}${status}`.replace(/\r\n|[\n\r\u2028\u2029]/g, '\n    ');
    return `[${formatLocalTimestamp(new Date(sentAt))}] ${entry}\n`;
  });
  return lines.join('');
}

export function formatNote(note: NoteContent, linkAttachment: AttachmentLinker): string {
  const { title } = note;
  let { bodyMarkdown } = note;
  for (const attachment of listReferencedAttachments(note)) {
    const path = linkAttachment(toMediaItem(attachment));
    const url = path.replace(/[ ()%#]/g, (character) => `%${character.charCodeAt(0).toString(16)}`);
    bodyMarkdown = bodyMarkdown.replaceAll(`attachment:${attachment.id}`, () => url);
  }
  if (title.trim() === '') return bodyMarkdown;
  // A title is plain text.
  return `# ${title.replace(/[\\`*_[\]<>#&~]/g, '\\$&').replace(/\s+/g, ' ')}\n\n${bodyMarkdown}`;
}

export function formatJson(value: object): string {
  return `${JSON.stringify(value, null, 2)}\n`;
}

/** The parts of `formatJson({ ...fields, messages })`, for at least one message. */
export function* generateMessageJson(fields: object, messages: ExportedMessage[]): Generator<string> {
  const [arrayStart, arrayEnd] = ['{\n  "messages": [', '\n  ]\n}\n'];
  for (const [index, batch] of chunk(messages, MESSAGE_BATCH_SIZE).entries()) {
    if (index === 0) yield formatJson({ ...fields, messages: batch }).slice(0, -arrayEnd.length);
    else yield `,${formatJson({ messages: batch }).slice(arrayStart.length, -arrayEnd.length)}`;
  }
  yield arrayEnd;
}
