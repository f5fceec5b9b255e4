// Narrows a message with an attachment to a media item.
import type { MediaItem } from '../../types/media';
import type { Message } from '../message/message';

export function hasAttachment<T extends Message>(message: T): message is T & MediaItem {
  return message.attachment !== undefined;
}
