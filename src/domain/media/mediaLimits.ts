// Size limits and ownership of media objects, shared by the app and the functions. firestore.rules mirrors them.
import type { MediaKind } from '../../types/media';
import { AppError, type ErrorReason } from '../common/errors';

export const MEGABYTE = 1_048_576;

const FILE_LIMIT = { maxBytes: 100 * MEGABYTE, reason: 'media.errors.fileTooLarge' } as const;

export const MEDIA_LIMITS: Record<MediaKind, { maxBytes: number; reason: ErrorReason }> = {
  image: { maxBytes: 20 * MEGABYTE, reason: 'media.errors.imageTooLarge' },
  file: FILE_LIMIT,
  voice: FILE_LIMIT,
  // Applies to the encoded square, which is far smaller than its source.
  avatar: { maxBytes: 2 * MEGABYTE, reason: 'common.errors.invalidRequest' },
};

export function assertMediaSize(kind: MediaKind, bytes: number): void {
  const { maxBytes, reason } = MEDIA_LIMITS[kind];
  if (bytes > maxBytes) throw new AppError(reason, `bytes must be at most ${maxBytes} for ${kind}, received ${bytes}`);
}

export function isObjectOwner(userId: string, objectKey: string): boolean {
  return objectKey.startsWith(`${userId}/`);
}
