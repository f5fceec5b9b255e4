// Turns picked images into what is stored: an image without metadata, an avatar, a thumbnail or an inline preview.
import { fromByteArray, toByteArray } from 'base64-js';
import { AppError } from '../../domain/common/errors';
import { getPreviewRegion } from '../../domain/media/mediaItems';
import { exceedsPixelLimit, isPhotoFormat, MAX_INLINE_PREVIEW_LENGTH } from '../../domain/media/mediaLimits';
import type { ImageEncoding, ImageSize, MediaDevice, NamedFile } from '../../types/media';
import { parseConvertibleHeader, parseImageHeader, readImageHeader, type ImageHeader } from '../../utils/imageHeader';
import { stripImageMetadata, type StrippedImage } from '../../utils/imageMetadata';

const ENCODING_QUALITY = 0.85;
const INLINE_PREVIEW_QUALITY = 0.6;
/** firestore.rules has the same cap. */
const MAX_IMAGE_SIDE = 100_000;
export const AVATAR_SIDE = 512;
const THUMBNAIL_SIDE = 800;
/** A thumbnail is still, and an image of another format than JPEG may be animated up to this size. */
const MAX_ANIMATION_SIDE = 2_048;
export const PLACEHOLDER_SIDE = 32;
export const POSTER_SIDE = 480;

/** By Exif orientation. */
const UPRIGHT_TRANSFORMS: Record<number, ImageEncoding['transform']> = {
  2: { degrees: 0, isMirrored: true },
  3: { degrees: 180, isMirrored: false },
  4: { degrees: 180, isMirrored: true },
  5: { degrees: 90, isMirrored: true },
  6: { degrees: 90, isMirrored: false },
  7: { degrees: 270, isMirrored: true },
  8: { degrees: 270, isMirrored: false },
};

interface TranscodingOptions extends Pick<ImageEncoding, 'format' | 'transform'> {
  maxSide?: number;
  quality?: number;
  selectRegion?(size: ImageSize): ImageEncoding['region'];
}

export interface TranscodedImage extends StrippedImage {
  /** Upright. */
  sourceSize: ImageSize;
}

function rejectAsUndecodable(cause: unknown): never {
  if (cause instanceof AppError) throw cause;
  throw new AppError('media.errors.undecodable', `Image decoding failed: ${cause}`);
}

function assertPixelCount(header: ImageHeader | null): void {
  if (!header) return;
  const { mime, width, height } = header;
  if (exceedsPixelLimit(header))
    throw new AppError('media.errors.tooManyPixels', `${width}×${height} exceeds the limit of ${mime}`);
  if (Math.max(width, height) > MAX_IMAGE_SIDE) rejectAsUndecodable(`a side exceeds ${MAX_IMAGE_SIDE} pixels`);
}

function selectCenteredSquare({ width, height }: ImageSize): ImageEncoding['region'] {
  const side = Math.min(width, height);
  return {
    originX: Math.floor((width - side) / 2),
    originY: Math.floor((height - side) / 2),
    width: side,
    height: side,
  };
}

async function transcodeImage(
  device: MediaDevice,
  content: Blob,
  { maxSide = MAX_IMAGE_SIDE, quality = ENCODING_QUALITY, selectRegion, ...options }: TranscodingOptions,
): Promise<TranscodedImage> {
  // Measuring decodes the image, so its header is checked first.
  const header =
    (await readImageHeader(content)) ?? parseConvertibleHeader(new Uint8Array(await content.arrayBuffer()));
  assertPixelCount(header);
  const sourceSize = await device.measureImage(content).catch(rejectAsUndecodable);
  assertPixelCount({ mime: header?.mime ?? 'an unknown format', ...sourceSize });
  const region = selectRegion?.(sourceSize) ?? { originX: 0, originY: 0, ...sourceSize };
  const longSide = Math.max(region.width, region.height);
  const scaleSide = (side: number): number => Math.ceil((side * Math.min(maxSide, longSide)) / longSide);
  const outputSize = { width: scaleSide(region.width), height: scaleSide(region.height) };
  const bytes = await device
    .encodeImage(content, { ...options, quality, region, outputSize })
    .catch(rejectAsUndecodable);
  // This also finds the actual type: Safari answers a request for WebP with PNG.
  const image =
    stripImageMetadata(bytes) ?? rejectAsUndecodable(`the ${options.format} encoder returned an unknown format`);
  return { ...image, sourceSize };
}

/** A format that not every device can show is converted to one that all can, and so is an orientation. */
export async function prepareImage(
  device: MediaDevice,
  { content, mime }: NamedFile,
  withTemporaryFile: <T>(image: StrippedImage, task: (content: Blob) => Promise<T>) => Promise<T>,
): Promise<StrippedImage> {
  const bytes = new Uint8Array(await content.arrayBuffer());
  const image = stripImageMetadata(bytes);
  if (!image) {
    const format = isPhotoFormat(parseConvertibleHeader(bytes)?.mime ?? mime) ? 'jpeg' : 'webp';
    return transcodeImage(device, content, { format });
  }
  assertPixelCount(parseImageHeader(image.bytes));
  const transform = UPRIGHT_TRANSFORMS[image.removedOrientation ?? 1];
  if (!transform) return image;
  const format = image.mime === 'image/png' ? 'png' : 'webp';
  return withTemporaryFile(image, (copy) => transcodeImage(device, copy, { format, transform }));
}

/** The header of a received image that is safe to decode. The type and size in its message are only the sender's claim. */
export async function readDecodableHeader(content: Blob): Promise<ImageHeader | undefined> {
  // The file can be removed while it is read.
  const header = await readImageHeader(content).catch(() => null);
  return header && !exceedsPixelLimit(header) ? header : undefined;
}

export function createAvatarImage(device: MediaDevice, content: Blob): Promise<StrippedImage> {
  return transcodeImage(device, content, { format: 'webp', maxSide: AVATAR_SIDE, selectRegion: selectCenteredSquare });
}

export function needsThumbnail({ mime, width, height }: ImageHeader): boolean {
  return Math.max(width, height) > (mime === 'image/jpeg' ? THUMBNAIL_SIDE : MAX_ANIMATION_SIDE);
}

/** WebP keeps transparency. */
export function createThumbnailImage(device: MediaDevice, content: Blob, mime: string): Promise<TranscodedImage> {
  const format = mime === 'image/jpeg' ? 'jpeg' : 'webp';
  return transcodeImage(device, content, { format, maxSide: THUMBNAIL_SIDE, selectRegion: getPreviewRegion });
}

/** The value of `Attachment.preview`. A detailed image gets a smaller side than `maxSide`, so that it fits. */
export async function createInlinePreview(
  device: MediaDevice,
  content: Blob,
  maxSide: number,
): Promise<{ preview: string; sourceSize: ImageSize }> {
  const options = { maxSide, quality: INLINE_PREVIEW_QUALITY, selectRegion: getPreviewRegion };
  const { bytes, sourceSize } = await transcodeImage(device, content, { ...options, format: 'jpeg' });
  const preview = fromByteArray(bytes);
  if (preview.length <= MAX_INLINE_PREVIEW_LENGTH) return { preview, sourceSize };
  return createInlinePreview(device, content, Math.floor(maxSide * 0.7));
}

/** Returns `undefined` unless a sender's `preview` is a small image. */
export function toInlinePreviewUri(preview = ''): string | undefined {
  const header =
    /^[A-Za-z\d+/]+=*$/.test(preview) && preview.length % 4 === 0 && parseImageHeader(toByteArray(preview));
  if (!header || Math.max(header.width, header.height) > POSTER_SIDE) return undefined;
  return `data:${header.mime};base64,${preview}`;
}
