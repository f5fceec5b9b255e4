// Reads the size that a decoder would allocate for an image file, without decoding it.
import { maxBy } from 'es-toolkit/array/maxBy';
import {
  concatenateBytes,
  detectImageMime,
  findJpegMarker,
  getColorTableLength,
  GIF_BLOCKS,
  readAscii,
} from './imageMetadata';
import { findBox, listChildBoxes } from './isoBoxes';

/** Only a file with a large color profile or metadata has its size further in. */
const PREFIX_BYTE_COUNT = 16_384;

export interface ImageHeader {
  mime: string;
  /** As stored, before any Exif rotation. */
  width: number;
  height: number;
}

/** A read past the end of `view` throws a RangeError. */
type SizeReader = (bytes: Uint8Array, view: DataView) => [width: number, height: number] | null;

const readJpegSize: SizeReader = (bytes, view) => {
  for (let offset = findJpegMarker(bytes, 2); ;) {
    const marker = view.getUint8(offset + 1);
    const isStartOfFrame = marker >> 4 === 0xc && ![0xc4, 0xc8, 0xcc].includes(marker);
    if (isStartOfFrame) return [view.getUint16(offset + 7), view.getUint16(offset + 5)];
    // A decoder reads no length after these markers, so it could find a frame that this loop skips.
    if (marker < 0xc0 || (marker >= 0xd8 && marker <= 0xda)) return null;
    offset = findJpegMarker(bytes, offset + 2 + view.getUint16(offset + 2));
  }
};

const readPngSize: SizeReader = (bytes, view) =>
  readAscii(bytes, 12, 4) === 'IHDR' ? [view.getUint32(16), view.getUint32(20)] : null;

/** Decoders enlarge the stated canvas to fit the first frame. */
const readGifSize: SizeReader = (_bytes, view) => {
  const readUint16 = (offset: number): number => view.getUint16(offset, true);
  let offset = 13 + getColorTableLength(view.getUint8(10));
  while (view.getUint8(offset) === GIF_BLOCKS.extension) {
    offset += 2;
    while (view.getUint8(offset) > 0) offset += view.getUint8(offset) + 1;
    offset++;
  }
  if (view.getUint8(offset) !== GIF_BLOCKS.image) return null;
  return [
    Math.max(readUint16(6), readUint16(offset + 1) + readUint16(offset + 5)),
    Math.max(readUint16(8), readUint16(offset + 3) + readUint16(offset + 7)),
  ];
};

const readWebpSize: SizeReader = (bytes, view) => {
  const readBits = (offset: number, firstBit: number, bitCount: number): number =>
    (view.getUint32(offset, true) >>> firstBit) % 2 ** bitCount;
  switch (readAscii(bytes, 12, 4)) {
    case 'VP8X':
      return [readBits(24, 0, 24) + 1, readBits(26, 8, 24) + 1];
    case 'VP8L':
      return [readBits(21, 0, 14) + 1, readBits(21, 14, 14) + 1];
    case 'VP8 ':
      return [readBits(26, 0, 14), readBits(26, 16, 14)];
    default:
      return null;
  }
};

const SIZE_READERS: Record<string, SizeReader> = {
  'image/jpeg': readJpegSize,
  'image/png': readPngSize,
  'image/gif': readGifSize,
  'image/webp': readWebpSize,
};

/** `bytes` may be the start of a file. Returns `null` for another format, and if `bytes` has no valid size. */
export function parseImageHeader(bytes: Uint8Array): ImageHeader | null {
  const mime = detectImageMime(bytes);
  if (!mime) return null;
  try {
    const size = SIZE_READERS[mime]!(bytes, new DataView(bytes.buffer, bytes.byteOffset, bytes.length));
    return size && { mime, width: size[0], height: size[1] };
  } catch {
    return null;
  }
}

/** For HEIF, AVIF and BMP, which are converted before they are sent. `bytes` is the whole file. */
export function parseConvertibleHeader(bytes: Uint8Array): ImageHeader | null {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  try {
    if (readAscii(bytes, 0, 2) === 'BM') {
      const hasShortSides = view.getUint32(14, true) === 12;
      const readSide = (index: number): number =>
        hasShortSides ? view.getUint16(18 + 2 * index, true) : Math.abs(view.getInt32(18 + 4 * index, true));
      return { mime: 'image/bmp', width: readSide(0), height: readSide(1) };
    }
    const properties = findBox(bytes, { bodyStart: 0, end: bytes.length }, 'meta', 'iprp', 'ipco');
    const boxes = properties ? listChildBoxes(bytes, properties) : [];
    const mime = boxes.some(({ type }) => type === 'av1C') ? 'image/avif' : 'image/heic';
    // Tiles and thumbnails have sizes of their own.
    const headers = boxes
      .filter(({ type }) => type === 'ispe')
      .map(({ bodyStart }) => ({ mime, width: view.getUint32(bodyStart + 4), height: view.getUint32(bodyStart + 8) }));
    return maxBy(headers, ({ width, height }) => width * height) ?? null;
  } catch {
    return null;
  }
}

/** Streams, because `slice` reads the whole file on phones. */
async function readPrefix(content: Blob): Promise<Uint8Array> {
  const reader = content.stream().getReader();
  const chunks: Uint8Array[] = [];
  for (let byteCount = 0; byteCount < PREFIX_BYTE_COUNT;) {
    const { value } = await reader.read();
    if (!value) break;
    chunks.push(value);
    byteCount += value.length;
  }
  await reader.cancel();
  return concatenateBytes(chunks);
}

export async function readImageHeader(content: Blob): Promise<ImageHeader | null> {
  const header = content.size > PREFIX_BYTE_COUNT ? parseImageHeader(await readPrefix(content)) : null;
  return header ?? parseImageHeader(new Uint8Array(await content.arrayBuffer()));
}
