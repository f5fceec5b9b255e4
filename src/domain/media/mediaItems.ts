// Narrows a message with an attachment to a media item.
import type { AttachedContent, Message } from '../message/message';

export function hasAttachment<T extends Message>(message: T): message is T & AttachedContent {
  return 'attachment' in message;
}
