// Removes metadata from JPEG, PNG, GIF and WebP files without decoding them, so that quality, transparency and
// animation are unchanged. Only blocks that affect rendering are copied, and nothing after the end of the image is.

export interface StrippedImage {
  bytes: Uint8Array<ArrayBuffer>;
  mime: string;
  /** The Exif orientation that a still PNG or WebP image had. Decoders disagree on it, so it is not kept. */
  removedOrientation?: number;
}

/** Returns the parts of the output. A read past the end of `view` throws a RangeError. */
type BlockFilter = (
  bytes: Uint8Array,
  view: DataView,
  onChunk: (type: string, payload: Uint8Array) => void,
) => Uint8Array[];

const ORIENTATION_TAG = 0x0112;
const EXIF_HEADER = 'Exif\0\0';
const JPEG_MARKERS = { startOfScan: 0xda, endOfImage: 0xd9, firstApplication: 0xe0, exif: 0xe1 };
const JPEG_RENDERING_SEGMENTS = /^(JFIF\0|ICC_PROFILE\0|Adobe)/;
const PNG_RENDERING_CHUNKS = /IHDR|PLTE|IDAT|IEND|tRNS|gAMA|cHRM|sRGB|iCCP|cICP|sBIT|pHYs|acTL|fcTL|fdAT/;
export const GIF_BLOCKS = { extension: 0x21, image: 0x2c, trailer: 0x3b, graphicControl: 0xf9 };
const GIF_RENDERING_EXTENSIONS = /NETSCAPE2\.0|ANIMEXTS1\.0|ICCRGBG1012/;
const WEBP_RENDERING_CHUNKS = /VP8[ LX]|ALPH|ANIM|ANMF|ICCP/;
const WEBP_METADATA_FLAGS = 0b1100;

export function readAscii(bytes: Uint8Array, offset: number, length: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + length));
}

export function concatenateBytes(parts: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const result = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    result.set(part, offset);
    offset += part.length;
  }
  return result;
}

/** Returns 1, upright, if `tiff` is truncated or has no orientation. */
function readOrientation(tiff: Uint8Array): number {
  if (tiff.length < 8) return 1;
  const view = new DataView(tiff.buffer, tiff.byteOffset, tiff.length);
  const isLittleEndian = readAscii(tiff, 0, 2) === 'II';
  const firstEntry = view.getUint32(4, isLittleEndian) + 2;
  if (firstEntry > tiff.length) return 1;
  const end = Math.min(tiff.length, firstEntry + 12 * view.getUint16(firstEntry - 2, isLittleEndian));
  for (let entry = firstEntry; entry + 12 <= end; entry += 12) {
    if (view.getUint16(entry, isLittleEndian) === ORIENTATION_TAG) return view.getUint16(entry + 8, isLittleEndian);
  }
  return 1;
}

/** A JPEG Exif segment whose only entry is `orientation`. */
function createOrientationSegment(orientation: number): Uint8Array {
  const header = Array.from(`${EXIF_HEADER}MM\0*`, (character) => character.charCodeAt(0));
  const entry = [ORIENTATION_TAG >> 8, ORIENTATION_TAG & 0xff, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0];
  const payload = [...header, 0, 0, 0, 8, 0, 1, ...entry, 0, 0, 0, 0];
  return Uint8Array.from([0xff, JPEG_MARKERS.exif, 0, payload.length + 2, ...payload]);
}

/** The next marker that is not a stuffed byte, a fill byte or a restart marker; `bytes.length` if there is none. */
export function findJpegMarker(bytes: Uint8Array, start: number): number {
  for (let offset = bytes.indexOf(0xff, start); offset >= 0; offset = bytes.indexOf(0xff, offset + 1)) {
    const code = bytes[offset + 1] ?? 0;
    if (code !== 0 && code !== 0xff && (code & 0xf8) !== 0xd0) return offset;
  }
  return bytes.length;
}

const filterJpegSegments: BlockFilter = (bytes, view) => {
  const parts = [bytes.subarray(0, 2)];
  let offset = findJpegMarker(bytes, 2);
  while (offset < bytes.length && bytes[offset + 1] !== JPEG_MARKERS.endOfImage) {
    const marker = view.getUint8(offset + 1);
    const end = offset + 2 + view.getUint16(offset + 2);
    const nextOffset = findJpegMarker(bytes, end);
    const identifier = readAscii(bytes, offset + 4, 12);
    if (marker === JPEG_MARKERS.exif && identifier.startsWith(EXIF_HEADER)) {
      const orientation = readOrientation(bytes.subarray(offset + 4 + EXIF_HEADER.length, end));
      if (orientation !== 1) parts.push(createOrientationSegment(orientation));
    } else if (marker < JPEG_MARKERS.firstApplication || JPEG_RENDERING_SEGMENTS.test(identifier)) {
      parts.push(bytes.subarray(offset, marker === JPEG_MARKERS.startOfScan ? nextOffset : end));
    }
    offset = nextOffset;
  }
  return [...parts, bytes.subarray(offset, offset + 2)];
};

const filterPngChunks: BlockFilter = (bytes, view, onChunk) => {
  const parts = [bytes.subarray(0, 8)];
  for (let offset = 8, chunkType = ''; chunkType !== 'IEND';) {
    const end = offset + 12 + view.getUint32(offset);
    chunkType = readAscii(bytes, offset + 4, 4);
    onChunk(chunkType, bytes.subarray(offset + 8, end - 4));
    if (PNG_RENDERING_CHUNKS.test(chunkType)) parts.push(bytes.subarray(offset, end));
    offset = end;
  }
  return parts;
};

export function getColorTableLength(flags: number): number {
  return flags & 0x80 ? 3 * 2 ** ((flags & 0b111) + 1) : 0;
}

const filterGifBlocks: BlockFilter = (bytes, view) => {
  let offset = 13 + getColorTableLength(view.getUint8(10));
  const parts = [bytes.subarray(0, offset)];
  while (offset < bytes.length && bytes[offset] !== GIF_BLOCKS.trailer) {
    const isImage = bytes[offset] === GIF_BLOCKS.image;
    let terminator = offset + (isImage ? 11 + getColorTableLength(view.getUint8(offset + 9)) : 2);
    while (view.getUint8(terminator) > 0) terminator += view.getUint8(terminator) + 1;
    const affectsRendering =
      isImage ||
      bytes[offset + 1] === GIF_BLOCKS.graphicControl ||
      GIF_RENDERING_EXTENSIONS.test(readAscii(bytes, offset + 3, 11));
    if (affectsRendering) parts.push(bytes.subarray(offset, terminator + 1));
    offset = terminator + 1;
  }
  return [...parts, bytes.subarray(offset, offset + 1)];
};

const filterWebpChunks: BlockFilter = (bytes, view, onChunk) => {
  const parts = [bytes.subarray(0, 12)];
  for (let offset = 12; offset < 8 + view.getUint32(4, true);) {
    const length = view.getUint32(offset + 4, true);
    const end = offset + 8 + length + (length % 2);
    onChunk(readAscii(bytes, offset, 4), bytes.subarray(offset + 8, end));
    if (WEBP_RENDERING_CHUNKS.test(readAscii(bytes, offset, 4))) parts.push(bytes.subarray(offset, end));
    offset = end;
  }
  const output = concatenateBytes(parts);
  const outputView = new DataView(output.buffer);
  outputView.setUint32(4, output.length - 8, true);
  if (readAscii(output, 12, 4) === 'VP8X') outputView.setUint8(20, outputView.getUint8(20) & ~WEBP_METADATA_FLAGS);
  return [output];
};

const IMAGE_FORMATS = [
  { mime: 'image/jpeg', signature: /^\xff\xd8\xff/, filterBlocks: filterJpegSegments },
  { mime: 'image/png', signature: /^\x89PNG/, filterBlocks: filterPngChunks },
  { mime: 'image/gif', signature: /^GIF8[79]a/, filterBlocks: filterGifBlocks },
  { mime: 'image/webp', signature: /^RIFF[^]{4}WEBP/, filterBlocks: filterWebpChunks },
];

function detectFormat(bytes: Uint8Array): (typeof IMAGE_FORMATS)[number] | undefined {
  return IMAGE_FORMATS.find(({ signature }) => signature.test(readAscii(bytes, 0, 12)));
}

export function detectImageMime(bytes: Uint8Array): string | undefined {
  return detectFormat(bytes)?.mime;
}

/** Returns `null` for any other format, and for a file whose block structure is invalid. */
export function stripImageMetadata(bytes: Uint8Array): StrippedImage | null {
  const format = detectFormat(bytes);
  if (!format) return null;
  let orientation = 1;
  let isAnimated = false;
  function inspectChunk(type: string, payload: Uint8Array): void {
    isAnimated ||= /acTL|ANIM/.test(type);
    if (!/eXIf|EXIF/.test(type)) return;
    const hasHeader = readAscii(payload, 0, EXIF_HEADER.length) === EXIF_HEADER;
    orientation = readOrientation(payload.subarray(hasHeader ? EXIF_HEADER.length : 0));
  }
  try {
    const parts = format.filterBlocks(bytes, new DataView(bytes.buffer, bytes.byteOffset, bytes.length), inspectChunk);
    return { bytes: concatenateBytes(parts), mime: format.mime, removedOrientation: isAnimated ? 1 : orientation };
  } catch {
    return null;
  }
}
