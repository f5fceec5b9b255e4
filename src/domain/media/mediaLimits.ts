// Size limits and ownership of media objects, shared by the app and the functions. firestore.rules mirrors them.
import type { MediaKind } from '../../types/media';
import type { ImageHeader } from '../../utils/imageHeader';
import { AppError, type ErrorReason } from '../common/errors';

export const MEGABYTE = 1_048_576;

export const MAX_ALBUM_SIZE = 30;
/** Of `Attachment.preview`, in Base64 characters. */
export const MAX_INLINE_PREVIEW_LENGTH = 24_000;

const FILE_LIMIT = { maxBytes: 100 * MEGABYTE, reason: 'media.errors.fileTooLarge' } as const;

export const MEDIA_LIMITS: Record<MediaKind, { maxBytes: number; reason: ErrorReason }> = {
  image: { maxBytes: 20 * MEGABYTE, reason: 'media.errors.imageTooLarge' },
  file: FILE_LIMIT,
  voice: FILE_LIMIT,
  // Applies to the encoded square, which is far smaller than its source.
  avatar: { maxBytes: 2 * MEGABYTE, reason: 'common.errors.invalidRequest' },
};

/** Above a 108-megapixel camera. Lists show such a photo through a thumbnail. */
const MAX_PHOTO_PIXEL_COUNT = 120_000_000;
/** Other formats compress to almost nothing, and lists decode them whole. */
const MAX_GRAPHIC_PIXEL_COUNT = 50_000_000;

export function isPhotoFormat(mime: string): boolean {
  return /hei[cf]|jpe?g/.test(mime);
}

export function exceedsPixelLimit({ mime, width, height }: ImageHeader): boolean {
  return width * height > (isPhotoFormat(mime) ? MAX_PHOTO_PIXEL_COUNT : MAX_GRAPHIC_PIXEL_COUNT);
}

export function assertMediaSize(kind: MediaKind, bytes: number): void {
  const { maxBytes, reason } = MEDIA_LIMITS[kind];
  if (bytes > maxBytes) throw new AppError(reason, `bytes must be at most ${maxBytes} for ${kind}, received ${bytes}`);
}

export function isObjectOwner(userId: string, objectKey: string): boolean {
  return objectKey.startsWith(`${userId}/`);
}
