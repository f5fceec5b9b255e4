import fc from 'fast-check';
import {
  addJpegMetadata,
  encodeJpegSegment,
  encodePngChunk,
  encodeRiffChunk,
  generateAnimatedGif,
  generatePng,
  LOCATION_MARKER,
} from '../../../test/support/generatedImages';
import { stripImageMetadata } from '../imageMetadata';

const stripToBuffer = (bytes) => Buffer.from(stripImageMetadata(bytes).bytes);
const SCAN = Buffer.concat([encodeJpegSegment(0xda, 'scan'), Buffer.from([1, 0xff, 0, 2, 0xff, 0xd3, 3])]);
const PROGRESSIVE_JPEG = Buffer.concat([
  Buffer.from([0xff, 0xd8]),
  encodeJpegSegment(0xe2, 'ICC_PROFILE\0colors'),
  SCAN,
  encodeJpegSegment(0xc4, '\xff\xd9 inside a table'),
  SCAN,
  Buffer.from([0xff, 0xd9]),
]);

function encodeWebp(flags, ...extraChunks) {
  return encodeRiffChunk(
    'RIFF',
    'WEBP',
    encodeRiffChunk('VP8X', [flags], Buffer.alloc(9)),
    encodeRiffChunk('ANMF', 'frame'),
    ...extraChunks,
  );
}

test('keeps only the color profile and the scans of a JPEG', () => {
  expect(stripToBuffer(addJpegMetadata(PROGRESSIVE_JPEG, 1))).toEqual(PROGRESSIVE_JPEG);
});

test.each([2, 6, 8])('keeps JPEG orientation %i without the location', (orientation) => {
  const output = stripToBuffer(addJpegMetadata(PROGRESSIVE_JPEG, orientation));
  expect(output.includes(LOCATION_MARKER)).toBe(false);
  expect(output.includes(Buffer.from([1, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation]))).toBe(true);
  expect(stripToBuffer(output)).toEqual(output);
});

test('removes the text and Exif chunks of a PNG and keeps its animation chunks', () => {
  const png = generatePng({ extraChunks: [encodePngChunk('acTL', '\0\0\0\x01\0\0\0\0')] });
  const metadata = ['eXIf', 'iTXt', 'tEXt'].map((chunkType) => encodePngChunk(chunkType, LOCATION_MARKER));
  expect(stripToBuffer(Buffer.concat([png.subarray(0, 33), ...metadata, png.subarray(33), metadata[0]]))).toEqual(png);
});

test('removes the XMP of a GIF and keeps its frames and its loop', () => {
  expect(stripToBuffer(generateAnimatedGif({ hasLocation: true }))).toEqual(generateAnimatedGif());
});

test('removes the Exif and XMP of a WebP, with their flags', () => {
  const metadata = ['EXIF', 'XMP '].map((chunkType) => encodeRiffChunk(chunkType, LOCATION_MARKER));
  expect(stripToBuffer(encodeWebp(0b11110, ...metadata))).toEqual(encodeWebp(0b10010));
});

test('returns null for an empty file, another format and a truncated PNG', () => {
  const inputs = [Buffer.alloc(0), Buffer.from('\0\0\0\x18ftypheic'), generatePng().subarray(0, 60)];
  expect(inputs.map(stripImageMetadata)).toEqual([null, null, null]);
});

test('never throws and never enlarges a corrupted file', () => {
  const samples = [PROGRESSIVE_JPEG, generatePng({ width: 2, height: 2 }), generateAnimatedGif(), encodeWebp(0)];
  fc.assert(
    fc.property(fc.constantFrom(...samples), fc.nat(90), fc.uint8Array(), (sample, offset, noise) => {
      const input = Buffer.concat([sample.subarray(0, offset), noise, sample.subarray(offset + 1)]);
      expect(stripImageMetadata(input)?.bytes.length ?? 0).toBeLessThanOrEqual(input.length);
    }),
    { numRuns: 1_000 },
  );
});
