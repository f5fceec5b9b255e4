// Turns messages and other attachments into media items.
import type { ImageSize, MediaItem } from '../../types/media';
import type { AttachedContent, Attachment, Message } from '../message/message';

const MAX_PREVIEW_ASPECT_RATIO = 16 / 9;

export type AttachmentMessage = Message & AttachedContent;

export function hasAttachment<T extends Message>(message: T): message is T & AttachedContent {
  return 'attachment' in message;
}

/** For an attachment outside a message. Only an image has `width`. */
export function toMediaItem(attachment: Attachment): MediaItem {
  return { id: attachment.id, kind: attachment.width ? 'image' : 'file', attachment };
}

/** Whether it is a photo or a video, which albums and the viewer show. */
export function isVisualMedia({ kind, attachment }: Pick<MediaItem, 'kind' | 'attachment'>): boolean {
  return kind === 'image' || (kind === 'file' && attachment.video !== undefined);
}

/** The upright size that the sender states. */
export function getVisualSize({ video, width = 400, height = 400 }: Attachment): ImageSize {
  return video ?? { width, height };
}

/** The part that a list shows: the top of a tall image, the middle of a wide one, and all of any other. */
export function getPreviewRegion(size: ImageSize): ImageSize & { originX: number; originY: number } {
  const width = Math.min(size.width, Math.ceil(size.height * MAX_PREVIEW_ASPECT_RATIO));
  const height = Math.min(size.height, Math.ceil(size.width * MAX_PREVIEW_ASPECT_RATIO));
  return { originX: Math.floor((size.width - width) / 2), originY: 0, width, height };
}

export function isPreviewCropped(attachment: Attachment): boolean {
  const size = getVisualSize(attachment);
  const region = getPreviewRegion(size);
  return region.width < size.width || region.height < size.height;
}
