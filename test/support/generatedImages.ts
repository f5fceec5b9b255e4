// Generates image files. Those with metadata carry `LOCATION_MARKER` in it.
import { randomBytes } from 'node:crypto';
import { crc32, deflateSync } from 'node:zlib';

export const LOCATION_MARKER = 'GPSLatitude=48.8584';

const encodeUint32 = (value: number) => Buffer.from(value.toString(16).padStart(8, '0'), 'hex');
const joinParts = (...parts) => Buffer.concat(parts.map((part) => Buffer.from(part, 'latin1')));

export function encodePngChunk(chunkType: string, payload: Buffer | string) {
  const body = joinParts(chunkType, payload);
  return joinParts(encodeUint32(payload.length), body, encodeUint32(crc32(body)));
}

/** Random RGBA pixels; the first one is fully transparent. */
export function generatePng({ width = 40, height = 30, extraChunks = [] } = {}) {
  const rows = randomBytes(height * (1 + 4 * width)).fill(0, 0, 5);
  for (let row = 0; row < height; row++) rows[row * (1 + 4 * width)] = 0;
  return joinParts(
    '\x89PNG\r\n\x1a\n',
    encodePngChunk('IHDR', joinParts(encodeUint32(width), encodeUint32(height), [8, 6, 0, 0, 0])),
    ...extraChunks,
    encodePngChunk('IDAT', deflateSync(rows)),
    encodePngChunk('IEND', ''),
  );
}

/** A black square at one bit per pixel: 24 kB for a side of 14,000. */
export function generateBlankPng(side: number) {
  return joinParts(
    '\x89PNG\r\n\x1a\n',
    encodePngChunk('IHDR', joinParts(encodeUint32(side), encodeUint32(side), [1, 0, 0, 0, 0])),
    encodePngChunk('IDAT', deflateSync(Buffer.alloc(side * (1 + Math.ceil(side / 8))))),
    encodePngChunk('IEND', ''),
  );
}

/** One pixel that alternates between red and blue. */
export function generateAnimatedGif({ hasLocation = false } = {}) {
  const encodeFrame = (pixelCode) => [
    0x21,
    0xf9,
    4,
    0,
    20,
    0,
    0,
    0,
    0x2c,
    0,
    0,
    0,
    0,
    1,
    0,
    1,
    0,
    0,
    2,
    2,
    pixelCode,
    1,
    0,
  ];
  return joinParts(
    'GIF89a',
    [1, 0, 1, 0, 0x80, 0, 0, 255, 0, 0, 0, 0, 255],
    '\x21\xff\x0bNETSCAPE2.0\x03\x01\0\0\0',
    hasLocation ? joinParts('\x21\xff\x0bXMP DataXMP', [LOCATION_MARKER.length], LOCATION_MARKER, '\0') : '',
    encodeFrame(0x44),
    encodeFrame(0x4c),
    ';',
  );
}

export function encodeJpegSegment(marker: number, payload: Buffer | string) {
  return joinParts([0xff, marker], encodeUint32(payload.length + 2).subarray(2), payload);
}

/** Little-endian, without the header that JPEG adds. */
export function encodeExif(orientation: number) {
  return joinParts(
    'II*\0',
    [8, 0, 0, 0, 1, 0, 0x12, 1, 3, 0, 1, 0, 0, 0, orientation, 0, 0, 0, 0, 0, 0, 0],
    LOCATION_MARKER,
  );
}

/** Adds Exif, XMP, a comment and a trailer, as a phone's motion photo has. */
export function addJpegMetadata(jpeg: Buffer, orientation: number) {
  const exif = joinParts('Exif\0\0', encodeExif(orientation));
  return joinParts(
    jpeg.subarray(0, 2),
    encodeJpegSegment(0xe1, exif),
    encodeJpegSegment(0xe1, `http://ns.adobe.com/xap/1.0/\0${LOCATION_MARKER}`),
    encodeJpegSegment(0xfe, LOCATION_MARKER),
    jpeg.subarray(2),
    LOCATION_MARKER,
  );
}

export function encodeRiffChunk(chunkType: string, ...parts) {
  const payload = joinParts(...parts);
  return joinParts(chunkType, encodeUint32(payload.length).reverse(), payload, payload.length % 2 ? '\0' : '');
}

/** A 64×96 gradient from red to blue. Neither Node nor Chromium has an encoder, so it was made once with heif-enc. */
export const GRADIENT_HEIC = Buffer.from(
  'AAAAHGZ0eXBoZWljAAAAAG1pZjFoZWljbWlhZgAAAUJtZXRhAAAAAAAAACFoZGxyAAAAAAAAAABwaWN0AAAAAAAAAAAAAAAAAAAAAA5waXRt' +
    'AAAAAAABAAAAImlsb2MAAAAAREAAAQABAAAAAAFmAAEAAAAAAAAALQAAACNpaW5mAAAAAAABAAAAFWluZmUCAAAAAAEAAGh2YzEAAAAAwmlw' +
    'cnAAAACkaXBjbwAAAHhodmNDAQNwAAAAAAAAAAAAHvAA/P34+AAADwMgAAEAGEABDAH//wNwAAADAJAAAAMAAAMAHroCQCEAAQArQgEBA3AA' +
    'AAMAkAAAAwAAAwAeoCCBhZbqSSmubgQEDAgAAAMACAAAAwAIQCIAAQAHRAHBcrAiQAAAABRpc3BlAAAAAAAAAEAAAABgAAAAEHBpeGkAAAAA' +
    'AwgICAAAABZpcG1hAAAAAAAAAAEAAQOBAoMAAAA1bWRhdAAAACkoAa8LYPrJNsezyNl3UwvP5zDbJxk5IcqFhxaI5/nIG2gi8JPVBbc14A==',
  'base64',
);

/** A number is written as 32 bits. */
export function encodeIsoBox(boxType: string, ...parts) {
  const payload = joinParts(...parts.map((part) => (typeof part === 'number' ? encodeUint32(part) : part)));
  return joinParts(encodeUint32(payload.length + 8), boxType, payload);
}

/** The structure of a camera's MP4 file, with a location everywhere that cameras write one. It has no real frames. */
export function generateLocatedMp4() {
  const fileType = encodeIsoBox('ftyp', 'isom', 0);
  const encodeTrack = (handler, ...tables) =>
    encodeIsoBox(
      'trak',
      encodeIsoBox('mdia', encodeIsoBox('hdlr', 0, 0, handler), encodeIsoBox('minf', encodeIsoBox('stbl', ...tables))),
      encodeIsoBox('udta', LOCATION_MARKER),
    );
  const [markerLength, firstOffset] = [LOCATION_MARKER.length, fileType.length + 8 + 'frame1'.length];
  return joinParts(
    fileType,
    encodeIsoBox('mdat', 'frame1', LOCATION_MARKER, 'frame2', LOCATION_MARKER, LOCATION_MARKER, 'frame3'),
    encodeIsoBox(
      'moov',
      encodeTrack('vide', encodeIsoBox('stsd', 'codec settings')),
      encodeTrack(
        'meta',
        encodeIsoBox('stsz', 0, 0, 3, markerLength, markerLength, markerLength),
        encodeIsoBox('stsc', 0, 2, 1, 1, 1, 2, 2, 1),
        encodeIsoBox('stco', 0, 2, firstOffset, firstOffset + markerLength + 'frame2'.length),
      ),
      encodeIsoBox('udta', encodeIsoBox('\xa9xyz', LOCATION_MARKER)),
      encodeIsoBox('meta', LOCATION_MARKER),
    ),
    encodeIsoBox('uuid', LOCATION_MARKER),
    encodeIsoBox('free', LOCATION_MARKER),
    LOCATION_MARKER,
  );
}
