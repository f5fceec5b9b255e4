// The layout of an account's directory. Stored files are named by object key, never by a sender's file name.
import { isPreviewCropped } from '../../domain/media/mediaItems';
import type { MediaItem, StorageCategory } from '../../types/media';

export const DIRECTORY_CATEGORIES = {
  images: 'images',
  files: 'files',
  thumbnails: 'cache',
  avatars: 'cache',
  partial: 'cache',
  exports: 'cache',
  archives: 'cache',
} as const satisfies Record<string, StorageCategory>;

export type DirectoryName = keyof typeof DIRECTORY_CATEGORIES;

/** Native image loaders and players choose a decoder by extension. */
const EXTENSIONS = new Map([
  ['image/jpeg', '.jpg'],
  ['image/png', '.png'],
  ['image/gif', '.gif'],
  ['image/webp', '.webp'],
  ['audio/mp4', '.m4a'],
  ['audio/wav', '.wav'],
  ['audio/webm', '.webm'],
]);
/** Only for a video sent as media. One sent as a file has the path that format 1 gave it. */
const VIDEO_EXTENSIONS = new Map([
  ['video/mp4', '.mp4'],
  ['video/quicktime', '.mov'],
  ['video/webm', '.webm'],
]);
/** File systems allow 255 bytes. The rest is for `addCopyNumber`. */
const MAX_NAME_BYTES = 245;

export function getExtension(mime: string): string {
  return EXTENSIONS.get(mime.split(';')[0]!) ?? '.bin';
}

export function getObjectName(objectKey: string): string {
  return objectKey.replace(/[^\w-]/g, '_');
}

/** The inverse of the path functions below. */
export function parseObjectName(path: string): string {
  return path.split(/[/.]/)[1]!;
}

export function getAttachmentPath({ kind, attachment }: Pick<MediaItem, 'kind' | 'attachment'>): string {
  const extension = (attachment.video && VIDEO_EXTENSIONS.get(attachment.mime)) ?? getExtension(attachment.mime);
  return `${kind === 'image' ? 'images' : 'files'}/${getObjectName(attachment.objectKey)}${extension}`;
}

export function getThumbnailPath({ attachment }: Pick<MediaItem, 'attachment'>): string {
  const name = `${getObjectName(attachment.objectKey)}${isPreviewCropped(attachment) ? '.cropped' : ''}`;
  return `thumbnails/${name}${attachment.mime === 'image/jpeg' ? '.jpg' : '.webp'}`;
}

/** Whether `path` is an attachment or its thumbnail. */
export function isAttachmentPath(path: string): boolean {
  return /^(images|files|thumbnails)\//.test(path);
}

export function getAvatarPath(avatarKey: string): string {
  return `avatars/${getObjectName(avatarKey)}.webp`;
}

/** The copy for a share sheet has the file's own name only if that is one plain path segment. */
export function getExportPath(fileName: string): string {
  const isPlainSegment =
    /^[^\0-\x1f/\\]+$/.test(fileName) &&
    !/\.\.|^\.$|^\s|\s$/.test(fileName) &&
    new TextEncoder().encode(fileName).length <= MAX_NAME_BYTES;
  return `exports/${isPlainSegment ? fileName : `attachment${/\.\w{1,10}$/.exec(fileName)?.[0] ?? ''}`}`;
}

/** `scan.pdf` for `copyNumber` 1, then `scan (2).pdf`. */
export function addCopyNumber(path: string, copyNumber: number): string {
  return copyNumber === 1 ? path : path.replace(/(\.[^./]+)?$/, ` (${copyNumber})$1`);
}

/** The key of the row with the newest `serverAt` that Clear media has covered. */
export function getMediaClearedKey(conversationId: string): string {
  return `mediaClearedAt/${conversationId}`;
}
