import fc from 'fast-check';
import {
  encodeJpegSegment,
  encodeRiffChunk,
  generateAnimatedGif,
  generatePng,
} from '../../../test/support/generatedImages';
import { parseImageHeader } from '../imageHeader';

const encodeFrame = (marker, ...size) => encodeJpegSegment(marker, Buffer.from([8, ...size, 0]));
const encodeWebp = (chunkType, payload) => encodeRiffChunk('RIFF', 'WEBP', encodeRiffChunk(chunkType, payload));

function generateGifWithLargerFrame() {
  const gif = generateAnimatedGif();
  gif.set([0x90, 1, 0x2c, 1], gif.indexOf(0x2c) + 5);
  return gif;
}

const thumbnail = encodeJpegSegment(0xe1, encodeFrame(0xc0, 0, 3, 0, 4));
const IMAGES = [
  ['image/png', generatePng({ width: 400, height: 300 })],
  ['image/jpeg', Buffer.concat([Buffer.from([0xff, 0xd8]), thumbnail, encodeFrame(0xc2, 1, 0x2c, 1, 0x90)])],
  ['image/gif', generateGifWithLargerFrame()],
  ['image/webp', encodeWebp('VP8X', [0, 0, 0, 0, 0x8f, 1, 0, 0x2b, 1, 0])],
  ['image/webp', encodeWebp('VP8L', [0x2f, 0x8f, 0xc1, 0x4a, 0x10])],
  ['image/webp', encodeWebp('VP8 ', [0, 0, 0, 0x9d, 1, 0x2a, 0x90, 1, 0x2c, 1])],
];

test.each(IMAGES)('reads the decoded size of %s', (mime, bytes) => {
  expect(parseImageHeader(bytes)).toEqual({ mime, width: 400, height: 300 });
});

test('a truncated file has its true size or none', () => {
  fc.assert(
    fc.property(fc.constantFrom(...IMAGES), fc.nat(64), ([mime, bytes], length) => {
      expect([null, { mime, width: 400, height: 300 }]).toContainEqual(parseImageHeader(bytes.subarray(0, length)));
    }),
  );
});
