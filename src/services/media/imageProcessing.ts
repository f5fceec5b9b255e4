// Turns picked images into what is stored: an image without metadata, an avatar or a thumbnail.
import { AppError } from '../../domain/common/errors';
import { exceedsPixelLimit, isPhotoFormat } from '../../domain/media/mediaLimits';
import type { ImageEncoding, ImageSize, MediaDevice, NamedFile } from '../../types/media';
import { readImageHeader, type ImageHeader } from '../../utils/imageHeader';
import { stripImageMetadata, type StrippedImage } from '../../utils/imageMetadata';
import { getExtension } from './filePaths';

const ENCODING_QUALITY = 0.85;
/** firestore.rules has the same cap. */
const MAX_IMAGE_SIDE = 100_000;
export const AVATAR_SIDE = 512;
export const THUMBNAIL_SIDE = 800;

export interface PreparedImage extends StrippedImage, ImageSize {
  fileName: string;
}

function rejectAsUndecodable(cause: unknown): never {
  throw new AppError('media.errors.undecodable', `Image decoding failed: ${cause}`);
}

function assertPixelCount(header: ImageHeader | null): void {
  if (!header || !exceedsPixelLimit(header)) return;
  throw new AppError(
    'media.errors.tooManyPixels',
    `${header.width}×${header.height} exceeds the limit of ${header.mime}`,
  );
}

/** Measuring decodes the image, so its header is checked first. */
async function measureWithinLimit(device: MediaDevice, content: Blob): Promise<ImageSize> {
  assertPixelCount(await readImageHeader(content));
  return device.measureImage(content).catch(rejectAsUndecodable);
}

async function transcodeImage(
  device: MediaDevice,
  content: Blob,
  { format, maxSide, isSquare }: Pick<ImageEncoding, 'format'> & { maxSide: number; isSquare?: boolean },
): Promise<StrippedImage> {
  const size = await measureWithinLimit(device, content);
  const shortSide = Math.min(size.width, size.height);
  const { width, height } = isSquare ? { width: shortSide, height: shortSide } : size;
  const scaleSide = (side: number): number =>
    Math.ceil((side * Math.min(maxSide, Math.max(width, height))) / Math.max(width, height));
  const encoding = {
    format,
    quality: ENCODING_QUALITY,
    region: {
      originX: Math.floor((size.width - width) / 2),
      originY: Math.floor((size.height - height) / 2),
      width,
      height,
    },
    outputSize: { width: scaleSide(width), height: scaleSide(height) },
  };
  const bytes = await device.encodeImage(content, encoding).catch(rejectAsUndecodable);
  // This also finds the actual type: Safari answers a request for WebP with PNG.
  return stripImageMetadata(bytes) ?? rejectAsUndecodable(`the ${format} encoder returned an unknown format`);
}

/** A format that not every device can show is converted to one that all can. */
export async function prepareImage(
  device: MediaDevice,
  { content, fileName, mime }: NamedFile,
): Promise<PreparedImage> {
  const size = await measureWithinLimit(device, content);
  if (Math.max(size.width, size.height) > MAX_IMAGE_SIDE)
    rejectAsUndecodable(`a side exceeds ${MAX_IMAGE_SIDE} pixels`);
  const original = stripImageMetadata(new Uint8Array(await content.arrayBuffer()));
  if (original) return { ...original, ...size, fileName };
  assertPixelCount({ ...size, mime });
  const format = isPhotoFormat(mime) ? 'jpeg' : 'webp';
  const converted = await transcodeImage(device, content, { format, maxSide: MAX_IMAGE_SIDE });
  return { ...converted, ...size, fileName: fileName.replace(/\.\w+$/, '') + getExtension(converted.mime) };
}

/** The header of a received image that is safe to decode. The type and size in its message are only the sender's claim. */
export async function readDecodableHeader(content: Blob): Promise<ImageHeader | undefined> {
  // The file can be removed while it is read.
  const header = await readImageHeader(content).catch(() => null);
  return header && !exceedsPixelLimit(header) ? header : undefined;
}

export function createAvatarImage(device: MediaDevice, content: Blob): Promise<StrippedImage> {
  return transcodeImage(device, content, { format: 'webp', maxSide: AVATAR_SIDE, isSquare: true });
}

export function createThumbnailImage(device: MediaDevice, content: Blob): Promise<StrippedImage> {
  return transcodeImage(device, content, { format: 'jpeg', maxSide: THUMBNAIL_SIDE });
}
