// Size rules of notes, and the conversion of a message to a saved item.
import { exceedsLimit } from '../../utils/text';
import { hasAttachment } from '../media/mediaItems';
import type { AttachedContent, Message, TextContent } from '../message/message';
import { getMessageTime } from '../message/messageRules';
import type {
  DeletedFavorite,
  FavoriteVersion,
  MessageSource,
  Note,
  NoteContent,
  NoteText,
  SavedItem,
} from './favorite';
import { MAX_NOTE_ATTACHMENT_COUNT, NOTE_BODY_LIMIT, NOTE_TITLE_LIMIT } from './favoriteLimits';
import { listReferencedAttachments } from './noteReferences';

type SavableMessage = Message & (TextContent | AttachedContent);
export type SourceNames = Pick<MessageSource, 'chatTitle' | 'senderName'>;

type NoteLimitError = `favorites.errors.${'titleTooLong' | 'bodyTooLong' | 'tooManyAttachments'}`;

export function getNoteLimitError(content: NoteContent): NoteLimitError | null {
  if (listReferencedAttachments(content).length > MAX_NOTE_ATTACHMENT_COUNT)
    return 'favorites.errors.tooManyAttachments';
  if (exceedsLimit(content.title, NOTE_TITLE_LIMIT)) return 'favorites.errors.titleTooLong';
  return exceedsLimit(content.bodyMarkdown, NOTE_BODY_LIMIT) ? 'favorites.errors.bodyTooLong' : null;
}

export function isLiveNote(version: FavoriteVersion | undefined): version is Note {
  return version?.kind === 'note' && !version.deleted;
}

export function isRestorable(version: FavoriteVersion): version is DeletedFavorite {
  return version.deleted && ('title' in version || 'source' in version);
}

export function isBlankNote({ title, bodyMarkdown }: NoteText): boolean {
  return !/\S/.test(title) && !/\S/.test(bodyMarkdown);
}

export function hasSameContent(left: NoteText, right: NoteText): boolean {
  return left.title === right.title && left.bodyMarkdown === right.bodyMarkdown;
}

/** The object of an unsent attachment may never be uploaded. */
export function canSaveMessage(message: Message): message is SavableMessage {
  return message.kind === 'text' || (hasAttachment(message) && message.state === 'sent');
}

/** The id is derived from the message, so every save of it on any device addresses one document. */
export function toSavedItem(
  message: SavableMessage,
  names: SourceNames,
  ownerId: string,
  updatedAt: number,
): SavedItem {
  const { id, conversationId } = message;
  const source = { ...names, conversationId, sentAt: Math.round(getMessageTime(message)) };
  const fields = { id: `${ownerId}_${id}`, sourceMessageId: id, source, updatedAt, deleted: false as const };
  return message.kind === 'text'
    ? { ...fields, kind: 'message', bodyMarkdown: message.body }
    : {
        ...fields,
        kind: 'file',
        attachment: message.attachment,
        attachmentKind: message.kind,
        ...(message.body && { caption: message.body }),
      };
}
