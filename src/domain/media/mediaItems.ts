// Turns messages and other attachments into media items.
import type { MediaItem } from '../../types/media';
import type { AttachedContent, Attachment, Message } from '../message/message';

export function hasAttachment<T extends Message>(message: T): message is T & AttachedContent {
  return 'attachment' in message;
}

/** For an attachment outside a message. Only an image has dimensions. */
export function toMediaItem(attachment: Attachment): MediaItem {
  return { id: attachment.id, kind: attachment.width ? 'image' : 'file', attachment };
}
